import { z } from 'zod';

export const FEED_SOURCES = ['blog', 'social'] as const;
export type FeedSource = (typeof FEED_SOURCES)[number];

/** `title` and `body` are plain text. */
const feedItemSchema = z.object({
  id: z.string(),
  source: z.enum(FEED_SOURCES),
  title: z.string(),
  body: z.string(),
  publishedAt: z.iso.datetime().optional(),
  /** An http or https URL. */
  link: z.string().optional(),
});

export const feedSchema = z.object({
  /** The publisher's own name for the feed. */
  title: z.string(),
  /** Newest first. */
  items: z.array(feedItemSchema),
  fetchedAt: z.iso.datetime(),
});

export type FeedItem = z.infer<typeof feedItemSchema>;
export type Feed = z.infer<typeof feedSchema>;
