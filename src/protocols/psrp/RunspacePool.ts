import { v4 as createUuid } from 'uuid';

import {
  createCreatePipeline,
  createInitRunspacePool,
  createSessionCapability,
  type PipelineRequest,
} from './clientMessages';
import { createObject, getMember, getNumber, getText, type ClixmlValue } from './clixml/ClixmlValue';
import { encodeFragments, FragmentReader } from './fragments';
import { decodeHostCall, encodeHostResponse, type HostCall, type HostResponse } from './hostCalls';
import { joinChunks } from './joinChunks';
import { decodeMessage, encodeMessage, MessageType, type ClientMessage, type ServerMessage } from './messages';
import { OutgoingQueue } from './OutgoingQueue';
import { encodeDataPacket, PacketReader, POOL_GUID, type DataStreamName, type ServerPacket } from './packets';
import { Pipeline, type PipelineResult } from './Pipeline';

export interface ServerDetails {
  powerShellVersion?: string;
  /** From protocol 2.4, secure strings rely on the encryption of the transport instead. */
  requiresSessionKey: boolean;
}

export interface RunspacePoolListener {
  onSend(bytes: Uint8Array): void;
  onOpen(details: ServerDetails): void;
  /** The server closed the pool, at the client's request or not. */
  onClose(): void;
  onHostCall(call: HostCall): void;
  /** Text between packets. */
  onForeignText(text: string): void;
  onMessageTooLarge(): void;
  onPublicKeyRequest(): void;
  onSessionKey(encryptedKeyBlob: string): void;
}

type PoolState = 'beforeOpen' | 'opening' | 'opened' | 'closing' | 'closed';

/** RunspacePoolState values. */
const ServerPoolState = { Opened: 2, Closed: 3, Broken: 5 } as const;
const SESSION_KEY_PROTOCOL_VERSION_PATTERN = /^2\.[0-3](\.|$)/;

/** The client side of MS-PSRP over the out-of-process transport, for a pool of one runspace. It performs no I/O. */
export class RunspacePool {
  private state: PoolState = 'beforeOpen';
  private readonly poolId = createUuid();
  private readonly details: ServerDetails = { requiresSessionKey: true };
  private readonly pipelines = new Map<string, Pipeline>();
  /** Every GUID from its Command packet until its CloseAck. */
  private readonly openGuids = new Set<string>();
  private reservedGuid = '';
  private nextObjectId = 1;
  private currentPacketGuid = POOL_GUID;
  private readonly outgoingQueue = new OutgoingQueue((bytes) => this.listener.onSend(bytes));
  private readonly packetReader = new PacketReader((packet) => this.handlePacket(packet));
  private readonly fragmentReader = new FragmentReader({
    onMessage: (bytes) => this.handleMessage(this.currentPacketGuid, decodeMessage(bytes)),
    onMessageTooLarge: () => this.listener.onMessageTooLarge(),
  });

  constructor(private readonly listener: RunspacePoolListener) {}

  open(): void {
    this.assertState('open', 'beforeOpen');
    this.state = 'opening';
    this.sendMessages(POOL_GUID, [createSessionCapability(), createInitRunspacePool()]);
    this.reserveGuid();
  }

  /** Throws a PsrpProtocolError, after which the pool is unusable. */
  receiveBytes(bytes: Uint8Array): void {
    this.packetReader.readBytes(bytes);
  }

  /** Returns the pipeline's GUID. The server runs pipelines one at a time, in order. */
  startPipeline(request: PipelineRequest, onFinish: (result: PipelineResult) => void): string {
    this.assertState('startPipeline', 'opened');
    const guid = this.reservedGuid;
    const pipeline = new Pipeline((result) => {
      this.pipelines.delete(guid);
      this.outgoingQueue.discardData(guid);
      this.outgoingQueue.sendControl('Close', guid);
      onFinish(result);
    });
    this.pipelines.set(guid, pipeline);
    this.sendMessages(guid, [createCreatePipeline(request)]);
    this.reserveGuid();
    return guid;
  }

  stopPipeline(guid: string): void {
    if (this.pipelines.has(guid)) this.outgoingQueue.sendControl('Signal', guid);
  }

  respondToHostCall(call: HostCall, response: HostResponse): void {
    const isPoolCall = call.guid === POOL_GUID;
    if (!isPoolCall && !this.pipelines.has(call.guid)) return;
    const type = isPoolCall ? MessageType.RunspacePoolHostResponse : MessageType.PipelineHostResponse;
    this.sendMessages(call.guid, [{ type, data: encodeHostResponse(call, response) }], 'PromptResponse');
  }

