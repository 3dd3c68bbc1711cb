import type { CommandMetadata, CommandParameter } from './CommandMetadata';

const SHOULD_PROCESS_PARAMETERS: CommandParameter[] = [
  {
    name: 'WhatIf',
    typeName: 'SwitchParameter',
    aliases: ['wi'],
    allowedValues: [],
    helpText: 'Shows what would happen, and changes nothing.',
  },
  {
    name: 'Confirm',
    typeName: 'SwitchParameter',
    aliases: ['cf'],
    allowedValues: [],
    helpText: 'Asks before each change.',
  },
];

const ERROR_ACTION_PARAMETER: CommandParameter = {
  name: 'ErrorAction',
  typeName: 'ActionPreference',
  aliases: ['ea'],
  allowedValues: ['Stop', 'Continue', 'SilentlyContinue', 'Ignore', 'Inquire'],
  helpText: 'What to do after an error.',
};

/** Returns those of `-WhatIf`, `-Confirm` and `-ErrorAction` that the command accepts and does not declare itself. */
export function getCommonParameters(metadata: CommandMetadata): CommandParameter[] {
  return [
    ...(metadata.supportsShouldProcess ? SHOULD_PROCESS_PARAMETERS : []),
    ...(metadata.supportsCommonParameters ? [ERROR_ACTION_PARAMETER] : []),
  ].filter(({ name }) => !metadata.parameters.some((parameter) => parameter.name === name));
}

/** Returns the declared parameters, then the common ones. */
export function listAllParameters(metadata: CommandMetadata): CommandParameter[] {
  return [...metadata.parameters, ...getCommonParameters(metadata)];
}
