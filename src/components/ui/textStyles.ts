import { StyleSheet } from 'react-native';

import { fonts } from '@/constants/theme';

// Ligatures would draw `->` and `--` as other glyphs, which misrepresents code and table rules.
const mono = { fontFamily: fonts.mono, fontVariant: ['no-contextual' as const, 'no-common-ligatures' as const] };
const monoBold = { ...mono, fontFamily: fonts.monoBold };

export const textStyles = StyleSheet.create({
  title: { ...mono, fontFamily: fonts.monoExtraBold, fontSize: 16, lineHeight: 22 },
  name: { ...monoBold, fontSize: 15, lineHeight: 20 },
  label: { ...monoBold, fontSize: 11, lineHeight: 15, letterSpacing: 1.2, textTransform: 'uppercase' },
  button: { ...monoBold, fontSize: 13, lineHeight: 18, letterSpacing: 1, textTransform: 'uppercase' },
  code: { ...mono, fontSize: 13, lineHeight: 19 },
  codeSmall: { ...mono, fontSize: 12, lineHeight: 18 },
  caption: { ...mono, fontSize: 11, lineHeight: 15 },
  body: { fontFamily: fonts.sans, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.sansSemiBold, fontSize: 15, lineHeight: 22 },
  secondary: { fontFamily: fonts.sans, fontSize: 13, lineHeight: 18 },
});

export type TextVariant = keyof typeof textStyles;
