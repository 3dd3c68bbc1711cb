import {
  MAX_OUTPUT_ROW_LENGTH,
  MAX_PROGRESS_ACTIVITIES,
  MAX_SCROLLBACK_BYTES,
  MAX_SCROLLBACK_LINES,
} from '@/constants/limits';
import type { CommandResult, ProgressUpdate } from '@/services/remote/RemoteSession';

import type { CommandBlock, OutputKind, OutputLine, SessionOutput } from './SessionOutput';
import { countColumns, findRowEnd, isPrintableAscii, parseRow } from './terminalText';

const BYTES_PER_CODE_UNIT = 2;
/** The running command's footer exists only in snapshots, after every stored row. */
const RUNNING_FOOTER_ID = Number.MAX_SAFE_INTEGER;

/** The last row, when no line break has ended it yet. The next text of the same kind replaces it. */
interface OpenRow {
  kind: OutputKind;
  rawText: string;
  isContinuation: boolean;
}

/** A session's bounded scrollback. Appending costs the same however full it is. */
export class OutputBuffer {
  /** The rows before `firstIndex` have been dropped. They are removed in bulk, which is cheaper than one by one. */
  private lines: OutputLine[] = [];
  private firstIndex = 0;
  private byteCount = 0;
  private droppedLineCount = 0;
  private nextId = 0;
  private openRow: OpenRow | null = null;
  private activeSequences: string[] = [];
  private readonly finishedBlocks = new Map<number, CommandBlock>();
  private runningBlock: CommandBlock | null = null;
  private readonly progress = new Map<number, ProgressUpdate>();

  /** Returns the id of the new block. */
  startBlock(request: Pick<CommandBlock, 'command' | 'script'>): number {
    this.endText();
    this.runningBlock = { ...request, id: this.nextId, startedAt: Date.now(), columnCount: 0 };
    this.pushLine(this.createLine('input', request.command, Date.now()));
    this.dropExcessLines();
    return this.runningBlock.id;
  }

  finishBlock(result: CommandResult): void {
    const block = this.runningBlock;
    if (!block) return;
    this.endText();
    // PowerShell ends formatted output with blank lines, which the footer makes redundant.
    while (this.lines.length > this.firstIndex && isBlankOutput(this.lines.at(-1))) this.popLine();
    this.pushLine(this.createLine('footer', '', Date.now()));
    this.finishedBlocks.set(block.id, { ...block, result, durationMs: Date.now() - block.startedAt });
    this.runningBlock = null;
    this.progress.clear();
    this.dropExcessLines();
  }

  appendText(kind: OutputKind, text: string): void {
    if (text === '') return;
    const openRow = this.openRow?.kind === kind ? this.openRow : null;
    if (openRow) this.popLine();
    this.openRow = null;

    const rawText = ((openRow?.rawText ?? '') + text).replaceAll('\r\n', '\n');
    const isPlain = this.activeSequences.length === 0 && isPrintableAscii(rawText);
    const rawLines = rawText.split('\n');
    const unterminatedLine = rawLines.pop() ?? '';
    const at = Date.now();
    let isContinuation = openRow?.isContinuation ?? false;
    for (const rawLine of rawLines) {
      // Bulk output is mostly short ASCII lines, which need no parsing.
      if (isPlain && !isContinuation && rawLine.length <= MAX_OUTPUT_ROW_LENGTH) this.pushPlainRow(kind, rawLine, at);
      else this.pushRawLine({ kind, rawText: rawLine, isContinuation }, at, true);
      isContinuation = false;
    }
    if (unterminatedLine !== '') this.pushRawLine({ kind, rawText: unterminatedLine, isContinuation }, at, false);
    this.dropExcessLines();
  }

  updateProgress(update: ProgressUpdate): void {
    if (!this.runningBlock) return;
    if (update.isCompleted) this.progress.delete(update.activityId);
    else if (this.progress.has(update.activityId) || this.progress.size < MAX_PROGRESS_ACTIVITIES) {
      this.progress.set(update.activityId, update);
    }
  }

