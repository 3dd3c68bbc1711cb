import { ConsoleDriver } from '@test/e2e/support/ConsoleDriver';
import { expect, test } from '@test/e2e/support/fixtures';

import { captureScreen } from './captureScreen';

let consoleScreen: ConsoleDriver;

test.beforeEach(async ({ app }) => {
  consoleScreen = new ConsoleDriver(app);
  await app.open();
});

test('console output', async ({ app, page }) => {
  await consoleScreen.connect('Print server');
  await captureScreen(page, 'console-empty');
  await consoleScreen.run('Get-Service -Name spool*, win*');
  await consoleScreen.run('Start-Service spoler');
  await consoleScreen.send('Clear-PrintQueue');
  await consoleScreen.input.fill('Restart-');
  await captureScreen(page, 'console-full');
  await app.pressButton('Stop');
  await app.pressButton('Find in output');
  await app.fillField('Find', 'windows');
  await captureScreen(page, 'console-find');
  await app.pressButton('Close find');
  await page.getByRole('button', { name: 'More actions' }).last().click();
  await captureScreen(page, 'console-block-menu');
});

test('console history', async ({ app, page }) => {
  await consoleScreen.connect('Print server');
  await app.pressButton('History');
  await captureScreen(page, 'console-history-empty');
  await app.pressButton('Close');
  for (const command of ['Get-Service -Name spool*', 'exit 3', 'Set-LocalUser nina -Password hunter2']) {
    await consoleScreen.run(command);
  }
  await app.pressButton('History');
  await captureScreen(page, 'console-history');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Set-LocalUser/ })
    .click();
  await expect(page.getByText('Enter the hidden value')).toBeVisible();
  await captureScreen(page, 'console-history-masked');
});

test('console prompts', async ({ app, page }) => {
  await consoleScreen.connect('Print server');
  await consoleScreen.send('Get-Credential');
  await captureScreen(page, 'console-prompt-fields');
  await app.pressButton('Cancel');
  await consoleScreen.send('Restart-Service spooler -Confirm');
  await captureScreen(page, 'console-prompt-choice');
});

test('console connection states', async ({ app, page, context }) => {
  await consoleScreen.open('Silent server');
  await captureScreen(page, 'console-connecting');
  await app.pressButton('Back');
  await consoleScreen.connect('Unstable link');
  await consoleScreen.run('Get-Process');
  await captureScreen(page, 'console-dropped');
  await app.pressButton('Back');
  await consoleScreen.open('Refuses sign-in');
  await expect(page.getByRole('button', { name: 'Re-enter password' })).toBeVisible();
  await captureScreen(page, 'console-refused');
  await app.pressButton('Re-enter password');
  await captureScreen(page, 'console-prompt-password');
  await app.pressButton('Close');
  await context.setOffline(true);
  await captureScreen(page, 'console-offline');
});

test('console host keys', async ({ app, page }) => {
  await consoleScreen.open('Hyper-V lab');
  await expect(page.getByText('Trust this server?')).toBeVisible();
  await captureScreen(page, 'console-host-key');
  await app.pressButton('Trust and connect');
  await app.pressButton('Back');
  await consoleScreen.open('Reinstalled server');
  await app.pressButton('Compare fingerprints');
  await captureScreen(page, 'console-host-key-changed');
});

test('console with real PowerShell', async ({ app, page }) => {
  await consoleScreen.connect('This computer');
  await consoleScreen.run('Get-Item $PSHOME, $HOME');
  await consoleScreen.run("Write-Host 'All good' -ForegroundColor Green; Write-Warning 'Low disk'\n1 / 0");
  await consoleScreen.input.fill('Get-ChildItem -Path /var/log -Recurse | Where-Object Length -gt 1MB');
  await captureScreen(page, 'console-real');
  await consoleScreen.run('1..300');
  await consoleScreen.output.hover();
  await page.mouse.wheel(0, -300);
  await expect(page.getByRole('button', { name: 'Jump to latest' })).toBeVisible();
  await app.fillField('Command', '');
  await captureScreen(page, 'console-scrolled');
});
