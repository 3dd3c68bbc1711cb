import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { generatePrivateKey } from '@/services/remote/ssh/privateKeys';
import type { Server } from '@/services/storage/serverSchema';
import type { AppStores } from '@/stores/createAppStores';
import { FAKE_HOST_KEY } from '@dev/FakeRemoteSession';
import { createServer } from '@test/support/createServer';
import { createReadableFile } from '@test/support/createTestServices';
import { renderApp } from '@test/support/renderApp';

const trustedHostKey = { keyType: 'ssh-ed25519', fingerprint: 'SHA256:abc', trustedAt: '2027-01-01T09:00:00.000Z' };

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function fillFields(values: Record<string, string>) {
  for (const [label, text] of Object.entries(values)) await userEvent.paste(await screen.findByLabelText(label), text);
}

async function openNewForm(overrides: Record<string, string> = {}) {
  const app = await renderApp();
  await pressButton('Add server');
  await fillFields({ 'Display name': 'DC-01', Host: 'demo.test', Username: 'ops', Password: 'secret', ...overrides });
  return app;
}

async function openEditForm(overrides: Partial<Server> = {}, secret = 'secret') {
  const server = createServer({ name: 'DC-01', trustedHostKey, ...overrides });
  const app = await renderApp({ prepareStores: (stores) => stores.servers.getState().addServer(server, secret) });
  await userEvent.longPress(await screen.findByText('DC-01'));
  await pressButton('Edit');
  return app;
}

async function saveForm(stores: AppStores) {
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByLabelText('Display name')).toBeNull());
  const [server] = stores.servers.getState().servers as [Server];
  return { server, secret: await stores.servers.getState().readSecret(server.id) };
}

it('shows an error beside each missing field', async () => {
  await renderApp();
  await pressButton('Add server');

  await pressButton('Save');

  expect(await screen.findAllByText(/^Enter /)).toHaveLength(3);
});

it('stores the password unchanged', async () => {
  const { stores } = await openNewForm({ Password: 'pä§s ' });

  expect((await saveForm(stores)).secret).toBe('pä§s ');
});

it('splits a pasted gateway address into its fields', async () => {
  const { stores } = await openNewForm({ Host: 'https://gw.example/admin' });

  expect((await saveForm(stores)).server).toMatchObject({
    protocol: 'web',
    host: 'gw.example',
    port: 443,
    gatewayPath: '/admin',
  });
});

it('stores no secret with Remember off', async () => {
  const { stores, services } = await openNewForm();
  await userEvent.press(screen.getByRole('switch', { name: 'Remember password' }));

  await saveForm(stores);

  expect(services.secretStore.values.size).toBe(0);
});

it('keeps the form open when storage is full', async () => {
  const { services } = await openNewForm();
  services.keyValueStore.capacityBytes = 0;

  await pressButton('Save');

  expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('DC-01');
});

