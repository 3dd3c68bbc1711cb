import { ConsoleDriver } from '@test/e2e/support/ConsoleDriver';
import { expect, test } from '@test/e2e/support/fixtures';
import { addServer, swipeServer } from '@test/e2e/support/serverSteps';

test('check 12: deleting a server deletes its history and its secret', async ({ app, page }) => {
  const consoleScreen = new ConsoleDriver(app);
  await app.open({ isSeeded: false });
  const initialRecords = await app.readStorage('records');
  await addServer(app, 'Old server', { host: 'demo.test', port: 22, username: 'ops', password: 'correct horse' });
  await consoleScreen.connect('Old server');
  await consoleScreen.run('Get-Date');
  await app.pressButton('Back');
  expect(JSON.stringify(await app.readStorage('records'))).toContain('Get-Date');
  expect(await app.readStorage('secrets')).not.toEqual({});

  await swipeServer(app, 'Old server');
  await app.pressButton('Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No servers yet')).toBeVisible();
  expect(await app.readStorage('records')).toEqual(initialRecords);
  expect(await app.readStorage('secrets')).toEqual({});
});
