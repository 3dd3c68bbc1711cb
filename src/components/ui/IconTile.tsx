import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export function IconTile({ icon, color = 'accent', size = 44 }: IconTileProps): ReactElement {
  const shape = { width: size, height: size, borderRadius: size / 4.4 };
  const tint = { backgroundColor: applyOpacity(colors[color], 0.12), borderColor: applyOpacity(colors[color], 0.28) };
  return (
    <View style={[styles.tile, shape, tint]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
