import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { applyOpacity, colors } from '@/constants/theme';

import { textStyles } from './textStyles';

export type TextInputHandle = TextInput;

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInputHandle>;
}

// iOS has no prop for smart quotes and dashes. It leaves them out on the ASCII keyboard.
const VERBATIM_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'ascii-capable' : 'default';

// Android paints the highlight in exactly this colour, and iOS also uses it for the cursor.
const SELECTION_COLOR = Platform.OS === 'android' ? applyOpacity(colors.accent, 0.35) : colors.accent;

/** Takes text verbatim by default: no autocorrection, capitalisation or smart punctuation. */
export function AppTextInput({ style, ...props }: AppTextInputProps): ReactElement {
  return (
    <TextInput
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      keyboardType={props.secureTextEntry ? 'default' : VERBATIM_KEYBOARD_TYPE}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textMuted}
      selectionColor={SELECTION_COLOR}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      // In landscape, Android would cover the app with a full-screen editor.
      disableFullscreenUI
      {...props}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: textStyles.code.fontFamily,
    fontVariant: textStyles.code.fontVariant,
    fontSize: 14,
    color: colors.textPrimary,
    minWidth: 0,
    // The surrounding field draws the focus state.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
