import { KeepaliveMonitor } from './KeepaliveMonitor';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createMonitor() {
  const target = { getReceivedByteCount: jest.fn(() => 0), sendProbe: jest.fn(), onTimeout: jest.fn() };
  return { ...target, monitor: new KeepaliveMonitor(target) };
}

it('probes after 15 s of silence', () => {
  const { sendProbe } = createMonitor();

  jest.advanceTimersByTime(15_000);

  expect(sendProbe).toHaveBeenCalledTimes(1);
});

it('times out 10 s after an unanswered probe', () => {
  const { onTimeout } = createMonitor();

  jest.advanceTimersByTime(25_000);

  expect(onTimeout).toHaveBeenCalledTimes(1);
});

it('sends no probe while data arrives', () => {
  const { getReceivedByteCount, sendProbe } = createMonitor();
  getReceivedByteCount.mockImplementation(() => Date.now());

  jest.advanceTimersByTime(60_000);

  expect(sendProbe).not.toHaveBeenCalled();
});

it('does not postpone the timeout for a repeated probeNow', () => {
  const { monitor, onTimeout } = createMonitor();
  monitor.probeNow();
  jest.advanceTimersByTime(9000);

  monitor.probeNow();
  jest.advanceTimersByTime(1000);

  expect(onTimeout).toHaveBeenCalledTimes(1);
});
