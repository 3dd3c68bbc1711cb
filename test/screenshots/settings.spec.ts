import { test } from '@test/e2e/support/fixtures';

import { captureScreen } from './captureScreen';

test('more and settings', async ({ app, page }) => {
  await app.open();
  await app.openTab('More');
  await captureScreen(page, 'more');
  await app.pressButton(/^Trusted keys/);
  await captureScreen(page, 'more-trusted-keys');
  await app.pressButton('Back');
  await app.pressButton(/^About/);
  await captureScreen(page, 'more-about');
  await app.pressButton(/^Open-source licences/);
  await captureScreen(page, 'more-licences');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.pressButton(/^Settings/);
  await captureScreen(page, 'more-settings');

  page.once('dialog', (dialog) => void dialog.accept());
  await page.getByRole('switch', { name: 'App lock' }).click();
  await app.pressButton('Clear all history');
  await captureScreen(page, 'more-settings-clear-history');
  await page.reload();
  await captureScreen(page, 'app-locked');
});
