import type { CommandArgument } from '@/powershell/CommandArgument';
import type { CommandMetadata, CommandParameter, ParameterSet } from '@/powershell/CommandMetadata';
import { getCommonParameters } from '@/powershell/commonParameters';
import { getValueType, isListParameter, type ValueType } from '@/powershell/parameterTypes';

/** Arguments are either bound to a script's parameters, or written into a command line. */
export type ArgumentTarget = 'script' | 'commandLine';

export type InputKind =
  | ValueType
  | 'choice'
  /** A secure string that PowerShell asks for when the command runs, so that no command line holds it. */
  | 'deferredSecret';

export interface ParameterField {
  parameter: CommandParameter;
  inputKind: InputKind;
  isList: boolean;
  isMandatory: boolean;
  /** In a command line, the pipeline or a prompt can supply a mandatory parameter. */
  canOmit: boolean;
}

/** What the user has entered for one parameter. */
export interface ParameterEntry {
  isChecked: boolean;
  /** One item unless the field is a list. */
  values: string[];
  /** PowerShell source that replaces `values`. */
  expression: string | null;
}

/** Returns the fields of `parameterSet`: mandatory, positional and named parameters, then the common ones. */
export function createFields(
  metadata: CommandMetadata,
  parameterSet: ParameterSet | undefined,
  target: ArgumentTarget,
): ParameterField[] {
  const parametersByName = new Map(metadata.parameters.map((parameter) => [parameter.name, parameter]));
  const members = [...(parameterSet?.parameters ?? [])].sort(
    (left, right) =>
      Number(right.isMandatory) - Number(left.isMandatory) ||
      (left.position ?? Number.MAX_SAFE_INTEGER) - (right.position ?? Number.MAX_SAFE_INTEGER),
  );
  return [
    ...members.flatMap(({ name, isMandatory }) => {
      const parameter = parametersByName.get(name);
      return parameter ? createField(parameter, isMandatory, target) : [];
    }),
    ...getCommonParameters(metadata).map((parameter) => createField(parameter, false, target)),
  ];
}

/** Returns the set that accepts the most of `argumentNames`, and among equals the default set. */
export function findInitialSet({ parameterSets }: CommandMetadata, argumentNames: string[]): ParameterSet | undefined {
  const countMatches = ({ parameters }: ParameterSet): number =>
    parameters.filter(({ name }) => argumentNames.includes(name)).length;
  return [...parameterSets].sort(
    (left, right) => countMatches(right) - countMatches(left) || Number(right.isDefault) - Number(left.isDefault),
  )[0];
}

export function createEntry(field: ParameterField, argument: CommandArgument | undefined): ParameterEntry {
  if (!argument) return { isChecked: field.isMandatory, values: getInitialValues(field), expression: null };
  if (argument.kind === 'expression') return { isChecked: true, values: [argument.value], expression: argument.value };
  const isChecked = field.inputKind !== 'switch' || argument.value === true;
  return { isChecked, values: argument.kind === 'list' ? argument.value : [String(argument.value)], expression: null };
}

function createField(parameter: CommandParameter, isMandatory: boolean, target: ArgumentTarget): ParameterField {
  const inputKind = getInputKind(parameter, target);
  const isList = isListParameter(parameter) && ['text', 'choice', 'integer', 'decimal'].includes(inputKind);
  return { parameter, inputKind, isList, isMandatory, canOmit: !isMandatory || target === 'commandLine' };
}

function getInputKind(parameter: CommandParameter, target: ArgumentTarget): InputKind {
  const valueType = getValueType(parameter);
  if (valueType === 'switch') {
    // These switches matter when they are turned off, as in `-Confirm:$false`.
    const needsValue = parameter.name === 'Confirm' || parameter.defaultValue?.toLowerCase() === '$true';
    return needsValue ? 'boolean' : 'switch';
  }
  if (valueType === 'secureString' && target === 'commandLine') return 'deferredSecret';
  return valueType !== 'boolean' && parameter.allowedValues.length > 0 ? 'choice' : valueType;
}

/** A default text is not filled in, because it may be an expression that only the server can evaluate. */
function getInitialValues({ parameter, inputKind }: ParameterField): string[] {
  const defaultValue = parameter.defaultValue ?? '';
  switch (inputKind) {
    case 'boolean':
      return ['true'];
    case 'choice':
      return parameter.allowedValues.filter((value) => value.toLowerCase() === defaultValue.toLowerCase());
    case 'integer':
    case 'decimal':
      return [/^-?[\d.]+(?:[kmgtp]b)?$/i.test(defaultValue) ? defaultValue : ''];
    default:
      return [''];
  }
}
