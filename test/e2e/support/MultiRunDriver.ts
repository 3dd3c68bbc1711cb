import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { fillServerForm } from './serverSteps';

/** The steps of a run on many servers. */
export class MultiRunDriver {
  constructor(private readonly app: AppDriver) {}

  /** The cards of the run in one status, such as `OK` or `Failed`. */
  getCards(status: string) {
    return this.app.page.getByRole('button', { name: new RegExp(`^[^,]+, ${status}, `) });
  }

  /** Starts on the Servers list. */
  async selectGroup(groupName: string) {
    await this.app.pressButton('Select servers');
    await this.app.page.getByRole('checkbox', { name: new RegExp(`^${groupName}, `) }).click();
  }

  async enterCommand(command: string) {
    await this.app.pressButton('Command');
    await this.app.fillField('Command to run', command);
  }

  async runCommand(command: string) {
    await this.enterCommand(command);
    await this.app.pressButton('Run command');
  }

  async waitUntilFinished() {
    await expect(this.app.page.getByText(/^Finished on /)).toBeVisible({ timeout: 90_000 });
  }
}

/** Saves a server in a group, optionally behind a saved jump host. Starts and ends on the Servers list. */
export async function addGroupedServer(
  app: AppDriver,
  name: string,
  login: Parameters<typeof fillServerForm>[2],
  { group, jumpHostName }: { group: string; jumpHostName?: string },
) {
  await fillServerForm(app, name, login);
  await app.fillField('Group', group);
  if (jumpHostName !== undefined) {
    await app.pressButton(/^Jump host/);
    await app.page.getByRole('dialog').getByRole('button', { name: jumpHostName }).click();
    await expect(app.page.getByText(`Connect through ${jumpHostName}`)).toBeVisible();
  }
  await app.pressButton('Save');
}

/** Answers the host key questions of `serverCount` servers, each of which has its own sheet. */
export async function trustHostKeys(app: AppDriver, serverCount: number) {
  for (let index = 0; index < serverCount; index += 1) {
    const button = await app.page.getByRole('button', { name: 'Trust and connect' }).elementHandle();
    await button?.click();
    await button?.waitForElementState('hidden');
  }
}
