import type { Token, TokenKind } from './Token';
import type { Lexeme } from './tokenizer/Lexeme';
import { scanLexemes } from './tokenizer/scanLexemes';
import type { TokenizerState } from './tokenizer/TokenizerState';

export { INITIAL_TOKENIZER_STATE } from './tokenizer/scanLexemes';
export { areStatesEqual, type TokenizerState } from './tokenizer/TokenizerState';

/** Returns ordered tokens that do not overlap. Accepts any text, including code with syntax errors. */
export function tokenizeSource(source: string): Token[] {
  return convertToTokens(scanLexemes(source).lexemes);
}

/**
 * Tokenizes `line`, which has no line break, from the `state` that the previous line returned. Offsets are relative to
 * the line. States are immutable, so they can be stored and reused without copying.
 */
export function tokenizeLine(line: string, state: TokenizerState): { tokens: Token[]; state: TokenizerState } {
  const result = scanLexemes(`${line}\n`, state);
  const tokens = convertToTokens(result.lexemes).filter((token) => token.start < line.length);
  const lastToken = tokens.at(-1);
  if (lastToken) lastToken.end = Math.min(lastToken.end, line.length);
  return { tokens, state: result.state };
}

function convertToTokens(lexemes: Lexeme[]): Token[] {
  const tokens: Token[] = [];
  let previousEnd = 0;
  for (const lexeme of lexemes) {
    if (lexeme.isEmbedded) appendToken(tokens, previousEnd, lexeme.start, 'string');
    const kind = getTokenKind(lexeme);
    if (kind !== null) appendToken(tokens, lexeme.start, lexeme.end, kind);
    previousEnd = lexeme.end;
  }
  return tokens;
}

/** Inside a string's `$( )`, only names have their own colour, so that the string still reads as one. */
function getTokenKind({ kind, isEmbedded }: Lexeme): TokenKind | null {
  switch (kind) {
    case 'word':
    case 'member':
      return null;
    case 'open':
    case 'close':
    case 'separator':
      return isEmbedded ? 'string' : null;
    case 'operator':
    case 'number':
      return isEmbedded ? 'string' : kind;
    default:
      return kind;
  }
}

function appendToken(tokens: Token[], start: number, end: number, kind: TokenKind): void {
  if (start === end) return;
  const lastToken = kind === 'string' ? tokens.at(-1) : undefined;
  if (lastToken?.kind === kind && lastToken.end === start) lastToken.end = end;
  else tokens.push({ start, end, kind });
}
