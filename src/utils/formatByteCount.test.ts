import { formatByteCount } from './formatByteCount';

test.each([
  [412, '412 B'],
  [1843, '1.8 KB'],
  [2 ** 20 - 100, '1 MB'],
  [20 * 2 ** 20, '20 MB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
