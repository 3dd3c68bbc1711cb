import { createTopicId } from '../HelpTopic';
import { escapeHtml } from './html';

/** What a press on a link asks the app to do. A page runs no script, so each action is a URL scheme. */
type PageLink =
  | { kind: 'topic'; topicId: string; anchor?: string }
  | { kind: 'web'; url: string }
  | { kind: 'copy' | 'console'; sampleIndex: number };

export function isWebUrl(text: string): boolean {
  return /^https?:\/\/[^\s/]\S*$/i.test(text);
}

export function createTopicHref(name: string, anchor?: string): string {
  const parameters = new URLSearchParams({ id: createTopicId(name), ...(anchor && { anchor }) });
  return `topic:?${parameters.toString()}`;
}

export function renderLink(href: string, contentHtml: string): string {
  return `<a href="${escapeHtml(href)}">${contentHtml}</a>`;
}

/** Returns `null` for any URL that the page renderer does not produce. */
export function parsePageLink(href: string): PageLink | null {
  const [, scheme, value = ''] = /^([a-z]+):(.*)$/.exec(href) ?? [];
  switch (scheme) {
    case 'topic': {
      const parameters = new URLSearchParams(value);
      const topicId = parameters.get('id');
      return topicId ? { kind: 'topic', topicId, anchor: parameters.get('anchor') ?? undefined } : null;
    }
    case 'web':
      return isWebUrl(value) ? { kind: 'web', url: value } : null;
    case 'copy':
    case 'console':
      return /^\d+$/.test(value) ? { kind: scheme, sampleIndex: Number(value) } : null;
    default:
      return null;
  }
}
