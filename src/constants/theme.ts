export const colors = {
  background: '#07090F',
  surface: '#0F131C',
  surfaceRaised: '#161C29',
  border: '#232B3F',
  accent: '#4F93FF',
  onAccent: '#04101F',
  textPrimary: '#E4E9F4',
  textSecondary: '#A3ADC2',
  textMuted: '#828CA3',
  success: '#35E39C',
  warning: '#FFC24B',
  error: '#FF7070',
  violet: '#C5A9FF',
} as const;

export type ColorName = keyof typeof colors;

export const syntaxColors = {
  keyword: '#F590D2',
  command: '#FFD866',
  variable: '#5FE3B9',
  string: '#8CCBFF',
  number: colors.violet,
  type: colors.violet,
  parameter: colors.textSecondary,
  operator: colors.textSecondary,
  comment: colors.textMuted,
} as const;

export const fonts = {
  mono: 'JetBrainsMono_400Regular',
  monoBold: 'JetBrainsMono_700Bold',
  monoExtraBold: 'JetBrainsMono_800ExtraBold',
  sans: 'Inter_400Regular',
  sansSemiBold: 'Inter_600SemiBold',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radii = { sheet: 20, card: 12, control: 10, chip: 5 } as const;
export const sizes = { touchTarget: 44, button: 48, tabBar: 60, maxContentWidth: 720 } as const;
export const MOTION_DURATION_MS = 200;

/** Appends an alpha channel to a `#RRGGBB` colour. `opacity` is between 0 and 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
