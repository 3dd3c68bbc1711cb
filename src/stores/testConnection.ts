import type { AppServices } from '@/services/AppServices';
import { probeGateway } from '@/services/remote/gateway/probeGateway';
import { SessionError, type SessionFailure } from '@/services/remote/SessionFailure';
import type { Server, TrustedHostKey } from '@/services/storage/serverSchema';
import { formatDuration } from '@/utils/formatDuration';

import type { AppStores } from './createAppStores';

export type ConnectionTestResult =
  { isSuccess: true; title: string; message?: string } | { isSuccess: false; failure: SessionFailure };

interface ConnectionTest {
  /** It need not be saved. */
  server: Server;
  /** `null` asks the user. */
  secret: string | null;
  signal: AbortSignal;
  onHostKeyTrusted: (hostKey: TrustedHostKey) => void;
}

/** Connects, then disconnects; a gateway is only probed. It stores nothing about `server`. */
export async function testConnection(
  services: AppServices,
  stores: AppStores,
  test: ConnectionTest,
): Promise<ConnectionTestResult> {
  try {
    return await (test.server.protocol === 'web' ? testGateway(services, test) : testSignIn(services, stores, test));
  } catch (error) {
    return { isSuccess: false, failure: error instanceof SessionError ? error.failure : { kind: 'protocolError' } };
  }
}

async function testGateway(services: AppServices, { server, signal }: ConnectionTest): Promise<ConnectionTestResult> {
  await probeGateway(services.fetch, server, { signal });
  return {
    isSuccess: true,
    title: 'Gateway found',
    message: 'The password was not checked, because a test sign-in would use up one of your gateway sessions.',
  };
}

async function testSignIn(
  services: AppServices,
  stores: AppStores,
  test: ConnectionTest,
): Promise<ConnectionTestResult> {
  const { server, signal } = test;
  const prompts = stores.prompts.getState();
  const jumpHosts = await stores.sessions.getState().resolveJumpHosts(server, signal);
  const secret = test.secret ?? (await prompts.requestSecret(server, { signal, canRemember: false }))?.secret;
  if (secret === undefined || signal.aborted) throw new SessionError({ kind: 'cancelled' });

  const session = services.createSession(server);
  let startTime = Date.now();
  prompts.forwardPrompts(session, server.name);
  // The time that the user spent on a fingerprint or a code says nothing about the connection.
  session.on('prompt', () => (startTime = Date.now()));
  session.on('hostKeyTrusted', (serverId, trustedHostKey) => {
    if (serverId === server.id) test.onHostKeyTrusted(trustedHostKey);
    // If the write fails, the next connection asks again.
    else
      stores.servers
        .getState()
        .updateServer(serverId, { trustedHostKey })
        .catch(() => undefined);
  });
  signal.addEventListener('abort', () => void session.close());

  try {
    const { powerShellVersion } = await session.connect(server, secret, jumpHosts);
    const version = powerShellVersion ? ` · PowerShell ${powerShellVersion.split('.', 2).join('.')}` : '';
    return { isSuccess: true, title: `Connected in ${formatDuration(Date.now() - startTime)}${version}` };
  } finally {
    void session.close();
  }
}
