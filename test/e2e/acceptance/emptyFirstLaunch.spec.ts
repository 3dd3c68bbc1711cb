import { expect, test } from '../support/fixtures';

test('check 1: a fresh install shows each empty state, and Reference offers Download', async ({ app, page }) => {
  await app.open({ isSeeded: false });
  await expect(page.getByText('No servers yet')).toBeVisible();

  await app.openTab('Scripts');
  await expect(page.getByText('Create your first script')).toBeVisible();

  await app.openTab('Reference');
  await expect(page.getByRole('button', { name: 'Download reference' })).toBeEnabled();
});
