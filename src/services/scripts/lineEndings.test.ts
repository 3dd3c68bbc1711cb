import fc from 'fast-check';

import { normalizeLineEndings, restoreLineEndings } from './lineEndings';

const bodyArbitrary = fc.string({ unit: fc.constantFrom('a', 'b', '\n', '\r\n', '\r'), maxLength: 30 });

it.each([
  ['CRLF', 'a\r\nb\r\n', 'a\nnew\nb\n', 'a\r\nnew\r\nb\r\n'],
  ['LF', 'a\nb', 'a\nnew\nb', 'a\nnew\nb'],
  ['mixed', 'a\nb\n# SIG\r\n# end\r\n', 'a\nnew\nb\n# SIG\n# more\n# end\n', 'a\nnew\nb\n# SIG\r\n# more\r\n# end\r\n'],
])('keeps %s line endings through an edit', (_, originalBody, editedText, expectedBody) => {
  expect(restoreLineEndings(editedText, originalBody)).toBe(expectedBody);
});

it('keeps mixed line endings when thousands of lines change', () => {
  const signature = '# SIG\r\n# end\r\n';
  const editedText = normalizeLineEndings('new\n'.repeat(2000) + signature);

  expect(restoreLineEndings(editedText, 'old\n'.repeat(2000) + signature)).toBe('new\n'.repeat(2000) + signature);
});

it('restores any unedited body exactly', () => {
  fc.assert(
    fc.property(bodyArbitrary, (body) => restoreLineEndings(normalizeLineEndings(body), body) === body),
    { seed: 1, numRuns: 2000 },
  );
});

it('changes nothing but line endings in any edited text', () => {
  fc.assert(
    fc.property(
      bodyArbitrary,
      bodyArbitrary.map(normalizeLineEndings),
      (body, editedText) => normalizeLineEndings(restoreLineEndings(editedText, body)) === editedText,
    ),
    { seed: 1, numRuns: 2000 },
  );
});
