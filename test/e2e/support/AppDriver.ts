import { expect, type Page } from '@playwright/test';

import type { PreviewServer } from '@test/support/previewServer';

/** The steps that tests of every feature share. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly preview: PreviewServer,
  ) {}

  /** The local SSH server, which runs real PowerShell. The seeded server "This computer" points at it. */
  get localSsh() {
    const login = this.preview.configuration.localSsh;
    if (!login) throw new Error('The e2e tests need pwsh on the PATH');
    return login;
  }

  async open({ isSeeded = true } = {}) {
    await this.page.goto(isSeeded ? this.preview.url : `${this.preview.url}/?seed=none`);
    await expect(this.page.getByRole('tab', { name: 'Servers' })).toBeVisible();
  }

  async openTab(name: 'Servers' | 'Scripts' | 'Reference' | 'More') {
    await this.page.getByRole('tab', { name }).click();
  }

  /** A string must equal the button's whole accessible name. */
  async pressButton(name: string | RegExp) {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async fillField(label: string, text: string) {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  }

  /** Returns every key and value of the stand-in for AsyncStorage (`records`) or for secure storage (`secrets`). */
  readStorage(name: 'records' | 'secrets') {
    return this.page.evaluate(
      (databaseName) =>
        new Promise<Record<string, string>>((resolve) => {
          const request = indexedDB.open(databaseName);
          request.onupgradeneeded = () => request.result.createObjectStore('values');
          request.onsuccess = () => {
            const store = request.result.transaction('values').objectStore('values');
            const keys = store.getAllKeys();
            const values = store.getAll() as IDBRequest<string[]>;
            values.onsuccess = () =>
              resolve(Object.fromEntries(values.result.map((value, index) => [keys.result[index] as string, value])));
          };
        }),
      `poshdeck-${name}`,
    );
  }
}
