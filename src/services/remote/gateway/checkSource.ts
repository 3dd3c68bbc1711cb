import { MAX_SCRIPT_BYTES } from '@/constants/limits';
import { tokenizeSource } from '@/powershell/tokenizeSource';
import { formatByteCount } from '@/utils/formatByteCount';
import { getUtf8ByteLength } from '@/utils/getUtf8ByteLength';

/** These are empty without a script file, so that `"$PSScriptRoot\*"` would mean the root of the drive. */
const SCRIPT_PATH_PATTERN =
  /\$\{?(?:\w+:)?(?:PSScriptRoot|PSCommandPath|MyInvocation\.(?:ScriptName|MyCommand\.(?:Path|Definition|Source)))\b/gi;
const REQUIRES_PATTERN = /^[ \t]*#requires\s/im;

function usesScriptPath(body: string): boolean {
  const matchIndexes = new Set([...body.matchAll(SCRIPT_PATH_PATTERN)].map(({ index }) => index));
  return (
    matchIndexes.size > 0 &&
    tokenizeSource(body).some(({ kind, start }) => kind === 'variable' && matchIndexes.has(start))
  );
}

/** Returns the user's message when `source` must not be sent. */
export function checkSourceSize(source: string): string | null {
  if (getUtf8ByteLength(source) <= MAX_SCRIPT_BYTES) return null;
  return `Nothing was sent: the limit is ${formatByteCount(MAX_SCRIPT_BYTES)}.`;
}

/** For a page that is the console, where a script has no file. Returns the user's message when it needs one. */
export function checkStandaloneScript(body: string): string | null {
  if (usesScriptPath(body)) {
    return 'The script was not sent: it reads its own location, such as $PSScriptRoot, and has none on this page. Use a full path instead.';
  }
  if (REQUIRES_PATTERN.test(body)) return 'The script was not sent: its #requires line cannot be checked on this page.';
  return null;
}
