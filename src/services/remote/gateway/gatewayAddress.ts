import { DEFAULT_GATEWAY_PATH } from '../../servers/serverFormValues';
import type { Server } from '../../storage/serverSchema';

export type GatewayAddress = Pick<Server, 'host' | 'port' | 'gatewayPath'>;

/** The application path, which redirects to the sign-in page of the gateway's culture. Always HTTPS. */
export function getGatewayUrl({ host, port, gatewayPath }: GatewayAddress): string {
  const url = new URL(`https://${host.includes(':') ? `[${host}]` : host}:${port}`);
  const segments = (gatewayPath ?? DEFAULT_GATEWAY_PATH).split('/').filter(Boolean);
  url.pathname = [...segments, ''].join('/');
  return url.href;
}

/** `null` for a URL that is malformed or has no origin, such as `about:blank`. */
export function getOrigin(url: string): string | null {
  try {
    const { origin } = new URL(url);
    return origin === 'null' ? null : origin;
  } catch {
    return null;
  }
}
