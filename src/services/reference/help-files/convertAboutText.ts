import type { HelpTopic } from '../HelpTopic';
import { extractText } from '../page/html';
import { listLinks, parseMarkdown, renderMarkdown, splitSections } from '../page/MarkdownDocument';
import { createTopicHref, isWebUrl } from '../page/pageLinks';
import { isUpperCaseHeading, renderPlainText } from '../page/renderPlainText';
import { renderTopic, type PageSection, type RelatedLink } from '../page/renderTopic';
import { resolveHelpLinks, type HelpLink } from '../renderCommandHelp';

const KNOWN_HEADING_PATTERN = /^\s*(?:topic|(?:short|long) description|see also):?$/i;

interface AboutSection extends PageSection {
  links: RelatedLink[];
}

export function convertAboutText(name: string, text: string): HelpTopic {
  // A single `#` also starts a PowerShell comment, so it alone does not mark Markdown.
  const isMarkdown = /^(?:#{2,6} |```|~~~)/m.test(text) && !/^TOPIC\s*$/m.test(text);
  const allSections = isMarkdown ? readMarkdownSections(text) : readTextSections(text);
  const synopsisSection = allSections.find(({ title }) => /^short description$/i.test(title));
  const sections = allSections.filter((section) => section !== synopsisSection && !/^topic$/i.test(section.title));
  return renderTopic({
    kind: 'about',
    source: 'custom',
    name,
    synopsis: extractText(synopsisSection?.html ?? findOpeningText(sections[0]?.html ?? '')),
    sections,
    links: allSections.flatMap(({ links }) => links),
  });
}

function findOpeningText(html: string): string {
  return (/<p>[\s\S]*?<\/p>/.exec(html) ?? /<h\d.*/.exec(html))?.[0] ?? '';
}

function isSeeAlso(title: string): boolean {
  return /^see also$/i.test(title);
}

function readMarkdownSections(text: string): AboutSection[] {
  const tokens = parseMarkdown(text.replace(/^---\n[\s\S]*?\n---\n/, ''), resolveMarkdownLink);
  const { introduction, sections } = splitSections(tokens, ['h1', 'h2']);
  return [{ id: 'overview', title: 'Description', tokens: introduction }, ...sections]
    .map(({ id, title, tokens: sectionTokens }) => {
      const links = isSeeAlso(title) ? listLinks(sectionTokens) : [];
      return { id, title, links, html: links.length > 0 ? '' : renderMarkdown(sectionTokens) };
    })
    .filter(({ html, links }) => html !== '' || links.length > 0);
}

function resolveMarkdownLink(target: string): string | null {
  if (isWebUrl(target) || target.startsWith('#')) return target;
  const [, topicName, anchor] = /^(?:[\w.-]+\/)*([\w.-]+)\.md(?:#(.*))?$/.exec(target) ?? [];
  return topicName ? createTopicHref(topicName, anchor) : null;
}

function readTextSections(text: string): AboutSection[] {
  let section = { title: 'Description', lines: [] as string[] };
  const sections = [section];
  for (const line of text.split('\n').map((rawLine) => rawLine.trimEnd())) {
    if (KNOWN_HEADING_PATTERN.test(line) || (/^\S/.test(line) && isUpperCaseHeading(line))) {
      section = { title: line.trim().replace(/:$/, ''), lines: [] };
      sections.push(section);
    } else {
      section.lines.push(line);
    }
  }
  return sections
    .filter(({ lines }) => lines.some(Boolean))
    .map(({ title, lines }, index) => {
      const links = isSeeAlso(title) ? lines.map(parseSeeAlsoLine) : [];
      return {
        id: `section-${index}`,
        title,
        html: renderPlainText(lines.filter((_, lineIndex) => !links[lineIndex]).join('\n')),
        links: resolveHelpLinks(links.filter((link) => link !== null)),
      };
    });
}

/** Reads a topic name, a URL or `Label: URL`. Returns `null` for prose. */
function parseSeeAlsoLine(line: string): HelpLink | null {
  const words = line
    .trim()
    .replace(/^[-*] /, '')
    .split(' ');
  const lastWord = words.pop() ?? '';
  if (words.length === 0) return { text: lastWord, uri: '' };
  return isWebUrl(lastWord) && words.at(-1)?.endsWith(':') ? { text: words.join(' '), uri: lastWord } : null;
}
