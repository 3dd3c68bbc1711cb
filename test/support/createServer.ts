import { randomUUID } from 'node:crypto';

import type { Server } from '@/services/storage/serverSchema';

export function createServer(overrides: Partial<Server> = {}): Server {
  return {
    id: randomUUID(),
    name: 'Print server',
    host: 'demo.test',
    protocol: 'ssh',
    port: 22,
    username: 'ops',
    authMethod: 'password',
    createdAt: '2027-01-01T09:00:00.000Z',
    ...overrides,
  };
}
