import { format } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Panel } from '@/components/ui/Panel';
import { useStores } from '@/contexts/AppContext';

import { DownloadControls } from './DownloadControls';

export function ReferenceSettingsCard(): ReactElement {
  const { reference, toast } = useStores();
  const { version, downloadedAt, state } = useStore(reference, ({ meta }) => meta);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  function removeReference(): void {
    const { showToast, showError } = toast.getState();
    reference
      .getState()
      .removeReference()
      .then(
        () => showToast('Reference removed'),
        (error: unknown) => showError(error, 'Could not remove the reference.'),
      );
  }

  return (
    <Panel>
      <AppText variant="bodyStrong">PowerShell reference</AppText>
      <AppText variant="secondary" color="textSecondary">
        {downloadedAt === undefined
          ? 'Not downloaded'
          : `Version ${version}, downloaded ${format(downloadedAt, 'd MMM yyyy, H:mm')}`}
      </AppText>
      <DownloadControls />
      {version !== undefined && state !== 'downloading' && (
        <Button variant="destructive" label="Remove reference" onPress={() => setIsConfirmingRemoval(true)} />
      )}
      <ConfirmSheet
        isVisible={isConfirmingRemoval}
        isDestructive
        title="Remove the reference?"
        message="You will need a network to download it again. Custom help and bookmarks stay."
        confirmLabel="Remove"
        onClose={() => setIsConfirmingRemoval(false)}
        onConfirm={removeReference}
      />
    </Panel>
  );
}
