import { createTopicId, getFirstLetter, type TopicKind } from './HelpTopic';
import { createTopicIndex, filterEntriesByName, findEntry, findNearestLetter } from './topicIndex';

function createEntries(kind: TopicKind, ...names: string[]) {
  return names.map((name) => {
    const id = createTopicId(name);
    return {
      id,
      kind,
      name,
      synopsis: 'An item',
      source: 'standard' as const,
      firstLetter: getFirstLetter({ id, kind }),
      setId: '',
    };
  });
}

it('sorts symbols and other scripts before A, ignoring case', () => {
  const { entries } = createTopicIndex(createEntries('alias', 'Zip', 'öffnen', 'cd', '%'));

  expect(entries.alias.map(({ name }) => name)).toEqual(['%', 'öffnen', 'cd', 'Zip']);
});

it('matches names only, ignoring case', () => {
  const entries = createEntries('cmdlet', 'Get-ItemProperty', 'Get-Date');

  expect(filterEntriesByName(entries, 'ITEM').map(({ name }) => name)).toEqual(['Get-ItemProperty']);
});

it('finds a provider by the name of its about topic', () => {
  const { entriesById } = createTopicIndex(createEntries('provider', 'Registry'));

  expect(findEntry(entriesById, 'about_Registry_Provider')?.name).toBe('Registry');
});

it.each([
  ['G', 'G'],
  ['H', 'S'],
  ['Z', 'S'],
])('jumps from %s to %s', (letter, expectedLetter) => {
  expect(findNearestLetter(createEntries('cmdlet', 'Add-A', 'Get-A', 'Set-A'), letter)).toBe(expectedLetter);
});
