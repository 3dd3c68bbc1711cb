export interface ReadableFile {
  name: string;
  /** Known before the content is read, so that a file over a limit is refused at once. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  bytes: Uint8Array;
  mimeType: string;
}

export interface FileService {
  /** Opens the system document picker. Resolves to an empty array when the user cancels. */
  pickFiles(options: { allowMultiple: boolean }): Promise<ReadableFile[]>;
  /** Opens the system share sheet. */
  shareFile(file: OutgoingFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Shared files are in the documents directory, which the iOS Files app and Finder expose. */
  listSharedFiles(): Promise<ReadableFile[]>;
  writeSharedFile(name: string, bytes: Uint8Array): Promise<void>;
  deleteSharedFile(name: string): Promise<void>;
}
