import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns';
import { useEffect, useMemo, type ReactElement } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSectionTitle } from '@/components/ui/ListSectionTitle';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { VirtualList } from '@/components/ui/VirtualList';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import type { CustomHelpFile } from '@/services/reference/ReferenceRepository';

import { CustomFileCard } from './CustomFileCard';
import { RebuildControls } from './RebuildControls';

const INSTRUCTIONS =
  'Add your modules’ help XML (MAML), about topics and alias exports to read them beside the standard help.' +
  // Only iOS shows an app's documents directory to the user.
  (Platform.OS === 'ios' ? ' You can also copy them to Poshdeck in Files or Finder, then tap Rebuild Cache.' : '');

export function CustomHelpScreen(): ReactElement {
  const navigation = useNavigation();
  const { reference, toast } = useStores();
  const isLoaded = useStore(reference, (state) => state.isLoaded);
  const customFiles = useStore(reference, (state) => state.customFiles);
  const cacheBuiltAt = useStore(reference, (state) => state.meta.cacheBuiltAt);
  const isRebuilding = useStore(reference, (state) => state.rebuildProgress !== null);
  const deletion = useSheetTarget<CustomHelpFile>();
  const files = useMemo(() => [...customFiles].reverse(), [customFiles]);
  const { showError } = toast.getState();

  useEffect(() => {
    const { scanSharedFiles } = reference.getState();
    const scanFiles = (): void =>
      void scanSharedFiles().catch((error: unknown) => showError(error, 'Could not look for new files.'));
    scanFiles();
    // The user leaves the app to copy files in.
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && scanFiles());
    return () => subscription.remove();
  }, [reference, showError]);

  function deleteFile(): void {
    if (!deletion.target) return;
    reference
      .getState()
      .deleteCustomFile(deletion.target)
      .catch((error: unknown) => showError(error, 'Could not delete the file.'));
  }

  const subtitle = cacheBuiltAt === undefined ? 'Your own topics' : `Rebuilt ${format(cacheBuiltAt, 'd MMM, H:mm')}`;
  return (
    <Screen
      header={<ScreenHeader title="Custom help" subtitle={subtitle} onBack={() => navigation.goBack()} />}
      footer={<RebuildControls />}
    >
      {!isLoaded && <LoadingPlaceholder />}
      {isLoaded && files.length === 0 && (
        <EmptyState icon="book-plus-outline" title="No custom help yet" message={INSTRUCTIONS} />
      )}
      {files.length > 0 && (
        <VirtualList
          data={files}
          extraData={isRebuilding}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <CustomFileCard file={item} isBusy={isRebuilding} onDelete={deletion.open} />
            </View>
          )}
          ListHeaderComponent={<ListSectionTitle title="Files" count={files.length} />}
          ListFooterComponent={
            <AppText variant="secondary" color="textMuted" style={styles.instructions}>
              {INSTRUCTIONS}
            </AppText>
          }
          contentContainerStyle={styles.content}
        />
      )}
      <ConfirmSheet
        isVisible={deletion.isVisible}
        isDestructive
        title="Delete this help?"
        message={`${deletion.target?.fileName} and its topics are deleted from this phone. Standard topics that it replaced come back.`}
        confirmLabel="Delete"
        onClose={deletion.close}
        onConfirm={deleteFile}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  item: { paddingVertical: spacing.xs },
  instructions: { paddingVertical: spacing.md },
});
