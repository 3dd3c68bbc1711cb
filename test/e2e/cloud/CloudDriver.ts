import { expect } from '@playwright/test';

import type { MemoryDrive } from '@dev/cloud/MemoryDrive';

import { ScriptsDriver } from '../scripts/ScriptsDriver';
import type { AppDriver } from '../support/AppDriver';

/** A file of the dev entry's sample drive. */
export const SAMPLE_FILE = {
  name: 'Show-Clock.ps1',
  path: '/Show-Clock.ps1',
  text: '# Shows the time on the server\nGet-Date\n',
};

type DriveFaults = Partial<
  Pick<MemoryDrive, 'latencyMs' | 'isGrantRevoked' | 'isUnreachable' | 'isFull' | 'shouldLoseNextUploadReply'>
>;

/** The steps on the cloud screens, and the controls of the preview's in-memory OneDrive. */
export class CloudDriver {
  readonly scripts: ScriptsDriver;

  constructor(private readonly app: AppDriver) {
    this.scripts = new ScriptsDriver(app);
  }

  getText(text: string | RegExp) {
    return this.app.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async selectSegment(name: 'On this phone' | 'Cloud') {
    await this.app.page.getByRole('radio', { name }).click();
  }

  async openCloudSegment() {
    await this.app.open();
    await this.app.openTab('Scripts');
    await this.selectSegment('Cloud');
  }

  async linkAndBrowse() {
    await this.openCloudSegment();
    await this.app.pressButton('Link OneDrive');
    await expect(this.scripts.getCard(SAMPLE_FILE.name)).toBeVisible();
  }

  async openAccountsScreen() {
    await this.app.openTab('More');
    await this.app.pressButton(/^Cloud accounts/);
  }

  async importFile(name: string) {
    await this.scripts.getCard(name).click();
    await this.app.pressButton(/^Import Keep a copy/);
    await expect(this.getText(`Imported ${name}`).first()).toBeVisible();
  }

  /** Leaves the editor open with `appendedText` typed and not yet saved. */
  async importAndEdit(name: string, appendedText: string) {
    await this.importFile(name);
    await this.selectSegment('On this phone');
    await this.scripts.openScript(name);
    await this.scripts.editor.click();
    await this.app.page.keyboard.press('ControlOrMeta+End');
    await this.app.page.keyboard.insertText(appendedText);
    await expect(this.getText('Unsaved changes')).toBeVisible();
  }

  async uploadFromEditor() {
    await this.scripts.chooseMenuItem(/^Upload to cloud/);
  }

  async setFaults(faults: DriveFaults) {
    await this.app.page.evaluate((values) => void Object.assign(poshdeckCloud.onedrive.drive, values), faults);
  }

  async writeRemoteFile(path: string, content: string | number[]) {
    await this.app.page.evaluate(
      (file) => {
        const bytesOrText = typeof file.content === 'string' ? file.content : Uint8Array.from(file.content);
        poshdeckCloud.onedrive.drive.writeFile(file.path, bytesOrText);
      },
      { path, content },
    );
  }

  /** Writes `Task-0000.ps1` and its successors. */
  async fillRemoteDirectory(directory: string, fileCount: number) {
    await this.app.page.evaluate(
      (options) => {
        for (let index = 0; index < options.fileCount; index += 1) {
          const path = `${options.directory}/Task-${String(index).padStart(4, '0')}.ps1`;
          poshdeckCloud.onedrive.drive.writeFile(path, 'Get-Date\n');
        }
      },
      { directory, fileCount },
    );
  }

  async deleteRemoteFile(path: string) {
    await this.app.page.evaluate((filePath) => poshdeckCloud.onedrive.drive.deleteFile(filePath), path);
  }

  async forceConflict(path: string) {
    await this.app.page.evaluate((filePath) => poshdeckCloud.onedrive.drive.forceConflict(filePath), path);
  }

  async readRemoteBytes(path: string) {
    const bytes = await this.app.page.evaluate((filePath) => {
      const storedFile = poshdeckCloud.onedrive.drive.readFile(filePath);
      return storedFile && [...storedFile.bytes];
    }, path);
    return bytes && Buffer.from(bytes);
  }

  async readRemoteText(path: string) {
    return (await this.readRemoteBytes(path))?.toString() ?? null;
  }
}
