import { BufferedByteStream } from '../../BufferedByteStream';
import { StreamReader } from './StreamReader';

afterEach(() => jest.useRealTimers());

it('yields to the event loop once buffered input has used a time slice', async () => {
  jest.useFakeTimers();
  const stream = new BufferedByteStream({ write: jest.fn(), close: jest.fn() });
  const reader = new StreamReader(stream);
  stream.emitData(Uint8Array.of(1, 2));
  await reader.readBytes(1);
  jest.setSystemTime(Date.now() + 100);
  const events: string[] = [];
  setTimeout(() => events.push('timer'), 0);

  void reader.readBytes(1).then(() => events.push('read'));
  await jest.runAllTimersAsync();

  expect(events).toEqual(['timer', 'read']);
});
