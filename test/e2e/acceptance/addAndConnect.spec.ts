import type { AppDriver } from '@test/e2e/support/AppDriver';
import { ConsoleDriver } from '@test/e2e/support/ConsoleDriver';
import { expect, test } from '@test/e2e/support/fixtures';
import { addServer } from '@test/e2e/support/serverSteps';
import { startOpenSshServer } from '@test/integration/support/startOpenSshServer';

async function addServerAndRunGetDate(app: AppDriver, login: Parameters<typeof addServer>[2], fingerprint: string) {
  const consoleScreen = new ConsoleDriver(app);
  await app.open({ isSeeded: false });
  await addServer(app, 'Test host', login);
  await consoleScreen.open('Test host');
  await expect(app.page.getByRole('dialog')).toContainText(fingerprint.slice(-16));
  await app.pressButton('Trust and connect');
  await expect(app.page.getByText(/^Connected · PowerShell 7/)).toBeVisible();

  await consoleScreen.run('Get-Date');

  await expect(consoleScreen.output).toContainText(String(new Date().getFullYear()));
  await app.pressButton('History');
  await expect(app.page.getByRole('dialog').getByRole('button', { name: /^Get-Date/ })).toContainText('OK');
}

test('check 6: a new server runs Get-Date on the dev entry’s local server', async ({ app }) => {
  await addServerAndRunGetDate(app, app.localSsh, app.localSsh.fingerprint);
});

test('check 6: a new server runs Get-Date on OpenSSH', async ({ app }) => {
  const sshd = await startOpenSshServer();
  try {
    await addServerAndRunGetDate(app, sshd, sshd.trustedHostKey.fingerprint);
  } finally {
    await sshd.stop();
  }
});
