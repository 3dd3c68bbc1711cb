import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString, utf8toStringLoose } from '@exodus/bytes/utf8.js';

import { MAX_PSRP_MESSAGE_BYTES } from '@/constants/limits';

import { joinChunks } from './joinChunks';
import { PsrpProtocolError } from './PsrpProtocolError';

/** The PSGuid of packets that address the runspace pool instead of a pipeline. */
export const POOL_GUID = '00000000-0000-0000-0000-000000000000';

export type DataStreamName = 'Default' | 'PromptResponse';

export type ServerPacket =
  | { kind: 'Data'; guid: string; payload: Uint8Array }
  | { kind: 'DataAck' | 'CommandAck' | 'SignalAck' | 'CloseAck'; guid: string }
  /** Text that a login shell or a child process wrote to the same standard output. */
  | { kind: 'Text'; text: string };

const LINE_FEED = 0x0a;
const DATA_END_TAG = '</Data>';
const TRANSPORT_ERROR_PREFIX = '__NamedPipeError__:';
// Not anchored, because foreign text without a line break can precede a packet on its line.
const START_TAG_PATTERN =
  /<(Data|DataAck|CommandAck|SignalAck|CloseAck)(?: Stream='\w+')? PSGuid='([\da-f-]{36})' ?\/?>/;

export function encodeControlPacket(kind: 'Command' | 'Signal' | 'Close', guid: string): Uint8Array {
  return utf8fromString(`<${kind} PSGuid='${guid}' />\n`);
}

export function encodeDataPacket(guid: string, streamName: DataStreamName, payload: Uint8Array): Uint8Array {
  return utf8fromString(`<Data Stream='${streamName}' PSGuid='${guid}'>${toBase64(payload)}${DATA_END_TAG}\n`);
}

/** Splits the output of PowerShell's out-of-process transport, which writes one packet a line. */
export class PacketReader {
  private lineChunks: Uint8Array[] = [];
  private lineLength = 0;

  constructor(private readonly onPacket: (packet: ServerPacket) => void) {}

  readBytes(bytes: Uint8Array): void {
    let start = 0;
    for (let end = bytes.indexOf(LINE_FEED); end !== -1; end = bytes.indexOf(LINE_FEED, start)) {
      this.appendChunk(bytes.subarray(start, end));
      start = end + 1;
      const line = utf8toStringLoose(joinChunks(this.lineChunks));
      this.lineChunks = [];
      this.lineLength = 0;
      this.readLine(line);
    }
    if (start < bytes.length) this.appendChunk(bytes.subarray(start));
  }

  private appendChunk(chunk: Uint8Array): void {
    this.lineLength += chunk.length;
    if (this.lineLength > MAX_PSRP_MESSAGE_BYTES) {
      throw new PsrpProtocolError(`Line length exceeds MAX_PSRP_MESSAGE_BYTES ${MAX_PSRP_MESSAGE_BYTES}`);
    }
    this.lineChunks.push(chunk);
  }

  private readLine(line: string): void {
    if (line.startsWith(TRANSPORT_ERROR_PREFIX)) throw new PsrpProtocolError('The server reported a transport error');
    const match = START_TAG_PATTERN.exec(line);
    const foreignText = (match ? line.slice(0, match.index) : line).trimEnd();
    if (foreignText !== '') this.onPacket({ kind: 'Text', text: `${foreignText}\n` });
    if (!match) return;

    const [startTag, kind, guid = ''] = match;
    if (kind === 'Data') {
      this.onPacket({ kind, guid, payload: decodePayload(line, match.index + startTag.length) });
    } else if (kind === 'DataAck' || kind === 'CommandAck' || kind === 'SignalAck' || kind === 'CloseAck') {
      this.onPacket({ kind, guid });
    }
  }
}

function decodePayload(line: string, start: number): Uint8Array {
  const end = line.lastIndexOf(DATA_END_TAG);
  if (end < start) throw new PsrpProtocolError('Data packet has no end tag');
  try {
    return fromBase64(line.slice(start, end));
  } catch {
    throw new PsrpProtocolError('Data packet payload is not base64');
  }
}
