import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '@/constants/theme';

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
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <IconTile icon={icon} color={color} size={80} />
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" style={styles.message}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
  title: { marginTop: spacing.md, textAlign: 'center' },
  message: { maxWidth: 320, textAlign: 'center' },
  actions: { maxWidth: '100%', gap: spacing.sm, marginTop: spacing.sm },
});
