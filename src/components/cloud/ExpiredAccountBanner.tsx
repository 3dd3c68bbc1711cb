import type { ReactElement } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import type { CloudAccount } from '@/services/cloud/CloudAccountRepository';
import { CLOUD_PROVIDER_NAMES } from '@/services/cloud/CloudProvider';

import { StatusBanner } from '../ui/StatusBanner';
import type { AccountLinking } from './useAccountLinking';

interface ExpiredAccountBannerProps {
  account: CloudAccount;
  linking: AccountLinking;
}

export function ExpiredAccountBanner({ account, linking }: ExpiredAccountBannerProps): ReactElement {
  const isDisabled = !useIsOnline() || linking.pendingProviderId !== null;
  return (
    <StatusBanner
      tone="warning"
      title={`${CLOUD_PROVIDER_NAMES[account.provider]} sign-in expired`}
      message={`Sign in as ${account.displayLabel} again. Your scripts on this phone are kept.`}
      actions={[{ label: 'Link again', isDisabled, onPress: () => linking.startLinking(account.provider) }]}
    />
  );
}
