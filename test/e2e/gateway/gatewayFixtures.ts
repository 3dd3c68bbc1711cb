import { test as baseTest } from '@playwright/test';

import type { GatewayTimeouts } from '@/services/remote/gateway/GatewayRemoteSession';
import type { MockGatewayOptions } from '@dev/servers/gateway/MockGateway';
import { RunspacePool } from '@dev/servers/gateway/RunspacePool';
import { type RunningMockGateway, startMockGateway } from '@dev/servers/gateway/startMockGateway';

import { GatewayClient } from './GatewayClient';

/** Longer than the app's, so that a loaded machine causes no timeout. */
const TEST_TIMEOUTS: Partial<GatewayTimeouts> = { connectTimeoutMs: 45_000, replyTimeoutMs: 30_000 };

interface GatewayFixtures {
  startGateway: (options?: MockGatewayOptions) => Promise<RunningMockGateway>;
  createClient: (mock: RunningMockGateway, timeouts?: Partial<GatewayTimeouts>) => GatewayClient;
  mock: RunningMockGateway;
  client: GatewayClient;
}

export const test = baseTest.extend<GatewayFixtures, { pool: RunspacePool }>({
  pool: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const pool = await RunspacePool.start();
      await provide(pool);
      await pool.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  startGateway: async ({ pool }, provide) => {
    const mocks: RunningMockGateway[] = [];
    await provide(async (options) => {
      const mock = await startMockGateway(pool, options);
      mocks.push(mock);
      return mock;
    });
    for (const mock of mocks) mock.stop();
  },
  createClient: async ({ browser }, provide) => {
    const clients: GatewayClient[] = [];
    await provide((mock, timeouts) => {
      const client = new GatewayClient(browser, mock, { ...TEST_TIMEOUTS, ...timeouts });
      clients.push(client);
      return client;
    });
    await Promise.all(clients.map((client) => client.session.close()));
  },
  mock: async ({ startGateway }, provide) => provide(await startGateway()),
  client: ({ mock, createClient }, provide) => provide(createClient(mock)),
});
