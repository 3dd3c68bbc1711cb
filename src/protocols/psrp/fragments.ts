import { createView } from '@noble/hashes/utils.js';

import { MAX_PSRP_MESSAGE_BYTES, MAX_PSRP_PARTIAL_MESSAGES } from '@/constants/limits';

import { joinChunks } from './joinChunks';
import { PsrpProtocolError } from './PsrpProtocolError';

// MS-PSRP 2.2.4. The object id and the fragment index are 64 bits wide; no session outgrows their low 32 bits.
const OBJECT_ID_OFFSET = 4;
const FRAGMENT_INDEX_OFFSET = 12;
const FLAGS_OFFSET = 16;
const LENGTH_OFFSET = 17;
const HEADER_LENGTH = 21;
const START_FLAG = 1;
const END_FLAG = 2;
const MAX_BLOB_LENGTH = 32_768 - HEADER_LENGTH;

/** Returns all fragments of `message`, concatenated. */
export function encodeFragments(objectId: number, message: Uint8Array): Uint8Array {
  const fragmentCount = Math.max(1, Math.ceil(message.length / MAX_BLOB_LENGTH));
  const bytes = new Uint8Array(message.length + fragmentCount * HEADER_LENGTH);
  const view = createView(bytes);
  for (let index = 0; index < fragmentCount; index += 1) {
    const blob = message.subarray(index * MAX_BLOB_LENGTH, (index + 1) * MAX_BLOB_LENGTH);
    const offset = index * (HEADER_LENGTH + MAX_BLOB_LENGTH);
    view.setUint32(offset + OBJECT_ID_OFFSET, objectId);
    view.setUint32(offset + FRAGMENT_INDEX_OFFSET, index);
    view.setUint8(offset + FLAGS_OFFSET, (index === 0 ? START_FLAG : 0) | (index === fragmentCount - 1 ? END_FLAG : 0));
    view.setUint32(offset + LENGTH_OFFSET, blob.length);
    bytes.set(blob, offset + HEADER_LENGTH);
  }
  return bytes;
}

interface FragmentListener {
  onMessage(message: Uint8Array): void;
  /** A message exceeded MAX_PSRP_MESSAGE_BYTES. Its remaining fragments are skipped. */
  onMessageTooLarge(): void;
}

interface PartialMessage {
  /** `null` once the message is too large. */
  blobs: Uint8Array[] | null;
  fragmentCount: number;
  byteCount: number;
}

/** Reassembles messages. The fragments of the pool and of each pipeline can interleave. */
export class FragmentReader {
  private readonly partialMessages = new Map<number, PartialMessage>();

  constructor(private readonly listener: FragmentListener) {}

  readPayload(payload: Uint8Array): void {
    const view = createView(payload);
    for (let offset = 0; offset < payload.length;) {
      const blobStart = offset + HEADER_LENGTH;
      if (blobStart > payload.length) throw new PsrpProtocolError(`Fragment header at offset ${offset} is truncated`);
      const blobEnd = blobStart + view.getUint32(offset + LENGTH_OFFSET);
      if (blobEnd > payload.length) throw new PsrpProtocolError(`Fragment blob at offset ${blobStart} is truncated`);
      this.readFragment(
        view.getUint32(offset + OBJECT_ID_OFFSET),
        view.getUint32(offset + FRAGMENT_INDEX_OFFSET),
        view.getUint8(offset + FLAGS_OFFSET),
        payload.subarray(blobStart, blobEnd),
      );
      offset = blobEnd;
    }
  }

  private readFragment(objectId: number, fragmentIndex: number, flags: number, blob: Uint8Array): void {
    if (flags & START_FLAG) this.startMessage(objectId);
    const message = this.partialMessages.get(objectId);
    if (message?.fragmentCount !== fragmentIndex) {
      throw new PsrpProtocolError(`fragmentIndex ${fragmentIndex} of objectId ${objectId} is out of order`);
    }
    message.fragmentCount += 1;
    // Counting headers also bounds a message of empty fragments.
    message.byteCount += HEADER_LENGTH + blob.length;
    if (message.blobs && message.byteCount > MAX_PSRP_MESSAGE_BYTES) {
      message.blobs = null;
      this.listener.onMessageTooLarge();
    }
    message.blobs?.push(blob);

    if (flags & END_FLAG) {
      this.partialMessages.delete(objectId);
      if (message.blobs) this.listener.onMessage(joinChunks(message.blobs));
    }
  }

  private startMessage(objectId: number): void {
    if (this.partialMessages.size >= MAX_PSRP_PARTIAL_MESSAGES) {
      throw new PsrpProtocolError(`Partial messages exceed MAX_PSRP_PARTIAL_MESSAGES ${MAX_PSRP_PARTIAL_MESSAGES}`);
    }
    this.partialMessages.set(objectId, { blobs: [], fragmentCount: 0, byteCount: 0 });
  }
}
