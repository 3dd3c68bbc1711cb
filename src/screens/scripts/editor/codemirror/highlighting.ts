import { RangeSetBuilder } from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView, ViewPlugin, type ViewUpdate } from '@codemirror/view';

import { syntaxColors } from '@/constants/theme';
import type { TokenKind } from '@/powershell/Token';

import { findMatchingBracket } from './brackets';
import { getLineTokens } from './lineTokens';

const TOKEN_MARKS = Object.fromEntries(
  Object.keys(syntaxColors).map((kind) => [kind, Decoration.mark({ class: `token-${kind}` })]),
) as Record<TokenKind, Decoration>;

const MATCHING_BRACKET_MARK = Decoration.mark({ class: 'cm-matchingBracket' });

function markVisibleTokens({ state, viewport }: EditorView): DecorationSet {
  const builder = new RangeSetBuilder<Decoration>();
  const lastLineNumber = state.doc.lineAt(viewport.to).number;
  for (let lineNumber = state.doc.lineAt(viewport.from).number; lineNumber <= lastLineNumber; lineNumber += 1) {
    const line = state.doc.line(lineNumber);
    for (const { start, end, kind } of getLineTokens(state, line)) {
      builder.add(line.from + start, line.from + end, TOKEN_MARKS[kind]);
    }
  }
  return builder.finish();
}

export const tokenHighlighting = ViewPlugin.define(
  (view) => ({
    decorations: markVisibleTokens(view),
    update(update: ViewUpdate) {
      if (update.docChanged || update.viewportChanged) this.decorations = markVisibleTokens(update.view);
    },
  }),
  { decorations: (plugin) => plugin.decorations },
);

export const bracketHighlighting = EditorView.decorations.compute(['doc', 'selection'], (state) => {
  const { head } = state.selection.main;
  for (const offset of [head - 1, head]) {
    const matchOffset = offset < 0 ? null : findMatchingBracket(state, offset);
    if (matchOffset === null) continue;
    const marks = [offset, matchOffset].map((from) => MATCHING_BRACKET_MARK.range(from, from + 1));
    return Decoration.set(marks, true);
  }
  return Decoration.none;
});
