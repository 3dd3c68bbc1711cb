import { createStore, type StoreApi } from 'zustand';

import { FEED_MAX_AGE_MS } from '@/constants/limits';
import type { AppServices } from '@/services/AppServices';
import { downloadFeed } from '@/services/feeds/downloadFeed';
import { FEED_SOURCES, feedSchema, type Feed, type FeedSource } from '@/services/feeds/feedSchema';
import type { RecordStorage } from '@/services/storage/RecordStorage';
import { getUserMessage } from '@/utils/UserFacingError';

const KEY_PREFIX = 'feed:';

export interface FeedState {
  /** The last feed that was read successfully. */
  feed: Feed | null;
  isRefreshing: boolean;
  errorMessage: string | null;
}

interface FeedsState extends Record<FeedSource, FeedState> {
  /** Reads storage on the first call only. */
  loadCachedFeeds: () => Promise<void>;
  /** Never rejects. A failure sets `errorMessage` and keeps `feed`. */
  refreshFeed: (source: FeedSource) => Promise<void>;
  refreshFeedIfStale: (source: FeedSource) => Promise<void>;
}

export type FeedsStore = StoreApi<FeedsState>;

const INITIAL_FEED_STATE: FeedState = { feed: null, isRefreshing: false, errorMessage: null };

export function createFeedsStore(
  storage: RecordStorage,
  services: Pick<AppServices, 'fetch' | 'configuration'>,
): FeedsStore {
  const urls = { blog: services.configuration.blogFeedUrl, social: services.configuration.socialFeedUrl };
  let cacheLoad: Promise<unknown> | null = null;

  return createStore<FeedsState>((set, get) => {
    function updateFeedState(source: FeedSource, changes: Partial<FeedState>): void {
      set({ [source]: { ...get()[source], ...changes } });
    }

    async function loadCachedFeed(source: FeedSource): Promise<void> {
      // The next refresh replaces a cache that cannot be read.
      updateFeedState(source, { feed: await storage.readRecord(KEY_PREFIX + source, feedSchema).catch(() => null) });
    }

    return {
      blog: INITIAL_FEED_STATE,
      social: INITIAL_FEED_STATE,

      async loadCachedFeeds() {
        cacheLoad ??= Promise.all(FEED_SOURCES.map(loadCachedFeed));
        await cacheLoad;
      },

      async refreshFeed(source) {
        if (get()[source].isRefreshing) return;
        updateFeedState(source, { isRefreshing: true, errorMessage: null });
        try {
          await get().loadCachedFeeds();
          const feed = await downloadFeed(services.fetch, source, urls[source]);
          updateFeedState(source, { feed });
          await storage.writeRecord(KEY_PREFIX + source, feed);
        } catch (error) {
          updateFeedState(source, { errorMessage: getUserMessage(error, 'Try again later.') });
        } finally {
          updateFeedState(source, { isRefreshing: false });
        }
      },

      async refreshFeedIfStale(source) {
        await get().loadCachedFeeds();
        const { feed } = get()[source];
        if (!feed || Date.now() - Date.parse(feed.fetchedAt) > FEED_MAX_AGE_MS) await get().refreshFeed(source);
      },
    };
  });
}
