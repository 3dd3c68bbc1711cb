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
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  bastion: ({}, provide) => provideOpenSshServer(provide),
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  target: ({}, provide) => provideOpenSshServer(provide),
});
