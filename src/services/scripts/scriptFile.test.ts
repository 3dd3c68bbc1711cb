import fc from 'fast-check';

import { MAX_SCRIPT_BYTES } from '@/constants/limits';
import { TextEncodingError } from '@/utils/decodeText';

import {
  decodeScriptFile,
  DEFAULT_SCRIPT_ENCODING,
  encodeScriptFile,
  measureScript,
  ScriptTooLargeError,
} from './scriptFile';

const BODY = '"Größe 日本語 😀"\r\nGet-Date\n';
const WINDOWS_1252_BYTES = Uint8Array.from(Buffer.from('Get-Service \x96Name spooler', 'latin1'));

describe.each([
  ['UTF-8', Buffer.from(BODY)],
  ['UTF-8 with a BOM', Buffer.from(`\uFEFF${BODY}`)],
  ['UTF-16 LE', Buffer.from(`\uFEFF${BODY}`, 'utf16le')],
  ['UTF-16 BE', Buffer.from(`\uFEFF${BODY}`, 'utf16le').swap16()],
])('a file in %s', (_, buffer) => {
  const bytes = Uint8Array.from(buffer);

  it('is readable', () => {
    expect(decodeScriptFile(bytes).body).toBe(BODY);
  });

  it('encodes to the same bytes', () => {
    expect([...encodeScriptFile(decodeScriptFile(bytes))]).toEqual([...bytes]);
  });
});

it('names the encoding when a file is not UTF-8', () => {
  expect(() => decodeScriptFile(WINDOWS_1252_BYTES)).toThrow(/not valid UTF-8.*Windows-1252/);
});

it('decodes a file in the chosen code page', () => {
  expect(decodeScriptFile(WINDOWS_1252_BYTES, 'windows-1252').body).toBe('Get-Service –Name spooler');
});

describe.each([
  ['shift_jis', '表示', '955c8ea6'],
  ['gbk', '中文', 'd6d0cec4'],
  ['big5', '中文', 'a4a4a4e5'],
  ['euc-kr', '한글', 'c7d1b1db'],
] as const)('a file in %s', (encodingName, body, hex) => {
  const bytes = Uint8Array.from(Buffer.from(hex, 'hex'));

  it('is readable', () => {
    expect(decodeScriptFile(bytes, encodingName).body).toBe(body);
  });

  it('encodes to the same bytes', () => {
    expect([...encodeScriptFile(decodeScriptFile(bytes, encodingName))]).toEqual([...bytes]);
  });
});

it('refuses a Shift JIS file whose bytes would change', () => {
  // 0x8790 and 0x81E0 are both U+2252, which encodes as 0x81E0.
  expect(() => decodeScriptFile(Uint8Array.of(0x87, 0x90), 'shift_jis')).toThrow('saving would change');
});

it('refuses to read UTF-16 without a BOM as UTF-8', () => {
  expect(() => decodeScriptFile(Uint8Array.from(Buffer.from('Get-Date', 'utf16le')))).toThrow(TextEncodingError);
});

it('encodes any Windows-1252 file to the same bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ min: 1 }), (content) => {
      const bytes = Uint8Array.of(0x23, ...content);
      expect([...encodeScriptFile(decodeScriptFile(bytes, 'windows-1252'))]).toEqual([...bytes]);
    }),
    { seed: 1 },
  );
});

it('gives a new script one UTF-8 BOM', () => {
  const bytes = encodeScriptFile({ body: '"done ✓"', encoding: DEFAULT_SCRIPT_ENCODING });

  expect([...bytes]).toEqual([0xef, 0xbb, 0xbf, ...Buffer.from('"done ✓"')]);
});

it('refuses a character that the code page cannot store', () => {
  const encoding = { name: 'windows-1252', hasByteOrderMark: false } as const;

  expect(() => measureScript({ body: '✓', encoding })).toThrow('characters that Windows-1252 cannot store');
});

it('applies the size limit to bytes, not characters', () => {
  const body = 'ö'.repeat(MAX_SCRIPT_BYTES / 2 + 1);

  expect(() => measureScript({ body, encoding: DEFAULT_SCRIPT_ENCODING })).toThrow(ScriptTooLargeError);
});

it('reads back the exported file of a script of the maximum size', () => {
  const bytes = encodeScriptFile({ body: 'x'.repeat(MAX_SCRIPT_BYTES), encoding: DEFAULT_SCRIPT_ENCODING });

  expect(measureScript(decodeScriptFile(bytes))).toBe(MAX_SCRIPT_BYTES);
});
