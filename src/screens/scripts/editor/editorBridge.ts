import type { EncodingName, TextChange } from '@/services/storage/scriptSchema';

// Everything here crosses the web view's bridge as JSON. Texts have LF line endings, and offsets refer to those texts.

export interface FileFormat {
  encodingName: EncodingName;
  lineEndingLength: number;
}

export interface EditorDocument extends FileFormat {
  text: string;
  /** The size of the text as a file. */
  byteCount: number;
  cursorOffset: number;
}

export interface EditorStatus {
  /** One-based. */
  line: number;
  column: number;
  selectionFrom: number;
  selectionTo: number;
  byteCount: number;
  canUndo: boolean;
  canRedo: boolean;
  /** The command that the cursor is in, or among whose arguments it is. */
  commandName: string | null;
  /** `null` without a search. Counting stops at MAX_EDITOR_MATCH_COUNT. `matchNumber` is 0 when none is selected. */
  search: { matchNumber: number; matchCount: number } | null;
}

export interface SearchOptions {
  searchText: string;
  replacementText: string;
  isCaseSensitive: boolean;
  isRegularExpression: boolean;
}

export type EditorAction =
  | 'undo'
  | 'redo'
  | 'indent'
  | 'outdent'
  | 'toggleComment'
  | 'moveLeft'
  | 'moveRight'
  | 'moveUp'
  | 'moveDown'
  | 'findNext'
  | 'findPrevious'
  | 'replaceNext'
  | 'replaceAll'
  | 'closeSearch'
  | 'blur';

export type EditorCommand =
  | { type: EditorAction }
  | { type: 'reload' }
  | { type: 'insertText'; text: string }
  | { type: 'goToPosition'; line: number; column: number }
  | { type: 'search'; options: SearchOptions };

/** What a keyboard shortcut or a refused edit asks the screen to do. */
export type EditorRequest = 'save' | 'run' | 'runSelection' | 'find' | 'help' | 'pickCmdlet' | 'reportTooLarge';

export interface ParameterCompletion {
  name: string;
  typeName: string;
}

/** The functions that the screen provides to the editor page. */
export interface EditorHost {
  /** Called whenever the page loads, which it does again after the system ends the web view's process. */
  loadDocument: () => Promise<EditorDocument>;
  reportUpdate: (changes: TextChange[], status: EditorStatus) => Promise<void>;
  sendRequest: (request: EditorRequest) => Promise<void>;
  listCommandNames: () => Promise<string[]>;
  listParameters: (commandName: string) => Promise<ParameterCompletion[]>;
}
