import type { AliasHelp } from '@/services/reference/renderAliasTopic';

import { LEGACY_VERSION, type DocsPage } from './readDocsPages';

/** Built-in aliases that no page's front matter lists, by the topic that explains them. */
const UNLISTED_ALIASES: Record<string, Pick<AliasHelp, 'name' | 'definition' | 'description'>[]> = {
  'Get-Help': [
    { name: 'man', definition: 'help', description: 'The help function shows Get-Help one screen at a time.' },
  ],
  'Get-History': [{ name: 'h', definition: 'Get-History' }],
  'New-Item': [
    { name: 'md', definition: 'mkdir', description: 'The mkdir function runs New-Item -ItemType Directory.' },
  ],
  'Remove-Item': [{ name: 'rmdir', definition: 'Remove-Item' }],
};

/** The current pages still list these, although PowerShell 7 does not define them. `sc` is `sc.exe` there. */
const LEGACY_ALIAS_NAMES = new Set(['epsn', 'ipsn', 'lp', 'npssc', 'sc', 'trcm']);

export function listAliases(page: DocsPage): AliasHelp[] {
  const listedAliases = [...page.aliases, ...page.legacyAliases].map((name) => ({ name, definition: page.name }));
  const aliases = new Map(
    [...listedAliases, ...(UNLISTED_ALIASES[page.name] ?? [])].map((alias) => [alias.name, alias]),
  );
  return [...aliases.values()].map((alias) => ({
    ...alias,
    source: 'standard',
    topicName: page.name,
    sourceUrl: page.sourceUrl,
    versionTag:
      LEGACY_ALIAS_NAMES.has(alias.name) || page.legacyAliases.includes(alias.name) ? LEGACY_VERSION : page.versionTag,
  }));
}
