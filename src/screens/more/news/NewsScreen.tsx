import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { FeedSource } from '@/services/feeds/feedSchema';
import type { FeedState } from '@/stores/feedsStore';
import { formatRecentTime } from '@/utils/formatRecentTime';

import { FeedList } from './FeedList';

const SEGMENTS = [
  { value: 'blog', label: 'Blog' },
  { value: 'social', label: 'Social' },
] as const;

export function NewsScreen(): ReactElement {
  const navigation = useNavigation();
  const { feeds } = useStores();
  const [source, setSource] = useState<FeedSource>('blog');
  const feedState = useStore(feeds, (state) => state[source]);
  const isOnline = useIsOnline();

  return (
    <Screen
      header={
        <ScreenHeader
          title="News"
          subtitle={describeFreshness(feedState)}
          onBack={() => navigation.goBack()}
          trailing={
            <IconButton
              icon="refresh"
              label="Refresh"
              isDisabled={!isOnline || feedState.isRefreshing}
              onPress={() => void feeds.getState().refreshFeed(source)}
            />
          }
        />
      }
    >
      <View style={styles.segments}>
        <SegmentedControl label="Feed" segments={SEGMENTS} value={source} onChange={setSource} />
      </View>
      <FeedList key={source} source={source} />
    </Screen>
  );
}

function describeFreshness({ feed, isRefreshing }: FeedState): string {
  if (isRefreshing) return 'Updating…';
  return feed ? `Updated: ${formatRecentTime(feed.fetchedAt)}` : 'Not loaded';
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
