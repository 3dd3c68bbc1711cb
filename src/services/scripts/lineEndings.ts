import { diffArrays } from 'diff';

const LINE_ENDING_PATTERN = /\r\n?|\n/g;

/** Bounds the time of a diff. Past it, the whole text counts as rewritten. */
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
  const isMixed = originalEndings.some((ending) => ending !== firstEnding);
  const changes =
    isMixed &&
    diffArrays(originalBody.split(LINE_ENDING_PATTERN), editedLines, { maxEditLength: MAX_DIFF_EDIT_LENGTH });
  if (!changes) return editedLines.join(firstEnding);

  const segments: string[] = [];
  let originalIndex = 0;
  let ending = firstEnding;
  for (const change of changes) {
    for (const line of change.value) {
      if (!change.added) ending = originalEndings[originalIndex++] ?? ending;
      if (change.removed) continue;
      // A CR, an empty line and an LF would read back as one CRLF.
      if (line === '' && ending === '\n' && segments.at(-1) === '\r') ending = '\r';
      segments.push(line, ending);
    }
  }
  return segments.slice(0, -1).join('');
}
