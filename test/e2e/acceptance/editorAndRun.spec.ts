import { syntaxColors } from '@/constants/theme';

import { expect, test } from '../scripts/scriptFixtures';

function toCssColor(hexColor: string) {
  return `rgb(${[...Buffer.from(hexColor.slice(1), 'hex')].join(', ')})`;
}

test('check 8: a new script is coloured, saved and run on real PowerShell', async ({ app, page, scripts }) => {
  await scripts.open();
  await scripts.createBlankScript();

  await page.keyboard.type('Get-Process | Select -First 3');
  for (const commandName of ['Get-Process', 'Select']) {
    await expect(scripts.editor.getByText(commandName)).toHaveCSS('color', toCssColor(syntaxColors.command));
  }
  await app.pressButton('Save');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await scripts.runOnLocalServer();

  await expect(scripts.output).toContainText('ProcessName');
  await expect(scripts.output.getByRole('img', { name: 'OK' })).toHaveCount(1);
});
