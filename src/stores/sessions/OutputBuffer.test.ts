import fc from 'fast-check';

import { MAX_OUTPUT_ROW_LENGTH, MAX_SCROLLBACK_BYTES, MAX_SCROLLBACK_LINES } from '@/constants/limits';

import { OutputBuffer } from './OutputBuffer';
import { formatBlockOutput, formatTranscript } from './transcript';

function createBuffer(chunks: string[], command = 'Get-Thing') {
  const buffer = new OutputBuffer();
  buffer.startBlock({ command });
  for (const chunk of chunks) buffer.appendText('stdout', chunk);
  return buffer;
}

function listOutputLines(buffer: OutputBuffer) {
  return buffer.createSnapshot().lines.filter(({ kind }) => kind !== 'input' && kind !== 'footer');
}

const listTexts = (buffer: OutputBuffer) => listOutputLines(buffer).map(({ text }) => text);

it.each([
  ['a line that arrives in pieces', ['Grö', 'ße\r', '\nnext\n'], ['Größe', 'next']],
  ['a colour that arrives in pieces', ['\x1b[3', '1mred\n'], ['red']],
  ['cursor and erase sequences', ['\x1b[2J\x1b[?25la\x1b[1;1Hb\x07\n'], ['ab']],
  ['a window title and a hyperlink', ['\x1b]0;title\x07\x1b]8;;https://a.test\x1b\\link\x1b]8;;\x1b\\\n'], ['link']],
  ['a line redrawn after carriage returns', ['10%\r', '50%\r100%\n'], ['100%']],
  ['markup', ['<script>alert(1)</script>\n'], ['<script>alert(1)</script>']],
])('shows the text of %s', (_description, chunks, expected) => {
  expect(listTexts(createBuffer(chunks))).toEqual(expected);
});

it('gives the same text however the output is split', () => {
  const piece = fc.constantFrom('a', '日', '😀', ' ', '\n', '\r\n', '\x1b[31m', '\x1b[0m', '\x1b[K');
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const text = `${pieces.join('')}\n`;
      expect(listTexts(createBuffer(text.split('')))).toEqual(listTexts(createBuffer([text])));
    }),
    { seed: 1 },
  );
});

it('continues a colour on the next line until it is reset', () => {
  const lines = listOutputLines(createBuffer(['\x1b[31mone\n', 'two\x1b[0m\nthree\n']));

  expect(lines.map(({ styledText }) => styledText)).toEqual(['\x1b[31mone', '\x1b[31mtwo\x1b[0m', undefined]);
});

it('starts a new row when an error interrupts an unterminated line', () => {
  const buffer = createBuffer(['working']);

  buffer.appendText('error', 'failed\n');

  expect(listOutputLines(buffer)).toMatchObject([{ kind: 'stdout' }, { kind: 'error', text: 'failed' }]);
});

it('copies a line that spans several rows without added breaks', () => {
  const line = `x${'😀'.repeat(2 * MAX_OUTPUT_ROW_LENGTH)}`;

  expect(formatBlockOutput(createBuffer([line, '\n']).createSnapshot(), 0)).toBe(line);
});

it('measures a block by its widest line, counting wide characters twice', () => {
  expect(createBuffer(['abc      \n', '日本語\n']).createSnapshot().blocks.get(0)?.columnCount).toBe(6);
});

it('drops the oldest lines past the line limit', () => {
  const buffer = createBuffer(['old\n', 'line\n'.repeat(MAX_SCROLLBACK_LINES)]);

  expect(buffer.createSnapshot().droppedLineCount).toBe(2);
  expect(listTexts(buffer)).not.toContain('old');
});

it('bounds output that never ends its line', () => {
  const buffer = createBuffer(Array<string>(10).fill('x'.repeat(1_000_000)));

  expect(listTexts(buffer).join('').length * 2).toBeLessThanOrEqual(MAX_SCROLLBACK_BYTES);
});

it('forgets a block once its last row is dropped', () => {
  const buffer = createBuffer([]);
  buffer.finishBlock({ status: 'ok' });

  buffer.appendText('info', 'line\n'.repeat(MAX_SCROLLBACK_LINES));

  expect(buffer.createSnapshot().blocks.size).toBe(0);
});

it('keeps only the running command after Clear-Host', () => {
  const buffer = createBuffer(['before\n']);

  buffer.clearLines();

  expect(buffer.createSnapshot().lines.map(({ kind }) => kind)).toEqual(['input', 'footer']);
});

it('masks a secret in a transcript, also where the output repeats it', () => {
  const buffer = createBuffer(["   1 |  $password = 'hunter2'; throw\n"], "$password = 'hunter2'; throw");

  expect(formatTranscript(buffer.createSnapshot())).toBe(
    "PS> $password = ****; throw\n   1 |  $password = '****'; throw",
  );
});
