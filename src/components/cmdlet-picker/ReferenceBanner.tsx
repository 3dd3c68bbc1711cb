import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/contexts/AppContext';

import { ProgressBar } from '../ui/ProgressBar';
import { StatusBanner } from '../ui/StatusBanner';

/** Offers the reference download until it has succeeded. */
export function ReferenceBanner(): ReactElement | null {
  const { network, reference } = useStores();
  const { isLoaded, meta, downloadProgress, downloadError, downloadReference, cancelDownload } = useStore(reference);
  const isOnline = useStore(network, (state) => state.isConnected);

  if (!isLoaded || meta.version !== undefined) return null;
  if (downloadProgress) {
    return (
      <StatusBanner tone="busy" title={downloadProgress.label} actions={[{ label: 'Stop', onPress: cancelDownload }]}>
        <ProgressBar label="Reference download" fraction={downloadProgress.fraction ?? 0} />
      </StatusBanner>
    );
  }
  if (!isOnline) {
    return <StatusBanner tone="info" icon="wifi-off" title="Connect to download every cmdlet and its help" />;
  }
  return (
    <StatusBanner
      tone={downloadError ? 'error' : 'info'}
      title={downloadError ? 'Download failed' : 'Get every cmdlet'}
      message={downloadError ?? undefined}
      actions={[{ label: downloadError ? 'Try again' : 'Download', onPress: () => void downloadReference() }]}
    />
  );
}
