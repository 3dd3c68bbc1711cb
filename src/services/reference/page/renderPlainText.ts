import { isCodeLine, renderCodeSample, renderPreformattedText } from './codeSamples';
import { escapeHtml, renderAlertStart } from './html';
import { renderLink } from './pageLinks';

/** A line of at least this length is taken to have been wrapped by its author. */
const WRAPPED_LINE_LENGTH = 55;

const FENCE_PATTERN = /^\s*(?:```|~~~)+(\w*)$/;
const LIST_MARKER_PATTERN = /^\s*(?:--?|\*) /;
const COLUMNS_PATTERN = /^\s*\||\S {3,}\S/;
const LABEL_PATTERN = /^\s*(?:[A-Z][\w ]{1,24}:|\d+\.) /;
const ALERT_PATTERN = /^> \[!([A-Z]+)\]/;
const INLINE_PATTERN =
  /`([^`\n]{1,300})`|\*\*(\w[^*\n]{0,200})\*\*|(https?:\/\/[^\s<>"'()[\]]*[\w/=])| \([\w./-]{1,200}\.md\)/g;

/**
 * Renders the text of MAML and about files. Markdown is not applied, because it would consume the backslashes,
 * asterisks and underscores of paths and wildcards. Only the conventions that such files use are recognised.
 */
export function renderPlainText(text: string): string {
  const blocks = splitBlocks(text);
  const bodyIndentation = getIndentation(blocks[0]?.[0] ?? '');
  return blocks
    .map((lines, index) => renderBlock(lines, bodyIndentation, index === blocks.length - 1))
    .join('')
    .replaceAll('</ul><ul>', '');
}

/** Removes the indentation that all non-blank lines share. */
export function removeIndentation(lines: string[]): string[] {
  const width = lines.reduce((least, line) => (line.trim() ? Math.min(least, getIndentation(line)) : least), Infinity);
  return lines.map((line) => line.slice(width));
}

function getIndentation(line: string): number {
  return line.length - line.trimStart().length;
}

/** Splits at blank lines. A fenced block keeps its opening fence and its blank lines. */
function splitBlocks(text: string): string[][] {
  let block: string[] = [];
  const blocks = [block];
  let isFenced = false;
  for (const rawLine of text.replaceAll('\t', '    ').split('\n')) {
    const line = rawLine.trimEnd();
    const isFence = FENCE_PATTERN.test(line);
    if (isFence) isFenced = !isFenced;
    if (isFence || (line === '' && !isFenced)) {
      block = isFenced ? [line] : [];
      blocks.push(block);
    } else {
      block.push(line);
    }
  }
  return blocks.filter((lines) => lines.length > 0);
}

function renderBlock(lines: string[], bodyIndentation: number, isLastBlock: boolean): string {
  const [firstLine = '', secondLine] = lines;
  const language = FENCE_PATTERN.exec(firstLine)?.[1];
  if (language !== undefined) {
    const code = removeIndentation(lines.slice(1)).join('\n');
    return /^(?:powershell|pwsh|ps1?|)$/i.test(language) ? renderCodeSample(code) : renderPreformattedText(code);
  }
  const alertKind = ALERT_PATTERN.exec(firstLine)?.[1];
  if (alertKind) {
    const text = lines.join(' ').replace(ALERT_PATTERN, '').replaceAll(' > ', ' ');
    return `${renderAlertStart(alertKind)}<p>${renderInline(text.trim())}</p></blockquote>`;
  }
  const isUnderlined = lines.length === 2 && /^\s*[-=]{3,}$/.test(secondLine ?? '');
  if (isUnderlined || (lines.length === 1 && !isLastBlock && isUpperCaseHeading(firstLine))) {
    return `<h3>${escapeHtml(firstLine.trim())}</h3>`;
  }
  if (isCodeLine(firstLine) && !LIST_MARKER_PATTERN.test(firstLine) && !firstLine.trimStart().startsWith('|')) {
    return renderCodeSample(removeIndentation(lines).join('\n'));
  }
  if (lines.filter((line) => COLUMNS_PATTERN.test(line)).length * 2 > lines.length) {
    return renderPreformattedText(removeIndentation(lines).join('\n'));
  }
  return renderProse(lines, bodyIndentation);
}

export function isUpperCaseHeading(line: string): boolean {
  const isUpperCase = line === line.toUpperCase() && line !== line.toLowerCase();
  return isUpperCase && /^\s*\p{L}[\p{L}\d &,/()'-]{2,60}:?$/u.test(line);
}

function renderProse(lines: string[], bodyIndentation: number): string {
  const paragraphs: { isListItem: boolean; indentation: number; text: string }[] = [];
  for (const [index, line] of lines.entries()) {
    const paragraph = paragraphs.at(-1);
    const isListItem = LIST_MARKER_PATTERN.test(line);
    const indentation = getIndentation(line);
    if (!paragraph || isListItem || (!paragraph.isListItem && indentation !== paragraph.indentation)) {
      paragraphs.push({ isListItem, indentation, text: line.replace(LIST_MARKER_PATTERN, '').trim() });
    } else {
      const isWrapped = (lines[index - 1] ?? '').length >= WRAPPED_LINE_LENGTH && !LABEL_PATTERN.test(line);
      paragraph.text += (isWrapped ? ' ' : '\n') + line.trim();
    }
  }
  return paragraphs
    .map(({ isListItem, indentation, text }) => {
      const html = renderInline(text).replaceAll('\n', '<br>');
      if (isListItem) return `<ul><li>${html}</li></ul>`;
      return indentation > bodyIndentation ? `<p class="indented">${html}</p>` : `<p>${html}</p>`;
    })
    .join('');
}

function renderInline(text: string): string {
  let html = '';
  let offset = 0;
  for (const match of text.matchAll(INLINE_PATTERN)) {
    // A match without a group is the relative path that PlatyPS leaves after a link's text, and is dropped.
    const [matchedText, code, boldText, url] = match;
    html += escapeHtml(text.slice(offset, match.index));
    if (code) html += `<code>${escapeHtml(code)}</code>`;
    if (boldText) html += `<strong>${escapeHtml(boldText)}</strong>`;
    if (url) html += renderLink(url, escapeHtml(url));
    offset = match.index + matchedText.length;
  }
  return html + escapeHtml(text.slice(offset));
}
