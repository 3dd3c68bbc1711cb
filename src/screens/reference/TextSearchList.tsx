import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { useStores } from '@/contexts/AppContext';

import { createSectionItems, type ListItem } from './createListItems';
import { TopicList } from './TopicList';

/** The topics of every kind whose text contains `searchTerm`. */
export function TextSearchList({ searchTerm }: { searchTerm: string }): ReactElement {
  const searchAllText = useStore(useStores().reference, (state) => state.searchAllText);
  const [items, setItems] = useState<ListItem[] | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    void searchAllText(searchTerm, controller.signal).then((matches) => {
      if (controller.signal.aborted) return;
      const entries = matches.map(({ entry }) => entry);
      const excerpts = matches.map(({ excerpt }) => excerpt);
      setItems(createSectionItems('In all text', entries, excerpts));
    });
    return () => controller.abort();
  }, [searchAllText, searchTerm]);

  if (!items) return <LoadingPlaceholder />;
  if (items.length === 0) {
    return (
      <EmptyState
        icon="text-search"
        title="Nothing found"
        message={`No topic mentions “${searchTerm}”. Try fewer or shorter words.`}
      />
    );
  }
  return <TopicList items={items} />;
}
