import { unparse } from 'papaparse';

import type { OutgoingFile } from '../FileService';
import { formatExactCell } from './formatCell';
import type { Cell, TableColumn } from './ResultTable';

export type ExportFormat = 'csv' | 'json';

/** Text that a spreadsheet could evaluate. It gets a leading apostrophe. */
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;
/** Without it, Excel reads a CSV file in the system's code page. */
const BYTE_ORDER_MARK = '\uFEFF';

function getExportValue(cell: Cell): string | number | boolean | null {
  if (typeof cell === 'string') return formatExactCell(cell);
  return typeof cell === 'object' && cell !== null ? (cell.iso ?? cell.text) : cell;
}

/** Sizes are in bytes, numbers are not rounded, and dates are in ISO 8601. */
export function exportTable(format: ExportFormat, columns: TableColumn[], rowIndexes: number[]): OutgoingFile {
  const fields = columns.map((column) => column.name);
  const rows = rowIndexes.map((rowIndex) => columns.map((column) => getExportValue(column.cells[rowIndex] ?? null)));
  if (format === 'csv') {
    // Quoting all text keeps a semicolon from starting a new cell where a spreadsheet takes it for the delimiter.
    const shouldQuote = (value: unknown): boolean => typeof value === 'string';
    const text = unparse({ fields, data: rows }, { escapeFormulae: FORMULA_START, quotes: shouldQuote });
    return { name: 'results.csv', mimeType: 'text/csv', bytes: new TextEncoder().encode(BYTE_ORDER_MARK + text) };
  }
  const objects = rows.map((row) => Object.fromEntries(fields.map((name, index) => [name, row[index]])));
  const bytes = new TextEncoder().encode(JSON.stringify(objects, null, 2));
  return { name: 'results.json', mimeType: 'application/json', bytes };
}
