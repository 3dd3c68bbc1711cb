import { MAX_SCRIPT_BYTES } from '@/constants/limits';
import { CloudError } from '@/services/cloud/CloudError';
import { DEFAULT_SCRIPT_ENCODING } from '@/services/scripts/scriptFile';
import type { AppStores } from '@/stores/createAppStores';
import { deleteServer } from '@/stores/deleteServer';
import { importTransferContent } from '@/stores/transferData';

import { createServer } from '../createServer';
import { createReadableFile } from '../createTestServices';
import { createMaml, createMamlCommand } from '../reference/createMaml';
import {
  COMMAND_METADATA,
  downloadReference,
  HOST_KEY,
  KEY_SERVER_ID,
  loadAccountRepository,
  LONG_COMMAND,
  LONG_SECRET,
  PASSWORD_SERVER_ID,
  refreshBlogFeed,
} from './sampleData';
import type { TestDevice } from './TestDevice';

/** Runs on the sample device, and rejects when the user would be shown an error. */
export type WritingAction = (stores: AppStores, device: TestDevice) => Promise<unknown>;

const encoding = DEFAULT_SCRIPT_ENCODING;
/** Longer than one stored chunk. */
const LONG_BODY = '#'.repeat(MAX_SCRIPT_BYTES / 4);
const NEW_SERVERS = [createServer({ name: 'WEB-1' }), createServer({ name: 'WEB-2' })];
const GADGET_MAML = createMaml(createMamlCommand({ name: 'Get-Gadget' }));

function getFirst<Item>(items: Item[] | undefined): Item {
  if (!items?.[0]) throw new Error('The sample device lacks an item that the action needs');
  return items[0];
}

function getScriptId({ scripts }: AppStores, scriptName: 'Journal.ps1' | 'Snapshot.ps1') {
  return getFirst(scripts.getState().scripts.filter(({ name }) => name === scriptName)).id;
}

function getAccountId({ cloudAccounts }: AppStores) {
  return getFirst(cloudAccounts.getState().accounts).id;
}

