import { expect, test } from '../support/fixtures';

const LATEST_TITLE = 'Remoting over SSH in four steps';

test('saved posts are shown after a restart when the site is unreachable', async ({ app, page }) => {
  await app.open();
  await app.openTab('More');
  await app.pressButton(/^News/);
  await expect.poll(async () => Object.keys(await app.readStorage('records'))).toContain('feed:blog');
  await page.route('**/feeds/*', (route) => route.abort());

  await page.reload();
  await app.openTab('More');
  await app.pressButton(/^News/);
  await app.pressButton('Refresh');

  await expect(page.getByText('Could not reach the site')).toBeVisible();
  await expect(page.getByRole('link', { name: LATEST_TITLE })).toBeVisible();
});
