import type { ByteStream, ByteStreamListener } from './ByteStream';

interface Transport {
  write(bytes: Uint8Array): void;
  close(): void;
}

/** Implements the ByteStream contract over a transport whose events call `emitData` and `emitClose`. */
export class BufferedByteStream implements ByteStream {
  private listener: ByteStreamListener | null = null;
  private pendingChunks: Uint8Array[] = [];
  private closeResult: { error?: Error } | null = null;

  constructor(private readonly transport: Transport) {}

  setListener(listener: ByteStreamListener): void {
    const earlierCloseResult = this.closeResult;
    this.listener = listener;
    for (const chunk of this.pendingChunks.splice(0)) listener.onData(chunk);
    if (earlierCloseResult) listener.onClose(earlierCloseResult.error);
  }

  write(bytes: Uint8Array): void {
    if (!this.closeResult) this.transport.write(bytes);
  }

  close(): void {
    this.emitClose();
  }

  emitData(bytes: Uint8Array): void {
    if (this.closeResult) return;
    if (this.listener) this.listener.onData(bytes);
    else this.pendingChunks.push(bytes);
  }

  emitClose(error?: Error): void {
    if (this.closeResult) return;
    this.closeResult = { error };
    this.transport.close();
    this.listener?.onClose(error);
  }
}
