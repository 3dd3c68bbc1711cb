import { ConsoleDriver } from '@test/e2e/support/ConsoleDriver';
import { expect, test } from '@test/e2e/support/fixtures';

test('check 7: the history of a server lists only its own commands', async ({ app, page }) => {
  const consoleScreen = new ConsoleDriver(app);
  await app.open();
  await consoleScreen.connect('Print server');
  await consoleScreen.run('Get-Service');
  await app.pressButton('Back');
  await consoleScreen.connect('Unstable link');
  await consoleScreen.run('Get-Process');
  await app.open();
  await consoleScreen.connect('Print server');

  await app.pressButton('History');

  await expect(page.getByRole('dialog').getByRole('button', { name: /^Get-/ })).toHaveText([/^Get-Service.*OK/]);
});
