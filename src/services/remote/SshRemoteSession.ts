import { EventEmitter } from 'eventemitter3';

import { CONNECT_TIMEOUT_MS } from '@/constants/limits';
import type { ConnectStream } from '@/protocols/ByteStream';

import type { Server } from '../storage/serverSchema';
import type { PowerShellSession } from './powershell/PowerShellSession';
import { FORWARDED_EVENT_NAMES } from './powershell/PowerShellSessionEvents';
import type { RsaKeyProvider } from './powershell/RsaKeyRepository';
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
} from './RemoteSession';
import { SessionError, type SessionFailure } from './SessionFailure';
import type { SessionPrompt } from './SessionPrompt';
import { PausableTimeout } from './ssh/PausableTimeout';
import { SshRoute } from './ssh/SshRoute';
import { startPowerShell } from './ssh/startPowerShell';
import { toSessionFailure } from './ssh/toSessionFailure';

export interface SshSessionOptions {
  connectStream: ConnectStream;
  rsaKeyProvider: RsaKeyProvider;
  connectTimeoutMs?: number;
  keepaliveIntervalMs?: number;
}

const POWERSHELL_TIMEOUT: SessionFailure = {
  kind: 'timeout',
  detail:
    'You signed in, but PowerShell did not answer. If this repeats, check that the powershell subsystem in sshd_config runs pwsh -sshs.',
};

/** PowerShell remoting over SSH, directly or through jump hosts. */
export class SshRemoteSession extends EventEmitter<RemoteSessionEvents> implements RemoteSession {
  private state: SessionState = 'idle';
  private failure: SessionFailure | undefined;
  private route: SshRoute | null = null;
  private powerShell: PowerShellSession | null = null;
  private connectTimeout: PausableTimeout | null = null;
  private isSignInPromptOpen = false;

  constructor(private readonly options: SshSessionOptions) {
    super();
  }

  get queries(): SessionQueries | null {
    return this.hasEnded() ? null : (this.powerShell?.queries ?? null);
  }

  async connect(
    server: Server,
    secret: string,
    jumpHosts: JumpHost[] = [],
    guard?: SignInGuard,
  ): Promise<ConnectionDetails> {
    this.assertState('connect', 'idle');
    const { connectTimeoutMs = CONNECT_TIMEOUT_MS, rsaKeyProvider } = this.options;
    let isSignedIn = false;
    const timeout = new PausableTimeout(connectTimeoutMs, () =>
      this.fail(isSignedIn ? POWERSHELL_TIMEOUT : route.locateFailure({ kind: 'timeout' })),
    );
    const route = new SshRoute({ server, secret }, jumpHosts, {
      ...this.options,
      askUser: (createPrompt) => timeout.pauseDuring(this.askUser(createPrompt)),
      guard: guard && {
        beforeSignIn: (hop) => timeout.pauseDuring(guard.beforeSignIn(hop)),
        afterSignIn: () => guard.afterSignIn(),
      },
      onBanner: (text) => this.emit('info', text),
      onHostKeyTrusted: (serverId, hostKey) => this.emit('hostKeyTrusted', serverId, hostKey),
    });
    this.connectTimeout = timeout;
    this.route = route;
    this.setState('connecting');

    try {
      const connection = await route.connect();
      isSignedIn = true;
      const { powerShell, details } = await startPowerShell(connection, {
        rememberedMethod: server.startMethod,
        rsaKeyProvider,
        onInfo: (text) => this.emit('info', text),
        onClose: (failure) => this.fail(route.failure ?? failure),
      });
      this.assertState('finish connecting', 'connecting');
      timeout.cancel();
      this.attachPowerShell(powerShell);
      this.setState('connected');
      return details;
    } catch (cause) {
      this.fail(route.failure ?? toSessionFailure(cause));
      // A connection that completed while the session was ending has not been closed yet.
      route.close();
      throw new SessionError(this.failure ?? { kind: 'cancelled' }, { cause });
    }
  }

  run(command: string): Promise<CommandResult> {
    return this.runExclusively((powerShell) => powerShell.run(command));
  }

  runScript(script: ScriptRun): Promise<CommandResult> {
    return this.runExclusively((powerShell) => powerShell.runScript(script));
  }

  interrupt(): void {
    if (this.state === 'running') this.powerShell?.interrupt();
  }

  checkConnection(): void {
    this.route?.probe();
  }

  async close(): Promise<void> {
    if (this.hasEnded()) return;
    this.end('closed');
    try {
      await this.powerShell?.close();
    } finally {
      this.route?.close();
    }
  }

  private attachPowerShell(powerShell: PowerShellSession): void {
    this.powerShell = powerShell;
    for (const name of FORWARDED_EVENT_NAMES) {
      // startPowerShell already forwards `info`.
      if (name === 'info') continue;
      powerShell.on(name, (...values: Parameters<RemoteSessionEvents[typeof name]>) => this.emit(name, ...values));
    }
  }

  private async runExclusively(run: (powerShell: PowerShellSession) => Promise<CommandResult>): Promise<CommandResult> {
    this.assertState('run', 'connected');
    if (!this.powerShell) throw new Error('powerShell is null in the state connected');
    this.setState('running');
    try {
      return await run(this.powerShell);
    } finally {
      if (!this.hasEnded()) this.setState('connected');
    }
  }

  private askUser<Answer>(createPrompt: (respond: (answer: Answer) => void) => SessionPrompt): Promise<Answer> {
    return new Promise((resolve) => {
      let isAnswered = false;
      const prompt = createPrompt((answer) => {
        if (isAnswered || this.hasEnded()) return;
        isAnswered = true;
        this.withdrawSignInPrompt();
        resolve(answer);
      });
      this.isSignInPromptOpen = true;
      this.emit('prompt', prompt);
    });
  }

  private withdrawSignInPrompt(): void {
    if (!this.isSignInPromptOpen) return;
    this.isSignInPromptOpen = false;
    this.emit('prompt', null);
  }

  private fail(failure: SessionFailure): void {
    if (this.hasEnded()) return;
    this.end(this.state === 'connecting' ? 'failed' : 'closed', failure);
    this.route?.close();
  }

  private end(state: 'failed' | 'closed', failure?: SessionFailure): void {
    this.failure = failure;
    this.connectTimeout?.cancel();
    this.withdrawSignInPrompt();
    this.setState(state);
  }

  private hasEnded(): boolean {
    return this.state === 'failed' || this.state === 'closed';
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.emit('state', state, this.failure);
  }

  private assertState(action: string, expectedState: SessionState): void {
    if (this.state !== expectedState) {
      throw new Error(`Cannot ${action} in the state ${this.state}; expected ${expectedState}`);
    }
  }
}
