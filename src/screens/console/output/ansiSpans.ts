import Anser from 'anser';
import type { TextStyle } from 'react-native';

import { applyOpacity, colors, fonts, syntaxColors } from '@/constants/theme';
import type { OutputLine } from '@/stores/sessions/SessionOutput';
import { expandTabs } from '@/stores/sessions/terminalText';

interface StyledSpan {
  text: string;
  style?: TextStyle;
}

/** The sixteen named colours map to the theme, because a terminal's dark blue and black are unreadable on it. */
const NAMED_COLORS: Partial<Record<string, string>> = {
  black: colors.textMuted,
  red: colors.error,
  green: syntaxColors.variable,
  yellow: colors.warning,
  blue: colors.accent,
  magenta: syntaxColors.keyword,
  cyan: syntaxColors.string,
  white: colors.textPrimary,
};

const BACKGROUND_OPACITY = 0.25;
const MATCH_STYLE: TextStyle = { color: colors.onAccent, backgroundColor: colors.warning };

/** Splits a row by its ANSI styles, with tabs expanded. A row that contains `findTerm` shows its matches instead. */
export function createLineSpans({ text, styledText }: OutputLine, findTerm: string): StyledSpan[] {
  const matchSpans = findTerm === '' ? [] : splitAtMatches(text, findTerm);
  const spans = matchSpans.length > 1 ? matchSpans : styledText ? parseStyles(styledText) : [{ text }];
  let column = 0;
  return spans.map((span) => {
    const expandedText = expandTabs(span.text, column);
    column += expandedText.length;
    return { ...span, text: expandedText };
  });
}

export function createFindPattern(findTerm: string): RegExp {
  return new RegExp(`(${findTerm.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')})`, 'i');
}

export function splitAtMatches(text: string, findTerm: string): StyledSpan[] {
  const parts = text.split(createFindPattern(findTerm));
  return parts.map((part, index) => ({ text: part, style: index % 2 === 1 ? MATCH_STYLE : undefined }));
}

function parseStyles(styledText: string): StyledSpan[] {
  const classEntries = Anser.ansiToJson(styledText, { use_classes: true, remove_empty: true });
  const rgbEntries = Anser.ansiToJson(styledText, { remove_empty: true });
  return classEntries.map(({ content, fg, bg, decorations }, index) => {
    const color = resolveColor(fg, rgbEntries[index]?.fg);
    const backgroundColor = resolveColor(bg, rgbEntries[index]?.bg);
    const style: TextStyle = {
      // A tint keeps the contrast of the text, whatever pair of colours the server chose.
      ...(backgroundColor
        ? { backgroundColor: applyOpacity(backgroundColor, BACKGROUND_OPACITY), color: colors.textPrimary }
        : color && { color }),
      ...(decorations.includes('bold') && { fontFamily: fonts.monoBold }),
      ...(decorations.includes('underline') && { textDecorationLine: 'underline' }),
    };
    return { text: content, style };
  });
}

/** `className` is such as `ansi-bright-red`, and `rgb` such as `255, 85, 85`. Returns `#RRGGBB`. */
function resolveColor(className: string | null, rgb: string | undefined): string | undefined {
  if (!className || !rgb) return undefined;
  const channels = rgb.split(',').map((channel) => Number(channel).toString(16).padStart(2, '0'));
  return NAMED_COLORS[className.replace(/^ansi-(bright-)?/, '')] ?? `#${channels.join('')}`;
}
