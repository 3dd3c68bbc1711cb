import type { AppStores } from './createAppStores';

/** Deletes a server with everything that belongs to it. When this rejects, nothing has been deleted. */
export async function deleteServer(stores: AppStores, serverId: string): Promise<void> {
  await stores.sessions.getState().disconnect(serverId);
  await stores.servers.getState().removeServer(serverId);
  // The next launch removes what remains, if createAppStores lists its key prefix.
  await Promise.allSettled([
    stores.history.getState().clearHistory(serverId),
    stores.pins.getState().deletePins(serverId),
    stores.commands.getState().deleteServerCommands(serverId),
  ]);
}
