import { CONNECT_TIMEOUT_MS } from '@/constants/limits';
import type { ByteStream, ConnectStream } from '@/protocols/ByteStream';
import { MessageType } from '@/protocols/ssh/MessageType';
import { createRsaKeyProvider } from '@test/support/createRsaKeyProvider';
import { createServer } from '@test/support/createServer';
import { ScriptedSshServer } from '@test/support/ScriptedSshServer';

import type { JumpHost } from './RemoteSession';
import type { SessionError } from './SessionFailure';
import type { SessionPrompt } from './SessionPrompt';
import { SshRemoteSession } from './SshRemoteSession';

let server: ScriptedSshServer;

beforeEach(() => {
  jest.useFakeTimers();
  server = new ScriptedSshServer();
});
afterEach(() => jest.useRealTimers());

function startSession(
  connectStream: ConnectStream = () => Promise.resolve(server.clientStream),
  jumpHosts?: JumpHost[],
) {
  const session = new SshRemoteSession({ connectStream, rsaKeyProvider: createRsaKeyProvider() });
  const states: string[] = [];
  const prompts: (SessionPrompt | null)[] = [];
  session.on('state', (state) => states.push(state));
  session.on('prompt', (prompt) => prompts.push(prompt));
  const failure = session.connect(createServer(), 'password', jumpHosts).then(
    () => null,
    (error: SessionError) => error.failure,
  );
  return { session, states, prompts, failure };
}

async function advanceToHostKeyPrompt(prompts: (SessionPrompt | null)[]) {
  await server.exchangeVersions();
  server.sendProposal();
  await server.sendKeyExchangeReply();
  await jest.advanceTimersByTimeAsync(0);
  const [prompt] = prompts;
  if (prompt?.kind !== 'hostKey') throw new Error(`The first prompt is ${prompt?.kind}, not hostKey`);
  return prompt;
}

const connectForever: ConnectStream = (_host, _port, signal) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('aborted'))));

it('times out after 15 s when TCP does not connect', async () => {
  const { states, failure } = startSession(connectForever);

  await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS - 1);
  expect(states).toEqual(['connecting']);
  await jest.advanceTimersByTimeAsync(1);

  expect(await failure).toEqual({ kind: 'timeout' });
});

it('names the jump host that does not respond', async () => {
  const jumpServer = createServer({ name: 'Bastion' });
  const { failure } = startSession(connectForever, [{ server: jumpServer, secret: 'password' }]);

  await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);

  expect(await failure).toEqual({ kind: 'timeout', jumpServer: { id: jumpServer.id, name: 'Bastion' } });
});

it('quotes a server that refuses the connection before its version line', async () => {
  const { failure } = startSession();

  server.sendBytes('Exceeded MaxStartups\r\n');
  server.clientStream.close();
  await jest.advanceTimersByTimeAsync(0);

  expect((await failure)?.detail).toContain('“Exceeded MaxStartups”');
});

it('does not count the time of a prompt towards the timeout', async () => {
  const { states, prompts } = startSession(async () => {
    await new Promise((resolve) => setTimeout(resolve, 5000));
    server = new ScriptedSshServer();
    return server.clientStream;
  });
  await jest.advanceTimersByTimeAsync(5000);
  const prompt = await advanceToHostKeyPrompt(prompts);

  await jest.advanceTimersByTimeAsync(60_000);
  prompt.respond(true);
  await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS - 5001);

  expect(states).toEqual(['connecting']);
  await jest.advanceTimersByTimeAsync(1);
  expect(states).toEqual(['connecting', 'failed']);
});

it('withdraws the prompt and cancels when closed during it', async () => {
  const { session, states, prompts, failure } = startSession();
  await advanceToHostKeyPrompt(prompts);

  await session.close();

  expect(await failure).toEqual({ kind: 'cancelled' });
  expect([states, prompts.at(-1)]).toEqual([['connecting', 'closed'], null]);
});

it('trusts no key through a prompt that was withdrawn', async () => {
  const { session, prompts } = startSession();
  const onHostKeyTrusted = jest.fn();
  session.on('hostKeyTrusted', onHostKeyTrusted);
  const prompt = await advanceToHostKeyPrompt(prompts);
  await session.close();

  prompt.respond(true);

  expect(await server.receiveRemainingTypes()).not.toContain(MessageType.NEWKEYS);
  expect(onHostKeyTrusted).not.toHaveBeenCalled();
});

it('closes a socket that connects after the session was closed', async () => {
  let resolveStream: (stream: ByteStream) => void = jest.fn();
  const { session, failure } = startSession(() => new Promise((resolve) => (resolveStream = resolve)));
  const close = jest.spyOn(server.clientStream, 'close');
  await session.close();

  resolveStream(server.clientStream);
  await failure;

  expect(close).toHaveBeenCalled();
});

it('refuses to run a command before it is connected', async () => {
  const { session } = startSession(connectForever);

  await expect(session.run('Get-Date')).rejects.toThrow('Cannot run in the state connecting; expected connected');
});
