import { EventEmitter } from 'eventemitter3';
import createLimiter from 'p-limit';

import { BLOCKED_COMMAND_NOTICE_MS, MAX_SCRIPT_BYTES } from '@/constants/limits';
import type { ByteStream } from '@/protocols/ByteStream';
import { createHashtable, createList, getMember, getText } from '@/protocols/psrp/clixml/ClixmlValue';
import type { HostCall } from '@/protocols/psrp/hostCalls';
import { formatByteCount } from '@/utils/formatByteCount';
import { getUtf8ByteLength } from '@/utils/getUtf8ByteLength';

import type { CommandResult, ConnectionDetails, QueryParameters, ScriptRun, SessionQueries } from '../RemoteSession';
import { SessionError } from '../SessionFailure';
import { CommandExecution } from './CommandExecution';
import type { SubmittedSource } from './findErrorPosition';
import type { PowerShellSessionEvents } from './PowerShellSessionEvents';
import { PsrpConnection } from './PsrpConnection';
import type { RsaKeyProvider } from './RsaKeyRepository';
import { describeScriptSource, runSavedScript } from './runSavedScript';
import { PREPARE_RUNSPACE_SCRIPT } from './scripts/prepareRunspaceScript';
import { RUN_QUERY_SCRIPT } from './scripts/runQueryScript';
import { WARM_UP_SCRIPT } from './scripts/warmUpScript';

const BLOCKED_COMMAND_NOTICE =
  'Not started yet: the server is still busy with a suggestion, table or overview. Wait, or disconnect to cancel both.\n';

/** Runs commands, scripts and queries, one at a time, in a PowerShell whose server mode is on `stream`. */
export class PowerShellSession extends EventEmitter<PowerShellSessionEvents> {
  private readonly connection: PsrpConnection;
  private readonly runExclusively = createLimiter(1);
  private readonly sessionQueries: SessionQueries = {
    runQuery: (...queryArguments) => this.runQuery(...queryArguments),
  };
  private hasOutputModule = true;
  /** The process id and computer name of the runspace that the session opened. */
  private originalRunspaceId: string | null = null;
  private enteredComputerName: string | null = null;
  private nextResultId = 1;
  private isQueryRunning = false;
  private commandController: AbortController | null = null;
  private execution: CommandExecution | null = null;

  constructor(stream: ByteStream, rsaKeyProvider: RsaKeyProvider) {
    super();
    this.connection = new PsrpConnection(stream, rsaKeyProvider, {
      onHostCall: (call) => this.handleHostCall(call),
      onForeignText: (text) => this.emit('info', text),
      onMessageTooLarge: () => this.execution?.output.handleMessageTooLarge(),
      onFailure: (failure) => {
        this.execution?.finishExecution();
        this.emit('close', failure);
      },
    });
  }

  get queries(): SessionQueries | null {
    return this.connection.isOpen && this.hasOutputModule ? this.sessionQueries : null;
  }

  /** Rejects with a SessionError, of the kind `powerShellDidNotStart` when the server closes the stream first. */
  async open(): Promise<Pick<ConnectionDetails, 'powerShellVersion'>> {
    const { powerShellVersion } = await this.connection.open();
    // The user can type while this runs. A lost connection is reported through the `close` event.
    this.runExclusively(async () => {
      await this.prepareRunspace();
      const isIdle = this.runExclusively.pendingCount === 0;
      if (isIdle && this.hasOutputModule) await this.connection.invokeScript(WARM_UP_SCRIPT);
    }).catch(() => undefined);
    return { powerShellVersion };
  }

  run(command: string): Promise<CommandResult> {
    const source = { text: command, wrapperFrameCount: 0 };
    return this.execute(source, (execution) => execution.runCommand({ text: command }, command));
  }

  runScript(script: ScriptRun): Promise<CommandResult> {
    return this.execute(describeScriptSource(script), (execution) => runSavedScript(script, execution));
  }

  interrupt(): void {
    this.commandController?.abort();
  }

  close(): Promise<void> {
    return this.connection.close();
  }

