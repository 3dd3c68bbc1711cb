import type { CommandResult } from '../RemoteSession';

export interface SubmittedSource {
  text: string;
  /** The number of the app's own stack frames below the frame of `text`. */
  wrapperFrameCount: number;
}

/** What the output module reports about an error. */
interface ErrorDetails {
  line: number;
  column: number;
  lineText: string;
  stackTrace: string;
  errorId: string;
}

export function parseErrorDetails(payload: string): ErrorDetails {
  const [line, column, lineText = '', stackTrace = '', errorId = ''] = payload.split('\0');
  return { line: Number(line), column: Number(column), lineText, stackTrace, errorId };
}

export function splitSourceLines(source: SubmittedSource): string[] {
  return source.text.split(/\r\n|\r|\n/);
}

export function findErrorPosition(error: ErrorDetails, source: SubmittedSource): CommandResult['errorPosition'] {
  const lines = splitSourceLines(source);
  if (lines[error.line - 1]?.trimEnd() === error.lineText.trimEnd()) return { line: error.line, column: error.column };

  // The error names a line elsewhere, such as in a module, so the outermost frame gives the statement that led to it.
  // Frames are localized, but each ends with its line number.
  const frame = error.stackTrace.split('\n').at(-1 - source.wrapperFrameCount);
  const line = Number(/(\d+)\D*$/.exec(frame ?? '')?.[1]);
  const lineText = lines[line - 1];
  return lineText === undefined ? undefined : { line, column: Math.max(lineText.search(/\S/), 0) + 1 };
}
