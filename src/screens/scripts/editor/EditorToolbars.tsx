import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { IconName } from '@/components/ui/Icon';
import { KeyRow, type KeyRowItem } from '@/components/ui/KeyRow';
import { Toolbar, type ToolbarItem } from '@/components/ui/Toolbar';
import { spacing } from '@/constants/theme';
import { isRunnableScriptName } from '@/services/scripts/scriptName';
import type { Script } from '@/services/storage/scriptSchema';

import type { EditorAction, EditorCommand, EditorRequest } from './editorBridge';
import { EditorStatusBar } from './EditorStatusBar';
import type { EditorStore } from './editorStore';

/** Below this height, such as on a phone in landscape, the bars share one row to leave room for the text. */
const MIN_STACKED_WINDOW_HEIGHT = 500;

interface EditorToolbarsProps {
  editor: EditorStore;
  script: Script;
  onCommand: (command: EditorCommand) => void;
  onRequest: (request: EditorRequest) => void;
}

export function EditorToolbars({ editor, script, onCommand, onRequest }: EditorToolbarsProps): ReactElement {
  const canUndo = useStore(editor, (state) => state.status?.canUndo ?? false);
  const canRedo = useStore(editor, (state) => state.status?.canRedo ?? false);
  const isCompact = useWindowDimensions().height < MIN_STACKED_WINDOW_HEIGHT;

  const createSymbolKeys = (symbols: string): KeyRowItem[] =>
    [...symbols].map((text) => ({ label: text, onPress: () => onCommand({ type: 'insertText', text }) }));
  const createActionKey = (label: string, icon: IconName, type: EditorAction): KeyRowItem => ({
    label,
    icon,
    onPress: () => onCommand({ type }),
  });

  const keys = [
    createActionKey('Tab', 'keyboard-tab', 'indent'),
    ...createSymbolKeys('$|{}[]-()\'"\\'),
    createActionKey('Cursor left', 'arrow-left', 'moveLeft'),
    createActionKey('Cursor right', 'arrow-right', 'moveRight'),
    createActionKey('Cursor up', 'arrow-up', 'moveUp'),
    createActionKey('Cursor down', 'arrow-down', 'moveDown'),
    ...createSymbolKeys('_=@`'),
    createActionKey('Toggle comment', 'pound', 'toggleComment'),
    createActionKey('Outdent', 'keyboard-tab-reverse', 'outdent'),
    createActionKey('Hide keyboard', 'keyboard-close', 'blur'),
  ];
  const tools: ToolbarItem[] = [
    { label: 'Undo', icon: 'undo', isDisabled: !canUndo, onPress: () => onCommand({ type: 'undo' }) },
    { label: 'Redo', icon: 'redo', isDisabled: !canRedo, onPress: () => onCommand({ type: 'redo' }) },
    { label: 'Cmdlet', icon: 'puzzle-outline', onPress: () => onRequest('pickCmdlet') },
    { label: 'Save', icon: 'content-save-outline', onPress: () => onRequest('save') },
    {
      label: 'Run',
      icon: 'play-circle',
      color: 'accent',
      isDisabled: !isRunnableScriptName(script.name),
      onPress: () => onRequest('run'),
    },
  ];

  return (
    <View style={[styles.bars, isCompact && styles.singleRow]}>
      {!isCompact && <EditorStatusBar editor={editor} script={script} />}
      <Toolbar items={tools} isCompact={isCompact} />
      <KeyRow items={keys} />
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { paddingBottom: spacing.xs },
  singleRow: { flexDirection: 'row', paddingBottom: 0 },
});
