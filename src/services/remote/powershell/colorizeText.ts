import { DEFAULT_BACKGROUND_COLOR, DEFAULT_FOREGROUND_COLOR } from '@/protocols/psrp/clientMessages';

/** The SGR foreground code of each ConsoleColor value. */
const FOREGROUND_CODES = [30, 34, 32, 36, 31, 35, 33, 37, 90, 94, 92, 96, 91, 95, 93, 97];
const BACKGROUND_CODE_OFFSET = 10;

/** Wraps each line in the ANSI sequences for two ConsoleColor values. The default colours add nothing. */
export function colorizeText(text: string, foreground: number | null, background: number | null = null): string {
  const codes: number[] = [];
  const foregroundCode = FOREGROUND_CODES[foreground ?? -1];
  const backgroundCode = FOREGROUND_CODES[background ?? -1];
  if (foregroundCode && foreground !== DEFAULT_FOREGROUND_COLOR) codes.push(foregroundCode);
  if (backgroundCode && background !== DEFAULT_BACKGROUND_COLOR) codes.push(backgroundCode + BACKGROUND_CODE_OFFSET);
  return codes.length === 0 ? text : text.replace(/[^\n]+/g, `\u001b[${codes.join(';')}m$&\u001b[0m`);
}
