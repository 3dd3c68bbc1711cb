import { memo, type ReactElement, type Ref, useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import { listAllParameters } from '@/powershell/commonParameters';

import CodeEditor, { type CodeEditorHandle } from './CodeEditor';
import type { EditorHost, EditorRequest } from './editorBridge';
import type { EditorStore } from './editorStore';

const WEB_VIEW_OPTIONS = {
  // CodeMirror scrolls its own content, and the screen has its own key row and insets.
  scrollEnabled: false,
  hideKeyboardAccessoryView: true,
  contentInsetAdjustmentBehavior: 'never',
  style: { backgroundColor: colors.background },
} as const;

interface EditorPaneProps {
  ref: Ref<CodeEditorHandle>;
  editor: EditorStore;
  /** Must keep its identity, because the editor page keeps the functions that it first received. */
  onRequest: (request: EditorRequest) => void;
}

/** Memoised, because each render of CodeEditor sends a message over the bridge. */
export const EditorPane = memo(function EditorPane({ ref, editor, onRequest }: EditorPaneProps): ReactElement {
  const { settings, reference } = useStores();
  const fontSize = useStore(settings, (state) => state.settings.editorFontSize);
  const isWrapped = useStore(settings, (state) => state.settings.isEditorWrapEnabled);
  const isReady = useStore(editor, (state) => state.status !== null);

  const host = useMemo<EditorHost>(
    () => ({
      loadDocument: () => Promise.resolve(editor.getState().getDocument()),
      reportUpdate: (changes, status) => Promise.resolve(editor.getState().applyUpdate(changes, status)),
      sendRequest: (request) => Promise.resolve(onRequest(request)),
      listCommandNames: () => Promise.resolve(reference.getState().entries.cmdlet.map(({ name }) => name)),
      async listParameters(commandName) {
        const metadata = await reference.getState().readCommandMetadata(commandName);
        if (!metadata) return [];
        return listAllParameters(metadata).map(({ name, typeName }) => ({ name, typeName }));
      },
    }),
    [editor, onRequest, reference],
  );

  return (
    <View style={styles.pane}>
      <CodeEditor ref={ref} fontSize={fontSize} isWrapped={isWrapped} dom={WEB_VIEW_OPTIONS} {...host} />
      {!isReady && <ActivityIndicator aria-label="Opening the script" color={colors.accent} style={styles.spinner} />}
    </View>
  );
});

const styles = StyleSheet.create({
  pane: { flex: 1 },
  spinner: { position: 'absolute', inset: 0, backgroundColor: colors.background },
});
