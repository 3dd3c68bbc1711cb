import { test as baseTest, expect } from '@playwright/test';

import { startPreviewServer, type PreviewServer } from '@test/support/previewServer';

import { AppDriver } from './AppDriver';

export { expect };

export const test = baseTest.extend<{ app: AppDriver }, { preview: PreviewServer }>({
  preview: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const preview = await startPreviewServer();
      await provide(preview);
      preview.stop();
    },
    { scope: 'worker' },
  ],

  app: async ({ page, preview }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(new AppDriver(page, preview));
    expect(uncaughtErrors).toEqual([]);
  },
});
