import { createDecipheriv } from 'node:crypto';

import { createGcmCipher } from './packetCiphers';

const KEY = new Uint8Array(16).fill(7);
const BODY = Buffer.alloc(16, 'a');

function decryptWithNode(packet: Uint8Array, nonceHex: string) {
  const decipher = createDecipheriv('aes-128-gcm', KEY, Buffer.from(nonceHex, 'hex'));
  decipher.setAAD(packet.subarray(0, 4)).setAuthTag(packet.subarray(-16));
  return Buffer.concat([decipher.update(packet.subarray(4, -16)), decipher.final()]);
}

it.each([
  ['carries past 32 bits', '0102030400000000ffffffff', '010203040000000100000000'],
  ['wraps without changing the fixed field', '01020304ffffffffffffffff', '010203040000000000000000'],
])('the GCM invocation counter %s', (_description, ivHex, expectedNonceHex) => {
  const cipher = createGcmCipher(KEY, Uint8Array.from(Buffer.from(ivHex, 'hex')));
  cipher.encryptPacket(BODY, 0);

  expect(decryptWithNode(cipher.encryptPacket(BODY, 1), expectedNonceHex)).toEqual(BODY);
});
