import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import { formatServerAddress } from '@/services/servers/formatServerAddress';
import { filterServers } from '@/services/servers/groupServers';
import type { Server } from '@/services/storage/serverSchema';
import { isSessionOpen } from '@/stores/sessions/sessionReducer';
import { compareSortKeys, sortByName } from '@/utils/sortByName';

import { OfflineBanner } from './OfflineBanner';
import { AppText } from './ui/AppText';
import { EmptyState } from './ui/EmptyState';
import { IconTile } from './ui/IconTile';
import { ListCard } from './ui/ListCard';
import { SearchField } from './ui/SearchField';
import { Sheet } from './ui/Sheet';
import { TagChip } from './ui/TagChip';
import { useActionAfterClose } from './ui/useActionAfterClose';
import { VirtualList } from './ui/VirtualList';

/** More servers than this get a search field and a virtualised list. */
const MAX_SHORT_LIST_LENGTH = 6;

interface ServerPickerSheetProps {
  isVisible: boolean;
  title: string;
  /** It must set `isVisible` to false. Also called before `onSelect`. */
  onClose: () => void;
  /** Called once the sheet is hidden, so it may navigate. */
  onSelect: (server: Server) => void;
}

/** Lists the saved servers: connected ones first, then the most recently used. */
export function ServerPickerSheet({ isVisible, title, onClose, onSelect }: ServerPickerSheetProps): ReactElement {
  const stores = useStores();
  const servers = useStore(stores.servers, (state) => state.servers);
  const sessions = useStore(stores.sessions, (state) => state.sessions);
  const isOnline = useStore(stores.network, (state) => state.isConnected);
  const [searchText, setSearchText] = useState('');
  const { closeWithAction, onHidden } = useActionAfterClose(onClose);
  const isLongList = servers.length > MAX_SHORT_LIST_LENGTH;

  const items = useMemo(() => {
    return sortByName(filterServers(servers, searchText))
      .map((server) => ({ server, isConnected: isSessionOpen(sessions[server.id]?.state ?? 'idle') }))
      .sort(
        (first, second) =>
          Number(second.isConnected) - Number(first.isConnected) ||
          compareSortKeys(second.server.lastConnectedAt ?? '', first.server.lastConnectedAt ?? ''),
      );
  }, [searchText, servers, sessions]);

  function renderItem({ server, isConnected }: (typeof items)[number]): ReactElement {
    return (
      <ListCard
        key={server.id}
        title={server.name}
        titleAccessory={isConnected && <TagChip label="Connected" color="success" />}
        leading={<IconTile icon={server.protocol === 'ssh' ? 'console' : 'web'} />}
        edgeColor={isConnected ? 'success' : 'border'}
        onPress={() => closeWithAction(() => onSelect(server))}
      >
        <AppText variant="codeSmall" color="textSecondary" numberOfLines={1}>
          {formatServerAddress(server)}
        </AppText>
      </ListCard>
    );
  }

  return (
    <Sheet isVisible={isVisible} title={title} isFullHeight={isLongList} onClose={onClose} onHidden={onHidden}>
      {!isOnline && <OfflineBanner />}
      {servers.length === 0 && (
        <EmptyState icon="server-plus" title="No servers yet" message="Add one on the Servers tab, then try again." />
      )}
      {isLongList ? (
        <>
          <SearchField placeholder="Search servers" value={searchText} onChangeText={setSearchText} />
          <VirtualList
            data={items}
            keyExtractor={({ server }) => server.id}
            renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
            ListEmptyComponent={<EmptyState icon="magnify" title="No matching servers" message="Try another name." />}
          />
        </>
      ) : (
        items.map(renderItem)
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
});
