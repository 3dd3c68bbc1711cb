import { MAX_DIFF_LINES } from '@/constants/limits';

import { compareVersions } from './compareVersions';

it('marks the lines of each version, with two lines of context', () => {
  expect(compareVersions('1\n2\n3\nmine\n', '1\n2\n3\ntheirs\n')?.lines).toEqual([
    { kind: 'heading', text: 'Line 2' },
    { kind: 'common', text: '2' },
    { kind: 'common', text: '3' },
    { kind: 'remote', text: 'theirs' },
    { kind: 'local', text: 'mine' },
  ]);
});

it('ignores line endings', () => {
  expect(compareVersions('a\r\nb', 'a\nb\n')?.lines).toEqual([]);
});

it('counts the lines that it omits', () => {
  const comparison = compareVersions('added\n'.repeat(MAX_DIFF_LINES + 9), '');

  expect(comparison).toMatchObject({ localLineCount: MAX_DIFF_LINES + 9, omittedLineCount: 10 });
});

it('returns null when the comparison exceeds its timeout', () => {
  const lines = Array.from({ length: 100_000 }, (_, index) => String(index));

  expect(compareVersions(lines.join('\n'), lines.toReversed().join('\n'))).toBeNull();
});
