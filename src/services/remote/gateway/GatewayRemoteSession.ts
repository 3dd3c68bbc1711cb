import { EventEmitter } from 'eventemitter3';

import { CONNECT_TIMEOUT_MS } from '@/constants/limits';

import { DEFAULT_COMPUTER_NAME } from '../../servers/serverFormValues';
import type { Server } from '../../storage/serverSchema';
import type {
  CommandResult,
  ConnectionDetails,
  JumpHost,
  RemoteSession,
  RemoteSessionEvents,
  ScriptRun,
  SessionState,
  SignInGuard,
} from '../RemoteSession';
import { usesFileFeatures } from '../powershell/temporaryScriptFile';
import { SessionError, type SessionFailure } from '../SessionFailure';
import { checkSourceSize, checkStandaloneScript } from './checkSource';
import { isConsolePage } from './classifyGatewayReply';
import { isPromptedArgument, composeScriptCall, composeSingleLine, composeStandaloneScriptCall } from './composeInput';
import { getGatewayUrl } from './gatewayAddress';
import { GatewayConsole } from './GatewayConsole';
import type { GatewayBrowser } from './GatewayPage';
import { PageDriver } from './PageDriver';
import { signIn } from './signIn';

export interface GatewayTimeouts {
  connectTimeoutMs: number;
  /** For each step of the self-test, for the start of a command, for Stop and for a reachability check. */
  replyTimeoutMs: number;
  /** For each of the two ways to sign out. */
  signOutTimeoutMs: number;
  reachabilityIntervalMs: number;
}

const DEFAULT_TIMEOUTS: GatewayTimeouts = {
  connectTimeoutMs: CONNECT_TIMEOUT_MS,
  replyTimeoutMs: 10_000,
  signOutTimeoutMs: 3000,
  reachabilityIntervalMs: 15_000,
};

const SESSION_ENDED: SessionFailure = {
  kind: 'endedByServer',
  detail: 'The gateway signed you out, which it also does after 20 idle minutes. Your output is kept.',
};
const UNCONFIRMED_MESSAGE = 'The gateway did not confirm this. Check its page before you run anything else.\n';
const NO_FIELD_MESSAGE = 'Tap the command box on the gateway’s page, then try again.';

/** A session through Windows PowerShell Web Access, whose console protocol is not public: it drives the page. */
export class GatewayRemoteSession extends EventEmitter<RemoteSessionEvents> implements RemoteSession {
  readonly queries = null;
  private readonly timeouts: GatewayTimeouts;
  private state: SessionState = 'idle';
  private driver: PageDriver | null = null;
  /** `null` unless the self-test passed. */
  private console: GatewayConsole | null = null;
  private isSignedIn = false;
  private lastRun: Promise<CommandResult> | null = null;
  private closing: Promise<void> | null = null;

  constructor(
    private readonly browser: GatewayBrowser,
    timeouts: Partial<GatewayTimeouts> = {},
  ) {
    super();
    this.timeouts = { ...DEFAULT_TIMEOUTS, ...timeouts };
  }

  async connect(
    server: Server,
    secret: string,
    _jumpHosts?: JumpHost[],
    guard?: SignInGuard,
  ): Promise<ConnectionDetails> {
    this.requireState('connect', 'idle');
    this.setState('connecting');
    try {
      const driver = new PageDriver(this.browser, server.id, getGatewayUrl(server));
      this.driver = driver;
      const { username, computerName, configurationName } = server;
      await signIn(
        driver,
        { username, password: secret, computerName: computerName || DEFAULT_COMPUTER_NAME, configurationName },
        this.timeouts.connectTimeoutMs,
        guard && (() => guard.beforeSignIn({ server, secret })),
      );
      guard?.afterSignIn();
      this.isSignedIn = true;
      await this.openConsole(driver);
      this.setState('connected');
      return {};
    } catch (error) {
      const failure: SessionFailure = error instanceof SessionError ? error.failure : { kind: 'unreachable' };
      if (!this.closing) this.end('failed', failure);
      throw new SessionError(failure, { cause: error });
    }
  }

  async run(command: string): Promise<CommandResult> {
    this.requireState('run', 'connected');
    const refusal = checkSourceSize(command);
    return refusal ? this.refuseRun(refusal) : this.runSource(command);
  }

  async runScript(script: ScriptRun): Promise<CommandResult> {
    this.requireState('runScript', 'connected');
    const refusal = checkSourceSize(script.body) ?? (this.console ? null : checkStandaloneScript(script.body));
    if (refusal) return this.refuseRun(refusal);
    if (!this.console) return this.runSource(composeStandaloneScriptCall(script));

    if (Object.values(script.parameters).some(isPromptedArgument)) this.driver?.setPresentation('revealed');
    return this.runSource(composeScriptCall(script), usesFileFeatures(script.body));
  }

  interrupt(): void {
    if (this.state === 'running') this.console?.interrupt();
  }

  checkConnection(): void {
    void this.closeIfUnreachable();
  }

