import { copyFileSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Page } from '@playwright/test';

import { RELEASE_DIRECTORY } from './exportRelease';

interface NativeActionMessage {
  type: string;
  data: { uid: string; actionId: string; args: never[] };
}

type NativeActions = Record<string, (...actionArguments: never[]) => unknown>;

interface ExportMetadata {
  fileMetadata: { ios: { assets: { path: string; ext: string }[] } };
}

/** Lays the export's assets out as a phone stores them: in one directory, by hash. Returns the path of the page. */
export function installEditorPage(): string {
  const directory = path.join(RELEASE_DIRECTORY, '..', 'installed-release');
  const metadata = JSON.parse(readFileSync(path.join(RELEASE_DIRECTORY, 'metadata.json'), 'utf8')) as ExportMetadata;
  mkdirSync(directory, { recursive: true });
  const filePaths = metadata.fileMetadata.ios.assets.map((asset) => {
    const filePath = path.join(directory, `${path.parse(asset.path).name}.${asset.ext}`);
    copyFileSync(path.join(RELEASE_DIRECTORY, asset.path), filePath);
    return filePath;
  });
  const pagePath = filePaths.find((filePath) => filePath.endsWith('.html'));
  if (!pagePath) throw new Error(`${RELEASE_DIRECTORY} has no DOM component page`);
  return pagePath;
}

/**
 * The native half of Expo's DOM component bridge, as expo/src/dom/webview-wrapper.tsx implements it. The page is loaded
 * from a file, and every value crosses as JSON text.
 */
export class EmulatedWebView {
  constructor(
    private readonly page: Page,
    private readonly actions: NativeActions,
  ) {}

  async loadPage(pagePath: string, props: object) {
    const injectedObject = { EXPO_DOM_HOST_OS: 'ios', initialProps: this.marshalProps(props) };
    await this.page.exposeFunction('postToNative', (json: string) => this.handleMessage(json));
    await this.page.addInitScript(`window.ReactNativeWebView = {
      postMessage: (json) => void postToNative(json),
      injectedObjectJson: () => ${JSON.stringify(JSON.stringify(injectedObject))},
    }`);
    await this.page.goto(pathToFileURL(pagePath).href);
  }

  sendProps(props: object) {
    return this.emitEvent('$$props', this.marshalProps(props));
  }

  async callMethod(name: string, argument: unknown) {
    await this.page.evaluate(`window._domRefProxy.${name}(${JSON.stringify(argument)})`);
  }

  private marshalProps(props: object) {
    return { names: Object.keys(this.actions), props };
  }

  private async handleMessage(json: string) {
    const { type, data } = JSON.parse(json) as NativeActionMessage;
    if (type !== '$$native_action') return;
    const result = await this.actions[data.actionId]?.(...data.args);
    await this.emitEvent('$$native_action_result', { uid: data.uid, actionId: data.actionId, result });
  }

  private async emitEvent(type: string, data: object) {
    const eventOptions = JSON.stringify({ detail: { type, data } });
    await this.page.evaluate(`window.dispatchEvent(new CustomEvent('$$dom_event', ${eventOptions}))`);
  }
}
