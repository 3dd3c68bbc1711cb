import type { PipelineCommand } from '@/protocols/psrp/clientMessages';
import { getText, type ClixmlValue } from '@/protocols/psrp/clixml/ClixmlValue';
import type { HostCall } from '@/protocols/psrp/hostCalls';
import type { PipelineResult } from '@/protocols/psrp/Pipeline';

import type { CommandResult } from '../RemoteSession';
import { CommandOutput, parseStatusRecord } from './CommandOutput';
import { describeHostPrompt, type HostPrompt } from './describeHostPrompt';
import type { SubmittedSource } from './findErrorPosition';
import type { SessionEmitter } from './PowerShellSessionEvents';
import type { EncodeSecureString, PsrpConnection } from './PsrpConnection';
import { READ_STATUS_SCRIPT } from './scripts/readStatusScript';

export interface ExecutionContext {
  connection: PsrpConnection;
  emitter: SessionEmitter;
  /** Aborted by Stop and by a cancelled prompt. */
  controller: AbortController;
  resultId: number;
  /** False in Constrained Language Mode. */
  hasOutputModule: boolean;
  /** True after Enter-PSSession. The server then fails a second pipeline instead of queueing it. */
  isRunspacePushed: boolean;
}

const KEY_EXCHANGE_ACTIVITY = {
  activityId: -1,
  activity: 'Encrypting your entry',
  statusDescription: 'The first time can take a while.',
  percentComplete: null,
};

/** These write straight to the host, where their text would overtake a batch. */
const DIRECT_HOST_WRITE_PATTERN = /WhatIf|Out-Host|Out-Default|\$Host\.UI\.Write/i;

/** One command or script, from its pipeline to its result. */
export class CommandExecution {
  readonly output: CommandOutput;
  private openPrompt: HostPrompt | null = null;

  constructor(
    readonly context: ExecutionContext,
    private readonly source: SubmittedSource,
  ) {
    this.output = new CommandOutput(context.emitter, source);
    context.controller.signal.addEventListener('abort', () => this.withdrawPrompt());
  }

  /** The command is never wrapped in `try`, which would make statement-terminating errors end it. */
  async runCommand(command: PipelineCommand, historyText: string): Promise<CommandResult> {
    if (this.context.controller.signal.aborted) return { status: 'cancelled' };
    const result = this.context.hasOutputModule
      ? await this.runWithOutputModule(command, historyText)
      : await this.runPlainPipeline(command, historyText);
    this.output.releaseDeferredRecords();
    if (result.errorMessage && !this.output.hasTerminatingError) this.output.reportError(result.errorMessage);
    return this.createResult(result);
  }

  /** Returns `null` when the command is cancelled during the key exchange. */
  async getSecureStringEncoder(): Promise<EncodeSecureString | null> {
    const { connection, controller, emitter } = this.context;
    if (controller.signal.aborted) return null;
    if (!connection.requiresSessionKey) return connection.getSecureStringEncoder();
    emitter.emit('progress', { ...KEY_EXCHANGE_ACTIVITY, isCompleted: false });
    try {
      return await Promise.race([
        connection.getSecureStringEncoder(),
        new Promise<null>((resolve) => controller.signal.addEventListener('abort', () => resolve(null))),
      ]);
    } finally {
      emitter.emit('progress', { ...KEY_EXCHANGE_ACTIVITY, isCompleted: true });
    }
  }

  handleHostCall(call: HostCall): void {
    if (!call.expectsResponse) return this.output.handleHostCall(call);
    // The stop signal on its way releases the script.
    if (this.context.controller.signal.aborted) return;
    const prompt = describeHostPrompt(call);
    if (prompt) return this.showPrompt(call, prompt);
    this.context.connection.respondToHostCall(call, { errorMessage: 'This needs a terminal. Use Read-Host instead.' });
  }

  finishExecution(): void {
    this.withdrawPrompt();
    this.output.finishOutput();
  }

