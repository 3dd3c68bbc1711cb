import { useMemo, useState } from 'react';

import { MAX_TABLE_COLUMNS } from '@/constants/limits';
import { useStores } from '@/contexts/AppContext';
import type { ResultTable, TableColumn } from '@/services/results/ResultTable';

export interface TableColumns {
  /** The chosen columns whose values have arrived. */
  columns: TableColumn[];
  chosenNames: string[];
  setIsChosen: (name: string, isChosen: boolean) => void;
  reset: () => void;
}

/** Reads a column from the server the first time that it is chosen. */
export function useTableColumns(
  table: ResultTable | undefined,
  loadColumn: (name: string) => Promise<TableColumn>,
): TableColumns {
  const { toast } = useStores();
  const [choice, setChoice] = useState<string[] | null>(null);
  const [extraColumns, setExtraColumns] = useState<TableColumn[]>([]);
  const loadedColumns = useMemo(() => [...(table?.defaultColumns ?? []), ...extraColumns], [table, extraColumns]);
  const chosenNames = useMemo(() => choice ?? table?.defaultColumns.map(({ name }) => name) ?? [], [choice, table]);
  const columns = useMemo(
    () => chosenNames.flatMap((name) => loadedColumns.find((column) => column.name === name) ?? []),
    [chosenNames, loadedColumns],
  );

  function addColumn(name: string): void {
    if (chosenNames.length >= MAX_TABLE_COLUMNS) {
      toast.getState().showToast(`A table shows up to ${MAX_TABLE_COLUMNS} columns. Remove one first.`, 'warning');
      return;
    }
    setChoice([...chosenNames, name]);
    if (loadedColumns.some((column) => column.name === name)) return;
    loadColumn(name).then(
      (column) => setExtraColumns((earlierColumns) => [...earlierColumns, column]),
      (error: unknown) => {
        setChoice((names) => names && names.filter((chosenName) => chosenName !== name));
        toast.getState().showError(error, `Could not read ${name}. Check the connection.`);
      },
    );
  }

  return {
    columns,
    chosenNames,
    setIsChosen: (name, isChosen) =>
      isChosen ? addColumn(name) : setChoice(chosenNames.filter((chosenName) => chosenName !== name)),
    reset: () => setChoice(null),
  };
}
