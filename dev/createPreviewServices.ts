import type { AppConfiguration } from '@/services/AppConfiguration';
import type { AppServices } from '@/services/AppServices';
import { createSessionFactory } from '@/services/remote/createSessionFactory';

import type { DevConfiguration } from './DevConfiguration';
import { browserNetworkMonitor } from './preview/browserNetworkMonitor';
import { connectThroughProxy } from './preview/connectThroughProxy';
import { createBrowserFileService } from './preview/createBrowserFileService';
import { createGatewayStandIns } from './preview/createGatewayStandIns';
import { createIndexedDbStores } from './preview/createIndexedDbStores';
import { IframeHtmlView } from './preview/IframeHtmlView';
import { OverlayCodeInput } from './preview/OverlayCodeInput';

/** The browser's stand-ins for the device adapters. */
export function createPreviewServices(
  configuration: AppConfiguration,
  devConfiguration: DevConfiguration,
): AppServices {
  const stores = createIndexedDbStores();
  const gatewayStandIns = createGatewayStandIns(devConfiguration.mockGateway);
  return {
    configuration,
    ...stores,
    files: createBrowserFileService(),
    network: browserNetworkMonitor,
    ...gatewayStandIns,
    cloudProviders: [],
    createSession: createSessionFactory({
      ...stores,
      gatewayBrowser: gatewayStandIns.gateway.pages,
      connectStream: (host, port, signal) => connectThroughProxy(devConfiguration.tcpProxyUrl, host, port, signal),
    }),
    HtmlView: IframeHtmlView,
    CodeInput: OverlayCodeInput,
    copyText: (text) => navigator.clipboard.writeText(text),
    openWebPage: (url) => Promise.resolve(void window.open(url, '_blank', 'noopener')),
    authenticateUser: () =>
      Promise.resolve(window.confirm('Simulate a successful Face ID?') ? 'authenticated' : 'refused'),
    playHaptic: () => undefined,
  };
}
