import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { TagChip } from '@/components/ui/TagChip';
import { useStores } from '@/contexts/AppContext';
import { CLOUD_PROVIDER_NAMES } from '@/services/cloud/CloudProvider';
import type { Script } from '@/services/storage/scriptSchema';
import { hasChangesNotUploaded } from '@/stores/scriptsStore';
import { findLinkedAccount } from '@/stores/scriptSync';

export function CloudLinkChips({ script }: { script: Script }): ReactElement | null {
  const account = useStore(useStores().cloudAccounts, (state) => findLinkedAccount(state.accounts, script));
  if (!account) return null;
  return (
    <>
      <TagChip label={CLOUD_PROVIDER_NAMES[account.provider]} />
      {hasChangesNotUploaded(script) && <TagChip label="Not uploaded" color="warning" />}
    </>
  );
}
