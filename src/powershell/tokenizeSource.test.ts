import fc from 'fast-check';

import { expectTokenizerInvariants, sourceArbitrary } from '@test/support/powerShellSource';

import { areStatesEqual, INITIAL_TOKENIZER_STATE, tokenizeLine, tokenizeSource } from './tokenizeSource';

/** Returns `kind:text` for each token except the operators. */
function describeTokens(source: string) {
  return tokenizeSource(source)
    .filter(({ kind }) => kind !== 'operator')
    .map(({ start, end, kind }) => `${kind}:${source.slice(start, end)}`);
}

describe('tokenizeSource', () => {
  it.each([
    [
      'a pipeline',
      'Get-Process | Select -First 3',
      ['command:Get-Process', 'command:Select', 'parameter:-First', 'number:3'],
    ],
    [
      'a backslash before a quote',
      '$p = "C:\\Logs\\"; Get-Date',
      ['variable:$p', 'string:"C:\\Logs\\"', 'command:Get-Date'],
    ],
    [
      'a command inside a string',
      '"$(Get-Item "a b").exe"; $x',
      ['string:"$(', 'command:Get-Item', 'string: "a b").exe"', 'variable:$x'],
    ],
    ['an indented here-string terminator', '@"\n  "@\n"@; ls', ['string:@"\n  "@\n"@', 'command:ls']],
    ['a verbatim here-string', "@'\r\n$a\r\n'@", ["string:@'\r\n$a\r\n'@"]],
    [
      'typographic dashes and quotes',
      "Get-Service –Name “it's”",
      ['command:Get-Service', 'parameter:–Name', "string:“it's”"],
    ],
    ['a hash inside a word', 'Write-Output a#b # note', ['command:Write-Output', 'comment:# note']],
    ['a block comment', 'ls <# a\nb #> -Force', ['command:ls', 'comment:<# a\nb #>', 'parameter:-Force']],
    ['an escaped variable', '"`$a $b"', ['string:"`$a ', 'variable:$b', 'string:"']],
    ['a braced variable', '${a b}; $env:Path', ['variable:${a b}', 'variable:$env:Path']],
    ['a keyword as an argument', 'Write-Output if', ['command:Write-Output']],
    ['foreach after a pipe', '1 | foreach { }', ['number:1', 'command:foreach']],
    ['a foreach loop', 'foreach ($a in ls) { }', ['keyword:foreach', 'variable:$a', 'keyword:in', 'command:ls']],
    ['process without a block', 'process notepad', ['command:process']],
    ['hashtable keys', '@{ if = ls\n end = 1 }', ['command:ls', 'number:1']],
    [
      'switch labels',
      'switch ($a)\n{ stop { ls } default { } }',
      ['keyword:switch', 'variable:$a', 'command:ls', 'keyword:default'],
    ],
    ['members', '$a.ForEach({ ls }).\n  Count', ['variable:$a', 'command:ls']],
    ['an attribute', '[Parameter(Mandatory)][int]$a', ['type:Parameter', 'type:int', 'variable:$a']],
    [
      'a class',
      'class A { static [int] Run() { ls } }',
      ['keyword:class', 'type:A', 'keyword:static', 'type:int', 'command:ls'],
    ],
    ['an enum', 'enum A { Hidden\n Open }', ['keyword:enum', 'type:A']],
    ['a function name', 'function Get-A { }', ['keyword:function']],
    ['a dot-sourced path', '. $root\\a.ps1', ['variable:$root', 'command:\\a.ps1']],
    ['a command that starts with a digit', '7z a', ['command:7z']],
    ['a line continuation', 'ls `\n a', ['command:ls']],
    ['an argument list over two lines', 'ls a,\n b', ['command:ls']],
    ['the stop-parsing token', 'icacls --% "a" $b | ls', ['command:icacls', 'command:ls']],
    ['an unclosed type name', '[int\nls', ['type:int', 'command:ls']],
  ])('tokenizes %s', (_, source, expected) => {
    expect(describeTokens(source)).toEqual(expected);
  });

  it('handles nesting deeper than the call stack', () => {
    expect(tokenizeSource(`${'('.repeat(100_000)}ls`)).toEqual([{ start: 100_000, end: 100_002, kind: 'command' }]);
  });

  it('returns ordered tokens, and the same ones line by line, for any text', () => {
    fc.assert(fc.property(sourceArbitrary, expectTokenizerInvariants), { seed: 1, numRuns: 500 });
  });
});

describe('areStatesEqual', () => {
  const getStateAfter = (line: string) => tokenizeLine(line, INITIAL_TOKENIZER_STATE).state;

  it('is true after lines that leave the same constructs open', () => {
    expect(areStatesEqual(getStateAfter('if ($a) {'), getStateAfter('while (1) { ls'))).toBe(true);
  });

  it('is false after a line that leaves a string open', () => {
    expect(areStatesEqual(getStateAfter('ls "a'), getStateAfter('ls "a"'))).toBe(false);
  });
});
