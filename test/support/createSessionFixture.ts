import type { Server } from '@/services/storage/serverSchema';
import { createAppStores, type AppStores } from '@/stores/createAppStores';
import { selectOutput, selectSession } from '@/stores/sessions/sessionsStore';
import { FakeRemoteSession } from '@dev/FakeRemoteSession';

import { createServer } from './createServer';
import { createTestServices, type TestServices } from './createTestServices';

export const STORED_PASSWORD = 'stored-password';

export async function saveServer(
  stores: AppStores,
  overrides: Partial<Server> = {},
  secret: string | null = STORED_PASSWORD,
) {
  const server = createServer(overrides);
  await stores.servers.getState().addServer(server, secret);
  return server;
}

/** Returns the fake sessions that the app has created, oldest first. */
export function listFakeSessions(services: TestServices) {
  return services.createSession.mock.results
    .map(({ value }) => value as unknown)
    .filter((session) => session instanceof FakeRemoteSession);
}

/** Real stores over in-memory services, with one saved server. */
export async function createSessionFixture(overrides?: Partial<Server>, secret?: string | null) {
  const services = createTestServices();
  const stores = await createAppStores(services);
  const server = await saveServer(stores, overrides, secret);
  return {
    services,
    stores,
    serverId: server.id,
    sessions: stores.sessions.getState(),
    getSession: () => selectSession(stores.sessions.getState(), server.id),
    getOutput: () => selectOutput(stores.sessions.getState(), server.id),
    getServer: () => stores.servers.getState().getServer(server.id),
    getHistory: () => stores.history.getState().entriesByServerId[server.id] ?? [],
    getRemote: () => listFakeSessions(services).at(-1),
  };
}
