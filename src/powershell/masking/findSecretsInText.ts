import { isSecretName } from '../isSecretName';
import type { SecretRange } from './SecretRange';

type TextRange = Omit<SecretRange, 'encodeValue'>;

const NAME = /[\w-]+/g;
const EQUALS_SIGN = / ?= ?/y;
const COLON = /:[ \t]*/y;
const QUOTED_KEY_END = /\\?["'][ \t]*[:=][ \t]*/y;
const DOUBLE_QUOTED_VALUE = /"([^"\\\r\n]*(?:\\.[^"\\\r\n]*)*)/y;
const SINGLE_QUOTED_VALUE = /'([^'\r\n]*)/y;
const QUERY_VALUE = /([^&#\s]*)/y;
const UNQUOTED_VALUE = /([^;\r\n]*)/y;
const JSON_NUMBER = /(\d*)/y;
const HEADER_NAME = /^(?:authorization|\w+-[\w-]+)$/i;
const EXPANSION = /^(?:\w+ )?(?:\$[\w:]+|\$\{[^}]*\}|\$\([^]*\))$/;
/** The last group of each pattern is the secret, and ends the match. */
const SELF_DESCRIBING_SECRETS: [label: string, pattern: RegExp][] = [
  ['Password', /:\/\/[^\s:/@]*:([^\s/]+)(?=@)/g],
  ['Token', /\bBearer +([\w.~+/=-]+)/g],
  ['Signature', /[?&]sig=([^&#\s]+)/g],
  ['Password', /\bIDENTIFIED BY '([^']+)/gi],
  ['Private key', /PRIVATE KEY-----\s*([\w+/=][\w+/=\s]*[\w+/=])/g],
];

/**
 * Finds secrets inside a string or a bare word: connection strings, URLs, JSON, HTTP headers and `/pass:a`. Where
 * `isExpandable` is true, a value that is only a variable is not a secret.
 */
export function findSecretsInText(text: string, isExpandable: boolean): TextRange[] {
  return [...findKeyedValues(text), ...findSelfDescribingSecrets(text)].filter(
    ({ start, end }) => start < end && !(isExpandable && EXPANSION.test(text.slice(start, end))),
  );
}

function findKeyedValues(text: string): TextRange[] {
  const ranges: TextRange[] = [];
  for (const { 0: name, index } of text.matchAll(NAME)) {
    const nameEnd = index + name.length;
    const isInsideValue = index < (ranges.at(-1)?.end ?? 0);
    if (isInsideValue || !/[\\"' :=]/.test(text.charAt(nameEnd)) || !isSecretName(name)) continue;
    const value = findValue(text, name, index);
    if (value) ranges.push({ ...value, label: name });
  }
  return ranges;
}

function findValue(text: string, name: string, nameStart: number): Pick<TextRange, 'start' | 'end'> | null {
  const nameEnd = nameStart + name.length;
  const precedingCharacter = text.charAt(nameStart - 1);
  const allowsColon = (precedingCharacter === '/' && text[nameStart - 2] !== '/') || HEADER_NAME.test(name);
  const quotedKeyEnd = matchAt(QUOTED_KEY_END, text, nameEnd);
  const separator =
    quotedKeyEnd ?? matchAt(EQUALS_SIGN, text, nameEnd) ?? (allowsColon && matchAt(COLON, text, nameEnd));
  if (!separator) return null;

  const valueStart = nameEnd + separator[0].length;
  const unquotedValue = /[?&]/.test(precedingCharacter) ? QUERY_VALUE : UNQUOTED_VALUE;
  const isJsonLiteral = quotedKeyEnd !== null && !/[\\$]/.test(text.charAt(valueStart));
  const match =
    matchAt(DOUBLE_QUOTED_VALUE, text, valueStart) ??
    matchAt(SINGLE_QUOTED_VALUE, text, valueStart) ??
    matchAt(isJsonLiteral ? JSON_NUMBER : unquotedValue, text, valueStart);
  return match && getLastGroupRange(match);
}

function findSelfDescribingSecrets(text: string): TextRange[] {
  return SELF_DESCRIBING_SECRETS.flatMap(([label, pattern]) =>
    Array.from(text.matchAll(pattern), (match) => ({ ...getLastGroupRange(match), label })),
  );
}

function matchAt(pattern: RegExp, text: string, index: number): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

function getLastGroupRange(match: RegExpExecArray): Pick<TextRange, 'start' | 'end'> {
  const end = match.index + match[0].length;
  return { start: end - (match[1]?.length ?? 0), end };
}
