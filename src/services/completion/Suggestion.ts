import { MAX_SUGGESTIONS } from '@/constants/limits';

export interface CompletionInput {
  text: string;
  cursorIndex: number;
}

/** `pinned` and `history` are whole commands. The other kinds are one word. */
export type SuggestionKind =
  'pinned' | 'history' | 'command' | 'parameter' | 'variable' | 'member' | 'value' | 'directory';

export interface Suggestion {
  kind: SuggestionKind;
  label: string;
  /** Replaces the input from `start` to `end`. */
  text: string;
  start: number;
  end: number;
}

const KINDS_BEFORE_SPACE = new Set<SuggestionKind>(['command', 'parameter']);

export function startsWithIgnoringCase(text: string, prefix: string): boolean {
  return text.slice(0, prefix.length).toLowerCase() === prefix.toLowerCase();
}

/** Keeps the order, so that a later list never moves a chip of an earlier one. */
export function mergeSuggestions(...lists: Suggestion[][]): Suggestion[] {
  const suggestionsByKey = new Map<string, Suggestion>();
  for (const suggestion of lists.flat()) {
    // Paths on Linux differ by case. Names in PowerShell do not.
    const isCaseSensitive = suggestion.kind === 'value' || suggestion.kind === 'directory';
    const key = `${suggestion.start}:${isCaseSensitive ? suggestion.text : suggestion.text.toLowerCase()}`;
    if (!suggestionsByKey.has(key)) suggestionsByKey.set(key, suggestion);
  }
  return [...suggestionsByKey.values()].slice(0, MAX_SUGGESTIONS);
}

/** Returns those `suggestions` for `oldInput` that still apply because `input` only continues their word. */
export function narrowSuggestions(
  suggestions: Suggestion[],
  oldInput: CompletionInput,
  input: CompletionInput,
): Suggestion[] {
  const typedText = input.text.slice(oldInput.cursorIndex, input.cursorIndex);
  const continuedText =
    oldInput.text.slice(0, oldInput.cursorIndex) + typedText + oldInput.text.slice(oldInput.cursorIndex);
  if (input.cursorIndex < oldInput.cursorIndex || input.text !== continuedText) return [];
  if (typedText === '') return suggestions;
  return suggestions
    .filter(({ text, start }) => {
      const word = input.text.slice(start, input.cursorIndex);
      return text.length > word.length && startsWithIgnoringCase(text, word);
    })
    .map((suggestion) => ({ ...suggestion, end: suggestion.end + typedText.length }));
}

/** Adds the spaces that the user would type next, and leaves the cursor inside a quoted directory. */
export function applySuggestion(text: string, suggestion: Suggestion): CompletionInput {
  const { kind, start, end } = suggestion;
  const before = text.slice(0, start);
  const after = text.slice(end);
  const head = before + (before.endsWith('|') ? ' ' : '') + suggestion.text;
  if (KINDS_BEFORE_SPACE.has(kind)) {
    return { text: `${head} ${after.replace(/^ /, '')}`, cursorIndex: head.length + 1 };
  }
  const isQuotedDirectory = kind === 'directory' && /['"]$/.test(head);
  return { text: head + after, cursorIndex: head.length - (isQuotedDirectory ? 1 : 0) };
}
