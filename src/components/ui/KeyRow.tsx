import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface KeyRowItem {
  /** Shown on the key, or only read by screen readers when `icon` is set. */
  label: string;
  icon?: IconName;
  onPress: () => void;
}

/** Keys that a phone's keyboard hides. Pressing one leaves the keyboard open. */
export function KeyRow({ items }: { items: KeyRowItem[] }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      style={styles.row}
    >
      {items.map(({ label, icon, onPress }) => (
        <Touchable key={label} aria-label={label} onPress={onPress} style={styles.target}>
          <View style={styles.key}>
            {icon ? (
              <Icon name={icon} size={18} color="textPrimary" />
            ) : (
              <AppText variant="code" maxFontSizeMultiplier={1.4} style={styles.symbol}>
                {label}
              </AppText>
            )}
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.xs },
  target: { flexGrow: 1, minWidth: sizes.touchTarget, height: sizes.touchTarget, padding: 2 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control - 2,
    backgroundColor: colors.surfaceRaised,
  },
  symbol: { fontSize: 16 },
});
