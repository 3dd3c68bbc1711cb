import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { expect } from '@playwright/test';

import { FIELD_PREFIX } from '@dev/servers/gateway/signInPages';

import { test } from './gatewayFixtures';

test('signs in with the served defaults and the computer name localhost', async ({ client, mock }) => {
  await client.connect();

  expect(client.state).toBe('connected');
  expect(mock.gateway.signInForms.map((form) => Object.fromEntries(form))).toMatchObject([
    {
      [`${FIELD_PREFIX}targetNodeTextBox`]: 'localhost',
      [`${FIELD_PREFIX}portTextBox`]: '5985',
      [`${FIELD_PREFIX}configurationNameTextBox`]: 'Microsoft.PowerShell',
    },
  ]);
});

for (const applicationPath of ['/tools/shell', '']) {
  test(`signs in at the path "${applicationPath}/" in another culture`, async ({ startGateway, createClient }) => {
    const client = createClient(await startGateway({ applicationPath, culture: 'de-DE' }));

    await client.connect();

    expect(client.state).toBe('connected');
  });
}

test('submits a wrong password once and reports signInRefused', async ({ client, mock }) => {
  await expect(client.connect({}, 'wrong')).rejects.toThrow('signInRefused');

  expect(mock.gateway.signInForms).toHaveLength(1);
});

const REFUSALS = [
  { computerName: 'unauthorized', kind: 'signInRefused', detail: /No rule on the gateway.*authorization failure/ },
  { computerName: 'denied', kind: 'signInRefused', detail: /PowerShell remoting.*has been denied/ },
  { computerName: 'offline', kind: 'gatewayError', detail: /cannot reach the target computer/ },
  { computerName: 'fault', kind: 'gatewayError', detail: /error page/ },
];
for (const { computerName, kind, detail } of REFUSALS) {
  test(`reports the reply "${computerName}" with its own message`, async ({ client }) => {
    await expect(client.connect({ computerName })).rejects.toThrow(kind);

    expect(client.failure?.detail).toMatch(detail);
  });
}

test('reports the session limit on the fourth connection', async ({ client, mock, createClient }) => {
  await Promise.all([1, 2, 3].map(() => createClient(mock).connect()));

  await expect(client.connect()).rejects.toThrow('gatewayError');

  expect(client.failure?.detail).toContain('too many gateway sessions');
});

test('connects after the user answers the saved-sessions page', async ({ client }) => {
  const connection = client.connect({ computerName: 'saved' });
  await expect.poll(() => client.browser.presentation).toBe('signIn');

  await (await client.browser.getPage()).getByRole('button', { name: 'New Session' }).click();
  await connection;

  expect(client.browser.presentation).toBe('hidden');
});

test('shows a localized refusal without submitting the password again', async ({ client, mock }) => {
  const connection = client.connect({ computerName: 'localized' });
  await expect.poll(() => client.browser.presentation).toBe('signIn');

  await Promise.all([client.session.close(), expect(connection).rejects.toThrow('cancelled')]);

  expect(mock.gateway.signInForms).toHaveLength(1);
});

for (const option of ['redirectUrl', 'formActionUrl']) {
  test(`sends no password to another origin named by ${option}`, async ({ mock, startGateway, createClient }) => {
    const client = createClient(
      await startGateway({ [option]: `https://127.0.0.1:${mock.port}/pswa/en-US/logon.aspx` }),
    );

    await expect(client.connect()).rejects.toThrow('notAGateway');

    expect(client.failure?.detail).toContain(`https://127.0.0.1:${mock.port}`);
    expect(mock.gateway.signInForms).toEqual([]);
  });
}

test('does not follow a redirect that repeats the form at another origin', async ({
  mock,
  startGateway,
  createClient,
}) => {
  const formRedirectUrl = `https://127.0.0.1:${mock.port}/pswa/en-US/logon.aspx`;
  const client = createClient(await startGateway({ formRedirectUrl }));

  await expect(client.connect()).rejects.toThrow('notAGateway');

  expect(mock.gateway.signInForms).toEqual([]);
});

test('shows a form that would put the password in a URL instead of submitting it', async ({
  startGateway,
  createClient,
}) => {
  const client = createClient(await startGateway({ pageSuffix: '<script>document.forms[0].method = "get"</script>' }));

  client.connect().catch(() => {});

  await expect.poll(() => client.browser.presentation).toBe('signIn');
  await expect((await client.browser.getPage()).getByLabel('Password')).toHaveValue('');
  expect((await client.browser.getPage()).url()).not.toContain('passwordTextBox');
});

test('selects the target by computer name when the form has another default', async ({
  startGateway,
  createClient,
}) => {
  const fieldName = `${FIELD_PREFIX}connectionTypeSelection`;
  const pageSuffix = `<script>document.getElementsByName('${fieldName}').forEach((field) => (field.value = 'uri'))</script>`;
  const mock = await startGateway({ pageSuffix });

  await createClient(mock).connect();

  expect(mock.gateway.signInForms[0]?.get(fieldName)).toBe('computer-name');
});

test('reports a wrong path as notAGateway', async ({ client }) => {
  await expect(client.connect({ gatewayPath: '/other' })).rejects.toThrow('notAGateway');
});

test('refuses a certificate that the browser does not trust', async ({ client }) => {
  client.browser.isCertificateTrusted = false;

  await expect(client.connect()).rejects.toThrow('untrustedCertificate');
});

test('times out when the server never answers', async ({ mock, createClient }) => {
  const silentServer = createServer((socket) => socket.resume().on('error', () => {}));
  await once(silentServer.listen(0, '127.0.0.1'), 'listening');
  const client = createClient(mock, { connectTimeoutMs: 1000 });

  await expect(client.connect({ port: (silentServer.address() as AddressInfo).port })).rejects.toThrow('timeout');

  expect(client.state).toBe('failed');
  silentServer.close();
});
