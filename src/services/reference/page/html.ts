const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
const CHARACTERS = Object.fromEntries(Object.entries(ENTITIES).map(([character, entity]) => [entity, character]));

const BLOCK_TAG_PATTERN = /<\/?(?:p|h\d|li|t[dh]|d[td]|pre|div|br|summary)\b[^<>]*>/g;

/** For element content and double-quoted attribute values. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => ENTITIES[character] ?? character);
}

/** The inverse of the renderers in this directory: it is not a general HTML parser. */
export function stripMarkup(html: string): string {
  return html.replace(/<[^<>]*>/g, '').replace(/&(?:amp|lt|gt|quot);/g, (entity) => CHARACTERS[entity] ?? entity);
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

/** Returns the visible text on one line. */
export function extractText(html: string): string {
  return collapseWhitespace(stripMarkup(html.replace(BLOCK_TAG_PATTERN, ' ')));
}

/** `kind` is `NOTE`, `TIP`, `IMPORTANT`, `WARNING` or `CAUTION`. */
export function renderAlertStart(kind: string): string {
  return `<blockquote class="${kind.toLowerCase()}"><div class="label">${kind}</div>`;
}
