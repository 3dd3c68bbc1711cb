import { toHex } from '@exodus/bytes/hex.js';
import fc from 'fast-check';

import { encodeMpint, encodeString } from './encoding';
import { SshReader } from './SshReader';

it.each([
  [0n, '00000000'],
  [0x9a378f9b2e332a7n, '0000000809a378f9b2e332a7'],
  [0x80n, '000000020080'],
])('encodes the mpint %s as in RFC 4251', (value, expectedHex) => {
  expect(toHex(encodeMpint(value))).toBe(expectedHex);
});

it('reads back every mpint', () => {
  const property = fc.property(fc.bigInt(0n, 2n ** 600n), (value) => {
    expect(new SshReader(encodeMpint(value)).readMpint()).toBe(value);
  });

  fc.assert(property, { seed: 1 });
});

it('reads back every text', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
    expect(new SshReader(encodeString(text)).readText()).toBe(text);
  });

  fc.assert(property, { seed: 1 });
});

it('rejects a string that is longer than its message', () => {
  expect(() => new SshReader(Uint8Array.of(255, 255, 255, 255, 1)).readString()).toThrow('exceeds length 5');
});

it('rejects an mpint that is larger than any RSA modulus', () => {
  expect(() => new SshReader(encodeString(new Uint8Array(3000))).readMpint()).toThrow('MAX_MPINT_BYTES');
});

it('rejects a negative mpint', () => {
  expect(() => new SshReader(Uint8Array.of(0, 0, 0, 1, 0x80)).readMpint()).toThrow('negative');
});
