import AxeBuilder from '@axe-core/playwright';

import type { HelpTopic } from '@/services/reference/HelpTopic';
import { expect, test } from '@test/e2e/support/fixtures';
import { BUNDLE_URL_PATTERN, ReferenceDriver } from '@test/e2e/support/ReferenceDriver';

let reference: ReferenceDriver;

test.beforeEach(async ({ app }) => {
  reference = new ReferenceDriver(app);
  await app.open();
});

test('dragging along the index bar follows the finger', async ({ page }) => {
  await reference.download();

  await page.mouse.move(...(await reference.getLetterPosition('A')));
  await page.mouse.down();
  await page.mouse.move(...(await reference.getLetterPosition('T')), { steps: 10 });

  await expect(reference.getRow('Test-Connection')).toBeInViewport();
});

test('a section link scrolls to its section', async () => {
  await reference.download();
  const topicPage = await reference.openTopic('Get-Service');

  await topicPage.getByRole('navigation').getByRole('link', { name: 'Examples' }).click();

  await expect(topicPage.getByRole('heading', { name: 'Check one service' })).toBeInViewport();
});

test('Use in Console inserts the example without running it', async ({ app, page }) => {
  await reference.download();
  const topicPage = await reference.openTopic('Stop-Service');

  await topicPage.getByRole('button', { name: 'Use in Console' }).click();
  await app.pressButton(/Print server/);

  await expect(page.getByRole('textbox', { name: 'Command' })).toHaveValue('Stop-Service -Name spooler');
  expect(Object.keys(await app.readStorage('records')).filter((key) => key.startsWith('history'))).toEqual([]);
});

test('markup in a bundle loads nothing', async ({ page, preview }) => {
  const markup = `<img src="${preview.url}/probe"><link rel="stylesheet" href="${preview.url}/probe"><script src="${preview.url}/probe"></script>`;
  const probeUrls: string[] = [];
  await page.route('**/probe', (route) => {
    probeUrls.push(route.request().url());
    return route.abort();
  });
  await page.route(BUNDLE_URL_PATTERN, async (route) => {
    const topics = (await (await route.fetch()).json()) as HelpTopic[];
    await route.fulfill({ json: topics.map((topic) => ({ ...topic, html: markup + topic.html })) });
  });
  await reference.download();

  const topicPage = await reference.openTopic('Get-Date');

  await expect(topicPage.locator('img')).toHaveJSProperty('complete', true);
  expect(probeUrls).toEqual([]);
});

test('a page passes the WCAG 2.2 AA checks', async ({ page }) => {
  await reference.download();
  const topicPage = await reference.openTopic('Get-Service');
  // axe cannot run in a frame that allows no script, so the frame's document becomes the page.
  const html = await topicPage.locator('html').evaluate((element) => element.outerHTML);
  await page.goto('about:blank');
  await page.setContent(html);

  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa', 'wcag22aa']).analyze();

  expect(violations).toEqual([]);
});
