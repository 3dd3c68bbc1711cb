import type { ConnectStream } from '@/protocols/ByteStream';

import type { AppServices } from '../AppServices';
import type { KeyValueStore } from '../storage/KeyValueStore';
import { RecordStorage } from '../storage/RecordStorage';
import { SecretRepository } from '../storage/SecretRepository';
import type { SecretStore } from '../storage/SecretStore';
import type { GatewayBrowser } from './gateway/GatewayPage';
import { GatewayRemoteSession } from './gateway/GatewayRemoteSession';
import { RsaKeyRepository } from './powershell/RsaKeyRepository';
import { SshRemoteSession } from './SshRemoteSession';

interface SessionDependencies {
  connectStream: ConnectStream;
  gatewayBrowser: GatewayBrowser;
  keyValueStore: KeyValueStore;
  secretStore: SecretStore;
}

/** Chooses the transport by the server's protocol. */
export function createSessionFactory(dependencies: SessionDependencies): AppServices['createSession'] {
  const { connectStream, gatewayBrowser, keyValueStore, secretStore } = dependencies;
  const storage = new RecordStorage(keyValueStore);
  const rsaKeyProvider = new RsaKeyRepository(storage, new SecretRepository(storage, secretStore));
  return (server) =>
    server.protocol === 'web'
      ? new GatewayRemoteSession(gatewayBrowser)
      : new SshRemoteSession({ connectStream, rsaKeyProvider });
}
