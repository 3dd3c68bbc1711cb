import { MAX_SCRIPT_BYTES } from '@/constants/limits';

import { ReferenceDriver } from '../support/ReferenceDriver';
import { expect, test } from './scriptFixtures';

const SIGNED_SCRIPT = 'Get-Date\n\r\n# SIG # Begin signature block\r\n# MIIF\r\n# SIG # End signature block\r\n';

test.beforeEach(({ scripts }) => scripts.open({ isSeeded: false }));

test('a toolbar key types its symbol and leaves the focus in the editor', async ({ app, page, scripts }) => {
  await scripts.createBlankScript();

  await app.pressButton('$');
  await page.keyboard.type('a');
  await app.pressButton('Cursor left');
  await page.keyboard.type('b');

  await expect(scripts.lines).toHaveText(['$ba']);
});

test('Undo and Redo reverse each other', async ({ app, page, scripts }) => {
  await scripts.importAndOpenScript('A.ps1', '1');
  await scripts.editor.press('End');
  await page.keyboard.type('2');

  await app.pressButton('Undo');
  await expect(scripts.lines).toHaveText(['1']);
  await app.pressButton('Redo');
  await expect(scripts.lines).toHaveText(['12']);
});

test('Tab accepts a completion', async ({ page, scripts }) => {
  await scripts.importAndOpenScript('A.ps1', '$volumes = 1\n');
  await scripts.editor.press('Control+End');
  await page.keyboard.type('$vo');
  await expect(page.getByRole('option', { name: '$volumes' })).toBeVisible();

  await page.keyboard.press('Tab');

  await expect(scripts.lines.last()).toHaveText('$volumes');
});

test('replace all treats backslashes and dollar signs as text', async ({ app, page, scripts }) => {
  await scripts.importAndOpenScript('A.ps1', 'C:\\temp\nc:\\TEMP');
  await scripts.editor.press('Control+f');
  await app.fillField('Find', 'c:\\temp');
  await expect(page.getByText('1 of 2')).toBeVisible();
  await app.fillField('Replace with', '$1\\new');

  await app.pressButton('All');

  await expect(scripts.lines).toHaveText(['$1\\new', '$1\\new']);
});

test('find scrolls its match into view', async ({ app, scripts }) => {
  const filler = 'Get-Date\n'.repeat(200);
  await scripts.importAndOpenScript('A.ps1', `${filler}needle\n${filler}`);
  await scripts.editor.press('Control+f');

  await app.fillField('Find', 'needle');

  await expect(scripts.editor.getByText('needle')).toBeInViewport({ ratio: 1 });
});

test('typing in the find field leaves the script unchanged', async ({ page, scripts }) => {
  await scripts.importAndOpenScript('A.ps1', 'one two');
  await scripts.editor.press('Control+f');
  await expect(page.getByLabel('Find', { exact: true })).toBeFocused();

  await page.keyboard.type('two');

  await expect(page.getByText('1 of 1')).toBeVisible();
  await expect(scripts.lines).toHaveText(['one two']);
});

test('the wrap toggle wraps long lines', async ({ scripts }) => {
  await scripts.importAndOpenScript('A.ps1', 'Get-Date; '.repeat(30));

  await scripts.chooseMenuItem('Wrap long lines');

  await expect.poll(async () => (await scripts.editor.boundingBox())?.width).toBeLessThan(390);
});

test('typed text is offered back after the app is ended', async ({ app, page, scripts }) => {
  await scripts.createBlankScript();
  await page.keyboard.type('Get-Uptime');
  await expect.poll(async () => Object.values(await app.readStorage('records')).join()).toContain('"Get-Uptime"');

  await scripts.open({ isSeeded: false });
  await scripts.getCard('Untitled.ps1').click();
  await app.pressButton('Restore changes');

  await expect(scripts.lines).toHaveText(['Get-Uptime']);
});

test('a paste past 1 MB is refused and the text stays', async ({ page, scripts }) => {
  await scripts.importAndOpenScript('A.ps1', 'Get-Date');
  await page.evaluate((length) => navigator.clipboard.writeText('x'.repeat(length)), MAX_SCRIPT_BYTES);

  await scripts.editor.press('Control+v');

  await expect(page.getByText('Not added: a script can be 1 MB at most.')).toBeVisible();
  await expect(scripts.lines).toHaveText(['Get-Date']);
});

test('a signed UTF-16 file is shared byte for byte after an edit is undone', async ({ app, page, scripts }) => {
  const bytes = Buffer.from(`\uFEFF${SIGNED_SCRIPT}`, 'utf16le');
  await scripts.importAndOpenScript('Signed.ps1', bytes);
  await scripts.editor.press('Enter');
  await expect(page.getByText("This edit breaks the script's signature")).toBeVisible();

  await app.pressButton('Undo');

  expect(await scripts.shareScript()).toEqual(bytes);
});

test('an edited Windows-1252 file keeps its code page and line endings', async ({ app, page, scripts }) => {
  await scripts.pickFiles({ 'Ansi.ps1': Buffer.from('a \x96b\r\n', 'latin1') });
  await expect(page.getByText('a –b')).toBeVisible();
  await app.pressButton('Use Windows-1252');
  await scripts.openScript('Ansi.ps1');

  await scripts.editor.press('Control+End');
  await page.keyboard.insertText('ö');
  await page.keyboard.press('Enter');

  expect(await scripts.shareScript()).toEqual(Buffer.from('a \x96b\r\n\xf6\r\n', 'latin1'));
});

test('a new script is shared with one UTF-8 BOM', async ({ page, scripts }) => {
  await scripts.createBlankScript();

  await page.keyboard.insertText('"done ✓"');

  expect(await scripts.shareScript()).toEqual(Buffer.from('\uFEFF"done ✓"'));
});

test.describe('with the reference downloaded', () => {
  test.beforeEach(async ({ app, scripts }) => {
    await new ReferenceDriver(app).download();
    await app.openTab('Scripts');
    await scripts.createBlankScript();
  });

  test('a tap on a suggestion completes a parameter', async ({ page, scripts }) => {
    await page.keyboard.type('Get-Service -Na');

    await page.getByRole('option', { name: /^-Name/ }).click();

    await expect(scripts.lines).toHaveText(['Get-Service -Name']);
  });

  test('the Cmdlet button inserts a command at the cursor', async ({ app, page, scripts }) => {
    await page.keyboard.type('$a = ');
    await app.pressButton('Cmdlet');
    await page.getByRole('dialog').getByRole('searchbox').fill('Get-Service');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Get-Service/ })
      .click();

    await app.pressButton('Insert');

    await expect(scripts.lines).toHaveText(['$a = Get-Service']);
  });

  test('help opens the page of the cmdlet at the cursor', async ({ page, scripts }) => {
    await page.keyboard.insertText('get-service spooler');

    await scripts.chooseMenuItem('Help for get-service');

    await expect(page.getByRole('heading', { name: 'Get-Service', exact: true })).toBeVisible();
  });
});
