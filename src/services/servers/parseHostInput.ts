import type { Server } from '../storage/serverSchema';

export interface HostInputParts {
  host: string;
  protocol?: Server['protocol'];
  port?: string;
  username?: string;
  gatewayPath?: string;
}

const ADDRESS_PATTERN =
  /^(?:ssh\s+|(?<scheme>ssh|https):\/\/)?(?:(?<username>[^/]+)@)?(?<authority>[^/?#@]+)(?<path>\/[^?#]*)?(?:[?#].*)?$/i;
const AUTHORITY_PATTERN = /^(?:\[(?<bracketedHost>[^\]]+)\]|(?<host>[^:]+))(?::(?<port>\d+))?$/;
/** A copied browser address continues with the culture and the page, as in `/pswa/en-US/logon.aspx`. */
const GATEWAY_PAGE_PATTERN = /(?:\/[a-z]{2,3}(?:-[a-z]+)+)?\/[^/]+\.aspx$/i;

/** Splits what users paste into the host field. Text that is no address is returned as `host`, for validation to refuse. */
export function parseHostInput(input: string): HostInputParts {
  const text = input.trim();
  const { scheme, username, authority, path } = ADDRESS_PATTERN.exec(text)?.groups ?? {};
  if (authority === undefined || (path !== undefined && scheme === undefined)) return { host: text };

  // An IPv6 address without brackets does not match, and has no port.
  const { bracketedHost, host = authority, port } = AUTHORITY_PATTERN.exec(authority)?.groups ?? {};
  // A password after the colon is dropped, because the username is stored outside secure storage.
  const parts = { host: bracketedHost ?? host, port, username: username?.split(':')[0] };
  if (scheme === undefined) return parts;
  if (scheme.toLowerCase() === 'ssh') return { ...parts, protocol: 'ssh' };

  const gatewayPath = path?.replace(GATEWAY_PAGE_PATTERN, '').replace(/\/$/, '');
  const isSiteRoot = gatewayPath === '' && path !== '/';
  return { ...parts, protocol: 'web', port: port ?? '443', gatewayPath: isSiteRoot ? '/' : gatewayPath || undefined };
}
