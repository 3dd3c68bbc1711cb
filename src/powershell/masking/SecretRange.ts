import { splitPipelineElements, type Term } from '../parseTerms';
import { quoteString } from '../quoteArgument';

export interface SecretRange {
  start: number;
  end: number;
  /** Names the secret for the user, such as `-Password`. */
  label: string;
  /** Returns the source text that puts `value` in this range. */
  encodeValue: (value: string) => string;
  isInComment?: boolean;
}

const SCHEME_WITHOUT_LITERAL = /^(?:"(?:Bearer|Basic) (?:\$[\w:]+|\$\(\$[\w:.]+\))?"|'(?:Bearer|Basic) ')$/i;

/** Returns the literals in the value `term`. A variable or a command's result has none. */
export function findLiteralValues(source: string, term: Term | undefined, label: string): SecretRange[] {
  if (term === undefined) return [];
  if (isLiteral(source, term)) return [{ start: term.start, end: term.end, label, encodeValue: quoteString }];
  if (term.kind !== 'open') return [];

  // A cast such as `[string]'abc'`, or an expression such as `('ab' + 'c')`.
  const lastLexeme = term.lexemes.at(-1);
  if (lastLexeme?.kind === 'string' || lastLexeme?.kind === 'number') {
    const start = term.lexemes.find(({ kind }) => kind === lastLexeme.kind)?.start ?? term.start;
    return [{ start, end: term.end, label, encodeValue: quoteString }];
  }
  const [group] = term.groups;
  if (!group?.opener.endsWith('(')) return [];
  return splitPipelineElements(source, group.terms)
    .filter((element) => !element.some(({ kind }) => kind === 'command' || kind === 'keyword'))
    .flat()
    .filter((operand) => isLiteral(source, operand))
    .map(({ start, end }) => ({ start, end, label, encodeValue: quoteString }));
}

function isLiteral(source: string, term: Term): boolean {
  switch (term.kind) {
    case 'word':
    case 'number':
      return true;
    case 'string':
      // A password in double quotes can contain `$`, so only a string that is one whole expansion is exempt.
      return !isQuotedExpansion(term) && !SCHEME_WITHOUT_LITERAL.test(source.slice(term.start, term.end));
    case 'variable':
      return term.lexemes.some(({ kind }) => kind === 'word');
    default:
      return false;
  }
}

/** Returns whether `term` is `"$name"`, or `"$( )"` around a variable or a command. */
function isQuotedExpansion({ lexemes, groups }: Term): boolean {
  const textLength = lexemes.reduce((sum, { start, end, kind }) => sum + (kind === 'string' ? end - start : 0), 0);
  const expansions = [...lexemes.filter(({ kind }) => kind === 'variable'), ...groups.map(({ terms }) => terms[0])];
  const kind = expansions[0]?.kind;
  return textLength === '""'.length && expansions.length === 1 && (kind === 'variable' || kind === 'command');
}
