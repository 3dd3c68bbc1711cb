import { useNavigation, useRoute } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { CmdletPicker } from '@/components/cmdlet-picker/CmdletPicker';
import { useScriptRunner } from '@/components/script-run/useScriptRunner';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { MAX_SCRIPT_BYTES } from '@/constants/limits';
import { useServices, useStores } from '@/contexts/AppContext';
import type { RootScreenProps } from '@/navigation/routes';
import { DEFAULT_SCRIPT_ENCODING } from '@/services/scripts/scriptFile';
import { isRunnableScriptName } from '@/services/scripts/scriptName';
import type { Script } from '@/services/storage/scriptSchema';
import { formatByteCount } from '@/utils/formatByteCount';

import { useScriptMenu } from '../useScriptMenu';
import type { CodeEditorHandle } from './CodeEditor';
import type { EditorCommand, EditorRequest } from './editorBridge';
import { EditorMenuSheet } from './EditorMenuSheet';
import { EditorNotices } from './EditorNotices';
import { EditorPane } from './EditorPane';
import type { EditorStore } from './editorStore';
import { EditorToolbars } from './EditorToolbars';
import { FindBar } from './FindBar';
import { SaveStatus } from './SaveStatus';
import { useEditorSave } from './useEditorSave';

/** The editor screen once the script has loaded. */
export function EditorWorkspace({ editor, script }: { editor: EditorStore; script: Script }): ReactElement {
  const navigation = useNavigation();
  const { params } = useRoute<RootScreenProps<'ScriptEditor'>['route']>();
  const { playHaptic } = useServices();
  const { showToast } = useStores().toast.getState();
  const isReady = useStore(editor, (state) => state.status !== null);
  const documentVersion = useStore(editor, (state) => state.documentVersion);
  const [openSheet, setOpenSheet] = useState<'menu' | 'cmdletPicker' | null>(null);
  const [isFinding, setIsFinding] = useState(false);

  const codeEditorRef = useRef<CodeEditorHandle>(null);
  const runCommand = useCallback((command: EditorCommand) => codeEditorRef.current?.runCommand?.(command), []);
  const hideKeyboard = (): void => runCommand({ type: 'blur' });

  const save = useEditorSave(editor, script, hideKeyboard);
  const scriptMenu = useScriptMenu({ saveChanges: save.saveChanges });
  const runner = useScriptRunner();

  function startRun(body: string, isSelection: boolean): void {
    if (body.trim() === '') return showToast(isSelection ? 'Select some code first.' : 'The script is empty.', 'info');
    hideKeyboard();
    runner.startRun({
      scriptId: script.id,
      name: isSelection ? `${script.name} (selection)` : script.name,
      body,
      // Edited text may not fit the file's encoding, and has no valid signature to keep.
      encoding: editor.getState().isModified ? undefined : script.encoding,
      isSelection: isSelection || undefined,
      onFinished: ({ errorPosition }) => {
        // A long run can end while the user is typing again, and must not move the cursor then.
        if (errorPosition && !navigation.isFocused()) runCommand({ type: 'goToPosition', ...errorPosition });
      },
    });
  }

  function handleRequest(request: EditorRequest): void {
    const { getBody, getPaddedSelection, status } = editor.getState();
    switch (request) {
      case 'save':
        return save.saveWithFeedback();
      case 'run':
        return isRunnableScriptName(script.name) ? startRun(getBody(), false) : undefined;
      case 'runSelection':
        return startRun(getPaddedSelection(), true);
      case 'find':
        return setIsFinding(true);
      case 'pickCmdlet':
        hideKeyboard();
        return setOpenSheet('cmdletPicker');
      case 'help':
        if (!status?.commandName) return showToast('Put the cursor on a cmdlet first.', 'info');
        hideKeyboard();
        return navigation.navigate('TopicDetail', { topicId: status.commandName.toLowerCase() });
      case 'reportTooLarge':
        playHaptic('error');
        return showToast(`Not added: a script can be ${formatByteCount(MAX_SCRIPT_BYTES)} at most.`, 'error');
    }
  }

  const requestHandlerRef = useRef(handleRequest);
  useEffect(() => {
    requestHandlerRef.current = handleRequest;
  });
  const forwardRequest = useCallback((request: EditorRequest) => requestHandlerRef.current(request), []);

  useEffect(() => {
    if (documentVersion > 0) runCommand({ type: 'reload' });
  }, [documentVersion, runCommand]);

  useEffect(() => {
    if (isReady && params.errorPosition) runCommand({ type: 'goToPosition', ...params.errorPosition });
  }, [isReady, params, runCommand]);

  function openMenu(): void {
    hideKeyboard();
    setOpenSheet('menu');
  }

  function closeFindBar(): void {
    setIsFinding(false);
    runCommand({ type: 'closeSearch' });
  }

  return (
    <Screen
      isFullWidth
      header={
        <ScreenHeader
          title={script.name}
          preservesCase
          subtitle={<SaveStatus editor={editor} />}
          onBack={() => navigation.goBack()}
          trailing={<IconButton icon="dots-horizontal" label="More actions" onPress={openMenu} />}
        />
      }
      footer={
        isFinding ? (
          <FindBar editor={editor} onCommand={runCommand} onClose={closeFindBar} />
        ) : (
          <EditorToolbars editor={editor} script={script} onCommand={runCommand} onRequest={handleRequest} />
        )
      }
    >
      <EditorNotices editor={editor} />
      <EditorPane ref={codeEditorRef} editor={editor} onRequest={forwardRequest} />
      <EditorMenuSheet
        isVisible={openSheet === 'menu'}
        editor={editor}
        script={script}
        scriptItems={scriptMenu.createItems(script)}
        onRequest={handleRequest}
        onConvertToUtf8={() => save.saveWithFeedback(DEFAULT_SCRIPT_ENCODING)}
        onClose={() => setOpenSheet(null)}
      />
      <CmdletPicker
        isVisible={openSheet === 'cmdletPicker'}
        onClose={() => setOpenSheet(null)}
        onInsert={(text) => runCommand({ type: 'insertText', text })}
      />
      {save.sheets}
      {scriptMenu.sheets}
      {runner.sheets}
    </Screen>
  );
}
