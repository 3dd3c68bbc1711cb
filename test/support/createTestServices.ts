import { AppTextInput } from '@/components/ui/AppTextInput';
import type { AppServices, AuthenticationResult, NetworkStatus } from '@/services/AppServices';
import type { OutgoingFile, ReadableFile } from '@/services/FileService';
import { GatewayPageRegistry } from '@/services/remote/gateway/GatewayPageRegistry';
import { FakeRemoteSession } from '@dev/FakeRemoteSession';
import { FakeCloudProvider } from '@dev/cloud/FakeCloudProvider';

import { MemoryKeyValueStore } from './MemoryKeyValueStore';
import { MemorySecretStore } from './MemorySecretStore';
import { RecordingHtmlView } from './RecordingHtmlView';

export function createReadableFile(name: string, content: Uint8Array | string): ReadableFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, byteCount: bytes.length, readBytes: () => Promise.resolve(bytes) };
}

function createTestFiles() {
  const sharedFiles = new Map<string, Uint8Array>();
  return {
    sharedFiles,
    pickFiles: jest.fn((): Promise<ReadableFile[]> => Promise.resolve([])),
    shareFile: jest.fn((_file: OutgoingFile) => Promise.resolve()),
    shareText: jest.fn((_text: string) => Promise.resolve()),
    listSharedFiles: () => Promise.resolve([...sharedFiles].map(([name, bytes]) => createReadableFile(name, bytes))),
    writeSharedFile: (name: string, bytes: Uint8Array) => Promise.resolve(void sharedFiles.set(name, bytes)),
    deleteSharedFile: (name: string) => Promise.resolve(void sharedFiles.delete(name)),
  };
}

function createTestNetwork() {
  const listeners = new Set<(status: NetworkStatus) => void>();
  let currentStatus = { isConnected: true, isInternetReachable: true };
  return {
    subscribe(listener: (status: NetworkStatus) => void) {
      listeners.add(listener);
      listener(currentStatus);
      return () => void listeners.delete(listener);
    },
    setStatus(status: NetworkStatus) {
      currentStatus = status;
      for (const listener of listeners) listener(status);
    },
  };
}

/** In-memory services. Assign to a property to replace one. */
export function createTestServices() {
  return {
    configuration: {
      appVersion: '1.0.0',
      libraries: [{ name: 'react', license: 'MIT' }],
      referenceBundleUrl: 'https://reference.test/bundle.json',
      blogFeedUrl: 'https://feeds.test/blog.xml',
      socialFeedUrl: 'https://feeds.test/social.xml',
    } as AppServices['configuration'],
    keyValueStore: new MemoryKeyValueStore(),
    secretStore: new MemorySecretStore(),
    files: createTestFiles(),
    network: createTestNetwork(),
    fetch: jest.fn<Promise<Response>, Parameters<typeof fetch>>(() =>
      Promise.reject(new TypeError('Network request failed')),
    ),
    cloudProviders: [new FakeCloudProvider('onedrive'), new FakeCloudProvider('dropbox')],
    createSession: jest.fn<ReturnType<AppServices['createSession']>, Parameters<AppServices['createSession']>>(
      () => new FakeRemoteSession(),
    ),
    gateway: { pages: new GatewayPageRegistry({ hasPrivateCookieStores: true }), WebView: () => null },
    HtmlView: RecordingHtmlView,
    // The testing library reads an input's text from its `value`, not from its children.
    CodeInput: AppTextInput,
    copyText: jest.fn((_text: string) => Promise.resolve()),
    openWebPage: jest.fn((_url: string) => Promise.resolve()),
    authenticateUser: jest.fn((): Promise<AuthenticationResult> => Promise.resolve('authenticated')),
    playHaptic: jest.fn(),
  } satisfies AppServices;
}

export type TestServices = ReturnType<typeof createTestServices>;
