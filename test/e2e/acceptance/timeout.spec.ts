import { ConsoleDriver } from '@test/e2e/support/ConsoleDriver';
import { expect, test } from '@test/e2e/support/fixtures';

test('check 11: a server that does not answer fails after the timeout', async ({ app, page }) => {
  await app.open();

  await new ConsoleDriver(app).open('Silent server');

  await expect(page.getByText('Connecting to hang.test')).toBeVisible();
  await expect(page.getByRole('alert').getByText('Server did not respond')).toBeVisible({ timeout: 60_000 });
  await expect(page.getByText('Failed', { exact: true })).toBeVisible();
});
