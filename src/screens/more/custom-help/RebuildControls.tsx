import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { sizes, spacing } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import type { CustomHelpFile } from '@/services/reference/ReferenceRepository';
import { formatCount } from '@/utils/formatCount';

export function RebuildControls(): ReactElement {
  const { reference, toast } = useStores();
  const progress = useStore(reference, (state) => state.rebuildProgress);
  const needsRebuild = useStore(reference, (state) => state.customFiles.some((file) => file.state === 'pending'));
  const { showToast, showError } = toast.getState();

  function reportResult(files: CustomHelpFile[], successMessage: string): void {
    const invalidCount = files.filter(({ state }) => state === 'invalid').length;
    if (invalidCount === 0) showToast(successMessage);
    else showToast(`${formatCount(invalidCount, 'file')} could not be read`, 'warning');
  }

  async function importFiles(): Promise<void> {
    const files = await reference.getState().importFiles();
    if (files.length > 0) reportResult(files, `${formatCount(files.length, 'file')} added`);
  }

  async function rebuildCache(): Promise<void> {
    await reference.getState().rebuildCache();
    reportResult(reference.getState().customFiles, 'Help cache rebuilt');
  }

  if (progress) {
    return (
      <View style={styles.progress}>
        <AppText variant="codeSmall" color="textSecondary" numberOfLines={1}>
          {progress.label}
        </AppText>
        <ProgressBar label="Rebuilding the help cache" fraction={progress.fraction ?? 0} />
      </View>
    );
  }
  return (
    <ButtonRow>
      <Button
        variant={needsRebuild ? 'secondary' : 'primary'}
        label="Add files"
        onPress={() =>
          void importFiles().catch((error: unknown) => showError(error, 'Could not add the files. Try again.'))
        }
      />
      <Button
        variant={needsRebuild ? 'primary' : 'secondary'}
        label="Rebuild Cache"
        onPress={() =>
          void rebuildCache().catch((error: unknown) => showError(error, 'Could not rebuild the cache. Try again.'))
        }
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: sizes.button, justifyContent: 'center', gap: spacing.sm },
});
