import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Page } from '@playwright/test';

import { RELEASE_DIRECTORY } from './exportRelease';

interface NativeActionMessage {
  type: string;
  data: { uid: string; actionId: string; args: never[] };
}

type NativeActions = Record<string, (...actionArguments: never[]) => unknown>;

/**
 * The native half of Expo's DOM component bridge, as expo/src/dom/webview-wrapper.tsx implements it. The page is loaded
 * from a file, and every value crosses as JSON text.
 */
export class EmulatedWebView {
  constructor(
    private readonly page: Page,
    private readonly actions: NativeActions,
  ) {}

  async loadPage(props: object) {
    const injectedObject = { EXPO_DOM_HOST_OS: 'ios', initialProps: this.marshalProps(props) };
    await this.page.exposeFunction('postToNative', (json: string) => this.handleMessage(json));
    await this.page.addInitScript(`window.ReactNativeWebView = {
      postMessage: (json) => void postToNative(json),
      injectedObjectJson: () => ${JSON.stringify(JSON.stringify(injectedObject))},
    }`);
    const pageDirectory = path.join(RELEASE_DIRECTORY, 'www.bundle');
    const [fileName = ''] = readdirSync(pageDirectory).filter((name) => name.endsWith('.html'));
    await this.page.goto(pathToFileURL(path.join(pageDirectory, fileName)).href);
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
