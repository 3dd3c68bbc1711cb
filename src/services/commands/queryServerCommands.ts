import { z } from 'zod';

import { commandMetadataSchema, type CommandMetadata } from '@/powershell/CommandMetadata';
import type { CommandHelp } from '@/services/reference/renderCommandHelp';
import type { SessionQueries } from '@/services/remote/RemoteSession';

import { LIST_COMMANDS_SCRIPT, READ_HELP_SCRIPT, READ_METADATA_SCRIPT } from './serverCommandScripts';

/** `module` is empty for functions that a profile or the session defined. */
export const commandModulesSchema = z.array(z.object({ module: z.string(), names: z.array(z.string()) }));

export type CommandModules = z.infer<typeof commandModulesSchema>;

const textSchema = z.string().trim();
const helpSchema = z.object({
  name: textSchema,
  module: textSchema,
  synopsis: textSchema,
  description: textSchema,
  notes: textSchema,
  parameters: z.array(z.object({ name: textSchema, description: textSchema })),
  examples: z.array(z.object({ title: textSchema, code: textSchema, remarks: textSchema })),
  links: z.array(z.object({ text: textSchema, uri: textSchema })),
});

export async function queryCommandModules(queries: SessionQueries, signal?: AbortSignal): Promise<CommandModules> {
  return commandModulesSchema.parse(await queries.runQuery(LIST_COMMANDS_SCRIPT, {}, signal));
}

/** Resolves to `null` when the server has no command called `name`. */
export async function queryCommandMetadata(
  queries: SessionQueries,
  name: string,
  signal?: AbortSignal,
): Promise<CommandMetadata | null> {
  return commandMetadataSchema.nullable().parse(await queries.runQuery(READ_METADATA_SCRIPT, { Name: name }, signal));
}

export async function queryCommandHelp(
  queries: SessionQueries,
  name: string,
  command: CommandMetadata,
): Promise<CommandHelp> {
  const { parameters, ...help } = helpSchema.parse(await queries.runQuery(READ_HELP_SCRIPT, { Name: name }));
  // For a command without help, Get-Help returns its syntax as the synopsis.
  const isSyntax = help.synopsis === help.name || /^\S+ [[-]/.test(help.synopsis);
  return {
    ...help,
    command,
    module: help.module || undefined,
    synopsis: isSyntax ? '' : help.synopsis,
    parameterDescriptions: new Map(parameters.map((parameter) => [parameter.name, parameter.description])),
  };
}
