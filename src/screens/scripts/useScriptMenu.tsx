import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { MenuItem } from '@/components/ui/MenuSheet';
import { useServices, useStores } from '@/contexts/AppContext';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import type { Script } from '@/services/storage/scriptSchema';

import { useCloudSync } from './cloud/useCloudSync';
import { RenameScriptSheet } from './RenameScriptSheet';

interface ScriptMenuOptions {
  /** Runs before an action that reads the stored body, and cancels it by resolving to false. */
  saveChanges?: () => Promise<boolean>;
}

interface ScriptMenu {
  createItems: (script: Script) => MenuItem[];
  sheets: ReactElement;
}

/** The actions on a whole script, which the list's menu and the editor's menu share. */
export function useScriptMenu({ saveChanges }: ScriptMenuOptions = {}): ScriptMenu {
  const { files } = useServices();
  const { scripts, toast } = useStores();
  const cloudSync = useCloudSync();
  const renameSheet = useSheetTarget<Script>();
  const deleteSheet = useSheetTarget<Script>();
  const { showToast, showError } = toast.getState();

  function runAction(action: Promise<unknown>, failureMessage: string): void {
    action.catch((error: unknown) => showError(error, failureMessage));
  }

  async function uploadScript(script: Script): Promise<void> {
    if (saveChanges && !(await saveChanges())) return;
    cloudSync.uploadScript(script);
  }

  async function shareScript({ id }: Script): Promise<void> {
    if (saveChanges && !(await saveChanges())) return;
    const { script, bytes } = await scripts.getState().readScriptFile(id);
    await files.shareFile({ name: script.name, bytes, mimeType: 'text/plain' });
  }

  async function duplicateScript({ id }: Script): Promise<void> {
    if (saveChanges && !(await saveChanges())) return;
    showToast(`Created ${(await scripts.getState().duplicateScript(id)).name}`);
  }

  async function deleteScript({ id, name }: Script): Promise<void> {
    await scripts.getState().deleteScript(id);
    showToast(`Deleted ${name}`);
  }

  const createItems = (script: Script): MenuItem[] => [
    {
      ...cloudSync.describeUpload(script),
      label: 'Upload to cloud',
      icon: 'cloud-upload-outline',
      onPress: () => runAction(uploadScript(script), 'Could not upload the script.'),
    },
    { label: 'Rename', icon: 'rename-outline', onPress: () => renameSheet.open(script) },
    {
      label: script.isPinned ? 'Unpin' : 'Pin',
      icon: script.isPinned ? 'pin-off-outline' : 'pin-outline',
      onPress: () => runAction(scripts.getState().setPinned(script.id, !script.isPinned), 'Could not change the pin.'),
    },
    {
      label: 'Duplicate',
      icon: 'content-copy',
      onPress: () => runAction(duplicateScript(script), 'Could not duplicate the script.'),
    },
    {
      label: 'Share',
      icon: 'export-variant',
      onPress: () => runAction(shareScript(script), 'Could not share the script.'),
    },
    { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onPress: () => deleteSheet.open(script) },
  ];

  const scriptToDelete = deleteSheet.target;
  const sheets = (
    <>
      {cloudSync.sheets}
      {renameSheet.target && (
        <RenameScriptSheet isVisible={renameSheet.isVisible} script={renameSheet.target} onClose={renameSheet.close} />
      )}
      {scriptToDelete && (
        <ConfirmSheet
          isVisible={deleteSheet.isVisible}
          title={`Delete ${scriptToDelete.name}?`}
          message={
            scriptToDelete.cloudLink
              ? 'It is removed from this phone. The file in cloud storage stays.'
              : 'It is removed from this phone. This cannot be undone.'
          }
          confirmLabel="Delete"
          isDestructive
          onClose={deleteSheet.close}
          onConfirm={() => runAction(deleteScript(scriptToDelete), 'Could not delete the script.')}
        />
      )}
    </>
  );
  return { createItems, sheets };
}
