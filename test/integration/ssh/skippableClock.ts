/** Longer than any silence that KeepaliveMonitor tolerates at its default interval. */
const SILENCE_MS = 60_000;

/** The clock still follows real time. A test skips ahead only to reach the timeout that a stall must trigger. */
export function installSkippableClock(): void {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'performance', 'setImmediate'] });
}

export function skipToKeepaliveTimeout(): Promise<void> {
  return jest.advanceTimersByTimeAsync(SILENCE_MS);
}
