import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import { useIsOnline } from '@/hooks/useIsOnline';

/** The download's button, or its progress with Cancel, under its error or offline banner. */
export function DownloadControls({ isRepair }: { isRepair?: boolean }): ReactElement {
  const { reference, toast } = useStores();
  const progress = useStore(reference, (state) => state.downloadProgress);
  const errorMessage = useStore(reference, (state) => state.downloadError);
  const isUpdate = useStore(reference, (state) => state.meta.version !== undefined);
  const isOnline = useIsOnline();
  const { downloadReference, cancelDownload } = reference.getState();

  async function startDownload(): Promise<void> {
    const result = await downloadReference({ isRepair });
    if (result === 'unchanged') toast.getState().showToast('The reference is up to date');
    if (result === 'saved' && isUpdate) toast.getState().showToast('Reference updated');
  }

  if (progress) {
    return (
      <View style={styles.column}>
        <ProgressBar label="Downloading the reference" fraction={progress.fraction ?? 0} />
        <AppText variant="codeSmall" color="textSecondary" style={styles.progressLabel}>
          {progress.label}
        </AppText>
        <Button variant="secondary" label="Cancel download" onPress={cancelDownload} />
      </View>
    );
  }
  return (
    <View style={styles.column}>
      {!isOnline && (
        <StatusBanner
          tone="warning"
          icon="wifi-off"
          title={isUpdate ? 'Connect to update the reference' : 'Connect to download the reference once'}
        />
      )}
      {isOnline && errorMessage !== null && (
        <StatusBanner
          tone="error"
          title={isUpdate ? 'Update failed. Your copy is unchanged.' : 'Download failed'}
          message={errorMessage}
        />
      )}
      <Button
        variant={isUpdate ? 'secondary' : 'primary'}
        icon={errorMessage === null ? 'download' : 'refresh'}
        label={errorMessage !== null ? 'Try again' : isUpdate ? 'Update reference' : 'Download reference'}
        isDisabled={!isOnline}
        onPress={() => void startDownload()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'stretch', gap: spacing.md },
  progressLabel: { textAlign: 'center' },
});
