import { Platform } from 'react-native';
import TcpSocket from 'react-native-tcp-socket';

import { CONNECT_TIMEOUT_MS } from '@/constants/limits';
import { BufferedByteStream } from '@/protocols/BufferedByteStream';
import type { ConnectStream } from '@/protocols/ByteStream';

/**
 * Android connects every socket on one pool of two threads, where two unreachable hosts would use up the timeout of
 * all others. Short attempts let the queue advance. Each still covers two retransmissions of the SYN.
 */
const ANDROID_ATTEMPT_TIMEOUT_MS = 3500;
/** The end of the message of Android's SocketTimeoutException. Other failures append their errno to it. */
const ANDROID_TIMEOUT_MESSAGE = /after \d+ms$/;
/** The margin lets the session's timeout fire first. */
const IOS_ATTEMPT_TIMEOUT_MS = CONNECT_TIMEOUT_MS + 1000;

/** Repeats an attempt that timed out until `signal` aborts. */
export const connectTcpStream: ConnectStream = async (host, port, signal) => {
  for (;;) {
    try {
      return await attemptConnection(host, port, signal);
    } catch (error) {
      if (!ANDROID_TIMEOUT_MESSAGE.test((error as Error).message)) throw error;
    }
  }
};

const attemptConnection: ConnectStream = (host, port, signal) =>
  new Promise((resolve, reject) => {
    const rejectAsAborted = (): void => reject(new Error(`Connection to port ${port} was aborted`));
    if (signal.aborted) return rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted, { once: true });

    const connectTimeout = Platform.OS === 'android' ? ANDROID_ATTEMPT_TIMEOUT_MS : IOS_ATTEMPT_TIMEOUT_MS;
    const socket = TcpSocket.createConnection({ host, port, connectTimeout }, () => {
      // Android can find the socket to destroy only after the native connect, so an abort takes effect here.
      if (signal.aborted) return stream.close();
      if (!socket.destroyed) socket.setNoDelay(true);
      resolve(stream);
    });
    const stream = new BufferedByteStream({ write: (bytes) => socket.write(bytes), close: () => socket.destroy() });

    // On Android `end` can precede `connect`. It removes the native socket, and a later call on it crashes the app.
    function handleEnd(): void {
      stream.emitClose();
      resolve(stream);
    }

    // No encoding is set, so `data` is a Buffer. Its `slice` shares memory, unlike that of a plain Uint8Array.
    socket.on('data', (data) => stream.emitData(new Uint8Array(data as Uint8Array)));
    socket.on('error', (error) => {
      reject(error);
      stream.emitClose(error);
    });
    socket.on('end', handleEnd);
    socket.on('close', handleEnd);
  });
