import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import type { AppConfiguration } from '../AppConfiguration';
import type { AppServices } from '../AppServices';
import { createCloudProviders } from '../cloud/createCloudProviders';
import { createSessionFactory } from '../remote/createSessionFactory';
import { GatewayPageRegistry } from '../remote/gateway/GatewayPageRegistry';
import { authenticateUser } from './authenticateUser';
import { connectTcpStream } from './connectTcpStream';
import { createDeviceNetworkMonitor } from './createDeviceNetworkMonitor';
import { deviceFileService } from './deviceFileService';
import { deviceSecretStore } from './deviceSecretStore';
import { GatewayWebView } from './GatewayWebView';
import { NativeHtmlView } from './NativeHtmlView';
import { playHaptic } from './playHaptic';
import { requestAuthorization } from './requestAuthorization';

export function createDeviceServices(configuration: AppConfiguration): AppServices {
  const stores = { keyValueStore: AsyncStorage, secretStore: deviceSecretStore };
  // On Android, react-native-webview 13 has one cookie store for all web views.
  const gatewayPages = new GatewayPageRegistry({ hasPrivateCookieStores: Platform.OS === 'ios' });
  return {
    configuration,
    ...stores,
    files: deviceFileService,
    network: createDeviceNetworkMonitor(),
    // Expo's global fetch streams response bodies.
    fetch: (input, init) => fetch(input, init),
    cloudProviders: createCloudProviders(configuration, { fetch, requestAuthorization }),
    createSession: createSessionFactory({ ...stores, connectStream: connectTcpStream, gatewayBrowser: gatewayPages }),
    gateway: { pages: gatewayPages, WebView: GatewayWebView },
    HtmlView: NativeHtmlView,
    copyText: async (text) => void (await setStringAsync(text)),
    openWebPage: async (url) => void (await openBrowserAsync(url)),
    authenticateUser,
    playHaptic,
  };
}
