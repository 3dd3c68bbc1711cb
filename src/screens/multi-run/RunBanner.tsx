import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { StatusBanner } from '@/components/ui/StatusBanner';
import { useStores } from '@/contexts/AppContext';
import { isRunActive, listByStatus, summarizeRun, type MultiRun } from '@/stores/multi-run/MultiRun';
import { truncateText } from '@/utils/truncateText';

const MAX_TITLE_LENGTH = 60;

function getTone(run: MultiRun): 'busy' | 'warning' | 'success' {
  if (isRunActive(run)) return 'busy';
  return listByStatus(run, 'ok').length === run.serverRuns.length ? 'success' : 'warning';
}

/** The way back to a run after leaving its screen. */
export function RunBanner({ isSelecting }: { isSelecting: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const { run, dismissRun } = useStore(useStores().multiRun);
  const isActive = isRunActive(run);
  if (!run || (isSelecting && !isActive)) return null;
  const view = { label: 'View run', onPress: () => navigation.navigate('MultiRun') };
  return (
    <StatusBanner
      tone={getTone(run)}
      title={truncateText(run.title, MAX_TITLE_LENGTH)}
      message={isSelecting ? 'Wait for this run, or stop it, before you start another.' : summarizeRun(run)}
      actions={isActive ? [view] : [{ label: 'Dismiss', onPress: dismissRun }, view]}
    />
  );
}
