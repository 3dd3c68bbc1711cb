import type { CommandResult } from '../RemoteSession';

export type OutputStream = 'stdout' | 'warning' | 'error';

interface MarkedOutputListener {
  onBegin(): void;
  onText(stream: OutputStream, text: string): void;
  onEnd(result: CommandResult): void;
}

const MAX_MARKER_LENGTH = 80;
const MARKER_NAME_PATTERN = /^(begin|stdout|warning|error|end:(ok|error|cancelled):(-?\d+):(\d*):(\d*))~/;

function createResult([, , status, exitCode, line, column]: RegExpExecArray): CommandResult {
  const result: CommandResult = { status: status as CommandResult['status'] };
  if (Number(exitCode) !== 0) result.exitCode = Number(exitCode);
  if (Number(line) > 0) result.errorPosition = { line: Number(line), column: Number(column) };
  return result;
}

/**
 * Reads one command's output from the text of the console page, however that text is split. A marker is
 * `~<markerId>:<name>~` and a line break. Text before `begin`, such as the page's echo, and after `end` is dropped.
 */
export class MarkedOutputParser {
  private readonly markerPrefix: string;
  private pendingText = '';
  private stream: OutputStream | null = null;
  private isAfterMarker = false;
  private isLineOpen = false;
  private hasEnded = false;

  constructor(
    markerId: string,
    private readonly listener: MarkedOutputListener,
  ) {
    this.markerPrefix = `~${markerId}:`;
  }

  addText(text: string): void {
    this.pendingText += text;
    while (!this.hasEnded) {
      const markerIndex = this.pendingText.indexOf(this.markerPrefix);
      if (markerIndex < 0) return this.emitPendingText(this.findPartialPrefixIndex());
      this.emitPendingText(markerIndex);

      const name = this.pendingText.slice(this.markerPrefix.length, MAX_MARKER_LENGTH);
      const match = MARKER_NAME_PATTERN.exec(name);
      if (match) {
        this.pendingText = this.pendingText.slice(this.markerPrefix.length + match[0].length);
        this.handleMarker(match);
      } else if (this.pendingText.length < MAX_MARKER_LENGTH && !/[~\n]/.test(name)) {
        return;
      } else {
        this.emitPendingText(this.markerPrefix.length);
      }
    }
  }

  private findPartialPrefixIndex(): number {
    const index = this.pendingText.lastIndexOf('~');
    return index >= 0 && this.markerPrefix.startsWith(this.pendingText.slice(index)) ? index : this.pendingText.length;
  }

  private emitPendingText(length: number): void {
    if (length === 0) return;
    const startIndex = this.isAfterMarker && this.pendingText.startsWith('\n') ? 1 : 0;
    const text = this.pendingText.slice(startIndex, length);
    this.pendingText = this.pendingText.slice(length);
    this.isAfterMarker = false;
    if (this.stream && text) {
      this.isLineOpen = !text.endsWith('\n');
      this.listener.onText(this.stream, text);
    }
  }

  private handleMarker(match: RegExpExecArray): void {
    const name = match[1];
    if (this.stream && this.isLineOpen) this.listener.onText(this.stream, '\n');
    this.isLineOpen = false;
    this.isAfterMarker = true;
    if (name === 'begin') {
      this.stream = 'stdout';
      this.listener.onBegin();
    } else if (name === 'stdout' || name === 'warning' || name === 'error') {
      this.stream = name;
    } else {
      this.hasEnded = true;
      this.listener.onEnd(createResult(match));
    }
  }
}
