import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListSectionTitle } from '@/components/ui/ListSectionTitle';
import { spacing } from '@/constants/theme';

import type { ListItem } from './createListItems';
import { INDEX_BAR_WIDTH } from './IndexBar';
import { TopicRow } from './TopicRow';
import { useOpenTopic } from './useOpenTopic';

/** FlashList would otherwise keep the previous first row in place when the search changes the items. */
const NO_POSITION_MAINTENANCE = { disabled: true };

interface TopicListProps extends Pick<
  FlashListProps<ListItem>,
  'onScroll' | 'onScrollBeginDrag' | 'ListFooterComponent'
> {
  items: ListItem[];
  ref?: Ref<FlashListRef<ListItem>>;
}

export function TopicList({ items, ...props }: TopicListProps): ReactElement {
  const openTopic = useOpenTopic();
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
    <FlashList
      {...props}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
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
  content: { paddingLeft: spacing.lg, paddingRight: INDEX_BAR_WIDTH, paddingBottom: spacing.lg },
  heading: { paddingTop: spacing.sm, marginBottom: -spacing.xs },
});
