import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { topicEntrySchema, type TopicKind } from '@/services/reference/HelpTopic';

import { SearchResults } from './SearchResults';
import { TOPIC_KIND_LABELS } from './topicKinds';

const SEGMENTS = topicEntrySchema.shape.kind.options.map((kind) => ({
  value: kind,
  label: TOPIC_KIND_LABELS[kind].segment,
}));

export function ReferenceBrowser(): ReactElement {
  const isShortWindow = useIsShortWindow();
  const [kind, setKind] = useState<TopicKind>('cmdlet');
  const [searchText, setSearchText] = useState('');
  const [isSearchingAllText, setIsSearchingAllText] = useState(false);
  const searchAllText = useCallback(() => setIsSearchingAllText(true), []);

  function changeKind(nextKind: TopicKind): void {
    setKind(nextKind);
    setIsSearchingAllText(false);
  }

  function changeSearchText(text: string): void {
    setSearchText(text);
    setIsSearchingAllText(false);
  }

  return (
    <>
      <View style={[styles.controls, isShortWindow && styles.controlsInRow]}>
        <View style={isShortWindow && styles.fill}>
          <SegmentedControl
            label="Kind of topic"
            segments={SEGMENTS}
            value={isSearchingAllText ? undefined : kind}
            onChange={changeKind}
          />
        </View>
        <View style={isShortWindow && styles.fill}>
          <SearchField
            placeholder={`Search ${TOPIC_KIND_LABELS[kind].plural}`}
            value={searchText}
            onChangeText={changeSearchText}
          />
        </View>
      </View>
      <SearchResults
        kind={kind}
        searchText={searchText}
        isSearchingAllText={isSearchingAllText}
        onSearchAllText={searchAllText}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  controlsInRow: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
