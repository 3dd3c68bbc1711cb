import { ScriptsDriver } from '@test/e2e/scripts/ScriptsDriver';
import { expect, test } from '@test/e2e/support/fixtures';
import { addGroupedServer, MultiRunDriver, trustHostKeys } from '@test/e2e/support/MultiRunDriver';
import { startOpenSshServer } from '@test/integration/support/startOpenSshServer';

import { TapCounter } from './TapCounter';

const SCRIPT = "if ($env:USER -eq 'legacy') { throw 'The disk is full' }\n'Enough space'";

test('running a saved script on a group of five and opening the one failure takes at most 8 taps', async ({
  app,
  page,
}) => {
  const failingServer = await startOpenSshServer({ username: 'legacy' });
  try {
    const multiRun = new MultiRunDriver(app);
    const scripts = new ScriptsDriver(app);
    await scripts.open({ isSeeded: false });
    await scripts.pickFiles({ 'Test-Disk.ps1': SCRIPT });
    await expect(scripts.getCard('Test-Disk.ps1')).toBeVisible();
    await app.openTab('Servers');
    for (const number of [1, 2, 3, 4, 5]) {
      await addGroupedServer(app, `WEB-${number}`, number === 4 ? failingServer : app.localSsh, { group: 'Web' });
    }
    await multiRun.selectGroup('Web');
    await multiRun.runCommand('Get-Date');
    await trustHostKeys(app, 5);
    await multiRun.waitUntilFinished();
    await app.open({ isSeeded: false });
    const counter = new TapCounter();

    await counter.tap(page.getByRole('button', { name: 'Select servers' }));
    await counter.tap(page.getByRole('checkbox', { name: 'Web, 5 servers' }));
    await counter.tap(page.getByRole('button', { name: 'Script', exact: true }));
    await counter.tap(page.getByRole('dialog').getByRole('button', { name: 'Test-Disk.ps1' }));
    await counter.tap(page.getByRole('button', { name: 'Run script' }));
    await multiRun.waitUntilFinished();
    await expect(multiRun.getCards('OK')).toHaveCount(4);
    await counter.tap(multiRun.getCards('Failed'));

    await expect(page.getByRole('log')).toContainText('The disk is full');
    expect(counter.tapCount).toBeLessThanOrEqual(8);
  } finally {
    await failingServer.stop();
  }
});
