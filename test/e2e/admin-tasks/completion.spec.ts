import { ConsoleDriver } from '../support/ConsoleDriver';
import { expect, test } from '../support/fixtures';
import { TapCounter } from './TapCounter';

const COMMAND = 'Get-ChildItem -Path /var/log -Recurse | Measure-Object';

test('enters a command through completion in at most half as many taps as it has characters', async ({ app, page }) => {
  const counter = new TapCounter();
  const { input } = new ConsoleDriver(app);
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  async function tapSuggestion(label: string) {
    // Scrolling the row would be a gesture that the count omits.
    await expect(getButton(`Suggestion: ${label}`)).toBeInViewport({ ratio: 0.5 });
    await counter.tap(getButton(`Suggestion: ${label}`));
  }
  await app.open();

  await counter.tap(getButton(/^This computer/));
  await expect(page.getByText(/^Connected · PowerShell/)).toBeVisible();
  await counter.tap(input);
  await counter.typeText(input, 'g');
  await tapSuggestion('Get-ChildItem');
  await tapSuggestion('-Path');
  await counter.typeText(input, '/v');
  await tapSuggestion('var/');
  await counter.typeText(input, 'log ');
  await tapSuggestion('-Recurse');
  await counter.tap(getButton('|'));
  await counter.typeText(input, 'm');
  await tapSuggestion('Measure-Object');

  await expect(input).toHaveValue(`${COMMAND} `);
  test.info().annotations.push({ type: 'tapCount', description: String(counter.tapCount) });
  expect(counter.tapCount).toBeLessThanOrEqual(COMMAND.length / 2);
});
