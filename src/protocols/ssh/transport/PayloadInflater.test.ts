import { constants, deflateSync } from 'node:zlib';

import { MAX_SSH_PACKET_BYTES } from '@/constants/limits';

import { PayloadInflater } from './PayloadInflater';

function inflateZeros(byteCount: number) {
  const payload = deflateSync(new Uint8Array(byteCount), { finishFlush: constants.Z_PARTIAL_FLUSH });
  return new PayloadInflater().inflatePayload(payload);
}

it('inflates a payload of exactly the limit', () => {
  expect(inflateZeros(MAX_SSH_PACKET_BYTES)).toHaveLength(MAX_SSH_PACKET_BYTES);
});

it('rejects a payload that inflates past the limit', () => {
  expect(() => inflateZeros(40 * MAX_SSH_PACKET_BYTES)).toThrow('MAX_SSH_PACKET_BYTES');
});

it('rejects data that is not zlib', () => {
  expect(() => new PayloadInflater().inflatePayload(Uint8Array.of(1, 2, 3, 4))).toThrow('zlib failed');
});
