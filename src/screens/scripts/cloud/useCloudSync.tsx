import type { ReactElement } from 'react';

import type { MenuItem } from '@/components/ui/MenuSheet';
import { useStores } from '@/contexts/AppContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import type { CloudAccount } from '@/services/cloud/CloudAccountRepository';
import { getBaseName } from '@/services/cloud/cloudPaths';
import { CLOUD_PROVIDER_NAMES } from '@/services/cloud/CloudProvider';
import type { CloudCallOptions, CloudStore } from '@/services/cloud/CloudStore';
import {
  compareWithRemoteVersion,
  overwriteRemoteVersion,
  uploadCopy,
  uploadFile,
  type SyncResult,
  type UploadRequest,
} from '@/services/cloud/syncRules';
import { describeFailure } from '@/services/remote/describeFailure';
import type { Script } from '@/services/storage/scriptSchema';
import { createSyncJob, findLinkedAccount, runSyncJob, type ScriptConflict, type SyncJob } from '@/stores/scriptSync';

import { useScriptDecoder } from '../useScriptDecoder';
import { ConflictSheet, type ConflictChoice } from './ConflictSheet';
import { DestinationSheet } from './DestinationSheet';
import { useCloudTask } from './useCloudTask';

type SyncRule = (store: CloudStore, options: CloudCallOptions) => Promise<SyncResult>;

interface CloudSync {
  /** Asks for a destination when the script has no cloud file yet. */
  uploadScript: (script: Script) => void;
  /** Shows how a linked script differs from its cloud file, and offers the choices of a conflict. */
  compareScript: (script: Script) => void;
  /** The state of the Upload to cloud menu item. */
  describeUpload: (script: Script) => Pick<MenuItem, 'description' | 'isDisabled'>;
  sheets: ReactElement;
}

export function useCloudSync(): CloudSync {
  const stores = useStores();
  const { showToast, showError } = stores.toast.getState();
  const isOnline = useIsOnline();
  const task = useCloudTask();
  const decoder = useScriptDecoder();
  const destinationSheet = useSheetTarget<Script>();
  const conflictSheet = useSheetTarget<ScriptConflict>();

  function startJob(job: SyncJob, direction: 'upload' | 'download', syncRule: SyncRule): void {
    const providerName = CLOUD_PROVIDER_NAMES[job.account.provider];
    task.startTask({
      direction,
      account: job.account,
      fileName: job.script.name,
      run: (options) => runSyncJob(stores, job, (store) => syncRule(store, options)),
      onSuccess(result) {
        if (result.status === 'conflict') conflictSheet.open({ job, conflict: result });
        else if (direction === 'upload') showToast(`Uploaded ${getBaseName(result.path)} to ${providerName}`);
        else showToast(`${job.script.name} is the same as in ${providerName}`);
      },
    });
  }

  function syncWithTarget(
    direction: 'upload' | 'download',
    script: Script,
    account: CloudAccount,
    target: Omit<UploadRequest, 'bytes'>,
  ): void {
    const syncRule = direction === 'upload' ? uploadFile : compareWithRemoteVersion;
    createSyncJob(stores, script.id, account, target).then(
      (job) => startJob(job, direction, (store, options) => syncRule(store, job.request, options)),
      (error: unknown) => showError(error, 'Could not read the script.'),
    );
  }

  function syncScript(direction: 'upload' | 'download', script: Script): void {
    const account = findLinkedAccount(stores.cloudAccounts.getState().accounts, script);
    if (!account || !script.cloudLink) return destinationSheet.open(script);
    const { remotePath: path, remoteRevision: expectedRevision } = script.cloudLink;
    syncWithTarget(direction, script, account, { path, expectedRevision });
  }

  async function keepRemoteVersion({ job, conflict: { remoteVersion } }: ScriptConflict): Promise<void> {
    const { script, account } = job;
    if (remoteVersion.state !== 'readable') {
      await stores.scripts.getState().setCloudLink(script.id, undefined);
      return showToast(`${script.name} is now only on this phone`);
    }
    const { file, bytes } = remoteVersion;
    const content = await decoder.decodeScript(file.name, bytes);
    if (!content) return;
    const cloudSource = { accountId: account.id, remotePath: file.path, remoteRevision: file.revision };
    await stores.scripts.getState().saveScript(script.id, content, cloudSource);
    showToast(`Updated ${script.name} from ${CLOUD_PROVIDER_NAMES[account.provider]}`);
  }

  function resolveConflict(scriptConflict: ScriptConflict, choice: ConflictChoice): void {
    const { job, conflict } = scriptConflict;
    switch (choice) {
      case 'keepMine':
        return startJob(job, 'upload', (store, options) => overwriteRemoteVersion(store, conflict, options));
      case 'saveAsCopy':
        return startJob(job, 'upload', (store, options) => uploadCopy(store, conflict, options));
      case 'keepRemote':
        keepRemoteVersion(scriptConflict).catch((error: unknown) => showError(error, 'Could not update the script.'));
    }
  }

  function describeUpload(script: Script): Pick<MenuItem, 'description' | 'isDisabled'> {
    if (!isOnline) return { description: describeFailure({ kind: 'offline' }).title, isDisabled: true };
    const account = findLinkedAccount(stores.cloudAccounts.getState().accounts, script);
    return account
      ? { description: `${CLOUD_PROVIDER_NAMES[account.provider]} · ${script.cloudLink?.remotePath}` }
      : {};
  }

  const { target: unlinkedScript } = destinationSheet;
  const { target: scriptConflict } = conflictSheet;
  const sheets = (
    <>
      {unlinkedScript && (
        <DestinationSheet
          key={unlinkedScript.name}
          isVisible={destinationSheet.isVisible}
          initialFileName={unlinkedScript.name}
          onClose={destinationSheet.close}
          onChoose={(account, path) =>
            syncWithTarget('upload', unlinkedScript, account, { path, expectedRevision: null })
          }
        />
      )}
      {task.sheet}
      {scriptConflict && (
        <ConflictSheet
          isVisible={conflictSheet.isVisible}
          scriptConflict={scriptConflict}
          onClose={conflictSheet.close}
          onChoose={(choice) => resolveConflict(scriptConflict, choice)}
        />
      )}
      {decoder.sheet}
    </>
  );

  return {
    uploadScript: (script) => syncScript('upload', script),
    compareScript: (script) => syncScript('download', script),
    describeUpload,
    sheets,
  };
}
