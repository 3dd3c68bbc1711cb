import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

type Channel = 'storage' | 'secure storage' | 'log' | 'screen' | 'clipboard' | 'shared file';

declare global {
  function recordText(channel: Channel, text: string): Promise<void>;
}

/** The base64 of `bytes` at each offset in a longer value, without the characters that its neighbours affect. */
function listBase64Forms(bytes: Buffer) {
  return [0, 1, 2].map((offset) =>
    Buffer.concat([Buffer.alloc(offset), bytes])
      .toString('base64')
      .slice(Math.ceil((offset * 4) / 3), Math.floor(((offset + bytes.length) * 4) / 3)),
  );
}

function listEncodedForms(secret: string) {
  const encodings = [Buffer.from(secret), Buffer.from(secret, 'utf16le')];
  const texts = [
    JSON.stringify(secret).slice(1, -1),
    encodeURIComponent(secret),
    ...encodings.flatMap((bytes) => [bytes.toString('hex'), bytes.join(), ...listBase64Forms(bytes)]),
  ];
  return [...encodings, ...texts.map((text) => Buffer.from(text))];
}

/** Runs in the page. It sees each write and each text, including those that are replaced a moment later. */
function observePage() {
  // eslint-disable-next-line @typescript-eslint/unbound-method -- It is called with its own receiver below.
  const { put } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.put = function (value, key) {
    const channel = this.transaction.db.name === 'poshdeck-secrets' ? 'secure storage' : 'storage';
    void recordText(channel, `${key as string} ${value as string}`);
    return put.call(this, value, key);
  };
  navigator.clipboard.writeText = (text) => recordText('clipboard', text);
  new MutationObserver((mutations) => {
    const nodes = mutations.flatMap(({ type, target, addedNodes }) =>
      type === 'characterData' ? [target] : [...addedNodes],
    );
    void recordText('screen', nodes.map((node) => node.textContent).join('\n'));
  }).observe(document, { subtree: true, childList: true, characterData: true });
}

/** Collects everything that the app stores, logs, shows, copies or shares. */
export class LeakRecorder {
  private readonly records: { channel: Channel; bytes: Promise<Buffer> }[] = [];

  constructor(private readonly page: Page) {}

  /** Call it before the app opens. */
  async startRecording() {
    const addText = (channel: Channel, text: string) => {
      this.records.push({ channel, bytes: Promise.resolve(Buffer.from(text)) });
    };
    this.page.on('console', (message) => addText('log', message.text()));
    this.page.on('download', (download) => {
      this.records.push({ channel: 'shared file', bytes: download.path().then((filePath) => readFile(filePath)) });
    });
    await this.page.exposeFunction('recordText', addText);
    await this.page.addInitScript(observePage);
  }

  /** Returns the channels that received `text` in any encoding, in alphabetical order. */
  async findChannels(text: string) {
    // Calls from the page arrive in order, so every earlier one has been recorded after this.
    await this.page.evaluate(() => recordText('log', ''));
    const forms = listEncodedForms(text);
    const channels = new Set<Channel>();
    for (const record of this.records) {
      const bytes = await record.bytes;
      if (forms.some((form) => bytes.includes(form))) channels.add(record.channel);
    }
    return [...channels].sort();
  }
}
