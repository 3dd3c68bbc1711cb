import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/ui/EmptyState';
import { useStores } from '@/contexts/AppContext';
import type { TopicPage } from '@/services/reference/HelpTopic';
import type { IndexEntry } from '@/services/reference/topicIndex';

import { DownloadControls } from './DownloadControls';
import { TopicPageView } from './TopicPageView';

/** Reads the page again when `entry.setId` changes, which is when a download or a rebuild has replaced it. */
export function TopicPageLoader({ entry, anchor }: { entry: IndexEntry; anchor?: string }): ReactElement | null {
  const readTopic = useStore(useStores().reference, (state) => state.readTopic);
  const [page, setPage] = useState<TopicPage | 'damaged' | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void readTopic(entry.id)
      .catch(() => 'damaged' as const)
      .then((result) => isCurrent && setPage(result));
    return () => {
      isCurrent = false;
    };
  }, [readTopic, entry.id, entry.setId]);

  if (page === 'damaged') {
    const isCustom = entry.source === 'custom';
    const nextStep = isCustom ? 'Rebuild the cache under More > Custom help.' : 'Update the reference to repair it.';
    return (
      <EmptyState icon="alert-circle-outline" color="error" title="This page is damaged" message={nextStep}>
        {!isCustom && <DownloadControls isRepair />}
      </EmptyState>
    );
  }
  // One record is read within the screen's transition, so a skeleton would only flash.
  return page && <TopicPageView page={page} anchor={anchor} />;
}
