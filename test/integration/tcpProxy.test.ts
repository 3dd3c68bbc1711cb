import { once } from 'node:events';
import { createServer } from 'node:net';

import { WebSocket } from 'ws';

import { listenOnLoopback } from '@dev/servers/listenOnLoopback';
import { startTcpProxy, type TcpProxy } from '@dev/servers/startTcpProxy';

const target = createServer((socket) => socket.end('greeting'));
let proxy: TcpProxy;
let targetQuery: string;

beforeAll(async () => {
  proxy = await startTcpProxy();
  targetQuery = `&host=127.0.0.1&port=${await listenOnLoopback(target)}`;
});

afterAll(() => {
  proxy.stop();
  target.close();
});

async function readFirstMessage(url: string, origin: string) {
  return String((await once(new WebSocket(url + targetQuery, { origin }), 'message'))[0]);
}

it('carries bytes for a local page that has the token', async () => {
  expect(await readFirstMessage(proxy.url, 'http://localhost:8081')).toBe('greeting');
});

it('refuses another origin', async () => {
  await expect(readFirstMessage(proxy.url, 'http://localhost.example:8081')).rejects.toThrow('403');
});

it('refuses a wrong token', async () => {
  await expect(readFirstMessage(`${proxy.url}0`, 'http://localhost:8081')).rejects.toThrow('403');
});
