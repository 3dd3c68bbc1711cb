import { MAX_GATEWAY_LINE_LENGTH } from '@/constants/limits';
import { quoteArgument, quoteString } from '@/powershell/quoteArgument';

import { describeTemporaryFile, usesFileFeatures } from '../powershell/temporaryScriptFile';
import type { ScriptArgument, ScriptRun } from '../RemoteSession';

/** Returns source for one argument value. A secure string is never typed into the page: the gateway asks for it. */
function composeValue(name: string, argument: ScriptArgument): string {
  switch (argument.kind) {
    case 'string':
      return quoteArgument(argument.value);
    case 'number':
      return `(${argument.value})`;
    case 'boolean':
      return argument.value ? '$true' : '$false';
    case 'list':
      return `@(${argument.value.map(quoteString).join(', ')})`;
    case 'expression':
      return `$(${argument.value})`;
    case 'secureString':
      return `(Read-Host -AsSecureString -Prompt ${quoteString(name)})`;
  }
}

export function isPromptedArgument(argument: ScriptArgument): boolean {
  return (
    argument.kind === 'secureString' || (argument.kind === 'expression' && argument.value.startsWith('Read-Host '))
  );
}

function composeArguments({ parameters }: ScriptRun): string {
  return Object.entries(parameters)
    .map(([name, argument]) => ` -${name}:${composeValue(name, argument)}`)
    .join('');
}

function composeScriptCreation(script: ScriptRun): string {
  if (!usesFileFeatures(script.body)) return `New-PoshdeckScript ${quoteString(script.body)}`;
  const { directoryName, fileName, base64Content } = describeTemporaryFile(script);
  return `New-PoshdeckScriptFile ${[directoryName, fileName, base64Content].map(quoteString).join(' ')}`;
}

/** Source that runs the script in a scope of its own, and from a temporary file when it needs one. */
export function composeScriptCall(script: ScriptRun): string {
  return `& (${composeScriptCreation(script)})${composeArguments(script)}`;
}

/** One line, for a page without the server functions. The empty module gives the script its own `script:` scope. */
export function composeStandaloneScriptCall(script: ScriptRun): string {
  return `. (New-Module {}) ([scriptblock]::Create(${quoteString(script.body)}))${composeArguments(script)}`;
}

export function composeSingleLine(source: string): string {
  return /[\r\n]/.test(source) ? `. ([scriptblock]::Create(${quoteString(source)}))` : source;
}

function quoteInChunks(text: string): string[] {
  const literal = text.length > MAX_GATEWAY_LINE_LENGTH ? null : quoteString(text);
  if (literal !== null && literal.length <= MAX_GATEWAY_LINE_LENGTH) return [literal];
  const middleIndex = Math.floor(text.length / 2);
  return [...quoteInChunks(text.slice(0, middleIndex)), ...quoteInChunks(text.slice(middleIndex))];
}

/** Takes the id that the server puts in the markers of that line's output. */
export type LineTemplate = (markerId: string) => string;

/** `uploadLines` store a source that is too long for one line. Nothing of it runs before `commandLine`. */
export function composeCommandLines(source: string): { uploadLines: LineTemplate[]; commandLine: LineTemplate } {
  const literals = quoteInChunks(source);
  const isUploaded = literals.length > 1;
  return {
    uploadLines: isUploaded
      ? literals.map((literal, index) => (markerId) => `Add-PoshdeckChunk '${markerId}' ${index} ${literal}`)
      : [],
    commandLine: (markerId) =>
      `. Invoke-PoshdeckCommand '${markerId}' ${isUploaded ? '(Read-PoshdeckChunks)' : literals.join('')}`,
  };
}
