import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';

import { NativeCodeInput } from '@/components/NativeCodeInput';
import { AppText } from '@/components/ui/AppText';
import type { TextInputHandle } from '@/components/ui/AppTextInput';
import { IconButton } from '@/components/ui/IconButton';
import { KeyRow, type KeyRowItem } from '@/components/ui/KeyRow';
import { applyOpacity, colors, radii, sizes, spacing } from '@/constants/theme';
import { useServices } from '@/contexts/AppContext';
import { applySuggestion, type Suggestion } from '@/services/completion/Suggestion';

import { SuggestionRow } from './input/SuggestionRow';
import { useSuggestions } from './input/useSuggestions';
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
  /** The suggestions share that row too, and a button switches between them and the keys. */
  hasSingleRow: boolean;
  onInsertPinned: (command: string) => void;
  onOpenPinMenu: (command: string) => void;
}

export function CommandInputBar(props: CommandInputBarProps): ReactElement {
  const { serverId, enteredComputer, canSend, onSend, compactToolbar, hasSingleRow } = props;
  const { CodeInput = NativeCodeInput } = useServices();
  const editor = useDraftEditor(serverId);
  const { suggestions, getFirstSuggestion } = useSuggestions(serverId, editor.draft, editor.cursorIndex);
  const [prefersKeys, setPrefersKeys] = useState(false);
  const recallCommand = useCommandRecall(serverId);
  const inputRef = useRef<TextInputHandle>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isSingleLine = !editor.draft.includes('\n');

  function insertText(text: string): void {
    editor.insertText(text);
    inputRef.current?.focus();
  }

  function acceptSuggestion(suggestion: Suggestion): void {
    if (suggestion.kind === 'pinned') return props.onInsertPinned(suggestion.text);
    editor.replaceDraft(applySuggestion(editor.draft, suggestion));
    // A whole command is usually sent as it is, and then needs no keyboard.
    if (suggestion.kind !== 'history') inputRef.current?.focus();
  }

  function acceptFirstSuggestion(): void {
    void getFirstSuggestion().then((suggestion) => suggestion && acceptSuggestion(suggestion));
  }

  function sendDraft(): void {
    if (canSend) onSend();
  }

  /** Only a hardware keyboard reports `shiftKey`. There, Shift+Enter adds a line and the arrows recall commands. */
  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { nativeEvent } = event;
    if (!('shiftKey' in nativeEvent) || nativeEvent.shiftKey) return;
    if (nativeEvent.key === 'Enter') sendDraft();
    else if (nativeEvent.key === 'Tab' && editor.draft !== '') acceptFirstSuggestion();
    else if (nativeEvent.key === 'ArrowUp' && isSingleLine) recallCommand(1);
    else if (nativeEvent.key === 'ArrowDown' && isSingleLine) recallCommand(-1);
    else return;
    event.preventDefault();
  }

  const createSymbolKey = (symbol: string): KeyRowItem => ({ label: symbol, onPress: () => insertText(symbol) });
  const keys: KeyRowItem[] = [
    { label: 'Tab', icon: 'keyboard-tab', onPress: acceptFirstSuggestion },
    ...COMMON_SYMBOLS.map(createSymbolKey),
    { label: 'Previous command', icon: 'arrow-up', onPress: () => recallCommand(1) },
    { label: 'Next command', icon: 'arrow-down', onPress: () => recallCommand(-1) },
    { label: 'New line', icon: 'keyboard-return', onPress: () => insertText('\n') },
    ...OTHER_SYMBOLS.map(createSymbolKey),
  ];

  const suggestionRow = (
    <SuggestionRow
      suggestions={suggestions}
      draft={editor.draft}
      onSelect={acceptSuggestion}
      onOpenPinMenu={props.onOpenPinMenu}
    />
  );

  return (
    <View style={[styles.bar, hasSingleRow && styles.singleRowBar]}>
      {!hasSingleRow && suggestionRow}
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
            <CodeInput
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
        {hasSingleRow && !prefersKeys ? suggestionRow : <KeyRow items={keys} />}
        {hasSingleRow && (
          <IconButton
            variant="plain"
            icon={prefersKeys ? 'format-text-variant' : 'code-braces'}
            label={prefersKeys ? 'Show suggestions' : 'Show symbol keys'}
            onPress={() => setPrefersKeys(!prefersKeys)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: 2 },
  singleRowBar: { paddingTop: spacing.xs },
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
  keyRow: { flexDirection: 'row', paddingTop: spacing.xs, paddingHorizontal: 6 },
});
