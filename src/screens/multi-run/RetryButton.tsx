import type { ReactElement } from 'react';

import { getRunWarning } from '@/components/script-run/ScriptRunSheet';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { useStores } from '@/contexts/AppContext';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { getTaskSource, listByStatus, type MultiRun } from '@/stores/multi-run/MultiRun';
import { formatCount } from '@/utils/formatCount';

import { ServerNames } from './ServerNames';

interface RetryButtonProps {
  run: MultiRun;
  status: 'failed' | 'stopped';
}

/** Asks first when the task changes state, because it may already have done part of its work. */
export function RetryButton({ run, status }: RetryButtonProps): ReactElement | null {
  const { multiRun } = useStores();
  const confirmation = useSheetTarget<{ title: string; message: string }>();
  const serverRuns = listByStatus(run, status);
  const retryServers = (): void => void multiRun.getState().retryServers(status);

  function requestRetry(): void {
    const warning = getRunWarning(getTaskSource(run.task), run.task.kind);
    if (warning) confirmation.open(warning);
    else retryServers();
  }

  if (serverRuns.length === 0) return null;
  return (
    <>
      <Button variant="secondary" icon="refresh" label={`Retry ${status}`} onPress={requestRetry} />
      <ConfirmSheet
        isVisible={confirmation.isVisible}
        title="Run it again?"
        icon="refresh"
        message={`It runs from the start on ${formatCount(serverRuns.length, 'server')}.`}
        confirmLabel="Run again"
        onClose={confirmation.close}
        onConfirm={retryServers}
      >
        <ServerNames names={serverRuns.map(({ serverName }) => serverName)} />
        {confirmation.target && <StatusBanner tone="warning" {...confirmation.target} />}
      </ConfirmSheet>
    </>
  );
}
