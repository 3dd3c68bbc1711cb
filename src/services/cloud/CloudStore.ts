/** Paths start with `/`, are not percent-encoded, and are compared without case. */
export const ROOT_DIRECTORY = '/';

export interface CloudFile {
  kind: 'file';
  name: string;
  path: string;
  byteCount: number;
  modifiedAt: string;
  /** Opaque. It changes whenever the content does. */
  revision: string;
}

export interface CloudDirectory {
  kind: 'directory';
  name: string;
  path: string;
}

export type CloudEntry = CloudFile | CloudDirectory;

export interface CloudPage {
  /** In no particular order. */
  entries: CloudEntry[];
  /** `null` on the last page. */
  nextCursor: string | null;
}

export interface DownloadedFile {
  file: CloudFile;
  bytes: Uint8Array;
}

export type UploadResult = { status: 'uploaded'; revision: string } | { status: 'conflict' };

export interface CloudCallOptions {
  signal?: AbortSignal;
  /** Called when the provider is busy and the call waits `delayMs` before its next attempt. */
  onRetryScheduled?: (delayMs: number) => void;
}

/** The files of one account. Every failure is a CloudError, whose kind is `expired` when the sign-in was revoked. */
export interface CloudStore {
  list(directory: string, options?: CloudCallOptions & { cursor?: string }): Promise<CloudPage>;
  /** Resolves to `null` when nothing exists at `path`. */
  getEntry(path: string, options?: CloudCallOptions): Promise<CloudEntry | null>;
  /** Refuses a file over MAX_SCRIPT_FILE_BYTES. */
  download(path: string, options?: CloudCallOptions): Promise<DownloadedFile>;
  /** Writes only if the file is at `expectedRevision`, or, when that is `null`, if nothing exists at `path`. */
  upload(
    path: string,
    body: Uint8Array,
    expectedRevision: string | null,
    options?: CloudCallOptions,
  ): Promise<UploadResult>;
}
