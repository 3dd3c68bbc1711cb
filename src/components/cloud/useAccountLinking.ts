import { useEffect, useState } from 'react';

import { useStores } from '@/contexts/AppContext';
import { isCloudError } from '@/services/cloud/CloudError';
import { CLOUD_PROVIDER_NAMES, type CloudProviderId } from '@/services/cloud/CloudProvider';
import { getUserMessage } from '@/utils/UserFacingError';

export interface AccountLinking {
  /** The provider whose sign-in is in progress. */
  pendingProviderId: CloudProviderId | null;
  errorMessage: string | null;
  startLinking: (providerId: CloudProviderId) => void;
  cancelLinking: () => void;
}

export function useAccountLinking(): AccountLinking {
  const { cloudAccounts, toast } = useStores();
  const [attempt, setAttempt] = useState<{ providerId: CloudProviderId; controller: AbortController } | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => () => attempt?.controller.abort(), [attempt]);

  async function linkAccount(providerId: CloudProviderId): Promise<void> {
    const controller = new AbortController();
    setAttempt({ providerId, controller });
    setErrorMessage(null);
    try {
      const { displayLabel } = await cloudAccounts.getState().linkAccount(providerId, controller.signal);
      toast.getState().showToast(`Linked ${displayLabel} on ${CLOUD_PROVIDER_NAMES[providerId]}`);
    } catch (error) {
      if (!isCloudError(error, 'cancelled')) setErrorMessage(getUserMessage(error, 'Try again.'));
    } finally {
      setAttempt(null);
    }
  }

  return {
    pendingProviderId: attempt?.providerId ?? null,
    errorMessage,
    startLinking: (providerId) => void linkAccount(providerId),
    cancelLinking: () => attempt?.controller.abort(),
  };
}
