import { formatByteCount } from '@/utils/formatByteCount';

import type { Cell, TableColumn } from './ResultTable';

/** A `Size` of any other type may be in any unit, so it stays a plain number. */
const BYTE_PROPERTIES: [typeName: RegExp, propertyName: RegExp][] = [
  [/\.Diagnostics\.Process(#\w+)?$/, /^(N?PM|WS|VM|(Peak)?WorkingSet(64)?|\w+MemorySize(64)?)$/],
  [/\.IO\.(File|Directory)Info$/, /^(Length|Size)$/],
  [/(\.PSDriveInfo|^Poshdeck\.Disk)$/, /^(Size|Used|Free)$/],
];
const COLOR_SEQUENCE = /\u001b\[[\d;]*m/g;

export function isByteProperty(typeName: string, propertyName: string): boolean {
  const isSelection = typeName.includes('Selected.');
  return !isSelection && BYTE_PROPERTIES.some(([type, name]) => type.test(typeName) && name.test(propertyName));
}

/** Returns the value without rounding or units. */
export function formatExactCell(cell: Cell): string {
  if (cell === null) return '';
  if (typeof cell === 'boolean') return cell ? 'True' : 'False';
  if (typeof cell === 'string') return cell.replace(COLOR_SEQUENCE, '');
  return typeof cell === 'number' ? String(cell) : cell.text;
}

/** A fixed number of decimals aligns the digits of a column. */
function formatDecimal(value: number): string {
  return value !== 0 && Math.abs(value) < 0.01 ? value.toPrecision(2) : value.toFixed(2);
}

export function createColumn(typeName: string, name: string, cells: Cell[]): TableColumn {
  const hasFractions = cells.some((cell) => typeof cell === 'number' && !Number.isInteger(cell));
  const formatNumber = hasFractions ? formatDecimal : String;
  const formatValue = isByteProperty(typeName, name) ? formatByteCount : formatNumber;
  return {
    name,
    cells,
    texts: cells.map((cell) => (typeof cell === 'number' ? formatValue(cell) : formatExactCell(cell))),
    isNumeric: typeof cells.find((cell) => cell !== null) === 'number',
  };
}
