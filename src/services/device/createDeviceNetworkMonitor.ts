import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

import type { NetworkMonitor } from '../AppServices';

export function createDeviceNetworkMonitor(): NetworkMonitor {
  // On iOS the reachability check polls a third party's server, which the app has no reason to contact.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => {
        const isConnected = state.isConnected !== false;
        // Only Android reports reachability without that check.
        const hasInternet = Platform.OS !== 'android' || state.isInternetReachable !== false;
        listener({ isConnected, isInternetReachable: isConnected && hasInternet });
      }),
  };
}
