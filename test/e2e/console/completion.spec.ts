import { ConsoleDriver } from '../support/ConsoleDriver';
import { expect, test } from '../support/fixtures';

let consoleScreen: ConsoleDriver;

test.beforeEach(async ({ app }) => {
  consoleScreen = new ConsoleDriver(app);
  await app.open();
  await consoleScreen.connect('Print server');
});

test('completes a word in the middle of the input', async ({ app, page }) => {
  await consoleScreen.input.fill(' spooler');
  await consoleScreen.input.press('Home');
  await page.keyboard.type('restart-s');

  await app.pressButton('Suggestion: Restart-Service');

  await expect(consoleScreen.input).toHaveValue('Restart-Service spooler');
});

test('unpins a command by a long press on its chip', async ({ app, page }) => {
  await consoleScreen.run('Get-Date');
  await app.pressButton('More actions');
  await app.pressButton(/Pin command/);

  await page.getByRole('button', { name: 'Pinned: Get-Date' }).click({ delay: 900 });
  await app.pressButton(/Unpin command/);

  await expect(page.getByRole('button', { name: 'Suggestion: Get-Date' })).toBeVisible();
});

test('reaches Disconnect while the toolbars share a row', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 350 });

  await app.pressButton('Console menu');
  await app.pressButton(/Disconnect$/);

  await expect(page.getByText('Disconnected').first()).toBeVisible();
});

test('finds text in a command', async ({ app, page }) => {
  await consoleScreen.run('Get-Service -Name spool*, win*');

  await app.pressButton('Find in output');
  await app.fillField('Find', 'get-service');

  await expect(page.getByText('1 of 1')).toBeVisible();
});

test('keeps the wrap choice after leaving the Console', async ({ app, page }) => {
  await consoleScreen.run('Get-Process');
  await app.pressButton('Wrap long lines');

  await app.pressButton('Back');
  await consoleScreen.connect('Print server');

  await expect(page.getByRole('button', { name: 'Scroll long lines sideways' })).toBeVisible();
});
