import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/contexts/AppContext';
import { queryOverview, type Overview } from '@/services/overview/queryOverview';
import { selectSession } from '@/stores/sessions/sessionsStore';

interface OverviewState {
  overview: Overview;
  /** When the last reading finished, in milliseconds since the epoch. `null` until the requested one has. */
  updatedAt: number | null;
  refreshOverview: () => void;
}

/** Reads the overview whenever the server becomes idle. Earlier values stay until they are replaced. */
export function useOverview(serverId: string, isFocused: boolean): OverviewState {
  const { sessions } = useStores();
  const queries = useStore(sessions, (state) =>
    selectSession(state, serverId).state === 'connected' ? state.getQueries(serverId) : null,
  );
  const [overview, setOverview] = useState<Overview>({});
  const [updatedAt, setUpdatedAt] = useState<number | null>(null);
  const [refreshCount, setRefreshCount] = useState(0);

  useEffect(() => {
    // A table that opens above the overview must not wait behind its remaining parts.
    if (!queries || !isFocused) return;
    const controller = new AbortController();
    const applyUpdate = (update: Overview): void => setOverview((earlier) => ({ ...earlier, ...update }));
    void queryOverview(queries, applyUpdate, controller.signal).then(() => {
      if (!controller.signal.aborted) setUpdatedAt(Date.now());
    });
    return () => controller.abort();
  }, [queries, isFocused, refreshCount]);

  function refreshOverview(): void {
    setUpdatedAt(null);
    setRefreshCount(refreshCount + 1);
  }

  return { overview, updatedAt, refreshOverview };
}
