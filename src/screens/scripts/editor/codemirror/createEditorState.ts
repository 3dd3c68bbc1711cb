import { autocompletion } from '@codemirror/autocomplete';
import { defaultKeymap, history, historyKeymap, redoDepth, undoDepth } from '@codemirror/commands';
import { EditorState, type Extension } from '@codemirror/state';
import {
  EditorView,
  highlightActiveLine,
  highlightActiveLineGutter,
  highlightSpecialChars,
  keymap,
  lineNumbers,
  placeholder,
} from '@codemirror/view';

import type { EditorDocument, EditorHost, EditorStatus } from '../editorBridge';
import { listTextChanges } from '../textChanges';
import { createCompletionSource } from './completion';
import { createShortcuts } from './editorActions';
import { editorTheme } from './editorTheme';
import { errorLineField } from './errorLine';
import { findCommandName } from './findCommandName';
import { bracketHighlighting, tokenHighlighting } from './highlighting';
import { createIndentation } from './indentation';
import { lineStatesField } from './lineTokens';
import { getSearchStatus, searching } from './searching';
import { byteCountField, createSizeLimit } from './sizeLimit';

/** Keeps some context beside the cursor when it scrolls into view. */
const CURSOR_SCROLL_MARGIN = { x: 32, y: 24 };

export function createEditorState(document: EditorDocument, host: EditorHost, appearance: Extension = []): EditorState {
  return EditorState.create({
    doc: document.text,
    selection: { anchor: Math.min(document.cursorOffset, document.text.length) },
    extensions: [
      editorTheme,
      appearance,
      EditorView.contentAttributes.of({ 'aria-label': 'Script text', tabindex: '0' }),
      EditorView.cursorScrollMargin.of(CURSOR_SCROLL_MARGIN),
      placeholder('Write PowerShell here, or tap Cmdlet'),
      lineNumbers(),
      highlightActiveLine(),
      highlightActiveLineGutter(),
      highlightSpecialChars(),
      lineStatesField,
      tokenHighlighting,
      bracketHighlighting,
      errorLineField,
      history(),
      searching,
      EditorState.languageData.of(() => [{ commentTokens: { line: '#' } }]),
      // Filters run from the last to the first, so the limit also sees the changes that indentation adds.
      createSizeLimit(document, () => void host.sendRequest('reportTooLarge')),
      createIndentation(document.text),
      autocompletion({
        override: [createCompletionSource(host)],
        // With nothing selected, Enter starts a new line instead of replacing what was typed.
        selectOnOpen: false,
        interactionDelay: 0,
        icons: false,
        maxRenderedOptions: 20,
        optionClass: ({ type }) => `completion-${type}`,
      }),
      keymap.of([...createShortcuts((request) => void host.sendRequest(request)), ...defaultKeymap, ...historyKeymap]),
      EditorView.updateListener.of((update) => {
        if (update.docChanged || update.selectionSet) {
          void host.reportUpdate(listTextChanges(update.changes), getEditorStatus(update.state));
        }
      }),
    ],
  });
}

export function getEditorStatus(state: EditorState): EditorStatus {
  const { from, to, head } = state.selection.main;
  const line = state.doc.lineAt(head);
  return {
    line: line.number,
    column: head - line.from + 1,
    selectionFrom: from,
    selectionTo: to,
    byteCount: state.field(byteCountField),
    canUndo: undoDepth(state) > 0,
    canRedo: redoDepth(state) > 0,
    commandName: findCommandName(state, head),
    search: getSearchStatus(state),
  };
}
