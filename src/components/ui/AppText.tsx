import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, type ColorName } from '@/constants/theme';

import { textStyles, type TextVariant } from './textStyles';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'textPrimary', style, ...props }: AppTextProps): ReactElement {
  return <Text maxFontSizeMultiplier={2} {...props} style={[textStyles[variant], colorStyles[color], style]} />;
}

/** A range inside an AppText or an AppTextInput, which inherits the font and the colour. */
export function TextSpan(props: TextProps): ReactElement {
  return <Text {...props} />;
}

const colorStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
