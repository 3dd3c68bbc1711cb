import { escapeHtml } from './html';
import { PAGE_STYLES, ROOT_FONT_SIZE } from './pageStyles';

export interface PageFont {
  family: string;
  weight: number;
  url: string;
}

interface PageDocumentOptions {
  title: string;
  bodyHtml: string;
  fonts: PageFont[];
  /** The Content Security Policy source that allows `fonts`. */
  fontSource: string;
  /** The phone's text size, where 1 is the default. */
  fontScale: number;
}

/** The policy is a second defence after escaping: markup in a bundle can still run no script and load nothing. */
export function createPageDocument({ title, bodyHtml, fonts, fontSource, fontScale }: PageDocumentOptions): string {
  const policy = `default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src ${fontSource}; base-uri 'none'; form-action 'none'`;
  const fontFaces = fonts.map(
    ({ family, weight, url }) => `@font-face { font-family: ${family}; font-weight: ${weight}; src: url("${url}") }`,
  );
  return (
    '<!doctype html><html lang="en"><head><meta charset="utf-8">' +
    `<meta http-equiv="Content-Security-Policy" content="${policy}">` +
    '<meta name="viewport" content="width=device-width, initial-scale=1">' +
    `<title>${escapeHtml(title)}</title>` +
    `<style>${fontFaces.join('')} html { font-size: ${ROOT_FONT_SIZE * fontScale}px } ${PAGE_STYLES}</style>` +
    `</head><body>${bodyHtml}</body></html>`
  );
}
