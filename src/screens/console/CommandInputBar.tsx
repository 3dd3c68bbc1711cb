import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput, type TextInputHandle } from '@/components/ui/AppTextInput';
import { IconButton } from '@/components/ui/IconButton';
import { KeyRow, type KeyRowItem } from '@/components/ui/KeyRow';
import { applyOpacity, colors, radii, sizes, spacing } from '@/constants/theme';

import { useCommandRecall } from './useCommandRecall';
import { useDraftEditor } from './useDraftEditor';

const COMMON_SYMBOLS = ['$', '|', '-', '{', '}', "'"];
const OTHER_SYMBOLS = ['"', '(', ')', '[', ']', '_', '.', '\\', '*', '=', '@', ';', '`'];
const LINE_HEIGHT = 20;
const MAX_VISIBLE_LINES = 5;
/** More than the visible lines can hold. */
const MAX_MEASURED_LENGTH = 1000;

interface CommandInputBarProps {
  serverId: string;
  enteredComputer: string | undefined;
  canSend: boolean;
  onSend: () => void;
  /** Shares the row of the symbol keys, while the keyboard leaves little room. */
  compactToolbar: ReactNode;
}

export function CommandInputBar(props: CommandInputBarProps): ReactElement {
  const { serverId, enteredComputer, canSend, onSend, compactToolbar } = props;
  const editor = useDraftEditor(serverId);
  const recallCommand = useCommandRecall(serverId);
  const inputRef = useRef<TextInputHandle>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isSingleLine = !editor.draft.includes('\n');

  function insertText(text: string): void {
    editor.insertText(text);
    inputRef.current?.focus();
  }

  function sendDraft(): void {
    if (canSend) onSend();
  }

  /** Only a hardware keyboard reports `shiftKey`. There, Shift+Enter adds a line and the arrows recall commands. */
  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { nativeEvent } = event;
    if (!('shiftKey' in nativeEvent) || nativeEvent.shiftKey) return;
    if (nativeEvent.key === 'Enter') sendDraft();
    else if (nativeEvent.key === 'ArrowUp' && isSingleLine) recallCommand(1);
    else if (nativeEvent.key === 'ArrowDown' && isSingleLine) recallCommand(-1);
    else return;
    event.preventDefault();
  }

  const createSymbolKey = (symbol: string): KeyRowItem => ({ label: symbol, onPress: () => insertText(symbol) });
  const keys: KeyRowItem[] = [
    ...COMMON_SYMBOLS.map(createSymbolKey),
    { label: 'Previous command', icon: 'arrow-up', onPress: () => recallCommand(1) },
    { label: 'Next command', icon: 'arrow-down', onPress: () => recallCommand(-1) },
    { label: 'New line', icon: 'keyboard-return', onPress: () => insertText('\n') },
    ...OTHER_SYMBOLS.map(createSymbolKey),
  ];

  return (
    <View style={styles.bar}>
      <View style={styles.inputRow}>
        <View style={[styles.field, isFocused && styles.focusedField]}>
          <AppText variant="code" color="accent" numberOfLines={1} style={styles.prompt}>
            {enteredComputer ? `[${enteredComputer}]>` : 'PS>'}
          </AppText>
          <View style={styles.inputFrame}>
            {/* An invisible copy of the text sizes the field. The last character gives a trailing empty line a height. */}
            <AppText aria-hidden variant="code" style={[styles.inputText, styles.sizer]}>
              {`${editor.draft.slice(0, MAX_MEASURED_LENGTH)}\u200b`}
            </AppText>
            <AppTextInput
              ref={inputRef}
              aria-label="Command"
              placeholder="Type a command"
              multiline
              submitBehavior="submit"
              enterKeyHint="send"
              value={editor.draft}
              selection={editor.requestedSelection}
              onChangeText={editor.onChangeText}
              onSelectionChange={(event) => editor.onSelectionChange(event.nativeEvent.selection)}
              onSubmitEditing={sendDraft}
              onKeyPress={handleKeyPress}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              style={[styles.inputText, styles.input]}
            />
          </View>
        </View>
        <IconButton
          variant="filled"
          icon="arrow-up"
          label="Send"
          isDisabled={!canSend || editor.draft.trim() === ''}
          onPress={sendDraft}
        />
      </View>
      <View style={styles.keyRow}>
        {compactToolbar}
        <KeyRow items={keys} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, paddingHorizontal: spacing.md },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    backgroundColor: colors.background,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: applyOpacity(colors.accent, 0.28),
  },
  focusedField: { borderColor: applyOpacity(colors.accent, 0.7) },
  prompt: { maxWidth: '40%', paddingTop: spacing.md, fontSize: 14, lineHeight: LINE_HEIGHT },
  inputFrame: { flex: 1, maxHeight: sizes.touchTarget + (MAX_VISIBLE_LINES - 1) * LINE_HEIGHT, overflow: 'hidden' },
  inputText: {
    paddingVertical: spacing.md,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    fontSize: 14,
    lineHeight: LINE_HEIGHT,
  },
  sizer: { opacity: 0 },
  input: { position: 'absolute', width: '100%', height: '100%', textAlignVertical: 'top' },
  keyRow: { flexDirection: 'row', paddingHorizontal: 6 },
});
