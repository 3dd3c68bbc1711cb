import { exportTable, type ExportFormat } from './exportTable';
import { createColumn } from './formatCell';
import type { Cell } from './ResultTable';

function exportCell(format: ExportFormat, cell: Cell, name = 'Length') {
  const { bytes } = exportTable(format, [createColumn('System.IO.FileInfo', name, [cell])], [0]);
  return new TextDecoder().decode(bytes).replace(/^\uFEFF/, '');
}

describe('CSV', () => {
  it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '\t=1', ' =1', '=1\n+2'])('keeps %j from being a formula', (text) => {
    expect(exportCell('csv', text)).toBe(`"Length"\r\n"'${text}"`);
  });

  it('keeps a column name from being a formula', () => {
    expect(exportCell('csv', 1, '=A1')).toBe(`"'=A1"\r\n1`);
  });

  it('quotes text that holds a semicolon', () => {
    expect(exportCell('csv', 'a;=1')).toBe('"Length"\r\n"a;=1"');
  });

  it('leaves a negative number a number', () => {
    expect(exportCell('csv', -5)).toBe('"Length"\r\n-5');
  });
});

describe('JSON', () => {
  it('holds a size in bytes', () => {
    expect(JSON.parse(exportCell('json', 1_234_567))).toEqual([{ Length: 1_234_567 }]);
  });

  it('holds a date with its offset', () => {
    const iso = '2026-01-01T12:00:00+02:00';

    expect(JSON.parse(exportCell('json', { text: '2026-01-01 12:00:00', order: 1, iso }))).toEqual([{ Length: iso }]);
  });
});
