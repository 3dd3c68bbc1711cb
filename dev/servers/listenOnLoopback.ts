import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Returns the port. When `preferredPort` is in use, the system chooses another. */
export async function listenOnLoopback(server: Server, preferredPort = 0): Promise<number> {
  try {
    await once(server.listen(preferredPort, LOOPBACK_HOST), 'listening');
  } catch (error) {
    if (preferredPort === 0) throw error;
    return listenOnLoopback(server);
  }
  return (server.address() as AddressInfo).port;
}
