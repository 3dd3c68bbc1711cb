import { escapeExpandableText, escapeVerbatimText } from './stringLiterals';

/** The first character excludes everything that PowerShell could read as a number, parameter or expression. */
const BARE_WORD = /^(?:[\p{L}_*\\/]|\.{1,2}[\\/])[\p{L}\p{N}_*?\\/.:@=+%~-]*$/u;
/** Characters that a text input would drop, normalise or hide: controls, line separators and lone surrogates. */
const UNPRINTABLE_CHARACTER = /[\p{Cc}\p{Cs}\u2028\u2029]/gu;
const ESCAPE_SEQUENCES: Record<string, string> = { '\n': '`n', '\r': '`r', '\t': '`t' };

/** Returns a command argument that PowerShell receives as exactly `value`. Quotes only when needed. */
export function quoteArgument(value: string): string {
  return BARE_WORD.test(value) ? value : quoteString(value);
}

/** Returns a string literal for `value`. Unlike a bare word, it is also valid inside an expression. */
export function quoteString(value: string): string {
  if (value.search(UNPRINTABLE_CHARACTER) === -1) return `'${escapeVerbatimText(value)}'`;
  return `"${escapeExpandableText(value).replace(UNPRINTABLE_CHARACTER, escapeCharacter)}"`;
}

function escapeCharacter(character: string): string {
  // Windows PowerShell 5.1 has no `u{} escape.
  return ESCAPE_SEQUENCES[character] ?? `$([char]${character.charCodeAt(0)})`;
}
