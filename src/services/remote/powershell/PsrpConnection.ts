import type { ByteStream } from '@/protocols/ByteStream';
import type { PipelineRequest } from '@/protocols/psrp/clientMessages';
import type { ClixmlValue } from '@/protocols/psrp/clixml/ClixmlValue';
import type { HostCall, HostResponse } from '@/protocols/psrp/hostCalls';
import type { PipelineResult } from '@/protocols/psrp/Pipeline';
import { PsrpProtocolError } from '@/protocols/psrp/PsrpProtocolError';
import { RunspacePool, type RunspacePoolListener, type ServerDetails } from '@/protocols/psrp/RunspacePool';
import { createSecureString, decryptSessionKey, encodePublicKeyBlob } from '@/protocols/psrp/secureStrings';

import { SessionError, type SessionFailure } from '../SessionFailure';
import type { RsaKeyProvider } from './RsaKeyRepository';

interface PsrpConnectionListener extends Pick<
  RunspacePoolListener,
  'onHostCall' | 'onForeignText' | 'onMessageTooLarge'
> {
  /** An open connection ended, and `close` was not the cause. */
  onFailure(failure: SessionFailure): void;
}

export type EncodeSecureString = (text: string) => ClixmlValue;

/** A blocking .NET call delays the server's acknowledgement indefinitely. */
const CLOSE_TIMEOUT_MS = 2000;

/** Joins a RunspacePool to a stream. Once the connection ends, every pending operation rejects with a SessionError. */
export class PsrpConnection {
  private readonly pool: RunspacePool;
  private details: ServerDetails | null = null;
  private closePromise: Promise<void> | null = null;
  private endError: SessionError | null = null;
  private sessionKeyPromise: Promise<Uint8Array> | null = null;
  private readonly pendingRejections = new Set<(error: SessionError) => void>();
  private resolveOpen?: (details: ServerDetails) => void;
  private resolveSessionKey?: (encryptedKeyBlob: string) => void;

  constructor(
    private readonly stream: ByteStream,
    private readonly rsaKeyProvider: RsaKeyProvider,
    private readonly listener: PsrpConnectionListener,
  ) {
    this.pool = new RunspacePool({
      ...listener,
      onSend: (bytes) => stream.write(bytes),
      onOpen: (details) => {
        this.details = details;
        this.resolveOpen?.(details);
      },
      onClose: () => this.endConnection('endedByServer'),
      onPublicKeyRequest: () => void this.getSessionKey().catch(() => undefined),
      onSessionKey: (encryptedKeyBlob) => this.resolveSessionKey?.(encryptedKeyBlob),
    });
  }

  get isOpen(): boolean {
    return this.details !== null && this.closePromise === null && this.endError === null;
  }

  get requiresSessionKey(): boolean {
    return this.details?.requiresSessionKey ?? true;
  }

  open(): Promise<ServerDetails> {
    return this.waitForReply((resolve) => {
      this.resolveOpen = resolve;
      this.pool.open();
      this.stream.setListener({
        onData: (bytes) => this.receiveBytes(bytes),
        onClose: (error) => this.endConnection(error ? 'connectionLost' : 'endedByServer'),
      });
    });
  }

  /** Aborting `signal` stops the pipeline. The promise still waits for the server's result. */
  async invokePipeline(request: PipelineRequest, signal?: AbortSignal): Promise<PipelineResult> {
    if (signal?.aborted) return { state: 'stopped', output: null };
    return this.waitForReply((resolve) => {
      const stopPipeline = (): void => this.pool.stopPipeline(guid);
      const guid = this.pool.startPipeline(request, (result) => {
        signal?.removeEventListener('abort', stopPipeline);
        resolve(result);
      });
      signal?.addEventListener('abort', stopPipeline);
    });
  }

  /** Runs one of the app's scripts in its own scope. */
  invokeScript(text: string, parameters?: Record<string, ClixmlValue>, signal?: AbortSignal): Promise<PipelineResult> {
    return this.invokePipeline({ commands: [{ text, parameters, useLocalScope: true }] }, signal);
  }

  respondToHostCall(call: HostCall, response: HostResponse): void {
    this.pool.respondToHostCall(call, response);
  }

  /** Starts loading or generating the RSA key, if the server needs one, while the user is still typing. */
  preloadRsaKey(): void {
    if (this.requiresSessionKey) void this.rsaKeyProvider.getKey();
  }

  async getSecureStringEncoder(): Promise<EncodeSecureString> {
    const sessionKey = this.requiresSessionKey ? await this.getSessionKey() : null;
    return (text) => createSecureString(text, sessionKey);
  }

  /** Resolves with the reply that `start` arranges, or rejects when the connection ends first. */
  waitForReply<Reply>(start: (resolve: (reply: Reply) => void) => void): Promise<Reply> {
    return new Promise((resolve, reject) => {
      if (this.endError || this.closePromise) throw this.endError ?? new SessionError({ kind: 'cancelled' });
      this.pendingRejections.add(reject);
      start((reply) => {
        this.pendingRejections.delete(reject);
        resolve(reply);
      });
    });
  }

  close(): Promise<void> {
    if (this.closePromise) return this.closePromise;
    if (!this.isOpen) {
      this.endConnection('cancelled');
      return Promise.resolve();
    }
    this.closePromise = new Promise((resolve) => {
      const timer = setTimeout(() => this.endConnection('cancelled'), CLOSE_TIMEOUT_MS);
      this.pendingRejections.add(() => {
        clearTimeout(timer);
        resolve();
      });
    });
    this.pool.close();
    return this.closePromise;
  }

  private getSessionKey(): Promise<Uint8Array> {
    this.sessionKeyPromise ??= this.exchangeKeys();
    return this.sessionKeyPromise;
  }

  private async exchangeKeys(): Promise<Uint8Array> {
    const rsaKey = await this.rsaKeyProvider.getKey();
    const encryptedKeyBlob = await this.waitForReply<string>((resolve) => {
      this.resolveSessionKey = resolve;
      this.pool.sendPublicKey(encodePublicKeyBlob(rsaKey));
    });
    try {
      return decryptSessionKey(encryptedKeyBlob, rsaKey);
    } catch (cause) {
      this.endConnection('protocolError');
      throw new SessionError({ kind: 'protocolError' }, { cause });
    }
  }

  private receiveBytes(bytes: Uint8Array): void {
    if (this.endError) return;
    try {
      this.pool.receiveBytes(bytes);
    } catch (error) {
      this.endConnection('protocolError', error);
      if (!(error instanceof PsrpProtocolError)) throw error;
    }
  }

  private endConnection(
    kind: 'cancelled' | 'connectionLost' | 'endedByServer' | 'protocolError',
    cause?: unknown,
  ): void {
    if (this.endError) return;
    const wasOpen = this.isOpen;
    const hasNotStarted = this.details === null && (kind === 'endedByServer' || kind === 'protocolError');
    const error = new SessionError({ kind: hasNotStarted ? 'powerShellDidNotStart' : kind }, { cause });
    this.endError = error;
    this.stream.close();
    if (wasOpen) this.listener.onFailure(error.failure);
    for (const reject of this.pendingRejections) reject(error);
    this.pendingRejections.clear();
  }
}
