import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/contexts/AppContext';
import { isRunActive } from '@/stores/multi-run/MultiRun';

import { Button } from '../ui/Button';

/** Prompts cover a run's own Stop all, and every one of its servers may be about to ask. */
export function StopRunButton(): ReactElement | null {
  const { multiRun } = useStores();
  const isActive = useStore(multiRun, ({ run }) => isRunActive(run));
  return isActive ? (
    <Button variant="plain" icon="stop" label="Stop run" onPress={multiRun.getState().stopAll} />
  ) : null;
}
