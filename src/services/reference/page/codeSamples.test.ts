import fc from 'fast-check';

import { getSampleCommand, renderCodeSample } from './codeSamples';

it('reads back exactly the code that it rendered', () => {
  const fragment = fc.constantFrom('<', '&lt;', '"', "'", '$a', ' ', '\n', '</pre>', 'Get-Date', '#', '😀');
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      const code = fragments.join('');
      expect(getSampleCommand(renderCodeSample(code), 0)).toBe(code);
    }),
    { seed: 3 },
  );
});

it('colours the command after a prompt', () => {
  expect(renderCodeSample('PS C:\\> Get-Date')).toContain('PS C:\\&gt; <i class="command">Get-Date</i>');
});

it.each([
  ['PS> 1 + 1\n2\nPS> 2 + 2\n4', '1 + 1\n2 + 2'],
  ['C:\\PS>Get-Process |\n  sort CPU\n\nName\n----', 'Get-Process |\n  sort CPU'],
  ['PS> if ($a) {\n>> "yes"\n>> }\nyes', 'if ($a) {\n"yes"\n}'],
  ['PS C:\\> # List them\nGet-Widget', '# List them\nGet-Widget'],
])('leaves the prompts and output out of %j', (code, expectedCommand) => {
  expect(getSampleCommand(renderCodeSample(code), 0)).toBe(expectedCommand);
});
