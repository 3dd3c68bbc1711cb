import { randomBytes } from 'node:crypto';
import { createServer, type IncomingMessage } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';

import { createWebSocketStream, WebSocketServer } from 'ws';

import { listenOnLoopback, LOOPBACK_HOST } from './listenOnLoopback';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export interface TcpProxy {
  /** A client appends `&host=…&port=…`. */
  url: string;
  stop: () => void;
}

/** Carries TCP over WebSocket, so that the browser preview runs the SSH code that ships. */
export async function startTcpProxy(): Promise<TcpProxy> {
  const token = randomBytes(24).toString('hex');
  const httpServer = createServer();
  const webSocketServer = new WebSocketServer({ noServer: true });

  httpServer.on('upgrade', (request, clientSocket, head) => {
    clientSocket.on('error', () => clientSocket.destroy());
    const target = getAuthorizedTarget(request, token);
    if (!target) return void clientSocket.end('HTTP/1.1 403 Forbidden\r\n\r\n');

    // The handshake completes after the TCP connection does, so the client's `open` event means "connected".
    const targetSocket = connect({ ...target, noDelay: true }, () =>
      webSocketServer.handleUpgrade(request, clientSocket, head, (webSocket) => {
        const stream = createWebSocketStream(webSocket);
        pipeline(stream, targetSocket, stream, () => targetSocket.destroy());
      }),
    );
    targetSocket.on('error', () => clientSocket.destroy());
    clientSocket.on('close', () => targetSocket.destroy());
  });

  const port = await listenOnLoopback(httpServer);
  return {
    url: `ws://${LOOPBACK_HOST}:${port}/?token=${token}`,
    stop: () => {
      for (const client of webSocketServer.clients) client.terminate();
      httpServer.close();
    },
  };
}

function getAuthorizedTarget(request: IncomingMessage, token: string): { host: string; port: number } | null {
  const parameters = new URLSearchParams(request.url?.split('?')[1]);
  const host = parameters.get('host');
  const port = Number(parameters.get('port'));
  const isAuthorized = LOOPBACK_ORIGIN.test(request.headers.origin ?? '') && parameters.get('token') === token;
  return isAuthorized && host && Number.isInteger(port) && port > 0 && port < 65_536 ? { host, port } : null;
}
