import { createStore, type StoreApi } from 'zustand';

import type { NetworkMonitor, NetworkStatus } from '@/services/AppServices';

export type NetworkStore = StoreApi<NetworkStatus>;

export function createNetworkStore(monitor: NetworkMonitor): NetworkStore {
  const store = createStore<NetworkStatus>(() => ({ isConnected: true, isInternetReachable: true }));
  monitor.subscribe((status) => store.setState(status));
  return store;
}
