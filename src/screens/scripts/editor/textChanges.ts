import { ChangeSet } from '@codemirror/state';

import type { TextChange } from '@/services/storage/scriptSchema';

export function listTextChanges(changeSet: ChangeSet): TextChange[] {
  const changes: TextChange[] = [];
  changeSet.iterChanges((from, to, _newFrom, _newTo, inserted) => {
    changes.push({ from, to, insertedText: inserted.toString() });
  });
  return changes;
}

/** `textLength` is the length of the text before `changes`. */
export function createChangeSet(changes: TextChange[], textLength: number): ChangeSet {
  return ChangeSet.of(
    changes.map(({ from, to, insertedText }) => ({ from, to, insert: insertedText })),
    textLength,
  );
}
