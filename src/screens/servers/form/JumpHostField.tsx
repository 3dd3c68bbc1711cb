import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { useStores } from '@/contexts/AppContext';
import { formatServerAddress } from '@/services/servers/formatServerAddress';
import { listJumpCandidates } from '@/services/servers/jumpRoutes';

import type { ServerForm } from './useServerForm';

export function JumpHostField({ serverForm }: { serverForm: ServerForm }): ReactElement {
  const servers = useStore(useStores().servers, (state) => state.servers);
  const [menuItems, setMenuItems] = useState<MenuItem[]>([]);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { jumpServerId } = serverForm.values;
  const jumpServer = servers.find(({ id }) => id === jumpServerId);
  const isMissing = jumpServerId !== null && jumpServer?.protocol !== 'ssh';

  function openMenu(): void {
    const candidateIds = new Set(listJumpCandidates(serverForm.serverId, servers).map(({ id }) => id));
    const otherServers = servers.filter(({ id, protocol }) => protocol === 'ssh' && id !== serverForm.serverId);
    setMenuItems([
      { label: 'Connect directly', icon: 'arrow-right', onPress: () => serverForm.setField('jumpServerId', null) },
      ...otherServers.map((server): MenuItem => ({
        label: server.name,
        description: candidateIds.has(server.id)
          ? formatServerAddress(server)
          : 'It already connects through this server',
        icon: 'console',
        isDisabled: !candidateIds.has(server.id),
        onPress: () => serverForm.setField('jumpServerId', server.id),
      })),
    ]);
    setIsMenuVisible(true);
  }

  return (
    <>
      <ListCard
        title="Jump host"
        leading={<IconTile icon="transit-connection-variant" />}
        edgeColor={isMissing ? 'error' : 'border'}
        onPress={openMenu}
      >
        <AppText variant="secondary" color={isMissing ? 'error' : 'textSecondary'}>
          {isMissing
            ? 'That server is no longer saved. Choose another.'
            : jumpServer
              ? `Connect through ${jumpServer.name}`
              : 'None. Connect directly.'}
        </AppText>
      </ListCard>
      <MenuSheet
        isVisible={isMenuVisible}
        title="Connect through"
        items={menuItems}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
