import fc from 'fast-check';

import type { Token } from '@/powershell/Token';
import { INITIAL_TOKENIZER_STATE, tokenizeLine, tokenizeSource } from '@/powershell/tokenizeSource';

const FRAGMENTS = [
  ...'(){}[]"\'`$@#;,|&.:=-+*<>?!\\/%“”‘’– \t\n\u00a0\0',
  ...[
    '\r\n',
    '$(',
    '@(',
    '@{',
    '${',
    '<#',
    '#>',
    '@"\n',
    '\n"@',
    "@'\n",
    "\n'@",
    '::',
    '--%',
    '2>&1',
    '1',
    '0x',
    '1kb',
  ],
  ...'if else foreach in switch default class enum hidden function param using process return'.split(' '),
  ...[
    'a',
    'Get-Item ',
    '$a',
    ' -Name ',
    '[int]',
    '[Parameter(',
    ' -Password ',
    '$token=',
    'net user ',
    'pwsh ',
    '****',
  ],
];

/** Mostly broken PowerShell, assembled from the pieces that change the tokenizer's state. */
export const sourceArbitrary = fc
  .array(
    fc.oneof(
      { weight: 30, arbitrary: fc.constantFrom(...FRAGMENTS) },
      { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
    ),
    {
      maxLength: 40,
      size: 'max',
    },
  )
  .map((fragments) => fragments.join(''));

/** Asserts that the tokens are ordered and in range, and that line-by-line tokenizing colours the same text. */
export function expectTokenizerInvariants(source: string) {
  const tokens = tokenizeSource(source);
  const misplacedTokens = tokens.filter(
    ({ start, end }, index) => start < (tokens[index - 1]?.end ?? 0) || end <= start || end > source.length,
  );
  expect(misplacedTokens).toEqual([]);

  let state = INITIAL_TOKENIZER_STATE;
  const kindsByLine = source.split(/\r\n?|\n/).flatMap((line) => {
    const result = tokenizeLine(line, state);
    state = result.state;
    return listVisibleKinds(line, result.tokens);
  });
  expect(kindsByLine.join()).toBe(listVisibleKinds(source, tokens).join());
}

function listVisibleKinds(text: string, tokens: Token[]) {
  const kinds = new Array<string>(text.length).fill('plain');
  for (const { start, end, kind } of tokens) kinds.fill(kind, start, end);
  return kinds.filter((_, index) => !/[\s`]/.test(text.charAt(index)));
}
