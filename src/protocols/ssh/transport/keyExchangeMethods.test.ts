import { KEY_EXCHANGE_METHODS } from './keyExchangeMethods';

describe.each(KEY_EXCHANGE_METHODS)('$name', (method) => {
  const key = method.generateKey();

  it('rejects the all-zero point', () => {
    expect(() => key.computeSharedSecret(new Uint8Array(key.publicKey.length))).toThrow();
  });

  it('rejects a truncated point', () => {
    expect(() => key.computeSharedSecret(key.publicKey.subarray(1))).toThrow();
  });

  it('generates a new key for each exchange', () => {
    expect(method.generateKey().publicKey).not.toEqual(key.publicKey);
  });
});

it.each(KEY_EXCHANGE_METHODS.filter(({ name }) => name.startsWith('ecdh')))(
  '$name rejects a point that is off the curve',
  (method) => {
    const key = method.generateKey();
    const invalidPoint = key.publicKey.map((byte, index) => (index === key.publicKey.length - 1 ? byte ^ 1 : byte));

    expect(() => key.computeSharedSecret(invalidPoint)).toThrow();
  },
);
