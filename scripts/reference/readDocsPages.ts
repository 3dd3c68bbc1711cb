import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { createTopicId, type TopicKind } from '@/services/reference/HelpTopic';
import { decodeText } from '@/utils/decodeText';

export const CURRENT_VERSION = '7.6';
export const LEGACY_VERSION = '5.1';

export const MODULES_URL = 'https://learn.microsoft.com/powershell/module/';

export interface DocsPage {
  kind: Exclude<TopicKind, 'alias'>;
  /** The topic's name. A provider's is `Registry`, although its file is `about_Registry_Provider.md`. */
  name: string;
  /** Under the version's directory, with forward slashes. */
  relativePath: string;
  module: string;
  versionTag?: string;
  aliases: string[];
  /** Aliases that only LEGACY_VERSION has for a cmdlet that both versions have, such as `curl`. */
  legacyAliases: string[];
  sourceUrl?: string;
  /** As `YYYY-MM-DD`. */
  updatedOn?: string;
  markdown: string;
}

/** Reads every topic of CURRENT_VERSION, then those that only LEGACY_VERSION has. */
export async function readDocsPages(sourceDirectory: string): Promise<DocsPage[]> {
  const currentDirectory = path.join(sourceDirectory, 'reference', CURRENT_VERSION);
  if (!existsSync(currentDirectory)) {
    throw new Error(`sourceDirectory is not a checkout of PowerShell-Docs: ${currentDirectory} does not exist`);
  }
  const currentPages = await readVersionPages(currentDirectory);
  const currentIds = new Set(currentPages.map(({ name }) => createTopicId(name)));
  const legacyDirectory = path.join(sourceDirectory, 'reference', LEGACY_VERSION);
  const legacyPages = existsSync(legacyDirectory) ? await readVersionPages(legacyDirectory) : [];
  return [
    ...currentPages.map((page) => {
      const legacyAliases = legacyPages.find(({ name }) => name === page.name)?.aliases ?? [];
      return { ...page, legacyAliases: legacyAliases.filter((alias) => !page.aliases.includes(alias)) };
    }),
    ...legacyPages
      .filter(({ name }) => !currentIds.has(createTopicId(name)))
      .map((page) => ({ ...page, versionTag: LEGACY_VERSION })),
  ];
}

async function readVersionPages(directory: string): Promise<DocsPage[]> {
  const pages: DocsPage[] = [];
  const filePaths = (await readdir(directory, { recursive: true })).filter((filePath) => filePath.endsWith('.md'));
  for (const filePath of filePaths.sort()) {
    const text = decodeText(await readFile(path.join(directory, filePath))).text.replaceAll('\r\n', '\n');
    const page = parsePage(path.basename(directory), filePath.replaceAll(path.sep, '/'), text);
    if (page) pages.push(page);
  }
  return pages;
}

/** Returns `null` for a module's table of contents. */
function parsePage(version: string, relativePath: string, text: string): DocsPage | null {
  const fileName = path.basename(relativePath, '.md');
  const isAboutFile = /^about_/i.test(fileName);
  if (!isAboutFile && !/^## SYNOPSIS/m.test(text)) return null;
  const providerName = /^about_(.+)_Provider$/i.exec(fileName)?.[1];

  // The front matter is read by line, because aliases such as `- %` and `- ?` are not valid YAML scalars.
  const [header = '', frontMatter = ''] = /^---\n([\s\S]*?\n)---\n/.exec(text) ?? [];
  const aliasLines = /^aliases:\n((?: *- .+\n)+)/m.exec(frontMatter)?.[1] ?? '';
  const [, month, day, year] = /^ms\.date: (\d\d)\/(\d\d)\/(\d{4})/m.exec(frontMatter) ?? [];
  return {
    kind: providerName ? 'provider' : isAboutFile ? 'about' : 'cmdlet',
    name: providerName ?? fileName,
    relativePath,
    module: relativePath.split('/')[0] ?? '',
    aliases: [...aliasLines.matchAll(/- ["']?([^\s"']+)/g)].flatMap((match) => match[1] ?? []),
    legacyAliases: [],
    // Only a published page has this field. Its value is a forwarding link or carries a tracking parameter.
    sourceUrl: /^(?:online version|HelpUri):/m.test(frontMatter)
      ? `${MODULES_URL}${relativePath.replace(/\.md$/, '').toLowerCase()}?view=powershell-${version}`
      : undefined,
    updatedOn: year && `${year}-${month}-${day}`,
    // Resume-Job.md has a link whose opening bracket is missing.
    markdown: text.slice(header.length).replace(/(?<=see\n)about_[\w-]+\]\(/g, '[$&'),
  };
}
