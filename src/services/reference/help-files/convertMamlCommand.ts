import { MAX_HELP_PARAMETER_SETS, MAX_HELP_PARAMETERS } from '@/constants/limits';
import { ALL_PARAMETER_SETS, type ParameterSet } from '@/powershell/CommandMetadata';

import type { HelpTopic } from '../HelpTopic';
import {
  createCommandMetadata,
  describePipelineInput,
  normalizeDefaultValue,
  type ParameterHelp,
} from '../page/commandSections';
import { renderPlainText } from '../page/renderPlainText';
import { renderCommandHelp } from '../renderCommandHelp';
import { HelpFileError } from './HelpFileError';
import { getParagraphs, listFieldValues, readExample, readRelatedLinks } from './mamlText';
import { findElements, getText, type XmlElement } from './XmlElement';

/** Returns `null` for the unnamed commands that some generators leave behind. */
export function convertMamlCommand(command: XmlElement): HelpTopic | null {
  const name = getText(command, 'details', 'name');
  if (name === '' || name === '-') return null;
  const elementsByName = groupParameterElements(command);
  const setCount = findElements(command, 'syntax', 'syntaxitem').length;
  if (elementsByName.size > MAX_HELP_PARAMETERS || setCount > MAX_HELP_PARAMETER_SETS) {
    throw new HelpFileError('A command in this file has too many parameters or parameter sets.');
  }
  const parameters = [...elementsByName.values()].map(readParameter);
  return renderCommandHelp(
    {
      name,
      synopsis: getParagraphs(command, 'details', 'description'),
      description: getParagraphs(command, 'description'),
      // MAML does not record whether a command has the common parameters. Cmdlets and advanced functions all do.
      command: createCommandMetadata(parameters, readParameterSets(command, elementsByName), true),
      examples: findElements(command, 'examples', 'example').map(readExample),
      inputs: describeTypes(findElements(command, 'inputtypes', 'inputtype')),
      outputs: describeTypes(findElements(command, 'returnvalues', 'returnvalue')),
      notes: getParagraphs(command, 'alertset', 'alert'),
      links: readRelatedLinks(command),
    },
    parameters,
  );
}

/** The parameters section and the syntax section can disagree, so both are read, in that order of preference. */
function groupParameterElements(command: XmlElement): Map<string, XmlElement[]> {
  const elementsByName = new Map<string, XmlElement[]>();
  for (const element of [
    ...findElements(command, 'parameters', 'parameter'),
    ...findElements(command, 'syntax', 'syntaxitem', 'parameter'),
  ]) {
    const key = getParameterName(element).toLowerCase();
    if (key === '') continue;
    const elements = elementsByName.get(key) ?? [];
    elements.push(element);
    elementsByName.set(key, elements);
  }
  return elementsByName;
}

function getParameterName(element: XmlElement | undefined): string {
  return getText(element, 'name').replace(/^-/, '');
}

function readParameter(elements: XmlElement[]): ParameterHelp {
  const findValue = (getValue: (element: XmlElement) => string | undefined): string => {
    for (const element of elements) {
      const value = getValue(element);
      if (value) return value;
    }
    return '';
  };
  const typeName = findValue((element) => getText(element, 'type', 'name') || getText(element, 'parametervalue'));
  const aliases = findValue(({ attributes }) => attributes.get('aliases'));
  const allowedValues = elements.flatMap((element) => findElements(element, 'parametervaluegroup', 'parametervalue'));
  return {
    name: getParameterName(elements[0]),
    // A parameter with neither a type nor a value is a switch.
    typeName: typeName === '' || /^switch$/i.test(typeName) ? 'SwitchParameter' : typeName,
    aliases: /^none$/i.test(aliases.trim()) ? [] : listFieldValues(aliases),
    allowedValues: [...new Set(allowedValues.map((value) => getText(value)))].filter(Boolean),
    defaultValue: normalizeDefaultValue(findValue((element) => getText(element, 'defaultvalue'))),
    descriptionHtml: renderPlainText(findValue((element) => getParagraphs(element, 'description'))),
    pipelineInput: describePipelineInput(findValue(({ attributes }) => attributes.get('pipelineinput'))),
    acceptsWildcards: /^true$/i.test(findValue(({ attributes }) => attributes.get('globbing'))),
  };
}

/** A parameter that no syntax item lists belongs to every set. */
function readParameterSets(command: XmlElement, elementsByName: Map<string, XmlElement[]>): ParameterSet[] {
  const readMembers = (elements: XmlElement[]): ParameterSet['parameters'] => {
    const members = elements.map((element) => {
      const position = element.attributes.get('position') ?? '';
      return {
        name: getParameterName(elementsByName.get(getParameterName(element).toLowerCase())?.[0]),
        isMandatory: /^true$/i.test(element.attributes.get('required') ?? ''),
        position: /^\d{1,9}$/.test(position) ? Number(position) : undefined,
      };
    });
    return [...new Map(members.map((member) => [member.name, member])).values()].filter(({ name }) => name !== '');
  };
  const syntaxItems = findElements(command, 'syntax', 'syntaxitem');
  const syntaxElements = new Set(findElements(command, 'syntax', 'syntaxitem', 'parameter'));
  const unlistedElements = [...elementsByName.values()]
    .filter((elements) => !elements.some((element) => syntaxElements.has(element)))
    .flatMap((elements) => elements.slice(0, 1));
  if (syntaxItems.length === 0) {
    return [{ name: ALL_PARAMETER_SETS, isDefault: true, parameters: readMembers(unlistedElements) }];
  }
  return syntaxItems.map((item, index) => ({
    name: item.attributes.get('parametersetname') || (syntaxItems.length > 1 ? `Set ${index + 1}` : ALL_PARAMETER_SETS),
    isDefault: index === 0,
    parameters: readMembers([...findElements(item, 'parameter'), ...unlistedElements]),
  }));
}

function describeTypes(types: XmlElement[]): string {
  return types
    .flatMap((type) => {
      const name = getText(type, 'type', 'name');
      return [name && `\`${name.replaceAll('`', "'")}\``, getParagraphs(type, 'description')];
    })
    .join('\n\n');
}
