import { generateKeyPairSync } from 'node:crypto';

import { MAX_SSH_BUFFERED_BYTES, MAX_SSH_PACKET_BYTES } from '@/constants/limits';
import { ScriptedSshServer } from '@test/support/ScriptedSshServer';

import { connectSsh, type SshOptions } from './connectSsh';
import { encodeBoolean, encodeString, encodeUint32 } from './encoding';
import { decodePkcs1Key } from './keys/derFormats';
import { createEd25519Key } from './keys/PrivateKey';
import { MessageType } from './MessageType';
import type { SshError } from './SshError';
import { decodeServerProposal } from './transport/negotiation';

const OTHER_KEY = createEd25519Key(new Uint8Array(32).fill(2));
const PASSWORD = 'saved password';
const UNKNOWN_MESSAGE_TYPE = 15;

let server: ScriptedSshServer;

beforeEach(() => {
  server = new ScriptedSshServer();
});
afterEach(() => server.clientStream.close());

function startClient(options: Partial<SshOptions> = {}) {
  let onFailure: (error: SshError) => void = jest.fn();
  const failure = new Promise<SshError>((resolve) => (onFailure = resolve));
  const connecting = connectSsh(server.clientStream, {
    username: 'ops',
    password: PASSWORD,
    isCompressionEnabled: false,
    verifyHostKey: () => Promise.resolve(),
    askUser: ({ prompts }) => Promise.resolve(prompts.map(() => 'typed answer')),
    onBanner: jest.fn(),
    onFailure,
    ...options,
  });
  connecting.catch(jest.fn());
  return { connecting, failure };
}

async function signIn() {
  const { connecting, failure } = startClient();
  await server.advanceToAuthentication();
  server.sendMessage(MessageType.USERAUTH_SUCCESS);
  return { connection: await connecting, failure };
}

describe('version exchange', () => {
  it('skips the lines before the version', async () => {
    startClient();
    server.sendBytes('Authorized use only\r\n');

    await expect(server.advanceToAuthentication()).resolves.toBeUndefined();
  });

  it('rejects a server of another protocol', async () => {
    const { connecting } = startClient();

    server.sendBytes('HTTP/1.1 400 Bad Request\r\n\r\n');
    server.clientStream.close();

    await expect(connecting).rejects.toMatchObject({ kind: 'protocolViolation' });
  });

  it('reports the text of a server that refuses the connection', async () => {
    const { connecting } = startClient();

    server.sendBytes('Exceeded MaxStartups\r\n');
    server.clientStream.close();

    await expect(connecting).rejects.toMatchObject({ serverText: 'Exceeded MaxStartups\n' });
  });

  it('rejects endless text without a version', async () => {
    const { connecting } = startClient();

    server.sendBytes('x'.repeat(10_000));

    await expect(connecting).rejects.toThrow('MAX_PREAMBLE_BYTES');
  });

  it('rejects SSH 1', async () => {
    const { connecting } = startClient();

    server.sendBytes('SSH-1.5-Old\n');

    await expect(connecting).rejects.toMatchObject({ kind: 'noCommonAlgorithm' });
  });
});

