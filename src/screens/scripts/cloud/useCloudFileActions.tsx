import type { ReactElement } from 'react';

import { useScriptRunner } from '@/components/script-run/useScriptRunner';
import type { MenuItem } from '@/components/ui/MenuSheet';
import { useStores } from '@/contexts/AppContext';
import type { CloudAccount } from '@/services/cloud/CloudAccountRepository';
import { CloudError } from '@/services/cloud/CloudError';
import type { CloudFile } from '@/services/cloud/CloudStore';
import { MAX_SCRIPT_FILE_BYTES, type ScriptContent } from '@/services/scripts/scriptFile';
import { isRunnableScriptName } from '@/services/scripts/scriptName';
import type { Script } from '@/services/storage/scriptSchema';
import { hasChangesNotUploaded } from '@/stores/scriptsStore';

import { useScriptDecoder } from '../useScriptDecoder';
import { useCloudSync } from './useCloudSync';
import { useCloudTask } from './useCloudTask';

export interface ListedFile {
  file: CloudFile;
  account: CloudAccount;
  /** The script on this phone that is linked to `file`. */
  linkedScript: Script | undefined;
  /** `file` is newer than the revision that `linkedScript` was last synced with. */
  isChangedInCloud: boolean;
}

interface CloudFileActions {
  runFile: (listedFile: ListedFile) => void;
  createMenuItems: (listedFile: ListedFile) => MenuItem[];
  sheets: ReactElement;
}

export function useCloudFileActions(onOpenScript: (script: Script) => void): CloudFileActions {
  const { cloudAccounts, scripts, toast } = useStores();
  const { showToast, showError } = toast.getState();
  const task = useCloudTask();
  const decoder = useScriptDecoder();
  const runner = useScriptRunner();
  const sync = useCloudSync();

  function downloadScript(
    { file, account }: ListedFile,
    onDownloaded: (content: ScriptContent, downloadedFile: CloudFile) => void | Promise<void>,
  ): void {
    if (file.byteCount > MAX_SCRIPT_FILE_BYTES) return showToast(new CloudError('tooLarge').message, 'error');
    task.startTask({
      direction: 'download',
      account,
      fileName: file.name,
      run: (options) =>
        cloudAccounts.getState().runWithAccount(account.id, (store) => store.download(file.path, options)),
      async onSuccess(download) {
        const content = await decoder.decodeScript(file.name, download.bytes);
        if (content) await onDownloaded(content, download.file);
      },
    });
  }

  function runFile(listedFile: ListedFile): void {
    downloadScript(listedFile, (content, { name }) => runner.startRun({ name, ...content }));
  }

  function importFile(listedFile: ListedFile): void {
    downloadScript(listedFile, async (content, { name, path, revision }) => {
      const cloudSource = { accountId: listedFile.account.id, remotePath: path, remoteRevision: revision };
      const script = await scripts.getState().createScript({ name, ...content, cloudSource });
      showToast(`Imported ${script.name}`);
    });
  }

  function stopSyncing(script: Script): void {
    scripts
      .getState()
      .setCloudLink(script.id, undefined)
      .then(
        () => showToast(`${script.name} is no longer synced`),
        (error: unknown) => showError(error, 'Could not stop syncing. Try again.'),
      );
  }

  function createLinkedItems({ isChangedInCloud }: ListedFile, script: Script): MenuItem[] {
    const items: MenuItem[] = [];
    if (isChangedInCloud) {
      items.push({
        label: 'Compare and update',
        description: 'See what changed, then choose a version',
        icon: 'file-compare',
        onPress: () => sync.compareScript(script),
      });
    } else if (hasChangesNotUploaded(script)) {
      items.push({
        label: 'Upload my changes',
        icon: 'cloud-upload-outline',
        onPress: () => sync.uploadScript(script),
      });
    }
    return [
      ...items,
      { label: 'Open my copy', description: script.name, icon: 'pencil-outline', onPress: () => onOpenScript(script) },
      {
        label: 'Stop syncing',
        description: 'Both copies are kept',
        icon: 'link-variant-off',
        onPress: () => stopSyncing(script),
      },
    ];
  }

  function createMenuItems(listedFile: ListedFile): MenuItem[] {
    const { file, linkedScript } = listedFile;
    const importItem: MenuItem = {
      label: 'Import',
      description: 'Keep a copy on this phone to edit and upload',
      icon: 'cloud-download-outline',
      onPress: () => importFile(listedFile),
    };
    const runItem: MenuItem = {
      label: 'Run on server',
      description: 'Runs the version in the cloud',
      icon: 'play-outline',
      onPress: () => runFile(listedFile),
    };
    return [
      ...(linkedScript ? createLinkedItems(listedFile, linkedScript) : [importItem]),
      ...(isRunnableScriptName(file.name) ? [runItem] : []),
    ];
  }

  const sheets = (
    <>
      {task.sheet}
      {decoder.sheet}
      {runner.sheets}
      {sync.sheets}
    </>
  );
  return { runFile, createMenuItems, sheets };
}
