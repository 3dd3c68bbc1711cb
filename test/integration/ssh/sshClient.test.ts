import { randomBytes } from 'node:crypto';

import { BufferedByteStream } from '@/protocols/BufferedByteStream';
import type { ByteStream } from '@/protocols/ByteStream';
import type { SshConnection } from '@/protocols/ssh/connection/SshConnection';
import { connectSsh, type SshOptions } from '@/protocols/ssh/connectSsh';
import { convertKeyFile, decodeStoredKey } from '@/protocols/ssh/keys/keyFiles';
import { connectNodeStream } from '@test/support/connectNodeStream';

import { generateKeyFile } from '../support/generateKeyFile';
import { pollUntil } from '../support/pollUntil';
import type { OpenSshServer } from '../support/startOpenSshServer';
import { startProxyForTest, startServerForTest } from './testServers';

const connections: SshConnection[] = [];

afterEach(() => {
  for (const connection of connections.splice(0)) connection.close();
});

interface ClientOptions extends Partial<SshOptions> {
  port?: number;
  /** Replaces each chunk from the server with the returned chunks. */
  transformChunk?: (bytes: Uint8Array) => Uint8Array[];
}

async function connectClient(server: OpenSshServer, options: ClientOptions = {}) {
  const { port = server.port, transformChunk = (bytes) => [bytes] } = options;
  const tcpStream = await connectNodeStream(server.host, port, new AbortController().signal);
  const stream = new BufferedByteStream(tcpStream);
  tcpStream.setListener({
    onData: (bytes) => transformChunk(bytes).forEach((chunk) => stream.emitData(chunk)),
    onClose: (error) => stream.emitClose(error),
  });
  const connection = await connectSsh(stream, {
    username: server.username,
    privateKey: decodeStoredKey(server.userKey.privateKey),
    isCompressionEnabled: true,
    verifyHostKey: () => Promise.resolve(),
    askUser: () => Promise.reject(new Error('No prompt is expected')),
    onBanner: jest.fn(),
    onFailure: jest.fn(),
    ...options,
  });
  connections.push(connection);
  return connection;
}

function readToEnd(stream: ByteStream): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  return new Promise((resolve, reject) => {
    stream.setListener({
      onData: (bytes) => chunks.push(bytes),
      onClose: (error) => (error ? reject(error) : resolve(Buffer.concat(chunks))),
    });
  });
}

async function runCommand(connection: SshConnection, command: string) {
  return readToEnd(await connection.startProgram({ type: 'exec', command }));
}

async function expectRoundTrip(connection: SshConnection, byteCount = 100_000) {
  const input = randomBytes(byteCount);
  const stream = await connection.startProgram({ type: 'exec', command: `head -c ${byteCount}` });
  stream.write(input);
  expect((await readToEnd(stream)).equals(input)).toBe(true);
}

function countKeyExchanges(server: OpenSshServer) {
  return server.getLog().split('SSH2_MSG_NEWKEYS received').length - 1;
}

describe('algorithms', () => {
  it.each([
    'KexAlgorithms curve25519-sha256',
    'KexAlgorithms curve25519-sha256@libssh.org',
    'KexAlgorithms ecdh-sha2-nistp256',
    'KexAlgorithms ecdh-sha2-nistp384',
    'KexAlgorithms ecdh-sha2-nistp521',
    'Ciphers aes128-gcm@openssh.com',
    'Ciphers aes256-gcm@openssh.com',
    'Ciphers aes128-ctr\nMACs hmac-sha2-256',
    'Ciphers aes256-ctr\nMACs hmac-sha2-512',
    'Ciphers aes256-ctr\nMACs hmac-sha2-256-etm@openssh.com',
    'Ciphers aes128-ctr\nMACs hmac-sha2-512-etm@openssh.com',
    'Compression no',
  ])('transfers data with %j', async (configLine) => {
    const server = await startServerForTest({ configLines: [configLine] });

    await expectRoundTrip(await connectClient(server));
  });

  describe.each([
    ['ssh-ed25519', '-t ed25519'],
    ['ecdsa-sha2-nistp256', '-t ecdsa -b 256'],
    ['ecdsa-sha2-nistp384', '-t ecdsa -b 384'],
    ['ecdsa-sha2-nistp521', '-t ecdsa -b 521'],
    ['rsa-sha2-256', '-t rsa -b 2048'],
    ['rsa-sha2-512', '-t rsa -b 2048'],
  ])('%s', (algorithm, keygenArguments) => {
    const keyFile = generateKeyFile(keygenArguments);

    it('verifies a host key', async () => {
      const server = await startServerForTest({ hostKeys: [keyFile], configLines: [`HostKeyAlgorithms ${algorithm}`] });
      const verifyHostKey = jest.fn(() => Promise.resolve());

      await connectClient(server, { verifyHostKey });

      expect(verifyHostKey).toHaveBeenCalledWith(expect.objectContaining({ fingerprint: keyFile.fingerprint }));
    });

    it('signs in with a user key', async () => {
      const server = await startServerForTest({
        authorizedKeyLines: [keyFile.publicKeyLine],
        configLines: [`PubkeyAcceptedAlgorithms ${algorithm}`],
      });
      const privateKey = decodeStoredKey(await convertKeyFile(keyFile.privateKey));

      await expectRoundTrip(await connectClient(server, { privateKey }));
    });
  });

  it('refuses a 1024-bit RSA host key', async () => {
    const server = await startServerForTest({ hostKeys: [generateKeyFile('-t rsa -b 1024')] });

    await expect(connectClient(server)).rejects.toMatchObject({ kind: 'noCommonAlgorithm' });
  });

  it('receives compressed data', async () => {
    const server = await startServerForTest();
    const proxy = await startProxyForTest({ targetPort: server.port });

    const output = await runCommand(await connectClient(server, { port: proxy.port }), 'head -c 5000000 /dev/zero');

    expect(output).toHaveLength(5_000_000);
    expect(proxy.getByteCounts().toClient).toBeLessThan(100_000);
  });
});

