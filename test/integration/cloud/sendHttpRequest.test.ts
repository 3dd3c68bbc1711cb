import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { sendHttpRequest } from '@/services/http/sendHttpRequest';

let server: Server;

async function startServer(listener: RequestListener) {
  server = createServer(listener);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

afterEach(async () => {
  server.closeAllConnections();
  await once(server.close(), 'close');
});

it.each<[string, RequestListener]>([
  ['before the headers', () => undefined],
  ['within the body', (_request, response) => response.write('partial')],
])('times out when the server stalls %s', async (_stage, listener) => {
  const url = await startServer(listener);

  const transfer = sendHttpRequest(fetch, { url, maxResponseBytes: 100, timeoutMs: 200 });

  await expect(transfer).rejects.toMatchObject({ kind: 'timeout' });
});

it('stops reading a body without a length once it exceeds maxResponseBytes', async () => {
  const url = await startServer((_request, response) => response.write('x'.repeat(101)));

  const transfer = sendHttpRequest(fetch, { url, maxResponseBytes: 100, timeoutMs: 50_000 });

  await expect(transfer).rejects.toMatchObject({ kind: 'tooLarge' });
});

it('rejects a body that ends before its Content-Length', async () => {
  const url = await startServer((_request, response) => {
    response.setHeader('Content-Length', 50).write('partial', () => response.destroy());
  });

  const transfer = sendHttpRequest(fetch, { url, maxResponseBytes: 100, timeoutMs: 50_000 });

  await expect(transfer).rejects.toMatchObject({ kind: 'unreachable' });
});
