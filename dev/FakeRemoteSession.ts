import { EventEmitter } from 'eventemitter3';

import { CONNECT_TIMEOUT_MS } from '@/constants/limits';
import type {
  CommandResult,
  ConnectionDetails,
  JumpHost,
  RemoteSession,
  RemoteSessionEvents,
  ScriptRun,
  SessionQueries,
  SessionState,
  SignInGuard,
} from '@/services/remote/RemoteSession';
import { SessionError, type SessionFailure } from '@/services/remote/SessionFailure';
import type { SessionPrompt } from '@/services/remote/SessionPrompt';
import type { Server } from '@/services/storage/serverSchema';

import { runFakeCommand, type FakeHost } from './fakeCommands';

export const FAKE_HOST_KEY = {
  keyType: 'ssh-ed25519',
  fingerprint: 'SHA256:uNiVztksCsDhcc0u9e8BujQXVUpKZIDTMczCvj3tD2s',
};

/** Every fake host refuses this password. */
export const REFUSED_PASSWORD = 'wrong';

export function isFakeHost(host: string): boolean {
  return host.endsWith('.test');
}

/**
 * A RemoteSession without a network. `hang.test` times out, `refuse.test` refuses the sign-in, `drop.test` loses the
 * connection during the first command, and `hostkey.test` checks its host key. Any other host, such as `demo.test`,
 * connects at once. fakeCommands.ts lists the canned commands; `[Threading.Thread]::Sleep` also ignores `interrupt`.
 */
export class FakeRemoteSession extends EventEmitter<RemoteSessionEvents> implements RemoteSession {
  queries: SessionQueries | null = null;
  /** The arguments of `connect`, `run` and `runScript`, for assertions. */
  connection: { server: Server; secret: string; jumpHosts: JumpHost[] } | null = null;
  hasSentSecret = false;
  readonly commands: string[] = [];
  readonly scripts: ScriptRun[] = [];

  private state: SessionState = 'idle';
  private abortPendingWait: (() => void) | null = null;
  private isInterruptible = true;

  constructor(private readonly connectDelayMs = 0) {
    super();
  }

  async connect(
    server: Server,
    secret: string,
    jumpHosts: JumpHost[] = [],
    guard?: SignInGuard,
  ): Promise<ConnectionDetails> {
    this.connection = { server, secret, jumpHosts };
    this.setState('connecting');
    try {
      await this.sleep(server.host === 'hang.test' ? CONNECT_TIMEOUT_MS : this.connectDelayMs);
      if (server.host === 'hang.test') throw new SessionError({ kind: 'timeout' });
      if (server.host === 'hostkey.test') await this.verifyHostKey(server);
      await guard?.beforeSignIn({ server, secret });
      if (this.isClosed()) throw new SessionError({ kind: 'cancelled' });
      this.hasSentSecret = true;
      if (server.host === 'refuse.test' || secret === REFUSED_PASSWORD) {
        throw new SessionError({ kind: 'signInRefused' });
      }
    } catch (error) {
      if (error instanceof SessionError && this.state === 'connecting') this.setState('failed', error.failure);
      throw error;
    }
    this.setState('connected');
    return { powerShellVersion: '7.6.1', startMethod: server.protocol === 'ssh' ? 'subsystem' : undefined };
  }

  run(command: string): Promise<CommandResult> {
    this.commands.push(command);
    return this.execute(command);
  }

  runScript(script: ScriptRun): Promise<CommandResult> {
    this.scripts.push(script);
    return this.execute(script.body);
  }

  interrupt(): void {
    if (this.state === 'running' && this.isInterruptible) this.abortPendingWait?.();
  }

  checkConnection(): void {
    if (this.connection?.server.host === 'drop.test') this.dropConnection();
  }

  close(): Promise<void> {
    this.endSession();
    return Promise.resolve();
  }

  dropConnection(): void {
    this.endSession({ kind: 'connectionLost' });
  }

  private endSession(failure?: SessionFailure): void {
    if (this.state === 'closed' || this.state === 'failed') return;
    this.setState('closed', failure);
    this.abortPendingWait?.();
  }

  private async verifyHostKey({ id, host, trustedHostKey }: Server): Promise<void> {
    if (trustedHostKey?.fingerprint === FAKE_HOST_KEY.fingerprint) return;
    if (trustedHostKey) {
      throw new SessionError({ kind: 'hostKeyChanged', trustedKey: trustedHostKey, offeredKey: FAKE_HOST_KEY });
    }
    const isTrusted = await this.ask<boolean>((respond) => ({ kind: 'hostKey', host, ...FAKE_HOST_KEY, respond }));
    if (!isTrusted) throw new SessionError({ kind: 'cancelled' });
    this.emit('hostKeyTrusted', id, { ...FAKE_HOST_KEY, trustedAt: new Date().toISOString() });
  }

  private async execute(command: string): Promise<CommandResult> {
    if (this.state !== 'connected') throw new Error(`run requires state connected, but state is ${this.state}`);
    this.setState('running');
    this.isInterruptible = !command.startsWith('[Threading.Thread]::Sleep');
    const result = await runFakeCommand(this.createHost(), this.isInterruptible ? command : 'Start-Sleep').catch(
      (): CommandResult => ({ status: 'cancelled' }),
    );
    if (this.connection?.server.host === 'drop.test') this.dropConnection();
    if (this.isClosed()) return { status: 'unknown' };
    this.setState('connected');
    return result;
  }

  private createHost(): FakeHost {
    return {
      emit: (name, ...values) => void (this as EventEmitter).emit(name, ...values),
      sleep: (durationMs) => this.sleep(durationMs),
      askFields: (caption, message, fields) =>
        this.ask<string[]>((respond) => ({ kind: 'fields', caption, message, fields, respond })),
      askChoice: (question) => this.ask<number>((respond) => ({ kind: 'choice', ...question, respond })),
    };
  }

  private sleep(durationMs: number): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(resolve, durationMs);
      this.abortPendingWait = () => {
        clearTimeout(timer);
        reject(new SessionError({ kind: 'cancelled' }));
      };
    });
  }

  private ask<Answer>(createPrompt: (respond: (answer: Answer | null) => void) => SessionPrompt): Promise<Answer> {
    return new Promise((resolve, reject) => {
      const abort = (): void => {
        this.emit('prompt', null);
        reject(new SessionError({ kind: 'cancelled' }));
      };
      this.abortPendingWait = abort;
      this.emit(
        'prompt',
        createPrompt((answer) => (answer === null ? abort() : resolve(answer))),
      );
    });
  }

  private isClosed(): boolean {
    return this.state === 'closed';
  }

  private setState(state: SessionState, failure?: SessionFailure): void {
    this.state = state;
    this.emit('state', state, failure);
  }
}
