import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { OfflineBanner } from '@/components/OfflineBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSectionTitle } from '@/components/ui/ListSectionTitle';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { spacing } from '@/constants/theme';
import { useServices, useStores } from '@/contexts/AppContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsSlow } from '@/hooks/useIsSlow';
import type { FeedSource } from '@/services/feeds/feedSchema';

import { FeedItemCard } from './FeedItemCard';

export function FeedList({ source }: { source: FeedSource }): ReactElement {
  const { openWebPage } = useServices();
  const { feeds, toast } = useStores();
  const { feed, isRefreshing, errorMessage } = useStore(feeds, (state) => state[source]);
  const isOnline = useIsOnline();
  const isSlow = useIsSlow(isRefreshing);
  const [isPulling, setIsPulling] = useState(false);
  const refreshFeed = (): Promise<void> => feeds.getState().refreshFeed(source);

  useEffect(() => {
    void (isOnline ? feeds.getState().refreshFeedIfStale(source) : feeds.getState().loadCachedFeeds());
  }, [feeds, isOnline, source]);

  function refreshByPull(): void {
    if (!isOnline) return;
    setIsPulling(true);
    void refreshFeed().then(() => setIsPulling(false));
  }

  function openLink(link: string): void {
    openWebPage(link).catch((error: unknown) => toast.getState().showError(error, 'Could not open the browser.'));
  }

  function renderBanner(): ReactElement | null {
    if (!isOnline) {
      return <OfflineBanner message={feed ? 'Showing saved posts.' : 'Posts will load when you are back online.'} />;
    }
    if (!feed) return null;
    if (isSlow) return <StatusBanner tone="busy" title="Checking for new posts…" message="Showing saved posts." />;
    if (errorMessage === null) return null;
    const actions = [{ label: 'Try again', onPress: () => void refreshFeed() }];
    return <StatusBanner tone="warning" title="Showing saved posts" message={errorMessage} actions={actions} />;
  }

  function renderEmptyState(): ReactElement {
    if (feed) return <EmptyState icon="newspaper-variant-outline" title="No posts yet" message="Check again later." />;
    if (!isOnline) return <EmptyState icon="newspaper-variant-outline" title="No saved posts" />;
    if (errorMessage === null) return <LoadingPlaceholder />;
    return (
      <EmptyState icon="alert-circle-outline" color="error" title="Could not load the news" message={errorMessage}>
        <Button label="Try again" onPress={() => void refreshFeed()} />
      </EmptyState>
    );
  }

  const items = feed?.items ?? [];
  return (
    <ScrollContent
      refreshControl={<PullToRefresh refreshing={isPulling} onRefresh={refreshByPull} />}
      contentContainerStyle={styles.content}
    >
      {renderBanner()}
      {items.length === 0 ? (
        renderEmptyState()
      ) : (
        <ListSectionTitle title={feed?.title || 'Posts'} count={items.length} />
      )}
      {items.map((item) => (
        <FeedItemCard key={item.id} item={item} onOpenLink={isOnline ? openLink : undefined} />
      ))}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingTop: spacing.xs },
});
