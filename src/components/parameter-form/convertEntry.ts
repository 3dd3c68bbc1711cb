import type { CommandArgument } from '@/powershell/CommandArgument';
import { quoteArgument } from '@/powershell/quoteArgument';

import type { ParameterEntry, ParameterField } from './parameterFields';

type EntryResult =
  { argument: CommandArgument; errorMessage?: undefined } | { argument?: undefined; errorMessage: string };

const NUMBER = /^([+-]?(?:\d+(?:\.\d*)?|\.\d+))\s*([kmgtp]b)?$/i;
const SIZE_SUFFIXES = ['', 'kb', 'mb', 'gb', 'tb', 'pb'];

/** Returns the argument for a checked `entry`, or the message that tells the user what to correct. */
export function convertEntry(field: ParameterField, entry: ParameterEntry): EntryResult {
  if (entry.expression !== null) return convertExpression(entry.expression);
  const [value = ''] = entry.values;
  switch (field.inputKind) {
    case 'switch':
      return { argument: { kind: 'boolean', value: true } };
    case 'boolean':
      return { argument: { kind: 'boolean', value: value === 'true' } };
    case 'choice':
      return entry.values.length === 0 ? { errorMessage: 'Choose a value.' } : convertText(field, entry.values);
    case 'integer':
    case 'decimal':
      return convertNumbers(field, entry.values);
    case 'secureString':
      return value === '' ? { errorMessage: 'Enter a value.' } : { argument: { kind: 'secureString', value } };
    case 'deferredSecret':
      return convertExpression(`Read-Host ${quoteArgument(field.parameter.name)} -AsSecureString`);
    case 'credential':
      return value === '' ? { errorMessage: 'Enter a user name.' } : { argument: { kind: 'string', value } };
    case 'scriptBlock':
      return convertExpression(/^\s*(?:\{[^]*\}|\$\w+)?\s*$/.test(value) ? value : `{ ${value.trim()} }`);
    case 'hashtable':
      return convertExpression(/^\s*(?:[@$[]|$)/.test(value) ? value : `@{ ${value.trim()} }`);
    case 'text':
      return convertText(field, entry.values);
  }
}

function convertExpression(source: string): EntryResult {
  if (source.trim() === '') return { errorMessage: 'Enter a value.' };
  return { argument: { kind: 'expression', value: source } };
}

function convertText({ isList, isMandatory }: ParameterField, values: string[]): EntryResult {
  const items = values.filter((value) => value !== '');
  if (items.length === 0 && isMandatory) return { errorMessage: 'Enter a value.' };
  if (isList && items.length > 0) return { argument: { kind: 'list', value: items } };
  return { argument: { kind: 'string', value: items[0] ?? '' } };
}

function convertNumbers(field: ParameterField, values: string[]): EntryResult {
  const { inputKind, isList } = field;
  const texts = values.map((value) => value.trim()).filter((text) => text !== '');
  const numbers = texts.map(parseNumber);
  const isValid = inputKind === 'integer' ? Number.isInteger : Number.isFinite;
  const [firstNumber] = numbers;
  if (firstNumber === undefined || !numbers.every(isValid)) {
    return { errorMessage: inputKind === 'integer' ? 'Enter a whole number.' : 'Enter a number, such as 2.5.' };
  }
  if (numbers.some((number) => Math.abs(number) > Number.MAX_SAFE_INTEGER)) {
    // A double would round it, so PowerShell converts the digits itself.
    return convertText(field, texts);
  }
  return { argument: isList ? { kind: 'list', value: numbers.map(String) } : { kind: 'number', value: firstNumber } };
}

/** Accepts PowerShell's size suffixes, as in `10GB`. */
function parseNumber(text: string): number {
  const match = NUMBER.exec(text);
  return match ? Number(match[1]) * 1024 ** SIZE_SUFFIXES.indexOf(match[2]?.toLowerCase() ?? '') : Number.NaN;
}
