import { describeFailure } from '@/services/remote/describeFailure';
import { generatePrivateKey, importPrivateKey } from '@/services/remote/ssh/privateKeys';

import { generateKeyFile } from '../support/generateKeyFile';
import { ONE_TIME_CODE, type OpenSshOptions } from '../support/openSshFiles';
import { pollUntil } from '../support/pollUntil';
import type { OpenSshServer } from '../support/startOpenSshServer';
import { createLogin, SessionProbe } from './SessionProbe';
import { startServerForTest } from './testServers';

const KEYBOARD_INTERACTIVE = 'KbdInteractiveAuthentication yes';
const PASSWORD_LOGIN = { authMethod: 'password' } as const;

async function readLogAfterDisconnect(sshd: OpenSshServer) {
  await pollUntil(() => /Connection (closed|reset)/.test(sshd.getLog()));
  return sshd.getLog();
}

describe('passwords', () => {
  it.each(['CORP\\nina', 'nina@corp.example', 'CORP\\Nina Berg'])(
    'signs in as %s with a non-ASCII password that ends in a space',
    async (username) => {
      const sshd = await startServerForTest({ username });

      expect(await new SessionProbe().getConnectFailure(createLogin(sshd, PASSWORD_LOGIN))).toBeUndefined();
    },
  );

  it.each([
    ['password', []],
    ['password and keyboard-interactive', [KEYBOARD_INTERACTIVE]],
  ])('sends a wrong password once to a server that offers %s', async (_methods, configLines) => {
    const sshd = await startServerForTest({ configLines });

    const failure = await new SessionProbe().getConnectFailure({
      ...createLogin(sshd, PASSWORD_LOGIN),
      secret: 'wrong',
    });

    expect(failure?.kind).toBe('signInRefused');
    expect((await readLogAfterDisconnect(sshd)).match(/Failed (password|keyboard-interactive)/g)).toHaveLength(1);
  });

  it('reports a refusal when the failure reaches MaxAuthTries', async () => {
    const sshd = await startServerForTest({ configLines: ['MaxAuthTries 1'] });

    const failure = await new SessionProbe().getConnectFailure({
      ...createLogin(sshd, PASSWORD_LOGIN),
      secret: 'wrong',
    });

    expect(failure?.kind).toBe('signInRefused');
  });

  it('answers a keyboard-interactive password prompt with the saved password', async () => {
    const sshd = await startServerForTest({ configLines: [KEYBOARD_INTERACTIVE, 'PasswordAuthentication no'] });

    expect(await new SessionProbe().getConnectFailure(createLogin(sshd, PASSWORD_LOGIN))).toBeUndefined();
  });

  it('says when the server accepts only keys', async () => {
    const sshd = await startServerForTest({ configLines: ['PasswordAuthentication no'] });

    const failure = await new SessionProbe().getConnectFailure(createLogin(sshd, PASSWORD_LOGIN));

    expect(failure?.detail).toContain('needs a private key');
  });
});

describe('keys', () => {
  it.each([
    ['an encrypted OpenSSH Ed25519 key', '-t ed25519', 'passphrase', '\n'],
    ['an RSA 4096 key in PEM', '-t rsa -b 4096 -m PEM', '', '\n'],
    ['an ECDSA key in PKCS#8', '-t ecdsa -m PKCS8', '', '\n'],
    ['a key with CRLF', '-t ed25519', '', '\r\n'],
  ])('signs in with %s', async (_description, keygenArguments, passphrase, lineEnding) => {
    const { privateKey, publicKeyLine } = generateKeyFile(keygenArguments, passphrase);
    const sshd = await startServerForTest({ authorizedKeyLines: [publicKeyLine] });

    const secret = await importPrivateKey(privateKey.replaceAll('\n', lineEnding), passphrase);

    expect(await new SessionProbe().getConnectFailure({ ...createLogin(sshd), secret })).toBeUndefined();
  });

  it('names administrators_authorized_keys when the key is refused', async () => {
    const login = { ...createLogin(await startServerForTest()), secret: await generatePrivateKey() };

    const failure = await new SessionProbe().getConnectFailure(login);

    expect(failure && describeFailure(failure)).toEqual({
      title: 'Sign-in refused',
      message: expect.stringContaining('administrators_authorized_keys') as string,
    });
  });

  it('reports a stored key that cannot be read', async () => {
    const login = { ...createLogin(await startServerForTest()), secret: 'not a key' };

    expect(await new SessionProbe().getConnectFailure(login)).toEqual({ kind: 'invalidKey' });
  });
});