  close(): Promise<void> {
    this.closing ??= this.signOut().then(() => this.end('closed'));
    return this.closing;
  }

  private async openConsole(driver: PageDriver): Promise<void> {
    let failure: SessionFailure | undefined;
    const handleEnd = (cause: SessionFailure): void => {
      failure = cause;
      if (this.closing || this.state === 'connecting') driver.close();
      else this.end('closed', cause);
    };
    // A reloaded console page has lost the agent's state, and may belong to another session.
    driver.on('reply', ({ fileName }) =>
      handleEnd(isConsolePage(fileName) ? { kind: 'connectionLost' } : SESSION_ENDED),
    );
    driver.on('failure', () => handleEnd({ kind: 'connectionLost' }));
    driver.setPresentation('hidden');

    const gatewayConsole = new GatewayConsole(driver, this.timeouts.replyTimeoutMs);
    const hasPassed = await gatewayConsole.runSelfTest();
    if (this.closing) throw new SessionError({ kind: 'cancelled' });
    if (failure) throw new SessionError(failure);
    if (hasPassed) this.console = gatewayConsole;
    else driver.setPresentation('console');
  }

  private refuseRun(message: string): CommandResult {
    this.emit('error', `${message}\n`);
    return { status: 'error' };
  }

  private async runSource(source: string, hasTemporaryFile = false): Promise<CommandResult> {
    this.setState('running');
    this.lastRun = this.console
      ? this.runInConsole(this.console, source, hasTemporaryFile)
      : this.insertIntoPage(source);
    const result = await this.lastRun;
    if (this.state === 'running' && !this.closing) this.setState('connected');
    return result;
  }

  private async runInConsole(
    gatewayConsole: GatewayConsole,
    source: string,
    hasTemporaryFile: boolean,
  ): Promise<CommandResult> {
    const timer = setInterval(() => this.checkConnection(), this.timeouts.reachabilityIntervalMs);
    const result = await gatewayConsole.run(source, (stream, text) => this.emit(stream, text));
    // Stop can interrupt the removal of the file. Any later command completes it.
    if (hasTemporaryFile && result.status === 'cancelled') await gatewayConsole.run('$null', () => undefined);
    clearInterval(timer);
    if (result.status === 'unknown' && !this.closing) await this.closeIfUnreachable();
    if (this.state === 'running' && !this.closing) {
      if (result.status === 'unknown') this.emit('info', UNCONFIRMED_MESSAGE);
      this.driver?.setPresentation(result.status === 'unknown' ? 'revealed' : 'hidden');
    }
    return result;
  }

  /** The user submits the text on the page, so the app never learns the result. */
  private async insertIntoPage(source: string): Promise<CommandResult> {
    const reply = this.driver?.waitForMessage('inserted', this.timeouts.replyTimeoutMs);
    this.driver?.callAgent('insertText', source, composeSingleLine(source));
    return (await reply)?.isInserted ? { status: 'unknown' } : this.refuseRun(NO_FIELD_MESSAGE);
  }

  /** It takes two failed checks, because the first request after the app resumes can fail on a working network. */
  private async closeIfUnreachable(): Promise<void> {
    const { driver } = this;
    if (!driver || !this.isSignedIn || this.state === 'connecting') return;
    for (let attemptCount = 0; attemptCount < 2; attemptCount++) {
      const reply = driver.waitForMessage('reachability', this.timeouts.replyTimeoutMs);
      driver.callAgent('checkReachability', driver.url);
      if ((await reply)?.isReachable) return;
    }
    if (!this.closing) this.end('closed', { kind: 'connectionLost' });
  }

  /** An abandoned session would hold one of the user's three until the gateway's idle timeout. */
  private async signOut(): Promise<void> {
    const { driver, console: gatewayConsole } = this;
    if (!driver || !this.isSignedIn || driver.isClosed) return;

    if (gatewayConsole) {
      gatewayConsole.interrupt();
      const lastResult = await Promise.race([this.lastRun, driver.waitForClose(this.timeouts.signOutTimeoutMs)]);
      // After an unconfirmed command the page may be at a prompt, which would take `exit` as its answer.
      if (!this.lastRun || (lastResult && lastResult.status !== 'unknown')) {
        driver.callAgent('submitLine', 'exit', null);
        await driver.waitForClose(this.timeouts.signOutTimeoutMs);
      }
    }
    driver.callAgent('clickSignOut');
    await driver.waitForClose(this.timeouts.signOutTimeoutMs);
  }

  private end(state: 'failed' | 'closed', failure?: SessionFailure): void {
    this.driver?.close();
    if (this.state !== 'failed' && this.state !== 'closed') this.setState(state, failure);
  }

  private setState(state: SessionState, failure?: SessionFailure): void {
    this.state = state;
    this.emit('state', state, failure);
  }

  private requireState(action: string, expectedState: SessionState): void {
    if (this.state !== expectedState || this.closing) {
      throw new Error(
        `${action} requires state ${expectedState}, but state is ${this.closing ? 'closed' : this.state}`,
      );
    }
  }
}
