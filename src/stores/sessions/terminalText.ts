import { MAX_OUTPUT_ROW_LENGTH } from '@/constants/limits';

const ESCAPE = '\x1b';
const COLOR_SEQUENCES = /\x1b\[[\d;]*m/g;
const RESET_SEQUENCE = /^\x1b\[0*[;m]/;
/** ECMA-48 control sequences, control strings, other escapes and control characters. A final byte may be missing. */
const CONTROL_SEQUENCES =
  /\x1b\[[0-?]*[ -/]*[@-~]?|\x1b[\]PX^_][^\x07\x1b]*(?:\x07|\x1b\\)?|\x1b[ -/]*[0-~]?|[\x00-\x08\x0b-\x1f\x7f-\x9f]/g;
const COMPLETE_COLOR_SEQUENCE = /^\x1b\[[\d;]*m$/;
const NON_PRINTABLE_ASCII = /[^\n -~]/;
/** An overestimate of the characters that are wider than one cell. */
const WIDE_CHARACTERS = /[\u1100-\uffff]/g;
const MAX_ACTIVE_SEQUENCES = 8;
const MAX_SEQUENCE_LENGTH = 48;
const TAB_WIDTH = 8;

interface ParsedRow {
  text: string;
  styledText?: string;
  /** The colour sequences that are still in effect at the end of the row. */
  activeSequences: string[];
}

export function isPrintableAscii(text: string): boolean {
  return !NON_PRINTABLE_ASCII.test(text);
}

/** Keeps colour sequences and removes all other controls. `activeSequences` are those of the previous row. */
export function parseRow(rawText: string, activeSequences: string[]): ParsedRow {
  const cleanText = applyCarriageReturns(rawText).replace(CONTROL_SEQUENCES, (sequence) =>
    sequence.length <= MAX_SEQUENCE_LENGTH && COMPLETE_COLOR_SEQUENCE.test(sequence) ? sequence : '',
  );
  const styledText = activeSequences.join('') + cleanText;
  if (!styledText.includes(ESCAPE)) return { text: cleanText, activeSequences };

  let sequences: string[] = [];
  const text = styledText.replace(COLOR_SEQUENCES, (sequence) => {
    if (RESET_SEQUENCE.test(sequence)) sequences = sequence.includes(';') ? [sequence] : [];
    else sequences.push(sequence);
    return '';
  });
  return { text, styledText, activeSequences: sequences.slice(-MAX_ACTIVE_SEQUENCES) };
}

/** A native program redraws its progress line after a carriage return, so only the last version is kept. */
function applyCarriageReturns(rawText: string): string {
  return rawText.split('\r').findLast((part) => part !== '') ?? '';
}

/** Returns where to end the row that starts at `startIndex`, outside a colour sequence and a surrogate pair. */
export function findRowEnd(rawText: string, startIndex: number): number {
  const endIndex = startIndex + MAX_OUTPUT_ROW_LENGTH;
  const searchIndex = endIndex - MAX_SEQUENCE_LENGTH;
  const escapeOffset = rawText.slice(searchIndex, endIndex).lastIndexOf(ESCAPE);
  if (escapeOffset !== -1) return searchIndex + escapeOffset;
  return (rawText.codePointAt(endIndex - 1) ?? 0) > 0xffff ? endIndex - 1 : endIndex;
}

/** `startColumn` is the column at which `text` begins. */
export function expandTabs(text: string, startColumn = 0): string {
  let addedLength = startColumn;
  return text.replace(/\t/g, (_tab, index: number) => {
    const spaceCount = TAB_WIDTH - ((index + addedLength) % TAB_WIDTH);
    addedLength += spaceCount - 1;
    return ' '.repeat(spaceCount);
  });
}

export function countColumns(text: string): number {
  const visibleText = expandTabs(text.trimEnd());
  return visibleText.length + (visibleText.match(WIDE_CHARACTERS)?.length ?? 0);
}
