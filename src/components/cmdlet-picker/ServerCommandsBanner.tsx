import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/contexts/AppContext';

import { StatusBanner } from '../ui/StatusBanner';
import { useCanQueryServer } from './useCanQueryServer';

export function ServerCommandsBanner({ serverId }: { serverId: string }): ReactElement | null {
  const { commands } = useStores();
  const serverCommands = useStore(commands, (state) => state.commandsByServerId[serverId]);
  const canQueryServer = useCanQueryServer(serverId);

  // A cached list is refreshed without a banner, so that rows do not move under the user's finger.
  if (serverCommands?.refreshState === 'refreshing' && !serverCommands.modules) {
    return <StatusBanner tone="busy" title="Reading the server's commands" />;
  }
  if (serverCommands?.refreshState !== 'failed' || !canQueryServer) return null;
  return (
    <StatusBanner
      tone="warning"
      title="Could not read the server's commands"
      actions={[{ label: 'Try again', onPress: () => void commands.getState().refreshServerCommands(serverId) }]}
    />
  );
}
