import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { HelpTopic } from '@/services/reference/HelpTopic';
import { listLinks, parseMarkdown, splitSections } from '@/services/reference/page/MarkdownDocument';
import { parsePageLink } from '@/services/reference/page/pageLinks';
import { requireEnvironmentVariable } from '@test/support/reference/requireEnvironmentVariable';

import { convertDocs } from '../../scripts/reference/convertDocs';
import { createLinkResolver } from '../../scripts/reference/createLinkResolver';
import { readDocsPages } from '../../scripts/reference/readDocsPages';

const DOCS_DIRECTORY = requireEnvironmentVariable('POWERSHELL_DOCS_DIRECTORY');
const MARKDOWN_PATTERN = /```|\]\(|\]\[\w+\]|\*\*\w|\[![A-Z]+\]|(?:^|<p>)#{1,6} |&lt;!--|(?:^|<p>)\|.*\||&lt;\/?kbd/m;

let topics: HelpTopic[];
let topicsById: Map<string, HelpTopic>;

beforeAll(async () => {
  topics = await convertDocs(DOCS_DIRECTORY);
  topicsById = new Map(topics.map((topic) => [topic.id, topic]));
}, 180_000);

function listIds(predicate: (topic: HelpTopic) => boolean) {
  return topics.filter(predicate).map(({ id }) => id);
}

function listHrefs({ html }: HelpTopic) {
  return [...html.matchAll(/<a href="([^"]*)"/g)].map(([, href = '']) => href.replaceAll('&amp;', '&'));
}

it.each([
  ['cmdlet', 387],
  ['about', 169],
  ['provider', 8],
])('converts every %s topic', (kind, expectedCount) => {
  expect(listIds((topic) => topic.kind === kind)).toHaveLength(expectedCount);
});

it('has every built-in alias of PowerShell 7, without a 5.1 tag', () => {
  const aliasesJson = readFileSync(path.join(DOCS_DIRECTORY, '../builtin-aliases.json'), 'utf8');
  const aliases = JSON.parse(aliasesJson) as { name: string; definition: string }[];

  const convertedAliases = aliases.map(({ name }) => topicsById.get(name.toLowerCase()));

  expect(convertedAliases.map((alias) => [alias?.aliasTarget, alias?.versionTag])).toEqual(
    aliases.map(({ definition }) => [definition, undefined]),
  );
});

it('gives every topic a synopsis', () => {
  expect(listIds(({ synopsis }) => synopsis === '')).toEqual([]);
});

it('credits Microsoft and links to the source on every page', () => {
  expect(listIds(({ html }) => !/<footer>.*CC BY 4\.0.*href="https:\/\/learn\.microsoft\.com/.test(html))).toEqual([]);
});

it('leaves no Markdown outside code', () => {
  const removeCode = (html: string) => html.replace(/<(pre|code|small|h1)\b[\s\S]*?<\/\1>/g, '');

  expect(listIds(({ html }) => MARKDOWN_PATTERN.test(removeCode(html)))).toEqual([]);
});

it('puts every parameter in a parameter set', () => {
  const hasUnlistedParameter = ({ command }: HelpTopic) => {
    const listedNames = command?.parameterSets.flatMap(({ parameters }) => parameters.map(({ name }) => name));
    return command?.parameters.some(({ name }) => !listedNames?.includes(name)) ?? false;
  };

  expect(listIds(hasUnlistedParameter)).toEqual([]);
});

it('links inside the app only to topics that exist', () => {
  const links = topics.flatMap(listHrefs).map(parsePageLink);

  expect(links.filter((link) => link?.kind === 'topic' && !topicsById.has(link.topicId))).toEqual([]);
});

it('finds the target of every in-page anchor', () => {
  const hasBrokenAnchor = (topic: HelpTopic) =>
    listHrefs(topic).some(
      (href) => href.startsWith('#') && !topic.html.includes(` id="${decodeURIComponent(href.slice(1))}"`),
    );

  expect(listIds(hasBrokenAnchor)).toEqual([]);
});

it('resolves at least 98% of the related links that name a help page', async () => {
  const results = (await readDocsPages(DOCS_DIRECTORY)).flatMap((page) => {
    // Without topic names, the resolver gives each link its address on the web.
    const { sections } = splitSections(parseMarkdown(page.markdown, createLinkResolver(page, new Map())), ['h2']);
    const links = listLinks(sections.find(({ id }) => id === 'related-links' || id === 'see-also')?.tokens ?? []);
    const relatedIds = topicsById.get(page.name.toLowerCase())?.related ?? [];
    return links
      .flatMap(({ href }) => /\/powershell\/module\/.+\/([^/?#]+)/.exec(href)?.[1]?.toLowerCase() ?? [])
      .map((name) => relatedIds.includes(name.replace(/^about_(.+)_provider$/, '$1')));
  });

  expect(results.filter(Boolean).length / results.length).toBeGreaterThanOrEqual(0.98);
});
