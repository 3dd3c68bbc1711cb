import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/contexts/AppContext';
import type { CommandMetadata } from '@/powershell/CommandMetadata';
import { STARTER_COMMANDS } from '@/services/commands/starterCommands';
import { createHistoryIndex } from '@/services/completion/createHistoryIndex';
import type { LocalSources } from '@/services/completion/listLocalSuggestions';

import { usePins } from '../usePins';

/** Collects what the phone knows about a server's commands, and about the parameters of `commandName`. */
export function useLocalSources(serverId: string, commandName: string | undefined): LocalSources {
  const { history, pins, reference, commands, toast } = useStores();
  const { pinnedCommands } = usePins(serverId);
  const entries = useStore(history, (state) => state.entriesByServerId[serverId]);
  const referenceEntries = useStore(reference, (state) => state.entries.cmdlet);
  const serverModules = useStore(commands, (state) => state.commandsByServerId[serverId]?.modules);
  const [loaded, setLoaded] = useState<{ commandName: string; metadata: CommandMetadata } | null>(null);

  const historyIndex = useMemo(() => createHistoryIndex(entries ?? []), [entries]);
  const commandNames = useMemo(
    () => [
      ...[...STARTER_COMMANDS, ...referenceEntries].map(({ name }) => name),
      ...(serverModules ?? []).flatMap(({ names }) => names),
    ],
    [referenceEntries, serverModules],
  );

  useEffect(() => {
    pins
      .getState()
      .loadPins(serverId)
      .catch((error: unknown) => toast.getState().showError(error, 'Could not read the pinned commands.'));
  }, [pins, serverId, toast]);

  useEffect(() => {
    if (commandName === undefined) return;
    const controller = new AbortController();
    const knownName = commandNames.find((name) => name.toLowerCase() === commandName.toLowerCase());
    commands
      .getState()
      .readMetadata(knownName ?? commandName, undefined, controller.signal)
      .then((metadata) => controller.signal.aborted || setLoaded({ commandName, metadata }))
      // The reference does not have every command.
      .catch(() => undefined);
    return () => controller.abort();
  }, [commandName, commandNames, commands]);

  const metadata = loaded && loaded.commandName === commandName ? loaded.metadata : null;
  return useMemo(
    () => ({ pinnedCommands, history: historyIndex, commandNames, metadata }),
    [pinnedCommands, historyIndex, commandNames, metadata],
  );
}
