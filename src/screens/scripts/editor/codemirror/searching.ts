import {
  findNext,
  getSearchQuery,
  openSearchPanel,
  search,
  searchPanelOpen,
  SearchQuery,
  setSearchQuery,
} from '@codemirror/search';
import type { EditorState } from '@codemirror/state';
import { EditorView } from '@codemirror/view';

import { MAX_EDITOR_MATCH_COUNT } from '@/constants/limits';

import type { EditorStatus, SearchOptions } from '../editorBridge';

/** The screen has the search controls. CodeMirror highlights matches only while a panel is open, so it gets an empty one. */
export const searching = search({
  createPanel: () => ({ dom: document.createElement('div') }),
  scrollToMatch: (range) => EditorView.scrollIntoView(range, { y: 'center', xMargin: 48 }),
});

/** Selects the first match from the start of the selection, so that typing more of a word stays on the same match. */
export function applySearch(view: EditorView, options: SearchOptions): void {
  const query = new SearchQuery({
    search: options.searchText,
    replace: options.replacementText,
    caseSensitive: options.isCaseSensitive,
    regexp: options.isRegularExpression,
    // Otherwise the `\t` of `C:\temp` would mean a tab.
    literal: !options.isRegularExpression,
  });
  openSearchPanel(view);
  view.dispatch({ effects: setSearchQuery.of(query), selection: { anchor: view.state.selection.main.from } });
  if (query.valid) findNext(view);
}

export function getSearchStatus(state: EditorState): EditorStatus['search'] {
  const query = getSearchQuery(state);
  if (!searchPanelOpen(state) || query.search === '') return null;
  const status = { matchNumber: 0, matchCount: 0 };
  if (!query.valid) return status;

  const { from, to } = state.selection.main;
  const cursor = query.getCursor(state);
  for (let match = cursor.next(); !match.done && status.matchCount < MAX_EDITOR_MATCH_COUNT; match = cursor.next()) {
    status.matchCount += 1;
    if (match.value.from === from && match.value.to === to) status.matchNumber = status.matchCount;
  }
  return status;
}
