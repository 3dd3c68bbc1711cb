import { ConsoleDriver } from '@test/e2e/support/ConsoleDriver';
import { expect, test } from '@test/e2e/support/fixtures';
import { fillServerForm } from '@test/e2e/support/serverSteps';
import { generateKeyFile } from '@test/integration/support/generateKeyFile';

import { captureScreen } from './captureScreen';

test('private key with a passphrase', async ({ app, page }) => {
  const { privateKey } = generateKeyFile('-t ed25519 -a 1', 'correct horse');
  await app.open({ isSeeded: false });
  await fillServerForm(app, 'Print server', { host: 'demo.test', port: 22, username: 'ops', password: '' });
  await page.getByRole('radio', { name: 'Private key' }).click();
  await app.pressButton('Paste');
  await app.fillField('Key text', privateKey);
  await app.pressButton('Use key');
  await captureScreen(page, 'key-passphrase');

  await app.fillField('Passphrase', 'wrong');
  await app.pressButton('Unlock');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'key-passphrase-error');

  await app.fillField('Passphrase', 'correct horse');
  await app.pressButton('Unlock');
  await expect(page.getByRole('button', { name: 'Replace key' })).toBeVisible();
  await page.getByRole('switch', { name: 'Remember key' }).click();
  await app.pressButton('Save');
  await expect(page.getByText('Never connected')).toBeVisible();
  await app.open({ isSeeded: false });
  await new ConsoleDriver(app).open('Print server');
  await expect(page.getByText('Sign in to Print server')).toBeVisible();
  await captureScreen(page, 'key-prompt');

  await app.pressButton('Paste');
  await app.fillField('Key text', 'not a key');
  await app.pressButton('Use key');
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await captureScreen(page, 'key-prompt-error');
});
