import { z } from 'zod';

import { formatByteCount } from '@/utils/formatByteCount';
import { UserFacingError } from '@/utils/UserFacingError';

import type { QueryParameters, SessionQueries } from '../remote/RemoteSession';
import { createColumn, formatExactCell, isByteProperty } from './formatCell';
import {
  cellSchema,
  rowTargetSchema,
  type ResultTable,
  type RowDetails,
  type TableColumn,
  type TableSource,
} from './ResultTable';
import { READ_ROW_SCRIPT, READ_TABLE_SCRIPT } from './tableScripts';

const tableSchema = z.object({
  typeName: z.string(),
  rowCount: z.int(),
  totalRowCount: z.int(),
  propertyNames: z.array(z.string()),
  columns: z.array(z.object({ name: z.string(), cells: z.array(cellSchema) })),
});
const rowSchema = z.object({
  names: z.array(z.string()),
  cells: z.array(cellSchema),
  target: rowTargetSchema.nullable(),
});

/** The column that identifies a row to the user. */
export const NAME_COLUMN = /^(Process|Full)?Name$/;
/** A phone shows about this many columns without scrolling. */
const VISIBLE_COLUMN_COUNT = 3;

export async function queryTable(
  queries: SessionQueries,
  source: TableSource,
  signal?: AbortSignal,
): Promise<ResultTable> {
  const parameters: QueryParameters =
    source.kind === 'result'
      ? { ResultId: source.resultId }
      : { Script: source.script, ColumnNames: source.columnNames ?? [] };
  const reply = parseReply(tableSchema, await queries.runQuery(READ_TABLE_SCRIPT, parameters, signal));
  const defaultColumns = moveNameIntoView(
    reply.columns.map(({ name, cells }) => createColumn(reply.typeName, name, cells)),
  );
  const propertyNames = [...reply.propertyNames].sort(comparePropertyNames);
  return {
    typeName: reply.typeName,
    rowCount: reply.rowCount,
    totalRowCount: Math.max(reply.totalRowCount, source.kind === 'result' ? source.objectCount : 0),
    defaultColumns,
    columnNames: [...new Set([...defaultColumns.map((column) => column.name), ...propertyNames])],
  };
}

/** Requires that `queryTable` has read `source`. */
export async function queryColumn(queries: SessionQueries, source: TableSource, name: string): Promise<TableColumn> {
  const parameters = { ...identifyObjects(source), ColumnNames: [name] };
  const { typeName, columns } = parseReply(tableSchema, await queries.runQuery(READ_TABLE_SCRIPT, parameters));
  return createColumn(typeName, name, columns[0]?.cells ?? []);
}

/** Requires that `queryTable` has read `source`. */
export async function queryRow(
  queries: SessionQueries,
  source: TableSource,
  { typeName, rowIndex }: { typeName: string; rowIndex: number },
  signal?: AbortSignal,
): Promise<RowDetails> {
  const parameters = { ...identifyObjects(source), RowIndex: rowIndex };
  const { names, cells, target } = parseReply(rowSchema, await queries.runQuery(READ_ROW_SCRIPT, parameters, signal));
  const properties = names.map((name, index) => {
    const cell = cells[index] ?? null;
    const isLargeByteCount = typeof cell === 'number' && cell >= 1024 && isByteProperty(typeName, name);
    return { name, text: isLargeByteCount ? `${formatByteCount(cell)} (${cell})` : formatExactCell(cell) };
  });
  return { properties: properties.sort((first, second) => comparePropertyNames(first.name, second.name)), target };
}

/** Moves the properties that PowerShell adds, such as PSPath, behind the object's own. */
function comparePropertyNames(first: string, second: string): number {
  return Number(/^PS[A-Z]/.test(first)) - Number(/^PS[A-Z]/.test(second));
}

function identifyObjects(source: TableSource): QueryParameters {
  return source.kind === 'result' ? { ResultId: source.resultId } : {};
}

function parseReply<Reply>(schema: z.ZodType<Reply>, reply: unknown): Reply {
  if (reply === null) throw new UserFacingError('The server no longer holds this result. Run the command again.');
  return schema.parse(reply);
}

/** PowerShell prints the name of a process or a file last, where a phone would not show it. The numbers follow it. */
function moveNameIntoView(columns: TableColumn[]): TableColumn[] {
  const nameColumn = columns.find((column) => NAME_COLUMN.test(column.name));
  if (!nameColumn || columns.indexOf(nameColumn) < VISIBLE_COLUMN_COUNT) return columns;
  return [...new Set([nameColumn, ...columns.filter((column) => column.isNumeric), ...columns])];
}
