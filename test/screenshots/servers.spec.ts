import { test } from '@test/e2e/support/fixtures';

import { captureScreen } from './captureScreen';

test('servers list', async ({ app, page }) => {
  await app.open();
  await captureScreen(page, 'servers-list');
});
