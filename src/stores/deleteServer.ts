import type { AppStores } from './createAppStores';

/** Deletes a server with everything that belongs to it. The record goes last, so a failed deletion can be repeated. */
export async function deleteServer(stores: AppStores, serverId: string): Promise<void> {
  await stores.sessions.getState().disconnect(serverId);
  await stores.history.getState().clearHistory(serverId);
  await stores.pins.getState().deletePins(serverId);
  await stores.commands.getState().deleteServerCommands(serverId);
  await stores.servers.getState().removeServer(serverId);
}
