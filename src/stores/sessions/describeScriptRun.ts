import { MAX_INLINE_HISTORY_LENGTH } from '@/constants/limits';
import { isSecretName } from '@/powershell/isSecretName';
import { maskSecrets, SECRET_MASK } from '@/powershell/maskSecrets';
import { quoteArgument } from '@/powershell/quoteArgument';
import type { ScriptArgument, ScriptRun } from '@/services/remote/RemoteSession';
import type { ScriptReference } from '@/services/storage/HistoryRepository';

import type { CommandBlock } from './SessionOutput';

/** Returns what the Console and the history keep of a script run: no body and no secret. */
export function describeScriptRun(
  scriptId: string | undefined,
  run: ScriptRun,
): Pick<CommandBlock, 'command' | 'script'> {
  const words = [run.name];
  const parameters: ScriptReference['parameters'] = {};
  for (const [name, argument] of Object.entries(run.parameters)) {
    const isSecret = argument.kind !== 'boolean' && isSecretName(name);
    const text = isSecret ? `-${name} ${SECRET_MASK}` : `-${name}${formatArgument(argument)}`;
    const maskedText = maskSecrets(`Invoke-Script ${text}`).slice('Invoke-Script '.length);
    words.push(maskedText);
    if (argument.kind !== 'secureString' && !isSecret && maskedText === text) parameters[name] = argument;
  }
  const canStoreParameters = JSON.stringify(parameters).length <= MAX_INLINE_HISTORY_LENGTH;
  return {
    command: words.join(' '),
    script: {
      id: scriptId,
      isSelection: run.isSelection,
      name: run.name,
      parameters: canStoreParameters ? parameters : {},
    },
  };
}

function formatArgument(argument: ScriptArgument): string {
  switch (argument.kind) {
    case 'string':
      return ` ${quoteArgument(argument.value)}`;
    case 'list':
      return ` ${argument.value.map(quoteArgument).join(', ')}`;
    case 'number':
      return ` ${argument.value}`;
    case 'expression':
      return ` (${argument.value})`;
    case 'boolean':
      return argument.value ? '' : ':$false';
    case 'secureString':
      return ` ${SECRET_MASK}`;
  }
}
