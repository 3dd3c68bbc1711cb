import type { StoreApi } from 'zustand';

import type { CommandMetadata } from '@/powershell/CommandMetadata';
import type { AppServices } from '@/services/AppServices';
import type { TopicPage } from '@/services/reference/HelpTopic';
import type { TextMatch } from '@/services/reference/matchTopicText';
import type { CustomHelpFile, ReferenceRepository } from '@/services/reference/ReferenceRepository';
import type { CommandHelp } from '@/services/reference/renderCommandHelp';
import type { TopicIndex } from '@/services/reference/topicIndex';

export interface ReferenceMeta {
  /** Present while a downloaded reference is usable, including during an update and after a failed one. */
  version?: string;
  downloadedAt?: string;
  etag?: string;
  cacheBuiltAt?: string;
  state: 'absent' | 'downloading' | 'ready' | 'rebuilding' | 'failed';
}

export interface Progress {
  label: string;
  /** From 0 to 1. Absent while the total is unknown. */
  fraction?: number;
}

export type DownloadResult = 'saved' | 'unchanged' | 'unfinished';

export interface DownloadActions {
  /** Never rejects: a failure is in `downloadError`. A repair downloads the bundle even when it is unchanged. */
  downloadReference: (options?: { isRepair?: boolean }) => Promise<DownloadResult>;
  cancelDownload: () => void;
  /** Keeps custom topics and bookmarks. */
  removeReference: () => Promise<void>;
}

export interface CustomHelpActions {
  /** Lists the shared files that are not indexed yet as pending. */
  scanSharedFiles: () => Promise<void>;
  /** Opens the document picker. Resolves to the files that were added, valid or not. */
  importFiles: () => Promise<CustomHelpFile[]>;
  rebuildCache: () => Promise<void>;
  deleteCustomFile: (file: CustomHelpFile) => Promise<void>;
  /** Keeps a server command's help as a custom topic. */
  saveCommandHelp: (help: CommandHelp, serverName: string) => Promise<void>;
}

export interface ReferenceState extends TopicIndex, DownloadActions, CustomHelpActions {
  isLoaded: boolean;
  meta: ReferenceMeta;
  downloadProgress: Progress | null;
  downloadError: string | null;
  rebuildProgress: Progress | null;
  customFiles: CustomHelpFile[];
  bookmarkIds: string[];

  /** Reads the index only. Never rejects: a failure is in `downloadError`. */
  loadReference: () => Promise<void>;
  /** Resolves to `null` for an unknown topic, and rejects for a damaged one. */
  readTopic: (name: string) => Promise<TopicPage | null>;
  /** Follows aliases. */
  readCommandMetadata: (name: string) => Promise<CommandMetadata | null>;
  /** Resolves to the matches of every kind, best first, or to those found so far once `signal` is aborted. */
  searchAllText: (searchTerm: string, signal: AbortSignal) => Promise<TextMatch[]>;
  toggleBookmark: (topicId: string) => Promise<void>;
}

export type ReferenceStore = StoreApi<ReferenceState>;

/** What the store's groups of actions share. */
export interface ReferenceContext {
  services: Pick<AppServices, 'configuration' | 'fetch' | 'files'>;
  repository: ReferenceRepository;
  getState: () => ReferenceState;
  /** Also derives `meta.state`. */
  setState: (changes: Partial<ReferenceState>) => void;
  /** Runs one change to stored topics at a time. Then, even after a failure, reloads the index and frees storage. */
  changeTopics: <Result>(change: () => Promise<Result>) => Promise<Result>;
}
