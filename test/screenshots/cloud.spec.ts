import { MAX_SCRIPT_BYTES } from '@/constants/limits';
import { SAMPLE_FILE } from '@test/e2e/cloud/CloudDriver';
import { expect, test } from '@test/e2e/cloud/cloudFixtures';

import { captureScreen } from './captureScreen';

const STALLED_MS = 600_000;

test('cloud accounts', async ({ app, cloud, page, context }) => {
  await app.open();
  await cloud.openAccountsScreen();
  await captureScreen(page, 'cloud-accounts-empty');

  await cloud.setFaults({ latencyMs: STALLED_MS });
  await app.pressButton('Link OneDrive');
  await captureScreen(page, 'cloud-accounts-signing-in');
  await app.pressButton('Cancel');
  await cloud.setFaults({ latencyMs: 0 });

  await app.pressButton('Link OneDrive');
  await app.pressButton('Link Dropbox');
  await expect(cloud.getText('Linked')).toHaveCount(2);
  await expect(cloud.getText(/^Linked ops/)).toBeHidden();
  await captureScreen(page, 'cloud-accounts-full');

  await app.openTab('Scripts');
  await cloud.selectSegment('Cloud');
  await captureScreen(page, 'cloud-browse-accounts');
  await cloud.setFaults({ isGrantRevoked: true });
  await cloud.scripts.getCard('OneDrive').click();
  await captureScreen(page, 'cloud-browse-expired');

  await app.openTab('More');
  await context.setOffline(true);
  await captureScreen(page, 'cloud-accounts-expired-offline');
  await app.pressButton(/^Unlink .* on Dropbox/);
  await captureScreen(page, 'cloud-accounts-unlink');
});

test('cloud browser', async ({ app, cloud, page, context }) => {
  await cloud.openCloudSegment();
  await captureScreen(page, 'cloud-browse-no-account');

  await app.pressButton('Link OneDrive');
  await cloud.importFile(SAMPLE_FILE.name);
  await cloud.importFile('Get-StoppedService.ps1');
  await cloud.forceConflict(SAMPLE_FILE.path);
  await cloud.writeRemoteFile('/Wide-InventoryOfEveryServerInTheForest.ps1', '#'.repeat(2 * MAX_SCRIPT_BYTES));
  await cloud.writeRemoteFile('/Notes/Readme.txt', '');
  await app.pressButton('Refresh');
  await expect(cloud.getText(/^Imported/)).toHaveCount(0);
  await captureScreen(page, 'cloud-browse-full');

  await context.setOffline(true);
  await captureScreen(page, 'cloud-browse-offline');
  await context.setOffline(false);

  await cloud.scripts.getCard(SAMPLE_FILE.name).click();
  await captureScreen(page, 'cloud-browse-menu');
  await app.pressButton('Close');

  await cloud.scripts.getCard('Notes').click();
  await captureScreen(page, 'cloud-browse-empty');

  await cloud.setFaults({ isUnreachable: true });
  await app.pressButton('Refresh');
  await captureScreen(page, 'cloud-browse-error');

  await cloud.setFaults({ isUnreachable: false, latencyMs: STALLED_MS });
  await app.pressButton('Up one level');
  await expect(cloud.getText('Loading…')).toBeVisible();
  await captureScreen(page, 'cloud-browse-loading');
});

test('cloud upload', async ({ app, cloud, page }) => {
  await cloud.linkAndBrowse();
  await cloud.importAndEdit(
    SAMPLE_FILE.name,
    'Get-TimeZone | Select-Object Id, BaseUtcOffset, SupportsDaylightSavingTime',
  );

  await cloud.setFaults({ latencyMs: STALLED_MS });
  await cloud.uploadFromEditor();
  await expect(cloud.getText('Uploading to OneDrive…')).toBeVisible();
  await captureScreen(page, 'cloud-upload-progress');
  await app.pressButton('Cancel');

  await cloud.setFaults({ latencyMs: 0, isFull: true });
  await cloud.uploadFromEditor();
  await expect(cloud.getText('Upload cancelled')).toHaveCount(0);
  await captureScreen(page, 'cloud-upload-error');

  await cloud.setFaults({ isFull: false, isGrantRevoked: true });
  await app.pressButton('Try again');
  await captureScreen(page, 'cloud-upload-expired');

  await cloud.forceConflict(SAMPLE_FILE.path);
  await app.pressButton('Link again');
  await expect(cloud.getText('Keep mine')).toBeVisible();
  await captureScreen(page, 'cloud-upload-conflict');

  await cloud.deleteRemoteFile(SAMPLE_FILE.path);
  await app.pressButton('Keep mine');
  await expect(cloud.getText(/is no longer in OneDrive/)).toBeVisible();
  await captureScreen(page, 'cloud-upload-deleted');
  await app.pressButton('Close');

  await app.pressButton('Back');
  await captureScreen(page, 'cloud-upload-pending');

  await cloud.scripts.openScript('Get-LowDisk.ps1');
  await cloud.uploadFromEditor();
  await expect(cloud.getText('Runbooks')).toBeAttached();
  await captureScreen(page, 'cloud-upload-destination');
});
