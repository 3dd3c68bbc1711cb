import { applyOpacity, colors, fonts, radii, sizes, spacing, syntaxColors } from '@/constants/theme';

// Paths from Material Design Icons (Apache-2.0), the set that the rest of the app uses.
const COPY_ICON_PATH =
  'M19,21H8V7H19M19,5H8A2,2 0 0,0 6,7V21A2,2 0 0,0 8,23H19A2,2 0 0,0 21,21V7A2,2 0 0,0 19,5M16,1H4A2,2 0 0,0 2,3V17H4V3H16V1Z';
const CONSOLE_ICON_PATH =
  'M20,19V7H4V19H20M20,3A2,2 0 0,1 22,5V19A2,2 0 0,1 20,21H4A2,2 0 0,1 2,19V5C2,3.89 2.9,3 4,3H20M13,17V15H18V17H13M9.58,13L5.57,9H8.4L11.7,12.3C12.09,12.69 12.09,13.33 11.7,13.72L8.42,17H5.59L9.58,13Z';

export const ROOT_FONT_SIZE = 16;

const MONO = `${fonts.mono}, ui-monospace, monospace`;
const BORDER = `1px solid ${colors.border}`;
const CARD = `background: ${colors.surface}; border: ${BORDER}; border-radius: ${radii.card}px`;
const LABEL = `font: 700 ${toRem(11)}/1.4 ${MONO}`;
const TARGET = `${sizes.touchTarget}px`;

/** Text is sized in `rem`, so that it follows the phone's text size. */
function toRem(points: number): string {
  return `${points / ROOT_FONT_SIZE}rem`;
}

