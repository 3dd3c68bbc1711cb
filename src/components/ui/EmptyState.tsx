import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing, type ColorName } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message?: string;
  /** The next step, usually a Button. */
  children?: ReactNode;
}

export function EmptyState({ icon, color, title, message, children }: EmptyStateProps): ReactElement {
  // In a short window the icon would push the message and the action out of view.
  const isShortWindow = useIsShortWindow();
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[styles.content, isShortWindow && styles.shortContent]}
      keyboardShouldPersistTaps="handled"
    >
      {!isShortWindow && <IconTile icon={icon} color={color} size={80} />}
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" style={[styles.message, isShortWindow && styles.wideMessage]}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
  shortContent: { gap: spacing.sm, paddingTop: 0, paddingBottom: spacing.sm },
  title: { marginTop: spacing.md, textAlign: 'center' },
  message: { maxWidth: 320, textAlign: 'center' },
  wideMessage: { maxWidth: sizes.maxContentWidth },
  actions: { maxWidth: '100%', gap: spacing.sm, marginTop: spacing.sm },
});
