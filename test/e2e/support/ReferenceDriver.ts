import { expect, type Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';

export const BUNDLE_URL_PATTERN = '**/reference/bundle.json';

export class ReferenceDriver {
  private readonly page: Page;

  constructor(private readonly app: AppDriver) {
    this.page = app.page;
  }

  get indexBar() {
    return this.page.getByRole('slider', { name: 'Alphabetical index' });
  }

  /** Every cmdlet row that the list has rendered. */
  get cmdletRows() {
    return this.page.getByRole('button', { name: /^[A-Z]\w+-[A-Z]/ });
  }

  getRow(topicName: string) {
    return this.page.getByRole('button').filter({ has: this.page.getByText(topicName, { exact: true }) });
  }

  getTopicPage(topicName: string) {
    return this.page.getByTitle(topicName, { exact: true }).filter({ visible: true }).contentFrame();
  }

  async download() {
    await this.app.openTab('Reference');
    await this.app.pressButton('Download reference');
    await expect(this.page.getByText('Available offline')).toBeVisible({ timeout: 120_000 });
  }

  search(text: string) {
    return this.page.getByRole('searchbox').fill(text);
  }

  async openTopic(topicName: string) {
    await this.search(topicName);
    await expect(this.page.getByRole('heading', { name: 'Matches' })).toBeVisible();
    await this.getRow(topicName).click();
    await expect(this.getTopicPage(topicName).getByRole('heading', { level: 1 })).toBeVisible();
    return this.getTopicPage(topicName);
  }

  /** The bar handles touches itself, so a letter is a position on it and not a target of its own. */
  async getLetterPosition(letter: string) {
    const box = await this.indexBar.getByText(letter, { exact: true }).boundingBox();
    if (!box) throw new Error(`The index bar does not show letter ${letter}`);
    return [box.x + box.width / 2, box.y + box.height / 2] as const;
  }

  async openCustomHelp() {
    await this.app.openTab('More');
    await this.app.pressButton(/Custom help/);
  }

  /** Does what copying a file with the Files app or Finder does on a phone. */
  async writeSharedFile(name: string, text: string) {
    await this.page.evaluate(
      (file) =>
        new Promise((resolve) => {
          const request = indexedDB.open('poshdeck-shared-files');
          request.onupgradeneeded = () => request.result.createObjectStore('values');
          request.onsuccess = () => {
            const transaction = request.result.transaction('values', 'readwrite');
            transaction.objectStore('values').put(new Blob([file.text]), file.name);
            transaction.oncomplete = () => resolve(undefined);
          };
        }),
      { name, text },
    );
  }
}
