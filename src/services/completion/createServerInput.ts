import { findSecrets } from '@/powershell/masking/findSecrets';
import { scanLexemes } from '@/powershell/tokenizer/scanLexemes';

import { findCompletionContext } from './findCompletionContext';
import type { CompletionInput } from './Suggestion';

/** Listing an unreachable share blocks the session in a system call, which the stop signal cannot interrupt. */
const NETWORK_PATH = /^['"]?(?:\\\\|\/\/)/;

/**
 * Returns what may be sent for completion, or `null` if nothing may. Secrets are overwritten at the same length. So are
 * comments and the other strings, because `'text' | ConvertTo-SecureString` shows what it is only once it is complete.
 */
export function createServerInput(input: CompletionInput): CompletionInput | null {
  const { text, cursorIndex } = input;
  const context = findCompletionContext(input);
  if (!context || NETWORK_PATH.test(text.slice(context.termStart))) return null;
  const isArgument = context.commandName !== undefined;
  const isEmptyCommandName = context.kind === 'command' && context.prefix === '';
  if (isEmptyCommandName || (context.kind === 'string' && !isArgument)) return null;

  const secrets = findSecrets(text);
  if (secrets.some(({ start, end }) => start < cursorIndex && cursorIndex <= end)) return null;

  const otherTexts = scanLexemes(text).lexemes.filter(({ kind, start, end }) => {
    const isInCompletedArgument = isArgument && end > context.termStart && start < cursorIndex;
    return kind === 'comment' || (kind === 'string' && !isInCompletedArgument);
  });
  return { text: [...secrets, ...otherTexts].reduce(overwriteRange, text), cursorIndex };
}

/** Keeps the delimiters of strings and comments, so that the server parses the same structure. */
function overwriteRange(text: string, { start, end }: { start: number; end: number }): string {
  const overwrittenText = text
    .slice(start, end)
    .replace(/(^(?:@?['"]|<?#)|(?:['"]@?|#>)$)|[^\r\n]/g, (_, delimiter?: string) => delimiter ?? '0');
  return text.slice(0, start) + overwrittenText + text.slice(end);
}