  private async execute(
    source: SubmittedSource,
    start: (execution: CommandExecution) => Promise<CommandResult>,
  ): Promise<CommandResult> {
    if (this.commandController) throw new Error('run and runScript require the previous command to have finished');
    if (source.text.trim() === '') return { status: 'ok' };
    if (getUtf8ByteLength(source.text) > MAX_SCRIPT_BYTES) {
      this.emit('error', `This is larger than ${formatByteCount(MAX_SCRIPT_BYTES)}, so it was not sent.\n`);
      return { status: 'error' };
    }

    const controller = new AbortController();
    this.commandController = controller;
    // The stop signal cannot end a query that is in a blocking .NET call, and the runspace runs one pipeline at a time.
    const noticeTimer = setTimeout(() => {
      if (this.isQueryRunning) this.emit('info', BLOCKED_COMMAND_NOTICE);
    }, BLOCKED_COMMAND_NOTICE_MS);
    try {
      return await new Promise<CommandResult>((resolve, reject) => {
        // A command that still waits behind a query has nothing to stop on the server.
        const cancelWhileQueued = (): void => resolve({ status: 'cancelled' });
        controller.signal.addEventListener('abort', cancelWhileQueued);
        this.runExclusively(async () => {
          if (controller.signal.aborted) return;
          controller.signal.removeEventListener('abort', cancelWhileQueued);
          resolve(await this.runExecution(source, controller, start));
        }).catch(reject);
      });
    } catch (error) {
      if (error instanceof SessionError) return { status: 'unknown' };
      throw error;
    } finally {
      clearTimeout(noticeTimer);
      this.commandController = null;
    }
  }

  private async runExecution(
    source: SubmittedSource,
    controller: AbortController,
    start: (execution: CommandExecution) => Promise<CommandResult>,
  ): Promise<CommandResult> {
    const { connection, hasOutputModule } = this;
    const isRunspacePushed = this.enteredComputerName !== null;
    const context = { connection, emitter: this, controller, resultId: this.nextResultId++ };
    const execution = new CommandExecution({ ...context, hasOutputModule, isRunspacePushed }, source);
    this.execution = execution;
    const result = await start(execution).finally(() => {
      this.execution = null;
      execution.finishExecution();
    });
    // An entered session can end at any time, and a command that reports no status may have removed the module.
    const { status } = execution.output;
    if (isRunspacePushed || !status || status.isRunspacePushed) await this.prepareRunspace().catch(() => undefined);
    return result;
  }

  /** Also detects that Enter-PSSession or Exit-PSSession changed the runspace that receives commands. */
  private async prepareRunspace(): Promise<void> {
    const { output } = await this.connection.invokeScript(PREPARE_RUNSPACE_SCRIPT);
    const [languageMode, processId, computerName = ''] = getText(output).split(',');
    const runspaceId = `${processId}@${computerName}`;
    const hadOutputModule = this.hasOutputModule;
    this.hasOutputModule = languageMode === 'FullLanguage';
    if (this.hasOutputModule !== hadOutputModule) this.emit('queriesChanged');
    this.originalRunspaceId ??= runspaceId;

    const enteredComputerName = runspaceId === this.originalRunspaceId ? null : computerName || 'remote session';
    if (enteredComputerName === this.enteredComputerName) return;
    this.enteredComputerName = enteredComputerName;
    this.emit('enteredComputer', enteredComputerName);
  }

  private async runQuery(script: string, parameters: QueryParameters = {}, signal?: AbortSignal): Promise<unknown> {
    const encodedParameters = createHashtable(
      Object.entries(parameters).map(([name, value]) => [name, Array.isArray(value) ? createList(value) : value]),
    );
    const resultPromise = this.runExclusively(() => {
      this.isQueryRunning = true;
      return this.connection
        .invokeScript(RUN_QUERY_SCRIPT, { PoshdeckQuery: script, PoshdeckParameters: encodedParameters }, signal)
        .finally(() => (this.isQueryRunning = false));
    });
    const { state, output, errorMessage } = await rejectOnAbort(resultPromise, signal);
    if (state === 'completed' && typeof output === 'string') return JSON.parse(output);
    const reason = getText(getMember(output, 'errorMessage')) || errorMessage;
    throw new Error(`The query returned no JSON string: ${reason ?? `its pipeline is ${state}`}`);
  }

  private handleHostCall(call: HostCall): void {
    if (this.execution) this.execution.handleHostCall(call);
    else if (call.expectsResponse) this.connection.respondToHostCall(call, { errorMessage: 'No command is running.' });
  }
}

function rejectOnAbort<Result>(promise: Promise<Result>, signal: AbortSignal | undefined): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = (): void => reject(new SessionError({ kind: 'cancelled' }));
    if (signal?.aborted) rejectAsCancelled();
    signal?.addEventListener('abort', rejectAsCancelled);
    void promise.then(resolve, reject).finally(() => signal?.removeEventListener('abort', rejectAsCancelled));
  });
}
