import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';

/** The steps on the Console screen. */
export class ConsoleDriver {
  constructor(private readonly app: AppDriver) {}

  get output() {
    return this.app.page.getByRole('log', { name: 'Output' });
  }

  get input() {
    return this.app.page.getByLabel('Command', { exact: true });
  }

  /** Starts on the Servers list. */
  async open(serverName: string) {
    await this.app.pressButton(new RegExp(`^${serverName}`));
  }

  /** Starts on the Servers list. */
  async connect(serverName: string) {
    await this.open(serverName);
    await expect(this.app.page.getByText(/^Connected · (PowerShell|PS)/)).toBeVisible();
  }

  async send(command: string) {
    await this.input.fill(command);
    await this.app.pressButton('Send');
    await expect(this.input).toHaveValue('');
  }

  async waitUntilIdle() {
    await expect(this.app.page.getByRole('button', { name: 'Stop', exact: true })).toBeDisabled();
  }

  async run(command: string) {
    await this.send(command);
    await this.waitUntilIdle();
  }
}
