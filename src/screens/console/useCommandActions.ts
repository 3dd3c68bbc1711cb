import { useServices, useStores } from '@/contexts/AppContext';
import { useSheetTarget, type SheetTarget } from '@/hooks/useSheetTarget';
import { findMaskedValues } from '@/powershell/maskSecrets';
import type { HistoryEntry } from '@/services/storage/HistoryRepository';

import type { MaskedCommandRequest } from './history/MaskedValuesSheet';

interface CommandActions {
  runCommand: (command: string) => void;
  sendDraft: () => void;
  /** Asks for the values of its masks first. */
  insertCommand: (maskedCommand: string) => void;
  insertHistoryEntry: (entry: HistoryEntry) => void;
  /** Opens when a command to send or insert still holds a mask from the history. */
  maskedValuesSheet: SheetTarget<MaskedCommandRequest>;
}

export function useCommandActions(serverId: string): CommandActions {
  const { playHaptic } = useServices();
  const { sessions, history, toast } = useStores();
  const maskedValuesSheet = useSheetTarget<MaskedCommandRequest>();
  const { run, setDraft, insertDraft } = sessions.getState();
  const getDraft = (): string => sessions.getState().drafts[serverId] ?? '';

  /** Resolves to whether the command was sent. */
  async function runCommand(command: string): Promise<boolean> {
    const outcome = await run(serverId, command);
    if (outcome.kind === 'notRun') toast.getState().showToast(outcome.message, 'error');
    else playHaptic(outcome.result.status === 'error' ? 'error' : 'success');
    return outcome.kind === 'finished';
  }

  function requestMaskedValues(request: MaskedCommandRequest): void {
    if (findMaskedValues(request.command).length > 0) maskedValuesSheet.open(request);
    else request.onFilled(request.command);
  }

  function insertCommand(command: string): void {
    requestMaskedValues({ command, submitLabel: 'Insert', onFilled: (filled) => insertDraft(serverId, filled) });
  }

  return {
    maskedValuesSheet,
    insertCommand,
    runCommand: (command) => void runCommand(command),

    sendDraft() {
      const draft = getDraft();
      if (draft.trim() === '') return;
      requestMaskedValues({
        command: draft,
        submitLabel: 'Run',
        onFilled(command) {
          setDraft(serverId, '');
          void runCommand(command).then((wasSent) => wasSent || insertDraft(serverId, draft));
        },
      });
    },

    insertHistoryEntry(entry) {
      history
        .getState()
        .readCommand(entry)
        .then(insertCommand, (error: unknown) => toast.getState().showError(error, 'Could not read that command.'));
    },
  };
}
