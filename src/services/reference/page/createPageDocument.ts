import { escapeHtml } from './html';
import { PAGE_STYLES, ROOT_FONT_SIZE } from './pageStyles';

/** A second defence after escaping: markup in a bundle can still run no script and load nothing. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:; base-uri 'none'; form-action 'none'";

export interface PageFont {
  family: string;
  weight: number;
  /** The content of a WOFF2 file. */
  base64: string;
}

interface PageDocumentOptions {
  title: string;
  bodyHtml: string;
  fonts: PageFont[];
  /** The phone's text size, where 1 is the default. */
  fontScale: number;
}

export function createPageDocument({ title, bodyHtml, fonts, fontScale }: PageDocumentOptions): string {
  const fontFaces = fonts.map(
    ({ family, weight, base64 }) =>
      `@font-face { font-family: ${family}; font-weight: ${weight}; src: url("data:font/woff2;base64,${base64}") }`,
  );
  return (
    '<!doctype html><html lang="en"><head><meta charset="utf-8">' +
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">` +
    '<meta name="viewport" content="width=device-width, initial-scale=1">' +
    `<title>${escapeHtml(title)}</title>` +
    `<style>${fontFaces.join('')} html { font-size: ${ROOT_FONT_SIZE * fontScale}px } ${PAGE_STYLES}</style>` +
    `</head><body>${bodyHtml}</body></html>`
  );
}
