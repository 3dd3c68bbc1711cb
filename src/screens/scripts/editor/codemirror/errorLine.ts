import { StateEffect, StateField } from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView } from '@codemirror/view';

const ERROR_LINE_MARK = Decoration.line({ class: 'cm-errorLine' });
const markErrorLine = StateEffect.define<number>();

/** Marks the line of a failed run until the next edit. */
export const errorLineField = StateField.define<DecorationSet>({
  create: () => Decoration.none,
  update(decorations, { effects, docChanged }) {
    const effect = effects.find((candidate) => candidate.is(markErrorLine));
    if (effect) return Decoration.set(ERROR_LINE_MARK.range(effect.value));
    return docChanged ? Decoration.none : decorations;
  },
  provide: (field) => EditorView.decorations.from(field),
});

/** `lineNumber` and `column` are one-based, and are clamped because the text may have changed since the run. */
export function showErrorPosition(view: EditorView, lineNumber: number, column: number): void {
  const { doc } = view.state;
  const line = doc.line(Math.max(1, Math.min(lineNumber, doc.lines)));
  const anchor = line.from + Math.max(0, Math.min(column - 1, line.length));
  view.dispatch({
    selection: { anchor },
    effects: [markErrorLine.of(line.from), EditorView.scrollIntoView(anchor, { y: 'center' })],
  });
}
