import fc from 'fast-check';

import { MAX_HELP_FILE_BYTES, MAX_HELP_FILE_TOPICS, MAX_HELP_PARAMETER_SETS, MAX_XML_DEPTH } from '@/constants/limits';
import { createMaml, createMamlCommand, WIDGET_MAML } from '@test/support/reference/createMaml';

import { getSampleCommand } from './page/codeSamples';
import { escapeHtml } from './page/html';
import { parseHelpFile, parseHelpFileIncrementally } from './parseHelpFile';

function parseText(fileName: string, text: string) {
  return parseHelpFile(fileName, new TextEncoder().encode(text));
}

function parseTopic(fileName: string, text: string) {
  const [topic] = parseText(fileName, text);
  if (!topic) throw new Error(`${fileName} has no topic`);
  return topic;
}

function parseCommand(content: string) {
  return parseTopic('Widget-help.xml', createMaml(createMamlCommand({ content })));
}

function parseDescription(xml: string) {
  return parseCommand(`<description><para>${xml}</para></description>`);
}

function parseParameter(attributes: string, content = '<parameterValue>String</parameterValue>') {
  return parseCommand(`<parameters><parameter ${attributes}><name>Force</name>${content}</parameter></parameters>`);
}

function parseExample(content: string) {
  return parseCommand(`<examples><example>${content}</example></examples>`);
}

