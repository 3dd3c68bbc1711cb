export interface ByteStreamListener {
  onData(bytes: Uint8Array): void;
  /** Called once, whichever side closed the stream. */
  onClose(error?: Error): void;
}

/** An ordered duplex stream of bytes: a TCP connection or an SSH channel. */
export interface ByteStream {
  /** Data and a close that arrive before the listener is set are delivered once it is. */
  setListener(listener: ByteStreamListener): void;
  /** Does nothing once the stream is closed. */
  write(bytes: Uint8Array): void;
  close(): void;
}

/** Rejects when the connection fails or `signal` aborts, and then leaves no socket open. */
export type ConnectStream = (host: string, port: number, signal: AbortSignal) => Promise<ByteStream>;
