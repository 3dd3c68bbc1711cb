import type { FlashListProps } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListSectionTitle } from '@/components/ui/ListSectionTitle';
import { VirtualList, type VirtualListHandle } from '@/components/ui/VirtualList';
import { spacing } from '@/constants/theme';

import type { ListItem } from './createListItems';
import { INDEX_BAR_WIDTH } from './IndexBar';
import { TopicRow } from './TopicRow';
import { useOpenTopic } from './useOpenTopic';

const SCROLLING_DRAW_DISTANCE = 250;

interface TopicListProps extends Pick<
  FlashListProps<ListItem>,
  'onScroll' | 'onScrollBeginDrag' | 'ListFooterComponent'
> {
  items: ListItem[];
  /** Keeps the rows clear of an IndexBar drawn above the list. */
  hasIndexBar?: boolean;
  ref?: Ref<VirtualListHandle<ListItem>>;
}

export function TopicList({ items, hasIndexBar, onScroll, ...props }: TopicListProps): ReactElement {
  const openTopic = useOpenTopic();
  const [hasScrolled, setHasScrolled] = useState(false);
  const renderItem = useCallback(
    ({ item }: { item: ListItem }) =>
      item.type === 'topic' ? (
        <TopicRow entry={item.entry} excerpt={item.excerpt} onPress={openTopic} />
      ) : (
        <View style={styles.heading}>
          <ListSectionTitle title={item.title} count={item.count} />
        </View>
      ),
    [openTopic],
  );

  return (
    <VirtualList
      {...props}
      data={items}
      // Rows outside the window would double the work of each search, so none is drawn before the first scroll.
      drawDistance={hasScrolled ? SCROLLING_DRAW_DISTANCE : 0}
      onScroll={(event) => {
        setHasScrolled(true);
        onScroll?.(event);
      }}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      showsVerticalScrollIndicator={false}
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, hasIndexBar && styles.indexBarInset]}
    />
  );
}

function getItemKey({ key }: ListItem): string {
  return key;
}

function getItemType({ type }: ListItem): string {
  return type;
}

const styles = StyleSheet.create({
  content: { paddingLeft: spacing.lg, paddingRight: spacing.lg, paddingBottom: spacing.lg },
  indexBarInset: { paddingRight: INDEX_BAR_WIDTH },
  heading: { paddingTop: spacing.sm, marginBottom: -spacing.xs },
});
