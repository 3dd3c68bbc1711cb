import {
  acceptCompletion,
  completionStatus,
  moveCompletionSelection,
  selectedCompletion,
} from '@codemirror/autocomplete';
import {
  cursorCharLeft,
  cursorCharRight,
  cursorLineDown,
  cursorLineUp,
  indentLess,
  indentMore,
  redo,
  toggleComment,
  undo,
} from '@codemirror/commands';
import { indentUnit } from '@codemirror/language';
import { closeSearchPanel, findNext, findPrevious, replaceAll, replaceNext } from '@codemirror/search';
import type { Command, EditorView, KeyBinding } from '@codemirror/view';

import type { EditorAction, EditorRequest } from '../editorBridge';

const REQUEST_SHORTCUTS: Record<string, EditorRequest> = {
  'Mod-s': 'save',
  'Mod-Enter': 'run',
  F5: 'run',
  'Shift-Mod-Enter': 'runSelection',
  F8: 'runSelection',
  'Mod-f': 'find',
  'Mod-k': 'pickCmdlet',
  F1: 'help',
};

/** The user event makes completion and re-indentation respond as they do to the keyboard. */
export function insertText(view: EditorView, text: string): void {
  view.dispatch(view.state.replaceSelection(text), { scrollIntoView: true, userEvent: 'input.type' });
}

/** Accepts the open completion, else indents the selected lines, else inserts one indentation level. */
function pressTab(view: EditorView): boolean {
  if (completionStatus(view.state) === 'active') {
    if (!selectedCompletion(view.state)) moveCompletionSelection(true)(view);
    return acceptCompletion(view);
  }
  if (!view.state.selection.main.empty) return indentMore(view);
  insertText(view, view.state.facet(indentUnit));
  return true;
}

/** The editor takes the focus back after these, which keeps the keyboard open. */
export const EDITING_ACTIONS: Partial<Record<EditorAction, Command>> = {
  undo,
  redo,
  indent: pressTab,
  outdent: indentLess,
  toggleComment,
  moveLeft: cursorCharLeft,
  moveRight: cursorCharRight,
  moveUp: (view) => moveCompletionSelection(false)(view) || cursorLineUp(view),
  moveDown: (view) => moveCompletionSelection(true)(view) || cursorLineDown(view),
  closeSearch: closeSearchPanel,
};

/** These leave the focus in the screen's search field. */
export const SEARCH_ACTIONS: Partial<Record<EditorAction, Command>> = {
  findNext,
  findPrevious,
  replaceNext,
  replaceAll,
};

export function createShortcuts(sendRequest: (request: EditorRequest) => void): KeyBinding[] {
  const requestBindings = Object.entries(REQUEST_SHORTCUTS).map(([key, request]) => ({
    key,
    run: () => {
      sendRequest(request);
      return true;
    },
  }));
  return [...requestBindings, { key: 'Tab', run: pressTab, shift: indentLess }];
}
