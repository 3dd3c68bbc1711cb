import { ConsoleDriver } from '@test/e2e/support/ConsoleDriver';
import { expect, test } from '@test/e2e/support/fixtures';
import { PickerDriver } from '@test/e2e/support/PickerDriver';

import { captureScreen } from './captureScreen';

test('picker before the download', async ({ app, page, context }) => {
  const picker = new PickerDriver(app);
  await app.open();
  await new ConsoleDriver(app).connect('Print server');
  await app.pressButton('Cmdlet');
  await captureScreen(page, 'picker-list');

  await picker.search('Set-Service');
  await app.pressButton('Set-Service');
  await expect(page.getByLabel('Name value')).toBeVisible();
  await app.pressButton('Insert');
  await captureScreen(page, 'picker-invalid');

  await app.fillField('Name value', 'spooler');
  await picker.toggleParameter('StartupType');
  await picker.chooseOption('Automatic');
  await picker.toggleParameter('PassThru');
  await captureScreen(page, 'picker-parameters');

  await app.pressButton('Back to cmdlets');
  await context.setOffline(true);
  await picker.search('zzz');
  await captureScreen(page, 'picker-no-match-offline');
});

test("picker with the reference and a server's commands", async ({ app, page }) => {
  const consoleScreen = new ConsoleDriver(app);
  const picker = new PickerDriver(app);
  await app.open();
  await consoleScreen.connect('This computer');
  await consoleScreen.run('function Get-ItemReport { }');
  await app.pressButton('Cmdlet');
  await app.pressButton('Download');
  await picker.search('Get-Item');
  await expect(page.getByRole('button', { name: 'Get-ItemReport' })).toBeVisible();
  await captureScreen(page, 'picker-search');

  await picker.search('Get-ChildItem');
  await app.pressButton('Get-ChildItem');
  await picker.toggleParameter('Path');
  await app.fillField('Path value', 'C:\\Program Files');
  await app.pressButton('Add a value to Path');
  await app.fillField('Path value 2', 'D:\\Logs');
  await picker.toggleParameter('Filter');
  await app.pressButton('Use an expression for Filter');
  await app.fillField('Filter expression', '$pattern');
  await captureScreen(page, 'picker-list-and-expression');

  await app.pressButton('Back to cmdlets');
  await picker.search('Invoke-Command');
  await app.pressButton('Invoke-Command');
  await expect(page.getByRole('radiogroup', { name: 'Parameter set' })).toBeVisible();
  await captureScreen(page, 'picker-many-sets');

  await app.pressButton('Back to cmdlets');
  await page.keyboard.press('Escape');
  await consoleScreen.send('Remove-Item Function:Get-ItemReport; Start-Sleep 6');
  await picker.chooseCmdlet('Get-ItemReport');
  await captureScreen(page, 'picker-loading');
  await expect(page.getByText('Could not read the parameters')).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'picker-error');
});
