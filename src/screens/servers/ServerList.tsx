import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListSectionTitle } from '@/components/ui/ListSectionTitle';
import { spacing } from '@/constants/theme';
import { groupServers, type ServerGroup } from '@/services/servers/groupServers';
import type { Server } from '@/services/storage/serverSchema';

type Row = { kind: 'group'; key: string; group: ServerGroup } | { kind: 'server'; key: string; server: Server };

interface ServerListProps {
  servers: Server[];
  renderServer: (server: Server) => ReactElement;
}

function createRows(servers: Server[]): Row[] {
  const groups = groupServers(servers);
  const hasNamedGroup = groups[0]?.name !== undefined;
  return groups.flatMap((group): Row[] => [
    ...(hasNamedGroup ? [{ kind: 'group' as const, key: `group:${group.name ?? ''}`, group }] : []),
    ...group.servers.map((server) => ({ kind: 'server' as const, key: server.id, server })),
  ]);
}

export function ServerList({ servers, renderServer }: ServerListProps): ReactElement {
  const rows = useMemo(() => createRows(servers), [servers]);
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item }) =>
        item.kind === 'group' ? (
          <ListSectionTitle title={item.group.name ?? 'No group'} count={item.group.servers.length} />
        ) : (
          <View style={styles.row}>{renderServer(item.server)}</View>
        )
      }
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { paddingBottom: spacing.sm },
});
