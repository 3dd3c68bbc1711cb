import { encodeControlPacket } from './packets';

interface DataPacket {
  guid: string;
  bytes: Uint8Array;
}

/**
 * The server hands each input line to a thread pool, so lines that are sent together can be processed in any order.
 * This queue holds a packet back until the packet that it depends on is acknowledged.
 */
export class OutgoingQueue {
  private readonly unacknowledgedCommandGuids = new Set<string>();
  private unacknowledgedDataGuid: string | null = null;
  private queuedData: DataPacket[] = [];
  private queuedControls: { kind: 'Signal' | 'Close'; guid: string }[] = [];

  constructor(private readonly sendBytes: (bytes: Uint8Array) => void) {}

  sendCommand(guid: string): void {
    this.unacknowledgedCommandGuids.add(guid);
    this.sendBytes(encodeControlPacket('Command', guid));
  }

  sendData(guid: string, bytes: Uint8Array): void {
    this.queuedData.push({ guid, bytes });
    this.flushPackets();
  }

  sendControl(kind: 'Signal' | 'Close', guid: string): void {
    this.queuedControls.push({ kind, guid });
    this.flushPackets();
  }

  /** Drops the Data packets for `guid` that have not been sent. */
  discardData(guid: string): void {
    this.queuedData = this.queuedData.filter((packet) => packet.guid !== guid);
  }

  handleCommandAck(guid: string): void {
    this.unacknowledgedCommandGuids.delete(guid);
    this.flushPackets();
  }

  handleDataAck(guid: string): void {
    if (guid === this.unacknowledgedDataGuid) this.unacknowledgedDataGuid = null;
    this.flushPackets();
  }

  private flushPackets(): void {
    // Data before its CommandAck is silently lost, and two unacknowledged Data packets break the transport.
    const [nextData] = this.queuedData;
    if (nextData && this.unacknowledgedDataGuid === null && !this.unacknowledgedCommandGuids.has(nextData.guid)) {
      this.queuedData.shift();
      this.unacknowledgedDataGuid = nextData.guid;
      this.sendBytes(nextData.bytes);
    }

    // A Signal that overtakes the Data packet of its pipeline is ignored.
    const readyControls = this.queuedControls.filter(({ guid }) => this.isAcknowledged(guid));
    this.queuedControls = this.queuedControls.filter((control) => !readyControls.includes(control));
    for (const { kind, guid } of readyControls) this.sendBytes(encodeControlPacket(kind, guid));
  }

  private isAcknowledged(guid: string): boolean {
    return (
      guid !== this.unacknowledgedDataGuid &&
      !this.unacknowledgedCommandGuids.has(guid) &&
      !this.queuedData.some((packet) => packet.guid === guid)
    );
  }
}
