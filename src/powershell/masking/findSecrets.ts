import { isSecretName } from '../isSecretName';
import { getCommandName, getLeadingText, parseTerms, splitPipelineElements, type Term } from '../parseTerms';
import { quoteString } from '../quoteArgument';
import { decodeStringLiteral } from '../stringLiterals';
import type { Lexeme } from '../tokenizer/Lexeme';
import { scanLexemes } from '../tokenizer/scanLexemes';
import { findCommandSecrets } from './findCommandSecrets';
import { findNamedSecrets } from './findNamedSecrets';
import { findSecretsInText } from './findSecretsInText';
import type { SecretRange } from './SecretRange';

/** Commands whose string arguments are themselves command lines. */
const COMMAND_RUNNER =
  /^(?:pwsh|powershell|cmd|bash|sh|ssh|wsl|iex|Invoke-Expression|Start-Process|saps|start|schtasks|New-ScheduledTaskAction)$/i;
const OPTION_WITH_VALUE = /^(?:(?:--?|\/)([\w-]+)[:=]|([\w-]+)=)/;
/** How many levels of command lines inside strings and comments are examined. */
const MAX_NESTING_DEPTH = 2;

/** Returns the literal secrets in `source`, ordered and not overlapping. */
export function findSecrets(source: string, depth = 0): SecretRange[] {
  const { lexemes } = scanLexemes(source);
  const codeSecrets = parseTerms(source, lexemes).flatMap(({ terms }) =>
    splitPipelineElements(source, terms).flatMap((element, index, elements) => [
      ...findNamedSecrets(source, element),
      ...findCommandSecrets(source, element, elements[index - 1]),
      ...findSecretsInArguments(source, element, depth),
    ]),
  );
  const commentSecrets = lexemes.flatMap((lexeme) => findSecretsInComment(source, lexeme, depth));
  return removeOverlaps([...codeSecrets, ...commentSecrets]);
}

function findSecretsInArguments(source: string, element: Term[], depth: number): SecretRange[] {
  const hasCommandLines =
    depth < MAX_NESTING_DEPTH &&
    element.some((term) => term.kind === 'command' && COMMAND_RUNNER.test(getCommandName(source, term)));
  return element.flatMap((term) => {
    if (term.kind === 'word' || term.kind === 'parameter') return findSecretsInWord(source, term);
    return getStringLiterals(term).flatMap(({ start, end }) => {
      const { text, offsets, isExpandable, escapeText } = decodeStringLiteral(source.slice(start, end));
      const nestedSecrets = hasCommandLines ? findSecrets(text, depth + 1) : [];
      const textSecrets = findSecretsInText(text, isExpandable).map((range) => ({ ...range, encodeValue: String }));
      return [...nestedSecrets, ...textSecrets].map((range) => ({
        start: start + (offsets[range.start] ?? 0),
        end: start + (offsets[range.end] ?? 0),
        label: range.label,
        encodeValue: (value: string) => escapeText(range.encodeValue(value)),
      }));
    });
  });
}

/** Returns the ranges of the strings in `term`, each with its variables. Strings nested in another are left out. */
function getStringLiterals(term: Term): Pick<Term, 'start' | 'end'>[] {
  const stringLexemes = term.lexemes.filter(({ kind, isEmbedded }) => kind === 'string' && !isEmbedded);
  const [firstLexeme] = stringLexemes;
  return firstLexeme ? [{ start: firstLexeme.start, end: stringLexemes.at(-1)?.end ?? term.end }] : [];
}

function findSecretsInWord(source: string, term: Term): SecretRange[] {
  const text = source.slice(term.start, term.groups[0]?.start ?? term.end);
  const option = OPTION_WITH_VALUE.exec(getLeadingText(source, term));
  const name = option?.[1] ?? option?.[2] ?? '';
  if (option && isSecretName(name)) {
    const start = term.start + option[0].length;
    const isLiteral = start < term.end && !/^(?:\*|"?\$[\w:]*"?)?$/.test(text.slice(option[0].length));
    return isLiteral ? [{ start, end: term.end, label: name, encodeValue: quoteString }] : [];
  }
  return findSecretsInText(text, true).map(({ start, end, label }) => ({
    start: term.start + start,
    end: term.start + end,
    label,
    encodeValue: quoteString,
  }));
}

/** A command that was commented out still holds its secret. */
function findSecretsInComment(source: string, { start, end, kind }: Lexeme, depth: number): SecretRange[] {
  if (kind !== 'comment' || depth >= MAX_NESTING_DEPTH) return [];
  const isBlock = source[start] === '<';
  const textStart = start + (isBlock ? 2 : 1);
  const textEnd = isBlock && source.endsWith('#>', end) ? end - 2 : end;
  return findSecrets(source.slice(textStart, textEnd), depth + 1).map((range) => ({
    ...range,
    start: textStart + range.start,
    end: textStart + range.end,
    isInComment: true,
  }));
}

function removeOverlaps(ranges: SecretRange[]): SecretRange[] {
  const result: SecretRange[] = [];
  for (const range of ranges.sort((left, right) => left.start - right.start || right.end - left.end)) {
    const previousRange = result.at(-1);
    if (previousRange && range.start < previousRange.end) previousRange.end = Math.max(previousRange.end, range.end);
    else result.push(range);
  }
  return result;
}
