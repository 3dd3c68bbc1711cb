import { ConsoleDriver } from '@test/e2e/support/ConsoleDriver';
import { expect, test } from '@test/e2e/support/fixtures';

import { captureScreen } from './captureScreen';

/** What a keyboard leaves of a tall and of a short phone. The preview has no keyboard. */
const COMPACT_HEIGHT = 460;
const SINGLE_ROW_HEIGHT = 332;

test('completion', async ({ app, page }) => {
  const consoleScreen = new ConsoleDriver(app);
  await app.open();
  await consoleScreen.connect('This computer');
  await consoleScreen.run('Get-Date');
  await consoleScreen.run('Get-Verb | Select-Object -First 12 Verb, Group');
  await app.pressButton('History');
  await page.getByRole('button', { name: 'Pin command' }).last().click();
  await captureScreen(page, 'completion-history');
  await page.keyboard.press('Escape');
  await captureScreen(page, 'completion-pinned');

  await consoleScreen.input.fill("$limit = 10MB; Get-ChildItem -Filter '*.log' -Path /var/l");
  await expect(page.getByRole('button', { name: 'Suggestion: log/' })).toBeVisible();
  await captureScreen(page, 'completion-paths');

  const width = page.viewportSize()?.width ?? 0;
  await consoleScreen.input.fill('Restart-');
  await page.setViewportSize({ width, height: COMPACT_HEIGHT });
  await captureScreen(page, 'completion-compact');
  await page.setViewportSize({ width, height: SINGLE_ROW_HEIGHT });
  await captureScreen(page, 'completion-single-row');
});
