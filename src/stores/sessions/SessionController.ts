import { OUTPUT_FLUSH_INTERVAL_MS } from '@/constants/limits';
import type { CommandResult, RemoteSession, SessionQueries } from '@/services/remote/RemoteSession';
import { SessionError, type SessionFailure } from '@/services/remote/SessionFailure';
import type { Server } from '@/services/storage/serverSchema';

import type { HistoryStore } from '../historyStore';
import type { PromptsStore } from '../promptsStore';
import type { ServersStore } from '../serversStore';
import { OutputBuffer } from './OutputBuffer';
import type { ConnectionGuard } from './PasswordGate';
import type { CommandBlock, SessionOutput } from './SessionOutput';
import { IDLE_SESSION, isSessionOpen, reduceSession, type Session, type SessionEvent } from './sessionReducer';
import type { SignInBatch } from './SignInBatch';
import type { SignIn, SignInResolver } from './SignInResolver';

export interface SessionControllerOptions {
  createSession: (server: Server) => RemoteSession;
  servers: ServersStore;
  history: HistoryStore;
  prompts: PromptsStore;
  signIns: SignInResolver;
  isOnline: () => boolean;
  /** Receives a storage failure that must not end the connection or the command. */
  onStorageError: (error: unknown) => void;
  onSessionChange: (session: Session) => void;
  onOutputChange: (output: SessionOutput) => void;
}

/** Drives the connections to one server. The output outlives each connection. */
export class SessionController {
  private session = IDLE_SESSION;
  private remote: RemoteSession | null = null;
  private pendingConnect: { abortController: AbortController; result: Promise<Session> } | null = null;
  private pendingClose = Promise.resolve();
  private isCommandPending = false;
  private readonly buffer = new OutputBuffer();
  private flushTimer: ReturnType<typeof setTimeout> | null = null;

  constructor(private readonly options: SessionControllerOptions) {}

  get queries(): SessionQueries | null {
    return this.remote?.queries ?? null;
  }

  get canRun(): boolean {
    return this.session.state === 'connected' && !this.isCommandPending;
  }

  connect(server: Server, batch?: SignInBatch): Promise<Session> {
    if (isSessionOpen(this.session.state)) return Promise.resolve(this.session);
    if (this.session.state !== 'connecting' || !this.pendingConnect) {
      const abortController = new AbortController();
      this.pendingConnect = { abortController, result: this.attemptConnection(server, abortController.signal, batch) };
    }
    return this.pendingConnect.result;
  }

  /** Requires `canRun`. */
  async runBlock(
    serverId: string,
    request: Pick<CommandBlock, 'command' | 'script'>,
    execute: (remote: RemoteSession) => Promise<CommandResult>,
  ): Promise<{ blockId: number; result: CommandResult }> {
    const { remote } = this;
    if (!remote || !this.canRun) throw new Error(`runBlock requires state connected, not ${this.session.state}`);
    const { history, onStorageError } = this.options;
    this.isCommandPending = true;
    const blockId = this.buffer.startBlock(request);
    this.dispatch({ type: 'commandStarted' });
    const pendingResult = execute(remote).catch((): CommandResult => ({ status: 'unknown' }));
    this.flushOutput();
    const pendingEntryId = history.getState().recordCommand(serverId, request.command, request.script);
    const pendingHistory = Promise.all([pendingEntryId, pendingResult])
      .then(([entryId, result]) => history.getState().recordResult(serverId, entryId, result))
      .catch(onStorageError);

    const result = await pendingResult;
    this.isCommandPending = false;
    this.buffer.finishBlock(result);
    this.flushOutput();
    if (result.capturedObjects) this.dispatch({ type: 'resultRetained', blockId });
    this.dispatch({ type: 'commandFinished' });
    await pendingHistory;
    return { blockId, result };
  }

  interrupt(): void {
    if (this.session.state !== 'running') return;
    this.dispatch({ type: 'interruptRequested', at: Date.now() });
    this.remote?.interrupt();
  }

  checkConnection(): void {
    if (isSessionOpen(this.session.state)) this.remote?.checkConnection();
  }

  disconnect(): Promise<void> {
    this.pendingConnect?.abortController.abort();
    this.dispatch({ type: 'connectionEnded' });
    return this.closeRemote();
  }

