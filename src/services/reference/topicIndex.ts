import { createTopicId, getSortKey, type TopicEntry, type TopicKind } from './HelpTopic';

/** An entry, and the stored set that holds its page. */
export interface IndexEntry extends TopicEntry {
  setId: string;
}

export interface TopicIndex {
  /** Sorted. */
  entries: Record<TopicKind, IndexEntry[]>;
  entriesById: ReadonlyMap<string, IndexEntry>;
}

/** When two entries have the same id, the later one wins. */
export function createTopicIndex(allEntries: IndexEntry[]): TopicIndex {
  const entriesById = new Map(allEntries.map((entry) => [entry.id, entry]));
  const sortedEntries = [...entriesById.values()]
    // The first letter leads, so that every name under `#` sorts before `A`.
    .map((entry) => ({ entry, sortKey: entry.firstLetter + getSortKey(entry) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
  const entries: TopicIndex['entries'] = { cmdlet: [], about: [], provider: [], alias: [] };
  for (const { entry } of sortedEntries) entries[entry.kind].push(entry);
  return { entries, entriesById };
}

/** Ignores case. Also finds a provider by the name of its about topic, as `about_Registry_Provider`. */
export function findEntry(entriesById: TopicIndex['entriesById'], name: string): IndexEntry | undefined {
  const id = createTopicId(name);
  return entriesById.get(id) ?? entriesById.get(id.replace(/^about_(.+)_provider$/, '$1'));
}

export function filterEntriesByName<Entry extends TopicEntry>(entries: Entry[], searchTerm: string): Entry[] {
  const term = createTopicId(searchTerm.trim());
  return term === '' ? entries : entries.filter(({ id }) => id.includes(term));
}

/** Returns `letter` if an entry starts with it, else the next letter that has one, else the last letter that has one. */
export function findNearestLetter(entries: TopicEntry[], letter: string): string | undefined {
  return (entries.find(({ firstLetter }) => firstLetter >= letter) ?? entries.at(-1))?.firstLetter;
}
