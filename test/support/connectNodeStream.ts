import { once } from 'node:events';
import { connect } from 'node:net';

import { BufferedByteStream } from '@/protocols/BufferedByteStream';
import type { ConnectStream } from '@/protocols/ByteStream';

export const connectNodeStream: ConnectStream = async (host, port, signal) => {
  const socket = connect({ host, port, noDelay: true });
  const stream = new BufferedByteStream({ write: (bytes) => socket.write(bytes), close: () => socket.destroySoon() });
  socket.on('data', (data: Buffer) => stream.emitData(new Uint8Array(data.buffer, data.byteOffset, data.length)));
  socket.on('error', (error) => stream.emitClose(error));
  socket.on('close', () => stream.emitClose());
  try {
    await once(socket, 'connect', { signal });
  } catch (error) {
    socket.destroy();
    throw error;
  }
  return stream;
};
