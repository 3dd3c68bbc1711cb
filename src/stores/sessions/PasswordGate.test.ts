import type { JumpHost } from '@/services/remote/RemoteSession';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';
import { createServer } from '@test/support/createServer';

import { PasswordGate } from './PasswordGate';

/** Resolves once the gate has decided, or is making the sign-in wait. */
async function requestSignIn(gate: PasswordGate, username = 'ops', secret = 'password') {
  const hop: JumpHost = { server: createServer({ username }), secret };
  const signIn = { guard: gate.createGuard([]), state: 'waiting' };
  signIn.guard.beforeSignIn(hop).then(
    () => (signIn.state = 'allowed'),
    () => (signIn.state = 'withheld'),
  );
  await yieldToEventLoop();
  return signIn;
}

it('makes another spelling of the account wait for the first sign-in', async () => {
  const gate = new PasswordGate();
  await requestSignIn(gate, 'CORP\\ops');

  expect((await requestSignIn(gate, 'Ops@corp.example')).state).toBe('waiting');
});

it('does not make another password wait', async () => {
  const gate = new PasswordGate();
  await requestSignIn(gate);

  expect((await requestSignIn(gate, 'ops', 'other')).state).toBe('allowed');
});

it('releases every waiting sign-in when the first is accepted', async () => {
  const gate = new PasswordGate();
  const first = await requestSignIn(gate);
  const others = [await requestSignIn(gate), await requestSignIn(gate)];

  first.guard.afterSignIn();
  await yieldToEventLoop();

  expect(others.map(({ state }) => state)).toEqual(['allowed', 'allowed']);
});

it('passes the turn to one server when the first gets no answer', async () => {
  const gate = new PasswordGate();
  const first = await requestSignIn(gate);
  const others = [await requestSignIn(gate), await requestSignIn(gate)];

  first.guard.finish({ kind: 'timeout' });
  await yieldToEventLoop();

  expect(others.map(({ state }) => state)).toEqual(['allowed', 'waiting']);
});

it('withholds the password after two sign-ins without an answer', async () => {
  const gate = new PasswordGate();
  (await requestSignIn(gate)).guard.finish({ kind: 'timeout' });
  (await requestSignIn(gate)).guard.finish({ kind: 'connectionLost' });

  expect((await requestSignIn(gate)).state).toBe('withheld');
});

it('gives no turn to a connection that ended while it waited', async () => {
  const gate = new PasswordGate();
  const first = await requestSignIn(gate);
  (await requestSignIn(gate)).guard.finish({ kind: 'connectionLost' });
  const third = await requestSignIn(gate);

  first.guard.finish({ kind: 'cancelled' });
  await yieldToEventLoop();

  expect(third.state).toBe('allowed');
});
