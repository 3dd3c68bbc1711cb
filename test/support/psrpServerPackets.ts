import type { ClixmlValue } from '@/protocols/psrp/clixml/ClixmlValue';
import { encodeFragments } from '@/protocols/psrp/fragments';
import { encodeMessage } from '@/protocols/psrp/messages';
import { encodeDataPacket, POOL_GUID } from '@/protocols/psrp/packets';

/** A Data packet as a server would send it. The client ignores the fields in which the two directions differ. */
export function createServerDataPacket(guid: string, type: number, data: ClixmlValue): Uint8Array {
  return encodeDataPacket(guid, 'Default', encodeFragments(1, encodeMessage({ type, data }, POOL_GUID, guid)));
}

export function createAckPacket(kind: 'Data' | 'Command' | 'Close', guid: string): Uint8Array {
  return new TextEncoder().encode(`<${kind}Ack PSGuid='${guid}' />\n`);
}