describe('MAML', () => {
  it('reads a command as a custom cmdlet topic', () => {
    expect(parseText('Widget-help.xml', WIDGET_MAML)).toMatchObject([
      {
        id: 'get-widget',
        kind: 'cmdlet',
        name: 'Get-Widget',
        synopsis: 'Gets the widgets in a warehouse.',
        source: 'custom',
        firstLetter: 'G',
        related: ['set-widget', 'get-service'],
      },
    ]);
  });

  it('counts positions from zero', () => {
    expect(parseTopic('Widget-help.xml', WIDGET_MAML).command?.parameterSets[0]?.parameters).toEqual([
      { name: 'Name', isMandatory: true, position: 0 },
    ]);
  });

  it('reads a single command as the root', () => {
    expect(parseTopic('Widget.xml', createMamlCommand()).name).toBe('Get-Widget');
  });

  it('reads UTF-16 that declares UTF-8', () => {
    const bytes = Buffer.from(`\uFEFF${WIDGET_MAML}`, 'utf16le');

    expect(parseHelpFile('Widget-help.xml', bytes)).toEqual(parseText('Widget-help.xml', WIDGET_MAML));
  });

  it('keeps the first of two commands with one name', () => {
    const maml = createMaml(createMamlCommand({ synopsis: 'First' }), createMamlCommand({ synopsis: 'Second' }));

    expect(parseText('a.xml', maml).map(({ synopsis }) => synopsis)).toEqual(['First']);
  });

  it('ignores a command inside a comment', () => {
    const maml = createMaml(`<!-- ${createMamlCommand({ name: 'Get-Old' })} -->`, createMamlCommand());

    expect(parseText('a.xml', maml).map(({ name }) => name)).toEqual(['Get-Widget']);
  });

  it('does not import the commands nested in a provider', () => {
    const nestedCommand = createMamlCommand({ name: 'Get-ChildItem' });
    const maml = createMaml(
      `<providerHelp><Name>Vault</Name><CmdletHelpPaths>${nestedCommand}</CmdletHelpPaths></providerHelp>`,
    );

    expect(parseText('a.xml', maml)).toMatchObject([{ name: 'Vault', kind: 'provider' }]);
  });

  it.each([
    ['007', '007'],
    ['1.10', '1.10'],
    ['it&#39;s', "it's"],
    ['&amp;lt;', '&lt;'],
    ['Use <b>Name</b> here', 'Use Name here'],
    ['<![CDATA[<?xml version="1.0"?> </command:command>]]>', '<?xml version="1.0"?> </command:command>'],
    ['\\\\server\\share\\*.txt and *_old_*', '\\\\server\\share\\*.txt and *_old_*'],
  ])('keeps the text of %s as written', (xml, expectedText) => {
    expect(parseDescription(xml).html).toContain(`<p>${escapeHtml(expectedText)}</p>`);
  });

  it('shows a script element as text', () => {
    expect(parseDescription('&lt;script&gt;alert(1)&lt;/script&gt;').html).toContain(
      '&lt;script&gt;alert(1)&lt;/script&gt;',
    );
  });

  it('does not link to a javascript: URI', () => {
    const link = '<navigationLink><linkText>Click</linkText><uri>javascript:alert(1)</uri></navigationLink>';

    expect(parseCommand(`<relatedLinks>${link}</relatedLinks>`).html).not.toContain('javascript:');
  });

  it('creates no element from any description text', () => {
    const fragment = fc.constantFrom(
      '<img src=x>',
      '"',
      '`',
      '**',
      '\n\n',
      '```',
      '- ',
      'https://a.test/',
      '# ',
      '> [!NOTE]',
      '$a = ',
    );
    fc.assert(
      fc.property(fc.array(fragment), (fragments) => {
        expect(parseDescription(escapeHtml(fragments.join(''))).html).not.toContain('<img');
      }),
      { seed: 3, numRuns: 200 },
    );
  });

  it('joins one item per paragraph into one list', () => {
    expect(parseDescription('- one</para><para>- two').html).toContain('<ul><li>one</li><li>two</li></ul>');
  });

  it('reads aliases="none" as no alias', () => {
    expect(parseParameter('aliases="none"').command?.parameters[0]?.aliases).toEqual([]);
  });

  it('splits a list of aliases', () => {
    expect(parseParameter('aliases="HostName , Computer"').command?.parameters[0]?.aliases).toEqual([
      'HostName',
      'Computer',
    ]);
  });

  it('writes a switch that has a parameterValue without a value', () => {
    const { searchText } = parseParameter(
      'required="false"',
      '<parameterValue required="false">SwitchParameter</parameterValue>',
    );

    expect(searchText).toContain('Get-Widget [-Force] ');
  });

  it('gives the picker a switch for the type Switch', () => {
    expect(parseParameter('', '<type><name>Switch</name></type>').command?.parameters[0]?.typeName).toBe(
      'SwitchParameter',
    );
  });

  it.each([
    ['true(ByValue,ByPropertyName)', 'Yes, by value or by property name'],
    ['ByValue (True), ByName (False)', 'Yes, by value'],
    ['ByValue (False), ByName (False)', undefined],
    ['true (FromRemainingArguments)', undefined],
  ])('reads pipelineinput="%s"', (value, expectedText) => {
    const { html } = parseParameter(`pipelineinput="${value}"`);

    expect(/<dt>Pipeline<\/dt><dd>(.*?)</.exec(html)?.[1]).toBe(expectedText);
  });

  it.each([
    ['plain paragraphs', '<para>Get-Widget -Name a</para><para>&#x80;</para><para>Finds it.</para>'],
    ['a fence', '<para>Finds it.\n\n```powershell\nGet-Widget -Name a\n```</para><para>&#x80;</para>'],
  ])('finds the code of an example whose introduction has it in %s', (_, introduction) => {
    const { html } = parseExample(`<introduction>${introduction}</introduction><code/>`);

    expect(getSampleCommand(html, 0)).toBe('Get-Widget -Name a');
    expect(html).not.toMatch(/```|\x80|€/);
  });

  it('removes the XML indentation from later lines of code', () => {
    expect(getSampleCommand(parseExample('<code>$a = 1\n          $b = 2</code>').html, 0)).toBe('$a = 1\n$b = 2');
  });

  it('gives the same topics incrementally', async () => {
    const bytes = new TextEncoder().encode(WIDGET_MAML);

    expect(await parseHelpFileIncrementally('a.xml', bytes, jest.fn())).toEqual(parseHelpFile('a.xml', bytes));
  });
});

describe('an invalid file', () => {
  it.each([
    ['a mismatched tag', '<h><p>a</h>', /^Line 1, column 8: .*'p'/],
    [
      'a mismatched tag in a later command',
      createMaml(createMamlCommand(), createMamlCommand({ content: '<a>' })),
      /^Line 16, column 1:/,
    ],
    ['two roots', `${createMamlCommand()}\n${createMamlCommand()}`, /^Line 8, .*root/],
    [
      'a cut file',
      WIDGET_MAML.slice(0, WIDGET_MAML.indexOf('</command:details>')),
      /^Line 6, column \d+: The file ends before 'command:details'/,
    ],
    [
      'too many parameter sets',
      createMamlCommand({ content: `<syntax>${'<syntaxItem/>'.repeat(MAX_HELP_PARAMETER_SETS + 1)}</syntax>` }),
      /too many/,
    ],
    ['no commands', '<helpItems/>', /describes no commands/],
    ['another schema', '<help><topic/></help>', /not PowerShell help/],
    ['no content', ' \n', /empty/],
    [
      'deep nesting',
      createMamlCommand({ content: '<a>'.repeat(MAX_XML_DEPTH + 1) + '</a>'.repeat(MAX_XML_DEPTH + 1) }),
      /nested/,
    ],
  ])('is reported for %s', (_, text, expectedMessage) => {
    expect(() => parseText('a-help.xml', text)).toThrow(expectedMessage);
  });

  it('names the encoding of Windows-1252 bytes', () => {
    expect(() => parseHelpFile('a.xml', Buffer.from(createMamlCommand({ synopsis: 'a \x96 b' }), 'latin1'))).toThrow(
      'UTF-8',
    );
  });

  it('is refused past the size limit', () => {
    expect(() => parseHelpFile('a.xml', new Uint8Array(MAX_HELP_FILE_BYTES + 1))).toThrow('larger than 20 MB');
  });

  it('is refused past the topic limit', () => {
    expect(() => parseText('a.csv', '"a","b","","None"\n'.repeat(MAX_HELP_FILE_TOPICS + 1))).toThrow(
      'more than 5,000 topics',
    );
  });

  it('is reported for text of no known kind', () => {
    expect(() => parseText('notes.txt', 'Buy milk')).toThrow('not a help file');
  });

  it('names the line of an incomplete alias', () => {
    expect(() => parseText('a.csv', '# Alias File\n"a","b","","None"\n"c"')).toThrow('Line 3');
  });
});

describe('an about topic', () => {
  const ABOUT_TEXT = `TOPIC
    about_Other

SHORT DESCRIPTION
    Explains the
    warehouse.

LONG DESCRIPTION
    | Aisle | Widgets |
    | 1     | 20      |

SEE ALSO
    Get-Widget
    Wiki: https://wiki.test/widgets
`;

  it('takes its name from the file and its letter from the word after about_', () => {
    expect(parseTopic('About_Widgets.Help.txt', ABOUT_TEXT)).toMatchObject({
      name: 'About_Widgets',
      kind: 'about',
      firstLetter: 'W',
    });
  });

  it('has the same name when it is imported a second time', () => {
    expect(parseTopic('about_Widgets.help (2).txt', ABOUT_TEXT).name).toBe('about_Widgets');
  });

  it('joins a synopsis that spans lines', () => {
    expect(parseTopic('about_Widgets.help.txt', ABOUT_TEXT).synopsis).toBe('Explains the warehouse.');
  });

  it('preserves the spacing of a table', () => {
    expect(parseTopic('about_Widgets.help.txt', ABOUT_TEXT).html).toContain(
      '<pre>| Aisle | Widgets |\n| 1     | 20      |</pre>',
    );
  });

  it('links the topics under SEE ALSO', () => {
    expect(parseTopic('about_Widgets.help.txt', ABOUT_TEXT).related).toEqual(['get-widget']);
  });

  it('links a labelled URL', () => {
    expect(parseTopic('about_Widgets.help.txt', ABOUT_TEXT).html).toContain(
      '<a href="https://wiki.test/widgets">Wiki</a>',
    );
  });

  it('does not take a comment for a Markdown heading', () => {
    expect(parseTopic('Widgets.walkthru.help.txt', '# List them\nGet-Widget').html).toContain(
      '<i class="comment"># List them</i>',
    );
  });

  it.each([
    '<script>alert(1)</script>',
    '<img src="https://a.test/x">',
    '![x](https://a.test/x)',
    '[x](javascript:alert(1))',
  ])('makes nothing active from %s in Markdown', (markdown) => {
    expect(parseTopic('about_A.help.txt', `## Title\n\n${markdown}`).html).not.toMatch(/<script|<img|href="javascript/);
  });
});

describe('an alias file', () => {
  it.each([
    ['Export-Alias', '# Alias File\n"ll","Get-ChildItem","Long, with "all"","ReadOnly, AllScope"'],
    ['Export-Alias saved by a spreadsheet', 'sep=;\n# Alias File;;;\n;;;\nll;Get-ChildItem;;None'],
    [
      'Export-Alias -As Script',
      'set-alias -Name:"ll" -Value:"Get-ChildItem" -Description:"Long, with "all"" -Option:"None"',
    ],
    ['a profile', "$limit = 3\nNew-Alias -Force ll 'Get-ChildItem' # long"],
    ['Export-Csv', '#TYPE AliasInfo\n"Definition","Source","Name"\n"Get-ChildItem",,"ll"'],
    ['Format-Table', '\nName Definition\n---- ----------\nll   Get-ChildItem\n'],
    [
      'Get-Alias',
      'CommandType Name                Version\n----------- ----                -------\nAlias       ll -> Get-ChildItem 7.0',
    ],
  ])('is read from %s', (_, text) => {
    expect(parseText('aliases.txt', text)).toMatchObject([
      { name: 'll', kind: 'alias', aliasTarget: 'Get-ChildItem', related: ['get-childitem'] },
    ]);
  });

  it('links a module-qualified definition to its command', () => {
    expect(parseTopic('a.csv', '"gw","Widgets\\Get-Widget","","None"').related).toEqual(['get-widget']);
  });

  it('links nothing for a path', () => {
    expect(parseTopic('a.csv', '"np","C:\\Tools\\np.exe","","None"').related).toEqual([]);
  });
});
