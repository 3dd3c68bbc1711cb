import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { fromHex } from '@exodus/bytes/hex.js';

import { KeyFileError } from './KeyFileError';

export interface PemBlock {
  label: string;
  bytes: Uint8Array;
  /** From the DEK-Info header of RFC 1421. */
  encryption?: { cipherName: string; iv: Uint8Array };
}

const BEGIN_PATTERN = /-----BEGIN ((?:[A-Z0-9]{1,16} )?PRIVATE KEY)-----/;
const ENCRYPTION_HEADERS_PATTERN = /^\s*Proc-Type:\s*4,ENCRYPTED\s+DEK-Info:\s*([\w-]+),([0-9A-Fa-f]+)\s/;
const PUBLIC_KEY_PATTERN = /(?:ssh|ecdsa)-\S{1,64}\s+AAAA|BEGIN (?:RSA |SSH2 )?PUBLIC KEY/;

function createMissingBlockError(text: string): KeyFileError {
  if (text.includes('PuTTY-User-Key-File')) return new KeyFileError('puttyFormat', 'text is a PuTTY key file');
  if (PUBLIC_KEY_PATTERN.test(text)) return new KeyFileError('publicKey', 'text is a public key');
  return new KeyFileError('notAKey', 'text has no PEM private key block');
}

/** Ignores other blocks, surrounding text and whitespace, since pasting often indents a key or joins its lines. */
export function decodePrivateKeyBlock(text: string): PemBlock {
  const beginMatch = BEGIN_PATTERN.exec(text);
  if (!beginMatch) throw createMissingBlockError(text);
  const [beginLine, label = ''] = beginMatch;
  const bodyStart = beginMatch.index + beginLine.length;
  const bodyEnd = text.indexOf(`-----END ${label}-----`, bodyStart);
  if (bodyEnd < 0) throw new KeyFileError('malformed', `PEM block ${label} has no END line`);

  const body = text.slice(bodyStart, bodyEnd);
  const [headers = '', cipherName, ivHex] = ENCRYPTION_HEADERS_PATTERN.exec(body) ?? [];
  const bytes = fromBase64(body.slice(headers.length).replace(/\s+/g, ''));
  return cipherName && ivHex ? { label, bytes, encryption: { cipherName, iv: fromHex(ivHex) } } : { label, bytes };
}

export function encodePemBlock(label: string, bytes: Uint8Array): string {
  const body = toBase64(bytes).replace(/.{1,70}/g, '$&\n');
  return `-----BEGIN ${label}-----\n${body}-----END ${label}-----\n`;
}
