import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { useStores } from '@/contexts/AppContext';
import { formatEncoding } from '@/services/scripts/scriptFile';
import type { Script } from '@/services/storage/scriptSchema';

import type { EditorRequest } from './editorBridge';
import type { EditorStore } from './editorStore';

interface EditorMenuSheetProps {
  isVisible: boolean;
  editor: EditorStore;
  script: Script;
  /** The actions on the whole script, which follow the editor's own. */
  scriptItems: MenuItem[];
  onRequest: (request: EditorRequest) => void;
  onConvertToUtf8: () => void;
  onClose: () => void;
}

export function EditorMenuSheet(props: EditorMenuSheetProps): ReactElement {
  const { isVisible, editor, script, scriptItems, onRequest, onConvertToUtf8, onClose } = props;
  const { settings, toast } = useStores();
  const isWrapped = useStore(settings, (state) => state.settings.isEditorWrapEnabled);
  const hasSelection = useStore(editor, ({ status }) => status?.selectionFrom !== status?.selectionTo);
  const commandName = useStore(editor, ({ status }) => status?.commandName);

  function toggleWrap(): void {
    settings
      .getState()
      .updateSettings({ isEditorWrapEnabled: !isWrapped })
      .catch((error: unknown) => toast.getState().showError(error, 'Could not change the setting.'));
  }

  const items: MenuItem[] = [
    { label: 'Find and replace', icon: 'find-replace', onPress: () => onRequest('find') },
    {
      label: 'Run selection',
      icon: 'selection-drag',
      isDisabled: !hasSelection,
      onPress: () => onRequest('runSelection'),
    },
    {
      label: `Help for ${commandName ?? 'the cmdlet at the cursor'}`,
      icon: 'book-open-variant',
      isDisabled: !commandName,
      onPress: () => onRequest('help'),
    },
    {
      label: isWrapped ? 'Stop wrapping lines' : 'Wrap long lines',
      icon: isWrapped ? 'wrap-disabled' : 'wrap',
      onPress: toggleWrap,
    },
  ];
  if (!script.encoding.hasByteOrderMark) {
    items.push({
      label: 'Save as UTF-8 with BOM',
      description: `Now ${formatEncoding(script.encoding)}. With a BOM, PowerShell 5.1 and 7 read it alike.`,
      icon: 'translate',
      onPress: onConvertToUtf8,
    });
  }
  return <MenuSheet isVisible={isVisible} title={script.name} items={[...items, ...scriptItems]} onClose={onClose} />;
}
