import type { EditorState, Line } from '@codemirror/state';

import { MAX_BRACKET_SEARCH_LINES, MAX_COLORED_LINE_LENGTH } from '@/constants/limits';
import type { TokenKind } from '@/powershell/Token';

import { getLineTokens } from './lineTokens';

const TEXT_KINDS = new Set<TokenKind>(['string', 'comment', 'variable']);
const BRACKET_PARTNERS: Record<string, string> = { '(': ')', '[': ']', '{': '}', ')': '(', ']': '[', '}': '{' };

interface Bracket {
  offset: number;
  character: string;
}

export const isOpeningBracket = (character: string): boolean => /^[([{]$/.test(character);

/** Returns the brackets of `line` that are code, not part of a string, a comment or a variable name. */
export function listBrackets(state: EditorState, line: Line): Bracket[] {
  if (line.length > MAX_COLORED_LINE_LENGTH) return [];
  const textTokens = getLineTokens(state, line).filter(({ kind }) => TEXT_KINDS.has(kind));
  return [...line.text.matchAll(/[()[\]{}]/g)]
    .filter(({ index }) => !textTokens.some(({ start, end }) => start <= index && index < end))
    .map((match) => ({ offset: line.from + match.index, character: match[0] }));
}

/** Returns the offset of the bracket that pairs with the one at `offset`, or `null` when either is missing. */
export function findMatchingBracket(state: EditorState, offset: number): number | null {
  const { doc } = state;
  const character = doc.sliceString(offset, offset + 1);
  const partner = BRACKET_PARTNERS[character];
  if (!partner) return null;
  const startLine = doc.lineAt(offset);
  if (!listBrackets(state, startLine).some((bracket) => bracket.offset === offset)) return null;

  const direction = isOpeningBracket(character) ? 1 : -1;
  let depth = 0;
  for (let distance = 0; distance <= MAX_BRACKET_SEARCH_LINES; distance += 1) {
    const lineNumber = startLine.number + distance * direction;
    if (lineNumber < 1 || lineNumber > doc.lines) break;
    const brackets = listBrackets(state, doc.line(lineNumber));
    for (const bracket of direction === 1 ? brackets : brackets.reverse()) {
      if ((bracket.offset - offset) * direction < 0) continue;
      if (bracket.character === character) depth += 1;
      if (bracket.character === partner) depth -= 1;
      if (depth === 0) return bracket.offset;
    }
  }
  return null;
}
