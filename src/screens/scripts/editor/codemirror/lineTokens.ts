import { type EditorState, type Line, StateField } from '@codemirror/state';

import { MAX_COLORED_LINE_LENGTH } from '@/constants/limits';
import type { Token } from '@/powershell/Token';
import {
  areStatesEqual,
  INITIAL_TOKENIZER_STATE,
  tokenizeLine,
  type TokenizerState,
} from '@/powershell/tokenizeSource';

type TokenizedLine = ReturnType<typeof tokenizeLine>;

/** Holds the visible lines and those that a bracket search reads. */
const MAX_CACHED_LINE_COUNT = 1000;

/** Keyed by the text of a line. A keystroke reads every visible line again, and changes only one of them. */
const lineCache = new Map<string, { startState: TokenizerState; result: TokenizedLine }>();

/**
 * The tokenizer's state at the start of each line, from the first line to the furthest one that has been read. An edit
 * drops the states after its line, so a keystroke costs the visible lines only. CodeMirror's StreamLanguage instead
 * restarts from the initial state after a long jump, which miscolours here-strings and block comments.
 */
export const lineStatesField = StateField.define<TokenizerState[]>({
  create: () => [INITIAL_TOKENIZER_STATE],
  update(lineStates, { changes, startState }) {
    if (changes.empty) return lineStates;
    let firstChangedOffset = Infinity;
    changes.iterChangedRanges((from) => (firstChangedOffset = Math.min(firstChangedOffset, from)));
    return lineStates.slice(0, startState.doc.lineAt(firstChangedOffset).number);
  },
});

/** Token offsets are relative to `line`. */
export function getLineTokens(state: EditorState, line: Line): Token[] {
  const lineStates = state.field(lineStatesField);
  if (lineStates.length < line.number) {
    for (const text of state.doc.iterLines(lineStates.length, line.number)) {
      lineStates.push(tokenizeBoundedLine(text, lineStates.at(-1)).state);
    }
  }
  const result = tokenizeCachedLine(line.text, lineStates[line.number - 1]);
  lineStates[line.number] = result.state;
  return result.tokens;
}

/** Returns the token that contains the character before `offset`. Its offsets are relative to the document. */
export function getTokenBefore(state: EditorState, offset: number): Token | null {
  const line = state.doc.lineAt(offset);
  const column = offset - line.from;
  const token = getLineTokens(state, line).find(({ start, end }) => start < column && column <= end);
  return token ? { kind: token.kind, start: line.from + token.start, end: line.from + token.end } : null;
}

function tokenizeCachedLine(text: string, startState = INITIAL_TOKENIZER_STATE): TokenizedLine {
  const cached = lineCache.get(text);
  if (cached && areStatesEqual(cached.startState, startState)) return cached.result;
  if (lineCache.size >= MAX_CACHED_LINE_COUNT) lineCache.clear();
  const result = tokenizeBoundedLine(text, startState);
  lineCache.set(text, { startState, result });
  return result;
}

function tokenizeBoundedLine(text: string, state = INITIAL_TOKENIZER_STATE): TokenizedLine {
  return text.length > MAX_COLORED_LINE_LENGTH ? { tokens: [], state } : tokenizeLine(text, state);
}
