import type { EditorState } from '@codemirror/state';

import { isOpeningBracket, listBrackets } from './brackets';
import { getLineTokens } from './lineTokens';

/** Returns the command that `offset` is in, or among whose arguments it is. Nested commands before it are skipped. */
export function findCommandName(state: EditorState, offset: number): string | null {
  let depth = 0;
  for (let line = state.doc.lineAt(offset); ; line = state.doc.line(line.number - 1)) {
    const { from, text } = line;
    const commands = getLineTokens(state, line)
      .filter(({ kind }) => kind === 'command')
      .map(({ start, end }) => ({ offset: from + start, name: text.slice(start, end) }));
    const brackets = listBrackets(state, line).filter((bracket) => bracket.offset < offset);
    const items = [...commands.filter((command) => command.offset <= offset), ...brackets];

    for (const item of items.sort((left, right) => right.offset - left.offset)) {
      if ('character' in item) depth += isOpeningBracket(item.character) ? -1 : 1;
      else if (depth === 0) return item.name;
      if (depth < 0) return null;
    }
    if (line.number === 1 || state.sliceDoc(from - 2, from - 1) !== '`') return null;
  }
}