  private async runWithOutputModule(command: PipelineCommand, historyText: string): Promise<PipelineResult> {
    const { connection, controller, resultId, isRunspacePushed } = this.context;
    const parameters = {
      RunId: this.output.runId,
      ResultId: resultId,
      // An entered session does not forward what the batch worker writes after a pipeline has ended.
      AllowsBatches: !isRunspacePushed && !DIRECT_HOST_WRITE_PATTERN.test(this.source.text),
      RestoresStatus: this.source.text.includes('$?'),
      StartsTranscript: /Start-Transcript/i.test(this.source.text),
    };
    const commands: PipelineCommand[] = [
      { ...command, mergedStreams: 'all' },
      { text: 'Out-Poshdeck', isCommandName: true, parameters },
    ];
    const resultPromise = connection.invokePipeline({ commands, historyText }, controller.signal);

    // Queueing the completion behind the stop signal saves a round trip.
    let completionPromise: Promise<unknown> | undefined;
    const queueCompletion = (): void => {
      // A lost connection also rejects resultPromise.
      completionPromise = this.completeOutput('').catch(() => undefined);
    };
    if (!isRunspacePushed) controller.signal.addEventListener('abort', queueCompletion);
    const result = await resultPromise.finally(() => controller.signal.removeEventListener('abort', queueCompletion));

    if (completionPromise !== undefined) await completionPromise;
    else if (!this.output.status) await this.completeOutput(result.state === 'failed' ? this.source.text : '');
    return result;
  }

  private completeOutput(failedSource: string): Promise<PipelineResult> {
    const parameters = { RunId: this.output.runId, FailedSource: failedSource };
    const commands = [{ text: 'Complete-PoshdeckOutput', isCommandName: true, parameters }];
    return this.context.connection.invokePipeline({ commands });
  }

  private async runPlainPipeline(command: PipelineCommand, historyText: string): Promise<PipelineResult> {
    const { connection, controller } = this.context;
    const commands: PipelineCommand[] = [
      { ...command, mergedStreams: 'error' },
      { text: 'Out-Default', isCommandName: true },
    ];
    const result = await connection.invokePipeline({ commands, historyText }, controller.signal);
    if (result.state !== 'completed') return result;
    const status = parseStatusRecord(getText((await connection.invokeScript(READ_STATUS_SCRIPT)).output));
    // Here $LASTEXITCODE can be left from an earlier command, so it counts only when nothing else explains a failure.
    this.output.status = this.output.hasError ? { ...status, lastExitCode: 0 } : status;
    return result;
  }

  private createResult({ state }: PipelineResult): CommandResult {
    const { status, requestedExitCode, hasError, errorPosition } = this.output;
    const capturedObjects = status?.objectCount
      ? { resultId: this.context.resultId, objectCount: status.objectCount }
      : undefined;
    // Exit-PSSession also stops its pipeline, and is not a cancellation.
    const isExpectedStop = this.context.isRunspacePushed && !this.context.controller.signal.aborted;
    if (state === 'stopped' && !isExpectedStop) return { status: 'cancelled', capturedObjects };

    const hasLastStatementFailed = state === 'completed' && status?.succeeded === false;
    const exitCode = requestedExitCode || (hasLastStatementFailed ? status.lastExitCode : 0);
    const hasFailed = state === 'failed' || hasError || hasLastStatementFailed || exitCode !== 0;
    return { status: hasFailed ? 'error' : 'ok', exitCode: exitCode || undefined, errorPosition, capturedObjects };
  }

  private showPrompt(call: HostCall, prompt: HostPrompt): void {
    const { connection, controller, emitter } = this.context;
    const sendAnswer = (returnValue: ClixmlValue): void => connection.respondToHostCall(call, { returnValue });
    const createResponder =
      <Answer>(handleAnswer: (answer: Answer) => void) =>
      (answer: Answer | null): void => {
        if (this.openPrompt !== prompt) return;
        this.withdrawPrompt();
        if (answer === null) controller.abort();
        else handleAnswer(answer);
      };

    this.output.releaseDeferredRecords();
    this.openPrompt = prompt;
    const { caption, message } = prompt;
    if (prompt.kind === 'choice') {
      const { kind, choices, defaultIndex } = prompt;
      const respond = createResponder((choiceIndex: number) => sendAnswer(prompt.encodeAnswer(choiceIndex)));
      emitter.emit('prompt', { kind, caption, message, choices, defaultIndex, respond });
      return;
    }

    const hasSecret = prompt.fields.some((field) => field.isSecret);
    const respond = createResponder((values: string[]) => {
      if (!hasSecret) return sendAnswer(prompt.encodeAnswer(values, rejectSecureString));
      this.getSecureStringEncoder().then(
        (encodeSecureString) => encodeSecureString && sendAnswer(prompt.encodeAnswer(values, encodeSecureString)),
        () => controller.abort(),
      );
    });
    emitter.emit('prompt', { kind: prompt.kind, caption, message, fields: prompt.fields, respond });
    if (hasSecret) connection.preloadRsaKey();
  }

  private withdrawPrompt(): void {
    if (!this.openPrompt) return;
    this.openPrompt = null;
    this.context.emitter.emit('prompt', null);
  }
}

export function rejectSecureString(): never {
  throw new Error('A secure string requires getSecureStringEncoder');
}
