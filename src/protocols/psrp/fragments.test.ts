import { MAX_PSRP_MESSAGE_BYTES, MAX_PSRP_PARTIAL_MESSAGES } from '@/constants/limits';

import { encodeFragments, FragmentReader } from './fragments';

const FRAGMENT_LENGTH = 32_768;

function readLengths(...payloads: Uint8Array[]) {
  const events: (number | 'tooLarge')[] = [];
  const reader = new FragmentReader({
    onMessage: (message) => events.push(message.length),
    onMessageTooLarge: () => events.push('tooLarge'),
  });
  for (const payload of payloads) reader.readPayload(payload);
  return events;
}

describe('FragmentReader', () => {
  it.each([0, 1, 32_747, 32_748, 100_000])('reassembles a message of %i bytes', (length) => {
    expect(readLengths(encodeFragments(1, new Uint8Array(length)))).toEqual([length]);
  });

  it('reassembles messages whose fragments interleave', () => {
    const long = encodeFragments(1, new Uint8Array(40_000));
    const short = encodeFragments(2, new Uint8Array(5));

    expect(readLengths(long.subarray(0, FRAGMENT_LENGTH), short, long.subarray(FRAGMENT_LENGTH))).toEqual([5, 40_000]);
  });

  it('skips a message above the limit and reads the next', () => {
    const tooLarge = encodeFragments(1, new Uint8Array(MAX_PSRP_MESSAGE_BYTES + 1));

    expect(readLengths(tooLarge, encodeFragments(2, new Uint8Array(5)))).toEqual(['tooLarge', 5]);
  });

  it('refuses a fragment without its predecessor', () => {
    expect(() => readLengths(encodeFragments(1, new Uint8Array(40_000)).subarray(FRAGMENT_LENGTH))).toThrow(
      'out of order',
    );
  });

  it.each([10, 25])('refuses a fragment cut to %i bytes', (length) => {
    expect(() => readLengths(encodeFragments(1, new Uint8Array(50)).subarray(0, length))).toThrow('truncated');
  });

  it('bounds the number of partial messages', () => {
    const firstFragments = Array.from({ length: MAX_PSRP_PARTIAL_MESSAGES + 1 }, (_, objectId) =>
      encodeFragments(objectId, new Uint8Array(40_000)).subarray(0, FRAGMENT_LENGTH),
    );

    expect(() => readLengths(...firstFragments)).toThrow('MAX_PSRP_PARTIAL_MESSAGES');
  });
});
