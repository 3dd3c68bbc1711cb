import MarkdownIt, { type Token } from 'markdown-it';

import { renderCodeSample, renderPreformattedText } from './codeSamples';
import { escapeHtml, extractText, renderAlertStart } from './html';

/** Returns the `href` for a link target, or `null` to show the link's text only. */
export type LinkResolver = (target: string, linkText: string) => string | null;

interface MarkdownSection {
  /** The heading's anchor, formed as on GitHub and Microsoft Learn. */
  id: string;
  title: string;
  tokens: Token[];
}

const ALERT_MARKER_PATTERN = /^\[!(NOTE|TIP|IMPORTANT|WARNING|CAUTION)\]\s*/;

/** Images are disabled because a page loads nothing from the network. */
const markdown = new MarkdownIt({ html: true }).disable('image');

markdown.renderer.rules.html_inline = (tokens, index) => renderRawHtml(tokens[index]?.content ?? '');
markdown.renderer.rules.html_block = markdown.renderer.rules.html_inline;
markdown.renderer.rules.table_open = () => '<div class="table" tabindex="0"><table>';
markdown.renderer.rules.table_close = () => '</table></div>';
markdown.renderer.rules.fence = (tokens, index) => {
  const code = tokens[index]?.content.trimEnd() ?? '';
  const isPowerShell = /^(?:powershell|pwsh|ps1?)$/i.test(tokens[index]?.info.trim() ?? '');
  return isPowerShell ? renderCodeSample(code) : renderPreformattedText(code);
};
markdown.renderer.rules.code_block = markdown.renderer.rules.fence;
markdown.renderer.rules.blockquote_open = (tokens, index) => {
  const alertKind = tokens[index]?.info;
  return alertKind ? renderAlertStart(alertKind) : '<blockquote>';
};

export function parseMarkdown(source: string, resolveLink: LinkResolver): Token[] {
  const tokens = markdown.parse(source, {});
  const anchorCounts = new Map<string, number>();
  for (const [index, token] of tokens.entries()) {
    if (token.type === 'heading_open') token.attrSet('id', createAnchor(getHeadingText(tokens, index), anchorCounts));
    if (token.type === 'blockquote_open') token.info = removeAlertMarker(tokens[index + 2]);
    if (token.children) resolveLinks(token.children, resolveLink);
  }
  return tokens;
}

export function renderMarkdown(tokens: Token[]): string {
  return markdown.renderer.render(tokens, markdown.options, {});
}

/** `introduction` holds the tokens before the first heading whose tag is in `headingTags`. */
export function splitSections(
  tokens: Token[],
  headingTags: string[],
): { introduction: Token[]; sections: MarkdownSection[] } {
  const startIndexes = [...tokens.entries()]
    .filter(([, token]) => token.type === 'heading_open' && token.level === 0 && headingTags.includes(token.tag))
    .map(([index]) => index);
  const sections = startIndexes.map((startIndex, sectionIndex) => ({
    id: String(tokens[startIndex]?.attrGet('id')),
    title: getHeadingText(tokens, startIndex),
    // A heading is three tokens: open, inline and close.
    tokens: tokens.slice(startIndex + 3, startIndexes[sectionIndex + 1]),
  }));
  return { introduction: tokens.slice(0, startIndexes[0]), sections };
}

export function listLinks(tokens: Token[]): { text: string; href: string }[] {
  const children = tokens.flatMap((token) => token.children ?? []);
  const links: { text: string; href: string }[] = [];
  let openIndex = 0;
  for (const [index, { type, hidden }] of children.entries()) {
    if (type === 'link_open') openIndex = index;
    if (type !== 'link_close' || hidden) continue;
    const href = String(children[openIndex]?.attrGet('href'));
    links.push({ text: getInlineText(children.slice(openIndex + 1, index)), href });
  }
  return links;
}

function getInlineText(tokens: Token[]): string {
  return extractText(markdown.renderer.renderInline(tokens, markdown.options, {}));
}

function getHeadingText(tokens: Token[], headingIndex: number): string {
  return getInlineText(tokens[headingIndex + 1]?.children ?? []);
}

function createAnchor(title: string, anchorCounts: Map<string, number>): string {
  const words = title.toLowerCase().replace(/[^\p{L}\d _-]/gu, '');
  const anchor = words.replaceAll(' ', '-') || 'section';
  const previousCount = anchorCounts.get(anchor) ?? 0;
  anchorCounts.set(anchor, previousCount + 1);
  return previousCount === 0 ? anchor : `${anchor}-${previousCount}`;
}

/** Returns the alert's kind, or an empty string for an ordinary quotation. */
function removeAlertMarker(inlineToken: Token | undefined): string {
  const textToken = inlineToken?.children?.[0];
  const match = ALERT_MARKER_PATTERN.exec(textToken?.content ?? '');
  if (!textToken || !match?.[1]) return '';
  textToken.content = textToken.content.slice(match[0].length);
  return match[1];
}

function resolveLinks(tokens: Token[], resolveLink: LinkResolver): void {
  let isResolved = true;
  for (const [index, token] of tokens.entries()) {
    if (token.type === 'link_open') {
      const href = resolveLink(String(token.attrGet('href')), tokens[index + 1]?.content ?? '');
      isResolved = href !== null;
      token.attrs = [['href', href ?? '']];
    }
    if (token.type === 'link_open' || token.type === 'link_close') token.hidden = !isResolved;
  }
}

/** Drops comments, keeps anchors and a few tags that have no attributes, and shows everything else as text. */
function renderRawHtml(html: string): string {
  return escapeHtml(html.replace(/<!--[\s\S]*?(?:-->|$)|<\/a>/g, ''))
    .replace(/&lt;(\/?(?:kbd|sup|sub)|br) ?\/?&gt;/g, '<$1>')
    .replace(/&lt;a (?:id|name)=&quot;([\w-]+)&quot; ?&gt;/g, '<span id="$1"></span>');
}
