import { v4 as createUuid } from 'uuid';

import type { ReadableFile } from '@/services/FileService';
import { copyToSharedFiles, indexCustomFile, listHelpFiles } from '@/services/reference/customHelpFiles';
import type { CustomHelpFile } from '@/services/reference/ReferenceRepository';
import { renderCommandHelp } from '@/services/reference/renderCommandHelp';

import type { CustomHelpActions, ReferenceContext } from './ReferenceState';

export function createCustomHelpActions(context: ReferenceContext): CustomHelpActions {
  const { services, repository, getState, setState, changeTopics } = context;

  /** Returns the record of a shared file, or a new pending one. */
  function getFileRecord(fileName: string): CustomHelpFile {
    const record = getState().customFiles.find((file) => file.fileName === fileName && file.serverName === undefined);
    return (
      record ?? { id: createUuid(), fileName, kind: 'help', importedAt: new Date().toISOString(), state: 'pending' }
    );
  }

  async function indexFiles(files: ReadableFile[]): Promise<CustomHelpFile[]> {
    const records: CustomHelpFile[] = [];
    for (const [index, file] of files.entries()) {
      const reportProgress = (fraction: number): void =>
        setState({ rebuildProgress: { label: `Reading ${file.name}`, fraction: (index + fraction) / files.length } });
      records.push(await indexCustomFile(repository, getFileRecord(file.name), file, reportProgress));
    }
    return records;
  }

  async function changeTopicsWithProgress<Result>(label: string, change: () => Promise<Result>): Promise<Result> {
    setState({ rebuildProgress: { label, fraction: 0 } });
    try {
      return await changeTopics(change);
    } finally {
      setState({ rebuildProgress: null });
    }
  }

  return {
    scanSharedFiles: async () => {
      const fileNames = (await listHelpFiles(services.files)).map(({ name }) => name);
      const listNewRecords = (): CustomHelpFile[] =>
        fileNames.map(getFileRecord).filter((record) => !getState().customFiles.includes(record));
      if (listNewRecords().length === 0) return;
      await changeTopics(async () => {
        for (const record of listNewRecords()) await repository.writeCustomFile(record);
      });
    },

    importFiles: async () => {
      const pickedFiles = await services.files.pickFiles({ allowMultiple: true });
      if (pickedFiles.length === 0) return [];
      return changeTopicsWithProgress('Copying files', async () =>
        indexFiles(await copyToSharedFiles(services.files, pickedFiles)),
      );
    },

    rebuildCache: () =>
      changeTopicsWithProgress('Looking for files', async () => {
        const files = await listHelpFiles(services.files);
        for (const { id, fileName, serverName } of getState().customFiles) {
          const isDeleted = serverName === undefined && !files.some(({ name }) => name === fileName);
          if (isDeleted) await repository.removeCustomFile(id);
        }
        await indexFiles(files);
        await repository.writeCacheBuiltAt(new Date().toISOString());
      }),

    deleteCustomFile: ({ id, fileName, serverName }) =>
      changeTopics(async () => {
        const files = serverName === undefined ? await listHelpFiles(services.files) : [];
        if (files.some(({ name }) => name === fileName)) await services.files.deleteSharedFile(fileName);
        await repository.removeCustomFile(id);
      }),

    saveCommandHelp: (help, serverName) =>
      changeTopics(async () => {
        const topic = renderCommandHelp(help);
        const previous = getState().customFiles.find(
          (file) => file.serverName !== undefined && file.fileName === topic.name,
        );
        await repository.writeCustomFile({
          id: previous?.id ?? createUuid(),
          fileName: topic.name,
          kind: 'help',
          importedAt: new Date().toISOString(),
          state: 'valid',
          topicSet: await repository.writeTopicSet([topic]),
          serverName,
        });
      }),
  };
}
