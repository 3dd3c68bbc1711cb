import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { FileService, ReadableFile } from '../FileService';

function createReadableFile(file: File, name: string): ReadableFile {
  return { name, byteCount: file.size, readBytes: () => file.bytes() };
}

/** The picker's copy may be a private key, so it is deleted once it has been read. */
function createPickedFile(uri: string, name: string): ReadableFile {
  const copy = new File(uri);
  let bytes: Promise<Uint8Array> | undefined;
  return { name, byteCount: copy.size, readBytes: () => (bytes ??= copy.bytes().finally(() => copy.delete())) };
}

export const deviceFileService: FileService = {
  async pickFiles({ allowMultiple }) {
    // The iOS picker always imports a copy, which a second copy in the cache would leave behind.
    const copyToCacheDirectory = Platform.OS !== 'ios';
    const { assets } = await getDocumentAsync({ multiple: allowMultiple, copyToCacheDirectory });
    return (assets ?? []).map(({ uri, name }) => createPickedFile(uri, name));
  },

  async shareFile({ name, bytes, mimeType }) {
    // On Android the receiving app reads the file after the share sheet has closed, so it stays until the next share.
    const directory = new Directory(Paths.cache, 'outgoing');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, name.replace(/[/\\]/g, '_'));
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  listSharedFiles() {
    const files = Paths.document.list().filter((entry) => entry instanceof File);
    return Promise.resolve(
      files.filter(({ name }) => !name.startsWith('.')).map((file) => createReadableFile(file, file.name)),
    );
  },

  writeSharedFile(name, bytes) {
    new File(Paths.document, name).write(bytes);
    return Promise.resolve();
  },

  deleteSharedFile(name) {
    const file = new File(Paths.document, name);
    if (file.exists) file.delete();
    return Promise.resolve();
  },
};
