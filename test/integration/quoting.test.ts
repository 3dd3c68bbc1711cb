import fc from 'fast-check';

import { fillMaskedValues } from '@/powershell/maskSecrets';
import { quoteArgument } from '@/powershell/quoteArgument';

import { runPowerShell } from './support/runPowerShell';

const SYNTAX_CHARACTERS = [...'aZ_é019 .\\/:*?@=+%~-–$`\'"‘’‚‛“”„(){}[],;|&<>#!\r\n\t\0\u00a0', '\ud800'];
const VALUES = [
  ...['O’Brien', 'a b', '$(1+1)', '-x', '007', '', '1kb', '0x10', '--%', '--', '@a', '*', '..', 'NaN'],
  ...fc.sample(fc.string({ unit: fc.constantFrom(...SYNTAX_CHARACTERS), maxLength: 6 }), { seed: 1, numRuns: 3000 }),
  ...fc.sample(fc.string({ unit: 'binary' }), { seed: 2, numRuns: 500 }),
];

/** Returns what an untyped parameter receives from each `Show-Value` call: its type and its UTF-16 code units. */
function runCalls(calls: string[]) {
  const definition = `function Show-Value { param($Password) "$($Password.GetType().Name):$([int[]] $Password.ToCharArray())" }`;
  return runPowerShell([definition, ...calls].join('\n'))
    .trimEnd()
    .split(/\r?\n/);
}

const describeValue = (value: string) =>
  `String:${value
    .split('')
    .map((unit) => unit.charCodeAt(0))
    .join(' ')}`;

describe('real PowerShell', () => {
  it.each([
    ['a named argument', (value: string) => `Show-Value -Password ${quoteArgument(value)}`],
    ['a positional argument', (value: string) => `Show-Value ${quoteArgument(value)}`],
    ['a filled-in mask', (value: string) => fillMaskedValues('Show-Value -Password ****', [value])],
    [
      'a filled-in mask in a nested command',
      (value: string) => fillMaskedValues('iex "Show-Value -Password ****"', [value]),
    ],
  ])('receives each value unchanged as %s', (_, createCall) => {
    expect(runCalls(VALUES.map(createCall))).toEqual(VALUES.map(describeValue));
  });
});
