import { z } from 'zod';

/** PowerShell's name for the only set of a command that declares none. */
export const ALL_PARAMETER_SETS = '__AllParameterSets';

const commandParameterSchema = z.object({
  /** Without the dash. */
  name: z.string(),
  /** A .NET type name or accelerator, with or without its namespace: `String[]`, `SwitchParameter`, `int`. */
  typeName: z.string(),
  aliases: z.array(z.string()),
  /** Enum names or `ValidateSet` values. Empty when the parameter accepts any value of its type. */
  allowedValues: z.array(z.string()),
  /** For display only: an omitted parameter receives its default from PowerShell. */
  defaultValue: z.string().optional(),
  /** One or two sentences of plain text. */
  helpText: z.string().optional(),
});

const parameterSetMemberSchema = z.object({
  /** The `name` of an entry in `CommandMetadata.parameters`. */
  name: z.string(),
  isMandatory: z.boolean(),
  /** Zero-based. Absent for a parameter that must be named. */
  position: z.number().optional(),
});

const parameterSetSchema = z.object({
  name: z.string(),
  isDefault: z.boolean(),
  parameters: z.array(parameterSetMemberSchema),
});

/** The parameters of a reference cmdlet, of a server's command, or of a script's `param()` block. */
export const commandMetadataSchema = z.object({
  /** Excludes the common parameters, `WhatIf` and `Confirm`, which the two flags below imply. */
  parameters: z.array(commandParameterSchema),
  parameterSets: z.array(parameterSetSchema),
  supportsShouldProcess: z.boolean(),
  supportsCommonParameters: z.boolean(),
});

export type CommandParameter = z.infer<typeof commandParameterSchema>;
export type ParameterSet = z.infer<typeof parameterSetSchema>;
export type CommandMetadata = z.infer<typeof commandMetadataSchema>;