describe('rekey', () => {
  it.each(['aes128-gcm@openssh.com', 'aes128-ctr'])('follows the server during a transfer with %s', async (cipher) => {
    const server = await startServerForTest({
      configLines: ['RekeyLimit 64K', 'LogLevel DEBUG1', `Ciphers ${cipher}`],
    });

    await expectRoundTrip(await connectClient(server), 1_000_000);

    await pollUntil(() => countKeyExchanges(server) > 2);
  });

  it('starts one after the byte limit', async () => {
    const server = await startServerForTest({ configLines: ['LogLevel DEBUG1'] });
    const rekeyLimits = { byteCount: 100_000, durationMs: Infinity };

    await expectRoundTrip(await connectClient(server, { rekeyLimits }), 1_000_000);

    await pollUntil(() => countKeyExchanges(server) > 1);
  });

  it('starts one on an idle connection after the time limit', async () => {
    const server = await startServerForTest({ configLines: ['LogLevel DEBUG1'] });
    const rekeyLimits = { byteCount: Infinity, durationMs: 200 };
    const connection = await connectClient(server, { rekeyLimits });

    await pollUntil(() => {
      connection.probe();
      return countKeyExchanges(server) > 1;
    });

    await expectRoundTrip(connection);
  });
});

describe('channels', () => {
  it('transfers more than the window of either side', async () => {
    await expectRoundTrip(await connectClient(await startServerForTest()), 6_000_000);
  });

  it('keeps stderr apart from stdout', async () => {
    const connection = await connectClient(await startServerForTest());
    const stderrChunks: Uint8Array[] = [];

    const request = { type: 'exec', command: 'echo out; echo err >&2' } as const;
    const stdout = await readToEnd(await connection.startProgram(request, (bytes) => stderrChunks.push(bytes)));

    expect([stdout.toString(), Buffer.concat(stderrChunks).toString()]).toEqual(['out\n', 'err\n']);
  });

  it('stays usable after a refused subsystem', async () => {
    const connection = await connectClient(await startServerForTest());

    const refusal = connection.startProgram({ type: 'subsystem', name: 'missing' });

    await expect(refusal).rejects.toMatchObject({ kind: 'requestRefused' });
    await expectRoundTrip(connection);
  });

  it('answers the keepalive requests of the server', async () => {
    const server = await startServerForTest({ configLines: ['ClientAliveInterval 1', 'LogLevel DEBUG1'] });
    const connection = await connectClient(server);

    await pollUntil(() => server.getLog().includes('for keepalive'));

    await expectRoundTrip(connection);
  });
});

describe('the byte stream', () => {
  it('may deliver one byte at a time', async () => {
    const transformChunk = (bytes: Uint8Array) => Array.from(bytes, (byte) => Uint8Array.of(byte));

    await expectRoundTrip(await connectClient(await startServerForTest(), { transformChunk }), 5000);
  });

  it.each([
    'Ciphers aes128-gcm@openssh.com',
    'Ciphers aes128-ctr\nMACs hmac-sha2-256',
    'Ciphers aes128-ctr\nMACs hmac-sha2-256-etm@openssh.com',
  ])('ends the connection when a packet is modified under %j', async (configLine) => {
    let isCorrupting = false;
    const connection = await connectClient(await startServerForTest({ configLines: [configLine] }), {
      transformChunk: (bytes) => [bytes.map((byte, index) => (isCorrupting && index === 9 ? byte ^ 1 : byte))],
    });
    await runCommand(connection, 'true');

    isCorrupting = true;

    await expect(runCommand(connection, 'echo text')).rejects.toThrow(/MAC|Processing a received packet failed/);
  });
});
