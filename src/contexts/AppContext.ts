import { createContext, useContext } from 'react';

import type { AppServices } from '@/services/AppServices';
import type { AppStores } from '@/stores/createAppStores';

interface AppContextValue {
  services: AppServices;
  stores: AppStores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('AppContext has no provider');
  return value;
}

export function useServices(): AppServices {
  return useAppContext().services;
}

/** Read one with zustand: `useStore(useStores().servers, (state) => state.servers)`. */
export function useStores(): AppStores {
  return useAppContext().stores;
}
