import type { HelpTopic } from '../HelpTopic';
import { createParametersSection, type ParameterHelp } from '../page/commandSections';
import { renderPlainText } from '../page/renderPlainText';
import { renderSubsection, renderTopic } from '../page/renderTopic';
import { createTextSection, renderExample, resolveHelpLinks } from '../renderCommandHelp';
import { getParagraphs, readExample, readRelatedLinks } from './mamlText';
import { findElements, getText, type XmlElement } from './XmlElement';

/** The commands under `CmdletHelpPaths` are left out: as topics they would replace `Get-ChildItem` and others. */
export function convertMamlProvider(provider: XmlElement): HelpTopic | null {
  const name = getText(provider, 'name');
  if (name === '') return null;
  const tasks = findElements(provider, 'tasks', 'task');
  const parameters = findElements(provider, 'dynamicparameters', 'dynamicparameter').map(readDynamicParameter);
  return renderTopic({
    kind: 'provider',
    source: 'custom',
    name,
    synopsis: getText(provider, 'synopsis'),
    sections: [
      createTextSection('Drives', getParagraphs(provider, 'drives')),
      createTextSection('Description', getParagraphs(provider, 'detaileddescription')),
      createTextSection('Capabilities', getParagraphs(provider, 'capabilities')),
      createTextSection('Filters', getParagraphs(provider, 'filters')),
      { id: 'tasks', title: 'Tasks', html: tasks.map(renderTask).join(''), itemCount: tasks.length },
      { ...createParametersSection(parameters, []), title: 'Dynamic parameters' },
      createTextSection('Notes', getParagraphs(provider, 'notes')),
    ],
    links: resolveHelpLinks(readRelatedLinks(provider)),
  });
}

function renderTask(task: XmlElement): string {
  const examples = findElements(task, 'examples', 'example').map(readExample);
  const examplesHtml = examples.map((example, index) => renderExample(example, index, 'h4')).join('');
  return renderSubsection(
    { title: getText(task, 'title') || 'Task' },
    renderPlainText(getParagraphs(task, 'description')) + examplesHtml,
  );
}

function readDynamicParameter(parameter: XmlElement): ParameterHelp {
  const commandNames = getText(parameter, 'cmdletsupported');
  const description = [getParagraphs(parameter, 'description'), commandNames && `Applies to ${commandNames}.`];
  return {
    name: getText(parameter, 'name'),
    typeName: getText(parameter, 'type', 'name'),
    aliases: [],
    allowedValues: findElements(parameter, 'possiblevalues', 'possiblevalue').map((value) => getText(value, 'value')),
    descriptionHtml: renderPlainText(description.join('\n\n')),
  };
}