describe('the first key exchange', () => {
  it('rejects a packet before a strict KEXINIT', async () => {
    const { connecting } = startClient();
    await server.exchangeVersions();

    server.sendMessage(MessageType.IGNORE, encodeString(''));
    server.sendProposal();

    await expect(connecting).rejects.toThrow('KEXINIT is not the first packet');
  });

  it.each(['IGNORE', 'DEBUG', 'UNIMPLEMENTED', 'KEXINIT', 'NEWKEYS', 'USERAUTH_SUCCESS'] as const)(
    'rejects %s in place of the reply in strict mode',
    async (name) => {
      const { connecting } = startClient();
      await server.exchangeVersions();
      server.sendProposal();

      server.sendMessage(MessageType[name]);

      await expect(connecting).rejects.toThrow(`Message type ${MessageType[name]} is not expectedType 31`);
    },
  );

  it('rejects IGNORE directly before NEWKEYS in strict mode', async () => {
    const { connecting } = startClient();
    await server.exchangeVersions();
    server.sendProposal();
    await server.sendKeyExchangeReply();

    server.sendMessage(MessageType.IGNORE, encodeString(''));

    await expect(connecting).rejects.toThrow('Message type 2 is not expectedType 21');
  });

  it('tolerates IGNORE from a server without strict mode', async () => {
    startClient();
    await server.exchangeVersions();
    server.sendProposal('curve25519-sha256');

    server.sendMessage(MessageType.IGNORE, encodeString(''));
    const completeExchange = await server.sendKeyExchangeReply();
    await completeExchange();

    expect((await server.receiveMessage(MessageType.SERVICE_REQUEST)).readText()).toBe('ssh-userauth');
  });

  it('rejects an unknown message in strict mode', async () => {
    const { connecting } = startClient();
    await server.exchangeVersions();
    server.sendProposal();

    server.sendMessage(UNKNOWN_MESSAGE_TYPE);

    await expect(connecting).rejects.toThrow(`Message type ${UNKNOWN_MESSAGE_TYPE} is not expectedType 31`);
  });

  it('requests EXT_INFO', async () => {
    startClient();
    await server.exchangeVersions();

    server.sendProposal();

    const proposal = decodeServerProposal(await server.receiveMessage(MessageType.KEXINIT));
    expect(proposal.keyExchangeNames).toContain('ext-info-c');
  });

  it('disconnects with KEY_EXCHANGE_FAILED when the shared secret is zero', async () => {
    startClient();
    await server.exchangeVersions();
    server.sendProposal();

    await server.sendKeyExchangeReply({ ephemeralPublicKey: new Uint8Array(32) });

    expect((await server.receiveMessage(MessageType.DISCONNECT)).readUint32()).toBe(3);
  });

  it('offers no encrypt-then-MAC algorithm without strict mode', async () => {
    startClient();
    await server.exchangeVersions();

    server.sendProposal('curve25519-sha256');

    const proposal = await server.receiveMessage(MessageType.KEXINIT);
    expect(Buffer.from(proposal.bytes).toString()).not.toContain('-etm@');
  });

  it('ignores the packet of a wrong guess', async () => {
    startClient();
    await server.exchangeVersions();

    server.sendProposal('diffie-hellman-group14-sha256,curve25519-sha256', true);
    server.sendMessage(MessageType.KEX_ECDH_INIT, encodeString('guess'));
    const completeExchange = await server.sendKeyExchangeReply();

    await expect(completeExchange()).resolves.toBeUndefined();
  });

  it('does not ask about a host key whose signature is invalid', async () => {
    const verifyHostKey = jest.fn();
    const { connecting } = startClient({ verifyHostKey });
    await server.exchangeVersions();
    server.sendProposal();

    await server.sendKeyExchangeReply({ signingKey: OTHER_KEY });

    await expect(connecting).rejects.toThrow('Signature of algorithm ssh-ed25519 is invalid');
    expect(verifyHostKey).not.toHaveBeenCalled();
  });

  it('sends nothing more after the host key is rejected', async () => {
    startClient({ verifyHostKey: () => Promise.reject(new Error('untrusted')) });
    await server.exchangeVersions();
    server.sendProposal();

    await server.sendKeyExchangeReply();

    expect(await server.receiveRemainingTypes()).toEqual([]);
  });

  it('bounds the input that arrives while the user decides', async () => {
    const { connecting } = startClient({ verifyHostKey: () => new Promise(jest.fn()) });
    await server.exchangeVersions();
    server.sendProposal();
    await server.sendKeyExchangeReply();

    server.sendBytes(new Uint8Array(MAX_SSH_BUFFERED_BYTES + 1));

    await expect(connecting).rejects.toThrow('MAX_SSH_BUFFERED_BYTES');
  });

  it('rejects an oversized packet by its length alone', async () => {
    const { connecting } = startClient();
    await server.exchangeVersions();

    server.sendBytes(encodeUint32(MAX_SSH_PACKET_BYTES + 4));

    await expect(connecting).rejects.toThrow('MAX_SSH_PACKET_BYTES');
  });
});

