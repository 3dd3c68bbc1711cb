import { useMemo, useState } from 'react';

import { SEARCH_DEBOUNCE_MS } from '@/constants/limits';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { OutputLine } from '@/stores/sessions/SessionOutput';

import { formatCommandPreview } from '../CommandText';
import { createFindPattern } from './ansiSpans';

export interface OutputSearch {
  isOpen: boolean;
  /** The rows at the time that the search was opened, so that new output does not move the matches. */
  lines: readonly OutputLine[];
  text: string;
  /** The debounced `text` to which the matches belong. */
  term: string;
  matchCount: number;
  /** One-based, counted from the oldest match. The search starts at the newest. */
  matchNumber: number;
  /** The index of the current match in `lines`. */
  lineIndex: number | undefined;
  open: (lines: readonly OutputLine[]) => void;
  close: () => void;
  setText: (text: string) => void;
  moveToMatch: (step: 1 | -1) => void;
}

const NO_LINES: readonly OutputLine[] = [];

export function useOutputSearch(): OutputSearch {
  const [searchedLines, setSearchedLines] = useState<readonly OutputLine[] | null>(null);
  const [text, setText] = useState('');
  const [olderStepCount, setOlderStepCount] = useState(0);
  const debouncedText = useDebouncedValue(text, SEARCH_DEBOUNCE_MS);
  const lines = searchedLines ?? NO_LINES;
  const term = searchedLines ? debouncedText : '';

  const lineIndexes = useMemo(() => {
    const indexes: number[] = [];
    if (term === '') return indexes;
    const pattern = createFindPattern(term);
    lines.forEach((line, index) => {
      if (pattern.test(line.kind === 'input' ? formatCommandPreview(line.text) : line.text)) indexes.push(index);
    });
    return indexes;
  }, [lines, term]);
  const matchCount = lineIndexes.length;
  const matchNumber = Math.max(0, matchCount - olderStepCount);

  return {
    isOpen: searchedLines !== null,
    lines,
    text,
    term,
    matchCount,
    matchNumber,
    lineIndex: lineIndexes[matchNumber - 1],
    open: setSearchedLines,
    close() {
      setSearchedLines(null);
      setText('');
    },
    setText(newText) {
      setText(newText);
      setOlderStepCount(0);
    },
    moveToMatch(step) {
      if (matchCount > 0) setOlderStepCount((olderStepCount - step + matchCount) % matchCount);
    },
  };
}
