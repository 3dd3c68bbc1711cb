import { SAMPLE_FILE } from './CloudDriver';
import { expect, test } from './cloudFixtures';

const LOCAL_EDIT = '# Edited on the phone';
const LOCAL_TEXT = SAMPLE_FILE.text + LOCAL_EDIT;
const REMOTE_TEXT = `${SAMPLE_FILE.text}# Edited on another device\n`;
const UPLOADED_MESSAGE = `Uploaded ${SAMPLE_FILE.name} to OneDrive`;

test.beforeEach(({ cloud }) => cloud.linkAndBrowse());

test('the first upload goes to the chosen directory, with one byte order mark', async ({ app, cloud, page }) => {
  await cloud.scripts.createBlankScript();
  await page.keyboard.insertText('"done ✓"');

  await cloud.uploadFromEditor();
  await page.getByRole('dialog').getByRole('button', { name: 'Runbooks' }).click();
  await app.fillField('File name', 'Größe');
  await app.pressButton('Upload here');

  await expect.poll(() => cloud.readRemoteText('/Runbooks/Größe.ps1')).toBe('\uFEFF"done ✓"');
});

test('an edited UTF-16 script is uploaded in its encoding and line endings', async ({ app, cloud }) => {
  await cloud.writeRemoteFile('/Wide.ps1', [...Buffer.from('\uFEFF"ä"\r\n', 'utf16le')]);
  await app.pressButton('Refresh');
  await cloud.importAndEdit('Wide.ps1', '"ö"');

  await cloud.uploadFromEditor();

  await expect.poll(() => cloud.readRemoteBytes('/Wide.ps1')).toEqual(Buffer.from('\uFEFF"ä"\r\n"ö"', 'utf16le'));
});

test.describe('an imported script that was edited', () => {
  test.beforeEach(({ cloud }) => cloud.importAndEdit(SAMPLE_FILE.name, LOCAL_EDIT));

  test('is uploaded over its cloud file', async ({ cloud }) => {
    await cloud.uploadFromEditor();

    await expect.poll(() => cloud.readRemoteText(SAMPLE_FILE.path)).toBe(LOCAL_TEXT);
  });

  test('is uploaded after an expired account is linked again', async ({ app, cloud }) => {
    await cloud.setFaults({ isGrantRevoked: true });
    await cloud.uploadFromEditor();
    await expect(cloud.getText('OneDrive sign-in expired')).toBeVisible();

    await app.pressButton('Link again');

    await expect.poll(() => cloud.readRemoteText(SAMPLE_FILE.path)).toBe(LOCAL_TEXT);
  });

  test('is still marked as not uploaded after a cancelled upload', async ({ app, cloud }) => {
    await cloud.setFaults({ latencyMs: 600_000 });
    await cloud.uploadFromEditor();

    await app.pressButton('Cancel');
    await app.pressButton('Back');

    await expect(cloud.scripts.getCard(SAMPLE_FILE.name)).toContainText('Not uploaded');
    expect(await cloud.readRemoteText(SAMPLE_FILE.path)).toBe(SAMPLE_FILE.text);
  });

  test('is uploaded without a conflict when the first reply was lost', async ({ app, cloud }) => {
    await cloud.setFaults({ shouldLoseNextUploadReply: true });
    await cloud.uploadFromEditor();

    await app.pressButton('Try again');

    await expect(cloud.getText(UPLOADED_MESSAGE).first()).toBeVisible();
  });

  test.describe('and changed in the cloud', () => {
    test.beforeEach(async ({ cloud, page }) => {
      await cloud.forceConflict(SAMPLE_FILE.path);
      await cloud.uploadFromEditor();
      await expect(page.getByRole('dialog')).toContainText('# Edited on another device');
    });

    test('Keep mine replaces the cloud file', async ({ app, cloud }) => {
      await app.pressButton('Keep mine');

      await expect.poll(() => cloud.readRemoteText(SAMPLE_FILE.path)).toBe(LOCAL_TEXT);
    });

    test('Keep remote replaces the text in the editor', async ({ app, cloud }) => {
      await app.pressButton('Keep remote');

      await expect(cloud.scripts.lines).toHaveText(REMOTE_TEXT.split('\n'));
      expect(await cloud.readRemoteText(SAMPLE_FILE.path)).toBe(REMOTE_TEXT);
    });

    test('Save as copy keeps both versions', async ({ app, cloud }) => {
      await app.pressButton('Save as copy');

      await expect.poll(() => cloud.readRemoteText('/Show-Clock (2).ps1')).toBe(LOCAL_TEXT);
      expect(await cloud.readRemoteText(SAMPLE_FILE.path)).toBe(REMOTE_TEXT);
    });
  });
});
