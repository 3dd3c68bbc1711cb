import { expect, test } from '@test/e2e/scripts/scriptFixtures';
import { ConsoleDriver } from '@test/e2e/support/ConsoleDriver';
import { addGroupedServer, MultiRunDriver } from '@test/e2e/support/MultiRunDriver';
import { openServerMenu } from '@test/e2e/support/serverSteps';

import { captureScreen } from './captureScreen';

// Each name has the maximum of 40 characters. JUMP_HOST_NAME has no line break opportunity.
const JUMP_HOST_NAME = 'FRANKFURT_DATACENTRE_BASTION_PRIMARY_001';
const SERVER_NAME = 'Accounts payable reporting server (west)';
const GROUP_NAME = 'Northern Europe production line services';
const LOGIN = { host: 'demo.test', port: 22, username: 'CONTOSO-EUROPE\\svc-maintenance-operator', password: 'demo' };

test('servers with 40-character names', async ({ app, page, scripts }) => {
  await app.open({ isSeeded: false });
  await addGroupedServer(app, JUMP_HOST_NAME, { ...LOGIN, host: 'hostkey.test' }, { group: GROUP_NAME });
  await addGroupedServer(app, SERVER_NAME, LOGIN, { group: GROUP_NAME, jumpHostName: JUMP_HOST_NAME });
  await captureScreen(page, 'long-names-list');

  await openServerMenu(app, SERVER_NAME);
  await page.getByRole('dialog').getByRole('button', { name: 'Edit' }).click();
  await app.pressButton(/^Jump host/);
  await captureScreen(page, 'long-names-jump-host-menu');
  await app.pressButton('Close');
  await app.pressButton('Close form');

  await page.getByRole('button', { name: new RegExp(`^${JUMP_HOST_NAME}`) }).click({ delay: 900 });
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await captureScreen(page, 'long-names-delete');
  await app.pressButton('Cancel');

  await new ConsoleDriver(app).open(JUMP_HOST_NAME);
  await expect(page.getByText('Trust this server?')).toBeVisible();
  await captureScreen(page, 'long-names-host-key');
  await app.pressButton('Trust and connect');
  await captureScreen(page, 'long-names-console');
  await app.pressButton('Back');

  const multiRun = new MultiRunDriver(app);
  await multiRun.selectGroup(GROUP_NAME);
  await multiRun.enterCommand('Get-Date');
  await captureScreen(page, 'long-names-run-command');
  await app.pressButton('Run command');
  await multiRun.waitUntilFinished();
  await captureScreen(page, 'long-names-run-results');
  await app.pressButton('Back');

  await app.openTab('Scripts');
  await scripts.pickFiles({ 'Restart-EveryApplicationPoolOnAFarm.ps1': 'Get-Date' });
  await app.pressButton(/^Run Restart-/);
  await captureScreen(page, 'long-names-server-picker');
});
