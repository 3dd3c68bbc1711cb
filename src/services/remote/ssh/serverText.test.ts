import { cleanServerText, summarizeServerText } from './serverText';

it('keeps the lines and letters of a banner', () => {
  expect(cleanServerText('Größe\r\n\t日本語\r\n')).toBe('Größe\n\t日本語');
});

it('removes colours, control characters and direction overrides', () => {
  expect(cleanServerText('\u001b[31;1mred\u0007 \u202etext')).toBe('red text');
});

it('summarizes a long text as one short line', () => {
  expect(summarizeServerText('word\n'.repeat(1000))).toBe(`${'word '.repeat(60)}…`);
});
