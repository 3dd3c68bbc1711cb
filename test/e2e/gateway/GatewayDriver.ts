import { expect } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';
import { ConsoleDriver } from '../support/ConsoleDriver';
import { openServerMenu } from '../support/serverSteps';

/** The steps on the preview's seeded server "Mock gateway". */
export class GatewayDriver {
  readonly console: ConsoleDriver;

  constructor(private readonly app: AppDriver) {
    this.console = new ConsoleDriver(app);
  }

  get gatewayPage() {
    return this.app.page.frameLocator('iframe[title="Gateway page"]');
  }

  async openForm() {
    await this.app.open();
    await openServerMenu(this.app, 'Mock gateway');
    await this.app.pressButton('Edit');
  }

  /** `computerName` picks the mock's outcome. */
  async openConsole(computerName: string) {
    await this.openForm();
    await this.app.fillField('Target computer', computerName);
    await this.app.fillField('Password', this.app.preview.configuration.mockGateway?.password ?? '');
    await this.app.pressButton('Save');
    await this.console.open('Mock gateway');
  }

  async connect() {
    await this.app.open();
    await this.console.open('Mock gateway');
    await expect(this.app.page.getByRole('button', { name: 'Script', exact: true })).toBeEnabled();
  }
}
