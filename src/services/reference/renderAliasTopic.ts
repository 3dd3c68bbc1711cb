import type { HelpTopic } from './HelpTopic';
import { escapeHtml } from './page/html';
import { createTopicHref } from './page/pageLinks';
import { renderTopic, type TopicContent } from './page/renderTopic';

export interface AliasHelp extends Pick<TopicContent, 'name' | 'source' | 'versionTag' | 'sourceUrl'> {
  definition: string;
  description?: string;
  /** The topic that explains `definition`, when its name differs. */
  topicName?: string;
}

export function renderAliasTopic({ definition, description, topicName, ...content }: AliasHelp): HelpTopic {
  // A definition can be module-qualified. A path, or a name that Get-Alias cut short, has no topic.
  const commandName = topicName ?? /^(?:[\w.]+\\)?([^\\/…]+)$/.exec(definition)?.[1];
  const definitionHtml =
    `<div class="syntax"><p>${escapeHtml(content.name)} → <i class="command">${escapeHtml(definition)}</i></p></div>` +
    (description ? `<p>${escapeHtml(description)}</p>` : '');
  return renderTopic({
    ...content,
    kind: 'alias',
    aliasTarget: definition,
    synopsis: `Alias for ${definition}`,
    sections: [{ id: 'definition', title: 'Definition', html: definitionHtml }],
    links: commandName ? [{ text: commandName, href: createTopicHref(commandName) }] : [],
  });
}
