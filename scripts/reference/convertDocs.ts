import path from 'node:path';

import { helpTopicSchema, type HelpTopic } from '@/services/reference/HelpTopic';
import { parseMarkdown } from '@/services/reference/page/MarkdownDocument';
import { renderTopic } from '@/services/reference/page/renderTopic';
import { renderAliasTopic } from '@/services/reference/renderAliasTopic';

import { convertAboutPage } from './convertAboutPage';
import { convertCmdletPage } from './convertCmdletPage';
import { createLinkResolver } from './createLinkResolver';
import { listAliases } from './listAliases';
import { CURRENT_VERSION, readDocsPages, type DocsPage } from './readDocsPages';

/** Converts a checkout of MicrosoftDocs/PowerShell-Docs into the records of a bundle. */
export async function convertDocs(sourceDirectory: string): Promise<HelpTopic[]> {
  const pages = await readDocsPages(sourceDirectory);
  const topicNames = new Map(pages.map((page) => [path.basename(page.relativePath, '.md').toLowerCase(), page.name]));
  const latestDate = pages
    .flatMap(({ updatedOn }) => updatedOn ?? [])
    .sort()
    .at(-1);
  const bundleVersion = latestDate ? `${CURRENT_VERSION} (${latestDate})` : CURRENT_VERSION;
  const topics = new Map<string, HelpTopic>();
  for (const page of pages) {
    try {
      for (const topic of convertPage(page, topicNames)) {
        if (topics.has(topic.id)) throw new Error(`Topic id ${topic.id} is defined twice`);
        topics.set(topic.id, helpTopicSchema.parse({ ...topic, bundleVersion }));
      }
    } catch (cause) {
      throw new Error(`Could not convert ${page.relativePath}: ${String(cause)}`, { cause });
    }
  }
  return [...topics.values()];
}

/** Returns the page's topic, then a topic for each of its aliases. */
function convertPage(page: DocsPage, topicNames: ReadonlyMap<string, string>): HelpTopic[] {
  const { kind, name, module, versionTag, sourceUrl } = page;
  const tokens = parseMarkdown(page.markdown, createLinkResolver(page, topicNames));
  const aliases = listAliases(page);
  const topic = renderTopic({
    ...(kind === 'cmdlet' ? convertCmdletPage(name, tokens) : convertAboutPage(tokens)),
    kind,
    name,
    module,
    versionTag,
    sourceUrl,
    source: 'standard',
    aliases: aliases
      .filter((alias) => alias.definition === name && alias.versionTag === versionTag)
      .map((alias) => alias.name),
  });
  return [topic, ...aliases.map(renderAliasTopic)];
}