describe('several factors', () => {
  it.each(['publickey,password', 'password,publickey'])('follows AuthenticationMethods %s', async (methods) => {
    const sshd = await startServerForTest({ configLines: [`AuthenticationMethods ${methods}`] });
    const probe = new SessionProbe();
    const failure = probe.getConnectFailure(createLogin(sshd));

    (await probe.waitForPrompt('fields')).respond([sshd.password]);

    expect(await failure).toBeUndefined();
  });

  it.each<[OpenSshOptions['pamFactors']]>([[['password', 'oneTimeCode']], [['oneTimeCode', 'password']]])(
    'leaves the one-time code of %j to the user',
    async (pamFactors) => {
      const sshd = await startServerForTest({ configLines: [KEYBOARD_INTERACTIVE], pamFactors });
      const probe = new SessionProbe();
      const failure = probe.getConnectFailure(createLogin(sshd, PASSWORD_LOGIN));

      const prompt = await probe.waitForPrompt('fields');
      prompt.respond([ONE_TIME_CODE]);

      expect(prompt.fields).toEqual([{ label: "One-time password (OATH) for `ops'", isSecret: true }]);
      expect(await failure).toBeUndefined();
    },
  );

  it.each([
    [['000000'], 'signInRefused'],
    [null, 'cancelled'],
  ])('ends with the answer %j as %s', async (answers, expectedKind) => {
    const sshd = await startServerForTest({ configLines: [KEYBOARD_INTERACTIVE], pamFactors: ['oneTimeCode'] });
    const probe = new SessionProbe();
    const failure = probe.getConnectFailure(createLogin(sshd, PASSWORD_LOGIN));

    (await probe.waitForPrompt('fields')).respond(answers);

    expect((await failure)?.kind).toBe(expectedKind);
  });
});

describe('host keys', () => {
  it('shows the fingerprint on first use, and reports the trusted key', async () => {
    const sshd = await startServerForTest();
    const login = createLogin(sshd, { trustedHostKey: undefined });
    const probe = new SessionProbe();
    const connecting = probe.connect(login);

    const prompt = await probe.waitForPrompt('hostKey');
    prompt.respond(true);
    await connecting;

    expect(prompt).toMatchObject({ keyType: 'ssh-ed25519', fingerprint: sshd.trustedHostKey.fingerprint });
    expect(probe.trustedFingerprints).toEqual({ [login.server.id]: sshd.trustedHostKey.fingerprint });
  });

  it('sends no credential when the user declines the key', async () => {
    const sshd = await startServerForTest({ configLines: ['LogLevel DEBUG1'] });
    const probe = new SessionProbe();
    const failure = probe.getConnectFailure(createLogin(sshd, { trustedHostKey: undefined }));

    (await probe.waitForPrompt('hostKey')).respond(false);

    expect(await failure).toEqual({ kind: 'cancelled' });
    expect(await readLogAfterDisconnect(sshd)).not.toContain('userauth-request');
  });

  it('stops before any credential when the key was replaced, and gives both fingerprints', async () => {
    const sshd = await startServerForTest({ configLines: ['LogLevel DEBUG1'] });
    const trustedHostKey = { ...sshd.trustedHostKey, fingerprint: generateKeyFile().fingerprint };

    const failure = await new SessionProbe().getConnectFailure(createLogin(sshd, { trustedHostKey }));

    expect(failure).toEqual({
      kind: 'hostKeyChanged',
      trustedKey: trustedHostKey,
      offeredKey: { keyType: 'ssh-ed25519', fingerprint: sshd.trustedHostKey.fingerprint },
    });
    expect(await readLogAfterDisconnect(sshd)).not.toContain('userauth-request');
  });

  it('gives no warning when the server adds an Ed25519 key beside the trusted RSA key', async () => {
    const sshd = await startServerForTest({ hostKeys: [generateKeyFile('-t rsa -b 2048'), generateKeyFile()] });

    expect(await new SessionProbe().getConnectFailure(createLogin(sshd))).toBeUndefined();
  });

  it('withdraws the question when the server stops waiting', async () => {
    const sshd = await startServerForTest();
    const probe = new SessionProbe();
    const failure = probe.getConnectFailure(createLogin(sshd, { trustedHostKey: undefined }));
    await probe.waitForPrompt('hostKey');

    await sshd.stop();

    expect((await failure)?.kind).toBe('connectionLost');
    expect(probe.prompt).toBeNull();
  });
});

it('names the algorithms of a server that has none in common', async () => {
  const sshd = await startServerForTest({ configLines: ['Ciphers aes128-cbc,aes256-cbc'] });

  expect(await new SessionProbe().getConnectFailure(createLogin(sshd))).toEqual({
    kind: 'noCommonAlgorithm',
    detail: 'It only offers aes128-cbc, aes256-cbc. Update OpenSSH on the server.',
  });
});