describe('authentication', () => {
  async function selectMethods(...methods: string[]) {
    server.sendFailure(methods);
    const request = await server.receiveMessage(MessageType.USERAUTH_REQUEST);
    return [request.readText(), request.readText(), request.readText()].at(-1);
  }

  async function askQuestions(...texts: string[]) {
    const prompts = texts.flatMap((text) => [encodeString(text), encodeBoolean(false)]);
    const header = ['', '', ''].map(encodeString);
    server.sendMessage(MessageType.USERAUTH_INFO_REQUEST, ...header, encodeUint32(texts.length), ...prompts);
    const response = await server.receiveMessage(MessageType.USERAUTH_INFO_RESPONSE);
    return Array.from({ length: response.readUint32() }, () => response.readText());
  }

  it.each(['CHANNEL_OPEN', 'CHANNEL_DATA', 'GLOBAL_REQUEST', 'NEWKEYS'] as const)('rejects %s', async (name) => {
    const { connecting } = startClient();
    await server.advanceToAuthentication();

    server.sendMessage(MessageType[name]);

    await expect(connecting).rejects.toMatchObject({ kind: 'protocolViolation' });
  });

  it('uses the password method when keyboard-interactive fails without a question, as on Windows', async () => {
    startClient();
    await server.advanceToAuthentication();
    await selectMethods('publickey', 'password', 'keyboard-interactive');

    expect(await selectMethods('publickey', 'password', 'keyboard-interactive')).toBe('password');
  });

  it('asks the user when a second prompt asks for a password', async () => {
    startClient();
    await server.advanceToAuthentication();
    await selectMethods('keyboard-interactive');
    await askQuestions('Password: ');

    expect(await askQuestions('Password: ')).toEqual(['typed answer']);
  });

  it('combines the saved password with the answers of one round', async () => {
    startClient();
    await server.advanceToAuthentication();
    await selectMethods('keyboard-interactive');

    expect(await askQuestions('Code: ', 'Password: ')).toEqual(['typed answer', PASSWORD]);
  });

  it('shows the name and the instruction of a challenge without prompts', async () => {
    const onBanner = jest.fn();
    startClient({ onBanner });
    await server.advanceToAuthentication();
    await selectMethods('keyboard-interactive');

    const texts = ['Second factor', 'Approve the request on your phone', ''].map(encodeString);
    server.sendMessage(MessageType.USERAUTH_INFO_REQUEST, ...texts, encodeUint32(0));
    await server.receiveMessage(MessageType.USERAUTH_INFO_RESPONSE);

    expect(onBanner.mock.calls).toEqual([['Second factor'], ['Approve the request on your phone']]);
  });

  it('reports an expired password', async () => {
    const { connecting } = startClient();
    await server.advanceToAuthentication();
    await selectMethods('password');

    server.sendMessage(MessageType.USERAUTH_PASSWD_CHANGEREQ, encodeString(''), encodeString(''));

    await expect(connecting).rejects.toMatchObject({ reason: 'passwordExpired' });
  });
});

