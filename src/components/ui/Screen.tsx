import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/constants/theme';

interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
  /** A bar that stays above the keyboard, usually a ButtonRow. */
  footer?: ReactNode;
  /** For code and tables. Other content is limited to a readable width on a tablet. */
  isFullWidth?: boolean;
}

/** The frame of every screen. It keeps its content clear of the safe areas and the keyboard. */
export function Screen({ header, children, footer, isFullWidth }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const column = [styles.column, !isFullWidth && styles.readableWidth];

  return (
    // The keyboard covers the bottom inset, so the negative offset removes that inset while it is open.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.screen}>
      {header}
      <View style={[styles.fill, sideInsets, !footer && { paddingBottom: bottomInset }]}>
        <View style={[styles.fill, column]}>{children}</View>
      </View>
      {footer && (
        <View style={[styles.footer, sideInsets, { paddingBottom: bottomInset }]}>
          <View style={[column, !isFullWidth && styles.footerPadding]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  readableWidth: { maxWidth: sizes.maxContentWidth },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  footerPadding: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
