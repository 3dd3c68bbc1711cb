import { BufferedByteStream } from '@/protocols/BufferedByteStream';
import type { ByteStream } from '@/protocols/ByteStream';

export function connectThroughProxy(
  proxyUrl: string,
  host: string,
  port: number,
  signal: AbortSignal,
): Promise<ByteStream> {
  return new Promise((resolve, reject) => {
    const socket = new WebSocket(`${proxyUrl}&host=${encodeURIComponent(host)}&port=${port}`);
    socket.binaryType = 'arraybuffer';
    const stream = new BufferedByteStream({
      write: (bytes) => socket.send(bytes.slice()),
      close: () => socket.close(),
    });
    const closeStream = (): void => stream.close();

    signal.addEventListener('abort', closeStream, { once: true });
    socket.onopen = () => {
      signal.removeEventListener('abort', closeStream);
      resolve(stream);
    };
    socket.onmessage = (event: MessageEvent<ArrayBuffer>) => stream.emitData(new Uint8Array(event.data));
    socket.onclose = () => {
      reject(new Error(`The proxy could not connect to ${host}:${port}`));
      stream.emitClose();
    };
  });
}
