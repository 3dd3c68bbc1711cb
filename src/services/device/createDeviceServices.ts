import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';

import type { AppConfiguration } from '../AppConfiguration';
import type { AppServices } from '../AppServices';
import { createCloudProviders } from '../cloud/createCloudProviders';
import { createSessionFactory } from '../remote/createSessionFactory';
import { connectTcpStream } from './connectTcpStream';
import { createDeviceNetworkMonitor } from './createDeviceNetworkMonitor';
import { deviceFileService } from './deviceFileService';
import { deviceSecretStore } from './deviceSecretStore';
import { playHaptic } from './playHaptic';
import { requestAuthorization } from './requestAuthorization';

export function createDeviceServices(configuration: AppConfiguration): AppServices {
  const stores = { keyValueStore: AsyncStorage, secretStore: deviceSecretStore };
  return {
    configuration,
    ...stores,
    files: deviceFileService,
    network: createDeviceNetworkMonitor(),
    // Expo's global fetch streams response bodies.
    fetch: (input, init) => fetch(input, init),
    cloudProviders: createCloudProviders(configuration, { fetch, requestAuthorization }),
    createSession: createSessionFactory({ ...stores, connectStream: connectTcpStream }),
    copyText: async (text) => void (await setStringAsync(text)),
    openWebPage: async (url) => void (await openBrowserAsync(url)),
    playHaptic,
  };
}
