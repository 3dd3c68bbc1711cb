import type { ConnectStream } from '@/protocols/ByteStream';
import { SshRemoteSession } from '@/services/remote/SshRemoteSession';
import { connectNodeStream } from '@test/support/connectNodeStream';
import { createRsaKeyProvider } from '@test/support/createRsaKeyProvider';
import { createServer } from '@test/support/createServer';

import type { OpenSshServer } from './startOpenSshServer';

export type SshTarget = Pick<OpenSshServer, 'host' | 'port' | 'username' | 'userKey' | 'trustedHostKey'>;

const rsaKeyProvider = createRsaKeyProvider();

/** Signs in with the server's user key. The host key is already trusted. */
export async function connectSshSession(
  { host, port, username, userKey, trustedHostKey }: SshTarget,
  connectStream: ConnectStream = connectNodeStream,
): Promise<SshRemoteSession> {
  const session = new SshRemoteSession({ connectStream, rsaKeyProvider });
  await session.connect(createServer({ host, port, username, trustedHostKey, authMethod: 'key' }), userKey.privateKey);
  return session;
}
