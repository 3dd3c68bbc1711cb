import { loadSampleTopics } from '@test/support/reference/sampleBundle';

import { convertDocs } from './convertDocs';
import { createLinkResolver } from './createLinkResolver';
import { parseSyntaxBlock } from './parseSyntaxBlock';

async function findTopic(id: string) {
  return (await loadSampleTopics()).find((topic) => topic.id === id);
}

it('converts topics of all four kinds', async () => {
  const kinds = new Set((await loadSampleTopics()).map(({ kind }) => kind));

  expect(kinds).toEqual(new Set(['cmdlet', 'about', 'provider', 'alias']));
});

it('tags a cmdlet that only 5.1 has', async () => {
  expect((await findTopic('get-wmiobject'))?.versionTag).toBe('5.1');
});

it('reads an alias that is not valid YAML', async () => {
  expect((await findTopic('%'))?.related).toEqual(['foreach-object']);
});

it('adds a parameter that the syntax omits to the parameter set', async () => {
  const parameters = (await findTopic('get-childitem'))?.command?.parameterSets[0]?.parameters;

  expect(parameters).toContainEqual({ name: 'File', isMandatory: false });
});

it('records WhatIf as support for ShouldProcess', async () => {
  expect((await findTopic('stop-service'))?.command?.supportsShouldProcess).toBe(true);
});

it('renders an alert as a labelled note', async () => {
  expect((await findTopic('remove-item'))?.html).toContain(
    '<blockquote class="warning"><div class="label">WARNING</div>',
  );
});

it('names the missing directory of a wrong source', async () => {
  await expect(convertDocs(__dirname)).rejects.toThrow('not a checkout of PowerShell-Docs');
});

it.each([
  ['-Name <String[]>', { isMandatory: true, isPositional: false }],
  ['[-Name] <String[]>', { isMandatory: true, isPositional: true }],
  ['[-Name <String[]>]', { isMandatory: false, isPositional: false }],
  ['[[-Name] <String[]>]', { isMandatory: false, isPositional: true }],
  ['[-Name] [<CommonParameters>]', { isMandatory: false, isPositional: false }],
  ['-Name', { isMandatory: true, isPositional: false }],
])('reads the syntax %s', (syntax, expected) => {
  expect(parseSyntaxBlock(`Get-Widget ${syntax}`)).toMatchObject([{ name: 'Name', ...expected }]);
});

it.each([
  ['../Other/Get-Date.md#Notes', 'topic:?id=get-date&anchor=notes'],
  ['xref:Microsoft.PowerShell.Utility.Get-Date', 'topic:?id=get-date'],
  ['/powershell/module/other/get-date?view=powershell-7.6', 'topic:?id=get-date'],
  ['../Other/Get-Missing.md', 'https://learn.microsoft.com/powershell/module/other/get-missing'],
  ['xref:System.Text.Encoding.CodePage%2A', 'https://learn.microsoft.com/dotnet/api/system.text.encoding.codepage'],
  ['mailto:a@example.test', null],
])('resolves the link %s', (target, expectedHref) => {
  const page = { name: 'Get-Widget', relativePath: 'Widgets/Get-Widget.md' };

  expect(createLinkResolver(page, new Map([['get-date', 'Get-Date']]))(target, 'text')).toBe(expectedHref);
});
