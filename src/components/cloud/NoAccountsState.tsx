import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/contexts/AppContext';

import { EmptyState } from '../ui/EmptyState';
import { LinkProviderButtons } from './LinkProviderButtons';
import type { AccountLinking } from './useAccountLinking';

export function NoAccountsState({ linking }: { linking: AccountLinking }): ReactElement {
  const hasProviders = useStore(useStores().cloudAccounts, (state) => state.providerIds.length > 0);
  if (!hasProviders) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="Cloud storage is not available"
        message="This version of the app is not set up for it. You can still import and share scripts as files."
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-outline"
      title="No cloud accounts yet"
      message="Link an account to open the scripts that you keep there, run them and upload your changes."
    >
      <LinkProviderButtons linking={linking} />
    </EmptyState>
  );
}
