import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/contexts/AppContext';
import { formatCount } from '@/utils/formatCount';

import { StatusBanner } from './ui/StatusBanner';

export function UnreadableRecordsBanner(): ReactElement | null {
  const recordCount = useStore(useStores().unreadableKeys, (keys) => keys.size);
  const [dismissedCount, setDismissedCount] = useState(0);
  if (recordCount === dismissedCount) return null;
  return (
    <StatusBanner
      tone="warning"
      title={`${formatCount(recordCount, 'saved item')} could not be read`}
      message="The damaged data has been kept on this phone. Everything else works as usual."
      actions={[{ label: 'Dismiss', onPress: () => setDismissedCount(recordCount) }]}
    />
  );
}