function createIconBackground(iconPath: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path fill="${colors.accent}" d="${iconPath}"/></svg>`;
  return `url("data:image/svg+xml,${encodeURIComponent(svg)}") center / 19px no-repeat`;
}

function createTint(color: string): string {
  return `color: ${color}; background: ${applyOpacity(color, 0.1)}; border-color: ${applyOpacity(color, 0.4)}`;
}

export const PAGE_STYLES = `
* { box-sizing: border-box; font-variant-ligatures: none !important; -webkit-tap-highlight-color: ${applyOpacity(colors.accent, 0.2)} }
html { background: ${colors.background}; color-scheme: dark; -webkit-text-size-adjust: 100%; scroll-padding-top: 56px }
body {
  max-width: ${sizes.maxContentWidth}px; margin: 0 auto; padding: ${spacing.lg}px ${spacing.lg}px ${spacing.xl}px;
  color: ${colors.textSecondary}; font: ${toRem(15)}/1.5 ${fonts.sans}, system-ui, sans-serif;
  overflow-wrap: break-word;
}
h1, h3, h4, h5, h6, strong, b, th { color: ${colors.textPrimary}; font-weight: 600 }
h1 { margin: 0 0 ${spacing.sm}px; font-size: ${toRem(17)}; font-weight: 400; line-height: 1.4 }
h2 {
  display: flex; align-items: center; gap: ${spacing.sm}px; margin: 0 0 ${spacing.md}px;
  color: ${colors.textMuted}; ${LABEL}; letter-spacing: 2px; text-transform: uppercase;
}
h2::before { content: ''; flex: none; width: 6px; height: 6px; border-radius: 3px; background: ${colors.accent} }
h2::after { content: ''; flex: 1; height: 1px; background: ${colors.border} }
h3, h4, h5, h6 { margin: 20px 0 ${spacing.sm}px; font-size: ${toRem(15)} }
h4, h5, h6 { font-size: ${toRem(14)} }
h2 + h3 { margin-top: 0 }
/* Skips the layout of sections that are off screen. Without scroll anchoring, their estimated heights would make the page jump. */
@supports (overflow-anchor: auto) { section { content-visibility: auto; contain-intrinsic-size: auto 1200px } }
section { margin-top: ${spacing.lg}px }
p, ul, ol, pre, blockquote, .table, .syntax, .runnable { margin: 0 0 ${spacing.md}px }
ul, ol { padding-left: ${spacing.xl}px }
li { margin-bottom: ${spacing.xs}px }
li::marker { color: ${colors.textMuted} }
hr { border: 0; border-top: ${BORDER} }
a { color: ${colors.accent}; text-decoration-color: ${applyOpacity(colors.accent, 0.45)}; text-underline-offset: 3px }
a code, a strong { color: inherit }
i { font-style: normal }
code, kbd { padding: 1px 4px; border-radius: ${radii.chip}px; background: ${colors.surfaceRaised}; color: ${colors.textPrimary}; font: ${toRem(13)} ${MONO} }
kbd { border: ${BORDER} }
pre, .syntax { padding: ${spacing.md}px; ${CARD}; font: ${toRem(12)}/1.6 ${MONO} }
pre { overflow-x: auto; background: none; tab-size: 4 }
footer { margin-top: ${spacing.xl}px; padding-top: ${spacing.md}px; border-top: ${BORDER}; color: ${colors.textMuted}; font-size: ${toRem(12)} }
.indented { margin-left: ${spacing.lg}px }
.count { order: 1; padding: 0 ${spacing.sm}px; border-radius: ${radii.control}px; background: ${colors.surfaceRaised}; color: ${colors.textSecondary}; font-weight: 400; letter-spacing: 0 }
.label { margin-bottom: ${spacing.xs}px; color: ${colors.textMuted}; ${LABEL} }

.tags, .related { display: flex; flex-wrap: wrap; gap: ${spacing.sm}px }
.tag { padding: 1px 6px; border: 1px solid; border-radius: ${radii.chip}px; ${LABEL}; ${createTint(colors.textSecondary)} }
.tag.kind { text-transform: uppercase; ${createTint(colors.accent)} }
.tag.custom { ${createTint(colors.warning)} }
.related a {
  display: flex; align-items: center; min-height: ${TARGET}; padding: ${spacing.xs}px ${spacing.md}px; ${CARD};
  font: ${toRem(13)}/1.4 ${MONO}; text-decoration: none; overflow-wrap: anywhere;
}
.related a[href^='web:']::after { content: '↗\\FE0E'; margin-left: ${spacing.sm}px }

nav {
  position: sticky; top: 0; z-index: 1; display: flex; overflow-x: auto; scrollbar-width: none;
  margin: ${spacing.xs}px -${spacing.lg}px 0; padding: 0 ${spacing.xs}px;
  background: ${colors.background}; border-bottom: ${BORDER};
}
nav a { flex: none; padding: 0 ${spacing.md}px; font: ${toRem(12)}/${TARGET} ${MONO}; text-decoration: none }

.syntax, .sample { color: ${colors.textPrimary} }
.syntax p { margin: 0; padding-left: 2ch; text-indent: -2ch }
.syntax span { display: inline-block; max-width: 100%; text-indent: 0 }
.runnable { display: flex; flex-wrap: wrap; align-items: center; justify-content: flex-end; ${CARD} }
.sample { flex: 1 1 auto; max-width: 100%; margin: 0; border: 0; white-space: pre-wrap }
.sample .command, .sample .parameter, .sample .operator, td code { white-space: nowrap }
.actions { display: flex }
.actions a { width: ${TARGET}; height: ${TARGET} }
.copy { background: ${createIconBackground(COPY_ICON_PATH)} }
.console { background: ${createIconBackground(CONSOLE_ICON_PATH)} }
${Object.entries(syntaxColors)
  .map(([kind, color]) => `i.${kind} { color: ${color} }`)
  .join('\n')}

summary { min-height: ${TARGET}; list-style: none; cursor: pointer }
summary::-webkit-details-marker { display: none }
.more { margin-top: -${spacing.md}px }
.more summary { display: flex; align-items: center; gap: ${spacing.md}px; color: ${colors.accent}; font: ${toRem(12)} ${MONO} }
.more summary::after, .parameters summary::after {
  content: ''; width: 7px; height: 7px; border: solid; border-width: 0 1.5px 1.5px 0; transform: translateY(-2px) rotate(45deg);
}
details[open] > summary::after { transform: translateY(2px) rotate(225deg) }
.parameters { margin-bottom: ${spacing.md}px; padding: 0 ${spacing.md}px; ${CARD}; font-size: ${toRem(14)} }
.parameters details + details { border-top: ${BORDER} }
.parameters summary { position: relative; display: flex; flex-wrap: wrap; justify-content: space-between; gap: 2px ${spacing.md}px; padding: ${spacing.md}px 20px ${spacing.md}px 0; overflow-wrap: anywhere }
.parameters summary::after { position: absolute; top: 18px; right: 2px; color: ${colors.textMuted} }
.parameters summary b, .parameters summary i { font: 700 ${toRem(13)}/1.5 ${MONO} }
.parameters summary i { font-size: ${toRem(12)} }
.parameters small { flex-basis: 100%; font-size: ${toRem(13)}; line-height: 1.4 }
.parameters [open] small { display: none }
dl { display: grid; grid-template-columns: auto 1fr; gap: ${spacing.xs}px ${spacing.lg}px; margin: 0 0 ${spacing.md}px; font: ${toRem(12)}/1.5 ${MONO} }
dt { color: ${colors.textMuted} }
dd { margin: 0; color: ${colors.textPrimary}; overflow-wrap: anywhere }

blockquote { padding: ${spacing.md}px; ${CARD}; border-left: 4px solid ${colors.accent}; font-size: ${toRem(14)} }
blockquote > :last-child { margin-bottom: 0 }
blockquote .label { color: ${colors.accent}; letter-spacing: 1.2px }
.important, .warning, .caution { border-left-color: ${colors.warning} }
.important .label, .warning .label, .caution .label { color: ${colors.warning} }
.table { overflow-x: auto; ${CARD} }
table { min-width: 100%; border-collapse: collapse; font-size: ${toRem(13)} }
th, td { min-width: 88px; padding: ${spacing.sm}px ${spacing.md}px; text-align: left; vertical-align: top }
td { border-top: ${BORDER} }
td:last-child { min-width: 160px }
`;
