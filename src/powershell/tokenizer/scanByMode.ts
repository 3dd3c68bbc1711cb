import { PATTERNS } from './patterns';
import {
  FOREACH_KEYWORDS,
  scanBlockKeyword,
  scanKeyword,
  scanMemberKeyword,
  STATEMENT_KEYWORDS,
  SWITCH_KEYWORDS,
  USING_KEYWORDS,
} from './scanKeyword';
import type { Scanner } from './Scanner';
import { openBareWord } from './scanText';
import type { Mode } from './TokenizerState';

/** Returns the mode after a variable, a string or a bracketed value that starts in `mode`. */
export function getModeAfterValue(mode: Mode): Mode {
  switch (mode) {
    case 'commandName':
    case 'argument':
    case 'nextArgument':
      return 'argument';
    case 'switchHeader':
    case 'typeHeader':
      return mode;
    default:
      return 'expression';
  }
}

/** Scans text whose meaning depends on the mode: words, numbers, operators and `[`. */
export function scanByMode(scanner: Scanner): void {
  switch (scanner.mode) {
    case 'statement':
    case 'assignedValue':
      return scanStatementStart(scanner);
    case 'pipelineElement':
      return scanPipelineElement(scanner);
    case 'commandName':
      return openBareWord(scanner, 'command', 'argument');
    case 'argument':
    case 'nextArgument':
    case 'switchHeader':
      return scanArgument(scanner);
    case 'expression':
    case 'operand':
      return scanExpression(scanner);
    case 'memberName':
      return scanMemberName(scanner);
    case 'functionName':
      return openBareWord(scanner, 'word', 'expression');
    case 'usingKind':
      if (!scanKeyword(scanner, USING_KEYWORDS)) scanArgument(scanner);
      return;
    case 'typeHeader':
      if (!scanner.emitMatch(PATTERNS.typeName, 'type')) scanner.emitLexeme('operator', 1);
      return;
  }
}

function scanStatementStart(scanner: Scanner): void {
  if (scanKeyword(scanner, STATEMENT_KEYWORDS) || scanBlockKeyword(scanner)) return;
  if (!scanner.emitMatch(PATTERNS.label, 'word')) scanPipelineElement(scanner);
}

function scanPipelineElement(scanner: Scanner): void {
  if (scanner.emitMatch(PATTERNS.leadingNumber, 'number', 'expression')) return;
  if (scanner.emitMatch(PATTERNS.dotSourceOperator, 'operator', 'commandName')) return;
  if (scanner.isAt(PATTERNS.expressionStart)) scanExpression(scanner);
  else openBareWord(scanner, 'command', 'argument');
}

function scanArgument(scanner: Scanner): void {
  const nextMode = getModeAfterValue(scanner.mode === 'usingKind' ? 'argument' : scanner.mode);
  const isScanned =
    (scanner.context === 'switchBody' && scanKeyword(scanner, SWITCH_KEYWORDS)) ||
    scanner.emitMatch(PATTERNS.parameter, 'parameter', nextMode) ||
    scanner.emitMatch(PATTERNS.redirection, 'operator', nextMode) ||
    scanner.emitMatch(PATTERNS.numberArgument, 'number', nextMode) ||
    scanner.emitMatch(PATTERNS.stopParsing, 'word', nextMode);
  if (!isScanned) openBareWord(scanner, 'word', nextMode);
}

function scanExpression(scanner: Scanner): void {
  if (scanner.text[scanner.index] === '[') {
    scanner.mode = 'expression';
    scanner.openBracket('typeName', 1);
  } else if (scanner.isAt(PATTERNS.identifier)) {
    scanWordInExpression(scanner);
  } else {
    scanNumberOrOperator(scanner);
  }
}

function scanNumberOrOperator(scanner: Scanner): void {
  const modeAfterAssignment = allowsStatements(scanner) ? 'assignedValue' : 'operand';
  const isScanned =
    scanner.emitMatch(PATTERNS.assignmentOperator, 'operator', modeAfterAssignment) ||
    scanner.emitMatch(PATTERNS.redirection, 'operator', 'argument') ||
    scanner.emitMatch(PATTERNS.number, 'number', 'expression') ||
    scanner.emitMatch(PATTERNS.incrementOperator, 'operator', 'expression');
  if (!isScanned) scanner.emitMatch(PATTERNS.operator, 'operator', 'operand');
}

function scanWordInExpression(scanner: Scanner): void {
  if (allowsStatements(scanner)) {
    // An expression contains no bare word, so this one starts a statement, as in `} else {` or `param($a) Get-Item`.
    if (!scanKeyword(scanner, FOREACH_KEYWORDS)) scanStatementStart(scanner);
  } else if (scanner.context !== 'typeBody' || !scanMemberKeyword(scanner)) {
    scanner.emitMatch(PATTERNS.identifier, 'member', 'expression');
  }
}

function scanMemberName(scanner: Scanner): void {
  if (scanner.emitMatch(PATTERNS.identifier, 'member', 'expression')) scanner.valueEnd = scanner.index;
  else scanExpression(scanner);
}

function allowsStatements({ context }: Scanner): boolean {
  return context !== 'typeBody' && context !== 'attributeArguments' && context !== 'index';
}