/** These take effect entirely or not at all. */
export const ATOMIC_ACTIONS: Record<string, WritingAction> = {
  'changing a setting': ({ settings }) => settings.getState().updateSettings({ isAppLockEnabled: true }),
  'adding a server': ({ servers }) => servers.getState().addServer(getFirst(NEW_SERVERS), LONG_SECRET),
  'changing an address and its key': ({ servers }) =>
    servers.getState().updateServer(KEY_SERVER_ID, { host: 'other.test' }, `new ${LONG_SECRET}`),
  'forgetting a key': ({ servers }) => servers.getState().updateServer(KEY_SERVER_ID, {}, null),
  'replacing a host key': ({ servers }) =>
    servers.getState().updateServer(PASSWORD_SERVER_ID, { trustedHostKey: { ...HOST_KEY, fingerprint: 'SHA256:new' } }),
  'deleting a server': (stores) => deleteServer(stores, PASSWORD_SERVER_ID),
  'recording a long command': ({ history }) => history.getState().recordCommand(KEY_SERVER_ID, LONG_COMMAND),
  'recording a result': async ({ history }) => {
    await history.getState().loadHistory(KEY_SERVER_ID);
    const entry = getFirst(history.getState().entriesByServerId[KEY_SERVER_ID]);
    await history.getState().recordResult(KEY_SERVER_ID, entry.id, { status: 'ok' });
  },
  'clearing a history': ({ history }) => history.getState().clearHistory(PASSWORD_SERVER_ID),
  'pinning a command': ({ pins }) => pins.getState().togglePin(PASSWORD_SERVER_ID, 'Get-Host'),
  'creating a script': ({ scripts }) => scripts.getState().createScript({ name: 'New.ps1', body: LONG_BODY }),
  'saving a script that has a journal': (stores) =>
    stores.scripts.getState().saveScript(getScriptId(stores, 'Journal.ps1'), { body: LONG_BODY, encoding }),
  'renaming a script': (stores) => stores.scripts.getState().renameScript(getScriptId(stores, 'Journal.ps1'), 'A.ps1'),
  'deleting a script': (stores) => stores.scripts.getState().deleteScript(getScriptId(stores, 'Snapshot.ps1')),
  'journaling a draft': (stores) =>
    stores.scripts
      .getState()
      .saveDraftJournal(getScriptId(stores, 'Journal.ps1'), { contentVersion: 1, snapshot: null, changes: [] }),
  'replacing a draft': (stores) => stores.scripts.getState().saveDraft(getScriptId(stores, 'Snapshot.ps1'), LONG_BODY),
  'discarding a draft': (stores) => stores.scripts.getState().discardDraft(getScriptId(stores, 'Snapshot.ps1')),
  'linking an account': ({ cloudAccounts }) => cloudAccounts.getState().linkAccount('dropbox'),
  'rotating a token': async (_, device) => {
    const repository = await loadAccountRepository(device);
    await repository.replaceToken(getFirst(repository.listAccounts()), LONG_SECRET);
  },
  'marking an account as expired': async (stores) => {
    const expiry = new CloudError('expired');
    const call = stores.cloudAccounts.getState().runWithAccount(getAccountId(stores), () => Promise.reject(expiry));
    await call.catch((error: unknown) => {
      if (error !== expiry) throw error;
    });
  },
  'unlinking an account': (stores) => stores.cloudAccounts.getState().unlinkAccount(getAccountId(stores)),
  'updating the reference': (stores, device) => downloadReference(device, stores, '2027.02'),
  'removing the reference': ({ reference }) => reference.getState().removeReference(),
  'adding a bookmark': ({ reference }) => reference.getState().toggleBookmark('get-widget'),
  'importing a help file': ({ reference }, { services }) => {
    services.files.pickFiles.mockResolvedValue([createReadableFile('Gadget-help.xml', GADGET_MAML)]);
    return reference.getState().importFiles();
  },
  'saving a server’s help again': ({ reference }) =>
    reference.getState().saveCommandHelp({ name: 'Get-ADUser', synopsis: 'New.', command: COMMAND_METADATA }, 'DC-01'),
  'deleting a help file': ({ reference }) => {
    const { customFiles, deleteCustomFile } = reference.getState();
    return deleteCustomFile(getFirst(customFiles.filter(({ serverName }) => serverName === undefined)));
  },
  'refreshing a feed': (stores, device) => refreshBlogFeed(device, stores, 'Second post'),
};

/** These change several items one after another, and repeating one that was rejected completes it. */
export const REPEATABLE_ACTIONS: Record<string, WritingAction> = {
  'clearing all history': ({ history }) => history.getState().clearAllHistory(),
  'saving a script that has a snapshot': (stores) =>
    stores.scripts.getState().saveScript(getScriptId(stores, 'Snapshot.ps1'), { body: 'saved', encoding }),
  'replacing a script with its cloud version': (stores) => {
    const cloudSource = { accountId: getAccountId(stores), remotePath: '/Journal.ps1', remoteRevision: '2' };
    return stores.scripts
      .getState()
      .saveScript(getScriptId(stores, 'Journal.ps1'), { body: '2', encoding }, cloudSource);
  },
  'importing an export': (stores) =>
    importTransferContent(stores, {
      servers: NEW_SERVERS,
      scripts: ['Journal.ps1', 'Other.ps1'].map((name) => ({ name, body: 'imported', encoding, isPinned: false })),
    }),
  'rebuilding the help cache': ({ reference }, device) => {
    device.writeSharedFile('Widget-help.xml', createMaml(createMamlCommand({ synopsis: 'Changed.' })));
    device.writeSharedFile('Gadget-help.xml', GADGET_MAML);
    return reference.getState().rebuildCache();
  },
};
