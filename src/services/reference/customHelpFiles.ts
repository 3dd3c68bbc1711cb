import { equalBytes } from '@noble/ciphers/utils.js';

import type { FileService, ReadableFile } from '@/services/FileService';
import { getUserMessage, UserFacingError } from '@/utils/UserFacingError';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import type { HelpTopic } from './HelpTopic';
import { parseHelpFileIncrementally, validateHelpFileSize } from './parseHelpFile';
import type { CustomHelpFile, ReferenceRepository } from './ReferenceRepository';

/** The share of a file's progress that parsing fills. Saving fills the rest. */
const PARSING_SHARE = 0.9;

/** Leaves out hidden files, such as those that Finder writes. */
export async function listHelpFiles(files: FileService): Promise<ReadableFile[]> {
  return (await files.listSharedFiles()).filter(({ name }) => !name.startsWith('.'));
}

/** Never overwrites: a file whose name is taken by other content receives a ` (2)` suffix. Returns the copies. */
export async function copyToSharedFiles(files: FileService, pickedFiles: ReadableFile[]): Promise<ReadableFile[]> {
  for (const { name, byteCount } of pickedFiles) {
    try {
      validateHelpFileSize(byteCount);
    } catch (cause) {
      throw new UserFacingError(`${name} was not added. ${getUserMessage(cause, '')}`, { cause });
    }
  }
  const copiedNames = new Set<string>();
  for (const pickedFile of pickedFiles) {
    const bytes = await pickedFile.readBytes();
    const name = await chooseFileName(await files.listSharedFiles(), pickedFile.name, bytes);
    await files.writeSharedFile(name, bytes);
    copiedNames.add(name);
  }
  return (await files.listSharedFiles()).filter(({ name }) => copiedNames.has(name));
}

/** Stores the file's topics, or its error. Rejects only when storage fails, which leaves its previous topics. */
export async function indexCustomFile(
  repository: ReferenceRepository,
  { id, fileName, importedAt, kind }: CustomHelpFile,
  file: ReadableFile,
  onProgress: (fraction: number) => void,
): Promise<CustomHelpFile> {
  onProgress(0);
  await yieldToEventLoop();
  let record: CustomHelpFile = { id, fileName, importedAt, kind, state: 'invalid' };
  let topics: HelpTopic[] = [];
  try {
    validateHelpFileSize(file.byteCount);
    const reportParsing = (fraction: number): void => onProgress(fraction * PARSING_SHARE);
    topics = await parseHelpFileIncrementally(fileName, await file.readBytes(), reportParsing);
  } catch (error) {
    record.errorText = getUserMessage(error, 'This file could not be read.');
  }
  if (topics[0]) {
    const reportSaving = (fraction: number): void => onProgress(PARSING_SHARE + fraction * (1 - PARSING_SHARE));
    const topicSet = await repository.writeTopicSet(topics, reportSaving);
    const topicKind = topics[0].kind;
    record = {
      ...record,
      state: 'valid',
      kind: topicKind === 'alias' || topicKind === 'about' ? topicKind : 'help',
      topicSet,
    };
  }
  await repository.writeCustomFile(record);
  return record;
}

async function chooseFileName(sharedFiles: ReadableFile[], pickedName: string, bytes: Uint8Array): Promise<string> {
  // Another app supplies the name. It must stay one visible entry of the shared directory.
  const baseName = pickedName.replace(/[/\\]|^\./g, '_');
  for (let copyNumber = 1; ; copyNumber += 1) {
    const name = copyNumber === 1 ? baseName : baseName.replace(/(\.\w+)?$/, ` (${copyNumber})$1`);
    const existingFile = sharedFiles.find((file) => file.name.toLowerCase() === name.toLowerCase());
    if (!existingFile) return name;
    if (existingFile.byteCount === bytes.length && equalBytes(await existingFile.readBytes(), bytes)) {
      return existingFile.name;
    }
  }
}