  clearOutput(): void {
    this.buffer.clearLines();
    this.flushOutput();
  }

  private async attemptConnection(server: Server, signal: AbortSignal, batch?: SignInBatch): Promise<Session> {
    const { isOnline, signIns, servers, onStorageError } = this.options;
    this.dispatch({ type: 'connectStarted' });
    let route: SignIn[] = [];
    let guard: ConnectionGuard | undefined;
    try {
      if (!isOnline()) throw new SessionError({ kind: 'offline' });
      const jumpHosts = await signIns.resolveJumpHosts(server, signal, batch);
      const signIn = await signIns.resolveSignIn(server, signal, batch);
      route = [...jumpHosts, signIn];
      // A gateway counts a connection against the user's limit until it has signed out.
      await this.closeRemote();
      if (signal.aborted) return IDLE_SESSION;
      guard = batch?.gate.createGuard(route);
      const details = await this.createRemote(server).connect(server, signIn.secret, jumpHosts, guard);
      guard?.finish();
      if (signal.aborted) return IDLE_SESSION;

      this.dispatch({ type: 'connectSucceeded', powerShellVersion: details.powerShellVersion });
      for (const hop of route) await signIns.recordSuccess(hop).catch(onStorageError);
      const changes = { lastConnectedAt: new Date().toISOString(), startMethod: details.startMethod };
      await servers.getState().updateServer(server.id, changes).catch(onStorageError);
    } catch (error) {
      const failure: SessionFailure = error instanceof SessionError ? error.failure : { kind: 'protocolError' };
      guard?.finish(failure);
      if (signal.aborted) return IDLE_SESSION;
      const failedHop = route.find((hop) => hop.server.id === (failure.jumpServer ?? server).id);
      const wasRefused = failure.kind === 'passwordWithheld' ? failure.wasRefused : failure.kind === 'signInRefused';
      if (wasRefused && failedHop) signIns.recordRefusal(failedHop, batch);
      this.dispatch({ type: 'connectFailed', failure });
    }
    return this.session;
  }

  private createRemote(server: Server): RemoteSession {
    const { createSession, prompts, servers, onStorageError } = this.options;
    const remote = createSession(server);
    this.remote = remote;
    prompts.getState().forwardPrompts(remote, server.name);
    for (const kind of ['stdout', 'warning', 'error', 'info'] as const) {
      remote.on(kind, (text) => {
        this.buffer.appendText(kind, text);
        this.scheduleFlush();
      });
    }
    remote.on('progress', (update) => {
      this.buffer.updateProgress(update);
      this.scheduleFlush();
    });
    remote.on('clear', () => {
      this.buffer.clearLines();
      this.scheduleFlush();
    });
    remote.on('enteredComputer', (computerName) => this.dispatch({ type: 'computerEntered', computerName }));
    // The session itself is unchanged. Publishing it makes the subscribers read `queries` again.
    remote.on('queriesChanged', () => this.options.onSessionChange(this.session));
    remote.on('hostKeyTrusted', (serverId, trustedHostKey) => {
      servers.getState().updateServer(serverId, { trustedHostKey }).catch(onStorageError);
    });
    remote.on('state', (state, failure) => {
      // While connecting, the rejection of `connect` reports the failure.
      const hasEnded = (state === 'closed' || state === 'failed') && isSessionOpen(this.session.state);
      if (hasEnded && remote === this.remote) this.dispatch({ type: 'connectionEnded', failure });
    });
    return remote;
  }

  private closeRemote(): Promise<void> {
    const { remote } = this;
    this.remote = null;
    // The connection is abandoned either way, so a failed goodbye changes nothing for the user.
    if (remote) this.pendingClose = remote.close().catch(() => undefined);
    return this.pendingClose;
  }

  private dispatch(event: SessionEvent): void {
    const session = reduceSession(this.session, event);
    if (session === this.session) return;
    this.session = session;
    this.options.onSessionChange(session);
  }

  private scheduleFlush(): void {
    this.flushTimer ??= setTimeout(() => this.flushOutput(), OUTPUT_FLUSH_INTERVAL_MS);
  }

  private flushOutput(): void {
    if (this.flushTimer !== null) clearTimeout(this.flushTimer);
    this.flushTimer = null;
    this.options.onOutputChange(this.buffer.createSnapshot());
  }
}
