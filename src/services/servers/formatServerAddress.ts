import type { Server } from '../storage/serverSchema';
import { DEFAULT_COMPUTER_NAME } from './serverFormValues';

const STANDARD_PORTS = { ssh: 22, web: 443 };

/** Formats as in `ops@dc01:2222` and `sql02 via gateway.corp.example`. */
export function formatServerAddress({
  protocol,
  host,
  port,
  username,
  computerName = DEFAULT_COMPUTER_NAME,
}: Server): string {
  const bracketedHost = host.includes(':') ? `[${host}]` : host;
  const authority = port === STANDARD_PORTS[protocol] ? host : `${bracketedHost}:${port}`;
  return protocol === 'web' && computerName !== DEFAULT_COMPUTER_NAME
    ? `${computerName} via ${authority}`
    : `${username}@${authority}`;
}
