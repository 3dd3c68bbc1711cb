import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StateDot } from '@/components/ui/StateDot';
import { spacing } from '@/constants/theme';
import type { ProgressUpdate } from '@/services/remote/RemoteSession';
import { formatDuration } from '@/utils/formatDuration';

import { BlockFrame } from './BlockFrame';

const TICK_MS = 1000;

interface RunningFooterProps {
  startedAt: number;
  isStopping: boolean;
  progress: readonly ProgressUpdate[];
}

export function RunningFooter({ startedAt, isStopping, progress }: RunningFooterProps): ReactElement {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  const elapsedMs = Math.floor((now - startedAt) / TICK_MS) * TICK_MS;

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
