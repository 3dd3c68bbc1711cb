import type { CommandParameter } from './CommandMetadata';

export type ValueType =
  'switch' | 'boolean' | 'integer' | 'decimal' | 'secureString' | 'credential' | 'scriptBlock' | 'hashtable' | 'text';

const VALUE_TYPE_PATTERNS: [ValueType, RegExp][] = [
  ['switch', /^switch(?:parameter)?$/i],
  ['boolean', /^bool(?:ean)?$/i],
  ['integer', /^(?:u?(?:int(?:16|32|64)?|long|short)|s?byte)$/i],
  ['decimal', /^(?:double|single|float|decimal)$/i],
  ['secureString', /^securestring$/i],
  ['credential', /^pscredential$/i],
  ['scriptBlock', /^scriptblock$/i],
  ['hashtable', /^(?:hashtable|i?(?:ordered)?dictionary)$/i],
];

/** Returns `typeName` without namespaces and `Nullable`: ``System.Nullable`1[System.Int32]`` gives `Int32`. */
export function getShortTypeName(typeName: string): string {
  return typeName
    .replace(/\w+[.+]|`\d+/g, '')
    .replace(/^Nullable[[<]+(\w+).*$/i, '$1')
    .trim();
}

/** Returns the type of the parameter's value, or of each item if it takes a list. */
export function getValueType({ typeName }: CommandParameter): ValueType {
  const itemTypeName = getShortTypeName(typeName).replace(/\[\]$/, '');
  return VALUE_TYPE_PATTERNS.find(([, pattern]) => pattern.test(itemTypeName))?.[0] ?? 'text';
}

export function isListParameter({ typeName }: CommandParameter): boolean {
  return /\[\]$|^(?:array(?:list)?$|i?list[[<])/i.test(getShortTypeName(typeName));
}
