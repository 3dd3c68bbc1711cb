import '@test/support/emulateHermesGlobals';
import '../index';

import { utf8fromString } from '@exodus/bytes/utf8.js';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { deflate } from 'pako';
import { createElement } from 'react';
import { v4 as createUuid, v5 as createNameBasedUuid, validate as isUuid } from 'uuid';

import { WIDGET_MAML } from '@test/support/reference/createMaml';
import { ScriptedSshServer } from '@test/support/ScriptedSshServer';

import { connectSsh } from './protocols/ssh/connectSsh';
import { MessageType } from './protocols/ssh/MessageType';
import { PayloadInflater } from './protocols/ssh/transport/PayloadInflater';
import { parseMarkdown, renderMarkdown } from './services/reference/page/MarkdownDocument';
import { parseHelpFile } from './services/reference/parseHelpFile';
import { getGatewayUrl } from './services/remote/gateway/gatewayAddress';
import { describePrivateKey, generatePrivateKey } from './services/remote/ssh/privateKeys';
import { exportTable } from './services/results/exportTable';
import { decodeText } from './utils/decodeText';

jest.mock('expo', () => ({ ...jest.requireActual<object>('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual<object>('expo-constants'),
  __esModule: true,
  default: {
    expoConfig: {
      extra: {
        appVersion: '1.0.0',
        libraries: [],
        blogFeedUrl: 'https://feeds.test/blog',
        socialFeedUrl: 'https://feeds.test/social',
      },
    },
  },
}));
jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual<{ randomFillSync: unknown }>('node:crypto').randomFillSync,
}));
jest.mock('react-native-tcp-socket', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);

describe('the phone entry with the globals of Hermes', () => {
  it('runs without Buffer and with a TextDecoder for UTF-8 only', () => {
    expect('Buffer' in globalThis).toBe(false);
    expect(() => new TextDecoder('utf-16le')).toThrow();
  });

  it('starts on the Servers tab', async () => {
    const [rootComponent] = jest.mocked(registerRootComponent).mock.lastCall ?? [];

    render(createElement(rootComponent ?? 'MissingRootComponent'));

    expect(await screen.findByRole('heading', { name: 'Servers' })).toBeOnTheScreen();
  });

  it('creates random and name-based ids', () => {
    expect([createUuid(), createNameBasedUuid('é', createUuid())].every(isUuid)).toBe(true);
  });

  it.each([
    ['utf-8', [0xc3, 0xa9]],
    ['utf-16le', [0xe9, 0]],
    ['utf-16be', [0, 0xe9]],
    ['windows-1252', [0xe9]],
  ])('decodes %s', (encoding, bytes) => {
    expect(decodeText(Uint8Array.from(bytes), encoding).text).toBe('é');
  });

  it('generates a private key', async () => {
    expect(describePrivateKey(await generatePrivateKey()).publicKeyLine).toMatch(/^ssh-ed25519 /);
  });

  it('signs in over SSH', async () => {
    const server = new ScriptedSshServer();
    const connecting = connectSsh(server.clientStream, {
      username: 'ops',
      password: 'pässword',
      isCompressionEnabled: false,
      verifyHostKey: () => Promise.resolve(),
      askUser: jest.fn(),
      onBanner: jest.fn(),
      onFailure: jest.fn(),
    });

    await server.advanceToAuthentication();
    server.sendMessage(MessageType.USERAUTH_SUCCESS);

    await expect(connecting).resolves.toBeDefined();
    server.clientStream.close();
  });

  it('inflates a payload', () => {
    const payload = utf8fromString('Get-Service');
    // An SSH stream never ends, so it has no checksum.
    const compressedPayload = deflate(payload).subarray(0, -4);

    expect([...new PayloadInflater().inflatePayload(compressedPayload)]).toEqual([...payload]);
  });

  it('parses a help file', () => {
    expect(parseHelpFile('Widget-help.xml', utf8fromString(WIDGET_MAML)).length).toBeGreaterThan(0);
  });

  it('renders Markdown with an entity', () => {
    expect(renderMarkdown(parseMarkdown('caf&eacute;', () => null))).toContain('café');
  });

  it('exports a table as CSV', () => {
    const { bytes } = exportTable('csv', [{ name: 'Name', cells: ['é'], texts: ['é'], isNumeric: false }], [0]);

    expect(decodeText(bytes).text).toContain('é');
  });

  it('builds a gateway URL with Expo’s URL class', () => {
    expect(getGatewayUrl({ host: 'fd00::1', port: 8443, gatewayPath: '/pswa' })).toMatch(
      /^https:\/\/\[fd00::1]:8443\/pswa/,
    );
  });
});
