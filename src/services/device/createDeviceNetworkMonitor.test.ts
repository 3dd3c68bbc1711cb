import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { Platform } from 'react-native';

import { createDeviceNetworkMonitor } from './createDeviceNetworkMonitor';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

function convertState(state: { isConnected: boolean | null; isInternetReachable: boolean | null }) {
  const listener = jest.fn<void, [object]>();
  createDeviceNetworkMonitor().subscribe(listener);
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);
  return listener.mock.lastCall?.[0];
}

it('treats an unknown state as online', () => {
  expect(convertState({ isConnected: null, isInternetReachable: null })).toEqual({
    isConnected: true,
    isInternetReachable: true,
  });
});

it('ignores reachability on iOS, where it is always false without the check', () => {
  expect(convertState({ isConnected: true, isInternetReachable: false })).toEqual({
    isConnected: true,
    isInternetReachable: Platform.OS === 'ios',
  });
});
