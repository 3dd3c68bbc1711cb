import { decodeHTMLStrict } from 'entities/decode';

const CDATA_SECTION = /<!\[CDATA\[([^]*?)(?:\]\]>|$)/;
const BLOCK_TAG = /<\/?(?:p|br|div|h[1-6]|ul|ol|li|blockquote|pre|hr|table|tr|figure|figcaption)(?=[\s/>])[^<>]*>/gi;
const INLINE_TAG =
  /<\/?(?:a|abbr|b|code|del|em|font|i|img|ins|kbd|mark|s|small|span|strong|sub|sup|tbody|td|th|thead|u)(?=[\s/>])[^<>]*>|<!--[^<>]*-->/gi;

/** Resolves the CDATA sections and character references in the source text of an XML element. */
export function decodeXmlText(xmlSource: string): string {
  // `split` puts the captured CDATA content at the odd indexes.
  const parts = xmlSource.split(CDATA_SECTION);
  return parts.map((part, index) => (index % 2 === 1 ? part : decodeHTMLStrict(part))).join('');
}

/** Removes formatting tags only. Anything else, such as `List<string>` or `<script>`, stays as visible text. */
export function convertHtmlToText(html: string): string {
  const lines = html.replace(/\s+/g, ' ').replace(INLINE_TAG, '').split(BLOCK_TAG);
  return lines
    .map((line) => decodeHTMLStrict(line).trim())
    .filter((line) => line !== '')
    .join('\n');
}