describe('EXT_INFO', () => {
  const { privateKey: rsaKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const privateKey = decodePkcs1Key(rsaKey.export({ type: 'pkcs1', format: 'der' }));

  function sendExtensions(extensions: Record<string, string>) {
    const fields = Object.entries(extensions).flat().map(encodeString);
    server.sendMessage(MessageType.EXT_INFO, encodeUint32(fields.length / 2), ...fields);
  }

  it.each<[string, Record<string, string>]>([
    ['rsa-sha2-256', { 'other@example.com': '\0\u0001', 'server-sig-algs': 'ssh-ed25519,rsa-sha2-256' }],
    ['rsa-sha2-512', { 'server-sig-algs': 'rsa-sha2-256,rsa-sha2-512' }],
    ['rsa-sha2-512', { 'server-sig-algs': 'ssh-rsa' }],
    ['rsa-sha2-512', {}],
  ])('selects %s for an RSA key given %j', async (expectedAlgorithm, extensions) => {
    startClient({ privateKey });
    await server.advanceToServiceRequest();

    sendExtensions(extensions);
    const request = await server.acceptService();

    expect(Buffer.from(request.bytes).toString()).toContain(expectedAlgorithm);
  });

  it('is accepted directly before USERAUTH_SUCCESS', async () => {
    const { connecting } = startClient();
    await server.advanceToAuthentication();

    sendExtensions({ 'server-sig-algs': 'ssh-ed25519' });
    server.sendMessage(MessageType.USERAUTH_SUCCESS);

    await expect(connecting).resolves.toBeDefined();
  });

  it('is rejected when its count exceeds its content', async () => {
    const { connecting } = startClient();
    await server.advanceToServiceRequest();

    server.sendMessage(MessageType.EXT_INFO, encodeUint32(2 ** 32 - 1));

    await expect(connecting).rejects.toMatchObject({ kind: 'protocolViolation' });
  });
});

describe('after authentication', () => {
  async function openTunnel(windowByteCount: number, maxPacketByteCount: number) {
    const { connection, failure } = await signIn();
    const opening = connection.openTunnel('127.0.0.1', 22);
    await server.receiveMessage(MessageType.CHANNEL_OPEN);
    const numbers = [0, 7, windowByteCount, maxPacketByteCount].map(encodeUint32);
    server.sendMessage(MessageType.CHANNEL_OPEN_CONFIRMATION, ...numbers);
    return { stream: await opening, failure };
  }

  async function receiveData() {
    const message = await server.receiveMessage(MessageType.CHANNEL_DATA);
    message.readUint32();
    return message.readText();
  }

  it('rejects another host key in a rekey', async () => {
    const { failure } = await signIn();

    server.sendProposal();
    await server.sendKeyExchangeReply({ hostKey: OTHER_KEY });

    expect((await failure).message).toBe('The host key changed during a rekey');
  });

  it('rejects an invalid signature in a rekey', async () => {
    const { failure } = await signIn();

    server.sendProposal();
    await server.sendKeyExchangeReply({ signingKey: OTHER_KEY });

    expect((await failure).message).toBe('Signature of algorithm ssh-ed25519 is invalid');
  });

  it('holds channel data back until a rekey ends', async () => {
    const { stream } = await openTunnel(100, 100);
    server.sendProposal();
    const completeExchange = await server.sendKeyExchangeReply();

    stream.write(Buffer.from('held'));
    await completeExchange();

    expect(await receiveData()).toBe('held');
  });

  it.each(['USERAUTH_SUCCESS', 'EXT_INFO', 'NEWKEYS', 'KEX_ECDH_REPLY', 'CHANNEL_DATA'] as const)(
    'rejects an unsolicited %s',
    async (name) => {
      const { failure } = await signIn();

      server.sendMessage(MessageType[name], encodeUint32(0));

      expect((await failure).kind).toBe('protocolViolation');
    },
  );

  it('answers an unknown message with its sequence number', async () => {
    await signIn();

    server.sendMessage(UNKNOWN_MESSAGE_TYPE);

    expect((await server.receiveMessage(MessageType.UNIMPLEMENTED)).readUint32()).toBe(2);
  });

  it('answers an unknown message during a rekey', async () => {
    await signIn();
    server.sendProposal();
    await server.receiveMessage(MessageType.KEXINIT);
    await server.receiveMessage(MessageType.KEX_ECDH_INIT);

    server.sendMessage(UNKNOWN_MESSAGE_TYPE);

    expect((await server.receiveMessage(MessageType.UNIMPLEMENTED)).readUint32()).toBe(3);
  });

  it('refuses a channel that the server opens', async () => {
    await signIn();

    server.sendMessage(MessageType.CHANNEL_OPEN, encodeString('auth-agent@openssh.com'), encodeUint32(9));

    expect((await server.receiveMessage(MessageType.CHANNEL_OPEN_FAILURE)).readUint32()).toBe(9);
  });

  it('sends within the window and the packet size of the server', async () => {
    const { stream } = await openTunnel(5, 3);

    stream.write(Buffer.from('abcdefgh'));
    server.sendMessage(MessageType.CHANNEL_WINDOW_ADJUST, encodeUint32(0), encodeUint32(10));

    expect([await receiveData(), await receiveData(), await receiveData()]).toEqual(['abc', 'de', 'fgh']);
  });

  it('rejects a send window above 2^32 - 1', async () => {
    const { failure } = await openTunnel(5, 3);

    server.sendMessage(MessageType.CHANNEL_WINDOW_ADJUST, encodeUint32(0), encodeUint32(2 ** 32 - 1));

    expect((await failure).message).toBe('The send window overflowed');
  });

  it('reports the reason of a disconnect that the close follows at once', async () => {
    const { failure } = await signIn();

    server.sendMessage(MessageType.DISCONNECT, encodeUint32(11), encodeString('Maintenance'), encodeString(''));
    server.clientStream.close();

    expect(await failure).toMatchObject({ kind: 'disconnected', serverText: 'Maintenance' });
  });
});
