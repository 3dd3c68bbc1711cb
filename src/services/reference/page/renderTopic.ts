import { MAX_TOPIC_NAME_LENGTH, MAX_TOPIC_SYNOPSIS_LENGTH } from '@/constants/limits';
import { truncateText } from '@/utils/truncateText';

import { createTopicId, getFirstLetter, type HelpTopic } from '../HelpTopic';
import { collapseWhitespace, escapeHtml, extractText } from './html';
import { parsePageLink, renderLink } from './pageLinks';

const MIN_SECTIONS_FOR_NAVIGATION = 3;
/** A parameter's summary and its table of facts would only add noise to a search. */
const REPEATED_TEXT_PATTERN = /<small>[^<]*<\/small>|<dl>.*?<\/dl>/g;
const LICENCE_URL = 'https://creativecommons.org/licenses/by/4.0/';

export interface PageSection {
  id: string;
  title: string;
  /** A section without content is left out. */
  html: string;
  itemCount?: number;
}

export interface RelatedLink {
  text: string;
  href: string;
}

export interface TopicContent extends Pick<
  HelpTopic,
  'kind' | 'name' | 'synopsis' | 'source' | 'module' | 'versionTag' | 'aliasTarget' | 'command'
> {
  aliases?: string[];
  sections: PageSection[];
  links: RelatedLink[];
  /** The original on Microsoft Learn. A page that has one credits Microsoft. */
  sourceUrl?: string;
}

/** Lays out every page, standard or custom. */
export function renderTopic(content: TopicContent): HelpTopic {
  const { kind, source, versionTag, command } = content;
  const name = truncateName(content.name);
  const id = createTopicId(name);
  const synopsis = collapseWhitespace(content.synopsis);
  const links = [...new Map(content.links.map((link) => [link.href, link])).values()];
  const sections = [...content.sections, createRelatedSection(links)].filter(({ html }) => html.trim() !== '');
  const sectionsHtml = sections.map(renderSection).join('');
  return {
    id,
    kind,
    name,
    synopsis: truncateText(synopsis, MAX_TOPIC_SYNOPSIS_LENGTH),
    source,
    firstLetter: getFirstLetter({ id, kind }),
    module: content.module ? truncateName(content.module) : undefined,
    versionTag,
    aliasTarget: content.aliasTarget ? truncateName(content.aliasTarget) : undefined,
    command,
    related: links
      .map(({ href }) => parsePageLink(href))
      .flatMap((link) => (link?.kind === 'topic' ? link.topicId : [])),
    searchText: `${name} ${synopsis} ${extractText(sectionsHtml.replace(REPEATED_TEXT_PATTERN, ''))}`,
    html:
      `<header><h1>${escapeHtml(synopsis || name)}</h1>${renderTags(content)}</header>` +
      `${renderNavigation(sections)}<main>${sectionsHtml}</main>${renderCredit(content.sourceUrl)}`,
  };
}

export function renderSubsection(heading: { title: string; id?: string; tag?: 'h3' | 'h4' }, html: string): string {
  const { title, id, tag = 'h3' } = heading;
  return `<${tag}${id ? ` id="${escapeHtml(id)}"` : ''}>${escapeHtml(title)}</${tag}>${html}`;
}

/** Leaves room for lower-casing, which doubles the length of `İ`. */
function truncateName(name: string): string {
  return truncateText(name, MAX_TOPIC_NAME_LENGTH / 2);
}

function renderTags({ kind, source, versionTag, aliases = [] }: TopicContent): string {
  const tags = [
    `<span class="tag kind">${kind}</span>`,
    source === 'custom' ? '<span class="tag custom">Custom</span>' : '',
    versionTag ? `<span class="tag">${escapeHtml(versionTag)}</span>` : '',
    ...aliases.map((alias) => `<span class="tag">alias ${escapeHtml(alias)}</span>`),
  ];
  return `<div class="tags">${tags.join('')}</div>`;
}

function renderNavigation(sections: PageSection[]): string {
  if (sections.length < MIN_SECTIONS_FOR_NAVIGATION) return '';
  const links = sections.map(({ id, title }) => renderLink(`#${id}`, escapeHtml(title)));
  return `<nav aria-label="Jump to a section">${links.join('')}</nav>`;
}

function renderSection({ id, title, html, itemCount }: PageSection): string {
  const count = itemCount ? ` <span class="count">${itemCount}</span>` : '';
  return `<section id="${escapeHtml(id)}"><h2>${escapeHtml(title)}${count}</h2>${html}</section>`;
}

function createRelatedSection(links: RelatedLink[]): PageSection {
  const html = links.map(({ text, href }) => renderLink(href, escapeHtml(text))).join(' ');
  return {
    id: 'related-links',
    title: 'Related',
    html: html && `<div class="related">${html}</div>`,
    itemCount: links.length,
  };
}

function renderCredit(sourceUrl: string | undefined): string {
  if (!sourceUrl) return '';
  return (
    `<footer>© Microsoft Corporation, under ${renderLink(LICENCE_URL, 'CC BY 4.0')}. ` +
    `Reformatted from ${renderLink(sourceUrl, 'the page on Microsoft Learn')}.</footer>`
  );
}
