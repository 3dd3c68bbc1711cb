import type { CommandResult, ProgressUpdate, RemoteSession, ScriptRun } from '@/services/remote/RemoteSession';
import type { SessionPrompt } from '@/services/remote/SessionPrompt';

import { pollUntil } from '../support/pollUntil';

/** What a RemoteSession and a PowerShellSession have in common. */
interface RecordedSession extends Pick<RemoteSession, 'run' | 'runScript' | 'interrupt' | 'queries' | 'close'> {
  on(name: 'stdout' | 'warning' | 'error' | 'info', listener: (text: string) => void): unknown;
  on(name: 'clear' | 'queriesChanged', listener: () => void): unknown;
  on(name: 'progress', listener: (update: ProgressUpdate) => void): unknown;
  on(name: 'prompt', listener: (prompt: SessionPrompt | null) => void): unknown;
  on(name: 'enteredComputer', listener: (computerName: string | null) => void): unknown;
}

interface RecordedResult extends CommandResult {
  /** All text events in order, with their ANSI sequences. */
  rawText: string;
  /** The non-empty lines of `rawText`, without ANSI sequences. */
  lines: string[];
  errorText: string;
}

/** Collects the events of each command of a session. */
export class SessionRecorder {
  rawText = '';
  errorText = '';
  clearCount = 0;
  progressUpdates: ProgressUpdate[] = [];
  prompt: SessionPrompt | null = null;
  enteredComputerName: string | null = null;

  constructor(readonly session: RecordedSession) {
    for (const name of ['stdout', 'warning', 'error'] as const) session.on(name, (text) => (this.rawText += text));
    session.on('error', (text) => (this.errorText += text));
    session.on('clear', () => (this.clearCount += 1));
    session.on('progress', (update) => this.progressUpdates.push(update));
    session.on('prompt', (prompt) => (this.prompt = prompt));
    session.on('enteredComputer', (name) => (this.enteredComputerName = name));
  }

  run(command: string): Promise<RecordedResult> {
    return this.recordResult(() => this.session.run(command));
  }

  runScript(
    body: string,
    parameters: ScriptRun['parameters'] = {},
    encoding?: ScriptRun['encoding'],
  ): Promise<RecordedResult> {
    return this.recordResult(() => this.session.runScript({ name: 'Disk report.ps1', body, parameters, encoding }));
  }

  runQuery(...queryArguments: Parameters<NonNullable<RemoteSession['queries']>['runQuery']>): Promise<unknown> {
    if (!this.session.queries) throw new Error('session.queries is null');
    return this.session.queries.runQuery(...queryArguments);
  }

  async waitForText(text: string): Promise<void> {
    await pollUntil(() => this.rawText.includes(text));
  }

  /** Stops `pendingResult`'s command once it has printed `started`. */
  async stopAfterStart(pendingResult: Promise<RecordedResult>): Promise<RecordedResult> {
    await this.waitForText('started');
    this.session.interrupt();
    return pendingResult;
  }

  async waitForPrompt<Kind extends SessionPrompt['kind']>(kind: Kind): Promise<Extract<SessionPrompt, { kind: Kind }>> {
    await pollUntil(() => this.prompt?.kind === kind);
    return this.prompt as Extract<SessionPrompt, { kind: Kind }>;
  }

  private async recordResult(start: () => Promise<CommandResult>): Promise<RecordedResult> {
    this.rawText = '';
    this.errorText = '';
    this.clearCount = 0;
    this.progressUpdates = [];
    const result = await start();
    const { rawText, errorText } = this;
    const lines = rawText.replace(/\u001b\[[\d;]*m/g, '').split('\n');
    return { ...result, rawText, errorText, lines: lines.filter((line) => line.trim() !== '') };
  }
}
