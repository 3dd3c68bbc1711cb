import { expect, test } from '@test/e2e/scripts/scriptFixtures';

import { captureScreen } from './captureScreen';
import { injectReadFault } from './injectReadFault';

const LONG_NAME = 'Restart-EveryApplicationPoolOnTheFarm.ps1';
const RISKY_SCRIPT = `<#
.SYNOPSIS
Recycles one IIS application pool and clears its cache
.PARAMETER Name
The application pool to recycle.
#>
param(
    [Parameter(Mandatory)] [string] $Name,
    [ValidateSet('Graceful', 'Immediate')] [string] $Mode = 'Graceful',
    [securestring] $Password
)
Restart-WebAppPool $Name
Remove-Item "C:\\Cache\\$Name" -Recurse
`;

test('scripts list', async ({ app, page, scripts }) => {
  await scripts.open();
  await captureScreen(page, 'scripts-list');
  await scripts.getCard('Get-LowDisk.ps1').click({ delay: 800 });
  await captureScreen(page, 'scripts-menu');
  await app.pressButton('Rename');
  await app.fillField('Name', 'a/b');
  await page.keyboard.press('Enter');
  await captureScreen(page, 'scripts-rename');
  await app.pressButton('Cancel');
  await scripts.getCard('Get-LowDisk.ps1').click({ delay: 800 });
  await app.pressButton('Delete');
  await captureScreen(page, 'scripts-delete');
  await app.pressButton('Cancel');
  await app.fillField('Search scripts', 'nothing');
  await captureScreen(page, 'scripts-no-match');
});

for (const fault of ['loading', 'error'] as const) {
  test(`scripts list, ${fault}`, async ({ page, scripts }) => {
    await scripts.open();
    await page.addInitScript(injectReadFault, { keyPrefix: 'script:', fault });
    await scripts.open({ isSeeded: false });
    await captureScreen(page, `scripts-${fault}`);
  });

  test(`editor, ${fault}`, async ({ page, scripts }) => {
    await scripts.open();
    await page.evaluate(injectReadFault, { keyPrefix: 'script-text:', fault });
    await scripts.getCard('Get-LowDisk.ps1').click();
    await captureScreen(page, `editor-${fault}`);
  });
}

test('first script', async ({ app, page, scripts }) => {
  await scripts.open({ isSeeded: false });
  await captureScreen(page, 'scripts-empty');
  await app.pressButton('New');
  await captureScreen(page, 'scripts-new');
  await app.pressButton('Blank script');
  await captureScreen(page, 'editor-blank');
});

test('script import', async ({ app, page, scripts }) => {
  await scripts.open({ isSeeded: false });
  await scripts.pickFiles({
    'Größe.ps1': Buffer.from('# Pr\xfcft die Gr\xf6\xdfe\r\nGet-Service \x96Name spooler', 'latin1'),
    'notes.txt': 'text',
    'Huge.ps1': 'x'.repeat(2 ** 21),
  });
  await captureScreen(page, 'scripts-encoding');
  await app.pressButton('Use Windows-1252');
  await expect(page.getByText('2 files not imported')).toBeVisible();
  await captureScreen(page, 'scripts-import-failed');
});

test('editor', async ({ app, page, scripts }) => {
  await scripts.open();
  await scripts.openScript('Get-LowDisk.ps1');
  await scripts.lines.nth(5).click();
  await page.keyboard.press('End');
  await page.keyboard.type(' ');
  await captureScreen(page, 'editor');
  await page.keyboard.type('$');
  await captureScreen(page, 'editor-completion');
  await page.keyboard.press('Backspace');
  await app.pressButton('More actions');
  await captureScreen(page, 'editor-menu');
  await app.pressButton('Find and replace');
  await app.fillField('Find', '$drive');
  await captureScreen(page, 'editor-find');
  await app.pressButton('Back');
  await captureScreen(page, 'editor-leave');
  await scripts.open();
  await scripts.getCard('Get-LowDisk.ps1').click();
  await captureScreen(page, 'editor-draft');
});

test('signed script', async ({ page, scripts }) => {
  await scripts.open({ isSeeded: false });
  await scripts.importAndOpenScript(LONG_NAME, 'Get-Date\n\r\n# SIG # Begin signature block\r\n# MIIFuQYJ\r\n');
  await scripts.editor.press('Space');
  await expect(page.getByText(/^Imported/)).toBeHidden();
  await captureScreen(page, 'editor-signature');
});

test('run form', async ({ app, page, scripts }) => {
  await scripts.open();
  await scripts.pickFiles({ [LONG_NAME]: RISKY_SCRIPT });
  await app.fillField('Search scripts', 'pool');
  await app.pressButton(`Run ${LONG_NAME}`);
  await captureScreen(page, 'run-server-picker');
  await scripts.chooseServer('Print server');
  await app.pressButton('Run script');
  await captureScreen(page, 'run-form');
});
