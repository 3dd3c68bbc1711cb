import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { MenuSheet } from '@/components/ui/MenuSheet';
import { Toolbar, type ToolbarItem } from '@/components/ui/Toolbar';
import { useStores } from '@/contexts/AppContext';
import type { SessionState } from '@/services/remote/RemoteSession';
import { isSessionOpen } from '@/stores/sessions/sessionReducer';

/** Below this window width, five icons would leave too little of a shared row to the symbol keys. */
const MIN_ALL_ICONS_WIDTH = 600;

interface ConsoleToolbarOptions {
  serverId: string;
  state: SessionState;
  canRun: boolean;
  /** False when a gateway's own page, with its own Cancel, is the console. */
  hasStop: boolean;
  isCompact: boolean;
  onOpenCmdlets: () => void;
  onOpenHistory: () => void;
  onChooseScript: () => void;
  onDisconnect: () => void;
}

interface ConsoleToolbar {
  toolbar: ReactElement;
  /** Belongs outside the toolbar, which moves to another row when opening the sheet closes the keyboard. */
  menuSheet: ReactElement;
}

export function useConsoleToolbar(options: ConsoleToolbarOptions): ConsoleToolbar {
  const { serverId, state, canRun, hasStop, isCompact } = options;
  const { width } = useWindowDimensions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { sessions } = useStores();
  const isRunning = state === 'running';

  const items: ToolbarItem[] = [
    { label: 'Cmdlet', icon: 'puzzle-outline', onPress: options.onOpenCmdlets },
    { label: 'History', icon: 'history', onPress: options.onOpenHistory },
    { label: 'Script', icon: 'script-text-outline', isDisabled: !canRun, onPress: options.onChooseScript },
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
      onPress: options.onDisconnect,
    },
  ];
  const menuButton: ToolbarItem = { label: 'Console menu', icon: 'dots-vertical', onPress: () => setIsMenuOpen(true) };
  const availableItems = items.filter(({ label }) => hasStop || label !== 'Stop');
  const visibleItems =
    isCompact && width < MIN_ALL_ICONS_WIDTH
      ? [menuButton, ...availableItems.filter(({ label }) => label === 'Stop')]
      : availableItems;
  const menuItems = items.filter(({ label }) => label !== 'Stop');

  return {
    toolbar: <Toolbar items={visibleItems} isCompact={isCompact} />,
    menuSheet: (
      <MenuSheet isVisible={isMenuOpen} title="Console" items={menuItems} onClose={() => setIsMenuOpen(false)} />
    ),
  };
}
