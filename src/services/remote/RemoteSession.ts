import type { CommandArgument } from '@/powershell/CommandArgument';

import type { EventEmitter } from 'eventemitter3';

import type { ScriptEncoding } from '../storage/scriptSchema';
import type { Server, StartMethod, TrustedHostKey } from '../storage/serverSchema';
import type { SessionFailure } from './SessionFailure';
import type { SessionPrompt } from './SessionPrompt';

export type SessionState = 'idle' | 'connecting' | 'connected' | 'running' | 'failed' | 'closed';

export interface JumpHost {
  server: Server;
  secret: string;
}

/** Lets connections that share a password take turns. */
export interface SignInGuard {
  /** Awaited once the hop has answered and is trusted, before its secret is sent. Rejects with a SessionError. */
  beforeSignIn(hop: JumpHost): Promise<void>;
  /** The hop accepted the secret. It may be omitted for the last hop. */
  afterSignIn(): void;
}

export interface ConnectionDetails {
  /** Such as `7.6.1`. */
  powerShellVersion?: string;
  startMethod?: StartMethod;
}

export interface CommandResult {
  /** `unknown` means that the connection ended, or that the transport cannot observe the result. */
  status: 'ok' | 'error' | 'cancelled' | 'unknown';
  /** A non-zero code from `exit` or a native program. */
  exitCode?: number;
  /** The one-based position, in the submitted text, of the syntax error or the first runtime error. */
  errorPosition?: { line: number; column: number };
  /** Present when the server retains objects that the command returned. */
  capturedObjects?: { resultId: number; objectCount: number };
}

export type ScriptArgument = CommandArgument;

export interface ScriptRun {
  name: string;
  body: string;
  /** Keyed by parameter name, without the dash. */
  parameters: Record<string, ScriptArgument>;
  /** The encoding of the file that `body` came from. A signed script is copied to the server in it. */
  encoding?: ScriptEncoding;
  /** Whether `body` is only a part of the script, padded to keep its line numbers. */
  isSelection?: boolean;
}

export interface ProgressUpdate {
  activityId: number;
  activity: string;
  statusDescription: string;
  /** `null` when the activity reports no percentage. */
  percentComplete: number | null;
  isCompleted: boolean;
}

/**
 * Text events arrive in execution order. Their text may hold several lines and ANSI colour sequences. Every complete
 * line ends in `\n`, and text after the last `\n` is continued by the next event.
 */
export interface RemoteSessionEvents {
  /** `failure` accompanies `failed`, and `closed` unless `close()` caused it. */
  state: (state: SessionState, failure?: SessionFailure) => void;
  stdout: (text: string) => void;
  warning: (text: string) => void;
  error: (text: string) => void;
  /** Text from outside PowerShell, such as a login banner. */
  info: (text: string) => void;
  progress: (update: ProgressUpdate) => void;
  /** The command called `Clear-Host`. */
  clear: () => void;
  /** The computer that `Enter-PSSession` entered, or `null` after `Exit-PSSession`. */
  enteredComputer: (computerName: string | null) => void;
  /** `queries` became null or available because the language mode differs. */
  queriesChanged: () => void;
  /** A question for the user. `null` withdraws the open one. */
  prompt: (prompt: SessionPrompt | null) => void;
  /** The user trusted the key of the server or of a jump host. Emitted before authentication. */
  hostKeyTrusted: (serverId: string, hostKey: TrustedHostKey) => void;
}

export type QueryParameters = Record<string, string | number | boolean | string[]>;

/** Runs the app's own read-only scripts. A query emits no event and changes no state, status or variable. */
export interface SessionQueries {
  /**
   * `script` has a `param()` block and writes one JSON string, which is returned parsed. A query waits behind a
   * running command. It rejects when the script fails or `signal` aborts.
   */
  runQuery(script: string, parameters?: QueryParameters, signal?: AbortSignal): Promise<unknown>;
}

/** One connection to one server. A session connects once; reconnecting creates another. */
export interface RemoteSession extends Pick<EventEmitter<RemoteSessionEvents>, 'on' | 'off'> {
  /** `null` while not connected, and where the transport or the language mode does not allow queries. */
  readonly queries: SessionQueries | null;
  /** Rejects with a SessionError. `jumpHosts` is ordered from the phone to the server. */
  connect(server: Server, secret: string, jumpHosts?: JumpHost[], guard?: SignInGuard): Promise<ConnectionDetails>;
  /** Requires the state `connected`. Resolves after the last output event, also when the connection drops. */
  run(command: string): Promise<CommandResult>;
  /** Like `run`, with a syntax check first, a scope of its own and bound parameters. */
  runScript(script: ScriptRun): Promise<CommandResult>;
  interrupt(): void;
  /** Probes the connection now, and moves to `closed` if it is gone. */
  checkConnection(): void;
  /** Also cancels a pending `connect`. */
  close(): Promise<void>;
}
