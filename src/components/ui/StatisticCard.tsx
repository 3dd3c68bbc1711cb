import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type ColorName } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const MAX_FONT_SCALE = 1.4;

interface StatisticCardProps {
  label: string;
  value: string | number;
  /** A line under the value, such as `of 16 GB`. */
  detail?: string;
  color: ColorName;
  onPress?: () => void;
}

/** A large number over a coloured base. Cards in one row share its width equally. */
export function StatisticCard({ label, value, detail, color, onPress }: StatisticCardProps): ReactElement {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${label}: ${value}${detail === undefined ? '' : `, ${detail}`}`}
      onPress={onPress}
      style={[styles.card, { borderBottomColor: colors[color] }]}
    >
      <AppText variant="label" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
      <AppText
        variant="title"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.value}
      >
        {value}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {detail}
        </AppText>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderBottomWidth: 3,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  value: { fontSize: 26, lineHeight: 34 },
});
