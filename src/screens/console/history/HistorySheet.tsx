import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { useActionAfterClose } from '@/components/ui/useActionAfterClose';
import { VirtualList } from '@/components/ui/VirtualList';
import { useStores } from '@/contexts/AppContext';
import type { HistoryEntry } from '@/services/storage/HistoryRepository';
import type { Server } from '@/services/storage/serverSchema';
import { formatCount } from '@/utils/formatCount';

import { usePins } from '../usePins';
import { HistoryRow } from './HistoryRow';

interface HistorySheetProps {
  isVisible: boolean;
  server: Server;
  isCommandRunning: boolean;
  onClose: () => void;
  /** Called once the sheet is hidden. */
  onSelect: (entry: HistoryEntry) => void;
}

/** Loads the history when it mounts, because the previous and next command keys use it too. */
export function HistorySheet(props: HistorySheetProps): ReactElement {
  const { isVisible, server, isCommandRunning, onClose, onSelect } = props;
  const { history, toast } = useStores();
  const entries = useStore(history, (state) => state.entriesByServerId[server.id]);
  const { pinnedCommands, togglePin } = usePins(server.id);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const [searchText, setSearchText] = useState('');
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const { closeWithAction, onHidden } = useActionAfterClose(onClose);

  const loadHistory = useCallback(() => {
    history
      .getState()
      .loadHistory(server.id)
      .catch(() => setHasLoadFailed(true));
  }, [history, server.id]);
  useEffect(loadHistory, [loadHistory]);

  function clearHistory(): void {
    history
      .getState()
      .clearHistory(server.id)
      .catch((error: unknown) => toast.getState().showError(error, 'Could not clear the history. Try again.'));
  }

  function toggleEntryPin(entry: HistoryEntry): void {
    history
      .getState()
      .readCommand(entry)
      .then(togglePin, (error: unknown) => toast.getState().showError(error, 'Could not read that command.'));
  }

  function isEntryPinned({ command, chunkCount }: HistoryEntry): boolean {
    return pinnedCommands.some((pinned) =>
      chunkCount ? pinned.startsWith(command.trim()) : pinned === command.trim(),
    );
  }

  function renderContent(): ReactElement {
    if (!entries && !hasLoadFailed) return <LoadingPlaceholder />;
    if (!entries) {
      return (
        <EmptyState icon="alert-circle-outline" color="error" title="Could not read the history">
          <Button label="Try again" onPress={loadHistory} />
        </EmptyState>
      );
    }
    if (entries.length === 0) {
      return (
        <EmptyState icon="history" title="No commands yet" message={`What you run on ${server.name} appears here.`} />
      );
    }
    const term = searchText.trim().toLowerCase();
    return (
      <>
        <SearchField placeholder="Search history" value={searchText} onChangeText={setSearchText} />
        <VirtualList
          data={entries.filter((entry) => entry.command.toLowerCase().includes(term))}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item }) => (
            <HistoryRow
              entry={item}
              isRunning={isCommandRunning && item === entries[0]}
              isPinned={isEntryPinned(item)}
              onTogglePin={() => toggleEntryPin(item)}
              onPress={() => closeWithAction(() => onSelect(item))}
            />
          )}
          ListEmptyComponent={<EmptyState icon="magnify" title="No matching commands" message="Try a shorter word." />}
        />
      </>
    );
  }

  const entryCount = entries?.length ?? 0;
  return (
    <Sheet
      isVisible={isVisible}
      title="History"
      icon="history"
      isFullHeight
      headerAction={
        entryCount > 0 && <Button variant="plain" label="Clear All" onPress={() => setIsConfirmingClear(true)} />
      }
      onClose={onClose}
      onHidden={() => {
        setSearchText('');
        onHidden();
      }}
    >
      {renderContent()}
      <ConfirmSheet
        isVisible={isConfirmingClear}
        title="Clear this history?"
        message={`This deletes ${formatCount(entryCount, 'command')} run on ${server.name}. Other servers keep theirs.`}
        confirmLabel="Clear history"
        isDestructive
        onClose={() => setIsConfirmingClear(false)}
        onConfirm={clearHistory}
      />
    </Sheet>
  );
}
