/** Ends a shortened text with an ellipsis, which counts towards `maxLength`. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // The cut must not leave the first half of a surrogate pair.
  const prefix = text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '');
  return `${prefix.trimEnd()}…`;
}
