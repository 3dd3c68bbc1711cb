import fc from 'fast-check';

import { helpTopicSchema } from '@/services/reference/HelpTopic';
import { parseHelpFile } from '@/services/reference/parseHelpFile';
import { UserFacingError } from '@/utils/UserFacingError';
import { FUZZ_PARAMETERS, FUZZ_TIMEOUT_MS } from '@test/support/fuzzParameters';
import { createMamlCommand, WIDGET_MAML } from '@test/support/reference/createMaml';

const SEED_FILES: [name: string, text: string][] = [
  ['Widget-help.xml', WIDGET_MAML],
  [
    'Provider.xml',
    '<providerHelp><Name>Vault</Name><Tasks><Task><Title>a</Title></Task></Tasks><RelatedLinks>b</RelatedLinks></providerHelp>',
  ],
  [
    'about_A.help.txt',
    'TOPIC\n  a\nSHORT DESCRIPTION\n  b\nLONG DESCRIPTION\n  - c\n\n  | d | e |\nSEE ALSO\n  Get-F\n  G: https://h.test/',
  ],
  [
    'about_B.help.txt',
    '## A\n\n> [!NOTE]\n> [b](c.md#d) <kbd>e</kbd>\n\n```powershell\n$f\n```\n\n## See also\n\n[g](https://h.test/)',
  ],
  ['a.csv', '# Alias File\n"a","Get-A","b "c"","None"'],
  ['b.csv', '"Definition","Name"\n"Get-A","a"'],
  ['a.ps1', 'set-alias -Name:"a" -Value:"Get-A" -Description:""'],
  ['a.txt', 'CommandType Name\n----------- ----\nAlias       a -> Get-A'],
];

const FRAGMENTS = [
  '<',
  '>',
  '"',
  '&',
  '&lt;script&gt;',
  '&#x80;',
  '&#xD800;',
  '<![CDATA[',
  ']]>',
  '<!--',
  '-->',
  '<?',
  '<!DOCTYPE a [',
  '</command>',
  '<para>',
  '<__proto__/>',
  '<constructor/>',
  '\n',
  '\n\n',
  '`',
  '```',
  '**',
  '- ',
  '","',
  'javascript:',
  '<script>',
  '😀',
  'İ',
  '%',
];

const ALLOWED_TAG_PATTERN =
  /<\/?(?:a|b|blockquote|br|code|d[dlt]|details|div|em|h[1-6r]|header|i|kbd|li|main|nav|[ou]l|p|pre|s|section|small|span|strong|su[bp]|summary|t[dhr]|table|tbody|thead)(?: (?:class|id|start|style|tabindex|aria-label)="[^"<>]*"| href="(?:#|topic:|https?:)[^"<>]*")*>/gi;

const editArbitrary = fc.record({
  offset: fc.nat(),
  deletedLength: fc.nat(12),
  text: fc.oneof({ weight: 4, arbitrary: fc.constantFrom(...FRAGMENTS) }, fc.string({ unit: 'binary', maxLength: 4 })),
});

function expectTopicsOrUserError(fileName: string, bytes: Uint8Array) {
  let topics;
  try {
    topics = parseHelpFile(fileName, bytes);
  } catch (error) {
    if (error instanceof UserFacingError) return;
    throw error;
  }
  for (const topic of topics)
    expect(helpTopicSchema.parse(topic).html.replace(ALLOWED_TAG_PATTERN, '')).not.toMatch(/[<>]/);
}

it(
  'gives inert topics or a message for an edited help file',
  () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...SEED_FILES),
        fc.array(editArbitrary, { maxLength: 4 }),
        ([fileName, seedText], edits) => {
          const text = edits.reduce((current, edit) => {
            const start = edit.offset % (current.length + 1);
            return current.slice(0, start) + edit.text + current.slice(start + edit.deletedLength);
          }, seedText);
          expectTopicsOrUserError(fileName, Buffer.from(text));
        },
      ),
      FUZZ_PARAMETERS,
    );
  },
  FUZZ_TIMEOUT_MS,
);

it(
  'gives inert topics or a message for arbitrary bytes',
  () => {
    const fileNames = fc.constantFrom(...SEED_FILES.map(([fileName]) => fileName));
    fc.assert(fc.property(fileNames, fc.uint8Array(), expectTopicsOrUserError), FUZZ_PARAMETERS);
  },
  FUZZ_TIMEOUT_MS,
);

// A pattern that backtracks would take minutes on these inputs, and exceed the test's timeout.
it.each([
  ...FRAGMENTS,
  ' ',
  '-',
  'a',
  'a ',
  'A',
  '[',
  '(',
  'PS ',
  '$a',
  'https://',
  '<command ',
  '-- ',
  '"" ',
  '[a](b.md)',
])('finishes on a long run of %j', (fragment) => {
  const run = fragment.repeat(200_000 / fragment.length);
  const cdata = `<![CDATA[${run}]]>`;
  const content = `<examples><example><title>${cdata}</title><code>${cdata}</code></example></examples><parameters><parameter><name>a</name><type><name>${cdata}</name></type><description>${cdata}</description></parameter></parameters>`;
  expectTopicsOrUserError('a.xml', Buffer.from(createMamlCommand({ content })));
  for (const [fileName, seedText] of SEED_FILES) expectTopicsOrUserError(fileName, Buffer.from(`${seedText}${run}x`));
});
