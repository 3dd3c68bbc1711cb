import { MAX_FREQUENT_COMMANDS, MAX_HISTORY_SUGGESTIONS, MAX_SUGGESTIONS } from '@/constants/limits';
import type { CommandMetadata, CommandParameter } from '@/powershell/CommandMetadata';
import { listAllParameters } from '@/powershell/commonParameters';
import { listVariableNames } from '@/powershell/listVariableNames';
import { getValueType } from '@/powershell/parameterTypes';
import { quoteArgument } from '@/powershell/quoteArgument';

import type { HistoryIndex } from './createHistoryIndex';
import type { CompletionContext } from './findCompletionContext';
import {
  mergeSuggestions,
  startsWithIgnoringCase,
  type CompletionInput,
  type Suggestion,
  type SuggestionKind,
} from './Suggestion';

export interface LocalSources {
  pinnedCommands: string[];
  history: HistoryIndex;
  /** The everyday commands first. */
  commandNames: string[];
  /** Of the context's command, when the phone has it. */
  metadata: CommandMetadata | null;
}

/** What usually receives a pipeline's objects. */
const PIPELINE_COMMANDS = [
  'Where-Object',
  'Select-Object',
  'Sort-Object',
  'ForEach-Object',
  'Measure-Object',
  'Group-Object',
  'Format-Table',
  'Format-List',
  'Select-String',
  'Get-Member',
  'Export-Csv',
  'ConvertTo-Json',
  'Out-File',
];

/** Answers from what the phone holds. `context` is `null` where no word can be completed. */
export function listLocalSuggestions(
  { text, cursorIndex }: CompletionInput,
  context: CompletionContext | null,
  sources: LocalSources,
): Suggestion[] {
  const replaceInput = (kind: SuggestionKind, commands: string[]): Suggestion[] =>
    commands.map((command) => ({
      kind,
      label: command.replace(/\s+/g, ' '),
      text: command,
      start: 0,
      end: text.length,
    }));

  if (text.trim() === '') {
    const frequentCommands = sources.history.commands.slice(0, MAX_FREQUENT_COMMANDS);
    return mergeSuggestions(replaceInput('pinned', sources.pinnedCommands), replaceInput('history', frequentCommands));
  }
  if (!context) return [];

  const continuations = sources.history.commands
    .filter((command) => cursorIndex === text.length && command.length > text.length)
    .filter((command) => startsWithIgnoringCase(command, text))
    .slice(0, MAX_HISTORY_SUGGESTIONS);
  // The best word stays first, for the Tab key. A whole command is wide, and would push it off the screen.
  const words = listWordSuggestions(text, context, sources);
  return mergeSuggestions(words.slice(0, 1), replaceInput('history', continuations), words.slice(1));
}

function listWordSuggestions(text: string, context: CompletionContext, sources: LocalSources): Suggestion[] {
  const { prefix, start, end } = context;
  const replaceWord = (kind: SuggestionKind, candidates: string[]): Suggestion[] =>
    [...new Set(candidates.filter((candidate) => startsWithIgnoringCase(candidate, prefix)))]
      .slice(0, MAX_SUGGESTIONS)
      .map((candidate) => ({ kind, label: candidate, text: candidate, start, end }));

  switch (context.kind) {
    case 'command':
      return replaceWord('command', listCommandNames(context, sources));
    case 'parameter':
      return replaceWord('parameter', listParameterNames(context, sources));
    case 'variable': {
      const variables = listVariableNames([text.slice(0, start), text.slice(end), ...sources.history.commands]);
      return replaceWord(
        'variable',
        variables.map(({ name }) => name),
      );
    }
    case 'word':
      if (context.termStart < start) return [];
      return [
        ...replaceWord('value', listValues(context, sources)),
        ...(expectsValue(context, sources) ? [] : replaceWord('parameter', listParameterNames(context, sources))),
      ];
    default:
      return [];
  }
}

function listCommandNames({ prefix, isAfterPipe }: CompletionContext, sources: LocalSources): string[] {
  const usedNames = sources.history.words.filter(({ kind }) => kind === 'command').map(({ text }) => text);
  if (prefix === '') return isAfterPipe ? PIPELINE_COMMANDS : usedNames;
  return isAfterPipe
    ? [...PIPELINE_COMMANDS, ...usedNames, ...sources.commandNames]
    : [...usedNames, ...sources.commandNames, ...PIPELINE_COMMANDS];
}

function listParameterNames(context: CompletionContext, { history, metadata }: LocalSources): string[] {
  const commandName = context.commandName?.toLowerCase();
  const usedWords = history.words.filter((word) => word.kind === 'parameter' && word.commandName === commandName);
  const declaredNames = metadata ? listAllParameters(metadata).map(({ name }) => `-${name}`) : [];
  // The reference lists parameters alphabetically. The positional ones are those that most commands need.
  const positionalNames = (metadata?.parameterSets ?? [])
    .flatMap(({ parameters }) => parameters.filter(({ position }) => position !== undefined))
    .sort((first, second) => (first.position ?? 0) - (second.position ?? 0))
    .map(({ name }) => `-${name}`);
  const typedNames = new Set(context.usedParameters.map((name) => name.toLowerCase()));
  return [...usedWords.map(({ text }) => text), ...positionalNames, ...declaredNames].filter(
    (name) => !typedNames.has(name.toLowerCase()),
  );
}

function listValues(context: CompletionContext, sources: LocalSources): string[] {
  const commandName = context.commandName?.toLowerCase();
  const precedingParameter = context.precedingParameter?.toLowerCase();
  const usedWords = sources.history.words.filter(
    (word) =>
      word.kind === 'value' && word.commandName === commandName && word.precedingParameter === precedingParameter,
  );
  const allowedValues = findPrecedingParameter(context, sources)?.allowedValues ?? [];
  return [...usedWords.map(({ text }) => text), ...allowedValues.map(quoteArgument)];
}

function expectsValue(context: CompletionContext, sources: LocalSources): boolean {
  if (context.precedingParameter === undefined) return false;
  const parameter = findPrecedingParameter(context, sources);
  return !parameter || getValueType(parameter) !== 'switch';
}

function findPrecedingParameter(
  { precedingParameter }: CompletionContext,
  { metadata }: LocalSources,
): CommandParameter | undefined {
  const typedName = precedingParameter?.slice(1).toLowerCase();
  return (metadata ? listAllParameters(metadata) : []).find(({ name, aliases }) =>
    [name, ...aliases].some((candidate) => candidate.toLowerCase() === typedName),
  );
}
