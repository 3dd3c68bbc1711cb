import type { NetworkMonitor } from '@/services/AppServices';

export const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportStatus = (): void => listener({ isConnected: navigator.onLine, isInternetReachable: navigator.onLine });
    window.addEventListener('online', reportStatus, { signal: subscription.signal });
    window.addEventListener('offline', reportStatus, { signal: subscription.signal });
    reportStatus();
    return () => subscription.abort();
  },
};
