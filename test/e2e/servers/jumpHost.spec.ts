import type { AppDriver } from '@test/e2e/support/AppDriver';
import { ConsoleDriver } from '@test/e2e/support/ConsoleDriver';
import { addGroupedServer, trustHostKeys } from '@test/e2e/support/MultiRunDriver';
import { addServer, openServerMenu } from '@test/e2e/support/serverSteps';
import type { OpenSshServer } from '@test/integration/support/startOpenSshServer';

import { expect, test } from './sshdFixtures';

async function addRoute(app: AppDriver, bastion: OpenSshServer, target: OpenSshServer) {
  await app.open({ isSeeded: false });
  await addServer(app, 'Bastion', bastion);
  await addGroupedServer(app, 'DC-01', target, { group: 'Internal', jumpHostName: 'Bastion' });
}

test('a command runs through a jump host after each hop’s key is checked', async ({ app, page, bastion, target }) => {
  const consoleScreen = new ConsoleDriver(app);
  await addRoute(app, bastion, target);
  await consoleScreen.open('DC-01');
  await expect(page.getByRole('dialog')).toContainText('Bastion, the jump host of DC-01');
  await expect(page.getByRole('dialog')).toContainText(bastion.trustedHostKey.fingerprint.slice(-16));
  await trustHostKeys(app, 1);
  await expect(page.getByRole('dialog')).toContainText(target.trustedHostKey.fingerprint.slice(-16));
  await trustHostKeys(app, 1);
  await expect(page.getByText(/^Connected · PowerShell/)).toBeVisible();

  await consoleScreen.run('$HOME');

  await expect(consoleScreen.output).toContainText(target.directory);
});

test('a refusal names the jump host and asks for its password', async ({ app, page, bastion, target }) => {
  await addRoute(app, { ...bastion, password: 'outdated' }, target);
  await new ConsoleDriver(app).open('DC-01');
  await trustHostKeys(app, 1);
  await expect(page.getByRole('alert')).toContainText('This happened at the jump host Bastion');

  await app.pressButton('Re-enter password');

  await expect(page.getByRole('dialog')).toContainText('Sign in to Bastion');
});

test('the form refuses a jump host that would form a cycle', async ({ app, page, bastion, target }) => {
  await addRoute(app, bastion, target);
  await openServerMenu(app, 'Bastion');
  await page.getByRole('dialog').getByRole('button', { name: 'Edit' }).click();

  await app.pressButton(/^Jump host/);

  await expect(page.getByRole('dialog').getByRole('button', { name: 'DC-01' })).toBeDisabled();
});

test('deleting a jump host warns, and its servers then do not connect directly', async ({
  app,
  page,
  bastion,
  target,
}) => {
  await addRoute(app, bastion, target);
  await openServerMenu(app, 'Bastion');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('DC-01 will not connect until you choose another jump host.')).toBeVisible();
  await page.getByRole('dialog', { name: 'Delete Bastion?' }).getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Server deleted')).toBeVisible();

  await new ConsoleDriver(app).open('DC-01');

  await expect(page.getByText(/Its jump host is no longer a saved SSH server/)).toBeVisible();
  expect(target.getLog()).not.toContain('Connection from');
});
