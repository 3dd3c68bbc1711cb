import { expect, test } from '@test/e2e/support/fixtures';
import { fillServerForm, openServerMenu, swipeServer } from '@test/e2e/support/serverSteps';

import { captureScreen } from './captureScreen';

const DEMO_LOGIN = { host: 'demo.test', port: 22, username: 'CORP\\ops', password: 'correct horse' };

test('servers list', async ({ app, page }) => {
  await app.open();
  await app.pressButton(/^Print server/);
  await expect(page.getByRole('button', { name: 'Disconnect' })).toBeEnabled();
  await app.pressButton('Back');
  await captureScreen(page, 'servers-list');
  await openServerMenu(app, 'Print server');
  await captureScreen(page, 'servers-menu');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await captureScreen(page, 'servers-delete');
  await app.pressButton('Cancel');
  await expect(page.getByRole('dialog')).toBeHidden();
  await swipeServer(app, 'This computer');
  await captureScreen(page, 'servers-swipe');
  await app.fillField('Search servers', 'mail');
  await page.context().setOffline(true);
  await captureScreen(page, 'servers-offline-no-match');
});

test('server form', async ({ app, page }) => {
  await app.open({ isSeeded: false });
  await captureScreen(page, 'servers-empty');
  await app.pressButton('Add server');
  await app.pressButton('Save');
  await captureScreen(page, 'server-form-errors');
  await app.pressButton('Close form');
  await fillServerForm(app, 'Print server', DEMO_LOGIN);
  await app.pressButton('Test Connection');
  await expect(page.getByText('Connected in')).toBeVisible();
  await captureScreen(page, 'server-form-tested');
  await page.getByRole('radio', { name: 'Private key' }).click();
  await captureScreen(page, 'server-form-key-choice');
  await app.pressButton('Generate');
  await captureScreen(page, 'server-form-public-key');
  await app.pressButton('Close');
  await captureScreen(page, 'server-form-key');
  await page.getByRole('radio', { name: 'Web gateway' }).click();
  await captureScreen(page, 'server-form-gateway');
  await app.pressButton('Close form');
  await captureScreen(page, 'server-form-discard');
});

test('server form with a saved key', async ({ app, page }) => {
  await app.open({ isSeeded: false });
  await fillServerForm(app, 'Print server', { ...DEMO_LOGIN, host: 'hostkey.test' });
  await page.getByRole('radio', { name: 'Private key' }).click();
  await app.pressButton('Generate');
  await app.pressButton('Close');
  await app.pressButton('Test Connection');
  await expect(page.getByText('Trust this server?')).toBeVisible();
  await captureScreen(page, 'server-form-host-key');
  await app.pressButton('Trust and connect');
  await app.pressButton('Save');
  await openServerMenu(app, 'Print server');
  await page.getByRole('dialog').getByRole('button', { name: 'Edit' }).click();
  await app.pressButton('Replace key');
  await captureScreen(page, 'server-form-replace-key');
  await app.fillField('Host', 'other.test');
  await app.pressButton('Paste');
  await captureScreen(page, 'server-form-paste-key');
});
