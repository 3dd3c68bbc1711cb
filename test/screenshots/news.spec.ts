import { expect, test } from '@test/e2e/support/fixtures';

import { captureScreen } from './captureScreen';

const FEED_URL_PATTERN = '**/feeds/*';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.openTab('More');
});

test('news with posts', async ({ app, page, context }) => {
  await app.pressButton(/^News/);
  await captureScreen(page, 'news-blog');

  await page.getByRole('radio', { name: 'Social' }).click();
  await captureScreen(page, 'news-social');

  await page.route(FEED_URL_PATTERN, (route) => route.abort());
  await app.pressButton('Refresh');
  await captureScreen(page, 'news-saved');

  await context.setOffline(true);
  await captureScreen(page, 'news-offline');
});

test('news without posts', async ({ app, page, context }) => {
  await page.route('**/feeds/blog.xml', () => undefined);
  await page.route('**/feeds/social.xml', (route) => route.fulfill({ status: 503 }));
  await app.pressButton(/^News/);
  await captureScreen(page, 'news-loading');

  await page.getByRole('radio', { name: 'Social' }).click();
  await expect(page.getByText('Could not load the news')).toBeVisible();
  await captureScreen(page, 'news-error');

  await context.setOffline(true);
  await captureScreen(page, 'news-offline-empty');
});
