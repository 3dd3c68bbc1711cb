import { isSecretName } from '../isSecretName';
import { getLeadingText, splitAtCommas, type Term } from '../parseTerms';
import { findLiteralValues, type SecretRange } from './SecretRange';

const OPTION = /^(?:[-\u2013-\u2015]{1,2}|\/)([\w-]+):?$|^(\w+)=$/;
const OPTION_KINDS = new Set(['parameter', 'word', 'string']);
const BINDING_OPERATOR = /^(?:\+?=|\?\?=|-[ci]?(?:eq|ne))$/i;
const JOINING_OPERATOR = /^[,+]$/;
const TRAILING_NAME = /([\w-]+)['"\u2018-\u201E\]}]*$/;
const MAX_NAME_LENGTH = 80;
const PASSWORD_METHOD = /(?:Set|Change|Reset)Password$/i;
/** Calls whose password follows other arguments, with the index of that password. */
const CREDENTIAL_CALLS: [callee: RegExp, argumentIndex: number][] = [
  [/(?:(?:(?:Network|PS)Credential|X509Certificate2?)(?:\]::new)?|ValidateCredentials)$/i, 1],
  [/DirectoryEntry(?:\]::new)?$/i, 2],
];

/** Finds values that follow a secret's name: `-Password a`, `--token a`, `$secret = 'a'`, `.SetPassword('a')`. */
export function findNamedSecrets(source: string, terms: Term[]): SecretRange[] {
  return terms.flatMap((term, index) => {
    if (term.kind === 'operator') return findAssignedSecrets(source, terms, index);
    return [...findOptionSecrets(source, terms, index), ...findCallSecrets(source, term)];
  });
}

/** Returns the name that ends at `end`, as in `$env:API_TOKEN`, `$user.Password` or `$headers['Token']`. */
export function getTrailingName(source: string, { start, end }: Pick<Term, 'start' | 'end'>): string {
  return TRAILING_NAME.exec(source.slice(Math.max(start, end - MAX_NAME_LENGTH), end))?.[1] ?? '';
}

function findOptionSecrets(source: string, terms: Term[], index: number): SecretRange[] {
  const term = terms[index];
  if (!term || !OPTION_KINDS.has(term.kind) || term.lexemes.length > 1) return [];
  const text = getLeadingText(source, term);
  const option = term.kind === 'string' ? text.slice(1, -1) : text;
  const match = OPTION.exec(option);
  if (!match || !isSecretName(match[1] ?? match[2] ?? '')) return [];
  const label = option.replace(/[:=]$/, '');
  const value = terms[index + 1];
  // An option inside a list, as in `-ArgumentList '--token', 'a'`.
  if (getLeadingText(source, value) === ',') return findLiteralValues(source, terms[index + 2], label);
  // After a colon, even a word that starts with a dash is the value.
  if (value?.kind === 'parameter' && value.start === term.end) {
    return findLiteralValues(source, { ...value, kind: 'word' }, label);
  }
  return findJoinedValues(source, terms, index + 1, label);
}

function findAssignedSecrets(source: string, terms: Term[], index: number): SecretRange[] {
  const target = terms[index - 1];
  if (!target || !BINDING_OPERATOR.test(getLeadingText(source, terms[index]))) return [];
  const name = getTrailingName(source, target);
  return isSecretName(name) ? findJoinedValues(source, terms, index + 1, name) : [];
}

/** Finds the literals of the value at `startIndex`, and of those joined to it by `,` or `+`. */
function findJoinedValues(source: string, terms: Term[], startIndex: number, label: string): SecretRange[] {
  let endIndex = startIndex + 1;
  while (JOINING_OPERATOR.test(getLeadingText(source, terms[endIndex]))) endIndex += 2;
  return terms.slice(startIndex, endIndex).flatMap((term) => findLiteralValues(source, term, label));
}

function findCallSecrets(source: string, term: Term): SecretRange[] {
  return term.groups.flatMap((group) => {
    if (group.opener !== '(' || group.start === term.start) return [];
    const callee = source.slice(Math.max(term.start, group.start - MAX_NAME_LENGTH), group.start);
    const callArguments = splitAtCommas(source, group.terms);
    return selectSecretArguments(source, callee, callArguments)
      .flat()
      .flatMap((argument) => findLiteralValues(source, argument, 'Password'));
  });
}

function selectSecretArguments(source: string, callee: string, callArguments: Term[][]): Term[][] {
  if (PASSWORD_METHOD.test(callee)) return callArguments;
  const argumentIndex = CREDENTIAL_CALLS.find(([pattern]) => pattern.test(callee))?.[1];
  if (argumentIndex !== undefined) return callArguments.slice(argumentIndex, argumentIndex + 1);
  // A name and a value, as in `SetEnvironmentVariable('API_TOKEN', 'a')` or `Invoke('SetPassword', 'a')`.
  const name = callArguments[0]?.[0];
  const isNamedValue = /\.(?:Add|Put|Invoke\w*)$|[.:]Set\w*$/i.test(callee) && name?.kind === 'string';
  return isNamedValue && isSecretName(getTrailingName(source, name)) ? callArguments.slice(1, 2) : [];
}
