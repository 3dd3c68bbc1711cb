import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export type LinkFault = 'cut' | 'stall';

export interface LinkProxyOptions {
  targetPort: number;
  roundTripMs?: number;
  /** Applies to each direction of each connection. */
  bitsPerSecond?: number;
  /** Injected once the server has sent `afterByteCount` bytes on a connection. */
  fault?: { kind: LinkFault; afterByteCount: number };
}

export interface LinkProxy {
  port: number;
  /** `cut` closes the open connections. `stall` discards their data and keeps them open until the client closes. */
  injectFault(kind: LinkFault): void;
  countConnections(): number;
  /** Totals over all connections. */
  getByteCounts(): { toServer: number; toClient: number };
  stop(): Promise<void>;
}

const HOST = '127.0.0.1';
const SEGMENT_BYTES = 8192;

/** One direction of a link: serialization at the bandwidth, then half a round trip of propagation. */
class DelayLine {
  private lastDelivery = Promise.resolve();
  private idleAt: number;

  constructor(
    private readonly oneWayMs: number,
    private readonly bitsPerSecond: number,
    initialDelayMs: number,
  ) {
    this.idleAt = performance.now() + initialDelayMs;
  }

  schedule(byteCount: number, deliver: () => void): void {
    this.idleAt = Math.max(this.idleAt, performance.now()) + (byteCount * 8000) / this.bitsPerSecond;
    const deliveryAt = this.idleAt + this.oneWayMs;
    this.lastDelivery = this.lastDelivery.then(async () => {
      const delayMs = deliveryAt - performance.now();
      if (delayMs >= 1) await sleep(delayMs, undefined, { ref: false });
      deliver();
    });
  }

  send(bytes: Buffer, destination: Socket): void {
    for (let offset = 0; offset < bytes.length; offset += SEGMENT_BYTES) {
      const segment = bytes.subarray(offset, offset + SEGMENT_BYTES);
      this.schedule(segment.length, () => destination.writable && destination.write(segment));
    }
  }
}

/** A loopback TCP proxy that imposes a round trip and a bandwidth, and can cut or stall connections. */
export async function startLinkProxy(options: LinkProxyOptions): Promise<LinkProxy> {
  const { targetPort, roundTripMs = 0, bitsPerSecond = Infinity, fault } = options;
  const faultInjectors = new Map<Socket, (kind: LinkFault) => void>();
  const byteCounts = { toServer: 0, toClient: 0 };

  const listener = createServer({ noDelay: true }, (client) => {
    const server = connect({ host: HOST, port: targetPort, noDelay: true });
    // The TCP handshake completes for the client after one round trip, and for the server half a round trip later.
    const uplink = new DelayLine(roundTripMs / 2, bitsPerSecond, roundTripMs);
    const downlink = new DelayLine(roundTripMs / 2, bitsPerSecond, roundTripMs * 1.5);
    let remainingByteCount = fault?.afterByteCount ?? Infinity;
    let isForwarding = true;

    const injectFault = (kind: LinkFault): void => {
      isForwarding = false;
      if (kind === 'cut') downlink.schedule(0, () => client.destroySoon());
    };
    faultInjectors.set(client, injectFault);

    client.on('data', (bytes: Buffer) => {
      if (!isForwarding) return;
      byteCounts.toServer += bytes.length;
      uplink.send(bytes, server);
    });
    server.on('data', (bytes: Buffer) => {
      if (!isForwarding) return;
      const forwardedBytes = bytes.subarray(0, Math.min(bytes.length, remainingByteCount));
      remainingByteCount -= forwardedBytes.length;
      byteCounts.toClient += forwardedBytes.length;
      downlink.send(forwardedBytes, client);
      if (fault && remainingByteCount === 0) injectFault(fault.kind);
    });
    client.on('close', () => {
      faultInjectors.delete(client);
      uplink.schedule(0, () => server.destroySoon());
    });
    server.on('close', () => isForwarding && injectFault('cut'));
    // A reset is followed by `close`, which the handlers above forward.
    for (const socket of [client, server]) socket.on('error', () => undefined);
  });
  await once(listener.listen(0, HOST), 'listening');

  return {
    port: (listener.address() as AddressInfo).port,
    injectFault: (kind) => faultInjectors.forEach((injectFault) => injectFault(kind)),
    countConnections: () => faultInjectors.size,
    getByteCounts: () => ({ ...byteCounts }),
    stop: async () => {
      for (const client of faultInjectors.keys()) client.destroy();
      await once(listener.close(), 'close');
    },
  };
}
