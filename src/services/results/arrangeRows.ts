import { createSortKey } from '@/utils/sortByName';

import type { Cell, TableColumn } from './ResultTable';

type SortKey = number | string | null;

const DECIMAL_NUMBER = /^-?\d+(\.\d+)?$/;

function getSortKey(cell: Cell, text: string): SortKey {
  if (text === '') return null;
  if (typeof cell === 'number') return cell;
  if (typeof cell === 'object' && cell?.order !== undefined) return cell.order;
  // Import-Csv returns numbers as strings.
  if (typeof cell === 'string' && DECIMAL_NUMBER.test(text)) return Number(text);
  return createSortKey(text);
}

/** Returns row indexes. Empty cells come last in both directions, and equal cells keep their order. */
export function sortRows(column: TableColumn, isDescending: boolean): number[] {
  const direction = isDescending ? -1 : 1;
  return column.cells
    .map((cell, rowIndex) => ({ rowIndex, key: getSortKey(cell, column.texts[rowIndex] ?? '') }))
    .sort(({ key: first }, { key: second }) => {
      if (first === second) return 0;
      if (first === null) return 1;
      if (second === null) return -1;
      if (typeof first !== typeof second) return typeof first === 'number' ? -direction : direction;
      return first < second ? -direction : direction;
    })
    .map(({ rowIndex }) => rowIndex);
}

/** Keeps the rows in which each word of `filterText` occurs in some column, ignoring case. */
export function filterRows(rowIndexes: number[], columns: TableColumn[], filterText: string): number[] {
  const words = filterText.toLowerCase().match(/\S+/g);
  if (!words) return rowIndexes;
  return rowIndexes.filter((rowIndex) => {
    const rowText = columns
      .map((column) => column.texts[rowIndex])
      .join('\n')
      .toLowerCase();
    return words.every((word) => rowText.includes(word));
  });
}
