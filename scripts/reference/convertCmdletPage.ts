import type { Token } from 'markdown-it';

import { ALL_PARAMETER_SETS } from '@/powershell/CommandMetadata';
import {
  createCommandMetadata,
  createParametersSection,
  createSyntaxSection,
  formatExampleTitle,
} from '@/services/reference/page/commandSections';
import { extractText } from '@/services/reference/page/html';
import { listLinks, renderMarkdown, splitSections } from '@/services/reference/page/MarkdownDocument';
import { renderSubsection, type PageSection, type TopicContent } from '@/services/reference/page/renderTopic';

import { createParameterSets, type DocumentedParameter, type SyntaxBlock } from './createParameterSets';
import { parseParameterBlock } from './parseParameterBlock';
import { parseSyntaxBlock } from './parseSyntaxBlock';

export type PageContent = Pick<TopicContent, 'synopsis' | 'sections' | 'links' | 'command'>;

export function convertCmdletPage(name: string, tokens: Token[]): PageContent {
  const { sections } = splitSections(tokens, ['h2']);
  const getTokens = (title: string): Token[] =>
    sections.find((section) => section.title === title.toUpperCase())?.tokens ?? [];
  const createSection = (title: string): PageSection => ({
    id: title.toLowerCase(),
    title,
    html: renderMarkdown(getTokens(title)),
  });

  const syntaxBlocks = readSyntaxBlocks(getTokens('Syntax'));
  const { parameters, otherHtml } = readParameters(getTokens('Parameters'));
  const parametersByName = new Map(parameters.map((parameter) => [parameter.name.toLowerCase(), parameter]));
  for (const { name: parameterName, typeName } of syntaxBlocks.flatMap((block) => block.parameters)) {
    if (parametersByName.has(parameterName.toLowerCase())) continue;
    const parameter = { name: parameterName, typeName, aliases: [], allowedValues: [], descriptionHtml: '' };
    parametersByName.set(parameterName.toLowerCase(), parameter);
  }
  const command = createCommandMetadata(
    [...parametersByName.values()],
    createParameterSets(syntaxBlocks, parametersByName),
    syntaxBlocks.some(({ text }) => text.includes('CommonParameters')),
  );
  const parametersSection = createParametersSection(parameters, command.parameterSets);
  return {
    synopsis: extractText(renderMarkdown(getTokens('Synopsis'))),
    command,
    sections: [
      createSyntaxSection(name, command),
      createSection('Description'),
      { ...parametersSection, html: parametersSection.html + otherHtml },
      createExamplesSection(getTokens('Examples')),
      createSection('Inputs'),
      createSection('Outputs'),
      createSection('Notes'),
    ],
    links: listLinks(getTokens('Related links')),
  };
}

function readSyntaxBlocks(tokens: Token[]): SyntaxBlock[] {
  const { introduction, sections } = splitSections(tokens, ['h3']);
  return [{ title: ALL_PARAMETER_SETS, tokens: introduction }, ...sections].flatMap((section) =>
    section.tokens
      .filter(({ type }) => type === 'fence')
      .map(({ content }) => ({ title: section.title, text: content, parameters: parseSyntaxBlock(content) })),
  );
}

/** `otherHtml` is the text of the section that describes no single parameter, such as CommonParameters. */
function readParameters(tokens: Token[]): { parameters: DocumentedParameter[]; otherHtml: string } {
  const { introduction, sections } = splitSections(tokens, ['h3']);
  const parameters: DocumentedParameter[] = [];
  let otherHtml = renderMarkdown(introduction);
  for (const section of sections) {
    const factsToken = section.tokens.findLast(({ type, info }) => type === 'fence' && info.trim() === 'yaml');
    const html = renderMarkdown(section.tokens.filter((token) => token !== factsToken));
    if (factsToken) {
      parameters.push({
        name: section.title.replace(/^-/, ''),
        descriptionHtml: html,
        ...parseParameterBlock(factsToken.content),
      });
    } else {
      otherHtml += renderSubsection(section, html);
    }
  }
  return { parameters, otherHtml };
}

function createExamplesSection(tokens: Token[]): PageSection {
  const { introduction, sections } = splitSections(tokens, ['h3']);
  const examples = sections.map(({ id, title, tokens: exampleTokens }, index) =>
    renderSubsection({ id, title: formatExampleTitle(title, index) }, renderMarkdown(exampleTokens)),
  );
  return {
    id: 'examples',
    title: 'Examples',
    html: renderMarkdown(introduction) + examples.join(''),
    itemCount: examples.length,
  };
}
