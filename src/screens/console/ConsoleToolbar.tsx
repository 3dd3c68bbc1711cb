import type { ReactElement } from 'react';

import { Toolbar, type ToolbarItem } from '@/components/ui/Toolbar';
import { useStores } from '@/contexts/AppContext';
import type { SessionState } from '@/services/remote/RemoteSession';
import { isSessionOpen } from '@/stores/sessions/sessionReducer';

interface ConsoleToolbarProps {
  serverId: string;
  state: SessionState;
  canRun: boolean;
  /** False when a gateway's own page, with its own Cancel, is the console. */
  hasStop: boolean;
  /** False above the keyboard, where the symbol keys need the room. */
  hasDisconnect: boolean;
  isCompact: boolean;
  onOpenCmdlets: () => void;
  onOpenHistory: () => void;
  onChooseScript: () => void;
  onDisconnect: () => void;
}

export function ConsoleToolbar(props: ConsoleToolbarProps): ReactElement {
  const { serverId, state, canRun, hasStop, hasDisconnect, isCompact } = props;
  const { sessions } = useStores();
  const isRunning = state === 'running';

  const items: ToolbarItem[] = [
    { label: 'Cmdlet', icon: 'puzzle-outline', onPress: props.onOpenCmdlets },
    { label: 'History', icon: 'history', onPress: props.onOpenHistory },
    { label: 'Script', icon: 'script-text-outline', isDisabled: !canRun, onPress: props.onChooseScript },
    {
      label: 'Stop',
      icon: 'stop-circle-outline',
      color: isRunning ? 'error' : undefined,
      isDisabled: !isRunning,
      onPress: () => sessions.getState().interrupt(serverId),
    },
    {
      label: 'Disconnect',
      icon: 'lan-disconnect',
      isDisabled: !isSessionOpen(state) && state !== 'connecting',
      onPress: props.onDisconnect,
    },
  ];
  const visibleItems = items.filter(
    ({ label }) => (hasStop || label !== 'Stop') && (hasDisconnect || label !== 'Disconnect'),
  );
  return <Toolbar items={visibleItems} isCompact={isCompact} />;
}
