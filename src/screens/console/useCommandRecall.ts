import { useRef } from 'react';

import { useStores } from '@/contexts/AppContext';
import type { HistoryEntry } from '@/services/storage/HistoryRepository';

interface RecallPosition {
  /** -1 is the draft that the user had typed before recalling. */
  index: number;
  typedDraft: string;
  recalledText: string;
}

/** Returns a function that replaces the draft with an older (1) or a newer (-1) command of the history. */
export function useCommandRecall(serverId: string): (step: 1 | -1) => void {
  const { sessions, history, toast } = useStores();
  const position = useRef<RecallPosition | null>(null);

  async function recallCommand(step: 1 | -1): Promise<void> {
    const draft = sessions.getState().drafts[serverId] ?? '';
    const current = position.current?.recalledText === draft ? position.current : { index: -1, typedDraft: draft };
    const entries = listDistinctCommands(history.getState().entriesByServerId[serverId] ?? []);
    const index = current.index + step;
    if (index < -1 || index >= entries.length) return;

    const entry = entries[index];
    const recalledText = entry ? await history.getState().readCommand(entry) : current.typedDraft;
    position.current = { index, typedDraft: current.typedDraft, recalledText };
    sessions.getState().setDraft(serverId, recalledText);
  }

  return (step) => {
    recallCommand(step).catch((error: unknown) => toast.getState().showError(error, 'Could not read that command.'));
  };
}

function listDistinctCommands(entries: HistoryEntry[]): HistoryEntry[] {
  return entries
    .filter((entry) => !entry.script)
    .filter((entry, index, commands) => entry.chunkCount || entry.command !== commands[index - 1]?.command);
}
