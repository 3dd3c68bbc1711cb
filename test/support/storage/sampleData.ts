import { CloudAccountRepository } from '@/services/cloud/CloudAccountRepository';
import { CommandRepository } from '@/services/commands/CommandRepository';
import { RsaKeyRepository } from '@/services/remote/powershell/RsaKeyRepository';
import { SecretRepository } from '@/services/storage/SecretRepository';
import type { AppStores } from '@/stores/createAppStores';

import { createServer } from '../createServer';
import { createMaml, createMamlCommand } from '../reference/createMaml';
import { loadSampleTopics, serveBundleText } from '../reference/sampleBundle';
import { TestDevice } from './TestDevice';

export const PASSWORD_SERVER_ID = '0c0f3a5e-6a54-4d0e-8f55-1d4c7f0a0001';
export const KEY_SERVER_ID = '0c0f3a5e-6a54-4d0e-8f55-1d4c7f0a0002';
/** Longer than an inline history entry. */
export const LONG_COMMAND = `Get-Service ${'Spooler,'.repeat(40)}W32Time`;
/** Longer than one chunk of secure storage. */
export const LONG_SECRET = 'key material '.repeat(120);
export const HOST_KEY = { keyType: 'ssh-ed25519', fingerprint: 'SHA256:first', trustedAt: '2027-01-02T09:00:00.000Z' };
export const COMMAND_METADATA = {
  parameters: [{ name: 'Identity', typeName: 'String', aliases: [], allowedValues: [] }],
  parameterSets: [{ name: 'Default', isDefault: true, parameters: [{ name: 'Identity', isMandatory: true }] }],
  supportsShouldProcess: false,
  supportsCommonParameters: true,
};

export async function downloadReference(device: TestDevice, stores: AppStores, bundleVersion: string) {
  const topics = (await loadSampleTopics()).filter(({ name }) => name === 'Get-Service');
  serveBundleText(device.services, JSON.stringify(topics.map((topic) => ({ ...topic, bundleVersion }))));
  await stores.reference.getState().downloadReference();
  const { downloadError } = stores.reference.getState();
  if (downloadError) throw new Error(downloadError);
}

export async function refreshBlogFeed(device: TestDevice, stores: AppStores, title: string) {
  const item = `<item><title>${title}</title><link>https://feeds.test/post</link></item>`;
  serveBundleText(device.services, `<rss version="2.0"><channel><title>Blog</title>${item}</channel></rss>`);
  await stores.feeds.getState().refreshFeed('blog');
  const { errorMessage } = stores.feeds.getState().blog;
  if (errorMessage) throw new Error(errorMessage);
}

export function createSecretRepository({ storage, services }: TestDevice) {
  return new SecretRepository(storage, services.secretStore);
}

export async function loadAccountRepository(device: TestDevice) {
  const repository = new CloudAccountRepository(device.storage, createSecretRepository(device));
  await repository.loadAccounts();
  return repository;
}

/** Returns a device with a record of every kind. The test must mock `generateRsaKey`, which takes seconds. */
export async function createSampleDevice() {
  const device = new TestDevice();
  const stores = await device.launchApp();
  await stores.settings.getState().updateSettings({ editorFontSize: 16, defaultSshPort: 2222 });
  await addServers(stores);
  await addCommands(device, stores);
  await addScripts(stores);
  await addReference(device, stores);
  await refreshBlogFeed(device, stores, 'First post');
  await new RsaKeyRepository(device.storage, createSecretRepository(device)).getKey();
  return device;
}

async function addServers({ servers }: AppStores) {
  const { addServer } = servers.getState();
  await addServer(createServer({ id: PASSWORD_SERVER_ID, trustedHostKey: HOST_KEY, group: 'Büro' }), 'pässword');
  await addServer(
    createServer({ id: KEY_SERVER_ID, name: 'DC-01', authMethod: 'key', jumpServerId: PASSWORD_SERVER_ID }),
    LONG_SECRET,
  );
  await addServer(createServer({ name: 'Gateway', protocol: 'web', port: 443, computerName: 'FS-01' }), null);
}

async function addCommands({ storage }: TestDevice, { history, pins, commands }: AppStores) {
  const { recordCommand, recordResult } = history.getState();
  await recordCommand(PASSWORD_SERVER_ID, LONG_COMMAND);
  const script = { name: 'Report.ps1', parameters: { Days: { kind: 'number', value: 7 } } } as const;
  const entryId = await recordCommand(KEY_SERVER_ID, 'Report.ps1 -Days 7', script);
  await recordResult(KEY_SERVER_ID, entryId, { status: 'error', exitCode: 3 });
  await pins.getState().togglePin(PASSWORD_SERVER_ID, 'Get-Date');
  await commands.getState().recordUse('Get-ADUser');
  const repository = new CommandRepository(storage);
  await repository.writeModules(PASSWORD_SERVER_ID, [{ module: 'ActiveDirectory', names: ['Get-ADUser'] }]);
  await repository.writeMetadata(PASSWORD_SERVER_ID, 'Get-ADUser', COMMAND_METADATA);
}

async function addScripts({ scripts, cloudAccounts }: AppStores) {
  const { createScript, saveDraft, saveDraftJournal } = scripts.getState();
  const account = await cloudAccounts.getState().linkAccount('onedrive');
  const cloudSource = { accountId: account.id, remotePath: '/Journal.ps1', remoteRevision: '1' };
  const { id, contentVersion } = await createScript({ name: 'Journal.ps1', body: 'Get-Date\r\n', cloudSource });
  await saveDraftJournal(id, { contentVersion, snapshot: null, changes: [{ from: 4, to: 8, insertedText: 'Host' }] });
  const encoding = { name: 'utf-16le', hasByteOrderMark: true } as const;
  const snapshotScript = await createScript({ name: 'Snapshot.ps1', body: '"Grüße"', encoding, isPinned: true });
  await saveDraft(snapshotScript.id, '"Viele Grüße"');
}

async function addReference(device: TestDevice, stores: AppStores) {
  const { rebuildCache, saveCommandHelp, toggleBookmark } = stores.reference.getState();
  await downloadReference(device, stores, '2027.01');
  device.writeSharedFile('Widget-help.xml', createMaml(createMamlCommand()));
  await rebuildCache();
  await saveCommandHelp({ name: 'Get-ADUser', synopsis: 'Gets users.', command: COMMAND_METADATA }, 'DC-01');
  await toggleBookmark('get-service');
}
