import { toBase64 } from '@exodus/bytes/base64.js';
import { v4 as createUuid } from 'uuid';

import {
  createHashtable,
  createList,
  createPrimitive,
  getText,
  type ClixmlValue,
} from '@/protocols/psrp/clixml/ClixmlValue';

import { hasSignatureBlock } from '../../scripts/hasSignatureBlock';
import { DEFAULT_SCRIPT_ENCODING, encodeScriptFile } from '../../scripts/scriptFile';
import type { CommandResult, ScriptArgument, ScriptRun } from '../RemoteSession';
import { rejectSecureString, type CommandExecution } from './CommandExecution';
import type { SubmittedSource } from './findErrorPosition';
import type { EncodeSecureString } from './PsrpConnection';
import { INVOKE_SCRIPT_SCRIPT } from './scripts/invokeScriptScript';
import { REMOVE_SCRIPT_FILE_SCRIPT } from './scripts/removeScriptFileScript';
import { WRITE_SCRIPT_FILE_SCRIPT } from './scripts/writeScriptFileScript';

/** Submitted text ignores `#requires`, has no path, and shares its script scope with the session. */
const FILE_FEATURE_PATTERN = /#requires|PSScriptRoot|PSCommandPath|\$\{?MyInvocation|[$@]\{?script:|-Scope\W+Script/i;
const EXECUTION_POLICY_ERROR_ID = 'UnauthorizedAccess';
const EXECUTION_POLICY_MESSAGE =
  'This script has to run from a file, and the server’s execution policy does not allow that. ' +
  'Sign the script, or ask the server’s owner to change the policy.';
const MAX_FILE_NAME_LENGTH = 60;

export function describeScriptSource(script: ScriptRun): SubmittedSource {
  return { text: script.body, wrapperFrameCount: requiresWrapper(script) ? 1 : 0 };
}

/** PowerShell parses the whole script before it runs any of it, so the syntax check costs no round trip. */
export async function runSavedScript(script: ScriptRun, execution: CommandExecution): Promise<CommandResult> {
  const scriptArguments = Object.entries(script.parameters);
  const hasSecret = scriptArguments.some(([, argument]) => argument.kind === 'secureString');
  const encodeSecureString = hasSecret ? await execution.getSecureStringEncoder() : rejectSecureString;
  if (!encodeSecureString) return { status: 'cancelled' };
  const encodeArguments = (isExpression: boolean): [string, ClixmlValue][] =>
    scriptArguments
      .filter(([, argument]) => (argument.kind === 'expression') === isExpression)
      .map(([name, argument]) => [name, encodeArgument(argument, encodeSecureString)]);

  if (!requiresWrapper(script)) {
    const parameters = Object.fromEntries(encodeArguments(false));
    return execution.runCommand({ text: script.body, useLocalScope: true, parameters }, script.name);
  }

  const runWrapper = (path: string | null): Promise<CommandResult> => {
    const call = createHashtable([
      ['Path', path],
      ['Body', path === null ? script.body : null],
      ['Parameters', createHashtable(encodeArguments(false))],
      ['Expressions', createHashtable(encodeArguments(true))],
    ]);
    const command = { text: INVOKE_SCRIPT_SCRIPT, useLocalScope: true, parameters: { PoshdeckCall: call } };
    return execution.runCommand(command, script.name);
  };
  // Constrained Language Mode cannot create a script block from text.
  const requiresFile = FILE_FEATURE_PATTERN.test(script.body) || !execution.context.hasOutputModule;
  return requiresFile ? runFromFile(script, execution, runWrapper) : runWrapper(null);
}

async function runFromFile(
  script: ScriptRun,
  { context: { connection }, output }: CommandExecution,
  runWrapper: (path: string) => Promise<CommandResult>,
): Promise<CommandResult> {
  const written = await connection.invokeScript(WRITE_SCRIPT_FILE_SCRIPT, {
    DirectoryName: `poshdeck-${createUuid()}`,
    FileName: createFileName(script.name),
    Content: createPrimitive('BA', toBase64(createFileContent(script))),
  });
  if (written.state !== 'completed') {
    output.reportError(`The script could not be copied to the server. ${written.errorMessage ?? ''}`);
    return { status: 'error' };
  }
  const path = getText(written.output);
  const result = await runWrapper(path);
  if (output.errorId === EXECUTION_POLICY_ERROR_ID && !result.errorPosition)
    output.reportError(EXECUTION_POLICY_MESSAGE);
  // The script's result is known, even if the connection ends now.
  await connection.invokeScript(REMOVE_SCRIPT_FILE_SCRIPT, { Path: path }).catch(() => undefined);
  return result;
}

function requiresWrapper({ body, parameters }: ScriptRun): boolean {
  return FILE_FEATURE_PATTERN.test(body) || Object.values(parameters).some(({ kind }) => kind === 'expression');
}

/** A signature holds only for the original bytes. Any other script gets the encoding that every version reads. */
function createFileContent({ body, encoding }: ScriptRun): Uint8Array {
  return encodeScriptFile({ body, encoding: encoding && hasSignatureBlock(body) ? encoding : DEFAULT_SCRIPT_ENCODING });
}

function createFileName(scriptName: string): string {
  const baseName = scriptName.replace(/\.ps[dm]?1$/i, '').replace(/[^\p{L}\p{N}-]+/gu, '_');
  return `${[...baseName].slice(0, MAX_FILE_NAME_LENGTH).join('') || 'script'}.ps1`;
}

function encodeArgument(argument: ScriptArgument, encodeSecureString: EncodeSecureString): ClixmlValue {
  if (argument.kind === 'secureString') return encodeSecureString(argument.value);
  return argument.kind === 'list' ? createList(argument.value) : argument.value;
}
