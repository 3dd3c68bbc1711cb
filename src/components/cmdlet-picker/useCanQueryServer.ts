import { useStore } from 'zustand';

import { useStores } from '@/contexts/AppContext';

/** False without a connection, over the web gateway, and in Constrained Language Mode. */
export function useCanQueryServer(serverId: string | undefined): boolean {
  return useStore(useStores().sessions, (state) => serverId !== undefined && state.getQueries(serverId) !== null);
}
