import { FAKE_REFRESH_TOKEN } from '@dev/cloud/FakeCloudProvider';

import { SAMPLE_FILE } from './CloudDriver';
import { expect, test } from './cloudFixtures';

test('a linked account is still linked after a restart', async ({ app, cloud, page }) => {
  await app.open();
  await cloud.openAccountsScreen();
  await app.pressButton('Link OneDrive');
  await expect(cloud.getText('Linked')).toBeVisible();

  await page.reload();
  await app.openTab('Scripts');
  await cloud.selectSegment('Cloud');

  await expect(cloud.scripts.getCard(SAMPLE_FILE.name)).toBeVisible();
});

test('the refresh token is in secure storage only', async ({ app, cloud }) => {
  await cloud.linkAndBrowse();

  const encodedToken = btoa(FAKE_REFRESH_TOKEN);
  expect(Object.values(await app.readStorage('secrets'))).toContain(encodedToken);
  expect(JSON.stringify(await app.readStorage('records'))).not.toMatch(
    new RegExp(`${FAKE_REFRESH_TOKEN}|${encodedToken}`),
  );
});

test('a script in a subdirectory is imported and opens in the editor', async ({ cloud }) => {
  await cloud.linkAndBrowse();

  await cloud.scripts.getCard('Runbooks').click();
  await cloud.importFile('Test-Endpoint.ps1');
  await cloud.selectSegment('On this phone');
  await cloud.scripts.openScript('Test-Endpoint.ps1');

  await expect(cloud.scripts.editor).toContainText('Test-Connection $Name -TcpPort $Port');
});

test('a cloud script runs on a server without being imported', async ({ app, cloud, page }) => {
  await cloud.linkAndBrowse();
  await cloud.writeRemoteFile(SAMPLE_FILE.path, '"answer $(6 * 7)"');

  await app.pressButton(`Run ${SAMPLE_FILE.name}`);
  await cloud.scripts.chooseServer('This computer');

  await expect(page.getByText('answer 42')).toBeVisible();
});

test('search finds the last of 5,000 files', async ({ app, cloud }) => {
  await cloud.linkAndBrowse();
  await cloud.fillRemoteDirectory('/Runbooks', 5000);

  await cloud.scripts.getCard('Runbooks').click();
  await app.fillField('Search this folder', '4999');

  await expect(cloud.scripts.getCard('Task-4999.ps1')).toBeVisible();
});

test('a slow listing can be cancelled', async ({ app, cloud }) => {
  await cloud.linkAndBrowse();
  await cloud.setFaults({ latencyMs: 600_000 });

  await cloud.scripts.getCard('Runbooks').click();
  await app.pressButton('Cancel');

  await expect(cloud.getText('Loading cancelled')).toBeVisible();
});

test('unlinking keeps an imported script', async ({ app, cloud }) => {
  await cloud.linkAndBrowse();
  await cloud.importFile(SAMPLE_FILE.name);

  await cloud.openAccountsScreen();
  await app.pressButton(/^Unlink ops@/);
  await app.pressButton('Unlink');
  await expect(cloud.getText('None linked')).toBeVisible();
  await app.openTab('Scripts');
  await cloud.selectSegment('On this phone');

  await expect(cloud.scripts.getCard(SAMPLE_FILE.name)).toBeVisible();
});
