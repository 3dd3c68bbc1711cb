import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/contexts/AppContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { CLOUD_PROVIDER_NAMES } from '@/services/cloud/CloudProvider';

import { Button } from '../ui/Button';
import { PROVIDER_ICONS } from './providerIcons';
import type { AccountLinking } from './useAccountLinking';

export function LinkProviderButtons({ linking }: { linking: AccountLinking }): ReactElement[] {
  const providerIds = useStore(useStores().cloudAccounts, (state) => state.providerIds);
  const isOnline = useIsOnline();
  return providerIds.map((providerId) => (
    <Button
      key={providerId}
      variant="secondary"
      icon={PROVIDER_ICONS[providerId]}
      label={`Link ${CLOUD_PROVIDER_NAMES[providerId]}`}
      isDisabled={!isOnline || linking.pendingProviderId !== null}
      onPress={() => linking.startLinking(providerId)}
    />
  ));
}
