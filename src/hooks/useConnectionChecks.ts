import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useStores } from '@/contexts/AppContext';

/** A socket can die unnoticed in the background or when the network changes, so both events probe each connection. */
export function useConnectionChecks(): void {
  const { sessions, network } = useStores();
  useEffect(() => {
    const { checkConnections } = sessions.getState();
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') checkConnections();
    });
    const unsubscribeFromNetwork = network.subscribe((status, previousStatus) => {
      if (status.isConnected && !previousStatus.isConnected) checkConnections();
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
    };
  }, [network, sessions]);
}
