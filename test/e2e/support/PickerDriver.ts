import type { AppDriver } from './AppDriver';

/** The steps in the Cmdlet picker. */
export class PickerDriver {
  constructor(private readonly app: AppDriver) {}

  async search(text: string) {
    await this.app.fillField('Search cmdlets', text);
  }

  /** Starts in the Console or the editor. */
  async chooseCmdlet(name: string) {
    await this.app.pressButton('Cmdlet');
    await this.search(name);
    await this.app.pressButton(name);
  }

  async toggleParameter(name: string) {
    await this.app.page.getByRole('checkbox', { name: `-${name}`, exact: true }).click();
  }

  async chooseOption(name: string) {
    await this.app.page.getByRole('radio', { name, exact: true }).click();
  }
}
