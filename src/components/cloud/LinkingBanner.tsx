import type { ReactElement } from 'react';

import { CLOUD_PROVIDER_NAMES } from '@/services/cloud/CloudProvider';

import { StatusBanner } from '../ui/StatusBanner';
import type { AccountLinking } from './useAccountLinking';

/** The progress of a sign-in, or the reason that the last one failed. */
export function LinkingBanner({ linking }: { linking: AccountLinking }): ReactElement | null {
  if (linking.pendingProviderId !== null) {
    const title = `Signing in to ${CLOUD_PROVIDER_NAMES[linking.pendingProviderId]}…`;
    return <StatusBanner tone="busy" title={title} actions={[{ label: 'Cancel', onPress: linking.cancelLinking }]} />;
  }
  if (linking.errorMessage === null) return null;
  return <StatusBanner tone="error" title="Could not link the account" message={linking.errorMessage} />;
}
