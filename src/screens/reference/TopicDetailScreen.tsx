import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useStores } from '@/contexts/AppContext';
import type { TopicDetailParams } from '@/navigation/routes';
import type { TopicPage } from '@/services/reference/HelpTopic';
import { findEntry } from '@/services/reference/topicIndex';

import { DownloadControls } from './DownloadControls';
import { TOPIC_KIND_LABELS } from './topicKinds';
import { TopicPageView } from './TopicPageView';

/** Mounted by the Reference tab's stack, and by the root stack for the Console and the editor. */
export function TopicDetailScreen({ route }: { route: { params: TopicDetailParams } }): ReactElement {
  const { topicId, anchor } = route.params;
  const navigation = useNavigation();
  const { reference, toast } = useStores();
  const entry = useStore(reference, (state) => findEntry(state.entriesById, topicId));
  const isLoaded = useStore(reference, (state) => state.isLoaded);
  const isDownloaded = useStore(reference, (state) => state.meta.version !== undefined);
  const isBookmarked = useStore(reference, (state) => entry !== undefined && state.bookmarkIds.includes(entry.id));
  const page = useTopicPage(topicId, entry?.setId);

  function toggleBookmark(id: string): void {
    const { showError } = toast.getState();
    reference
      .getState()
      .toggleBookmark(id)
      .catch((error: unknown) => showError(error, 'Could not save the bookmark.'));
  }

  function renderContent(): ReactElement | null {
    if (!isLoaded) return <LoadingPlaceholder />;
    if (!entry) {
      const nextStep = isDownloaded
        ? 'You can add its help file under More > Custom help.'
        : 'Download the reference to read about the core cmdlets.';
      return (
        <EmptyState
          icon="book-search-outline"
          title="Topic not found"
          message={`There is no help for “${topicId}” on this phone. ${nextStep}`}
        >
          {isDownloaded ? (
            <Button variant="secondary" label="Go back" onPress={() => navigation.goBack()} />
          ) : (
            <DownloadControls />
          )}
        </EmptyState>
      );
    }
    if (page === 'damaged') {
      const isCustom = entry.source === 'custom';
      const nextStep = isCustom ? 'Rebuild the cache under More > Custom help.' : 'Update the reference to repair it.';
      return (
        <EmptyState icon="alert-circle-outline" color="error" title="This page is damaged" message={nextStep}>
          {!isCustom && <DownloadControls />}
        </EmptyState>
      );
    }
    // One record is read within the screen's transition, so a skeleton would only flash.
    return page && <TopicPageView page={page} anchor={anchor} />;
  }

  return (
    <Screen
      isFullWidth={page !== null}
      header={
        <ScreenHeader
          title={entry?.name ?? 'Reference'}
          preservesCase={entry !== undefined}
          subtitle={
            entry &&
            (entry.module ??
              `${entry.source === 'custom' ? 'Custom' : 'Built-in'} ${TOPIC_KIND_LABELS[entry.kind].singular}`)
          }
          onBack={() => navigation.goBack()}
          trailing={
            entry && (
              <IconButton
                icon={isBookmarked ? 'star' : 'star-outline'}
                label={isBookmarked ? 'Remove bookmark' : 'Add bookmark'}
                onPress={() => toggleBookmark(entry.id)}
              />
            )
          }
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}

/** Reads the page again when `setId` changes, which is when a download or a rebuild has replaced it. */
function useTopicPage(topicId: string, setId: string | undefined): TopicPage | 'damaged' | null {
  const readTopic = useStore(useStores().reference, (state) => state.readTopic);
  const [page, setPage] = useState<TopicPage | 'damaged' | null>(null);
  useEffect(() => {
    let isCurrent = true;
    void readTopic(topicId)
      .catch(() => 'damaged' as const)
      .then((result) => isCurrent && setPage(result));
    return () => {
      isCurrent = false;
    };
  }, [readTopic, topicId, setId]);
  return page;
}
