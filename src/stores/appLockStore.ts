import { createStore, type StoreApi } from 'zustand';

import type { AppServices } from '@/services/AppServices';
import { UserFacingError } from '@/utils/UserFacingError';

import type { SettingsStore } from './settingsStore';

type AppActivity = 'active' | 'inactive' | 'background';

interface AppLockState {
  isLocked: boolean;
  /** False from the moment that the system may take the app switcher's picture. */
  isActive: boolean;
  /** Locks in the background, and asks to unlock once on each return from it. */
  setActivity: (activity: AppActivity) => void;
  unlock: () => Promise<void>;
  /** Authenticates first, and changes nothing when the user cancels. */
  setLockEnabled: (isEnabled: boolean) => Promise<void>;
}

export type AppLockStore = StoreApi<AppLockState>;

/** `settings` must be loaded. */
export function createAppLockStore(
  authenticateUser: AppServices['authenticateUser'],
  settings: SettingsStore,
): AppLockStore {
  const isLockEnabled = (): boolean => settings.getState().settings.isAppLockEnabled;
  let isAuthenticating = false;
  let shouldAskOnReturn = isLockEnabled();

  async function requestAuthentication(): ReturnType<typeof authenticateUser> {
    isAuthenticating = true;
    try {
      return await authenticateUser();
    } finally {
      isAuthenticating = false;
    }
  }

  return createStore((set, get) => ({
    isLocked: isLockEnabled(),
    isActive: true,

    setActivity(activity) {
      set({ isActive: activity === 'active' });
      if (activity === 'background' && isLockEnabled()) {
        set({ isLocked: true });
        // Android's passcode screen puts the app in the background. Asking again after it would never end.
        shouldAskOnReturn = !isAuthenticating;
      }
      if (activity === 'active' && shouldAskOnReturn) {
        shouldAskOnReturn = false;
        void get().unlock();
      }
    },

    async unlock() {
      if (isAuthenticating || !get().isLocked) return;
      const result = await requestAuthentication().catch(() => 'refused');
      // Removing the phone's passcode requires knowing it, and would otherwise lock the user out for good.
      if (result !== 'refused') set({ isLocked: false });
    },

    async setLockEnabled(isEnabled) {
      const result = await requestAuthentication();
      if (result === 'refused') return;
      if (result === 'unavailable' && isEnabled)
        throw new UserFacingError('Set a passcode on this phone first, then turn on App lock.');
      set({ isLocked: false });
      await settings.getState().updateSettings({ isAppLockEnabled: isEnabled });
    },
  }));
}
