import { ALL_PARAMETER_SETS, type CommandMetadata, type ParameterSet } from '@/powershell/CommandMetadata';
import { formatCount } from '@/utils/formatCount';
import { truncateText } from '@/utils/truncateText';

import { escapeHtml, extractText } from './html';
import type { PageSection } from './renderTopic';

const MAX_SUMMARY_LENGTH = 200;

/** A parameter as a help source describes it. */
export interface ParameterHelp {
  name: string;
  typeName: string;
  aliases: string[];
  allowedValues: string[];
  defaultValue?: string;
  descriptionHtml: string;
  pipelineInput?: string;
  acceptsWildcards?: boolean;
}

const IMPLIED_PARAMETER_PATTERN = /^(?:WhatIf|Confirm)$/i;
const COMMON_PARAMETER_PATTERN =
  /^(?:Verbose|Debug|(?:Error|Warning|Information|Progress)Action|(?:Error|Warning|Information|Out|Pipeline)Variable|OutBuffer)$/i;

export function createCommandMetadata(
  parameters: ParameterHelp[],
  parameterSets: ParameterSet[],
  supportsCommonParameters: boolean,
): CommandMetadata {
  const isOwnParameter = ({ name }: { name: string }): boolean =>
    !IMPLIED_PARAMETER_PATTERN.test(name) && !(supportsCommonParameters && COMMON_PARAMETER_PATTERN.test(name));
  return {
    parameters: parameters.filter(isOwnParameter).map((parameter) => ({
      name: parameter.name,
      typeName: parameter.typeName,
      aliases: parameter.aliases,
      allowedValues: parameter.allowedValues,
      defaultValue: parameter.defaultValue,
      helpText: getFirstSentence(parameter.descriptionHtml) || undefined,
    })),
    parameterSets: parameterSets.map((set) => ({
      ...set,
      parameters: rankPositions(set.parameters.filter(isOwnParameter)),
    })),
    supportsShouldProcess: parameters.some(({ name }) => IMPLIED_PARAMETER_PATTERN.test(name)),
    supportsCommonParameters,
  };
}

/** Shows the default parameter set, and the others on request. */
export function createSyntaxSection(commandName: string, command: CommandMetadata): PageSection {
  const { parameterSets } = command;
  const typeNames = new Map(command.parameters.map(({ name, typeName }) => [name, formatTypeName(typeName)]));
  const firstSet = parameterSets.find(({ isDefault }) => isDefault) ?? parameterSets[0];
  const otherSets = parameterSets.filter((set) => set !== firstSet);
  const renderSet = (set: ParameterSet): string => {
    const hasName = otherSets.length > 0 && set.name !== ALL_PARAMETER_SETS;
    const parts = [
      `<i class="command">${escapeHtml(commandName)}</i>`,
      ...set.parameters.map((member) => renderSyntaxParameter(member, typeNames.get(member.name) ?? 'Object')),
      ...(command.supportsShouldProcess ? ['WhatIf', 'Confirm'] : []).map((name) =>
        renderSyntaxParameter({ name, isMandatory: false }, 'switch'),
      ),
    ];
    return `<div class="syntax">${hasName ? `<div class="label">${escapeHtml(set.name)}</div>` : ''}<p>${parts.join(' ')}</p></div>`;
  };
  const summary = formatCount(otherSets.length, 'more parameter set');
  const otherSetsHtml = `<details class="more"><summary>${summary}</summary>${otherSets.map(renderSet).join('')}</details>`;
  return {
    id: 'syntax',
    title: 'Syntax',
    html: (firstSet ? renderSet(firstSet) : '') + (otherSets.length > 0 ? otherSetsHtml : ''),
    itemCount: parameterSets.length,
  };
}

export function createParametersSection(parameters: ParameterHelp[], parameterSets: ParameterSet[]): PageSection {
  const members = new Map<string, ParameterSet['parameters']>();
  for (const member of parameterSets.flatMap((set) => set.parameters)) {
    members.set(member.name, [...(members.get(member.name) ?? []), member]);
  }
  const rows = parameters.map((parameter) => renderParameter(parameter, members.get(parameter.name) ?? []));
  return {
    id: 'parameters',
    title: 'Parameters',
    html: rows.length > 0 ? `<div class="parameters">${rows.join('')}</div>` : '',
    itemCount: rows.length,
  };
}

