import { z } from 'zod';

import { MAX_TOPIC_NAME_LENGTH, MAX_TOPIC_SYNOPSIS_LENGTH } from '@/constants/limits';
import { commandMetadataSchema } from '@/powershell/CommandMetadata';

const nameSchema = z.string().min(1).max(MAX_TOPIC_NAME_LENGTH);

/** The part of a topic that lists, search and completion read. */
export const topicEntrySchema = z.object({
  /** The name in lower case. */
  id: nameSchema,
  kind: z.enum(['cmdlet', 'about', 'provider', 'alias']),
  name: nameSchema,
  synopsis: z.string().max(MAX_TOPIC_SYNOPSIS_LENGTH),
  source: z.enum(['standard', 'custom']),
  /** `A` to `Z`, or `#`. */
  firstLetter: z.string().regex(/^[A-Z#]$/),
  module: nameSchema.optional(),
  /** The only PowerShell version that has this topic, such as `5.1`. */
  versionTag: nameSchema.optional(),
  /** The definition of an alias. */
  aliasTarget: nameSchema.optional(),
});

export const topicPageSchema = topicEntrySchema.extend({
  /** The content of `<body>`. */
  html: z.string(),
  /** Topic ids. */
  related: z.array(z.string()),
  command: commandMetadataSchema.optional(),
});

export const helpTopicSchema = topicPageSchema.extend({
  /** The page as plain text. */
  searchText: z.string(),
  /** The version of the bundle that a standard topic came in. */
  bundleVersion: nameSchema.optional(),
});

export type TopicEntry = z.infer<typeof topicEntrySchema>;
export type TopicPage = z.infer<typeof topicPageSchema>;
export type HelpTopic = z.infer<typeof helpTopicSchema>;
export type TopicKind = TopicEntry['kind'];

export function createTopicId(name: string): string {
  return name.toLowerCase();
}

/** Orders a list. An about topic sorts by the word after `about_`. */
export function getSortKey({ id, kind }: Pick<TopicEntry, 'id' | 'kind'>): string {
  return kind === 'about' ? id.replace(/^about_/, '') : id;
}

export function getFirstLetter(entry: Pick<TopicEntry, 'id' | 'kind'>): string {
  const character = getSortKey(entry).charAt(0);
  return /[a-z]/.test(character) ? character.toUpperCase() : '#';
}
