import type { Lexeme } from './tokenizer/Lexeme';

const SECTION_HEADING = /^\.([a-z]+)(?:\s+(\S+))?$/i;

/** Returns the trimmed lines of `comment`, without the comment delimiters. */
export function getCommentLines(source: string, comment: Lexeme): string[] {
  return source
    .slice(comment.start, comment.end)
    .replace(/^<?#+|#>$/g, '')
    .split(/\r\n?|\n/)
    .map((line) => line.trim());
}

/**
 * Maps each heading of the comment-based help in `lexemes`, in lower case (`synopsis`, `parameter path`), to the first
 * paragraph below it. The first occurrence of a heading wins.
 */
export function parseCommentHelp(source: string, lexemes: Lexeme[]): Map<string, string> {
  const sections = new Map<string, string>();
  let heading: string | null = null;
  for (const lexeme of lexemes) {
    if (lexeme.kind === 'separator') continue;
    if (lexeme.kind !== 'comment') {
      heading = null;
      continue;
    }
    for (const line of getCommentLines(source, lexeme)) {
      const match = SECTION_HEADING.exec(line);
      if (match) {
        const name = match.slice(1).join(' ').trim().toLowerCase();
        heading = sections.has(name) ? null : name;
      } else if (heading !== null) {
        const text = sections.get(heading);
        if (line !== '') sections.set(heading, text === undefined ? line : `${text} ${line}`);
        else if (text !== undefined) heading = null;
      }
    }
  }
  return sections;
}
