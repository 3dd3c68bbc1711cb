import { EditorState, type Extension, Facet, StateField } from '@codemirror/state';

import { MAX_SCRIPT_BYTES } from '@/constants/limits';

import type { EditorDocument, FileFormat } from '../editorBridge';
import { measureEditorText } from '../measureEditorText';

const fileFormatFacet = Facet.define<FileFormat, FileFormat>({
  combine: (formats) => formats[0] ?? { encodingName: 'utf-8', lineEndingLength: 1 },
});

/** Measures only the changed text, so a keystroke costs the same in a file of any size. */
export const byteCountField = StateField.define<number>({
  create: () => 0,
  update(previousByteCount, { changes, startState }) {
    const format = startState.facet(fileFormatFacet);
    let byteCount = previousByteCount;
    changes.iterChanges((from, to, _newFrom, _newTo, inserted) => {
      byteCount +=
        measureEditorText(inserted.toString(), format) - measureEditorText(startState.sliceDoc(from, to), format);
    });
    return Math.max(0, byteCount);
  },
});

/** Refuses, as a whole, an edit that would grow the file past MAX_SCRIPT_BYTES. */
export function createSizeLimit(
  { byteCount, encodingName, lineEndingLength }: EditorDocument,
  onRefused: () => void,
): Extension {
  return [
    fileFormatFacet.of({ encodingName, lineEndingLength }),
    byteCountField.init(() => byteCount),
    EditorState.transactionFilter.of((transaction) => {
      if (!transaction.docChanged) return transaction;
      const maxByteCount = Math.max(MAX_SCRIPT_BYTES, transaction.startState.field(byteCountField));
      if (transaction.state.field(byteCountField) <= maxByteCount) return transaction;
      onRefused();
      return [];
    }),
  ];
}