  sendPublicKey(publicKeyBlob: string): void {
    this.sendMessages(POOL_GUID, [{ type: MessageType.PublicKey, data: createObject({ PublicKey: publicKeyBlob }) }]);
  }

  /** Stops and closes every pipeline first, because the server does not close a pool that has an open command. */
  close(): void {
    this.assertState('close', 'opened');
    this.state = 'closing';
    for (const guid of this.pipelines.keys()) this.stopPipeline(guid);
    this.outgoingQueue.sendControl('Close', this.reservedGuid);
  }

  /** Sending the Command packet ahead of time lets the next pipeline start in one round trip. */
  private reserveGuid(): void {
    this.reservedGuid = createUuid();
    this.openGuids.add(this.reservedGuid);
    this.outgoingQueue.sendCommand(this.reservedGuid);
  }

  /** All fragments share one packet, since each further packet would cost a round trip. */
  private sendMessages(guid: string, messages: ClientMessage[], streamName: DataStreamName = 'Default'): void {
    const fragments = messages.map((message) =>
      encodeFragments(this.nextObjectId++, encodeMessage(message, this.poolId, guid)),
    );
    this.outgoingQueue.sendData(guid, encodeDataPacket(guid, streamName, joinChunks(fragments)));
  }

  private handlePacket(packet: ServerPacket): void {
    switch (packet.kind) {
      case 'Text':
        return this.listener.onForeignText(packet.text);
      case 'Data':
        this.currentPacketGuid = packet.guid;
        return this.fragmentReader.readPayload(packet.payload);
      case 'DataAck':
        return this.outgoingQueue.handleDataAck(packet.guid);
      case 'CommandAck':
        return this.outgoingQueue.handleCommandAck(packet.guid);
      case 'CloseAck':
        return this.handleCloseAck(packet.guid);
      case 'SignalAck':
        return;
    }
  }

  private handleCloseAck(guid: string): void {
    if (guid === POOL_GUID) return this.handleClosed();
    this.openGuids.delete(guid);
    if (this.state === 'closing' && this.openGuids.size === 0) this.outgoingQueue.sendControl('Close', POOL_GUID);
  }

  private handleMessage(guid: string, message: ServerMessage): void {
    switch (message.type) {
      // A background thread can call the host after its pipeline has finished, so the GUID need not be known.
      case MessageType.PipelineHostCall:
      case MessageType.RunspacePoolHostCall:
        return this.listener.onHostCall(decodeHostCall(guid, message.decodeData()));
      case MessageType.SessionCapability: {
        const protocolVersion = getText(getMember(message.decodeData(), 'protocolversion'));
        this.details.requiresSessionKey = SESSION_KEY_PROTOCOL_VERSION_PATTERN.test(protocolVersion);
        return;
      }
      case MessageType.ApplicationPrivateData: {
        const versionTable = getMember(getMember(message.decodeData(), 'ApplicationPrivateData'), 'PSVersionTable');
        this.details.powerShellVersion = getText(getMember(versionTable, 'PSVersion')) || undefined;
        return;
      }
      case MessageType.RunspacePoolState:
        return this.handlePoolState(message.decodeData());
      case MessageType.PublicKeyRequest:
        return this.listener.onPublicKeyRequest();
      case MessageType.EncryptedSessionKey:
        return this.listener.onSessionKey(getText(getMember(message.decodeData(), 'EncryptedSessionKey')));
      default:
        return this.pipelines.get(guid)?.handleMessage(message);
    }
  }

  private handlePoolState(data: ClixmlValue): void {
    const serverState = getNumber(getMember(data, 'RunspaceState'));
    if (serverState === ServerPoolState.Opened && this.state === 'opening') {
      this.state = 'opened';
      this.listener.onOpen(this.details);
    } else if (serverState === ServerPoolState.Closed || serverState === ServerPoolState.Broken) {
      this.handleClosed();
    }
  }

  private handleClosed(): void {
    if (this.state === 'closed') return;
    this.state = 'closed';
    this.listener.onClose();
  }

  private assertState(action: string, expectedState: PoolState): void {
    if (this.state !== expectedState) {
      throw new Error(`${action} requires the pool state ${expectedState}, but the state is ${this.state}`);
    }
  }
}
