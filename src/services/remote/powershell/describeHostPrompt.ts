import {
  createHashtable,
  createList,
  getItems,
  getMember,
  getNumber,
  getText,
  type ClixmlValue,
} from '@/protocols/psrp/clixml/ClixmlValue';
import { createCredential, HostMethod, type HostCall } from '@/protocols/psrp/hostCalls';

import type { ChoicePrompt, FieldsPrompt, PromptField } from '../SessionPrompt';
import type { EncodeSecureString } from './PsrpConnection';

interface FieldGroup {
  fields: PromptField[];
  encodeAnswer(values: string[], encodeSecureString: EncodeSecureString): ClixmlValue;
}

/** A question from a host call, with the conversion of its answer to the call's return value. */
export type HostPrompt =
  | (Omit<FieldsPrompt, 'respond'> & FieldGroup)
  | (Omit<ChoicePrompt, 'respond'> & { encodeAnswer(choiceIndex: number): ClixmlValue });

const BOOLEAN_TYPE_NAMES = ['System.Boolean', 'System.Management.Automation.SwitchParameter'];

/** Returns `null` for a call that needs a terminal, such as ReadKey. */
export function describeHostPrompt({
  methodId,
  arguments: [first, second, third, fourth],
}: HostCall): HostPrompt | null {
  const heading = { caption: getText(first), message: getText(second) };
  switch (methodId) {
    case HostMethod.ReadLine:
      return { kind: 'fields', ...heading, ...describeField('Input', 'System.String') };
    case HostMethod.ReadLineAsSecureString:
      return { kind: 'fields', ...heading, ...describeField('Input', 'System.Security.SecureString') };
    case HostMethod.Prompt:
      return { kind: 'fields', ...heading, ...describeFieldDescriptions(getItems(third)) };
    case HostMethod.PromptForCredential:
    case HostMethod.PromptForCredentialWithOptions:
      return { kind: 'fields', ...heading, ...describeCredential('', getText(third)) };
    case HostMethod.PromptForChoice: {
      const defaultIndex = getNumber(fourth) ?? -1;
      return {
        kind: 'choice',
        ...heading,
        choices: describeChoices(third),
        defaultIndex,
        encodeAnswer: (index) => index,
      };
    }
    case HostMethod.PromptForMultipleChoices: {
      const defaultIndex = getNumber(getItems(fourth)[0]) ?? -1;
      const encodeAnswer = (index: number): ClixmlValue => createList([index]);
      return { kind: 'choice', ...heading, choices: describeChoices(third), defaultIndex, encodeAnswer };
    }
    default:
      return null;
  }
}

function describeChoices(choiceDescriptions: ClixmlValue | undefined): ChoicePrompt['choices'] {
  return getItems(choiceDescriptions).map((description) => ({
    label: removeAccessKey(getText(getMember(description, 'label'))),
    helpMessage: getText(getMember(description, 'helpMessage')),
  }));
}

function describeFieldDescriptions(descriptions: ClixmlValue[]): FieldGroup {
  const groups = descriptions.map((description) => {
    const name = getText(getMember(description, 'name'));
    const label = removeAccessKey(getText(getMember(description, 'label'))) || name;
    const typeName = getText(getMember(description, 'parameterTypeFullName'));
    return { name, group: describeField(label, typeName, getText(getMember(description, 'helpMessage')) || undefined) };
  });
  return {
    fields: groups.flatMap(({ group }) => group.fields),
    encodeAnswer(values, encodeSecureString) {
      const remainingValues = [...values];
      return createHashtable(
        groups.map(({ name, group }) => [
          name,
          group.encodeAnswer(remainingValues.splice(0, group.fields.length), encodeSecureString),
        ]),
      );
    },
  };
}

function describeField(label: string, typeName: string, helpMessage?: string): FieldGroup {
  if (typeName === 'System.Management.Automation.PSCredential') return describeCredential(`${label}: `, '');
  if (typeName === 'System.Security.SecureString') {
    return {
      fields: [{ label, isSecret: true, helpMessage }],
      encodeAnswer: ([value = ''], encodeSecureString) => encodeSecureString(value),
    };
  }
  if (typeName.endsWith('[]')) {
    return {
      fields: [{ label, isSecret: false, isList: true, helpMessage }],
      encodeAnswer: ([value = '']) => createList(value.split(/\r?\n/).filter((item) => item !== '')),
    };
  }
  // The server would convert any text, even "false", to $true.
  if (BOOLEAN_TYPE_NAMES.includes(typeName)) {
    return {
      fields: [{ label, isSecret: false, helpMessage: helpMessage ?? 'Enter true or false.' }],
      encodeAnswer: ([value = '']) => /^(\$?true|yes|y|1)$/i.test(value.trim()),
    };
  }
  return { fields: [{ label, isSecret: false, helpMessage }], encodeAnswer: ([value = '']) => value };
}

function describeCredential(labelPrefix: string, initialUserName: string): FieldGroup {
  return {
    fields: [
      { label: `${labelPrefix}Username`, isSecret: false, initialValue: initialUserName },
      { label: `${labelPrefix}Password`, isSecret: true },
    ],
    // PSCredential cannot be constructed without a user name, and $null is how a host declines the prompt.
    encodeAnswer: ([userName = '', password = ''], encodeSecureString) =>
      userName === '' ? null : createCredential(userName, encodeSecureString(password)),
  };
}

/** `&Yes` marks Y as the access key. */
function removeAccessKey(label: string): string {
  return label.replace(/&(?=\S)/, '');
}
