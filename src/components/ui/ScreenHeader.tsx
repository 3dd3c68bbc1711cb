import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity, colors, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const MAX_HEADER_FONT_SCALE = 1.4;

interface ScreenHeaderProps {
  title: string;
  /** For a name that the user typed or a cmdlet's name. */
  preservesCase?: boolean;
  /** The status line. A string gets the standard style. */
  subtitle?: ReactNode;
  /** Shows a back button where `leading` is absent. */
  onBack?: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  preservesCase,
  subtitle,
  onBack,
  leading,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View style={styles.row}>
        <View style={styles.slot}>
          {leading ?? (onBack && <IconButton icon="chevron-left" label="Back" onPress={onBack} />)}
        </View>
        <View style={styles.center}>
          <View style={styles.line}>
            <AppText aria-hidden variant="title" color="accent" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
              {'>'}
            </AppText>
            <AppText
              role="heading"
              variant="title"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              style={[styles.text, !preservesCase && styles.capitals]}
            >
              {title}
            </AppText>
          </View>
          {typeof subtitle === 'string' ? (
            <AppText
              variant="caption"
              color="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              style={styles.text}
            >
              {subtitle}
            </AppText>
          ) : (
            subtitle && <View style={styles.line}>{subtitle}</View>
          )}
        </View>
        <View style={styles.slot}>{trailing}</View>
        <View style={[styles.bracket, styles.leftBracket]} />
        <View style={[styles.bracket, styles.rightBracket]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    backgroundColor: colors.surface,
    borderBottomWidth: 2,
    borderBottomColor: applyOpacity(colors.accent, 0.28),
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  slot: { flexDirection: 'row', gap: spacing.xs, minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  center: { flex: 1, alignItems: 'center', gap: 2 },
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1, maxWidth: '100%' },
  capitals: { textTransform: 'uppercase', letterSpacing: 2 },
  bracket: {
    position: 'absolute',
    bottom: 3,
    width: 10,
    height: 10,
    borderBottomWidth: 1,
    borderColor: applyOpacity(colors.accent, 0.5),
    pointerEvents: 'none',
  },
  leftBracket: { left: 5, borderLeftWidth: 1 },
  rightBracket: { right: 5, borderRightWidth: 1 },
});
