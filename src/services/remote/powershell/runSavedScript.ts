import {
  createHashtable,
  createList,
  createPrimitive,
  getText,
  type ClixmlValue,
} from '@/protocols/psrp/clixml/ClixmlValue';

import type { CommandResult, ScriptArgument, ScriptRun } from '../RemoteSession';
import { rejectSecureString, type CommandExecution } from './CommandExecution';
import type { SubmittedSource } from './findErrorPosition';
import type { EncodeSecureString } from './PsrpConnection';
import { INVOKE_SCRIPT_SCRIPT } from './scripts/invokeScriptScript';
import { REMOVE_SCRIPT_FILE_SCRIPT } from './scripts/removeScriptFileScript';
import { WRITE_SCRIPT_FILE_SCRIPT } from './scripts/writeScriptFileScript';
import { describeTemporaryFile, usesFileFeatures } from './temporaryScriptFile';

const EXECUTION_POLICY_ERROR_ID = 'UnauthorizedAccess';
const EXECUTION_POLICY_MESSAGE =
  'This script has to run from a file, and the server’s execution policy does not allow that. ' +
  'Sign the script, or ask the server’s owner to change the policy.';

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
  const requiresFile = usesFileFeatures(script.body) || !execution.context.hasOutputModule;
  return requiresFile ? runFromFile(script, execution, runWrapper) : runWrapper(null);
}

async function runFromFile(
  script: ScriptRun,
  { context: { connection }, output }: CommandExecution,
  runWrapper: (path: string) => Promise<CommandResult>,
): Promise<CommandResult> {
  const { directoryName, fileName, base64Content } = describeTemporaryFile(script);
  const written = await connection.invokeScript(WRITE_SCRIPT_FILE_SCRIPT, {
    DirectoryName: directoryName,
    FileName: fileName,
    Content: createPrimitive('BA', base64Content),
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
  return usesFileFeatures(body) || Object.values(parameters).some(({ kind }) => kind === 'expression');
}

function encodeArgument(argument: ScriptArgument, encodeSecureString: EncodeSecureString): ClixmlValue {
  if (argument.kind === 'secureString') return encodeSecureString(argument.value);
  return argument.kind === 'list' ? createList(argument.value) : argument.value;
}
