import { useEffect, useState, type ReactElement } from 'react';

import { useStores } from '@/contexts/AppContext';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import type { CloudAccount } from '@/services/cloud/CloudAccountRepository';
import { isCloudError } from '@/services/cloud/CloudError';
import type { CloudCallOptions } from '@/services/cloud/CloudStore';
import { getUserMessage } from '@/utils/UserFacingError';

import { CloudTaskSheet, type CloudTaskState } from './CloudTaskSheet';

interface CloudTask<Result> {
  direction: 'upload' | 'download';
  account: CloudAccount;
  fileName: string;
  /** Runs again when the user retries. */
  run: (options: CloudCallOptions) => Promise<Result>;
  onSuccess: (result: Result) => void | Promise<void>;
}

interface CloudTaskRunner {
  startTask: <Result>(task: CloudTask<Result>) => void;
  sheet: ReactElement | null;
}

/** Runs one transfer at a time behind a sheet that shows its progress, Cancel, and the next step after a failure. */
export function useCloudTask(): CloudTaskRunner {
  const { cloudAccounts, toast } = useStores();
  const taskSheet = useSheetTarget<CloudTaskState>();
  const [activeController, setActiveController] = useState<AbortController | null>(null);

  useEffect(() => () => activeController?.abort(), [activeController]);

  async function runTask<Result>(task: CloudTask<Result>, shouldLinkAgain: boolean): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    const showStep = (step: CloudTaskState['step']): void => taskSheet.open({ ...task, step });
    setActiveController(controller);

    let result: Result;
    try {
      if (shouldLinkAgain) {
        showStep({ kind: 'signingIn' });
        await cloudAccounts.getState().linkAccount(task.account.provider, signal);
      }
      showStep({ kind: 'transferring' });
      result = await task.run({ signal, onRetryScheduled: () => showStep({ kind: 'throttled' }) });
    } catch (error) {
      if (isCloudError(error, 'cancelled')) {
        taskSheet.close();
        toast.getState().showToast(task.direction === 'upload' ? 'Upload cancelled' : 'Download cancelled', 'info');
        return;
      }
      const isExpired = isCloudError(error, 'expired');
      const message = getUserMessage(error, 'Something went wrong. Try again.');
      showStep({ kind: 'failed', message, isExpired, onRetry: () => startAttempt(task, isExpired) });
      return;
    }
    taskSheet.close();
    await task.onSuccess(result);
  }

  function startAttempt<Result>(task: CloudTask<Result>, shouldLinkAgain: boolean): void {
    runTask(task, shouldLinkAgain).catch((error: unknown) =>
      toast.getState().showError(error, `Could not read ${task.fileName}.`),
    );
  }

  return {
    startTask: (task) => startAttempt(task, false),
    sheet: taskSheet.target && (
      <CloudTaskSheet
        isVisible={taskSheet.isVisible}
        state={taskSheet.target}
        onCancel={() => activeController?.abort()}
        onClose={taskSheet.close}
      />
    ),
  };
}