  /** A running command keeps its input row, so that its later output still has a block. */
  clearLines(): void {
    this.endText();
    this.lines = [];
    this.firstIndex = 0;
    this.byteCount = 0;
    this.droppedLineCount = 0;
    this.finishedBlocks.clear();
    if (!this.runningBlock) return;
    this.runningBlock.columnCount = 0;
    this.pushLine(this.createLine('input', this.runningBlock.command, this.runningBlock.startedAt));
  }

  createSnapshot(): SessionOutput {
    const lines = this.lines.slice(this.firstIndex);
    const blocks = new Map(this.finishedBlocks);
    if (this.runningBlock) {
      const { id, startedAt } = this.runningBlock;
      blocks.set(id, { ...this.runningBlock });
      lines.push({ id: RUNNING_FOOTER_ID, kind: 'footer', text: '', blockId: id, at: startedAt });
    }
    return { lines, blocks, progress: [...this.progress.values()], droppedLineCount: this.droppedLineCount };
  }

  private pushPlainRow(kind: OutputKind, text: string, at: number): void {
    this.pushLine(this.createLine(kind, text, at));
    const block = this.runningBlock;
    if (block && kind === 'stdout' && text.length > block.columnCount) this.widenBlock(text);
  }

  private pushRawLine({ kind, rawText, isContinuation }: OpenRow, at: number, isTerminated: boolean): void {
    let startIndex = 0;
    while (rawText.length - startIndex > MAX_OUTPUT_ROW_LENGTH) {
      const endIndex = findRowEnd(rawText, startIndex);
      const row = {
        kind,
        rawText: rawText.slice(startIndex, endIndex),
        isContinuation: isContinuation || startIndex > 0,
      };
      this.activeSequences = this.pushParsedRow(row, at);
      startIndex = endIndex;
    }
    const lastRow = { kind, rawText: rawText.slice(startIndex), isContinuation: isContinuation || startIndex > 0 };
    const activeSequences = this.pushParsedRow(lastRow, at);
    if (isTerminated) this.activeSequences = activeSequences;
    else this.openRow = lastRow;
  }

  /** Returns the colour sequences that are in effect after the row. */
  private pushParsedRow({ kind, rawText, isContinuation }: OpenRow, at: number): string[] {
    const { text, styledText, activeSequences } = parseRow(rawText, this.activeSequences);
    this.pushLine({ ...this.createLine(kind, text, at), styledText, isContinuation });
    if (kind === 'stdout') this.widenBlock(text);
    return activeSequences;
  }

  private widenBlock(text: string): void {
    if (this.runningBlock) this.runningBlock.columnCount = Math.max(this.runningBlock.columnCount, countColumns(text));
  }

  private createLine(kind: OutputLine['kind'], text: string, at: number): OutputLine {
    return { id: this.nextId++, kind, text, blockId: this.runningBlock?.id ?? null, at };
  }

  private pushLine(line: OutputLine): void {
    this.lines.push(line);
    this.byteCount += getByteCount(line);
  }

  private popLine(): void {
    const line = this.lines.pop();
    if (line) this.byteCount -= getByteCount(line);
  }

  private endText(): void {
    this.openRow = null;
    this.activeSequences = [];
  }

  private dropExcessLines(): void {
    const { lines } = this;
    while (lines.length - this.firstIndex > MAX_SCROLLBACK_LINES || this.byteCount > MAX_SCROLLBACK_BYTES) {
      const line = lines[this.firstIndex];
      if (!line) break;
      this.firstIndex += 1;
      this.byteCount -= getByteCount(line);
      if (line.kind !== 'footer') this.droppedLineCount += 1;
      else if (line.blockId !== null) this.finishedBlocks.delete(line.blockId);
    }
    if (this.firstIndex > lines.length / 4) {
      this.lines = lines.slice(this.firstIndex);
      this.firstIndex = 0;
    }
  }
}

function getByteCount({ text, styledText }: OutputLine): number {
  return (text.length + (styledText?.length ?? 0)) * BYTES_PER_CODE_UNIT;
}

function isBlankOutput(line: OutputLine | undefined): boolean {
  return line?.kind === 'stdout' && line.text.trim() === '';
}
