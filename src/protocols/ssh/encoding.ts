// Encodes the data types of RFC 4251 section 5.
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { concatBytes, numberToVarBytesBE } from '@noble/curves/utils.js';

export function encodeBoolean(value: boolean): Uint8Array {
  return Uint8Array.of(value ? 1 : 0);
}

export function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

export function encodeString(value: Uint8Array | string): Uint8Array {
  const bytes = typeof value === 'string' ? utf8fromStringLoose(value) : value;
  return concatBytes(encodeUint32(bytes.length), bytes);
}

export function encodeNameList(names: readonly string[]): Uint8Array {
  return encodeString(names.join(','));
}

/** `value` must not be negative. */
export function encodeMpint(value: bigint): Uint8Array {
  if (value === 0n) return encodeUint32(0);
  const bytes = numberToVarBytesBE(value);
  const hasHighBit = (bytes[0] ?? 0) >= 0x80;
  return encodeString(hasHighBit ? concatBytes(Uint8Array.of(0), bytes) : bytes);
}

export function encodeMessage(messageType: number, ...fields: Uint8Array[]): Uint8Array {
  return concatBytes(Uint8Array.of(messageType), ...fields);
}
