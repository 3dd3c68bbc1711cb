import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useStores } from '@/contexts/AppContext';
import type { TopicDetailParams } from '@/navigation/routes';
import { findEntry } from '@/services/reference/topicIndex';

import { DownloadControls } from './DownloadControls';
import { TOPIC_KIND_LABELS } from './topicKinds';
import { TopicPageLoader } from './TopicPageLoader';

/** Mounted by the Reference tab's stack, and by the root stack for the Console and the editor. */
export function TopicDetailScreen({ route }: { route: { params: TopicDetailParams } }): ReactElement {
  const { topicId, anchor } = route.params;
  const navigation = useNavigation();
  const { reference, toast } = useStores();
  const entry = useStore(reference, (state) => findEntry(state.entriesById, topicId));
  const isLoaded = useStore(reference, (state) => state.isLoaded);
  const isDownloaded = useStore(reference, (state) => state.meta.version !== undefined);
  const isBookmarked = useStore(reference, (state) => entry !== undefined && state.bookmarkIds.includes(entry.id));

  function toggleBookmark(id: string): void {
    const { showError } = toast.getState();
    reference
      .getState()
      .toggleBookmark(id)
      .catch((error: unknown) => showError(error, 'Could not save the bookmark.'));
  }

  function renderContent(): ReactElement {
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
    return <TopicPageLoader entry={entry} anchor={anchor} />;
  }

  return (
    <Screen
      isFullWidth={entry !== undefined}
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
