import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';

import { applyOpacity, colors, fonts, radii, sizes, spacing, syntaxColors } from '@/constants/theme';

export interface EditorAppearance {
  fontSize: number;
  isWrapped: boolean;
}

const FONT_FAMILY = `${fonts.mono}, monospace`;
const ACTIVE_LINE_COLOR = applyOpacity(colors.accent, 0.08);
const VISIBLE_COMPLETION_COUNT = 3.5;

const tokenStyles = Object.fromEntries(
  Object.entries(syntaxColors).map(([kind, color]) => [`.token-${kind}, .completion-${kind}`, { color }]),
);

export const editorTheme = EditorView.theme(
  {
    ...tokenStyles,
    '&': { height: '100%', color: colors.textPrimary, backgroundColor: colors.background },
    '&.cm-focused': { outline: 'none' },
    '.cm-scroller': { fontFamily: FONT_FAMILY, fontVariantLigatures: 'none', lineHeight: '1.65' },
    '.cm-content': { padding: `${spacing.sm}px 0`, caretColor: colors.accent },
    '.cm-line': { padding: `0 ${spacing.md}px 0 ${spacing.xs}px` },
    '.cm-content ::selection': { backgroundColor: applyOpacity(colors.accent, 0.35) },
    '.cm-placeholder': { color: colors.textMuted },
    '.cm-gutters': { border: 'none', color: colors.textMuted, backgroundColor: colors.background },
    '.cm-lineNumbers .cm-gutterElement': { minWidth: '32px', padding: `0 ${spacing.sm}px` },
    '.cm-activeLine': { backgroundColor: ACTIVE_LINE_COLOR },
    '.cm-activeLineGutter': { color: colors.accent, backgroundColor: ACTIVE_LINE_COLOR },
    '.cm-line.cm-errorLine': {
      backgroundColor: applyOpacity(colors.error, 0.14),
      boxShadow: `inset 2px 0 ${colors.error}`,
    },
    '.cm-matchingBracket': { outline: `1px solid ${colors.accent}`, borderRadius: '2px' },
    '.cm-searchMatch': { backgroundColor: applyOpacity(colors.warning, 0.2) },
    '.cm-searchMatch.cm-searchMatch-selected': {
      backgroundColor: applyOpacity(colors.warning, 0.3),
      outline: `1px solid ${colors.warning}`,
    },
    // Hiding the empty search panel would break the scroll margin that CodeMirror computes from its position.
    '.cm-panels.cm-panels-bottom': { border: 'none' },
    '.cm-tooltip.cm-tooltip-autocomplete': {
      overflow: 'hidden',
      border: `1px solid ${colors.border}`,
      borderRadius: `${radii.control}px`,
      backgroundColor: colors.surfaceRaised,
    },
    '.cm-tooltip.cm-tooltip-autocomplete > ul': {
      maxHeight: `${sizes.touchTarget * VISIBLE_COMPLETION_COUNT}px`,
      fontFamily: FONT_FAMILY,
      fontSize: '13px',
    },
    '.cm-tooltip.cm-tooltip-autocomplete > ul > li': {
      padding: `0 ${spacing.md}px`,
      lineHeight: `${sizes.touchTarget}px`,
    },
    '.cm-tooltip.cm-tooltip-autocomplete > ul > li[aria-selected]': {
      backgroundColor: applyOpacity(colors.accent, 0.2),
    },
    '.cm-completionMatchedText': { color: colors.textPrimary, textDecoration: 'none' },
    '.cm-completionDetail': { marginLeft: `${spacing.md}px`, color: syntaxColors.type, fontStyle: 'normal' },
  },
  { dark: true },
);

export function createAppearance({ fontSize, isWrapped }: EditorAppearance): Extension {
  return [
    EditorView.editorAttributes.of({ style: `font-size: ${fontSize}px` }),
    isWrapped ? EditorView.lineWrapping : [],
  ];
}
