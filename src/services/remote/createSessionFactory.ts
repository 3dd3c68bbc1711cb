import type { ConnectStream } from '@/protocols/ByteStream';

import type { AppServices } from '../AppServices';
import type { KeyValueStore } from '../storage/KeyValueStore';
import type { SecretStore } from '../storage/SecretStore';

interface SessionDependencies {
  connectStream: ConnectStream;
  keyValueStore: KeyValueStore;
  secretStore: SecretStore;
}

/** Chooses the transport by the server's protocol. */
export function createSessionFactory(_dependencies: SessionDependencies): AppServices['createSession'] {
  return (server) => {
    throw new Error(`No transport is registered for protocol ${server.protocol}`);
  };
}
