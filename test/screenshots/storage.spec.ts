import type { AppDriver } from '@test/e2e/support/AppDriver';
import { expect, test } from '@test/e2e/support/fixtures';

import { captureScreen } from './captureScreen';
import { injectReadFault } from './injectReadFault';

async function importFile(app: AppDriver, file: string | { name: string; mimeType: string; buffer: Buffer }) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Import');
  await (await fileChooser).setFiles(file);
}

test('damaged data', async ({ app, page }) => {
  await app.open();
  const [keyPrefix = ''] = Object.keys(await app.readStorage('records')).filter((key) => key.startsWith('server:'));
  await page.addInitScript(injectReadFault, { keyPrefix, fault: 'corrupt' } as const);
  await app.open();
  await expect(page.getByText('1 saved item could not be read')).toBeVisible();
  await captureScreen(page, 'storage-damaged');
});

test('start-up failure', async ({ app, page }) => {
  await page.addInitScript(injectReadFault, { keyPrefix: 'schemaVersion', fault: 'error' } as const);
  await page.goto(`${app.preview.url}/?seed=none`);
  await expect(page.getByText('Poshdeck could not open its data')).toBeVisible();
  await captureScreen(page, 'storage-startup-failed');
});

test('export and import', async ({ app, page }) => {
  await app.open();
  await app.openTab('More');
  await app.pressButton(/^Settings/);
  const download = page.waitForEvent('download');
  await app.pressButton('Export');
  await importFile(app, await (await download).path());
  await expect(page.getByText(/already here/)).toBeInViewport();
  await captureScreen(page, 'transfer-imported');

  await importFile(app, { name: 'notes.json', mimeType: 'application/json', buffer: Buffer.from('{}') });
  await expect(page.getByText('The import did not finish')).toBeInViewport();
  await captureScreen(page, 'transfer-import-failed');

  await page.evaluate(injectReadFault, { keyPrefix: 'script-text:', fault: 'error' } as const);
  await app.pressButton('Export');
  await expect(page.getByText('The export did not finish')).toBeInViewport();
  await captureScreen(page, 'transfer-export-failed');
});
