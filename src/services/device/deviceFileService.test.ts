import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceFileService } from './deviceFileService';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);

async function pickFile() {
  const copy = new File(Paths.cache, 'picked');
  copy.write(BYTES);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri, name: 'id_ed25519', lastModified: 0 }] });
  const [file] = await deviceFileService.pickFiles({ allowMultiple: false });
  return { copy, file };
}

async function shareFile(name: string) {
  await deviceFileService.shareFile({ name, bytes: BYTES, mimeType: 'text/plain' });
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

it('returns no files when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFileService.pickFiles({ allowMultiple: true })).toEqual([]);
});

it('requests a copy in the cache only where the picker makes none itself', async () => {
  await pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ copyToCacheDirectory: Platform.OS === 'android' }),
  );
});

it('deletes the copy of a picked file once it is read', async () => {
  const { copy, file } = await pickFile();

  await file?.readBytes();

  expect(copy.exists).toBe(false);
});

it('returns the content of a picked file on a second read', async () => {
  const { file } = await pickFile();
  await file?.readBytes();

  expect(await file?.readBytes()).toEqual(BYTES);
});

it('replaces path separators in the name of an outgoing file', async () => {
  expect((await shareFile('web/01.txt')).name).toBe('web_01.txt');
});

it('deletes an outgoing file at the next share', async () => {
  const firstFile = await shareFile('first.txt');

  await shareFile('second.txt');

  expect(firstFile.exists).toBe(false);
});
