import type { CompletionContext, CompletionResult, CompletionSource } from '@codemirror/autocomplete';

import { listVariableNames } from '@/powershell/listVariableNames';

import type { EditorHost } from '../editorBridge';
import { findCommandName } from './findCommandName';
import { getTokenBefore } from './lineTokens';

type CompletionHost = Pick<EditorHost, 'listCommandNames' | 'listParameters'>;

/** Characters on each side of the cursor that are searched for variables, which bounds the cost of typing `$`. */
const VARIABLE_SEARCH_DISTANCE = 50_000;

function completeVariable({ state, pos }: CompletionContext, from: number): CompletionResult {
  const nearbyTexts = [
    state.sliceDoc(Math.max(0, from - VARIABLE_SEARCH_DISTANCE), from),
    state.sliceDoc(pos, Math.min(state.doc.length, pos + VARIABLE_SEARCH_DISTANCE)),
  ];
  const options = listVariableNames(nearbyTexts).map(({ name, isInSource }) => ({
    label: name,
    type: 'variable',
    boost: isInSource ? 1 : 0,
  }));
  return { from, options, validFor: /^\$[\p{L}\d_:]*$/u };
}

export function createCompletionSource(host: CompletionHost): CompletionSource {
  return async (context) => {
    const { state, pos } = context;
    const token = getTokenBefore(state, pos);
    if (token?.kind === 'comment') return null;

    const variable = context.matchBefore(/\$[\p{L}\d_:]*/u);
    if (variable) return completeVariable(context, variable.from);
    if (token?.kind === 'string') return null;

    const parameter = context.matchBefore(/\s-\w*/);
    const commandName = parameter && findCommandName(state, pos);
    if (parameter && commandName) {
      const parameters = await host.listParameters(commandName);
      const options = parameters.map(({ name, typeName }) => ({
        label: `-${name}`,
        detail: typeName,
        type: 'parameter',
      }));
      return { from: parameter.from + 1, options, validFor: /^-\w*$/ };
    }

    // One letter matches nearly every command, so the list waits for a second one.
    if (token?.kind !== 'command' || (pos - token.start < 2 && !context.explicit)) return null;
    const options = (await host.listCommandNames()).map((label) => ({ label, type: 'command' }));
    return { from: token.start, options, validFor: /^[\w-]{2,}$/ };
  };
}
