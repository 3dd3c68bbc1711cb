import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, fonts, radii, sizes, spacing } from '@/constants/theme';

import { AppTextInput, type TextInputHandle } from './AppTextInput';
import { Button } from './Button';
import { Icon } from './Icon';

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  /** Cancel calls it with the empty string. */
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ placeholder, value, onChangeText, autoFocus }: SearchFieldProps): ReactElement {
  const inputRef = useRef<TextInputHandle>(null);

  function cancelSearch(): void {
    onChangeText('');
    inputRef.current?.blur();
  }

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <Icon name="magnify" color="textMuted" />
        <AppTextInput
          ref={inputRef}
          role="searchbox"
          aria-label={placeholder}
          placeholder={placeholder}
          value={value}
          onChangeText={onChangeText}
          autoFocus={autoFocus}
          keyboardType="default"
          enterKeyHint="search"
          style={styles.input}
        />
      </View>
      {value !== '' && <Button variant="plain" label="Cancel" onPress={cancelSearch} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    backgroundColor: colors.surface,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  input: { flex: 1, minHeight: sizes.touchTarget, fontFamily: fonts.sans, fontSize: 15 },
});
