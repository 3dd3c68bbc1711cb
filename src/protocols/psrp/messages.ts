import { fromHex } from '@exodus/bytes/hex.js';
import { utf8fromString, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { createView } from '@noble/hashes/utils.js';

import type { ClixmlValue } from './clixml/ClixmlValue';
import { decodeClixml } from './clixml/decodeClixml';
import { encodeClixml } from './clixml/encodeClixml';
import { PsrpProtocolError } from './PsrpProtocolError';

/** MS-PSRP 2.2.1 */
export const MessageType = {
  SessionCapability: 0x10002,
  InitRunspacePool: 0x10004,
  PublicKey: 0x10005,
  EncryptedSessionKey: 0x10006,
  PublicKeyRequest: 0x10007,
  RunspacePoolState: 0x21005,
  CreatePipeline: 0x21006,
  ApplicationPrivateData: 0x21009,
  RunspacePoolHostCall: 0x21100,
  RunspacePoolHostResponse: 0x21101,
  PipelineOutput: 0x41004,
  ErrorRecord: 0x41005,
  PipelineState: 0x41006,
  PipelineHostCall: 0x41100,
  PipelineHostResponse: 0x41101,
} as const;

export interface ClientMessage {
  type: number;
  data: ClixmlValue;
}

export interface ServerMessage {
  type: number;
  /** Decoding is deferred, because the records that duplicate host calls are never read. */
  decodeData(): ClixmlValue;
}

const SERVER_DESTINATION = 2;
const TYPE_OFFSET = 4;
const POOL_ID_OFFSET = 8;
const PIPELINE_ID_OFFSET = 24;
const HEADER_LENGTH = 40;

export function encodeMessage({ type, data }: ClientMessage, poolId: string, pipelineId: string): Uint8Array {
  const body = utf8fromString(encodeClixml(data));
  const bytes = new Uint8Array(HEADER_LENGTH + body.length);
  const view = createView(bytes);
  view.setUint32(0, SERVER_DESTINATION, true);
  view.setUint32(TYPE_OFFSET, type, true);
  bytes.set(encodeGuid(poolId), POOL_ID_OFFSET);
  bytes.set(encodeGuid(pipelineId), PIPELINE_ID_OFFSET);
  bytes.set(body, HEADER_LENGTH);
  return bytes;
}

export function decodeMessage(bytes: Uint8Array): ServerMessage {
  if (bytes.length < HEADER_LENGTH) {
    throw new PsrpProtocolError(`Message length ${bytes.length} is less than the header length ${HEADER_LENGTH}`);
  }
  return {
    type: createView(bytes).getUint32(TYPE_OFFSET, true),
    decodeData: () => decodeClixml(utf8toStringLoose(bytes.subarray(HEADER_LENGTH))),
  };
}

/** .NET stores the first three groups of a GUID in little-endian order. */
function encodeGuid(guid: string): Uint8Array {
  const bytes = fromHex(guid.replaceAll('-', ''));
  bytes.subarray(0, 4).reverse();
  bytes.subarray(4, 6).reverse();
  bytes.subarray(6, 8).reverse();
  return bytes;
}
