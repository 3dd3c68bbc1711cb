import { FAKE_REFRESH_TOKEN } from '@dev/cloud/FakeCloudProvider';
import { generateKeyFile } from '@test/integration/support/generateKeyFile';
import { startOpenSshServer } from '@test/integration/support/startOpenSshServer';

import { CloudDriver, SAMPLE_FILE } from '../cloud/CloudDriver';
import { GatewayDriver } from '../gateway/GatewayDriver';
import { ScriptsDriver } from '../scripts/ScriptsDriver';
import { expect, test as baseTest } from '../servers/sshdFixtures';
import type { AppDriver } from '../support/AppDriver';
import { ConsoleDriver } from '../support/ConsoleDriver';
import { addGroupedServer, MultiRunDriver, trustHostKeys } from '../support/MultiRunDriver';
import { addServer, fillServerForm } from '../support/serverSteps';
import { LeakRecorder } from './LeakRecorder';

const SECRET = 'Zq7-käse-91xV';
const COMMAND_WITH_SECRET = `$null = ConvertTo-SecureString '${SECRET}' -AsPlainText -Force; 'command-marker'`;

const test = baseTest.extend<{ leaks: LeakRecorder }>({
  leaks: async ({ page }, provide) => {
    const leaks = new LeakRecorder(page);
    await leaks.startRecording();
    await provide(leaks);
  },
});

async function pressAndWaitForFile(app: AppDriver, buttonName: string | RegExp) {
  await Promise.all([app.page.waitForEvent('download'), app.pressButton(buttonName)]);
}

async function openLastBlockMenu({ page }: AppDriver) {
  await page.getByRole('log', { name: 'Output' }).getByRole('button', { name: 'More actions' }).last().click();
}

/** Starts on the Console. */
async function copyAndShareOutput(app: AppDriver) {
  await new ConsoleDriver(app).waitUntilIdle();
  await app.page.getByRole('button', { name: 'Copy output' }).last().click();
  await openLastBlockMenu(app);
  await pressAndWaitForFile(app, 'Share whole session');
}

/** Starts on any screen. */
async function exportAfterRelaunch(app: AppDriver) {
  await app.page.reload();
  await app.openTab('More');
  await app.pressButton(/^Settings/);
  await pressAndWaitForFile(app, 'Export');
}

test('a refused password and its replacement reach only secure storage', async ({ app, leaks, target }) => {
  const consoleScreen = new ConsoleDriver(app);
  await app.open({ isSeeded: false });
  await addServer(app, 'DC-01', { ...target, password: SECRET });
  await consoleScreen.open('DC-01');
  await trustHostKeys(app, 1);
  await app.pressButton('Re-enter password');
  await app.fillField('Password', target.password);
  await app.pressButton('Sign in');
  await expect(app.page.getByText(/^Connected · PowerShell/)).toBeVisible();
  await consoleScreen.run("'command-marker'");
  await copyAndShareOutput(app);
  await exportAfterRelaunch(app);

  // The marker proves that the recorder sees each channel.
  expect(await leaks.findChannels('command-marker')).toEqual(['clipboard', 'screen', 'shared file', 'storage']);
  expect(await leaks.findChannels(SECRET)).toEqual(['secure storage']);
  expect(await leaks.findChannels(target.password)).toEqual(['secure storage']);
});

test('a private key reaches only secure storage, and its passphrase nothing', async ({ app, leaks }) => {
  const keyFile = generateKeyFile('-t ed25519 -a 1', SECRET);
  const server = await startOpenSshServer({ authorizedKeyLines: [keyFile.publicKeyLine] });
  try {
    await app.open({ isSeeded: false });
    await fillServerForm(app, 'DC-01', server);
    await app.page.getByRole('radio', { name: 'Private key' }).click();
    const [fileChooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.pressButton('Pick file')]);
    await fileChooser.setFiles({ name: 'id_ed25519', mimeType: 'text/plain', buffer: Buffer.from(keyFile.privateKey) });
    await app.fillField('Passphrase', `${SECRET} mistyped`);
    await app.pressButton('Unlock');
    await expect(app.page.getByText('That passphrase does not unlock')).toBeVisible();
    await app.fillField('Passphrase', SECRET);
    await app.pressButton('Unlock');
    await expect(app.page.getByRole('button', { name: 'Replace key' })).toBeVisible();
    await app.pressButton('Save');
    await new ConsoleDriver(app).open('DC-01');
    await trustHostKeys(app, 1);
    await expect(app.page.getByText(/^Connected · PowerShell/)).toBeVisible();
    await exportAfterRelaunch(app);
  } finally {
    await server.stop();
  }

  const [storedSecret = ''] = Object.values(await app.readStorage('secrets'));
  // The fifth line of an unencrypted Ed25519 key file is within the private key.
  const privateKeyLine = Buffer.from(storedSecret, 'base64').toString().split('\n')[4] ?? '';
  expect(await leaks.findChannels(privateKeyLine)).toEqual(['secure storage']);
  expect(await leaks.findChannels(SECRET)).toEqual([]);
  expect(await leaks.findChannels(server.password)).toEqual([]);
});

