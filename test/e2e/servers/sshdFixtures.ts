import { test as baseTest } from '@test/e2e/support/fixtures';
import { startOpenSshServer, type OpenSshServer } from '@test/integration/support/startOpenSshServer';

export { expect } from '@test/e2e/support/fixtures';

async function provideOpenSshServer(provide: (server: OpenSshServer) => Promise<void>) {
  const server = await startOpenSshServer();
  await provide(server);
  await server.stop();
}

/** Two OpenSSH servers with different passwords and host keys. */
export const test = baseTest.extend<{ bastion: OpenSshServer; target: OpenSshServer }>({
  bastion: ({}, provide) => provideOpenSshServer(provide),
  target: ({}, provide) => provideOpenSshServer(provide),
});
