import { createServer } from 'node:net';

import { listenOnLoopback, LOOPBACK_HOST } from '@dev/servers/listenOnLoopback';
import { ConsoleDriver } from '@test/e2e/support/ConsoleDriver';
import { expect, test } from '@test/e2e/support/fixtures';
import { addServer } from '@test/e2e/support/serverSteps';

const silentServer = createServer((socket) => socket.on('error', () => socket.destroy()).resume());

test.afterAll(() => void silentServer.close());

test('check 11: a server that does not answer fails after the timeout', async ({ app, page }) => {
  const port = await listenOnLoopback(silentServer);
  await app.open({ isSeeded: false });
  await addServer(app, 'Silent server', { host: LOOPBACK_HOST, port, username: 'ops', password: 'unused' });

  await new ConsoleDriver(app).open('Silent server');

  await expect(page.getByText(`Connecting to ${LOOPBACK_HOST}`)).toBeVisible();
  await expect(page.getByRole('alert').getByText('Server did not respond')).toBeVisible({ timeout: 60_000 });
  await expect(page.getByText('Failed', { exact: true })).toBeVisible();
});
