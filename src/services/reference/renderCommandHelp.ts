import type { CommandMetadata } from '@/powershell/CommandMetadata';

import type { HelpTopic } from './HelpTopic';
import { isCodeLine, PROMPT_PATTERN, renderCodeSample } from './page/codeSamples';
import {
  createParametersSection,
  createSyntaxSection,
  formatExampleTitle,
  type ParameterHelp,
} from './page/commandSections';
import { extractText } from './page/html';
import { createTopicHref, isWebUrl } from './page/pageLinks';
import { removeIndentation, renderPlainText } from './page/renderPlainText';
import { renderSubsection, renderTopic, type PageSection, type RelatedLink } from './page/renderTopic';

export interface HelpExample {
  title: string;
  introduction?: string;
  code: string;
  remarks: string;
}

export interface HelpLink {
  text: string;
  uri: string;
}

/** A command's help in plain text, as MAML and `Get-Help` provide it. */
export interface CommandHelp {
  name: string;
  synopsis: string;
  command: CommandMetadata;
  module?: string;
  description?: string;
  /** By parameter name. A parameter without an entry shows its `helpText`. */
  parameterDescriptions?: Map<string, string>;
  examples?: HelpExample[];
  inputs?: string;
  outputs?: string;
  notes?: string;
  links?: HelpLink[];
}

/** Renders a custom cmdlet topic. `parameters` replaces the descriptions when the source knows more about each. */
export function renderCommandHelp(help: CommandHelp, parameters = describeParameters(help)): HelpTopic {
  const { name, module, command, examples = [] } = help;
  const examplesHtml = examples.map((example, index) => renderExample(example, index)).join('');
  return renderTopic({
    kind: 'cmdlet',
    source: 'custom',
    name,
    module,
    command,
    synopsis: extractText(renderPlainText(help.synopsis)),
    sections: [
      createSyntaxSection(name, command),
      createTextSection('Description', help.description),
      createParametersSection(parameters, command.parameterSets),
      { id: 'examples', title: 'Examples', html: examplesHtml, itemCount: examples.length },
      createTextSection('Inputs', help.inputs),
      createTextSection('Outputs', help.outputs),
      createTextSection('Notes', help.notes),
    ],
    links: resolveHelpLinks(help.links ?? []),
  });
}

export function createTextSection(title: string, text = ''): PageSection {
  return { id: title.toLowerCase().replaceAll(' ', '-'), title, html: renderPlainText(text) };
}

export function renderExample(example: HelpExample, exampleIndex: number, tag?: 'h3' | 'h4'): string {
  let introduction = example.introduction?.trim() ?? '';
  let code = example.code;
  if (introduction.replace(PROMPT_PATTERN, '') === '') introduction = '';
  let remarks = example.remarks;
  // PlatyPS 1.x leaves the code element empty, and starts the introduction with the code, fenced or not.
  if (code.trim() === '' && !/```|~~~/.test(introduction) && startsWithCode(introduction)) {
    const [firstParagraph = '', ...otherParagraphs] = introduction.split(/\n\n+/);
    [introduction, code, remarks] = ['', firstParagraph, [...otherParagraphs, remarks].join('\n\n')];
  }
  const codeHtml = code.trim() === '' ? '' : renderCodeSample(normalizeCode(code));
  const html = renderPlainText(introduction) + codeHtml + renderPlainText(remarks);
  return renderSubsection({ title: formatExampleTitle(example.title, exampleIndex), tag }, html);
}

/** A link opens its URI when it has one. Otherwise its text names a topic. */
export function resolveHelpLinks(links: HelpLink[]): RelatedLink[] {
  return links.flatMap((link) => {
    const text = link.text.trim().replace(/:$/, '');
    const url = [link.uri.trim(), text].find(isWebUrl);
    if (url) return { text: text || url, href: url };
    return text === '' || /^online version$/i.test(text) ? [] : { text, href: createTopicHref(text) };
  });
}

function describeParameters({ command, parameterDescriptions }: CommandHelp): ParameterHelp[] {
  return command.parameters.map((parameter) => ({
    ...parameter,
    descriptionHtml: renderPlainText(parameterDescriptions?.get(parameter.name) ?? parameter.helpText ?? ''),
  }));
}

function startsWithCode(text: string): boolean {
  const firstLine = text.split('\n', 1)[0] ?? '';
  return isCodeLine(firstLine) || (/^(?:[$(@[]|[A-Z][a-z]+-[A-Z])/.test(firstLine) && !/[a-z][.:]$/.test(firstLine));
}

/** XML indentation can be on the first line only, on the later lines only, or on all of them. */
function normalizeCode(code: string): string {
  const lines = code.split('\n').map((line) => line.trimEnd());
  const [firstLine = '', ...otherLines] = lines.slice(lines.findIndex(Boolean));
  const isContinued = /[|`{(,]$/.test(firstLine) && !/^\s/.test(firstLine);
  return [firstLine.trimStart(), ...(isContinued ? otherLines : removeIndentation(otherLines))].join('\n').trimEnd();
}
