import fc from 'fast-check';

import { MAX_PSRP_MESSAGE_BYTES } from '@/constants/limits';

import { encodeDataPacket, PacketReader, POOL_GUID, type ServerPacket } from './packets';
import { PsrpProtocolError } from './PsrpProtocolError';

const DATA_ACK = `<DataAck PSGuid='${POOL_GUID}' />`;

function readPackets(...chunks: (string | Uint8Array)[]) {
  const packets: ServerPacket[] = [];
  const reader = new PacketReader((packet) => packets.push(packet));
  for (const chunk of chunks) reader.readBytes(typeof chunk === 'string' ? new TextEncoder().encode(chunk) : chunk);
  return packets;
}

describe('PacketReader', () => {
  it('reads a Data packet wherever its bytes are split', () => {
    fc.assert(
      fc.property(fc.uint8Array(), fc.nat(100), (payload, index) => {
        const bytes = encodeDataPacket(POOL_GUID, 'Default', payload);

        expect(readPackets(bytes.subarray(0, index), bytes.subarray(index))).toEqual([
          { kind: 'Data', guid: POOL_GUID, payload },
        ]);
      }),
      { seed: 1 },
    );
  });

  it('accepts CRLF', () => {
    expect(readPackets(`${DATA_ACK}\r\n`)).toEqual([{ kind: 'DataAck', guid: POOL_GUID }]);
  });

  it('separates text from the packet that follows it on its line', () => {
    expect(readPackets(`Welcome${DATA_ACK}\n`)).toEqual([
      { kind: 'Text', text: 'Welcome\n' },
      { kind: 'DataAck', guid: POOL_GUID },
    ]);
  });

  it.each([
    '__NamedPipeError__:failed\n',
    `<Data Stream='Default' PSGuid='${POOL_GUID}'>@@</Data>\n`,
    `<Data Stream='Default' PSGuid='${POOL_GUID}'>AAAA\n`,
  ])('refuses %j', (line) => {
    expect(() => readPackets(line)).toThrow(PsrpProtocolError);
  });

  it('refuses a line above the limit before it ends', () => {
    expect(() => readPackets('x', new Uint8Array(MAX_PSRP_MESSAGE_BYTES))).toThrow('MAX_PSRP_MESSAGE_BYTES');
  });
});
