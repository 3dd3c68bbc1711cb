import { ConsoleDriver } from '@test/e2e/support/ConsoleDriver';
import { expect, test } from '@test/e2e/support/fixtures';
import { WINDOWS_MOCKS } from '@test/support/windowsMocks';

import { captureScreen } from './captureScreen';

test('table of files', async ({ app, page }) => {
  const consoleScreen = new ConsoleDriver(app);
  await app.open();
  await consoleScreen.connect('This computer');
  await consoleScreen.run('Get-ChildItem $PSHOME -Filter Microsoft.PowerShell.*');
  await captureScreen(page, 'table-chip');

  await app.pressButton(/^Table of/);
  await app.pressButton('Sort by Size');
  await captureScreen(page, 'table-files');

  await page
    .getByRole('button', { name: /^Name:/ })
    .first()
    .click();
  await expect(page.getByText('Insert a command')).toBeVisible();
  await captureScreen(page, 'table-row-file');

  await app.pressButton('Close');
  await app.pressButton('Choose columns');
  await captureScreen(page, 'table-columns');

  await app.pressButton('Done');
  await app.pressButton('Share');
  await captureScreen(page, 'table-share');

  await app.pressButton('Close');
  await app.fillField('Filter rows', 'zzz');
  await captureScreen(page, 'table-no-match');
});

test('table of the first rows, and a busy server', async ({ app, page }) => {
  const consoleScreen = new ConsoleDriver(app);
  await app.open();
  await consoleScreen.connect('This computer');
  await consoleScreen.run('1..1200 | ForEach-Object { [pscustomobject]@{ Name = "job$_"; Pages = $_ % 37 } }');
  await app.pressButton(/^Table of/);
  await expect(page.getByText(/^Only the first/)).toBeVisible();
  await captureScreen(page, 'table-first-rows');

  await app.pressButton('Back');
  await consoleScreen.send('Start-Sleep 300');
  await app.pressButton(/^Table of/);
  await captureScreen(page, 'table-busy');

  await app.pressButton('Back');
  await app.pressButton('Overview');
  await captureScreen(page, 'overview-busy');
});

test('overview of Linux', async ({ app, page, context }) => {
  await app.open();
  await new ConsoleDriver(app).connect('This computer');
  await app.pressButton('Overview');
  await expect(page.getByText(/Updated/)).toBeVisible();
  await captureScreen(page, 'overview-linux');

  await app.pressButton(/^Memory/);
  await expect(page.getByLabel('Filter rows')).toBeVisible();
  await captureScreen(page, 'table-processes');

  await app.pressButton('Back');
  await context.setOffline(true);
  await captureScreen(page, 'overview-offline');
});

test('overview of Windows, from mock commands', async ({ app, page }) => {
  const consoleScreen = new ConsoleDriver(app);
  await app.open();
  await consoleScreen.connect('This computer');
  await consoleScreen.run(WINDOWS_MOCKS);
  await app.pressButton('Overview');
  await expect(page.getByText(/Updated/)).toBeVisible();
  await page.getByRole('button', { name: /^Errors in 24 hours/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'overview-windows');

  await app.pressButton(/^Stopped automatic services/);
  await app.pressButton(/Name: Spooler/);
  await expect(page.getByText('Insert a command')).toBeVisible();
  await captureScreen(page, 'table-row-service');

  await app.pressButton('Restart');
  await expect(consoleScreen.input).toHaveValue('Restart-Service -Name Spooler');
  await consoleScreen.run(`function Get-CimInstance { throw 'Access denied' }`);
  await app.pressButton('Overview');
  await expect(page.getByText(/Updated/)).toBeVisible();
  await captureScreen(page, 'overview-failed-parts');
});
