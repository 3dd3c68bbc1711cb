import { structuredPatch } from 'diff';

import { DIFF_TIMEOUT_MS, MAX_DIFF_LINE_LENGTH, MAX_DIFF_LINES } from '@/constants/limits';
import { truncateText } from '@/utils/truncateText';

const CONTEXT_LINE_COUNT = 2;
const LINE_KINDS: Record<string, DiffLine['kind']> = { '+': 'local', '-': 'remote', ' ': 'common' };

export interface DiffLine {
  /** `local` and `remote` lines occur in that version only. A `heading` names the local line that follows. */
  kind: 'local' | 'remote' | 'common' | 'heading';
  text: string;
}

export interface VersionComparison {
  localLineCount: number;
  remoteLineCount: number;
  /** At most MAX_DIFF_LINES. Empty when the texts differ in line endings at most. */
  lines: DiffLine[];
  omittedLineCount: number;
}

/** Returns `null` when the texts differ too much to compare within DIFF_TIMEOUT_MS. */
export function compareVersions(localText: string, remoteText: string): VersionComparison | null {
  const options = { context: CONTEXT_LINE_COUNT, timeout: DIFF_TIMEOUT_MS };
  const patch = structuredPatch(
    '',
    '',
    normalizeLineEndings(remoteText),
    normalizeLineEndings(localText),
    '',
    '',
    options,
  );
  if (!patch) return null;

  const lines = patch.hunks.flatMap((hunk): DiffLine[] => [
    { kind: 'heading', text: `Line ${hunk.newStart}` },
    ...hunk.lines.map((line) => ({
      kind: LINE_KINDS[line.charAt(0)] ?? 'common',
      text: truncateText(line.slice(1), MAX_DIFF_LINE_LENGTH),
    })),
  ]);
  return {
    localLineCount: lines.filter(({ kind }) => kind === 'local').length,
    remoteLineCount: lines.filter(({ kind }) => kind === 'remote').length,
    lines: lines.slice(0, MAX_DIFF_LINES),
    omittedLineCount: Math.max(lines.length - MAX_DIFF_LINES, 0),
  };
}

function normalizeLineEndings(text: string): string {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  return normalizedText === '' || normalizedText.endsWith('\n') ? normalizedText : `${normalizedText}\n`;
}
