import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import type { ReferenceState } from '@/stores/reference/ReferenceState';

import { DownloadControls } from './DownloadControls';
import { ReferenceBrowser } from './ReferenceBrowser';

function describeStatus({ isLoaded, meta, entriesById }: ReferenceState): string {
  if (!isLoaded) return 'Loading';
  if (meta.state === 'downloading') return meta.version === undefined ? 'Downloading' : 'Updating';
  if (meta.state === 'rebuilding') return 'Rebuilding';
  if (meta.version !== undefined) return 'Available offline';
  return entriesById.size > 0 ? 'Custom help only' : 'Not downloaded';
}

export function ReferenceHomeScreen(): ReactElement {
  const { reference } = useStores();
  const status = useStore(reference, describeStatus);
  const isLoaded = useStore(reference, (state) => state.isLoaded);
  const hasTopics = useStore(reference, (state) => state.entriesById.size > 0);
  const isDownloaded = useStore(reference, (state) => state.meta.version !== undefined);

  return (
    <Screen header={<ScreenHeader title="Reference" subtitle={status} />}>
      {!isLoaded && <LoadingPlaceholder />}
      {isLoaded && !hasTopics && (
        <EmptyState
          icon="book-open-variant"
          title="PowerShell help, offline"
          message="Every core cmdlet, about topic, provider and alias. Download it once and read it without a network."
        >
          <DownloadControls />
        </EmptyState>
      )}
      {hasTopics && !isDownloaded && (
        <View style={styles.download}>
          <DownloadControls />
        </View>
      )}
      {hasTopics && <ReferenceBrowser />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  download: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
