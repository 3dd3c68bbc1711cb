import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';
import { ConsoleDriver } from '../support/ConsoleDriver';

/** The steps on the Scripts tab and in the editor that tests, screenshots and the benchmark share. */
export class ScriptsDriver {
  constructor(private readonly app: AppDriver) {}

  get editor() {
    return this.app.page.getByRole('textbox', { name: 'Script text' });
  }

  /** The text of each line that the editor has drawn. */
  get lines() {
    return this.editor.locator('.cm-line');
  }

  /** The Console's output. */
  get output() {
    return new ConsoleDriver(this.app).output;
  }

  getCard(scriptName: string) {
    const title = this.app.page.getByText(scriptName, { exact: true });
    return this.app.page.getByRole('button').filter({ has: title, visible: true });
  }

  async open(options?: { isSeeded: boolean }) {
    await this.app.open(options);
    await this.app.openTab('Scripts');
  }

  async createBlankScript() {
    await this.app.pressButton('New');
    await this.app.pressButton('Blank script');
    await this.editor.click();
  }

  async pickFiles(files: Record<string, string | Buffer>) {
    await this.app.pressButton('New');
    const fileChooser = this.app.page.waitForEvent('filechooser');
    await this.app.page.getByRole('dialog').getByRole('button', { name: 'Import files' }).click();
    const payloads = Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'text/plain',
      buffer: Buffer.from(content),
    }));
    await (await fileChooser).setFiles(payloads);
  }

  async openScript(scriptName: string) {
    await this.getCard(scriptName).click();
    await expect(this.editor).toBeVisible();
  }

  async importAndOpenScript(scriptName: string, content: string | Buffer) {
    await this.pickFiles({ [scriptName]: content });
    await this.openScript(scriptName);
  }

  async chooseMenuItem(label: string | RegExp) {
    await this.app.pressButton('More actions');
    await this.app.pressButton(label);
  }

  /** Shares the script that is open in the editor, and returns the file's bytes. */
  async shareScript() {
    const download = this.app.page.waitForEvent('download');
    await this.chooseMenuItem('Share');
    return readFile(await (await download).path());
  }

  async chooseServer(serverName: string) {
    await this.app.page.getByRole('dialog').getByRole('button', { name: serverName }).click();
  }

  async confirmRun() {
    await this.app.pressButton('Run script');
  }

  /** Runs the script that is open in the editor on the local PowerShell. */
  async runOnLocalServer() {
    await this.app.pressButton('Run');
    await this.chooseServer('This computer');
  }
}
