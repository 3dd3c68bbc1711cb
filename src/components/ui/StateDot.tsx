import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, type ColorName } from '@/constants/theme';

/** Hollow without a `color`. Always accompany it with text that names the state. */
export function StateDot({ color }: { color?: ColorName }): ReactElement {
  const fill = color && { backgroundColor: colors[color], boxShadow: `0 0 6px ${applyOpacity(colors[color], 0.7)}` };
  return <View style={[styles.dot, fill ?? styles.hollow]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
  hollow: { borderWidth: 1, borderColor: colors.textMuted },
});
