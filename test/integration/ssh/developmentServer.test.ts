import { generateSshCredentials } from '@dev/servers/loadSshCredentials';
import { startLocalSshServer, type LocalSshServer } from '@dev/servers/startLocalSshServer';
import { createServer } from '@test/support/createServer';

import { SessionProbe } from './SessionProbe';

let localServer: LocalSshServer;

beforeAll(async () => {
  localServer = await startLocalSshServer(generateSshCredentials());
});
afterAll(() => localServer.stop());

function createLocalLogin() {
  const { password, fingerprint, ...address } = localServer.login;
  const trustedHostKey = { keyType: 'ecdsa-sha2-nistp256', fingerprint, trustedAt: new Date().toISOString() };
  return { server: createServer({ ...address, trustedHostKey }), secret: password };
}

it.each([0, 1])('streams output from the development server through %d jump hosts', async (jumpHostCount) => {
  const probe = new SessionProbe();
  await probe.connect(createLocalLogin(), Array.from({ length: jumpHostCount }, createLocalLogin));

  await probe.session.run('1..20000 | ForEach-Object { "line $_ of the development server" }');

  expect(probe.stdout.trimEnd().split('\n')).toHaveLength(20_000);
});
