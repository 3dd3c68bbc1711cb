import { setImmediate } from 'node:timers/promises';

import { CommandRepository } from '@/services/commands/CommandRepository';
import { RsaKeyRepository } from '@/services/remote/powershell/RsaKeyRepository';
import type { AppStores } from '@/stores/createAppStores';

import { createSecretRepository, loadAccountRepository } from './sampleData';
import type { TestDevice } from './TestDevice';

/** Items by a descriptive name. A write must change an item entirely or not at all. */
export type UserData = Record<string, unknown>;

/** Launches the app and reads everything that it stores. Rejects when something cannot be read. */
export async function readUserData(device: TestDevice): Promise<UserData> {
  const stores = await device.launchApp();
  const signal = new AbortController().signal;
  await stores.commands.getState().loadCommands(undefined, signal);
  await stores.feeds.getState().loadCachedFeeds();
  const userData = {
    settings: stores.settings.getState().settings,
    'recent commands': stores.commands.getState().recentNames,
    'blog feed': stores.feeds.getState().blog.feed,
    'remoting key': String((await new RsaKeyRepository(device.storage, createSecretRepository(device)).getKey()).d),
    ...(await readServers(device, stores)),
    ...(await readScripts(stores)),
    ...(await readCloudAccounts(device)),
    ...(await readReference(stores, signal)),
  };
  // Opening a history starts its clean-up.
  await setImmediate();
  expect([...stores.unreadableKeys.getState()]).toEqual([]);
  return userData;
}

async function readServers({ storage }: TestDevice, { servers, history, pins }: AppStores) {
  const commandRepository = new CommandRepository(storage);
  const userData: UserData = {};
  for (const server of servers.getState().servers) {
    await history.getState().loadHistory(server.id);
    await pins.getState().loadPins(server.id);
    const entries = history.getState().entriesByServerId[server.id] ?? [];
    userData[`server ${server.name}`] = {
      ...server,
      secret: await servers.getState().readSecret(server.id),
      history: await Promise.all(
        entries.map(async (entry) => ({ ...entry, command: await history.getState().readCommand(entry) })),
      ),
      pins: pins.getState().commandsByServerId[server.id],
      modules: await commandRepository.readModules(server.id),
      metadata: await commandRepository.readMetadata(server.id, 'Get-ADUser'),
    };
  }
  return userData;
}

async function readScripts(stores: AppStores) {
  const { scripts, readScript, readDraft } = stores.scripts.getState();
  const userData: UserData = {};
  for (const { id, name } of scripts) {
    userData[`script ${name}`] = await readScript(id);
    userData[`draft ${name}`] = await readDraft(id);
  }
  return userData;
}

async function readCloudAccounts(device: TestDevice) {
  const repository = await loadAccountRepository(device);
  const userData: UserData = {};
  for (const account of repository.listAccounts()) {
    userData[`account ${account.provider}`] = { ...account, token: await repository.readToken(account.id) };
  }
  return userData;
}

async function readReference({ reference }: AppStores, signal: AbortSignal) {
  const { meta, bookmarkIds, customFiles, entriesById, readTopic, searchAllText } = reference.getState();
  const userData: UserData = { 'reference version': meta.version, bookmarks: bookmarkIds };
  for (const file of customFiles) userData[`help file ${file.fileName}`] = file;
  for (const { name } of entriesById.values()) userData[`topic ${name}`] = await readTopic(name);
  await searchAllText('get', signal);
  return userData;
}
