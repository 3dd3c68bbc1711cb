import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity, colors, radii, sizes, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'framed' | 'plain' | 'round' | 'filled';
  color?: ColorName;
  isDisabled?: boolean;
}

const DEFAULT_COLORS = { framed: 'accent', plain: 'textSecondary', round: 'accent', filled: 'onAccent' } as const;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'framed',
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={isDisabled} style={[styles.button, styles[variant]]}>
      <Icon name={icon} size={variant === 'plain' ? 20 : 22} color={color ?? DEFAULT_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  framed: { borderWidth: 1, borderColor: applyOpacity(colors.accent, 0.22), backgroundColor: colors.background },
  plain: {},
  round: {
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: applyOpacity(colors.accent, 0.12),
  },
  filled: { backgroundColor: colors.accent },
});
