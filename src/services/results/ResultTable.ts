import { z } from 'zod';

/** A value that JSON has no type for. `order` is its numeric sort key, and `iso` is set for a date. */
const typedValueSchema = z.object({ text: z.string(), order: z.number().optional(), iso: z.string().optional() });

export const cellSchema = z.union([z.string(), z.number(), z.null(), z.boolean(), typedValueSchema]);

export type Cell = z.infer<typeof cellSchema>;

/** The lists have one element a row, in the order in which the command returned the objects. */
export interface TableColumn {
  name: string;
  cells: Cell[];
  texts: string[];
  isNumeric: boolean;
}

export interface ResultTable {
  /** The type of the first object. */
  typeName: string;
  rowCount: number;
  /** Exceeds `rowCount` when the table holds only the first rows. */
  totalRowCount: number;
  defaultColumns: TableColumn[];
  /** The default columns, then every other property. */
  columnNames: string[];
}

export interface SortOrder {
  columnName: string;
  isDescending: boolean;
}

/** Where a table's objects come from. */
export type TableSource =
  | { kind: 'result'; resultId: number; objectCount: number }
  /** `script` is one of the app's own read-only scripts. Without `columnNames`, PowerShell's default columns apply. */
  | { kind: 'script'; script: string; columnNames?: string[] };

/** The object on the connected computer that a row stands for. */
export const rowTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('service'), name: z.string() }),
  z.object({ kind: z.literal('process'), id: z.int(), hasExited: z.boolean(), isOwnSession: z.boolean() }),
  z.object({ kind: z.enum(['file', 'directory', 'disk']), path: z.string() }),
]);

export type RowTarget = z.infer<typeof rowTargetSchema>;

export interface RowProperty {
  name: string;
  text: string;
}

export interface RowDetails {
  properties: RowProperty[];
  target: RowTarget | null;
}
