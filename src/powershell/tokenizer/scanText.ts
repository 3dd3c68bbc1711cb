import type { LexemeKind } from './Lexeme';
import { PATTERNS } from './patterns';
import type { Scanner } from './Scanner';
import type { Context, Mode } from './TokenizerState';

/** Requires a match of `PATTERNS.stringStart` at the cursor. */
export function openString(scanner: Scanner): void {
  if (openQuotedText(scanner, 'string')) return;
  const isVerbatim = scanner.isAt(PATTERNS.singleQuote, scanner.index + 1);
  scanner.emitLexeme('string', 2);
  scanner.pushContext(isVerbatim ? 'verbatimHereString' : 'expandableHereString');
}

/** Opens a command name or an argument at the cursor, after which scanning continues in `nextMode`. */
export function openBareWord(scanner: Scanner, kind: 'command' | 'word', nextMode: Mode): void {
  scanner.mode = nextMode;
  scanner.pushContext('bareWord', kind === 'command' ? 'commandName' : 'argument');
}

export function scanBareWord(scanner: Scanner): void {
  const kind = getWordKind(scanner.mode);
  scanner.emitMatch(PATTERNS.wordText, kind);
  const hasMoreText =
    !scanner.isAt(PATTERNS.wordEnd) &&
    (scanner.emitMatch(PATTERNS.wordText, kind) || scanExpansion(scanner, kind) || openQuotedText(scanner, kind));
  if (!hasMoreText) scanner.popContext();
}

export function scanVerbatimString(scanner: Scanner): void {
  const kind = getQuotedTextKind(scanner);
  if (!scanner.emitMatch(PATTERNS.verbatimText, kind)) closeText(scanner, kind, 1);
}

export function scanExpandableString(scanner: Scanner): void {
  const kind = getQuotedTextKind(scanner);
  if (!scanner.emitMatch(PATTERNS.expandableText, kind) && !scanExpansion(scanner, kind)) closeText(scanner, kind, 1);
}

export function scanVerbatimHereString(scanner: Scanner): void {
  if (isAtHereStringEnd(scanner, PATTERNS.verbatimHereStringEnd)) closeText(scanner, 'string', 2);
  else scanner.emitMatch(PATTERNS.verbatimHereText, 'string');
}

export function scanExpandableHereString(scanner: Scanner): void {
  if (isAtHereStringEnd(scanner, PATTERNS.expandableHereStringEnd)) closeText(scanner, 'string', 2);
  else if (!scanner.emitMatch(PATTERNS.expandableHereText, 'string')) scanExpansion(scanner, 'string');
}

export function scanBlockComment(scanner: Scanner): void {
  const terminatorIndex = scanner.text.indexOf('#>', scanner.index);
  const end = terminatorIndex === -1 ? scanner.text.length : terminatorIndex + 2;
  scanner.emitLexeme('comment', end - scanner.index);
  if (terminatorIndex !== -1) scanner.popContext();
}

function openQuotedText(scanner: Scanner, kind: LexemeKind): boolean {
  return (
    openText(scanner, PATTERNS.singleQuote, 'verbatimString', kind) ||
    openText(scanner, PATTERNS.doubleQuote, 'expandableString', kind)
  );
}

function openText(scanner: Scanner, delimiter: RegExp, context: Context, kind: LexemeKind): boolean {
  if (!scanner.emitMatch(delimiter, kind)) return false;
  scanner.pushContext(context);
  return true;
}

function closeText(scanner: Scanner, kind: LexemeKind, delimiterLength: number): void {
  scanner.emitLexeme(kind, delimiterLength);
  scanner.popContext();
  scanner.valueEnd = scanner.index;
}

/** Scans a `$` in expandable text: a subexpression, a variable, or a literal dollar sign of `textKind`. */
function scanExpansion(scanner: Scanner, textKind: LexemeKind): boolean {
  if (scanner.text[scanner.index] !== '$') return false;
  if (scanner.text[scanner.index + 1] === '(') {
    scanner.pushContext('parentheses');
    scanner.isEmbedded ||= textKind === 'string';
    scanner.emitLexeme('open', 2);
  } else if (!scanner.emitMatch(PATTERNS.variable, 'variable')) {
    scanner.emitLexeme(textKind, 1);
  }
  return true;
}

function isAtHereStringEnd(scanner: Scanner, terminator: RegExp): boolean {
  const isAtLineStart = scanner.index === 0 || scanner.isAt(PATTERNS.lineBreak, scanner.index - 1);
  return isAtLineStart && scanner.isAt(terminator);
}

function getWordKind(mode: Mode): LexemeKind {
  return mode === 'commandName' ? 'command' : 'word';
}

/** Quotes inside a bare word, as in `/out:"a b"`, belong to that word. */
function getQuotedTextKind({ parent }: Scanner): LexemeKind {
  return parent?.context === 'bareWord' ? getWordKind(parent.mode) : 'string';
}
