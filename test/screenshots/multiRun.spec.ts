import { expect, test } from '@test/e2e/support/fixtures';
import { addGroupedServer, MultiRunDriver } from '@test/e2e/support/MultiRunDriver';

import { captureScreen } from './captureScreen';

test('a run on many servers', async ({ app, page }) => {
  const multiRun = new MultiRunDriver(app);
  await app.open({ isSeeded: false });
  const hosts = { 'Build agent': 'refuse.test', 'DC-01': 'demo.test', 'DC-02': 'demo.test', 'SQL-02': 'hang.test' };
  for (const [name, host] of Object.entries(hosts)) {
    await addGroupedServer(app, name, { host, port: 22, username: name, password: 'demo' }, { group: 'Production' });
  }
  await multiRun.selectGroup('Production');
  await captureScreen(page, 'multi-run-select');
  await multiRun.enterCommand('Get-Service Spooler | Restart-Service');
  await captureScreen(page, 'multi-run-command');
  await app.pressButton('Run command');
  await expect(multiRun.getCards('OK')).toHaveCount(2);
  await captureScreen(page, 'multi-run-running');
  await app.pressButton('Back');
  await captureScreen(page, 'multi-run-banner');
  await app.pressButton('View run');
  await app.pressButton(/^DC-01, OK/);
  await captureScreen(page, 'multi-run-output');
  await app.pressButton('Back');
  await app.pressButton(/^Build agent, Failed/);
  await captureScreen(page, 'multi-run-failure');
  await app.pressButton('Back');
  await app.pressButton('Retry failed');
  await captureScreen(page, 'multi-run-retry');
});

test('a script with a refused password', async ({ app, page }) => {
  const multiRun = new MultiRunDriver(app);
  await app.open();
  for (const name of ['DC-01', 'DC-02', 'File server']) {
    const login = { host: 'demo.test', port: 22, username: 'CORP\\admin', password: 'wrong' };
    await addGroupedServer(app, name, login, { group: 'Domain' });
  }
  await multiRun.selectGroup('Domain');
  await app.pressButton('Script');
  await page.getByRole('dialog').getByRole('button', { name: /\.ps1/ }).first().click();
  await expect(page.getByRole('button', { name: 'Run script' })).toBeVisible();
  await captureScreen(page, 'multi-run-script');
  await app.pressButton('Run script');
  await multiRun.waitUntilFinished();
  await captureScreen(page, 'multi-run-withheld');
  await app.pressButton('Retry failed');
  await expect(page.getByRole('switch', { name: 'Use for the other servers' })).toBeVisible();
  await captureScreen(page, 'multi-run-password');
});
