import { createServer } from 'node:http';

import type { PreviewGatewayLogin } from '../../DevConfiguration';
import { listenOnLoopback } from '../listenOnLoopback';
import { MockGateway } from './MockGateway';
import { RunspacePool } from './RunspacePool';

/** Gives the page what a web view would: script injection, the message bridge and load events. */
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (data) => parent.postMessage({ type: 'message', data }, '*') };
  addEventListener('message', (event) => event.source === parent && (0, eval)(event.data));
  addEventListener('load', () => {
    const statusCode = performance.getEntriesByType('navigation')[0].responseStatus;
    parent.postMessage({ type: 'load', url: location.href, statusCode }, '*');
  });
</script>`;

/**
 * Serves the mock gateway to the iframe of the browser preview. An iframe can accept neither a self-signed certificate
 * nor an injected script, so this listener speaks plain HTTP and adds the bridge to each page.
 */
export async function startPreviewGateway(password: string): Promise<{ login: PreviewGatewayLogin; stop: () => void }> {
  const pool = await RunspacePool.start();
  const gateway = new MockGateway(pool, { password, pageSuffix: BRIDGE_SCRIPT });
  const server = createServer((request, response) => {
    response.setHeader('content-security-policy', 'frame-ancestors http://localhost:* http://127.0.0.1:*');
    // Without credentials, which `*` excludes, only the sign-in form can be read. Test Connection needs it.
    response.setHeader('access-control-allow-origin', '*');
    // A new web view starts without cookies, but an iframe keeps those from before the preview was reloaded.
    const previousSession = request.url?.endsWith('?newPage') && gateway.findSession(request);
    if (previousSession) gateway.endSession(previousSession);
    gateway.handleRequest(request, response).catch(() => response.destroy());
  });
  return {
    login: {
      host: 'gateway.localhost',
      listenerPort: await listenOnLoopback(server),
      username: gateway.username,
      password,
    },
    stop: () => {
      server.close().closeAllConnections();
      void pool.stop();
    },
  };
}
