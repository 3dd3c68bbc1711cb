import type { TopicEntry } from './HelpTopic';

const EXCERPT_LEAD_LENGTH = 24;
const EXCERPT_LENGTH = 140;
const MAX_COUNTED_OCCURRENCES = 20;

export interface TextMatch {
  entry: TopicEntry;
  excerpt: string;
  /** Higher is more relevant. */
  score: number;
}

/** Matches when `searchText` contains every word of `searchTerm`. The whole phrase and the synopsis rank higher. */
export function matchTopicText(entry: TopicEntry, searchText: string, searchTerm: string): TextMatch | null {
  const words = searchTerm.toLowerCase().trim().split(/\s+/);
  const text = searchText.toLowerCase();
  if (!words.every((word) => text.includes(word))) return null;
  const phrase = words.join(' ');
  const phraseCount = text.split(phrase, MAX_COUNTED_OCCURRENCES + 1).length - 1;
  const heading = `${entry.name} ${entry.synopsis}`.toLowerCase();
  const headingWordCount = words.filter((word) => heading.includes(word)).length;
  const matchIndex = text.indexOf(phraseCount > 0 ? phrase : (words[0] ?? ''), heading.length);
  return {
    entry,
    excerpt:
      headingWordCount === words.length || matchIndex < 0 ? entry.synopsis : createExcerpt(searchText, matchIndex),
    score: phraseCount + (headingWordCount / words.length) * MAX_COUNTED_OCCURRENCES,
  };
}

function createExcerpt(text: string, matchIndex: number): string {
  const start = text.lastIndexOf(' ', matchIndex - EXCERPT_LEAD_LENGTH) + 1;
  return `…${text.slice(start, start + EXCERPT_LENGTH)}`;
}
