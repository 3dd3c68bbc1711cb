import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { MOTION_DURATION_MS } from '@/constants/theme';

/** Writes screenshots/SIZE/NAME.png, then checks the screen against WCAG 2.2 AA. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(3 * MOTION_DURATION_MS);
  const size = test.info().project.name.replace('screenshots-', '');
  await page.screenshot({ path: `screenshots/${size}/${name}.png` });

  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // The arrow keys scroll the editor's suggestions while the focus stays in the text, which axe cannot see.
    .exclude('.cm-tooltip-autocomplete')
    // axe cannot run in a frame that allows no script. test/e2e/referencePage.spec.ts checks those pages.
    .exclude('iframe[sandbox]')
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}
