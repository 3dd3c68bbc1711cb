import type { AppDriver } from '../support/AppDriver';
import { ConsoleDriver } from '../support/ConsoleDriver';
import { expect, test } from '../support/fixtures';
import { PickerDriver } from '../support/PickerDriver';

const DEFINITION = `function Show-Widget {
  <#
  .SYNOPSIS
  Shows a widget.
  #>
  param([Parameter(Mandatory)] [string] $Name, [DayOfWeek] $Day, [switch] $Force)
  "name=[$Name] day=$Day force=$Force"
}`;

async function chooseSessionFunction(app: AppDriver) {
  const consoleScreen = new ConsoleDriver(app);
  const picker = new PickerDriver(app);
  await app.open();
  await consoleScreen.connect('This computer');
  await consoleScreen.run(DEFINITION);
  await picker.chooseCmdlet('Show-Widget');
  return { consoleScreen, picker };
}

test("real PowerShell receives the values entered for the server's own command", async ({ app }) => {
  const { consoleScreen, picker } = await chooseSessionFunction(app);
  await app.fillField('Name value', 'O’Brien $(1+1)');
  await picker.toggleParameter('Day');
  await picker.chooseOption('Friday');
  await picker.toggleParameter('Force');
  await app.pressButton('Insert');
  await expect(consoleScreen.input).toHaveValue("Show-Widget -Name 'O’’Brien $(1+1)' -Day Friday -Force");

  await app.pressButton('Send');

  await expect(consoleScreen.output).toContainText('name=[O’Brien $(1+1)] day=Friday force=True');
});

test("a server command's help is saved and opens as a page", async ({ app, page }) => {
  await chooseSessionFunction(app);

  await app.pressButton('Save help for offline reading');
  await app.pressButton('Open help page');

  await expect(page.frameLocator('iframe').getByText('Shows a widget.').first()).toBeVisible();
});
