import { PATTERNS } from './patterns';
import { getModeAfterValue, scanByMode } from './scanByMode';
import type { Scanner } from './Scanner';
import { openBareWord, openString } from './scanText';
import { type Context, getInitialMode, type Mode } from './TokenizerState';

/** Modes in which a statement is incomplete, so it continues after a line break. */
const CONTINUED_MODES = new Set<Mode>([
  'assignedValue',
  'pipelineElement',
  'nextArgument',
  'operand',
  'memberName',
  'functionName',
  'switchHeader',
  'typeHeader',
]);

const CLOSING_BRACKETS: Partial<Record<Context, string>> = {
  scriptBlock: '}',
  hashtable: '}',
  switchBody: '}',
  typeBody: '}',
  parentheses: ')',
  attributeArguments: ')',
  index: ']',
};

/** Scans one element outside strings, comments and type names. The cases here mean the same in every mode. */
export function scanCode(scanner: Scanner): void {
  if (scanner.index === scanner.valueEnd && scanValueSuffix(scanner)) return;
  scanner.skipMatch(PATTERNS.whitespace);
  const character = scanner.text[scanner.index];
  switch (character) {
    case undefined:
      return;
    case '\r':
    case '\n':
      return scanLineBreak(scanner);
    case ';':
      scanner.mode = getInitialMode(scanner.context);
      return scanner.emitLexeme('separator', 1);
    case '#':
      scanner.emitMatch(PATTERNS.restOfLine, 'comment');
      return;
    case ',':
      return scanComma(scanner);
    case '|':
    case '&':
      return scanPipelineOperator(scanner);
    case '(':
      return openValue(scanner, 'parentheses', 1);
    case '{':
      return openBraces(scanner);
    case ')':
    case '}':
      return scanClosingBracket(scanner, character);
    default:
      if (!scanPrefixedElement(scanner, character)) scanByMode(scanner);
  }
}

/** Scans the inside of `[ ]` for a type or an attribute. */
export function scanTypeName(scanner: Scanner): void {
  if (scanner.emitMatch(PATTERNS.typeName, 'type') || scanner.skipMatch(PATTERNS.whitespace)) return;
  switch (scanner.text[scanner.index]) {
    case '[':
      return scanner.openBracket('typeName', 1);
    case '(':
      scanner.mode = 'operand';
      return scanner.openBracket('attributeArguments', 1);
    case ',':
    case '=':
      return scanner.emitLexeme('operator', 1);
    case ']':
      scanner.closeBracket(1);
      // `[int][char]` is two casts, not an index.
      if (scanner.text[scanner.index] === '[') scanner.valueEnd = -1;
      return;
    default:
      // Only an attribute continues on the next line, so an unclosed `[` cannot recolour the rest of the script.
      if (scanner.mode !== 'operand' || !scanner.skipMatch(PATTERNS.lineBreak)) scanner.closeBracket(0);
  }
}

/** Scans an element that starts with `character` only if the right text follows. */
function scanPrefixedElement(scanner: Scanner, character: string): boolean {
  const nextCharacter = scanner.text[scanner.index + 1];
  if ((character === '$' || character === '@') && nextCharacter === '(') {
    openValue(scanner, 'parentheses', 2);
  } else if (character === '@' && nextCharacter === '{') {
    openValue(scanner, 'hashtable', 2);
  } else if (character === '<' && nextCharacter === '#') {
    scanner.emitLexeme('comment', 2);
    scanner.pushContext('blockComment');
  } else if (character === ']' && scanner.context === 'index') {
    scanner.closeBracket(1);
  } else if (character === '`') {
    return scanner.skipMatch(PATTERNS.lineContinuation);
  } else if (character === '$') {
    return scanVariable(scanner, PATTERNS.variable);
  } else if (scanner.isAt(PATTERNS.stringStart)) {
    scanner.mode = getModeAfterValue(scanner.mode);
    openString(scanner);
  } else {
    return character === '@' && scanVariable(scanner, PATTERNS.splattedVariable);
  }
  return true;
}

function scanVariable(scanner: Scanner, pattern: RegExp): boolean {
  const suffixKind = scanner.mode === 'commandName' ? 'command' : 'word';
  if (!scanner.emitMatch(pattern, 'variable', getModeAfterValue(scanner.mode))) return false;
  if (scanner.mode !== 'expression' && scanner.isAt(PATTERNS.variableSuffix))
    openBareWord(scanner, suffixKind, scanner.mode);
  else scanner.valueEnd = scanner.index;
  return true;
}

/** Scans member access or an index, which must touch the value before it. */
function scanValueSuffix(scanner: Scanner): boolean {
  scanner.valueEnd = -1;
  if (scanner.isAt(PATTERNS.indexStart)) {
    scanner.openBracket('index', PATTERNS.indexStart.lastIndex - scanner.index);
    return true;
  }
  if (scanner.mode === 'expression') return scanner.emitMatch(PATTERNS.memberOperator, 'operator', 'memberName');
  if (!scanner.emitMatch(PATTERNS.memberOperator, 'operator')) return false;
  if (scanner.emitMatch(PATTERNS.identifier, 'member')) scanner.valueEnd = scanner.index;
  return true;
}

function scanLineBreak(scanner: Scanner): void {
  if (CONTINUED_MODES.has(scanner.mode)) scanner.skipMatch(PATTERNS.lineBreak);
  else scanner.emitMatch(PATTERNS.lineBreak, 'separator', getInitialMode(scanner.context));
}

function scanComma(scanner: Scanner): void {
  scanner.emitLexeme('operator', 1);
  const mode = getModeAfterValue(scanner.mode);
  if (mode === 'argument') scanner.mode = 'nextArgument';
  else if (mode === 'expression') scanner.mode = 'operand';
}

function scanPipelineOperator(scanner: Scanner): void {
  if (scanner.emitMatch(PATTERNS.pipelineOperator, 'operator', 'pipelineElement')) return;
  scanner.emitLexeme('operator', 1);
  scanner.mode = 'commandName';
}

function openValue(scanner: Scanner, context: Context, length: number): void {
  scanner.mode = getModeAfterValue(scanner.mode);
  scanner.openBracket(context, length);
}

function openBraces(scanner: Scanner): void {
  const { mode } = scanner;
  if (mode !== 'switchHeader' && mode !== 'typeHeader') return openValue(scanner, 'scriptBlock', 1);
  scanner.mode = 'expression';
  scanner.openBracket(mode === 'switchHeader' ? 'switchBody' : 'typeBody', 1);
}

function scanClosingBracket(scanner: Scanner, bracket: ')' | '}'): void {
  const expectedBracket = CLOSING_BRACKETS[scanner.context];
  if (bracket === expectedBracket) scanner.closeBracket(1);
  // A half-typed `(` or `[` ends with the block around it.
  else if (expectedBracket === ']' || expectedBracket === ')') scanner.closeBracket(0);
  else scanner.emitLexeme('operator', 1);
}
