import { MAX_SSH_WINDOW_BYTES, MIN_SSH_WINDOW_BYTES } from '@/constants/limits';

import { ReceiveWindow } from './ReceiveWindow';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function receiveForTwoSeconds(window: ReceiveWindow, bytesPerMillisecond: number) {
  for (let elapsedMs = 0; elapsedMs < 2000; elapsedMs += 1) {
    jest.advanceTimersByTime(1);
    window.consumeBytes(bytesPerMillisecond);
  }
}

it('rejects data beyond the window', () => {
  expect(() => new ReceiveWindow().consumeBytes(MIN_SSH_WINDOW_BYTES + 1)).toThrow('exceeds the window');
});

it('grants nothing after a small packet', () => {
  expect(new ReceiveWindow().consumeBytes(100)).toBe(0);
});

it('grows to its maximum on a fast link', () => {
  const window = new ReceiveWindow();

  receiveForTwoSeconds(window, 30_000);

  expect(window.availableByteCount).toBeGreaterThan(MAX_SSH_WINDOW_BYTES * 0.8);
  expect(window.availableByteCount).toBeLessThanOrEqual(MAX_SSH_WINDOW_BYTES);
});

it('shrinks to its minimum when the throughput falls', () => {
  const window = new ReceiveWindow();
  receiveForTwoSeconds(window, 30_000);

  receiveForTwoSeconds(window, 1250);

  expect(window.availableByteCount).toBeLessThanOrEqual(MIN_SSH_WINDOW_BYTES);
});
