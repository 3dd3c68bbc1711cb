import { getDocumentAsync } from 'expo-document-picker';
import { createStore, del, entries, set } from 'idb-keyval';

import type { FileService, OutgoingFile, ReadableFile } from '@/services/FileService';

function createReadableFile(name: string, blob: Blob): ReadableFile {
  return { name, byteCount: blob.size, readBytes: async () => new Uint8Array(await blob.arrayBuffer()) };
}

function downloadFile({ name, bytes, mimeType }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

/** Sharing downloads a file, and the shared documents directory is an IndexedDB store of blobs. */
export function createBrowserFileService(): FileService {
  const sharedFiles = createStore('poshdeck-shared-files', 'values');
  return {
    pickFiles: async ({ allowMultiple }) => {
      const { assets } = await getDocumentAsync({ multiple: allowMultiple, base64: false });
      return (assets ?? []).flatMap(({ name, file }) => (file ? [createReadableFile(name, file)] : []));
    },
    shareFile: downloadFile,
    shareText: (text) =>
      downloadFile({ name: 'shared.txt', bytes: new TextEncoder().encode(text), mimeType: 'text/plain' }),
    listSharedFiles: async () =>
      (await entries<string, Blob>(sharedFiles)).map(([name, blob]) => createReadableFile(name, blob)),
    writeSharedFile: (name, bytes) => set(name, new Blob([bytes.slice()]), sharedFiles),
    deleteSharedFile: (name) => del(name, sharedFiles),
  };
}
