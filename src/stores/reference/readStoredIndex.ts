import type { CustomHelpFile, ReferenceRepository } from '@/services/reference/ReferenceRepository';
import { createTopicIndex, type IndexEntry } from '@/services/reference/topicIndex';
import { UnreadableRecordError } from '@/services/storage/RecordStorage';

import type { ReferenceState } from './ReferenceState';

/** Merges the standard and custom indexes. A damaged one is reported, and the others still load. */
export async function readStoredIndex(repository: ReferenceRepository): Promise<Partial<ReferenceState>> {
  const [standard, files, cacheBuiltAt] = await Promise.all([
    readStandardIndex(repository),
    repository.readCustomFiles(),
    repository.readCacheBuiltAt(),
  ]);
  // The most recently added file wins among custom topics of one name.
  files.sort((first, second) => Date.parse(first.importedAt) - Date.parse(second.importedAt));
  const customIndexes = await Promise.all(files.map((file) => readCustomIndex(repository, file)));
  return {
    ...createTopicIndex([...(standard?.entries ?? []), ...customIndexes.flatMap(({ entries }) => entries)]),
    meta: {
      state: 'absent',
      version: standard?.version,
      downloadedAt: standard?.downloadedAt,
      etag: standard?.etag,
      cacheBuiltAt,
    },
    customFiles: customIndexes.map(({ file }) => file),
    ...(standard === null && { downloadError: 'The saved reference is damaged. Download it again.' }),
  };
}

/** Resolves to `null` when the index is damaged. */
async function readStandardIndex(
  repository: ReferenceRepository,
): Promise<{ entries: IndexEntry[]; version?: string; downloadedAt?: string; etag?: string } | null> {
  try {
    const reference = await repository.readStandardReference();
    return { ...reference, entries: reference ? await repository.readEntries(reference.topicSet) : [] };
  } catch (error) {
    if (error instanceof UnreadableRecordError) return null;
    throw error;
  }
}

async function readCustomIndex(
  repository: ReferenceRepository,
  file: CustomHelpFile,
): Promise<{ file: CustomHelpFile; entries: IndexEntry[] }> {
  try {
    return { file, entries: file.topicSet ? await repository.readEntries(file.topicSet) : [] };
  } catch (error) {
    if (!(error instanceof UnreadableRecordError)) throw error;
    const nextStep = file.serverName === undefined ? 'Rebuild the cache.' : 'Save it from the server again.';
    return { file: { ...file, state: 'invalid', errorText: `The saved topics are damaged. ${nextStep}` }, entries: [] };
  }
}
