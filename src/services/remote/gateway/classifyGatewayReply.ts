import type { SessionFailure } from '../SessionFailure';

export interface GatewayReply {
  /** The last path segment, such as `logon.aspx`. The segments before it differ between gateways. */
  fileName: string;
  visibleText: string;
  hasSignInForm: boolean;
  /** Known only for statuses of 400 and above. */
  errorStatusCode?: number;
}

type ReplyClassification =
  { kind: 'console' | 'signInForm' | 'savedSessions' | 'unknown' } | { kind: 'failure'; failure: SessionFailure };

const SAVED_SESSIONS_FRAGMENT = 'disconnected sessions are available';
const MAX_QUOTED_MESSAGE_LENGTH = 300;

interface KnownRefusal {
  fragment: string;
  kind: 'signInRefused' | 'gatewayError';
  advice: string;
  /** The gateway's own sentence can name the computer or the cause. */
  isQuoted?: boolean;
}

/** `sign-in failed` is last, because it can also introduce a more specific message. */
const KNOWN_REFUSALS: KnownRefusal[] = [
  {
    fragment: 'authorization failure occurred',
    kind: 'signInRefused',
    advice: 'No rule on the gateway lets this account reach that computer.',
    isQuoted: true,
  },
  {
    fragment: 'destination computer has been denied',
    kind: 'signInRefused',
    advice: 'The target computer does not let this account use PowerShell remoting.',
    isQuoted: true,
  },
  {
    fragment: 'maximum allowed number of sessions',
    kind: 'gatewayError',
    advice: 'This account has too many gateway sessions. Sign out of one, or wait about 20 minutes for one to expire.',
  },
  {
    fragment: 'cannot establish a connection',
    kind: 'gatewayError',
    advice: 'The gateway cannot reach the target computer. Check its name.',
    isQuoted: true,
  },
  {
    fragment: 'sign-in failed',
    kind: 'signInRefused',
    advice: 'The gateway did not accept the username or password. Write the username as DOMAIN\\user.',
  },
];

export const GATEWAY_FAULT: SessionFailure = {
  kind: 'gatewayError',
  detail: 'The gateway showed its error page. Try again, or check the event log on the gateway.',
};

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function containsFragment(text: string, fragment: string): boolean {
  return collapseWhitespace(text).toLowerCase().includes(fragment);
}

function describeRefusal({ fragment, kind, advice, isQuoted }: KnownRefusal, visibleText: string): SessionFailure {
  const line = isQuoted && visibleText.split('\n').find((candidate) => containsFragment(candidate, fragment));
  const quotation = line ? ` The gateway said: “${collapseWhitespace(line).slice(0, MAX_QUOTED_MESSAGE_LENGTH)}”` : '';
  return { kind, detail: advice + quotation };
}

export function isConsolePage(fileName: string): boolean {
  return fileName.toLowerCase() === 'console.aspx';
}

export function classifyGatewayReply(reply: GatewayReply): ReplyClassification {
  const { fileName, visibleText, hasSignInForm, errorStatusCode = 0 } = reply;
  if (fileName.toLowerCase() === 'error.aspx' || errorStatusCode >= 500) {
    return { kind: 'failure', failure: GATEWAY_FAULT };
  }
  if (errorStatusCode === 404) return { kind: 'failure', failure: { kind: 'notAGateway' } };
  if (isConsolePage(fileName)) return { kind: 'console' };
  // The list of saved sessions lets the user resume one, even when it also reports the session limit.
  if (containsFragment(visibleText, SAVED_SESSIONS_FRAGMENT)) return { kind: 'savedSessions' };

  const refusal = KNOWN_REFUSALS.find(({ fragment }) => containsFragment(visibleText, fragment));
  if (refusal) return { kind: 'failure', failure: describeRefusal(refusal, visibleText) };
  return { kind: hasSignInForm ? 'signInForm' : 'unknown' };
}
