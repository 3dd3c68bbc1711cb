import type { Lexeme } from './Lexeme';
import { scanCode, scanTypeName } from './scanCode';
import { Scanner } from './Scanner';
import {
  scanBareWord,
  scanBlockComment,
  scanExpandableHereString,
  scanExpandableString,
  scanVerbatimHereString,
  scanVerbatimString,
} from './scanText';
import type { Context, TokenizerState } from './TokenizerState';

export const INITIAL_TOKENIZER_STATE: TokenizerState = {
  context: 'script',
  mode: 'statement',
  isEmbedded: false,
  parent: null,
};

/** Each step consumes text or changes the context, and none backtracks, so scanning takes linear time. */
const SCAN_STEPS: Record<Context, (scanner: Scanner) => void> = {
  script: scanCode,
  scriptBlock: scanCode,
  parentheses: scanCode,
  index: scanCode,
  hashtable: scanCode,
  switchBody: scanCode,
  typeBody: scanCode,
  attributeArguments: scanCode,
  typeName: scanTypeName,
  bareWord: scanBareWord,
  verbatimString: scanVerbatimString,
  expandableString: scanExpandableString,
  verbatimHereString: scanVerbatimHereString,
  expandableHereString: scanExpandableHereString,
  blockComment: scanBlockComment,
};

/** Scans `text`, which must start at the beginning of a line, from `state`. */
export function scanLexemes(
  text: string,
  state = INITIAL_TOKENIZER_STATE,
): { lexemes: Lexeme[]; state: TokenizerState } {
  const scanner = new Scanner(text, state);
  while (scanner.index < text.length) SCAN_STEPS[scanner.context](scanner);
  return { lexemes: scanner.lexemes, state: scanner.getState() };
}
