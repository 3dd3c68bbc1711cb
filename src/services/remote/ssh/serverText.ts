const MAX_QUOTED_LENGTH = 300;
const MAX_BANNER_LENGTH = 16_384;
/** Control and bidirectional formatting characters, except tab and line feed. */
const UNPRINTABLE_PATTERN = /(?![\t\n])\p{Cc}|[\u202a-\u202e\u2066-\u2069]/gu;
const ANSI_SEQUENCE_PATTERN = /\p{Cc}\[[\d;]*m/gu;

/** RFC 4251 section 9.2 asks a client to filter the control characters out of the text that it displays. */
export function cleanServerText(text: string): string {
  return text.slice(0, MAX_BANNER_LENGTH).replace(ANSI_SEQUENCE_PATTERN, '').replace(UNPRINTABLE_PATTERN, '').trimEnd();
}

/** Shortens a server's text to one line, for use inside a message. */
export function summarizeServerText(text: string): string {
  const line = cleanServerText(text).trim().replace(/\s+/g, ' ');
  return line.length > MAX_QUOTED_LENGTH ? `${line.slice(0, MAX_QUOTED_LENGTH)}…` : line;
}
