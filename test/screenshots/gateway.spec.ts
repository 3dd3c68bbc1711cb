import { GatewayDriver } from '@test/e2e/gateway/GatewayDriver';
import { expect, test } from '@test/e2e/support/fixtures';

import { captureScreen } from './captureScreen';

test('gateway console', async ({ app, page }) => {
  const gateway = new GatewayDriver(app);
  await gateway.connect();
  await gateway.console.run('Get-Command Get-Date, Get-Item | Format-Table Name, CommandType');
  await gateway.console.run('Get-Item C:\\Missing');
  await captureScreen(page, 'gateway-console');

  await gateway.console.send('Read-Host "Ticket number"');
  await app.pressButton('Show gateway page');
  await captureScreen(page, 'gateway-page-shown');
});

test('gateway connection test', async ({ app, page }) => {
  await new GatewayDriver(app).openForm();
  await app.pressButton('Test Connection');
  await expect(page.getByText('Gateway found')).toBeVisible();
  await captureScreen(page, 'gateway-test-connection');
});

const OUTCOMES = [
  { computerName: 'saved', title: 'The gateway needs your answer', name: 'gateway-saved-sessions' },
  { computerName: 'manual', title: 'Using the gateway’s own console', name: 'gateway-fallback' },
  { computerName: 'unauthorized', title: 'Sign-in refused', name: 'gateway-refused' },
];
for (const { computerName, title, name } of OUTCOMES) {
  test(name, async ({ app, page }) => {
    await new GatewayDriver(app).openConsole(computerName);
    await expect(page.getByText(title).filter({ visible: true })).toBeVisible();
    await captureScreen(page, name);
  });
}
