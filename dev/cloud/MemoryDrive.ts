import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { getBaseName, getParentDirectory } from '@/services/cloud/cloudPaths';
import { ROOT_DIRECTORY, type CloudEntry, type CloudPage, type DownloadedFile } from '@/services/cloud/CloudStore';

/** The files and the injected faults of one account. It backs the in-memory fake and the mock servers. */
export class MemoryDrive {
  /** The delay before each reply. */
  latencyMs = 0;
  /** Refuses the refresh token until the next sign-in. */
  isGrantRevoked = false;
  isUnreachable = false;
  isFull = false;
  /** The next upload is stored, and its caller sees a network error. */
  shouldLoseNextUploadReply = false;
  maxPageSize = 2000;

  private readonly filesByKey = new Map<string, DownloadedFile>();
  private readonly entriesByDirectoryKey = new Map([[ROOT_DIRECTORY, new Map<string, CloudEntry>()]]);
  private revisionCount = 0;

  getEntry(path: string): CloudEntry | null {
    return this.entriesByDirectoryKey.get(getParentDirectory(path).toLowerCase())?.get(path.toLowerCase()) ?? null;
  }

  readFile(path: string): DownloadedFile | null {
    return this.filesByKey.get(path.toLowerCase()) ?? null;
  }

  /** Returns `null` when `directory` does not exist. A cursor is the index of the page's first entry. */
  listPage(directory: string, cursor = '0', requestedPageSize = this.maxPageSize): CloudPage | null {
    const entries = this.entriesByDirectoryKey.get(directory.toLowerCase());
    if (!entries) return null;
    const endIndex = Number(cursor) + Math.min(requestedPageSize, this.maxPageSize);
    return {
      entries: [...entries.values()].slice(Number(cursor), endIndex),
      nextCursor: endIndex < entries.size ? String(endIndex) : null,
    };
  }

  /** Creates missing directories. A string is written as UTF-8. */
  writeFile(path: string, content: Uint8Array | string, modifiedAt = new Date()): DownloadedFile['file'] {
    const bytes = typeof content === 'string' ? utf8ToBytes(content) : content;
    this.revisionCount += 1;
    const file = {
      kind: 'file' as const,
      name: getBaseName(path),
      path,
      byteCount: bytes.length,
      modifiedAt: modifiedAt.toISOString(),
      revision: this.revisionCount.toString(16).padStart(9, '0'),
    };
    this.filesByKey.set(path.toLowerCase(), { file, bytes });
    this.createDirectory(getParentDirectory(path)).set(path.toLowerCase(), file);
    return file;
  }

  deleteFile(path: string): void {
    this.filesByKey.delete(path.toLowerCase());
    this.entriesByDirectoryKey.get(getParentDirectory(path).toLowerCase())?.delete(path.toLowerCase());
  }

  /** Edits the file as another device would, so that the next upload of it conflicts. */
  forceConflict(path: string): void {
    const bytes = this.readFile(path)?.bytes ?? new Uint8Array();
    this.writeFile(path, concatBytes(bytes, utf8ToBytes('# Edited on another device\n')));
  }

  createDirectory(path: string): Map<string, CloudEntry> {
    const key = path.toLowerCase();
    const existingEntries = this.entriesByDirectoryKey.get(key);
    if (existingEntries) return existingEntries;
    const entries = new Map<string, CloudEntry>();
    this.entriesByDirectoryKey.set(key, entries);
    this.createDirectory(getParentDirectory(path)).set(key, { kind: 'directory', name: getBaseName(path), path });
    return entries;
  }

  /** Reads and clears `shouldLoseNextUploadReply`. */
  consumeLostReplyFault(): boolean {
    const shouldLoseReply = this.shouldLoseNextUploadReply;
    this.shouldLoseNextUploadReply = false;
    return shouldLoseReply;
  }
}
