import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type ColorName } from '@/constants/theme';

const EDGE_WIDTH = 3;
const PADDING = 10;

/** The part of a row's width that its text cannot use. */
export const BLOCK_INSET_WIDTH = 2 * (spacing.md + PADDING) + EDGE_WIDTH;

interface BlockFrameProps {
  part: 'top' | 'middle' | 'bottom';
  /** Absent for a row outside any block. */
  edgeColor: ColorName | undefined;
  children: ReactNode;
}

/** One row's slice of a command's card. */
export function BlockFrame({ part, edgeColor, children }: BlockFrameProps): ReactElement {
  const card = edgeColor && { backgroundColor: colors.surface, borderLeftColor: colors[edgeColor] };
  return <View style={[styles.frame, styles[part], card]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: {
    marginHorizontal: spacing.md,
    paddingHorizontal: PADDING,
    borderLeftWidth: EDGE_WIDTH,
    borderLeftColor: colors.background,
  },
  top: {
    marginTop: spacing.sm,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
  },
  middle: {},
  bottom: { paddingRight: 0, borderBottomLeftRadius: radii.control, borderBottomRightRadius: radii.control },
});
