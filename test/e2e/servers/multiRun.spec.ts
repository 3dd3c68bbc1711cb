import type { AppDriver } from '@test/e2e/support/AppDriver';
import { addGroupedServer, MultiRunDriver, trustHostKeys } from '@test/e2e/support/MultiRunDriver';
import { addServer } from '@test/e2e/support/serverSteps';
import type { OpenSshServer } from '@test/integration/support/startOpenSshServer';

import { expect, test } from './sshdFixtures';

/** Three servers behind one jump host, none of them trusted yet. */
async function startRunThroughJumpHost(app: AppDriver, bastion: OpenSshServer, target: OpenSshServer, command: string) {
  const multiRun = new MultiRunDriver(app);
  await app.open({ isSeeded: false });
  await addServer(app, 'Bastion', bastion);
  for (const name of ['WEB-1', 'WEB-2', 'WEB-3']) {
    await addGroupedServer(app, name, target, { group: 'Web', jumpHostName: 'Bastion' });
  }
  await multiRun.selectGroup('Web');
  await multiRun.runCommand(command);
  return multiRun;
}

function countFailedSignIns(server: OpenSshServer) {
  return server.getLog().match(/Failed (password|keyboard-interactive)/g)?.length ?? 0;
}

test('a jump host that refuses its password receives it once', async ({ app, bastion, target }) => {
  const multiRun = await startRunThroughJumpHost(app, { ...bastion, password: 'outdated' }, target, 'Get-Date');

  await trustHostKeys(app, 1);
  await multiRun.waitUntilFinished();

  await expect(multiRun.getCards('Failed')).toHaveCount(3);
  expect(countFailedSignIns(bastion)).toBe(1);
});

test('a refused password is sent once, and Retry failed uses the one that the user types', async ({
  app,
  page,
  bastion,
  target,
}) => {
  const multiRun = await startRunThroughJumpHost(app, bastion, { ...target, password: 'outdated' }, 'Get-Date');
  await trustHostKeys(app, 4);
  await multiRun.waitUntilFinished();

  await app.pressButton('Retry failed');
  await app.fillField('Password', target.password);
  await page.getByRole('switch', { name: 'Use for the other servers' }).click();
  await app.pressButton('Sign in');
  await multiRun.waitUntilFinished();

  await expect(multiRun.getCards('OK')).toHaveCount(3);
  expect(countFailedSignIns(target)).toBe(1);
});

test('Stop all ends the commands and leaves no connection open', async ({ app, bastion, target }) => {
  const multiRun = await startRunThroughJumpHost(app, bastion, target, 'Start-Sleep 300');
  await trustHostKeys(app, 4);
  await expect(multiRun.getCards('Running')).toHaveCount(3, { timeout: 60_000 });

  await app.pressButton('Stop all');

  await expect(multiRun.getCards('Stopped')).toHaveCount(3);
  await expect.poll(() => bastion.countSessionProcesses() + target.countSessionProcesses()).toBe(0);
});
