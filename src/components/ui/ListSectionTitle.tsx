import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';

interface ListSectionTitleProps {
  title: string;
  count?: number;
}

export function ListSectionTitle({ title, count }: ListSectionTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.dot} />
      <AppText role="heading" variant="label" color="textMuted" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.rule} />
      {count !== undefined && (
        <View style={styles.count}>
          <AppText variant="caption" color="textSecondary">
            {count}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 32 },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.accent },
  title: { flexShrink: 1, letterSpacing: 2 },
  rule: { flexGrow: 1, height: 1, backgroundColor: colors.border },
  count: { paddingHorizontal: spacing.sm, borderRadius: radii.control, backgroundColor: colors.surfaceRaised },
});
