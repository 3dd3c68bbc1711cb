import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { IconButton } from '@/components/ui/IconButton';
import { colors, sizes, spacing } from '@/constants/theme';

import type { OutputSearch } from './useOutputSearch';

export function FindBar({ search }: { search: OutputSearch }): ReactElement {
  const { text, term, matchCount, matchNumber, setText, moveToMatch, close } = search;
  return (
    <View style={styles.bar}>
      <AppTextInput
        role="searchbox"
        aria-label="Find"
        placeholder="Find"
        autoFocus
        keyboardType="default"
        enterKeyHint="search"
        submitBehavior="submit"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => moveToMatch(-1)}
        style={styles.input}
      />
      {term !== '' && (
        <AppText aria-live="polite" variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
          {matchCount === 0 ? 'No matches' : `${matchNumber} of ${matchCount}`}
        </AppText>
      )}
      <IconButton
        variant="plain"
        icon="chevron-up"
        label="Previous match"
        isDisabled={matchCount === 0}
        onPress={() => moveToMatch(-1)}
      />
      <IconButton
        variant="plain"
        icon="chevron-down"
        label="Next match"
        isDisabled={matchCount === 0}
        onPress={() => moveToMatch(1)}
      />
      <IconButton variant="plain" icon="close" label="Close find" onPress={close} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  input: { flex: 1, minHeight: sizes.touchTarget, paddingLeft: spacing.lg, paddingRight: spacing.sm },
});
