import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Panel } from './Panel';

/** Skeleton cards that stand for a list while it loads. */
export function LoadingPlaceholder({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Panel key={index} style={[styles.card, { opacity: 1 - index / (rowCount + 1) }]}>
          <View style={[styles.line, styles.titleLine]} />
          <View style={styles.line} />
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  card: { gap: spacing.md, paddingVertical: spacing.lg },
  line: { width: '75%', height: 10, borderRadius: radii.chip, backgroundColor: colors.border },
  titleLine: { width: '45%', height: 14 },
});
