import type { TopicEntry } from '@/services/reference/HelpTopic';

export type ListItem =
  | { type: 'heading'; key: string; title: string; count: number }
  | { type: 'topic'; key: string; entry: TopicEntry; excerpt?: string };

const BOOKMARKS_TITLE = 'Bookmarks';

/** Bookmarks first, then every entry under its first letter. */
export function createIndexedItems(entries: TopicEntry[], bookmarkIds: string[]): ListItem[] {
  const sections = new Map([[BOOKMARKS_TITLE, entries.filter(({ id }) => bookmarkIds.includes(id))]]);
  for (const entry of entries) {
    const sectionEntries = sections.get(entry.firstLetter) ?? [];
    sectionEntries.push(entry);
    sections.set(entry.firstLetter, sectionEntries);
  }
  return [...sections].flatMap(([title, sectionEntries]) => createSectionItems(title, sectionEntries));
}

export function createSectionItems(title: string, entries: TopicEntry[], excerpts: string[] = []): ListItem[] {
  if (entries.length === 0) return [];
  const keyPrefix = title === BOOKMARKS_TITLE ? 'bookmark' : 'topic';
  return [
    { type: 'heading', key: `heading:${title}`, title, count: entries.length },
    ...entries.map((entry, index): ListItem => ({
      type: 'topic',
      key: `${keyPrefix}:${entry.id}`,
      entry,
      excerpt: excerpts[index],
    })),
  ];
}
