import { CONNECT_TIMEOUT_MS, MAX_GATEWAY_REDIRECTS } from '@/constants/limits';

import { SessionError, type SessionFailure } from '../SessionFailure';
import { GATEWAY_FAULT } from './classifyGatewayReply';
import { type GatewayAddress, getGatewayUrl, getOrigin } from './gatewayAddress';
import { SIGN_IN_FIELD_NAMES } from './pageAgentSource';

/** expo/fetch reports no error code, only the message of URLSession or OkHttp. */
const CERTIFICATE_ERROR_PATTERN = /certificate|certpath|\bssl|\btls\b|secure connection|not verified/i;

/** A Set-Cookie header joins cookies with commas, which also occur in the `expires` attribute. */
const COOKIE_PAIR_PATTERN = /(?:^|,)\s*([^=;,\s]+)=([^;,]*)/g;

/** `url` is absent when the browser blocked a redirect, because it then withholds the target. */
export function describeRedirect(url = ''): SessionFailure {
  const origin = getOrigin(url);
  return {
    kind: 'notAGateway',
    detail: origin
      ? `It redirects to ${origin}, which gets no password from this app. Save that address if it is your gateway.`
      : 'It redirects to another address, which gets no password from this app. Open it in a browser to see which.',
  };
}

/**
 * Follows redirects with cookies of its own. The platform's cookie store belongs to the open gateway page on Android,
 * and the gateway may require the cookies that it sets before the sign-in page.
 */
async function fetchLandingPage(fetchResource: typeof fetch, startUrl: string, signal: AbortSignal): Promise<Response> {
  const cookies = new Map<string, string>();
  let url = startUrl;
  for (let redirectCount = 0; redirectCount <= MAX_GATEWAY_REDIRECTS; redirectCount++) {
    const headers = cookies.size > 0 ? { Cookie: [...cookies].map((pair) => pair.join('=')).join('; ') } : undefined;
    const response = await fetchResource(url, { credentials: 'omit', redirect: 'manual', headers, signal });
    const location = response.headers.get('location');
    if (!location) return response;

    for (const [, name = '', value = ''] of (response.headers.get('set-cookie') ?? '').matchAll(COOKIE_PAIR_PATTERN)) {
      cookies.set(name, value);
    }
    url = new URL(location, url).href;
    if (getOrigin(url) !== getOrigin(startUrl)) throw new SessionError(describeRedirect(url));
  }
  throw new SessionError({ kind: 'notAGateway' });
}

/**
 * Resolves when `address` serves the gateway's sign-in form, and otherwise rejects with a SessionError. It sends no
 * password: a successful sign-in would use up one of the user's three sessions, with no known request to end it.
 */
export async function probeGateway(
  fetchResource: typeof fetch,
  address: GatewayAddress,
  { signal, timeoutMs = CONNECT_TIMEOUT_MS }: { signal?: AbortSignal; timeoutMs?: number } = {},
): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  signal?.addEventListener('abort', () => controller.abort());
  try {
    const response = await fetchLandingPage(fetchResource, getGatewayUrl(address), controller.signal);
    if (response.status >= 500) throw new SessionError(GATEWAY_FAULT);
    const isHtml = response.headers.get('content-type')?.includes('html');
    const html = isHtml ? await response.text() : '';
    if (!Object.values(SIGN_IN_FIELD_NAMES).every((name) => html.includes(name))) {
      throw new SessionError({ kind: 'notAGateway' });
    }
  } catch (error) {
    if (error instanceof SessionError) throw error;
    if (controller.signal.aborted)
      throw new SessionError({ kind: signal?.aborted ? 'cancelled' : 'timeout' }, { cause: error });
    const reason = String(error).replaceAll(address.host, '');
    const kind = CERTIFICATE_ERROR_PATTERN.test(reason) ? 'untrustedCertificate' : 'unreachable';
    throw new SessionError({ kind }, { cause: error });
  } finally {
    clearTimeout(timer);
    // Releases the bodies that were not read.
    controller.abort();
  }
}
