import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { VirtualList } from '@/components/ui/VirtualList';
import { spacing } from '@/constants/theme';
import { groupServers, type ServerGroup } from '@/services/servers/groupServers';
import type { Server } from '@/services/storage/serverSchema';

import { GroupTitle } from './GroupTitle';
import type { ServerSelection } from './useServerSelection';

type Row = { kind: 'group'; key: string; group: ServerGroup } | { kind: 'server'; key: string; server: Server };

interface ServerListProps {
  servers: Server[];
  selection: ServerSelection;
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

export function ServerList({ servers, selection, renderServer }: ServerListProps): ReactElement {
  const rows = useMemo(() => createRows(servers), [servers]);
  return (
    <VirtualList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item }) =>
        item.kind === 'group' ? (
          <GroupTitle group={item.group} selection={selection} />
        ) : (
          <View style={styles.row}>{renderServer(item.server)}</View>
        )
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { paddingBottom: spacing.sm },
});
