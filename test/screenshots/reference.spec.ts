import { expect, test } from '@test/e2e/support/fixtures';
import { BUNDLE_URL_PATTERN, ReferenceDriver } from '@test/e2e/support/ReferenceDriver';
import { MALFORMED_MAML, WIDGET_MAML } from '@test/support/reference/createMaml';

import { captureScreen } from './captureScreen';

let reference: ReferenceDriver;

test.beforeEach(async ({ app }) => {
  reference = new ReferenceDriver(app);
  await app.open();
});

test('reference download', async ({ app, page, context }) => {
  await app.openTab('Reference');
  await captureScreen(page, 'reference-empty');

  await page.route(BUNDLE_URL_PATTERN, () => undefined);
  await app.pressButton('Download reference');
  await captureScreen(page, 'reference-downloading');
  await app.pressButton('Cancel download');

  await page.route(BUNDLE_URL_PATTERN, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Sign in</h1>' }),
  );
  await app.pressButton('Download reference');
  await expect(page.getByText('Download failed')).toBeVisible();
  await captureScreen(page, 'reference-failed');

  await context.setOffline(true);
  await expect(page.getByText('Connect to download the reference once')).toBeVisible();
  await captureScreen(page, 'reference-offline');
});

test('reference lists', async ({ app, page }) => {
  await reference.download();
  await captureScreen(page, 'reference-cmdlets');
  await reference.search('item');
  await captureScreen(page, 'reference-search');
  await reference.search('wildcards');
  await captureScreen(page, 'reference-search-empty');
  await app.pressButton('Search all text');
  await captureScreen(page, 'reference-search-all-text');
  await app.pressButton('Cancel');
  await page.getByRole('radio', { name: 'Aliases' }).click();
  await captureScreen(page, 'reference-aliases');
});

test('reference pages', async ({ app, page }) => {
  await reference.download();
  const topicPage = await reference.openTopic('Get-Service');
  await app.pressButton('Add bookmark');
  await captureScreen(page, 'reference-detail');
  await topicPage.locator('summary', { hasText: 'Service names.' }).click();
  await topicPage.getByRole('link', { name: 'Parameters' }).click();
  await captureScreen(page, 'reference-detail-parameters');
  await topicPage.getByRole('link', { name: 'Examples' }).click();
  await captureScreen(page, 'reference-detail-examples');
  await app.pressButton('Back');
  await app.pressButton('Cancel');
  await captureScreen(page, 'reference-bookmarks');
  await page.getByRole('radio', { name: 'About' }).click();
  await reference.openTopic('about_Comparison_Operators');
  await captureScreen(page, 'reference-detail-about');
});

test('custom help', async ({ app, page }) => {
  await reference.openCustomHelp();
  await captureScreen(page, 'custom-help-empty');
  await reference.writeSharedFile('Warehouse.Inventory.Commands.dll-Help.xml', WIDGET_MAML);
  await reference.writeSharedFile('Broken-help.xml', MALFORMED_MAML);
  await reference.writeSharedFile('aliases.csv', '"gw","Get-Widget","","None"');
  await app.pressButton('Rebuild Cache');
  await expect(page.getByText('1 file could not be read')).toBeVisible();
  await reference.writeSharedFile('about_Warehouse.help.txt', 'TOPIC\n    about_Warehouse');
  await app.pressButton('Back');
  await app.pressButton(/Custom help/);
  await captureScreen(page, 'custom-help-files');
  await app.pressButton('Delete about_Warehouse.help.txt');
  await captureScreen(page, 'custom-help-delete');
  await app.pressButton('Cancel');

  await app.openTab('Reference');
  await captureScreen(page, 'reference-custom-only');
  const topicPage = await reference.openTopic('Get-Widget');
  await captureScreen(page, 'reference-detail-custom');
  await topicPage.getByRole('link', { name: 'Set-Widget' }).click();
  await captureScreen(page, 'reference-not-found');
});
