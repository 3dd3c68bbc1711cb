import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

import { UserFacingError } from './UserFacingError';

export class TextEncodingError extends UserFacingError {}

export interface DecodedText {
  /** Without the byte order mark. */
  text: string;
  /** A WHATWG encoding label, such as `utf-16le`. */
  encoding: string;
  hasByteOrderMark: boolean;
}

/** Decodes a text file strictly, in the encoding that its byte order mark names, else in `defaultEncoding`. */
export function decodeText(bytes: Uint8Array, defaultEncoding = 'utf-8'): DecodedText {
  const markedEncoding = getBOMEncoding(bytes);
  const encoding = markedEncoding ?? defaultEncoding;
  try {
    const text = new TextDecoder(encoding, { fatal: true }).decode(bytes);
    return { text, encoding, hasByteOrderMark: markedEncoding !== null };
  } catch (cause) {
    throw new TextEncodingError(
      `This file is not valid ${encoding.toUpperCase()} text. It may be saved in another encoding, such as Windows-1252 (ANSI).`,
      { cause },
    );
  }
}
