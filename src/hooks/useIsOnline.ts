import { useStore } from 'zustand';

import { useStores } from '@/contexts/AppContext';

/** Whether the internet is reachable. Servers need less: see NetworkStatus. */
export function useIsOnline(): boolean {
  return useStore(useStores().network, (status) => status.isInternetReachable);
}
