import { useMemo, useState } from 'react';

import type { OutputLine } from '@/stores/sessions/SessionOutput';

/** While following, the list holds only this many rows, so an update costs the same however long the output is. */
const FOLLOWED_ROW_COUNT = 200;

interface OutputWindow {
  rows: readonly OutputLine[];
  isFollowing: boolean;
  /** Older rows exist that `showOlderRows` would add. */
  hasOlderRows: boolean;
  /** Rows have arrived since the window was paused. */
  hasNewerRows: boolean;
  /** Keeps the current rows in place, even when the scrollback drops them. */
  pause: () => void;
  follow: () => void;
  showOlderRows: () => void;
  showNewerRows: () => void;
}

/** Chooses the part of the scrollback that the list holds. */
export function useOutputWindow(lines: readonly OutputLine[]): OutputWindow {
  const [paused, setPaused] = useState<{ lines: readonly OutputLine[]; startIndex: number } | null>(null);
  const source = paused?.lines ?? lines;
  const startIndex = paused?.startIndex ?? Math.max(0, lines.length - FOLLOWED_ROW_COUNT);
  const rows = useMemo(() => source.slice(startIndex), [source, startIndex]);

  return {
    rows,
    isFollowing: paused === null,
    hasOlderRows: startIndex > 0,
    hasNewerRows: source !== lines,
    pause: () => setPaused({ lines: source, startIndex }),
    follow: () => setPaused(null),
    showOlderRows: () => setPaused({ lines: source, startIndex: 0 }),
    showNewerRows: () => setPaused({ lines, startIndex: 0 }),
  };
}
