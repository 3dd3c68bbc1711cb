import { v4 as createUuid } from 'uuid';

import { MAX_PSRP_MESSAGE_BYTES } from '@/constants/limits';
import { getMember, getNumber, getText, type ClixmlValue } from '@/protocols/psrp/clixml/ClixmlValue';
import { HostMethod, type HostCall } from '@/protocols/psrp/hostCalls';
import { formatByteCount } from '@/utils/formatByteCount';

import type { CommandResult, ProgressUpdate } from '../RemoteSession';
import { colorizeText } from './colorizeText';
import { findErrorPosition, parseErrorDetails, splitSourceLines, type SubmittedSource } from './findErrorPosition';
import { OutputDecoder } from './OutputDecoder';
import type { SessionEmitter } from './PowerShellSessionEvents';
import { ProgressCoalescer } from './ProgressCoalescer';

interface StatusRecord {
  /** `$?` after the last statement. */
  succeeded: boolean;
  /** Zero when no native program or script file set one. */
  lastExitCode: number;
  objectCount: number;
  isRunspacePushed: boolean;
}

const YELLOW = 14;
const COMPLETED_PROGRESS_TYPE = 1;
const MAX_QUOTED_LINE_LENGTH = 200;
const FORMAT_ERROR_MESSAGE =
  'Some output could not be shown. If the command uses Format-Table or another Format cmdlet, put it last.';
const ANSI_STYLE_PATTERN = /\u001b\[[\d;]*m/g;

export function parseStatusRecord(payload: string): StatusRecord {
  const [succeeded, lastExitCode, objectCount, isRunspacePushed] = payload.split(',');
  return {
    succeeded: succeeded === 'True',
    lastExitCode: Number(lastExitCode) || 0,
    objectCount: Number(objectCount) || 0,
    isRunspacePushed: isRunspacePushed === 'True',
  };
}

/** Turns what one command writes to the host into session events, and notes what decides its status. */
export class CommandOutput {
  readonly runId = createUuid();
  status: StatusRecord | null = null;
  /** The argument of `exit`. */
  requestedExitCode = 0;
  hasError = false;
  hasTerminatingError = false;
  errorId = '';
  errorPosition: CommandResult['errorPosition'];
  private lastErrorPosition: CommandResult['errorPosition'];
  private readonly progress = new ProgressCoalescer((update) => this.emitter.emit('progress', update));
  private readonly decoder = new OutputDecoder(`<${this.runId}>`, {
    onText: (text) => this.emitter.emit('stdout', text),
    onRecord: (kind, payload) => this.handleRecord(kind, payload),
  });

  constructor(
    private readonly emitter: SessionEmitter,
    private readonly source: SubmittedSource,
  ) {}

  /** Handles a call that expects no response. */
  handleHostCall({ methodId, arguments: [first, second, third] }: HostCall): void {
    switch (methodId) {
      case HostMethod.WriteLine:
      case HostMethod.WriteEmptyLine:
        return this.decoder.readText(`${getText(first)}\n`);
      case HostMethod.Write:
        return this.decoder.readText(getText(first));
      case HostMethod.WriteWithColors:
        return this.decoder.readText(colorizeText(getText(third), getNumber(first), getNumber(second)));
      case HostMethod.WriteLineWithColors:
        return this.decoder.readText(colorizeText(`${getText(third)}\n`, getNumber(first), getNumber(second)));
      case HostMethod.WriteErrorLine:
        return this.reportError(getText(first));
      case HostMethod.WriteWarningLine:
        return this.handleRecord('warning', getText(first));
      case HostMethod.WriteVerboseLine:
        return this.handleRecord('verbose', getText(first));
      case HostMethod.WriteDebugLine:
        return this.handleRecord('debug', getText(first));
      case HostMethod.WriteProgress:
        return this.progress.addUpdate(decodeProgressRecord(second));
      case HostMethod.FillBuffer:
        // A rectangle of -1 stands for the whole buffer.
        if (getNumber(getMember(first, 'top')) === -1) this.emitter.emit('clear');
        return;
      case HostMethod.SetShouldExit:
        this.requestedExitCode = getNumber(first) ?? 0;
        return;
    }
  }

  handleMessageTooLarge(): void {
    this.decoder.discardOpenRecord();
    this.reportError(`A line of output is larger than ${formatByteCount(MAX_PSRP_MESSAGE_BYTES)} and was left out.`);
  }

  reportError(text: string): void {
    this.hasError = true;
    this.emitError(text);
  }

  releaseDeferredRecords(): void {
    this.decoder.releaseDeferredRecords();
  }

  finishOutput(): void {
    this.releaseDeferredRecords();
    this.progress.completeActivities();
  }

  private handleRecord(kind: string, payload: string): void {
    switch (kind) {
      case 'text':
        this.emitter.emit('stdout', `${payload}\n`);
        break;
      case 'host': {
        const [prefix = '', foreground, background] = /^(-?\d+)?,(-?\d+)?,/.exec(payload) ?? [];
        this.emitter.emit('stdout', colorizeText(payload.slice(prefix.length), Number(foreground), Number(background)));
        break;
      }
      case 'warning':
        this.emitter.emit('warning', `WARNING: ${payload}\n`);
        break;
      case 'verbose':
      case 'debug':
        this.emitter.emit('stdout', colorizeText(`${kind.toUpperCase()}: ${payload}\n`, YELLOW));
        break;
      case 'error':
        this.emitError(payload);
        break;
      case 'terminatingError':
        this.hasTerminatingError = true;
        this.emitError(this.addSourceLine(payload));
        break;
      case 'formatError':
        this.reportError(FORMAT_ERROR_MESSAGE);
        break;
      case 'failure':
        this.handleFailure(payload);
        break;
      case 'clear':
        this.emitter.emit('clear');
        break;
      case 'status':
        this.status ??= parseStatusRecord(payload);
        break;
    }
  }

  private handleFailure(payload: string): void {
    const details = parseErrorDetails(payload);
    this.hasError = true;
    this.errorId = details.errorId;
    this.lastErrorPosition = findErrorPosition(details, this.source);
    this.errorPosition ??= this.lastErrorPosition;
  }

  /** PowerShell's error view leaves the source out for a syntax error and for an error on the first line. */
  private addSourceLine(text: string): string {
    if (!this.lastErrorPosition) return text;
    const { line, column } = this.lastErrorPosition;
    const lineText = splitSourceLines(this.source)[line - 1]?.slice(0, MAX_QUOTED_LINE_LENGTH) ?? '';
    const isAlreadyQuoted = text.includes(`${line} |`) || text.includes(`:${line} char:`);
    return isAlreadyQuoted ? text : `${text}\nAt line:${line} char:${column}\n+ ${lineText}`;
  }

  private emitError(text: string): void {
    this.emitter.emit('error', `${text.replace(ANSI_STYLE_PATTERN, '')}\n`);
  }
}

function decodeProgressRecord(record: ClixmlValue | undefined): ProgressUpdate {
  const percentComplete = getNumber(getMember(record, 'PercentComplete')) ?? -1;
  return {
    activityId: getNumber(getMember(record, 'ActivityId')) ?? 0,
    activity: getText(getMember(record, 'Activity')),
    statusDescription: getText(getMember(record, 'StatusDescription')),
    percentComplete: percentComplete < 0 ? null : percentComplete,
    isCompleted: getNumber(getMember(record, 'Type')) === COMPLETED_PROGRESS_TYPE,
  };
}
