import { generateKeyFile } from '../support/generateKeyFile';
import type { OpenSshOptions } from '../support/openSshFiles';
import { pollUntil } from '../support/pollUntil';
import { findFreePort } from '../support/startOpenSshServer';
import { createLogin, SessionProbe } from './SessionProbe';
import { startProxyForTest, startServerForTest } from './testServers';

async function startRoute(jumpOptions?: OpenSshOptions) {
  const [jumpSshd, targetSshd] = await Promise.all([
    startServerForTest(jumpOptions),
    startServerForTest({ username: 'target' }),
  ]);
  const jump = createLogin(jumpSshd, { name: 'Bastion', authMethod: 'password' });
  const jumpServer = { id: jump.server.id, name: 'Bastion' };
  return { jumpSshd, targetSshd, jump, jumpServer, target: createLogin(targetSshd), probe: new SessionProbe() };
}

it('runs a command through two jump hosts, each with its own credential', async () => {
  const { jump, target, probe } = await startRoute();
  await probe.connect(target, [jump, createLogin(await startServerForTest())]);

  await probe.session.run('$env:USER');

  expect(probe.stdout).toBe('target\n');
});

it('carries more data than any window in both directions', async () => {
  const { jump, target, probe } = await startRoute();
  await probe.connect(target, [jump]);

  await probe.session.run(`#${'x'.repeat(900_000)}\n1..40000 | % { "$(New-Guid) $_" }`);

  expect(probe.stdout.trimEnd().split('\n')).toHaveLength(40_000);
});

it('asks about the host key of each hop', async () => {
  const { jumpSshd, targetSshd, jump, target, probe } = await startRoute();
  delete jump.server.trustedHostKey;
  delete target.server.trustedHostKey;
  const connecting = probe.connect(target, [jump]);

  (await probe.waitForPrompt('hostKey')).respond(true);
  (await probe.waitForPrompt('hostKey')).respond(true);
  await connecting;

  expect(probe.trustedFingerprints).toEqual({
    [jump.server.id]: jumpSshd.trustedHostKey.fingerprint,
    [target.server.id]: targetSshd.trustedHostKey.fingerprint,
  });
});

it('names the jump host that refuses the sign-in', async () => {
  const { jump, jumpServer, target, probe } = await startRoute();

  const failure = await probe.getConnectFailure(target, [{ ...jump, secret: 'wrong' }]);

  expect(failure).toEqual({ kind: 'signInRefused', jumpServer });
});

it('names the jump host whose key changed', async () => {
  const { jumpSshd, jump, jumpServer, target, probe } = await startRoute();
  jump.server.trustedHostKey = { ...jumpSshd.trustedHostKey, fingerprint: generateKeyFile().fingerprint };

  expect(await probe.getConnectFailure(target, [jump])).toMatchObject({ kind: 'hostKeyChanged', jumpServer });
});

it('names no jump host when the target refuses the sign-in', async () => {
  const { targetSshd, jump, probe } = await startRoute();
  const target = { ...createLogin(targetSshd, { authMethod: 'password' }), secret: 'wrong' };

  expect(await probe.getConnectFailure(target, [jump])).toEqual({ kind: 'signInRefused' });
});

it('names the jump host that forbids forwarding', async () => {
  const { jump, jumpServer, target, probe } = await startRoute({ configLines: ['AllowTcpForwarding no'] });

  expect(await probe.getConnectFailure(target, [jump])).toMatchObject({ kind: 'unreachable', jumpServer });
});

it('says why the jump host cannot reach the target', async () => {
  const { jump, target, probe } = await startRoute();
  target.server.port = await findFreePort();

  expect((await probe.getConnectFailure(target, [jump]))?.detail).toContain('Connection refused');
});

it('names the jump host whose connection drops', async () => {
  const { jumpSshd, jump, jumpServer, target, probe } = await startRoute();
  await probe.connect(target, [jump]);

  await jumpSshd.stop();

  await pollUntil(() => probe.states.at(-1) === 'closed');
  expect(probe.failure).toEqual({ kind: 'connectionLost', jumpServer });
});

it('closes the jump host connection when the connection behind it drops', async () => {
  const { jumpSshd, jump, target, probe } = await startRoute();
  const proxy = await startProxyForTest({ targetPort: target.server.port });
  target.server.port = proxy.port;
  await probe.connect(target, [jump]);

  proxy.injectFault('cut');

  await pollUntil(() => jumpSshd.countSessionProcesses() === 0);
  expect(probe.failure).toEqual({ kind: 'connectionLost' });
});
