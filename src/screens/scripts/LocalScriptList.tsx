import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSectionTitle } from '@/components/ui/ListSectionTitle';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { SearchField } from '@/components/ui/SearchField';
import { VirtualList } from '@/components/ui/VirtualList';
import { SEARCH_DEBOUNCE_MS } from '@/constants/limits';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { filterScripts } from '@/services/scripts/filterScripts';
import type { Script } from '@/services/storage/scriptSchema';

import { ScriptCard } from './ScriptCard';

interface LocalScriptListProps {
  onOpen: (script: Script) => void;
  onOpenMenu: (script: Script) => void;
  onRun: (script: Script) => void;
  onCreate: () => void;
  onImport: () => void;
}

type Row = Script | { title: string; count: number };

function createSection(title: string, scripts: Script[]): Row[] {
  return scripts.length === 0 ? [] : [{ title, count: scripts.length }, ...scripts];
}

export function LocalScriptList({ onCreate, onImport, ...cardActions }: LocalScriptListProps): ReactElement {
  const { scripts, loadStatus, loadScripts } = useStore(useStores().scripts);
  const [searchText, setSearchText] = useState('');
  const [now, setNow] = useState(() => new Date());
  useFocusEffect(useCallback(() => setNow(new Date()), []));
  const debouncedText = useDebouncedValue(searchText, SEARCH_DEBOUNCE_MS);
  const rows = useMemo(() => {
    const matches = filterScripts(scripts, debouncedText);
    const pinned = matches.filter((script) => script.isPinned);
    const others = matches.filter((script) => !script.isPinned);
    return [...createSection('Pinned', pinned), ...createSection(debouncedText ? 'Matches' : 'All scripts', others)];
  }, [scripts, debouncedText]);

  if (loadStatus === 'loading') {
    return (
      <View style={styles.content}>
        <LoadingPlaceholder />
      </View>
    );
  }
  if (loadStatus === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        color="error"
        title="Could not load scripts"
        message="Nothing was deleted."
      >
        <Button label="Try again" onPress={() => void loadScripts()} />
      </EmptyState>
    );
  }
  if (scripts.length === 0) {
    return (
      <EmptyState
        icon="powershell"
        title="Create your first script"
        message="Start blank or from an on-call template, then run it on any of your servers."
      >
        <Button icon="plus" label="New script" onPress={onCreate} />
        <Button variant="secondary" icon="file-import-outline" label="Import files" onPress={onImport} />
      </EmptyState>
    );
  }
  return (
    <>
      <View style={styles.search}>
        <SearchField placeholder="Search scripts" value={searchText} onChangeText={setSearchText} />
      </View>
      {rows.length === 0 ? (
        <EmptyState icon="magnify" title="No matching scripts" message="Search looks at names and descriptions." />
      ) : (
        <VirtualList
          // A new search starts at the top.
          key={debouncedText}
          data={rows}
          keyExtractor={(row) => ('id' in row ? row.id : row.title)}
          getItemType={(row) => ('id' in row ? 'script' : 'title')}
          renderItem={({ item }) =>
            'id' in item ? <ScriptCard script={item} now={now} {...cardActions} /> : <ListSectionTitle {...item} />
          }
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
