import { getIndentUnit, type IndentContext, indentOnInput, indentService, indentUnit } from '@codemirror/language';
import { EditorState, type Extension, type Line } from '@codemirror/state';

import { findMatchingBracket, isOpeningBracket, listBrackets } from './brackets';
import { getLineTokens, getTokenBefore } from './lineTokens';

/** Follows the file: tabs where its first indented line has one, else two or four spaces. */
function detectIndentUnit(text: string): string {
  const indentation = /^(\t| {2,})/m.exec(text)?.[1];
  return indentation === '\t' || indentation === '  ' ? indentation : '    ';
}

/** Returns the text of `line` up to `endOffset`, without a trailing comment. */
function getCodeBefore(state: EditorState, line: Line, endOffset = line.to): string {
  const comment = getLineTokens(state, line).find(({ kind, end }) => kind === 'comment' && end === line.length);
  return line.text.slice(0, Math.min(endOffset - line.from, comment?.start ?? Infinity)).trimEnd();
}

function isContinuationLine(state: EditorState, line: Line): boolean {
  return line.number > 1 && /[|`]$/.test(getCodeBefore(state, state.doc.line(line.number - 1)));
}

function computeIndentation(context: IndentContext, offset: number): number {
  const { state } = context;
  const line = state.doc.lineAt(offset);
  const closingText = /^\s*[)\]}]/.exec(context.textAfterPos(offset))?.[0];
  const openingOffset = closingText ? findMatchingBracket(state, offset + closingText.length - 1) : null;
  if (openingOffset !== null) return context.lineIndent(state.doc.lineAt(openingOffset).from, -1);

  // Indentation inside a here-string is part of its value, and its closing quote must be in column 0.
  const isInString = getTokenBefore(state, offset)?.kind === 'string';
  if (isInString && /@["']$/.test(state.sliceDoc(line.from, offset))) return 0;

  const indentation = context.countColumn(/^\s*/.exec(state.sliceDoc(line.from, offset))?.[0] ?? '');
  const unit = getIndentUnit(state);
  let depth = 0;
  for (const bracket of listBrackets(state, line)) {
    if (bracket.offset < offset) depth = isOpeningBracket(bracket.character) ? depth + 1 : Math.max(0, depth - 1);
  }
  if (depth > 0) return indentation + unit;

  const isContinued = !isInString && /[|`]$/.test(getCodeBefore(state, line, offset));
  if (isContinued === isContinuationLine(state, line)) return indentation;
  return Math.max(0, isContinued ? indentation + unit : indentation - unit);
}

export function createIndentation(text: string): Extension {
  return [
    indentUnit.of(detectIndentUnit(text)),
    indentService.of((context, offset) => {
      // Without a new line, only a typed closing bracket that has a partner moves its line.
      if (context.simulatedBreak !== null) return computeIndentation(context, offset);
      const bracketOffset = offset + context.textAfterPos(offset).search(/\S/);
      return findMatchingBracket(context.state, bracketOffset) === null ? null : computeIndentation(context, offset);
    }),
    EditorState.languageData.of(() => [{ indentOnInput: /^\s*[)\]}]$/ }]),
    indentOnInput(),
  ];
}
