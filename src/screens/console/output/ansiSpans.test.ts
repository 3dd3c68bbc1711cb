import { colors } from '@/constants/theme';

import { createLineSpans } from './ansiSpans';

function createSpans(text: string, styledText?: string, findTerm = '') {
  return createLineSpans({ id: 0, kind: 'stdout', blockId: null, at: 0, text, styledText }, findTerm);
}

it.each([
  ['a named colour', '\x1b[91m', colors.error],
  ['a palette colour', '\x1b[38;5;208m', '#ff8700'],
  ['a true colour', '\x1b[38;2;200;100;255m', '#c864ff'],
])('colours text with %s', (_description, sequence, color) => {
  expect(createSpans('a', `${sequence}a\x1b[0m`)).toEqual([{ text: 'a', style: { color } }]);
});

it('expands a tab to the next stop across spans', () => {
  expect(createSpans('abc\td', 'ab\x1b[31mc\td').map(({ text }) => text)).toEqual(['ab', 'c     d']);
});

it('highlights the find term literally, in any case', () => {
  const spans = createSpans('in C:\\Logs (old)', undefined, 'c:\\logs (');

  expect(spans.filter(({ style }) => style).map(({ text }) => text)).toEqual(['C:\\Logs (']);
});
