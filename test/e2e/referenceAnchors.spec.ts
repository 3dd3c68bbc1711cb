import { expect, test, type Page } from '@playwright/test';

import { createPageBody } from '@/services/reference/page/createPageBody';
import { createPageDocument } from '@/services/reference/page/createPageDocument';
import { renderTopic } from '@/services/reference/page/renderTopic';

// The preview scrolls its frame by script. These tests load the document as the phone does: at an address, without script.
test.use({ javaScriptEnabled: false });

const PAGE_URL = 'http://127.0.0.1/topic';
const LONG_TEXT = '<p>Text</p>'.repeat(200);
const PARAMETER = '<details id="-name"><summary>-Name</summary><p>Names the widget.</p></details>';

const TOPIC = renderTopic({
  kind: 'cmdlet',
  name: 'Get-Widget',
  synopsis: 'Gets widgets.',
  source: 'standard',
  links: [],
  sections: [
    { id: 'description', title: 'Description', html: LONG_TEXT },
    { id: 'parameters', title: 'Parameters', html: LONG_TEXT + PARAMETER + LONG_TEXT },
    { id: 'examples', title: 'Examples', html: LONG_TEXT },
  ],
});

async function openPage(page: Page, anchor = '') {
  const bodyHtml = createPageBody(TOPIC.html, anchor);
  const body = createPageDocument({ title: TOPIC.name, bodyHtml, fonts: [], fontScale: 1 });
  await page.route(PAGE_URL, (route) => route.fulfill({ contentType: 'text/html', body }));
  await page.goto(`${PAGE_URL}#${anchor}`);
}

test('a section link scrolls past sections that are not laid out yet', async ({ page }) => {
  await openPage(page);

  await page.getByRole('link', { name: 'Examples' }).click();

  await expect(page.getByRole('heading', { name: 'Examples' })).toBeInViewport();
});

test('a page opened at a parameter shows its description', async ({ page }) => {
  await openPage(page, '-name');

  await expect(page.getByText('Names the widget.')).toBeInViewport();
});
