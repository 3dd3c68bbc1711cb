import TcpSocket from 'react-native-tcp-socket';

import { CONNECT_TIMEOUT_MS } from '@/constants/limits';
import { BufferedByteStream } from '@/protocols/BufferedByteStream';
import type { ConnectStream } from '@/protocols/ByteStream';

// Android connects on a pool of two threads with no timeout by default. The margin lets the session's timeout fire first.
const NATIVE_CONNECT_TIMEOUT_MS = CONNECT_TIMEOUT_MS + 1000;

export const connectTcpStream: ConnectStream = (host, port, signal) =>
  new Promise((resolve, reject) => {
    const rejectAsAborted = (): void => reject(new Error(`Connection to port ${port} was aborted`));
    if (signal.aborted) return rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted, { once: true });

    const socket = TcpSocket.createConnection({ host, port, connectTimeout: NATIVE_CONNECT_TIMEOUT_MS }, () => {
      // Android can find the socket to destroy only after the native connect, so an abort takes effect here.
      if (signal.aborted) return stream.close();
      socket.setNoDelay(true);
      resolve(stream);
    });
    const stream = new BufferedByteStream({ write: (bytes) => socket.write(bytes), close: () => socket.destroy() });

    // No encoding is set, so `data` is a Buffer. Its `slice` shares memory, unlike that of a plain Uint8Array.
    socket.on('data', (data) => stream.emitData(new Uint8Array(data as Uint8Array)));
    socket.on('error', (error) => {
      reject(error);
      stream.emitClose(error);
    });
    // Android removes the native socket at `end`, and a write before `close` would throw in native code.
    socket.on('end', () => stream.emitClose());
    socket.on('close', () => stream.emitClose());
  });
