import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

import { SshError, SshProtocolError } from '../SshError';
import type { StreamReader } from './StreamReader';

const MAX_PREAMBLE_BYTES = 8192;
const CARRIAGE_RETURN = 0x0d;
const LINE_FEED = 0x0a;

/** RFC 4253 section 4.2. Skips the lines before the version, and returns its bytes without the line ending. */
export async function readServerVersion(reader: StreamReader): Promise<Uint8Array> {
  let lineBytes: number[] = [];
  let preamble = '';

  for (let byteCount = 0; byteCount < MAX_PREAMBLE_BYTES; byteCount += 1) {
    const [byte = 0] = await reader.readBytes(1).catch((cause: unknown) => {
      if (preamble === '') throw cause;
      // A server explains a refusal this way, as OpenSSH does with `Exceeded MaxStartups`.
      throw new SshProtocolError('The server sent text without an SSH version', { cause, serverText: preamble });
    });
    if (byte !== LINE_FEED) {
      lineBytes.push(byte);
      continue;
    }
    if (lineBytes.at(-1) === CARRIAGE_RETURN) lineBytes.pop();
    const version = Uint8Array.from(lineBytes);
    const line = utf8toStringLoose(version);
    if (/^SSH-(2\.0|1\.99)-/.test(line)) return version;
    if (line.startsWith('SSH-')) {
      throw new SshError('noCommonAlgorithm', 'The protocol version is not 2.0', { serverText: line });
    }
    lineBytes = [];
    preamble += `${line}\n`;
  }
  throw new SshProtocolError(`No SSH version within MAX_PREAMBLE_BYTES ${MAX_PREAMBLE_BYTES}`);
}
