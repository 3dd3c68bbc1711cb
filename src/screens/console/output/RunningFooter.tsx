import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StateDot } from '@/components/ui/StateDot';
import { spacing } from '@/constants/theme';
import { useElapsedMs } from '@/hooks/useElapsedMs';
import type { ProgressUpdate } from '@/services/remote/RemoteSession';
import { formatDuration } from '@/utils/formatDuration';

import { BlockFrame } from './BlockFrame';

interface RunningFooterProps {
  startedAt: number;
  isStopping: boolean;
  progress: readonly ProgressUpdate[];
}

export function RunningFooter({ startedAt, isStopping, progress }: RunningFooterProps): ReactElement {
  const elapsedMs = useElapsedMs(startedAt);

  return (
    <BlockFrame part="bottom" edgeColor="accent">
      <View style={styles.content}>
        {progress.map(({ activityId, activity, statusDescription, percentComplete }) => (
          <View key={activityId} style={styles.activity}>
            <View style={styles.row}>
              <AppText variant="secondary" color="textSecondary" numberOfLines={2} style={styles.fill}>
                {[activity, statusDescription].filter((text) => text.trim() !== '').join(' · ')}
              </AppText>
              {percentComplete !== null && (
                <AppText variant="secondary" color="textSecondary">
                  {percentComplete}%
                </AppText>
              )}
            </View>
            {percentComplete !== null && <ProgressBar label={activity} fraction={percentComplete / 100} />}
          </View>
        ))}
        <View style={styles.row}>
          <StateDot color="accent" />
          <AppText variant="caption" color="textMuted">
            {isStopping ? 'Stopping' : 'Running'}
            {elapsedMs > 0 && ` · ${formatDuration(elapsedMs)}`}
          </AppText>
        </View>
      </View>
    </BlockFrame>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 44, justifyContent: 'center', gap: spacing.sm, paddingVertical: spacing.sm, paddingRight: 10 },
  activity: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
