import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { OfflineBanner } from '@/components/OfflineBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { SwipeActions } from '@/components/ui/SwipeActions';
import { UnreadableRecordsBanner } from '@/components/UnreadableRecordsBanner';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { filterServers } from '@/services/servers/groupServers';
import type { Server } from '@/services/storage/serverSchema';
import { isSessionOpen } from '@/stores/sessions/sessionReducer';
import { selectSession } from '@/stores/sessions/sessionsStore';

import { RunBanner } from '../multi-run/RunBanner';
import { RunLauncher } from '../multi-run/RunLauncher';
import { DeleteServerSheet } from './DeleteServerSheet';
import { ServerCard } from './ServerCard';
import { ServerList } from './ServerList';
import { ServersHeader } from './ServersHeader';
import { useServerSelection } from './useServerSelection';

/** From this many servers, PowerShell's own fan-out from one server is much faster than a phone's connections. */
const MIN_FAN_OUT_HINT_SERVERS = 50;

export function ServersScreen(): ReactElement {
  const navigation = useNavigation();
  const stores = useStores();
  const servers = useStore(stores.servers, (state) => state.servers);
  const isOnline = useStore(stores.network, (state) => state.isConnected);
  const [searchText, setSearchText] = useState('');
  const matchingServers = useMemo(() => filterServers(servers, searchText), [servers, searchText]);
  const selection = useServerSelection(servers);
  const menu = useSheetTarget<Server>();
  const deletion = useSheetTarget<Server>();

  const addServer = (): void => navigation.navigate('ServerForm');

  function createSwipeActions(server: Server): MenuItem[] {
    return [
      {
        label: 'Edit',
        icon: 'pencil-outline',
        onPress: () => navigation.navigate('ServerForm', { serverId: server.id }),
      },
      { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onPress: () => deletion.open(server) },
    ];
  }

  function createMenuItems(server: Server): MenuItem[] {
    const sessions = stores.sessions.getState();
    const disconnect: MenuItem = {
      label: 'Disconnect',
      icon: 'lan-disconnect',
      onPress: () => void sessions.disconnect(server.id),
    };
    const overview: MenuItem = {
      label: 'Overview',
      icon: 'gauge',
      onPress: () => navigation.navigate('Overview', { serverId: server.id }),
    };
    const isOpen = isSessionOpen(selectSession(sessions, server.id).state);
    const hasOverview = isOpen ? sessions.getQueries(server.id) !== null : server.protocol === 'ssh';
    return [
      ...(hasOverview ? [overview] : []),
      ...(isOpen ? [disconnect] : []),
      {
        label: 'Duplicate',
        icon: 'content-duplicate',
        onPress: () => navigation.navigate('ServerForm', { serverId: server.id, isDuplicate: true }),
      },
      ...createSwipeActions(server),
    ];
  }

  function renderServer(server: Server): ReactElement {
    if (selection.isActive) {
      return (
        <ServerCard
          server={server}
          isSelected={selection.areSelected([server])}
          onPress={() => selection.toggleServers([server])}
        />
      );
    }
    return (
      // The key keeps a recycled row from showing the previous server's open actions.
      <SwipeActions key={server.id} actions={createSwipeActions(server)}>
        {(isOpen) => (
          <ServerCard
            server={server}
            onPress={() => !isOpen && navigation.navigate('Console', { serverId: server.id })}
            onLongPress={() => menu.open(server)}
          />
        )}
      </SwipeActions>
    );
  }

  return (
    <Screen
      header={
        <ServersHeader
          serverCount={servers.length}
          matchingServers={matchingServers}
          selection={selection}
          onAddServer={addServer}
        />
      }
      footer={selection.isActive && <RunLauncher servers={selection.selectedServers} onStarted={selection.end} />}
    >
      <View style={styles.controls}>
        {!isOnline && <OfflineBanner />}
        <UnreadableRecordsBanner />
        <RunBanner isSelecting={selection.isActive} />
        {selection.selectedServers.length >= MIN_FAN_OUT_HINT_SERVERS && (
          <StatusBanner
            tone="info"
            title="Hundreds of machines?"
            message="The script template “Many computers at once” reaches them all from one server."
          />
        )}
        {servers.length > 0 && (
          <SearchField placeholder="Search servers" value={searchText} onChangeText={setSearchText} />
        )}
      </View>
      {servers.length === 0 && (
        <EmptyState
          icon="server-plus"
          title="No servers yet"
          message="Add a server that runs PowerShell over SSH or the web access gateway."
        >
          <Button icon="plus" label="Add server" onPress={addServer} />
        </EmptyState>
      )}
      {servers.length > 0 && matchingServers.length === 0 && (
        <EmptyState icon="magnify" title="No matching servers" message="Search by name, host, username or group." />
      )}
      {matchingServers.length > 0 && (
        <ServerList servers={matchingServers} selection={selection} renderServer={renderServer} />
      )}
      {menu.target && (
        <MenuSheet
          isVisible={menu.isVisible}
          title={menu.target.name}
          items={createMenuItems(menu.target)}
          onClose={menu.close}
        />
      )}
      {deletion.target && (
        <DeleteServerSheet server={deletion.target} isVisible={deletion.isVisible} onClose={deletion.close} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
