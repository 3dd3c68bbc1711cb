import type { ConnectStream } from '@/protocols/ByteStream';

import type { AppServices } from '../AppServices';
import type { KeyValueStore } from '../storage/KeyValueStore';
import type { SecretStore } from '../storage/SecretStore';
import type { GatewayBrowser } from './gateway/GatewayPage';
import { GatewayRemoteSession } from './gateway/GatewayRemoteSession';

interface SessionDependencies {
  connectStream: ConnectStream;
  gatewayBrowser: GatewayBrowser;
  keyValueStore: KeyValueStore;
  secretStore: SecretStore;
}

/** Chooses the transport by the server's protocol. */
export function createSessionFactory(dependencies: SessionDependencies): AppServices['createSession'] {
  return (server) => {
    if (server.protocol === 'web') return new GatewayRemoteSession(dependencies.gatewayBrowser);
    throw new Error(`No transport is registered for protocol ${server.protocol}`);
  };
}
