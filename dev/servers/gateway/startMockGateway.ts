import { createServer } from 'node:https';

import { listenOnLoopback } from '../listenOnLoopback';
import { MockGateway, type MockGatewayOptions } from './MockGateway';
import type { RunspacePool } from './RunspacePool';

export interface RunningMockGateway {
  gateway: MockGateway;
  port: number;
  stop(): void;
}

/** Serves a mock gateway over HTTPS on a free loopback port. */
export async function startMockGateway(pool: RunspacePool, options?: MockGatewayOptions): Promise<RunningMockGateway> {
  const gateway = new MockGateway(pool, options);
  const server = createServer(pool.tlsIdentity, (request, response) => {
    gateway.handleRequest(request, response).catch(() => response.destroy());
  });
  return {
    gateway,
    port: await listenOnLoopback(server),
    stop: () => {
      server.close().closeAllConnections();
      gateway.endAllSessions();
    },
  };
}
