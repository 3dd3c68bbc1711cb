interface DecodedString {
  /** The text between the delimiters, with escapes resolved. Variables stay as written. */
  text: string;
  /** The index in the literal of each character of `text`, followed by the index of the closing delimiter. */
  offsets: number[];
  isExpandable: boolean;
  /** Escapes `value` for insertion between the delimiters of this literal. */
  escapeText: (value: string) => string;
}

// PowerShell treats curly quotes as quotes.
const SINGLE_QUOTE = /['\u2018-\u201B]/;
const DOUBLE_QUOTE = /["\u201C-\u201E]/;
const ESCAPED_CHARACTERS: Record<string, string> = { n: '\n', r: '\r', t: '\t', 0: '\0' };

export function escapeVerbatimText(value: string): string {
  return value.replace(/['\u2018-\u201B]/g, '$&$&');
}

export function escapeExpandableText(value: string): string {
  return value.replace(/[`$"\u201C-\u201E]/g, '`$&');
}

/** Decodes a quoted string or a here-string, which may lack its closing delimiter. */
export function decodeStringLiteral(literal: string): DecodedString {
  const isHereString = literal.startsWith('@');
  const delimiterLength = isHereString ? 2 : 1;
  const isExpandable = DOUBLE_QUOTE.test(literal.charAt(delimiterLength - 1));
  const quote = isExpandable ? DOUBLE_QUOTE : SINGLE_QUOTE;
  const isClosed = literal.length > delimiterLength && quote.test(literal.charAt(literal.length - delimiterLength));
  const end = isClosed ? literal.length - delimiterLength : literal.length;

  let text = '';
  const offsets: number[] = [];
  for (let index = delimiterLength; index < end; index += 1) {
    offsets.push(index);
    const character = literal.charAt(index);
    const nextCharacter = index + 1 < end ? literal.charAt(index + 1) : '';
    const isBacktickEscape = isExpandable && character === '`' && nextCharacter !== '';
    const isDoubledQuote = !isHereString && quote.test(character) && quote.test(nextCharacter);
    if (isBacktickEscape || isDoubledQuote) index += 1;
    text += isBacktickEscape ? (ESCAPED_CHARACTERS[nextCharacter] ?? nextCharacter) : literal.charAt(index);
  }
  offsets.push(end);

  const escapeVerbatim = isHereString ? (value: string): string => value : escapeVerbatimText;
  return { text, offsets, isExpandable, escapeText: isExpandable ? escapeExpandableText : escapeVerbatim };
}
