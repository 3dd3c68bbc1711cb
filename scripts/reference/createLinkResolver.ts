import path from 'node:path';

import type { LinkResolver } from '@/services/reference/page/MarkdownDocument';
import { createTopicHref, isWebUrl } from '@/services/reference/page/pageLinks';

import { MODULES_URL, type DocsPage } from './readDocsPages';

type LinkingPage = Pick<DocsPage, 'name' | 'relativePath'>;

/** `topicNames` maps the lower-case name of each page's file to its topic's name. Other targets open on the web. */
export function createLinkResolver(page: LinkingPage, topicNames: ReadonlyMap<string, string>): LinkResolver {
  return (target, linkText) => {
    if (target.startsWith('#')) return target.toLowerCase();
    const url = resolveWebUrl(page, target);
    if (!isWebUrl(url.href)) return null;
    // A forwarding link has a number for its address, so only its text can name a topic.
    const fileName =
      url.hostname === 'go.microsoft.com' ? linkText : /\/powershell\/module\/.+\/([^/]+)$/.exec(url.pathname)?.[1];
    const topicName = topicNames.get(fileName?.toLowerCase() ?? '');
    if (!topicName) return url.href;
    const anchor = url.hash.slice(1).toLowerCase();
    return topicName === page.name && anchor ? `#${anchor}` : createTopicHref(topicName, anchor);
  };
}

/** Returns the address that `target` has on Microsoft Learn. */
function resolveWebUrl(page: LinkingPage, target: string): URL {
  if (target.startsWith('xref:')) {
    const identifier = decodeURIComponent(target.slice('xref:'.length)).toLowerCase();
    const [, moduleName, commandName] = /^([\w.]+)\.(\w+-\w+.*)$/.exec(identifier) ?? [];
    const apiName = identifier.replace(/[*(].*/, '').replace(/`(\d)/, '-$1');
    return new URL(moduleName ? `${moduleName}/${commandName}` : `/dotnet/api/${apiName}`, MODULES_URL);
  }
  const pageUrl = `${MODULES_URL}${path.posix.dirname(page.relativePath)}/`;
  if (/^[a-z]+:|^\//i.test(target)) return new URL(target, pageUrl);
  const url = new URL(target, pageUrl);
  url.pathname = url.pathname.replace(/\.md$/, '').toLowerCase();
  return url;
}
