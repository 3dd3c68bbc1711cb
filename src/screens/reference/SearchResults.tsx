import type { ReactElement } from 'react';

import { SEARCH_DEBOUNCE_MS } from '@/constants/limits';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { TopicKind } from '@/services/reference/HelpTopic';

import { NameSearchList } from './NameSearchList';
import { TextSearchList } from './TextSearchList';

interface SearchResultsProps {
  kind: TopicKind;
  searchText: string;
  isSearchingAllText: boolean;
  onSearchAllText: () => void;
}

/** Holds the debounce, so that its end renders the list and not the controls above it. */
export function SearchResults({
  kind,
  searchText,
  isSearchingAllText,
  onSearchAllText,
}: SearchResultsProps): ReactElement {
  const isSearching = searchText.trim() !== '';
  const debouncedTerm = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  // Cancel restores the list without waiting for the debounce.
  const searchTerm = isSearching ? debouncedTerm : '';

  if (isSearchingAllText) return <TextSearchList searchTerm={searchTerm} />;
  return (
    <NameSearchList
      key={kind}
      kind={kind}
      searchTerm={searchTerm}
      isSearching={isSearching}
      onSearchAllText={onSearchAllText}
    />
  );
}
