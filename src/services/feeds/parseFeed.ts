import { XMLParser } from 'fast-xml-parser';

import {
  MAX_FEED_BODY_LENGTH,
  MAX_FEED_FIELD_LENGTH,
  MAX_FEED_ITEMS,
  MAX_FEED_TITLE_LENGTH,
  MAX_XML_DEPTH,
} from '@/constants/limits';
import { decodeText } from '@/utils/decodeText';
import { truncateText } from '@/utils/truncateText';
import { UserFacingError } from '@/utils/UserFacingError';

import type { Feed, FeedItem, FeedSource } from './feedSchema';
import { convertHtmlToText, decodeXmlText } from './feedText';
import { parseFeedDate } from './parseFeedDate';

const TEXT_ELEMENTS = ['title', 'link', 'guid', 'id', 'description', 'content:encoded', 'summary', 'content'];
const CLOSING_ROOT_TAG = /<\/(?:rss|feed)\s*>/;
const WEB_URL = /^https?:\/\/\S+$/i;
const WORDPRESS_FOOTER = /\nThe post [^\n]* appeared first on [^\n]*$/;

/** Child elements are arrays under their names, attributes are strings under `@name`, and text is under `#text`. */
type XmlElement = Record<string, unknown>;
type ItemFields = Omit<FeedItem, 'source'>;

// Text elements stay unparsed, which keeps mixed content in order and never expands an entity that a DOCTYPE defines.
const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  alwaysCreateTextNode: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  parseTagValue: false,
  processEntities: false,
  maxNestedTags: MAX_XML_DEPTH,
  stopNodes: TEXT_ELEMENTS.map((name) => `*.${name}`),
});

export class InvalidFeedError extends UserFacingError {
  constructor(cause?: unknown) {
    super('The site did not send a news feed. Try again later.', { cause });
  }
}

/** Reads RSS 2.0 and Atom. Throws InvalidFeedError for anything else, including a document that is cut short. */
export function parseFeed(source: FeedSource, bytes: Uint8Array): Omit<Feed, 'fetchedAt'> {
  const document = parseDocument(bytes);
  const [channel] = getChildren(getChildren(document, 'rss')[0], 'channel');
  const [atomFeed] = getChildren(document, 'feed');
  if (!channel && !atomFeed) throw new InvalidFeedError();

  const title = channel ? getText(channel, 'title') : getAtomText(atomFeed, 'title');
  const itemFields = channel
    ? getChildren(channel, 'item').map(readRssItem)
    : getChildren(atomFeed, 'entry').map(readAtomEntry);
  const itemsById = new Map(
    itemFields
      .filter((fields) => fields.title !== '' || fields.body !== '')
      .map((fields) => createItem(source, fields))
      .map((item) => [item.id, item]),
  );
  const items = [...itemsById.values()].sort((left, right) => getSortTime(right) - getSortTime(left));
  return { title: truncateText(title, MAX_FEED_TITLE_LENGTH), items: items.slice(0, MAX_FEED_ITEMS) };
}

function parseDocument(bytes: Uint8Array): XmlElement {
  try {
    const { text } = decodeText(bytes);
    // Publishers' feeds often have small faults, so only a missing end is treated as one.
    if (!CLOSING_ROOT_TAG.test(text)) throw new SyntaxError('The document has no closing rss or feed tag');
    return xmlParser.parse(text) as XmlElement;
  } catch (cause) {
    throw new InvalidFeedError(cause);
  }
}

function readRssItem(item: XmlElement): ItemFields {
  const id = getText(item, 'guid');
  const description = getText(item, 'description') || getText(item, 'content:encoded');
  // Bluesky, whose ids are at:// URIs, sends plain text where other publishers send HTML.
  const body = id.startsWith('at://') ? description : convertHtmlToText(description).replace(WORDPRESS_FOOTER, '');
  return {
    id,
    title: getText(item, 'title'),
    body,
    link: getText(item, 'link') || id,
    publishedAt: parseFeedDate(getText(item, 'pubDate') || getText(item, 'dc:date')),
  };
}

function readAtomEntry(entry: XmlElement): ItemFields {
  const pageLink = getChildren(entry, 'link').find((link) => ['', 'alternate'].includes(getSource(link, '@rel')));
  return {
    id: getText(entry, 'id'),
    title: getAtomText(entry, 'title'),
    body: getAtomText(entry, 'summary') || getAtomText(entry, 'content'),
    link: decodeXmlText(getSource(pageLink, '@href')),
    publishedAt: parseFeedDate(getText(entry, 'published') || getText(entry, 'updated')),
  };
}

function createItem(source: FeedSource, fields: ItemFields): FeedItem {
  const link = fields.link && WEB_URL.test(fields.link) ? fields.link : undefined;
  const title = truncateText(fields.title, MAX_FEED_TITLE_LENGTH);
  const body = truncateText(fields.body, MAX_FEED_BODY_LENGTH);
  return { id: fields.id || link || title + body, source, title, body, link, publishedAt: fields.publishedAt };
}

function getSortTime(item: FeedItem): number {
  return item.publishedAt ? Date.parse(item.publishedAt) : 0;
}

function getAtomText(parent: XmlElement | undefined, name: string): string {
  const [element] = getChildren(parent, name);
  const type = getSource(element, '@type');
  if (type === 'xhtml') return convertHtmlToText(getSource(element, '#text'));
  return type === 'html' ? convertHtmlToText(getText(parent, name)) : getText(parent, name);
}

function getText(parent: XmlElement | undefined, name: string): string {
  return decodeXmlText(getSource(getChildren(parent, name)[0], '#text')).trim();
}

function getSource(element: XmlElement | undefined, key: string): string {
  const value = element?.[key];
  return typeof value === 'string' ? value.slice(0, MAX_FEED_FIELD_LENGTH) : '';
}

function getChildren(parent: XmlElement | undefined, name: string): XmlElement[] {
  const children = parent?.[name];
  return Array.isArray(children) ? (children as XmlElement[]) : [];
}
