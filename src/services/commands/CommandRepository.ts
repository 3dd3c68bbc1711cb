import { z } from 'zod';

import { commandMetadataSchema, type CommandMetadata } from '@/powershell/CommandMetadata';
import type { RecordStorage } from '@/services/storage/RecordStorage';

import { commandModulesSchema, type CommandModules } from './queryServerCommands';

export const SERVER_COMMANDS_KEY_PREFIX = 'server-commands:';
const RECENT_NAMES_KEY = 'recent-commands';
const recentNamesSchema = z.array(z.string());

const getServerPrefix = (serverId: string): string => `${SERVER_COMMANDS_KEY_PREFIX}${serverId}:`;
const getModulesKey = (serverId: string): string => `${getServerPrefix(serverId)}modules`;
const getMetadataKey = (serverId: string, name: string): string =>
  `${getServerPrefix(serverId)}metadata:${name.toLowerCase()}`;

/** The picker's recent commands, and a cache of what each server has reported about its own. */
export class CommandRepository {
  constructor(private readonly storage: RecordStorage) {}

  async readRecentNames(): Promise<string[]> {
    return (await this.storage.readRecord(RECENT_NAMES_KEY, recentNamesSchema)) ?? [];
  }

  writeRecentNames(names: string[]): Promise<void> {
    return this.storage.writeRecord(RECENT_NAMES_KEY, names);
  }

  readModules(serverId: string): Promise<CommandModules | null> {
    return this.storage.readRecord(getModulesKey(serverId), commandModulesSchema);
  }

  writeModules(serverId: string, modules: CommandModules): Promise<void> {
    return this.storage.writeRecord(getModulesKey(serverId), modules);
  }

  readMetadata(serverId: string, name: string): Promise<CommandMetadata | null> {
    return this.storage.readRecord(getMetadataKey(serverId, name), commandMetadataSchema);
  }

  writeMetadata(serverId: string, name: string, metadata: CommandMetadata): Promise<void> {
    return this.storage.writeRecord(getMetadataKey(serverId, name), metadata);
  }

  async deleteServerCache(serverId: string): Promise<void> {
    await this.storage.removeRecords(await this.storage.listKeys(getServerPrefix(serverId)));
  }
}
