import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { IconButton } from './IconButton';

export interface TextFieldProps extends AppTextInputProps {
  label: string;
  /** The label is then only read by screen readers. */
  isLabelHidden?: boolean;
  /** Masks the text and adds a button that reveals it. */
  isSecret?: boolean;
  hint?: string;
  errorMessage?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, isLabelHidden, isSecret, hint, errorMessage, containerStyle, onFocus, onBlur, style, ...inputProps } =
    props;
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const note = errorMessage ?? hint;

  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label" color="textMuted">
          {label}
        </AppText>
      )}
      <View style={[styles.field, isFocused && styles.focused, errorMessage !== undefined && styles.invalid]}>
        <AppTextInput
          aria-label={label}
          secureTextEntry={isSecret && !isRevealed}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
        />
        {isSecret && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide what I typed' : 'Show what I typed'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {note !== undefined && (
        <AppText
          role={errorMessage ? 'alert' : undefined}
          variant="secondary"
          color={errorMessage ? 'error' : 'textMuted'}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: { flex: 1, minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  multilineInput: { minHeight: 96, maxHeight: 180, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
