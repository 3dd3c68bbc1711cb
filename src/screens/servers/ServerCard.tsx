import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { StateDot } from '@/components/ui/StateDot';
import { TagChip } from '@/components/ui/TagChip';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import { formatServerAddress } from '@/services/servers/formatServerAddress';
import type { Server } from '@/services/storage/serverSchema';
import { selectSession } from '@/stores/sessions/sessionsStore';

import { describeServerStatus } from './describeServerStatus';

interface ServerCardProps {
  server: Server;
  isSelected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export function ServerCard({ server, ...cardProps }: ServerCardProps): ReactElement {
  const session = useStore(useStores().sessions, (state) => selectSession(state, server.id));
  const status = describeServerStatus(server, session);
  const isSsh = server.protocol === 'ssh';
  return (
    <ListCard
      {...cardProps}
      title={server.name}
      titleAccessory={<StateDot color={status.color} />}
      leading={<IconTile icon={isSsh ? 'console' : 'web'} />}
      edgeColor={status.color}
    >
      <AppText variant="codeSmall" color="textSecondary" numberOfLines={1}>
        {formatServerAddress(server)}
      </AppText>
      <View style={styles.statusRow}>
        <TagChip label={server.protocol} color={isSsh ? 'accent' : 'violet'} />
        <AppText variant="secondary" color="textMuted" numberOfLines={2} style={styles.status}>
          {status.text}
        </AppText>
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flexShrink: 1 },
});
