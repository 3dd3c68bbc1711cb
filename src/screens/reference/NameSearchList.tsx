import { memo, useCallback, useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { VirtualListHandle } from '@/components/ui/VirtualList';
import { spacing } from '@/constants/theme';
import { useServices, useStores } from '@/contexts/AppContext';
import type { TopicKind } from '@/services/reference/HelpTopic';
import { filterEntriesByName, findNearestLetter } from '@/services/reference/topicIndex';
import { formatCount } from '@/utils/formatCount';

import { createIndexedItems, createSectionItems, type ListItem } from './createListItems';
import { IndexBar } from './IndexBar';
import { TOPIC_KIND_LABELS } from './topicKinds';
import { TopicList } from './TopicList';

interface NameSearchListProps {
  kind: TopicKind;
  /** Debounced. */
  searchTerm: string;
  /** True from the first keystroke, before `searchTerm` changes. */
  isSearching: boolean;
  onSearchAllText: () => void;
}

/** The topics of one kind: all of them with the index bar, or those whose name contains `searchTerm`. */
export const NameSearchList = memo(function NameSearchList(props: NameSearchListProps): ReactElement {
  const { kind, searchTerm, isSearching, onSearchAllText } = props;
  const { playHaptic } = useServices();
  const { reference } = useStores();
  const entries = useStore(reference, (state) => state.entries[kind]);
  const bookmarkIds = useStore(reference, (state) => state.bookmarkIds);
  const listRef = useRef<VirtualListHandle<ListItem>>(null);
  const [scrolledLetter, setScrolledLetter] = useState<string>();
  // The last letters cannot scroll to the top, so a chosen letter stays active until the user scrolls.
  const [chosenLetter, setChosenLetter] = useState<string>();
  const { singular, plural } = TOPIC_KIND_LABELS[kind];

  const usedLetters = useMemo(() => [...new Set(entries.map(({ firstLetter }) => firstLetter))], [entries]);
  const indexedItems = useMemo(() => createIndexedItems(entries, bookmarkIds), [entries, bookmarkIds]);
  const items = useMemo(
    () => (searchTerm === '' ? indexedItems : createSectionItems('Matches', filterEntriesByName(entries, searchTerm))),
    [entries, indexedItems, searchTerm],
  );
  const footerText = searchTerm === '' ? formatCount(entries.length, singular, plural) : 'Only names are searched';
  const footer = useMemo(
    () => (
      <AppText variant="caption" color="textMuted" style={styles.footer}>
        {footerText}
      </AppText>
    ),
    [footerText],
  );

  useLayoutEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [searchTerm]);
  if (isSearching && chosenLetter !== undefined) setChosenLetter(undefined);

  const trackScrolledLetter = useCallback(() => {
    // The first visible row can be a sliver of the previous letter, or a heading.
    const index = (listRef.current?.getFirstVisibleIndex() ?? 0) + 1;
    const item = items[index];
    setScrolledLetter(item?.type === 'topic' ? item.entry.firstLetter : item?.title);
  }, [items]);
  const clearChosenLetter = useCallback(() => setChosenLetter(undefined), []);

  function jumpToLetter(letter: string): void {
    const nearestLetter = findNearestLetter(entries, letter);
    const index = items.findIndex((item) => item.type === 'heading' && item.title === nearestLetter);
    if (index < 0) return;
    playHaptic('selection');
    setChosenLetter(nearestLetter);
    void listRef.current?.scrollToIndex({ index, animated: false });
  }

  if (items.length === 0 && searchTerm === '') {
    return (
      <EmptyState
        icon="book-open-variant"
        title={`No ${plural} yet`}
        message="Download the reference, or add your own under More."
      />
    );
  }
  if (items.length === 0) {
    return (
      <EmptyState icon="magnify" title="No matching names" message={`No ${singular} has “${searchTerm}” in its name.`}>
        <Button icon="text-search" label="Search all text" onPress={onSearchAllText} />
      </EmptyState>
    );
  }
  return (
    <View style={styles.fill}>
      <TopicList
        ref={listRef}
        items={items}
        hasIndexBar={!isSearching}
        onScroll={trackScrolledLetter}
        onScrollBeginDrag={clearChosenLetter}
        ListFooterComponent={footer}
      />
      {!isSearching && (
        <IndexBar
          usedLetters={usedLetters}
          activeLetter={chosenLetter ?? scrolledLetter ?? usedLetters[0]}
          onSelect={jumpToLetter}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { paddingTop: spacing.lg, textAlign: 'center' },
});
