import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, type ColorName } from '@/constants/theme';

import { AppText } from './AppText';

interface TagChipProps {
  label: string;
  color?: ColorName;
  preservesCase?: boolean;
}

export function TagChip({ label, color = 'accent', preservesCase }: TagChipProps): ReactElement {
  const tint = { backgroundColor: applyOpacity(colors[color], 0.1), borderColor: applyOpacity(colors[color], 0.4) };
  return (
    <View style={[styles.chip, tint]}>
      <AppText variant="label" color={color} numberOfLines={1} style={[styles.label, preservesCase && styles.verbatim]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', paddingHorizontal: 6, paddingVertical: 1, borderRadius: radii.chip, borderWidth: 1 },
  label: { letterSpacing: 0.3 },
  verbatim: { textTransform: 'none' },
});
