import { createStore, type StoreApi } from 'zustand';

import type { AppServices } from '@/services/AppServices';
import { CloudAccountRepository } from '@/services/cloud/CloudAccountRepository';
import { CommandRepository, SERVER_COMMANDS_KEY_PREFIX } from '@/services/commands/CommandRepository';
import { HISTORY_KEY_PREFIXES, HistoryRepository } from '@/services/storage/HistoryRepository';
import { migrateStorage } from '@/services/storage/migrateStorage';
import { RecordStorage } from '@/services/storage/RecordStorage';
import { ScriptRepository } from '@/services/storage/ScriptRepository';
import { SecretRepository } from '@/services/storage/SecretRepository';
import { ServerRepository } from '@/services/storage/ServerRepository';

import { createAppLockStore, type AppLockStore } from './appLockStore';
import { createCloudAccountsStore, type CloudAccountsStore } from './cloudAccountsStore';
import { createCommandsStore, type CommandsStore } from './commandsStore';
import { createFeedsStore, type FeedsStore } from './feedsStore';
import { createHistoryStore, type HistoryStore } from './historyStore';
import { createMultiRunStore, type MultiRunStore } from './multi-run/multiRunStore';
import { createNetworkStore, type NetworkStore } from './networkStore';
import { createPinsStore, PINS_KEY_PREFIX, type PinsStore } from './pinsStore';
import { createReferenceStore } from './reference/createReferenceStore';
import type { ReferenceStore } from './reference/ReferenceState';
import { createPromptsStore, type PromptsStore } from './promptsStore';
import { createScriptsStore, type ScriptsStore } from './scriptsStore';
import { createServersStore, type ServersStore } from './serversStore';
import { createSessionsStore, type SessionsStore } from './sessions/sessionsStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createToastStore, type ToastStore } from './toastStore';

export interface AppStores {
  /** The keys of the records that failed their schema since launch. */
  unreadableKeys: StoreApi<ReadonlySet<string>>;
  toast: ToastStore;
  network: NetworkStore;
  settings: SettingsStore;
  appLock: AppLockStore;
  servers: ServersStore;
  history: HistoryStore;
  pins: PinsStore;
  prompts: PromptsStore;
  sessions: SessionsStore;
  multiRun: MultiRunStore;
  scripts: ScriptsStore;
  reference: ReferenceStore;
  commands: CommandsStore;
  cloudAccounts: CloudAccountsStore;
  feeds: FeedsStore;
}

/** Migrates storage and loads what the first screen needs. Other stores load when their screens open. */
export async function createAppStores(services: AppServices): Promise<AppStores> {
  const unreadableKeys = createStore<ReadonlySet<string>>(() => new Set());
  const storage = new RecordStorage(services.keyValueStore, (key) =>
    unreadableKeys.setState((keys) => new Set(keys).add(key), true),
  );
  const secrets = new SecretRepository(storage, services.secretStore);
  const serverRepository = new ServerRepository(storage, secrets);
  const historyRepository = new HistoryRepository(storage);
  await migrateStorage(storage);

  const toast = createToastStore();
  const network = createNetworkStore(services.network);
  const settings = createSettingsStore(storage);
  const servers = createServersStore(serverRepository);
  const history = createHistoryStore(historyRepository);
  const prompts = createPromptsStore();
  const sessions = createSessionsStore({
    createSession: (server) => services.createSession(server),
    servers,
    history,
    prompts,
    isOnline: () => network.getState().isConnected,
    onStorageError: (error) => toast.getState().showError(error, 'Could not save. Your connection is not affected.'),
  });
  const reference = createReferenceStore(services, storage);
  const commands = createCommandsStore({ repository: new CommandRepository(storage), servers, sessions, reference });
  const scripts = createScriptsStore(new ScriptRepository(storage));
  const cloudAccounts = createCloudAccountsStore(new CloudAccountRepository(storage, secrets), services.cloudProviders);
  const feeds = createFeedsStore(storage, services);

  await Promise.all([
    secrets.deleteOrphanedSecrets(),
    serverRepository.removeOrphanedRecords([...HISTORY_KEY_PREFIXES, PINS_KEY_PREFIX, SERVER_COMMANDS_KEY_PREFIX]),
    historyRepository.removeOrphanedChunks(),
    settings.getState().loadSettings(),
    servers.getState().loadServers(),
    cloudAccounts.getState().loadAccounts(),
  ]);

  // The first screen does not wait for this. Every action of the store does.
  void scripts.getState().loadScripts();
  void reference.getState().loadReference();

  return {
    unreadableKeys,
    toast,
    network,
    settings,
    appLock: createAppLockStore(services.authenticateUser, settings),
    servers,
    history,
    pins: createPinsStore(storage),
    prompts,
    sessions,
    multiRun: createMultiRunStore(servers, sessions),
    scripts,
    reference,
    commands,
    cloudAccounts,
    feeds,
  };
}