/** Removes dash runs and numbering such as `Example 1:`. An example that has only a number keeps it. */
export function formatExampleTitle(title: string, exampleIndex: number): string {
  const text = title.replace(/-{2,}/g, ' ').replace(/^(?:\s*(?:example\s*\d+\s*[:.-]?|\d+:))+/i, '');
  return text.trim() || `Example ${exampleIndex + 1}`;
}

/** Help sources count positions from 0, 1 or 100. Only their order matters to PowerShell. */
function rankPositions(members: ParameterSet['parameters']): ParameterSet['parameters'] {
  const positions = members.flatMap(({ position }) => position ?? []).sort((first, second) => first - second);
  return members.map((member) =>
    member.position === undefined ? member : { ...member, position: positions.indexOf(member.position) },
  );
}

function formatTypeName(typeName: string): string {
  const shortName = typeName.replace(/\w{1,100}[.+]|`\d/g, '');
  return /^switch(?:parameter)?$/i.test(shortName) ? 'switch' : shortName;
}

function getFirstSentence(html: string): string {
  // A description can open with a note about platforms, so the first paragraph outside a quotation is taken.
  const paragraph = /<p>([\s\S]*?)<\/p>/.exec(html.replace(/<blockquote[\s\S]*?<\/blockquote>/g, ''))?.[1] ?? html;
  const text = extractText(paragraph);
  return truncateText(/^.*?\.(?= [A-Z])/.exec(text)?.[0] ?? text, MAX_SUMMARY_LENGTH);
}

function renderSyntaxParameter(member: ParameterSet['parameters'][number], typeName: string): string {
  const name = `<i class="parameter">-${escapeHtml(member.name)}</i>`;
  const value = typeName === 'switch' ? '' : ` <i class="type">&lt;${escapeHtml(typeName)}&gt;</i>`;
  const html = (member.position === undefined ? name : `[${name}]`) + value;
  return `<span>${member.isMandatory ? html : `[${html}]`}</span>`;
}

function renderParameter(parameter: ParameterHelp, members: ParameterSet['parameters']): string {
  const mandatoryCount = members.filter(({ isMandatory }) => isMandatory).length;
  const isAlwaysMandatory = mandatoryCount === members.length;
  const facts: [label: string, value: string | undefined][] = [
    ['Required', mandatoryCount === 0 ? 'No' : isAlwaysMandatory ? 'Yes' : 'In some parameter sets'],
    ['Position', members.find(({ position }) => position !== undefined)?.position?.toString()],
    ['Values', parameter.allowedValues.join(', ')],
    ['Default', parameter.defaultValue],
    ['Aliases', parameter.aliases.join(', ')],
    ['Pipeline', parameter.pipelineInput],
    ['Wildcards', parameter.acceptsWildcards ? 'Yes' : undefined],
  ];
  const factsHtml = facts.map(([label, value]) => (value ? `<dt>${label}</dt><dd>${escapeHtml(value)}</dd>` : ''));
  return (
    `<details id="-${escapeHtml(parameter.name.toLowerCase())}"><summary>` +
    `<b>-${escapeHtml(parameter.name)}</b> <i class="type">${escapeHtml(formatTypeName(parameter.typeName))}</i> ` +
    `<small>${escapeHtml(getFirstSentence(parameter.descriptionHtml))}</small></summary>` +
    `${parameter.descriptionHtml}<dl>${factsHtml.join('')}</dl></details>`
  );
}

/** Reads `false`, `True (ByValue)`, `true(ByValue,ByPropertyName)` and `ByValue (True), ByName (False)`. */
export function describePipelineInput(value: string): string | undefined {
  if (!/true/i.test(value)) return undefined;
  const bindings = [
    /ByValue(?! ?\(False)/i.test(value) && 'by value',
    /By(?:Property)?Name(?! ?\(False)/i.test(value) && 'by property name',
  ].filter(Boolean);
  if (bindings.length > 0) return `Yes, ${bindings.join(' or ')}`;
  return /FromRemainingArguments/i.test(value) ? undefined : 'Yes';
}

/** Help sources write `None` for no default, and `False` for every switch. */
export function normalizeDefaultValue(value: string): string | undefined {
  return /^(?:none|false|)$/i.test(value) ? undefined : value;
}
