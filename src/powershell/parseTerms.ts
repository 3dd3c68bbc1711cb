import type { Lexeme, LexemeKind } from './tokenizer/Lexeme';

/** Lexemes that touch and so form one value, such as `"a $b"`, `[int]$count` or `$user.SetPassword('a')`. */
export interface Term {
  start: number;
  end: number;
  /** The kind of the first lexeme. */
  kind: LexemeKind;
  /** The lexemes outside the brackets of `groups`, and the brackets themselves. */
  lexemes: Lexeme[];
  groups: TermGroup[];
}

/** The terms between a pair of brackets, or at the top level. Comments are left out. */
export interface TermGroup {
  /** Such as `(`, `@{` or `[`. Empty at the top level. */
  opener: string;
  /** The index of `opener`. */
  start: number;
  terms: Term[];
}

const MEMBER_OPERATORS = new Set(['.', '?.', '::']);
const STANDALONE_KINDS = new Set<LexemeKind>(['operator', 'separator', 'keyword']);
const PIPELINE_OPERATORS = new Set(['|', '||', '&&', '&']);

/** Returns every group, the top level first, so that callers need no recursion for deeply nested source. */
export function parseTerms(source: string, lexemes: Lexeme[]): TermGroup[] {
  let group: TermGroup = { opener: '', start: 0, terms: [] };
  const groups = [group];
  const enclosingGroups: TermGroup[] = [];
  for (const lexeme of lexemes) {
    if (lexeme.kind === 'comment') continue;
    if (lexeme.kind === 'close') group = enclosingGroups.pop() ?? group;
    const term = appendLexeme(source, group, lexeme);
    if (lexeme.kind === 'open') {
      enclosingGroups.push(group);
      group = { opener: source.slice(lexeme.start, lexeme.end), start: lexeme.start, terms: [] };
      term.groups.push(group);
      groups.push(group);
    }
  }
  for (const { terms } of enclosingGroups) {
    const unclosedTerm = terms.at(-1);
    if (unclosedTerm) unclosedTerm.end = source.length;
  }
  return groups;
}

/** Returns the source of the first lexeme of `term`: all of an operator, a keyword or a plain name. */
export function getLeadingText(source: string, term: Term | undefined): string {
  return term ? source.slice(term.start, term.lexemes[0]?.end) : '';
}

/** Splits `terms` at statement separators and pipeline operators. Each operator starts the element after it. */
export function splitPipelineElements(source: string, terms: Term[]): Term[][] {
  const elements: Term[][] = [[]];
  for (const term of terms) {
    if (term.kind === 'separator') elements.push([]);
    else if (term.kind === 'operator' && PIPELINE_OPERATORS.has(getLeadingText(source, term))) elements.push([term]);
    else elements.at(-1)?.push(term);
  }
  return elements.filter((element) => element.length > 0);
}

/** Splits `terms` at commas, and drops line breaks. */
export function splitAtCommas(source: string, terms: Term[]): Term[][] {
  const items: Term[][] = [[]];
  for (const term of terms) {
    if (term.kind === 'operator' && source[term.start] === ',') items.push([]);
    else if (term.kind !== 'separator') items.at(-1)?.push(term);
  }
  return items.filter((item) => item.length > 0);
}

/** Returns the name of a command without quotes, directory, module or `.exe`: `C:\Windows\net.exe` gives `net`. */
export function getCommandName(source: string, term: Term): string {
  const lastLexeme = term.lexemes.at(-1) ?? term;
  const path = source.slice(lastLexeme.start, lastLexeme.end).replace(/['"\u2018-\u201E`]/g, '');
  const fileName = path.slice(Math.max(path.lastIndexOf('\\'), path.lastIndexOf('/')) + 1);
  return fileName.replace(/\.(?:exe|com)$/i, '');
}

function appendLexeme(source: string, group: TermGroup, lexeme: Lexeme): Term {
  const lastTerm = group.terms.at(-1);
  if (lastTerm && (lexeme.kind === 'close' || continuesTerm(source, lastTerm, lexeme))) {
    lastTerm.end = lexeme.end;
    lastTerm.lexemes.push(lexeme);
    return lastTerm;
  }
  const term: Term = { start: lexeme.start, end: lexeme.end, kind: lexeme.kind, lexemes: [lexeme], groups: [] };
  group.terms.push(term);
  return term;
}

function continuesTerm(source: string, term: Term, lexeme: Lexeme): boolean {
  if (term.end !== lexeme.start || STANDALONE_KINDS.has(term.kind)) return false;
  if (term.kind === 'parameter' && source[term.end - 1] === ':') return false;
  if (lexeme.kind === 'operator') return MEMBER_OPERATORS.has(source.slice(lexeme.start, lexeme.end));
  return !STANDALONE_KINDS.has(lexeme.kind);
}
