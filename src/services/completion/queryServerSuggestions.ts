import { z } from 'zod';

import { MAX_COMPLETED_INPUT_LENGTH, MAX_SUGGESTIONS } from '@/constants/limits';
import type { SessionQueries } from '@/services/remote/RemoteSession';

import { createServerInput } from './createServerInput';
import type { CompletionInput, Suggestion, SuggestionKind } from './Suggestion';

/** Its variables would hide the user's from TabExpansion2, so they have a prefix. Valid on Windows PowerShell 5.1. */
const COMPLETE_INPUT_SCRIPT = String.raw`
param([string] $PoshdeckText, [int] $PoshdeckCursorIndex)
$completion = TabExpansion2 -inputScript $PoshdeckText -cursorColumn $PoshdeckCursorIndex
$items = [Collections.Generic.List[object]]::new()
foreach ($match in $completion.CompletionMatches) {
    $type = [string] $match.ResultType
    if ($type -in 'Command', 'Variable' -and $match.CompletionText -match '^(\$|\w+-)Poshdeck') { continue }
    $items.Add(@{ text = $match.CompletionText; label = $match.ListItemText; type = $type })
    if ($items.Count -eq ${MAX_SUGGESTIONS}) { break }
}
ConvertTo-Json -Compress -Depth 3 @{
    start = [int] $completion.ReplacementIndex
    length = [int] $completion.ReplacementLength
    separator = [string] [IO.Path]::DirectorySeparatorChar
    items = $items.ToArray()
}
`;

const replySchema = z.object({
  start: z.int(),
  length: z.int(),
  separator: z.enum(['/', '\\']),
  items: z.array(z.object({ text: z.string(), label: z.string(), type: z.string() })).max(MAX_SUGGESTIONS),
});

const KINDS_BY_RESULT_TYPE: Partial<Record<string, SuggestionKind>> = {
  Command: 'command',
  Keyword: 'command',
  ParameterName: 'parameter',
  Variable: 'variable',
  Property: 'member',
  Method: 'member',
  ProviderContainer: 'directory',
};

/** A file name can hold a line break or a direction override, which would hide what the input runs. */
const HIDDEN_CHARACTER = /[\p{Cc}\u2028-\u202e\u2066-\u2069]/u;

/** Asks the session's TabExpansion2. Rejects when the query fails or `signal` aborts. */
export async function queryServerSuggestions(
  queries: SessionQueries,
  input: CompletionInput,
  signal?: AbortSignal,
): Promise<Suggestion[]> {
  const serverInput = createServerInput(input);
  if (!serverInput) return [];
  const parameters = { PoshdeckText: serverInput.text, PoshdeckCursorIndex: serverInput.cursorIndex };
  const { start, length, separator, items } = replySchema.parse(
    await queries.runQuery(COMPLETE_INPUT_SCRIPT, parameters, signal),
  );
  const end = start + length;
  if (start < 0 || length < 0 || end > input.text.length) return [];

  return items
    .filter(({ text }) => text.length <= MAX_COMPLETED_INPUT_LENGTH && !HIDDEN_CHARACTER.test(text))
    .map(({ text, label, type }): Suggestion => {
      const kind = KINDS_BY_RESULT_TYPE[type] ?? 'value';
      if (kind === 'directory') {
        return { kind, label: appendSeparator(label, separator), text: appendSeparator(text, separator), start, end };
      }
      // The list text omits the dash of a parameter and the `$` of a variable, and the directory of a file.
      return { kind, label: kind === 'value' ? label : text, text, start, end };
    });
}

/** Puts the separator inside the closing quote, if `path` has one. */
function appendSeparator(path: string, separator: string): string {
  return path.replace(/[\\/]?(['"]?)$/, (_, quote: string) => separator + quote);
}
