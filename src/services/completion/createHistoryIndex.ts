import { MAX_INDEXED_HISTORY_COMMANDS } from '@/constants/limits';
import { SECRET_MASK } from '@/powershell/maskSecrets';
import { parseTerms, splitPipelineElements } from '@/powershell/parseTerms';
import { scanLexemes } from '@/powershell/tokenizer/scanLexemes';
import type { HistoryEntry } from '@/services/storage/HistoryRepository';

interface UsedWord {
  kind: 'command' | 'parameter' | 'value';
  text: string;
  /** In lower case, like `precedingParameter`. */
  commandName: string;
  precedingParameter: string | undefined;
}

export interface HistoryIndex {
  /** The most frequent first, and among those the newest. */
  commands: string[];
  /** In the order of `commands`. */
  words: UsedWord[];
}

/** Leaves out what cannot run as stored (masked, shortened or a script's name), and runs that failed. */
export function createHistoryIndex(entries: HistoryEntry[]): HistoryIndex {
  const runCounts = new Map<string, number>();
  for (const { command, script, chunkCount, status } of entries) {
    if (script || chunkCount || status === 'error' || command.includes(SECRET_MASK)) continue;
    runCounts.set(command.trim(), (runCounts.get(command.trim()) ?? 0) + 1);
  }
  const commands = [...runCounts].sort((first, second) => second[1] - first[1]).map(([command]) => command);
  return { commands, words: commands.slice(0, MAX_INDEXED_HISTORY_COMMANDS).flatMap(listUsedWords) };
}

function listUsedWords(source: string): UsedWord[] {
  const groups = parseTerms(source, scanLexemes(source).lexemes);
  const words: UsedWord[] = [];
  for (const element of groups.flatMap(({ terms }) => splitPipelineElements(source, terms))) {
    let commandName: string | undefined;
    let precedingParameter: string | undefined;
    for (const { kind, start, end } of element) {
      const text = source.slice(start, end).replace(/^(-\w+):$/, '$1');
      if (kind === 'command') commandName = text.toLowerCase();
      if (commandName === undefined) continue;
      if (kind === 'command' || kind === 'parameter') words.push({ kind, text, commandName, precedingParameter });
      if (kind === 'word' || kind === 'string') words.push({ kind: 'value', text, commandName, precedingParameter });
      precedingParameter = kind === 'parameter' ? text.toLowerCase() : undefined;
    }
  }
  return words;
}