test('the answers to secure prompts reach nothing', async ({ app, leaks }) => {
  const consoleScreen = new ConsoleDriver(app);
  await app.open();
  await consoleScreen.connect('This computer');
  await consoleScreen.send('Read-Host Code -AsSecureString | Get-Date');
  await app.fillField('Code', SECRET);
  await app.pressButton('Continue');
  await consoleScreen.waitUntilIdle();
  await consoleScreen.send('Get-Credential -UserName ops -Message Credentials');
  await app.fillField('Password', SECRET);
  await app.pressButton('Continue');
  await expect(consoleScreen.output).toContainText('UserName Password');
  await copyAndShareOutput(app);

  expect(await leaks.findChannels(SECRET)).toEqual([]);
});

test('the secure argument of a failing script reaches nothing', async ({ app, leaks }) => {
  const scripts = new ScriptsDriver(app);
  await scripts.open();
  await scripts.importAndOpenScript('A.ps1', 'param([Parameter(Mandatory)] [securestring] $Pin)\nthrow "got $Pin"');
  await scripts.runOnLocalServer();
  await app.fillField('Pin value', SECRET);
  await scripts.confirmRun();
  await expect(scripts.output).toContainText('got System.Security.SecureString');
  await copyAndShareOutput(app);
  await exportAfterRelaunch(app);

  expect(await leaks.findChannels(SECRET)).toEqual([]);
});

test('a secret typed in a failing command is only shown, also after pinning and sharing', async ({ app, leaks }) => {
  const consoleScreen = new ConsoleDriver(app);
  await app.open();
  await consoleScreen.connect('This computer');
  await consoleScreen.run(`Get-Missing -Password '${SECRET}'`);
  await copyAndShareOutput(app);
  await consoleScreen.run(`Get-Missing -Password '${SECRET}' )`);
  await copyAndShareOutput(app);
  await consoleScreen.run(COMMAND_WITH_SECRET);
  await openLastBlockMenu(app);
  await app.pressButton(/^Pin/);
  await copyAndShareOutput(app);

  expect(await leaks.findChannels(SECRET)).toEqual(['screen']);
});

test('the report of a run on many servers has no secret', async ({ app, leaks, target }) => {
  const multiRun = new MultiRunDriver(app);
  await app.open({ isSeeded: false });
  await addGroupedServer(app, 'WEB-1', target, { group: 'Web' });
  await addServer(app, 'WEB-2', target);
  await multiRun.selectGroup('Web');
  await multiRun.runCommand(`${COMMAND_WITH_SECRET}; Get-Missing -Password '${SECRET}'`);
  await trustHostKeys(app, 1);
  await multiRun.waitUntilFinished();
  await pressAndWaitForFile(app, 'Share report');

  expect((await leaks.findChannels(SECRET)).filter((channel) => channel !== 'screen')).toEqual([]);
  expect(await leaks.findChannels(target.password)).toEqual(['secure storage']);
});

test('a gateway password reaches only secure storage', async ({ app, leaks }) => {
  const gateway = new GatewayDriver(app);
  await gateway.connect();
  await gateway.console.run('Get-Date');
  await copyAndShareOutput(app);
  await exportAfterRelaunch(app);

  expect(await leaks.findChannels(app.preview.configuration.mockGateway?.password ?? '')).toEqual(['secure storage']);
});

test('a refresh token reaches only secure storage', async ({ app, leaks }) => {
  const cloud = new CloudDriver(app);
  await cloud.linkAndBrowse();
  await cloud.importFile(SAMPLE_FILE.name);
  await exportAfterRelaunch(app);

  expect(await leaks.findChannels(FAKE_REFRESH_TOKEN)).toEqual(['secure storage']);
});
