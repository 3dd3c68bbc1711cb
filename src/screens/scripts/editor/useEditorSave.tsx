import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useServices, useStores } from '@/contexts/AppContext';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { DEFAULT_SCRIPT_ENCODING, UnencodableTextError } from '@/services/scripts/scriptFile';
import type { Script, ScriptEncoding } from '@/services/storage/scriptSchema';

import type { EditorStore } from './editorStore';

interface EditorSave {
  /** Resolves to false after it has shown why the script was not saved. */
  saveChanges: () => Promise<boolean>;
  saveWithFeedback: (encoding?: ScriptEncoding) => void;
  sheets: ReactElement;
}

interface UnsavedChangesGuardProps {
  editor: EditorStore;
  onPrevented: (action: NavigationAction) => void;
}

/** A component, so that the first keystroke does not render the whole screen. */
function UnsavedChangesGuard({ editor, onPrevented }: UnsavedChangesGuardProps): null {
  const isModified = useStore(editor, (state) => state.isModified);
  usePreventRemove(isModified, ({ data }) => onPrevented(data.action));
  return null;
}

/** Saving, and the question that guards every way of leaving with unsaved changes. */
export function useEditorSave(editor: EditorStore, script: Script, hideKeyboard: () => void): EditorSave {
  const navigation = useNavigation();
  const { playHaptic } = useServices();
  const { showError } = useStores().toast.getState();
  const leaveSheet = useSheetTarget<NavigationAction>();
  const encodingSheet = useSheetTarget<UnencodableTextError>();

  function askBeforeLeaving(action: NavigationAction): void {
    hideKeyboard();
    leaveSheet.open(action);
  }

  async function saveChanges(encoding?: ScriptEncoding): Promise<boolean> {
    try {
      await editor.getState().saveScript(encoding);
      return true;
    } catch (error) {
      playHaptic('error');
      if (error instanceof UnencodableTextError && !encoding) encodingSheet.open(error);
      else showError(error, 'Could not save. Your changes are still in the editor.');
      return false;
    }
  }

  function saveWithFeedback(encoding?: ScriptEncoding): void {
    // The header says Saved. A toast would cover the first lines of the script.
    void saveChanges(encoding).then((isSaved) => isSaved && playHaptic('success'));
  }

  function leaveEditor(): void {
    if (leaveSheet.target) navigation.dispatch(leaveSheet.target);
  }

  const sheets = (
    <>
      <UnsavedChangesGuard editor={editor} onPrevented={askBeforeLeaving} />
      <MenuSheet
        isVisible={leaveSheet.isVisible}
        title={`Save changes to ${script.name}?`}
        onClose={leaveSheet.close}
        items={[
          {
            label: 'Save and close',
            icon: 'content-save-outline',
            onPress: () => void saveChanges().then((isSaved) => isSaved && leaveEditor()),
          },
          { label: 'Keep editing', icon: 'pencil-outline', onPress: leaveSheet.close },
          {
            label: 'Discard changes',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => {
              editor.getState().discardChanges();
              leaveEditor();
            },
          },
        ]}
      />
      <ConfirmSheet
        isVisible={encodingSheet.isVisible}
        title="Save as UTF-8?"
        icon="translate"
        message={`${encodingSheet.target?.message} UTF-8 with a BOM stores them all, and every PowerShell version reads it.`}
        confirmLabel="Save as UTF-8"
        onClose={encodingSheet.close}
        onConfirm={() => saveWithFeedback(DEFAULT_SCRIPT_ENCODING)}
      />
    </>
  );
  return { saveChanges, saveWithFeedback, sheets };
}
