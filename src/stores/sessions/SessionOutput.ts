import type { CommandResult, ProgressUpdate } from '@/services/remote/RemoteSession';
import type { ScriptReference } from '@/services/storage/HistoryRepository';

export type OutputKind = 'stdout' | 'warning' | 'error' | 'info';

/** One row of the Console's list. A block is an `input` row, its output rows and a `footer` row. */
export interface OutputLine {
  /** Increases with each row of a session's output. */
  id: number;
  kind: OutputKind | 'input' | 'footer';
  /** Without control sequences. */
  text: string;
  /** `text` with its ANSI colour sequences, when it has any. */
  styledText?: string;
  /** The row continues a line that exceeds MAX_OUTPUT_ROW_LENGTH, so no line break precedes it. */
  isContinuation?: boolean;
  /** `null` for text that arrived while no command ran. */
  blockId: number | null;
  /** Milliseconds since the epoch. */
  at: number;
}

export interface CommandBlock {
  id: number;
  /** The command as typed, or a script's name and masked arguments. */
  command: string;
  script?: ScriptReference;
  startedAt: number;
  /** The width of the widest `stdout` row, in character cells. */
  columnCount: number;
  /** `result` and `durationMs` are absent while the command runs. */
  result?: CommandResult;
  durationMs?: number;
}

/** An immutable snapshot of a session's scrollback. */
export interface SessionOutput {
  lines: readonly OutputLine[];
  /** In the order in which they ran. */
  blocks: ReadonlyMap<number, CommandBlock>;
  /** The unfinished activities of the running command. */
  progress: readonly ProgressUpdate[];
  droppedLineCount: number;
}

export const EMPTY_OUTPUT: SessionOutput = { lines: [], blocks: new Map(), progress: [], droppedLineCount: 0 };