it('asks before discarding typed text', async () => {
  await openNewForm();

  await pressButton('Close form');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it.each([
  ['demo.test', /^Connected in/],
  ['refuse.test', 'Sign-in refused'],
])('shows the result of testing %s inline', async (host, expectedText) => {
  await openNewForm({ Host: host });

  await pressButton('Test Connection');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('tests an address that is split into its fields at the same time', async () => {
  await openNewForm();
  await userEvent.type(screen.getByLabelText('Host'), ':2222', { skipBlur: true });

  await pressButton('Test Connection');

  expect(await screen.findByText(/^Connected in/)).toBeOnTheScreen();
});

it('removes the result of a test when the host changes', async () => {
  await openNewForm();
  await pressButton('Test Connection');
  await screen.findByText(/^Connected in/);

  await fillFields({ Host: 'other.test' });

  expect(screen.queryByText(/^Connected in/)).toBeNull();
});

it('does not offer to remember a password that only a test asks for', async () => {
  await openNewForm({ Password: '' });

  await pressButton('Test Connection');

  await screen.findByText('Sign in to DC-01');
  expect(screen.queryAllByText('Remember password', { includeHiddenElements: true })).toHaveLength(1);
});

describe('a host key that was trusted during a test', () => {
  async function trustHostKey() {
    const app = await openNewForm({ Host: 'hostkey.test' });
    await pressButton('Test Connection');
    await pressButton('Trust and connect');
    await screen.findByText(/^Connected in/);
    return app;
  }

  it('is saved with the server', async () => {
    const { stores } = await trustHostKey();

    expect((await saveForm(stores)).server.trustedHostKey).toMatchObject(FAKE_HOST_KEY);
  });

  it('is not saved for another port', async () => {
    const { stores } = await trustHostKey();
    await fillFields({ Port: '2222' });

    expect((await saveForm(stores)).server.trustedHostKey).toBeUndefined();
  });
});

it('keeps the secret and the host key when only the name changes', async () => {
  const { stores } = await openEditForm();
  await fillFields({ 'Display name': 'DC-02' });

  expect(await saveForm(stores)).toMatchObject({ secret: 'secret', server: { name: 'DC-02', trustedHostKey } });
});

it.each([
  ['Host', 'other.test'],
  ['Username', 'admin'],
])('deletes the saved password when %s changes', async (label, text) => {
  const { stores } = await openEditForm();
  await fillFields({ [label]: text });

  expect((await saveForm(stores)).secret).toBeNull();
});

it.each([
  ['Host', 'other.test'],
  ['Port', '2222'],
])('resets the trusted host key when %s changes', async (label, text) => {
  const { stores } = await openEditForm();
  await fillFields({ [label]: text });

  expect((await saveForm(stores)).server.trustedHostKey).toBeUndefined();
});

it('refuses to save a changed host until the key is chosen again', async () => {
  await openEditForm({ authMethod: 'key' }, await generatePrivateKey());
  await fillFields({ Host: 'other.test' });

  await pressButton('Save');

  expect(await screen.findByText('Paste, pick or generate a key.')).toBeOnTheScreen();
});

it('moves the saved key to a changed host on request', async () => {
  const key = await generatePrivateKey();
  const { stores } = await openEditForm({ authMethod: 'key' }, key);
  await fillFields({ Host: 'other.test' });

  await pressButton('Use saved key');

  expect((await saveForm(stores)).secret).toBe(key);
});

it('keeps the saved key when the host is changed back', async () => {
  const key = await generatePrivateKey();
  const { stores } = await openEditForm({ authMethod: 'key', host: 'demo.test' }, key);
  await fillFields({ Host: 'other.test' });
  await fillFields({ Host: 'demo.test' });

  expect((await saveForm(stores)).secret).toBe(key);
});

it('keeps the saved key when no replacement is added', async () => {
  const key = await generatePrivateKey();
  const { stores } = await openEditForm({ authMethod: 'key' }, key);

  await pressButton('Replace key');

  expect((await saveForm(stores)).secret).toBe(key);
});

it('asks again for a changed host after a replacement was abandoned', async () => {
  await openEditForm({ authMethod: 'key' }, await generatePrivateKey());
  await pressButton('Replace key');
  await pressButton('Use saved key');

  await fillFields({ Host: 'other.test' });

  expect(screen.getByText('The saved key belongs to another address')).toBeOnTheScreen();
});

it('stores a generated key even after Remember was turned off for the password', async () => {
  const { stores } = await openNewForm();
  await userEvent.press(screen.getByRole('radio', { name: 'Private key' }));
  await pressButton('Generate');
  await pressButton('Close');
  await userEvent.press(await screen.findByRole('radio', { name: 'Password' }));
  await userEvent.press(screen.getByRole('switch', { name: 'Remember password' }));
  await userEvent.press(screen.getByRole('radio', { name: 'Private key' }));

  expect((await saveForm(stores)).secret).toContain('BEGIN OPENSSH PRIVATE KEY');
});

it('copies the install command of a generated key', async () => {
  const { services } = await openNewForm();
  await userEvent.press(screen.getByRole('radio', { name: 'Private key' }));

  await pressButton('Generate');
  await pressButton('Copy command');

  expect(services.copyText).toHaveBeenCalledWith(
    expect.stringMatching(/administrators_authorized_keys[^]*'ssh-ed25519 AAAA/),
  );
});

it('explains a picked public key', async () => {
  const { services } = await openNewForm();
  services.files.pickFiles.mockResolvedValue([
    createReadableFile('id.pub', 'ssh-ed25519 AAAAC3NzaC1lZDI1NTE5AAAA ops'),
  ]);
  await userEvent.press(screen.getByRole('radio', { name: 'Private key' }));

  await pressButton('Pick file');

  expect(await screen.findByText(/This is a public key/)).toBeOnTheScreen();
});
