import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fonts, sizes, spacing, type ColorName } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ToolbarItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

interface ToolbarProps {
  items: ToolbarItem[];
  /** Icons only, for a row that is shared while the keyboard is open. */
  isCompact?: boolean;
}

export function Toolbar({ items, isCompact }: ToolbarProps): ReactElement {
  return (
    <View role="toolbar" style={styles.toolbar}>
      {items.map(({ label, icon, onPress, color = 'textSecondary', isDisabled }) => (
        <Touchable
          key={label}
          aria-label={label}
          disabled={isDisabled}
          onPress={onPress}
          style={[styles.item, !isCompact && styles.labelledItem]}
        >
          <Icon name={icon} color={color} />
          {!isCompact && (
            <AppText variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.label}>
              {label}
            </AppText>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
  item: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  labelledItem: { flexGrow: 1, gap: 2, paddingVertical: 6, paddingHorizontal: spacing.xs },
  label: { fontFamily: fonts.monoBold },
});
