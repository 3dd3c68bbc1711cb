import { expect, test } from '../support/fixtures';
import { GatewayDriver } from './GatewayDriver';

test('Test Connection finds the gateway and says that the password was not checked', async ({ app, page }) => {
  await new GatewayDriver(app).openForm();

  await app.pressButton('Test Connection');

  await expect(page.getByText('Gateway found')).toBeVisible();
  await expect(page.getByText(/password was not checked/)).toBeVisible();
});

test('keeps the session while the user is on another screen', async ({ app }) => {
  const gateway = new GatewayDriver(app);
  await gateway.connect();
  await gateway.console.run('$answer = 6 * 7');

  await app.pressButton('Back');
  await gateway.console.open('Mock gateway');
  await gateway.console.run('"answer $answer"');

  await expect(gateway.console.output).toContainText('answer 42');
});

test('answers Read-Host on the gateway page', async ({ app }) => {
  const gateway = new GatewayDriver(app);
  await gateway.connect();
  await gateway.console.send('"Hello $(Read-Host Name)"');
  await expect(gateway.console.output).toContainText('Name:');

  await app.pressButton('Show gateway page');
  await gateway.gatewayPage.getByLabel('Command').fill('Ada');
  await gateway.gatewayPage.getByRole('button', { name: 'Submit' }).click();

  await expect(gateway.console.output).toContainText('Hello Ada');
});

test('History fills in the page when the page is the console', async ({ app, page }) => {
  const gateway = new GatewayDriver(app);
  await gateway.connect();
  await gateway.console.run('Get-Date');
  await gateway.openConsole('manual');
  await expect(page.getByText('Using the gateway’s own console')).toBeVisible();

  await app.pressButton('History');
  await app.pressButton(/^Get-Date/);

  await expect(gateway.gatewayPage.getByLabel('Command')).toHaveValue('Get-Date');
});
