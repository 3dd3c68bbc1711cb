import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { utf16fromString } from '@exodus/bytes/utf16.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';

import { MAX_SCRIPT_BYTES } from '@/constants/limits';
import { decodeText, TextEncodingError } from '@/utils/decodeText';
import { formatByteCount } from '@/utils/formatByteCount';
import { UserFacingError } from '@/utils/UserFacingError';

import { type EncodingName, encodingNameSchema, type ScriptEncoding } from '../storage/scriptSchema';
import { isMultibyteEncoding } from './multibyteEncodings';

const BYTE_ORDER_MARK = '\uFEFF';

/** The limit applies to the text. A file may also have a byte order mark, of 3 bytes at most. */
export const MAX_SCRIPT_FILE_BYTES = MAX_SCRIPT_BYTES + 3;

/** Without the byte order mark, Windows PowerShell 5.1 reads UTF-8 in the system's code page. */
export const DEFAULT_SCRIPT_ENCODING: ScriptEncoding = { name: 'utf-8', hasByteOrderMark: true };

export interface ScriptContent {
  /** Exactly as in the file, line endings included. */
  body: string;
  encoding: ScriptEncoding;
}

export class ScriptTooLargeError extends UserFacingError {
  constructor() {
    super(`A script can be ${formatByteCount(MAX_SCRIPT_BYTES)} at most. Split it into smaller scripts.`);
  }
}

export class UnencodableTextError extends UserFacingError {}

/** Throws TextEncodingError when `bytes` is not text in `encodingName`. A byte order mark overrides `encodingName`. */
export function decodeScriptFile(bytes: Uint8Array, encodingName: EncodingName = 'utf-8'): ScriptContent {
  if (bytes.length > MAX_SCRIPT_FILE_BYTES) throw new ScriptTooLargeError();
  const { text, encoding, hasByteOrderMark } = decodeText(bytes, encodingName);
  // UTF-16 without a byte order mark is also valid UTF-8, with a NUL beside every ASCII character.
  if (text.includes('\0')) {
    throw new TextEncodingError(
      `This file is not ${encoding.toUpperCase()} text. It may be saved in another encoding, such as UTF-16, or may not be a script.`,
    );
  }
  const content = { body: text, encoding: { name: encodingNameSchema.parse(encoding), hasByteOrderMark } };
  if (isMultibyteEncoding(content.encoding.name) && !encodesToSameBytes(content, bytes)) {
    throw new TextEncodingError(
      `This file has ${formatEncoding(content.encoding)} characters that saving would change. Save it as UTF-8 first.`,
    );
  }
  return content;
}

/** A multi-byte code page has several codes for some characters, and decodes others that it cannot encode. */
function encodesToSameBytes(content: ScriptContent, bytes: Uint8Array): boolean {
  try {
    const encodedBytes = encodeScriptFile(content);
    return encodedBytes.length === bytes.length && encodedBytes.every((byte, index) => byte === bytes[index]);
  } catch {
    return false;
  }
}

export function encodeScriptFile({ body, encoding }: ScriptContent): Uint8Array {
  return encodeText(encoding.hasByteOrderMark ? BYTE_ORDER_MARK + body : body, encoding.name);
}

/** Returns the size of the encoded body. Throws when the body is too large, or does not fit its encoding. */
export function measureScript({ body, encoding }: ScriptContent): number {
  const byteCount = body.length > MAX_SCRIPT_BYTES ? Infinity : encodeText(body, encoding.name).length;
  if (byteCount > MAX_SCRIPT_BYTES) throw new ScriptTooLargeError();
  return byteCount;
}

/** Formats as in `UTF-8 BOM`, `UTF-16 LE` and `Windows-1252`. */
export function formatEncoding({ name, hasByteOrderMark }: ScriptEncoding): string {
  if (name === 'utf-8') return hasByteOrderMark ? 'UTF-8 BOM' : 'UTF-8';
  if (name === 'shift_jis') return 'Shift JIS';
  if (name === 'big5') return 'Big5';
  return name.startsWith('windows') ? name.replace('w', 'W') : name.toUpperCase().replace('-16', '-16 ');
}

function encodeText(text: string, encodingName: EncodingName): Uint8Array {
  try {
    if (encodingName === 'utf-8') return utf8fromString(text);
    if (encodingName === 'utf-16le') return utf16fromString(text, 'uint8-le');
    if (encodingName === 'utf-16be') return utf16fromString(text, 'uint8-be');
    if (isMultibyteEncoding(encodingName)) return createMultibyteEncoder(encodingName)(text);
    return createSinglebyteEncoder(encodingName)(text);
  } catch (cause) {
    const encodingLabel = formatEncoding({ name: encodingName, hasByteOrderMark: false });
    throw new UnencodableTextError(`This script has characters that ${encodingLabel} cannot store.`, { cause });
  }
}
