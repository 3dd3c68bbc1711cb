import { diffArrays } from 'diff';

const LINE_ENDING_PATTERN = /\r\n?|\n/g;

/** Bounds the time of a diff. Past it, lines are matched by their text alone. */
const MAX_DIFF_EDIT_LENGTH = 1000;

/** The editor works on LF text, because it counts every line break as one character. */
export function normalizeLineEndings(body: string): string {
  return body.replace(/\r\n?/g, '\n');
}

/** A body without a line break gets LF, which every PowerShell version reads on every platform. */
export function getFirstLineEnding(body: string): string {
  return /\r\n?|\n/.exec(body)?.[0] ?? '\n';
}

/** Gives each unchanged line of `editedText` its ending in `originalBody`, and each new line that of its neighbour. */
export function restoreLineEndings(editedText: string, originalBody: string): string {
  const firstEnding = getFirstLineEnding(originalBody);
  const originalEndings: string[] = originalBody.match(LINE_ENDING_PATTERN) ?? [];
  const editedLines = editedText.split('\n');
  if (originalEndings.every((ending) => ending === firstEnding)) return editedLines.join(firstEnding);

  const originalLines = originalBody.split(LINE_ENDING_PATTERN);
  const originalIndexes = matchLinesByDiff(originalLines, editedLines) ?? matchLinesByText(originalLines, editedLines);
  const segments: string[] = [];
  let ending = firstEnding;
  for (const [index, line] of editedLines.entries()) {
    ending = originalEndings[originalIndexes[index] ?? -1] ?? ending;
    // A CR, an empty line and an LF would read back as one CRLF.
    if (line === '' && ending === '\n' && segments.at(-1) === '\r') ending = '\r';
    segments.push(line, ending);
  }
  return segments.slice(0, -1).join('');
}

/** Returns, for each edited line, the index of the original line that it equals or follows. */
function matchLinesByDiff(originalLines: string[], editedLines: string[]): number[] | undefined {
  let originalIndex = -1;
  return diffArrays(originalLines, editedLines, { maxEditLength: MAX_DIFF_EDIT_LENGTH })?.flatMap((change) => {
    const indexes = change.value.map(() => (change.added ? originalIndex : ++originalIndex));
    return change.removed ? [] : indexes;
  });
}

/** Returns, for each edited line, the index of the only original line with its text. Others get -1. */
function matchLinesByText(originalLines: string[], editedLines: string[]): number[] {
  const indexesByText = new Map<string, number>();
  for (const [index, line] of originalLines.entries()) indexesByText.set(line, indexesByText.has(line) ? -1 : index);
  return editedLines.map((line) => indexesByText.get(line) ?? -1);
}
