import type { Token } from 'markdown-it';

import { extractText } from '@/services/reference/page/html';
import { listLinks, renderMarkdown, splitSections } from '@/services/reference/page/MarkdownDocument';

import type { PageContent } from './convertCmdletPage';

/** Also converts a provider's page, which is an about topic in the source. */
export function convertAboutPage(tokens: Token[]): PageContent {
  const [titleSection, ...markdownSections] = splitSections(tokens, ['h1', 'h2']).sections;
  const introduction = { id: 'introduction', title: 'Introduction', tokens: titleSection?.tokens ?? [] };
  const sections = [introduction, ...markdownSections].map((section) => ({
    ...section,
    html: renderMarkdown(section.tokens),
  }));
  const summary = sections.find(({ id }) => id === 'short-description');
  const seeAlso = sections.find(({ id }) => id === 'see-also');
  const description = sections.find(({ id, html }) => html !== '' && /^introduction$|description$/.test(id));
  const synopsisHtml = /<p>[\s\S]*?<\/p>/.exec(description?.html ?? '')?.[0] ?? '';
  const hasOnlyLinks = (html: string): boolean => extractText(html.replace(/<a [\s\S]*?<\/a>/g, '')) === '';
  return {
    synopsis: extractText(synopsisHtml),
    sections: sections
      .map((section) => (section === summary ? { ...section, html: section.html.replace(synopsisHtml, '') } : section))
      .filter((section) => section.id !== 'provider-name' && !(section === seeAlso && hasOnlyLinks(section.html))),
    links: listLinks(seeAlso?.tokens ?? []),
  };
}
