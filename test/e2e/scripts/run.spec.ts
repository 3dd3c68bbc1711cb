import { MAX_SCRIPT_BYTES } from '@/constants/limits';

import { expect, test } from './scriptFixtures';

const SECRET = 'correct horse';
const SCRIPT_WITH_PARAMETERS = `param([Parameter(Mandatory)] [string] $Name, [Parameter(Mandatory)] [securestring] $Pin)
"received <$Name> and $($Pin.Length) characters"`;

test.beforeEach(({ scripts }) => scripts.open());

test('exit ends the script with its code and the session lives', async ({ app, scripts }) => {
  await scripts.importAndOpenScript('A.ps1', 'exit 3');
  await scripts.runOnLocalServer();
  await expect(scripts.output).toContainText(/code 3/i);

  await app.fillField('Command', '"still " + "here"');
  await app.pressButton('Send');

  await expect(scripts.output).toContainText('still here');
});

test('a 1 MB script runs to its end', async ({ scripts }) => {
  const lastLine = "'the end'";
  const comments = `${'#'.repeat(99)}\n`.repeat(Math.floor((MAX_SCRIPT_BYTES - lastLine.length) / 100));
  await scripts.importAndOpenScript('A.ps1', comments + lastLine.padStart(MAX_SCRIPT_BYTES - comments.length));

  await scripts.runOnLocalServer();
  await scripts.confirmRun();

  await expect(scripts.output).toContainText('the end', { timeout: 90_000 });
});

test('an unmet #requires stops the script and says why', async ({ scripts }) => {
  await scripts.importAndOpenScript('A.ps1', '#requires -Version 99\n"it ran"');

  await scripts.runOnLocalServer();

  await expect(scripts.output).toContainText('#requires');
  await expect(scripts.output).not.toContainText('it ran');
});

test('$PSScriptRoot is the directory of the script', async ({ scripts }) => {
  await scripts.importAndOpenScript('A.ps1', '"found " + (Get-ChildItem "$PSScriptRoot\\*").Name');

  await scripts.runOnLocalServer();

  await expect(scripts.output).toContainText('found A.ps1');
});

for (const [errorKind, body] of [
  ['syntax', '"first"\n"second"\nif ('],
  ['runtime', '"first"\n"second"\nthrow "stop"'],
] as const) {
  test(`a ${errorKind} error leads to its line in the editor`, async ({ app, page, scripts }) => {
    await scripts.pickFiles({ 'A.ps1': body });
    await app.pressButton('Run A.ps1');
    await scripts.chooseServer('This computer');

    await app.pressButton('Open line 3');

    await expect(page.getByText(/^Ln 3,/)).toBeVisible();
  });
}

test('an error returns to the editor that holds the unsaved text', async ({ app, page, scripts }) => {
  await scripts.createBlankScript();
  await page.keyboard.insertText('1\nthrow "unsaved"\n3');
  await scripts.runOnLocalServer();

  await app.pressButton('Open line 2');

  await expect(scripts.editor.locator('.cm-errorLine')).toHaveText('throw "unsaved"');
});

test('Run selection runs only the selected line', async ({ page, scripts }) => {
  await scripts.importAndOpenScript('A.ps1', '"not selected"\n"line $((Get-PSCallStack)[0].ScriptLineNumber)"');
  await scripts.editor.press('Control+End');
  await page.keyboard.press('Shift+Home');

  await page.keyboard.press('F8');
  await scripts.chooseServer('This computer');

  await expect(scripts.output).toContainText('line 2');
  await expect(scripts.output).not.toContainText('not selected');
});

test('an error in a selection leads to its line', async ({ page, scripts }) => {
  await scripts.importAndOpenScript('A.ps1', '"not selected"\n"selected"\nthrow "bad"');
  await scripts.editor.press('Control+End');
  await page.keyboard.press('Shift+ArrowUp');
  await page.keyboard.press('Shift+Home');
  await page.keyboard.press('F8');
  await scripts.chooseServer('This computer');

  await page.getByText('Open line 3').click();

  await expect(page.getByText('Ln 3, Col 1')).toBeVisible();
});

test.describe('a script with parameters', () => {
  test.beforeEach(async ({ app, scripts }) => {
    await scripts.importAndOpenScript('A.ps1', SCRIPT_WITH_PARAMETERS);
    await scripts.runOnLocalServer();
    await app.fillField('Name value', "O’Brien'; $(1+1)");
    await app.fillField('Pin value', SECRET);
    await scripts.confirmRun();
    await expect(scripts.output).toContainText('received');
  });

  test('receives each value exactly', async ({ scripts }) => {
    await expect(scripts.output).toContainText(`received <O’Brien'; $(1+1)> and ${SECRET.length} characters`);
  });

  test('leaves its secret out of storage', async ({ app }) => {
    const storedText = JSON.stringify(await app.readStorage('records'));

    expect(storedText).toContain('-Pin ****');
    expect(storedText).not.toContain(SECRET);
  });

  test('opens its form again from History, without the secret', async ({ app, page }) => {
    await app.pressButton('History');

    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^A\.ps1/ })
      .click();

    await expect(page.getByLabel('Name value', { exact: true })).toHaveValue("O’Brien'; $(1+1)");
    await expect(page.getByLabel('Pin value', { exact: true })).toHaveValue('');
  });
});
