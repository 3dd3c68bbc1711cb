import { useStore } from 'zustand';

import type { MenuItem } from '@/components/ui/MenuSheet';
import { useStores } from '@/contexts/AppContext';
import { createPinText, selectPinnedCommands } from '@/stores/pinsStore';

interface Pins {
  pinnedCommands: string[];
  /** Shows the outcome as a toast. */
  togglePin: (command: string) => void;
}

export function usePins(serverId: string): Pins {
  const { pins, toast } = useStores();
  return {
    pinnedCommands: useStore(pins, (state) => selectPinnedCommands(state, serverId)),
    togglePin(command) {
      const { showToast, showError } = toast.getState();
      pins
        .getState()
        .togglePin(serverId, command)
        .then(
          (isPinned) => showToast(isPinned ? 'Pinned above the command line' : 'Unpinned'),
          (error: unknown) => showError(error, 'Could not change the pinned commands. Try again.'),
        );
    },
  };
}

export function usePinMenuItem(serverId: string, command: string): MenuItem {
  const { pinnedCommands, togglePin } = usePins(serverId);
  const pinText = createPinText(command);
  const onPress = (): void => togglePin(command);
  return pinText !== null && pinnedCommands.includes(pinText)
    ? { label: 'Unpin command', icon: 'pin-off-outline', onPress }
    : { label: 'Pin command', icon: 'pin-outline', onPress };
}
