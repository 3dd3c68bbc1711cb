import { DeviceEventEmitter, NativeModules } from 'react-native';

import { connectTcpStream } from './connectTcpStream';

// The library's JavaScript is real. Only its native module is replaced.
jest.mock('react-native-tcp-socket', () => {
  const methodNames = ['connect', 'write', 'end', 'destroy', 'setNoDelay', 'addListener', 'removeListeners'];
  const { NativeModules: nativeModules } = jest.requireActual<{ NativeModules: object }>('react-native');
  Object.assign(nativeModules, { TcpSockets: Object.fromEntries(methodNames.map((name) => [name, jest.fn()])) });
  return jest.requireActual<object>('react-native-tcp-socket');
});

const nativeSockets = NativeModules.TcpSockets as Record<
  'connect' | 'write' | 'destroy' | 'setNoDelay',
  jest.Mock<void, [number, ...unknown[]]>
>;
const TIMEOUT_MESSAGE = 'failed to connect to /192.0.2.1 (port 22) from /192.0.2.2 (port 40000) after 3500ms';

/** Emits an event of the most recent socket. */
function emitNativeEvent(name: string, fields: object = {}) {
  DeviceEventEmitter.emit(name, { id: nativeSockets.connect.mock.lastCall?.[0], connection: {}, ...fields });
}

function startConnection() {
  const controller = new AbortController();
  return { controller, connection: connectTcpStream('server.test', 22, controller.signal) };
}

async function openStream() {
  const { connection } = startConnection();
  emitNativeEvent('connect');
  const stream = await connection;
  const listener = { onData: jest.fn(), onClose: jest.fn() };
  stream.setListener(listener);
  return { stream, listener };
}

beforeEach(() => jest.clearAllMocks());

it('delivers received bytes as a plain Uint8Array', async () => {
  const { listener } = await openStream();

  emitNativeEvent('data', { data: 'AQID' });

  expect(listener.onData.mock.calls).toStrictEqual([[Uint8Array.of(1, 2, 3)]]);
});

it('writes only the bytes of a subarray', async () => {
  const { stream } = await openStream();

  stream.write(Uint8Array.of(0, 1, 2, 3, 4).subarray(1, 4));

  expect(nativeSockets.write.mock.lastCall?.[1]).toBe('AQID');
});

it.each(['end', 'error'])('makes no native write after the %s event', async (eventName) => {
  const { stream } = await openStream();
  emitNativeEvent(eventName);

  stream.write(Uint8Array.of(1));

  expect(nativeSockets.write).not.toHaveBeenCalled();
});

it('does not configure a socket that ended before its connect event', () => {
  startConnection();

  emitNativeEvent('end');
  emitNativeEvent('connect');

  expect(nativeSockets.setNoDelay).not.toHaveBeenCalled();
});

it('delivers the data of a socket that closed before its connect event', async () => {
  const { connection } = startConnection();
  const listener = { onData: jest.fn(), onClose: jest.fn() };

  emitNativeEvent('data', { data: 'AQID' });
  emitNativeEvent('end');
  emitNativeEvent('close');
  (await connection).setListener(listener);

  expect(listener.onData).toHaveBeenCalledWith(Uint8Array.of(1, 2, 3));
});

it('destroys a socket that connects after the abort', async () => {
  const { connection, controller } = startConnection();
  controller.abort();
  await expect(connection).rejects.toThrow('aborted');

  emitNativeEvent('connect');

  expect(nativeSockets.destroy).toHaveBeenCalledTimes(1);
});

it('rejects at once when the connection is refused', async () => {
  const { connection } = startConnection();

  emitNativeEvent('error', { error: `${TIMEOUT_MESSAGE}: isConnected failed: ECONNREFUSED (Connection refused)` });

  await expect(connection).rejects.toThrow('ECONNREFUSED');
});

it('starts another attempt after one times out', async () => {
  const secondAttempt = new Promise<void>((resolve) => {
    nativeSockets.connect.mockImplementationOnce(jest.fn()).mockImplementationOnce(() => resolve());
  });
  const { connection } = startConnection();

  emitNativeEvent('error', { error: TIMEOUT_MESSAGE });
  await secondAttempt;
  emitNativeEvent('connect');

  await expect(connection).resolves.toBeDefined();
});

it('starts no further attempt after the abort', async () => {
  const { connection, controller } = startConnection();

  emitNativeEvent('error', { error: TIMEOUT_MESSAGE });
  controller.abort();

  await expect(connection).rejects.toThrow('aborted');
  expect(nativeSockets.connect).toHaveBeenCalledTimes(1);
});
