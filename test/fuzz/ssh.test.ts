import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { constants, deflateSync } from 'node:zlib';

import { concatBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';

import { MAX_SSH_PACKET_BYTES } from '@/constants/limits';
import { BufferedByteStream } from '@/protocols/BufferedByteStream';
import { AuthenticationError } from '@/protocols/ssh/authentication/AuthenticationError';
import { UserAuthenticator } from '@/protocols/ssh/authentication/UserAuthenticator';
import { SshConnection } from '@/protocols/ssh/connection/SshConnection';
import { encodeMessage, encodeString, encodeUint32 } from '@/protocols/ssh/encoding';
import { KeyFileError } from '@/protocols/ssh/keys/KeyFileError';
import { convertKeyFile, decodeStoredKey } from '@/protocols/ssh/keys/keyFiles';
import { encodeOpenSshKey, OPENSSH_PEM_LABEL } from '@/protocols/ssh/keys/openSshFormat';
import { decodePrivateKeyBlock, encodePemBlock } from '@/protocols/ssh/keys/pem';
import { createEd25519Key, encodePublicKey } from '@/protocols/ssh/keys/PrivateKey';
import { MessageType } from '@/protocols/ssh/MessageType';
import { createSignatureBlob } from '@/protocols/ssh/signatures';
import { SshError } from '@/protocols/ssh/SshError';
import { SshMessage } from '@/protocols/ssh/SshMessage';
import { PacketStream } from '@/protocols/ssh/transport/PacketStream';
import { PayloadInflater } from '@/protocols/ssh/transport/PayloadInflater';
import { SshTransport } from '@/protocols/ssh/transport/SshTransport';
import { StreamReader } from '@/protocols/ssh/transport/StreamReader';
import { FUZZ_PARAMETERS, FUZZ_TIMEOUT_MS } from '@test/support/fuzzParameters';
import { encodeServerProposal, SERVER_VERSION } from '@test/support/ScriptedSshServer';

jest.setTimeout(FUZZ_TIMEOUT_MS);

const KEY = createEd25519Key(new Uint8Array(32).fill(1));

/** Replaces up to four short ranges of `original`. Half of the edits keep the length, so later fields stay valid. */
function mutateBytes(original: Uint8Array): fc.Arbitrary<Uint8Array> {
  const edit = fc.record({
    offset: fc.nat(original.length),
    insertion: fc.uint8Array({ maxLength: 4 }),
    deleteCount: fc.option(fc.nat(8), { freq: 2 }),
  });
  return fc.array(edit, { minLength: 1, maxLength: 4 }).map((edits) =>
    edits.reduce<Uint8Array>((bytes, { offset, insertion, deleteCount }) => {
      const remainder = bytes.subarray(offset + (deleteCount ?? insertion.length));
      return concatBytes(bytes.subarray(0, offset), insertion, remainder);
    }, original),
  );
}

const fieldArbitrary = fc.oneof(
  fc.constantFrom(0, 0, 1, 2, 32_768, 2 ** 32 - 1).map(encodeUint32),
  fc.constantFrom('', 'Password:', 'password', 'keyboard-interactive,password', 'publickey').map(encodeString),
  fc.uint8Array({ maxLength: 3 }),
);

/** Valid messages, mixed with mutations of them and with messages of arbitrary fields. */
function createMessagesArbitrary(validMessages: Uint8Array[]): fc.Arbitrary<Uint8Array[]> {
  const arbitraryMessage = fc
    .tuple(fc.constantFrom(...Object.values(MessageType), 200), fc.array(fieldArbitrary, { maxLength: 6 }))
    .map(([type, fields]) => encodeMessage(type, ...fields));
  const validMessage = fc.constantFrom(...validMessages);
  return fc.array(fc.oneof({ arbitrary: validMessage, weight: 4 }, validMessage.chain(mutateBytes), arbitraryMessage));
}

function createReplayTransport(payloads: Uint8Array[]) {
  const remainingPayloads = [...payloads];
  const sentPayloads: Uint8Array[] = [];
  return {
    sentPayloads,
    receivedByteCount: 0,
    sendMessage: (payload: Uint8Array) => sentPayloads.push(payload),
    receiveMessage: () =>
      Promise.resolve(remainingPayloads.shift()).then((payload) => {
        if (!payload) throw new SshError('connectionLost', 'No payload remains');
        return new SshMessage(payload);
      }),
    waitWhileOpen: <Answer>(answer: Promise<Answer>) => answer,
    abort: () => undefined,
    disconnect: () => undefined,
  };
}

function createSilentStream() {
  return new BufferedByteStream({ write: () => undefined, close: () => undefined });
}

function encodeHandshake(): Uint8Array {
  const chunks: Uint8Array[] = [Buffer.from(`${SERVER_VERSION}\r\n`)];
  const packets = new PacketStream(new StreamReader(createSilentStream()), { write: (bytes) => chunks.push(bytes) });
  const signature = createSignatureBlob(KEY, 'ssh-ed25519', Uint8Array.of(1));
  const replyFields = [encodePublicKey(KEY), new Uint8Array(32).fill(9), signature].map(encodeString);
  packets.writePayload(encodeServerProposal());
  packets.writePayload(encodeMessage(MessageType.KEX_ECDH_REPLY, ...replyFields));
  packets.writePayload(encodeMessage(MessageType.NEWKEYS));
  return concatBytes(...chunks);
}

it('rejects every mutation of a replayed handshake before it asks about the host key', async () => {
  const verifyHostKey = jest.fn();
  const property = fc.asyncProperty(mutateBytes(encodeHandshake()), async (bytes) => {
    const stream = createSilentStream();
    stream.emitData(bytes);
    stream.emitClose();

    const starting = new SshTransport(stream, { isCompressionEnabled: true, verifyHostKey }).start();

    await expect(starting).rejects.toBeInstanceOf(Error);
    expect(verifyHostKey).not.toHaveBeenCalled();
  });

  await fc.assert(property, FUZZ_PARAMETERS);
});

it('ends every authentication dialogue with a typed result, and sends the password at most once', async () => {
  const password = 'the saved password';
  const emptyTexts = ['', '', ''].map(encodeString);
  const prompt = [encodeUint32(1), encodeString('Password:'), Uint8Array.of(0)];
  const messages = createMessagesArbitrary([
    encodeMessage(MessageType.USERAUTH_FAILURE, encodeString('keyboard-interactive,password'), Uint8Array.of(0)),
    encodeMessage(MessageType.USERAUTH_FAILURE, encodeString('password'), Uint8Array.of(1)),
    encodeMessage(MessageType.USERAUTH_INFO_REQUEST, ...emptyTexts, ...prompt),
    encodeMessage(MessageType.USERAUTH_BANNER, encodeString('Welcome'), encodeString('')),
    encodeMessage(MessageType.USERAUTH_SUCCESS),
  ]);
  const property = fc.asyncProperty(messages, async (payloads) => {
    const transport = createReplayTransport([encodeMessage(MessageType.SERVICE_ACCEPT), ...payloads]);
    const authenticator = new UserAuthenticator(transport, new Uint8Array(32), {
      username: 'ops',
      password,
      onBanner: () => undefined,
      askUser: ({ prompts }) => Promise.resolve(prompts.map(() => 'answer')),
    });

    await authenticator.authenticate().catch((error: unknown) => {
      if (!(error instanceof SshError || error instanceof AuthenticationError)) throw error;
    });

    expect(transport.sentPayloads.filter((payload) => Buffer.from(payload).includes(password)).length).toBeLessThan(2);
  });

  await fc.assert(property, FUZZ_PARAMETERS);
});

it('ends every sequence of channel messages with a typed error, and settles the channel', async () => {
  const channelId = encodeUint32(0);
  const confirmation = encodeMessage(MessageType.CHANNEL_OPEN_CONFIRMATION, ...[0, 0, 9, 4].map(encodeUint32));
  const messages = createMessagesArbitrary([
    encodeMessage(MessageType.CHANNEL_SUCCESS, channelId),
    encodeMessage(MessageType.CHANNEL_FAILURE, channelId),
    encodeMessage(MessageType.CHANNEL_DATA, channelId, encodeString('data')),
    encodeMessage(MessageType.CHANNEL_EXTENDED_DATA, channelId, encodeUint32(1), encodeString('data')),
    encodeMessage(MessageType.CHANNEL_WINDOW_ADJUST, channelId, encodeUint32(5)),
    encodeMessage(MessageType.CHANNEL_REQUEST, channelId, encodeString('exit-status'), Uint8Array.of(1)),
    encodeMessage(MessageType.CHANNEL_CLOSE, channelId),
    encodeMessage(MessageType.GLOBAL_REQUEST, encodeString('keepalive@openssh.com'), Uint8Array.of(1)),
  ]);
  const firstMessage = fc.oneof(fc.constant(confirmation), mutateBytes(confirmation));
  const property = fc.asyncProperty(firstMessage, messages, async (firstPayload, payloads) => {
    let starting: Promise<unknown> | undefined;
    const error = await new Promise<SshError>((onFailure) => {
      const connection = new SshConnection(createReplayTransport([firstPayload, ...payloads]), { onFailure });
      starting = connection.startProgram({ type: 'exec', command: 'pwsh' }).then(
        (stream) => stream.write(new Uint8Array(12)),
        (startError: unknown) => expect(startError).toBeInstanceOf(SshError),
      );
    });

    await starting;
    // A cause marks an error of another class, such as a TypeError.
    expect(error.cause).toBeUndefined();
  });

  await fc.assert(property, FUZZ_PARAMETERS);
});

it('inflates every mutated payload within the limit, or rejects it', () => {
  const payload = deflateSync('Get-Date '.repeat(500), { finishFlush: constants.Z_PARTIAL_FLUSH });
  const property = fc.property(mutateBytes(payload), (bytes) => {
    try {
      return new PayloadInflater().inflatePayload(bytes).length <= MAX_SSH_PACKET_BYTES;
    } catch (error) {
      return error instanceof SshError;
    }
  });

  fc.assert(property, FUZZ_PARAMETERS);
});

it('converts every mutated key file to a usable key, or rejects it with a KeyFileError', async () => {
  const passphrase = 'passphrase';
  const rsaKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;
  const ecdsaKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey;
  const exportKey = (key: KeyObject, type: 'pkcs1' | 'sec1' | 'pkcs8', cipher?: string) =>
    key.export({ type, format: 'pem', cipher, passphrase: cipher && passphrase }).toString();
  const mutateBinary = (keyFile: string) => {
    const { label, bytes } = decodePrivateKeyBlock(keyFile);
    return mutateBytes(bytes).map((mutatedBytes) => encodePemBlock(label, mutatedBytes));
  };
  const bcryptOptions = concatBytes(encodeString('salt'), encodeUint32(1));
  const encryptedOpenSshKey = concatBytes(
    Buffer.from('openssh-key-v1\0'),
    ...['aes256-ctr', 'bcrypt', bcryptOptions].map(encodeString),
    encodeUint32(1),
    ...[encodePublicKey(KEY), new Uint8Array(32)].map(encodeString),
  );
  const plainKeyFiles = [
    encodePemBlock(OPENSSH_PEM_LABEL, encodeOpenSshKey(KEY)),
    await convertKeyFile(exportKey(rsaKey, 'pkcs1')),
    await convertKeyFile(exportKey(ecdsaKey, 'sec1')),
    exportKey(rsaKey, 'pkcs1'),
    exportKey(ecdsaKey, 'sec1'),
    exportKey(ecdsaKey, 'pkcs8'),
  ];
  // Key derivation is slow by design, so encrypted files get a low weight.
  const keyFiles = fc.oneof(
    ...plainKeyFiles.map((keyFile) => ({ arbitrary: mutateBinary(keyFile), weight: 20 })),
    {
      arbitrary: mutateBytes(Buffer.from(exportKey(ecdsaKey, 'sec1', 'aes-128-cbc'))).map((bytes) =>
        Buffer.from(bytes).toString(),
      ),
      weight: 20,
    },
    mutateBinary(exportKey(ecdsaKey, 'pkcs8', 'aes-256-cbc')),
    mutateBinary(encodePemBlock(OPENSSH_PEM_LABEL, encryptedOpenSshKey)),
  );
  const property = fc.asyncProperty(keyFiles, (keyFile) =>
    convertKeyFile(keyFile, passphrase).then(
      (storedKey) => encodePublicKey(decodeStoredKey(storedKey)).length > 0,
      (error: unknown) => error instanceof KeyFileError,
    ),
  );

  await fc.assert(property, FUZZ_PARAMETERS);
});
