import { expect, test } from '@test/e2e/support/fixtures';
import { ReferenceDriver } from '@test/e2e/support/ReferenceDriver';
import { MALFORMED_MAML, WIDGET_MAML } from '@test/support/reference/createMaml';

const FULL_COUNT = '22 cmdlets';

let reference: ReferenceDriver;

test.beforeEach(async ({ app }) => {
  reference = new ReferenceDriver(app);
  await app.open({ isSeeded: false });
  await reference.download();
});

test('check 2: a downloaded reference can be read without a network', async ({ app, context }) => {
  await app.open({ isSeeded: false });
  await context.setOffline(true);
  await app.openTab('Reference');

  const topicPage = await reference.openTopic('Get-Service');

  await expect(topicPage.getByRole('heading', { level: 1 })).toHaveText('Lists services and their status.');
});

test('check 3: search lists only matching names, and Cancel restores the list', async ({ app, page }) => {
  await reference.search('item');

  await expect(page.getByRole('heading', { name: 'Matches' })).toBeVisible();
  const names = (await reference.cmdletRows.allInnerTexts()).map((text) => text.split('\n')[0]);
  expect(names.sort()).toEqual(['Clear-Item', 'Copy-Item', 'Get-ChildItem', 'Get-ItemProperty', 'Remove-Item']);

  await app.pressButton('Cancel');

  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect(page.getByText(FULL_COUNT)).toBeAttached();
  await expect(reference.getRow('Get-Date')).toBeVisible();
});

test('check 4: tapping S on the index bar scrolls to the first cmdlet that starts with S', async ({ page }) => {
  await expect(reference.getRow('Select-Object')).not.toBeInViewport();

  await page.touchscreen.tap(...(await reference.getLetterPosition('S')));

  await expect(reference.getRow('Select-Object')).toBeInViewport({ ratio: 1 });
  await expect(reference.getRow('Restart-Service')).not.toBeInViewport({ ratio: 0.1 });
});

test('check 5: a related link opens its topic, and Back returns', async ({ app }) => {
  const topicPage = await reference.openTopic('Get-Service');

  await topicPage.getByRole('link', { name: 'Stop-Service' }).click();
  await expect(reference.getTopicPage('Stop-Service').getByRole('heading', { level: 1 })).toHaveText(
    'Stops a running service.',
  );

  await app.pressButton('Back');
  await expect(topicPage.getByRole('link', { name: 'Stop-Service' })).toBeVisible();
});

test('check 9: a shared help file becomes a topic tagged Custom', async ({ app, page }) => {
  await reference.writeSharedFile('Widget-help.xml', WIDGET_MAML);
  await reference.openCustomHelp();

  await app.pressButton('Rebuild Cache');

  await expect(page.getByText('Valid', { exact: true })).toBeVisible();
  await app.openTab('Reference');
  await reference.search('widget');
  await expect(reference.getRow('Get-Widget')).toContainText('Custom');
});

test('check 10: a malformed file is invalid, and the other topics remain', async ({ app, page }) => {
  await reference.writeSharedFile('Broken-help.xml', MALFORMED_MAML);
  await reference.openCustomHelp();

  await app.pressButton('Rebuild Cache');

  await expect(page.getByText('Invalid', { exact: true })).toBeVisible();
  await expect(page.getByText(/^Line 4, column 3: .*maml:para/)).toBeVisible();
  await app.openTab('Reference');
  await expect(page.getByText(FULL_COUNT)).toBeAttached();
  await reference.openTopic('Get-Service');
});
