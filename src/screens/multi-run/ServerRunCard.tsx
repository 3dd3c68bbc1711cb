import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import { useElapsedMs } from '@/hooks/useElapsedMs';
import { isUnfinished, type ServerRun } from '@/stores/multi-run/MultiRun';
import { selectOutput } from '@/stores/sessions/sessionsStore';
import { formatDuration } from '@/utils/formatDuration';

import { useGatewayPage } from '../console/gateway/useGatewayPage';
import { describeServerRun, STATUS_APPEARANCES } from './describeServerRun';

interface ServerRunCardProps {
  serverRun: ServerRun;
  onOpen: (serverId: string) => void;
}

export const ServerRunCard = memo(function ServerRunCard({ serverRun, onOpen }: ServerRunCardProps): ReactElement {
  const { serverId, serverName, status, startedAt, durationMs } = serverRun;
  const liveOutput = useStore(useStores().sessions, (state) => selectOutput(state, serverId));
  const needsUser = useGatewayPage(serverId).presentation !== 'hidden' && isUnfinished(serverRun);
  const { label, icon, color } = STATUS_APPEARANCES[status];
  const summary = needsUser ? 'The gateway’s page needs you' : describeServerRun(serverRun, liveOutput);
  return (
    <Touchable
      aria-label={`${serverName}, ${label}, ${summary}`}
      onPress={() => onOpen(serverId)}
      style={[styles.card, { borderLeftColor: colors[color] }]}
    >
      <Icon name={icon} size={24} color={color} />
      <View style={styles.lines}>
        <AppText variant="name" numberOfLines={2}>
          {serverName}
        </AppText>
        <AppText variant="codeSmall" color="textSecondary" numberOfLines={status === 'failed' ? 2 : 1}>
          {summary}
        </AppText>
      </View>
      <AppText variant="caption" color="textMuted">
        {durationMs !== undefined && formatDuration(durationMs)}
        {durationMs === undefined && startedAt !== undefined && <ElapsedTime startedAt={startedAt} />}
      </AppText>
      <Icon name="chevron-right" />
    </Touchable>
  );
});

function ElapsedTime({ startedAt }: { startedAt: number }): string {
  const elapsedMs = useElapsedMs(startedAt);
  return elapsedMs > 0 ? formatDuration(elapsedMs) : '';
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderLeftWidth: 3,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  lines: { flex: 1, gap: 2 },
});
