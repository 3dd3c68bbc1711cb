import type { ComponentType } from 'react';

import type { AppConfiguration } from './AppConfiguration';
import type { CloudProvider } from './cloud/CloudProvider';
import type { CodeInput } from './CodeInput';
import type { FileService } from './FileService';
import type { HtmlView } from './HtmlView';
import type { GatewayPageRegistry, GatewayWebViewProps } from './remote/gateway/GatewayPageRegistry';
import type { RemoteSession } from './remote/RemoteSession';
import type { KeyValueStore } from './storage/KeyValueStore';
import type { SecretStore } from './storage/SecretStore';
import type { Server } from './storage/serverSchema';

export interface NetworkStatus {
  /** True on any network, including a LAN or VPN without internet access. Servers need only this. */
  isConnected: boolean;
  /** Cloud storage, feeds and the reference download need this. */
  isInternetReachable: boolean;
}

export interface NetworkMonitor {
  /** Reports the current status, then each change. Returns a function that unsubscribes. */
  subscribe(listener: (status: NetworkStatus) => void): () => void;
}

export type HapticKind = 'selection' | 'success' | 'error';

/** `unavailable` means that the phone has no passcode. */
export type AuthenticationResult = 'authenticated' | 'refused' | 'unavailable';

/** Everything that an entry point hands to the app. */
export interface AppServices {
  configuration: AppConfiguration;
  keyValueStore: KeyValueStore;
  secretStore: SecretStore;
  files: FileService;
  network: NetworkMonitor;
  /** Response bodies can be read as streams. */
  fetch: typeof fetch;
  cloudProviders: CloudProvider[];
  createSession: (server: Server) => RemoteSession;
  gateway: { pages: GatewayPageRegistry; WebView: ComponentType<GatewayWebViewProps> };
  /** Shows a reference page. */
  HtmlView: HtmlView;
  /** Takes the place of NativeCodeInput. */
  CodeInput?: CodeInput;
  copyText: (text: string) => Promise<void>;
  openWebPage: (url: string) => Promise<void>;
  /** Asks for biometrics or the passcode. */
  authenticateUser: () => Promise<AuthenticationResult>;
  playHaptic: (kind: HapticKind) => void;
}
