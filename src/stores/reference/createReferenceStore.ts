import pLimit from 'p-limit';
import { createStore } from 'zustand';

import { matchTopicText, type TextMatch } from '@/services/reference/matchTopicText';
import { ReferenceRepository } from '@/services/reference/ReferenceRepository';
import { createTopicIndex, findEntry } from '@/services/reference/topicIndex';
import type { RecordStorage } from '@/services/storage/RecordStorage';
import { splitIntoChunks } from '@/utils/splitIntoChunks';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import { createCustomHelpActions } from './createCustomHelpActions';
import { createDownloadActions } from './createDownloadActions';
import { readStoredIndex } from './readStoredIndex';
import type { ReferenceContext, ReferenceMeta, ReferenceState, ReferenceStore } from './ReferenceState';

const MAX_ALIAS_DEPTH = 5;
const SEARCH_BATCH_SIZE = 100;

export function createReferenceStore(services: ReferenceContext['services'], storage: RecordStorage): ReferenceStore {
  const repository = new ReferenceRepository(storage);
  const runTopicChange = pLimit(1);
  const runBookmarkChange = pLimit(1);

  return createStore<ReferenceState>((set, getState) => {
    const setState: ReferenceContext['setState'] = (changes) => {
      const state = { ...getState(), ...changes };
      set({ ...changes, meta: { ...state.meta, state: getMetaState(state) } });
    };

    const changeTopics: ReferenceContext['changeTopics'] = (change) =>
      runTopicChange(async () => {
        try {
          return await change();
        } finally {
          setState(await readStoredIndex(repository));
          // The change itself has succeeded or failed by now. The next change or launch deletes whatever remains.
          await repository.deleteUnownedTopicSets().catch(() => undefined);
        }
      });

    const context = { services, repository, getState, setState, changeTopics };
    return {
      ...createTopicIndex([]),
      ...createDownloadActions(context),
      ...createCustomHelpActions(context),
      isLoaded: false,
      meta: { state: 'absent' },
      downloadProgress: null,
      downloadError: null,
      rebuildProgress: null,
      customFiles: [],
      bookmarkIds: [],

      loadReference: () =>
        runTopicChange(async () => {
          try {
            const [index, bookmarkIds] = await Promise.all([readStoredIndex(repository), repository.readBookmarkIds()]);
            setState({ ...index, bookmarkIds, isLoaded: true });
          } catch {
            setState({ isLoaded: true, downloadError: 'The saved reference could not be read. Restart the app.' });
          }
          await repository.deleteUnownedTopicSets().catch(() => undefined);
        }),

      readTopic: async (name) => {
        const entry = findEntry(getState().entriesById, name);
        return entry ? await repository.readPage(entry) : null;
      },

      readCommandMetadata: async (name) => {
        const { entriesById } = getState();
        let entry = findEntry(entriesById, name);
        for (let depth = 0; entry?.aliasTarget && depth < MAX_ALIAS_DEPTH; depth += 1) {
          entry = findEntry(entriesById, entry.aliasTarget);
        }
        return entry?.kind === 'cmdlet' ? ((await repository.readPage(entry)).command ?? null) : null;
      },

      searchAllText: async (searchTerm, signal) => {
        const matches: TextMatch[] = [];
        for (const batch of splitIntoChunks([...getState().entriesById.values()], SEARCH_BATCH_SIZE)) {
          if (signal.aborted) break;
          // RecordStorage reports a damaged text. Its topic can still match by name and synopsis.
          const texts = await Promise.all(batch.map((entry) => repository.readSearchText(entry).catch(() => null)));
          for (const [index, entry] of batch.entries()) {
            const match = matchTopicText(entry, texts[index] ?? `${entry.name} ${entry.synopsis}`, searchTerm);
            if (match) matches.push(match);
          }
          await yieldToEventLoop();
        }
        return matches.sort((first, second) => second.score - first.score);
      },

      toggleBookmark: (topicId) =>
        runBookmarkChange(async () => {
          const currentIds = getState().bookmarkIds;
          const isBookmarked = currentIds.includes(topicId);
          const bookmarkIds = isBookmarked ? currentIds.filter((id) => id !== topicId) : [...currentIds, topicId];
          await repository.writeBookmarkIds(bookmarkIds);
          set({ bookmarkIds });
        }),
    };
  });
}

function getMetaState({
  meta,
  downloadProgress,
  downloadError,
  rebuildProgress,
}: ReferenceState): ReferenceMeta['state'] {
  if (downloadProgress) return 'downloading';
  if (rebuildProgress) return 'rebuilding';
  if (downloadError) return 'failed';
  return meta.version === undefined ? 'absent' : 'ready';
}
