import { type Browser, chromium, expect as expectPage } from '@playwright/test';

import { fonts } from '@/constants/theme';
import { createEditorStore } from '@/screens/scripts/editor/editorStore';
import { RecordStorage } from '@/services/storage/RecordStorage';
import { ScriptRepository } from '@/services/storage/ScriptRepository';
import { createScriptsStore } from '@/stores/scriptsStore';
import { LAUNCH_OPTIONS, PHONE_VIEWPORT } from '@test/support/browserOptions';
import { MemoryKeyValueStore } from '@test/support/MemoryKeyValueStore';

import { EmulatedWebView, installEditorPage } from './EmulatedWebView';

/** Each part breaks a bridge that builds JavaScript by concatenation. */
const BODY = 'Get-Item "C:\\Users`n${x}" # </script> 😀\u2028\r\n';

const expectEventually = expectPage.configure({ timeout: 20_000 });
let browser: Browser;
let pagePath: string;

beforeAll(async () => {
  pagePath = installEditorPage();
  browser = await chromium.launch(LAUNCH_OPTIONS);
});

afterAll(() => browser.close());

async function openEditorPage() {
  const scripts = createScriptsStore(new ScriptRepository(new RecordStorage(new MemoryKeyValueStore())));
  const { id } = await scripts.getState().createScript({ name: 'A.ps1', body: BODY });
  const editor = createEditorStore(scripts, id);
  const { loadScript, getDocument, applyUpdate, getBody } = editor.getState();
  await loadScript();

  const page = await browser.newPage({ viewport: PHONE_VIEWPORT, offline: true });
  const sendRequest = jest.fn<void, [string]>();
  const webView = new EmulatedWebView(page, {
    loadDocument: getDocument,
    reportUpdate: applyUpdate,
    sendRequest,
    listCommandNames: () => ['Get-Service'],
    listParameters: () => [],
  });
  await webView.loadPage(pagePath, { fontSize: 13, isWrapped: false });
  const content = page.getByRole('textbox', { name: 'Script text' });
  await content.press('Control+End');
  return { page, content, webView, getBody, sendRequest };
}

it('fills the web view with coloured text', async () => {
  const { page } = await openEditorPage();

  await expectEventually(page.locator('.token-command')).toHaveText('Get-Item');
  expect(await page.locator('.cm-editor').boundingBox()).toEqual({ x: 0, y: 0, ...PHONE_VIEWPORT });
});

it('loads the code font from the app package', async () => {
  const { page } = await openEditorPage();

  await expectEventually
    .poll(() =>
      page.evaluate(`[...document.fonts].filter((font) => font.status === 'loaded').map((font) => font.family)`),
    )
    .toContain(fonts.mono);
});

it('sends typed text to the React Native side', async () => {
  const { page, getBody } = await openEditorPage();

  await page.keyboard.type('if ($a) {\n1\n}');

  await expectEventually.poll(getBody).toBe(`${BODY}if ($a) {\r\n    1\r\n}`);
});

it('runs a toolbar command', async () => {
  const { webView, getBody } = await openEditorPage();

  await webView.callMethod('runCommand', { type: 'insertText', text: '"\\' });

  await expectEventually.poll(getBody).toBe(`${BODY}"\\`);
});

it('applies a new font size', async () => {
  const { webView, content } = await openEditorPage();

  await webView.sendProps({ fontSize: 24, isWrapped: false });

  await expectEventually(content).toHaveCSS('font-size', '24px');
});

it('completes a cmdlet from the React Native side', async () => {
  const { page } = await openEditorPage();

  await page.keyboard.type('Get-Se');

  await expectEventually(page.getByRole('option')).toHaveText(['Get-Service']);
});

it('forwards a keyboard shortcut', async () => {
  const { page, sendRequest } = await openEditorPage();

  await page.keyboard.press('Control+s');

  await expectEventually.poll(() => sendRequest.mock.calls).toEqual([['save']]);
});

it('continues with the same text and cursor after the web view restarts', async () => {
  const { page, content, getBody } = await openEditorPage();
  await page.keyboard.type('1');
  await expectEventually.poll(getBody).toBe(`${BODY}1`);

  await page.reload();
  await content.press('2');

  await expectEventually.poll(getBody).toBe(`${BODY}12`);
});
