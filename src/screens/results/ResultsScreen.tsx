import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { useServices, useStores } from '@/contexts/AppContext';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import type { RootScreenProps } from '@/navigation/routes';
import type { SessionQueries } from '@/services/remote/RemoteSession';
import { filterRows, sortRows } from '@/services/results/arrangeRows';
import { exportTable, type ExportFormat } from '@/services/results/exportTable';
import { queryColumn, queryRow, queryTable } from '@/services/results/queryTable';
import { selectSession } from '@/stores/sessions/sessionsStore';
import { formatCount } from '@/utils/formatCount';
import { getUserMessage, UserFacingError } from '@/utils/UserFacingError';

import { ColumnChooserSheet } from './ColumnChooserSheet';
import { RowSheet } from './RowSheet';
import { ServerBusyBanner } from './ServerBusyBanner';
import { TableView } from './TableView';
import { useQueryResult } from './useQueryResult';
import { useTableColumns } from './useTableColumns';

/** Result ids start again with each connection, so a table reads only from the connection that it was opened on. */
function useOriginalQueries(serverId: string): SessionQueries {
  const { sessions } = useStores();
  return useState((): SessionQueries => {
    const original = sessions.getState().getQueries(serverId);
    return {
      runQuery: (...queryArguments) =>
        original && original === sessions.getState().getQueries(serverId)
          ? original.runQuery(...queryArguments)
          : Promise.reject(new UserFacingError('The connection has ended. Reconnect, then open the table again.')),
    };
  })[0];
}

export function ResultsScreen({ route, navigation }: RootScreenProps<'Results'>): ReactElement {
  const { serverId, title, source } = route.params;
  const { sessions, toast } = useStores();
  const { files } = useServices();
  const queries = useOriginalQueries(serverId);
  const isServerBusy = useStore(sessions, (state) => selectSession(state, serverId).state === 'running');
  const result = useQueryResult(
    useCallback((signal: AbortSignal) => queryTable(queries, source, signal), [queries, source]),
  );
  const table = result.value;
  const tableColumns = useTableColumns(table, (name) => queryColumn(queries, source, name));
  const { columns } = tableColumns;
  const [sortOrder, setSortOrder] = useState(route.params.sortOrder);
  const [filterText, setFilterText] = useState('');
  const appliedFilterText = useDeferredValue(filterText);
  const [openSheet, setOpenSheet] = useState<'columns' | 'share' | null>(null);
  const rowSheet = useSheetTarget<{ rowIndex: number }>();

  const rowCount = table?.rowCount ?? 0;
  const typeName = table?.typeName ?? '';
  const sortedRows = useMemo(() => {
    const sortColumn = columns.find((column) => column.name === sortOrder?.columnName);
    if (sortColumn && sortOrder) return sortRows(sortColumn, sortOrder.isDescending);
    return Array.from({ length: rowCount }, (_, rowIndex) => rowIndex);
  }, [columns, sortOrder, rowCount]);
  const rowIndexes = useMemo(
    () => filterRows(sortedRows, columns, appliedFilterText),
    [sortedRows, columns, appliedFilterText],
  );
  const loadRow = useCallback(
    (rowIndex: number, signal: AbortSignal) => queryRow(queries, source, { typeName, rowIndex }, signal),
    [queries, source, typeName],
  );

  const hasRows = rowCount > 0 && table?.columnNames.length !== 0;
  const rowSummary = (rowIndexes.length < rowCount ? `${rowIndexes.length} of ` : '') + formatCount(rowCount, 'row');
  const openConsole = (): void => navigation.popTo('Console', { serverId });
  const closeSheet = (): void => setOpenSheet(null);

  function shareTable(format: ExportFormat): void {
    files
      .shareFile(exportTable(format, columns, rowIndexes))
      .catch((error: unknown) => toast.getState().showError(error, 'Could not share the table. Try again.'));
  }

  function renderContent(): ReactElement {
    if (result.error !== undefined) {
      const message = getUserMessage(result.error, 'The server did not send it. Check the connection.');
      return (
        <EmptyState icon="table-alert" color="error" title="Could not open the table" message={message}>
          {result.error instanceof UserFacingError ? (
            <Button label="Open Console" onPress={openConsole} />
          ) : (
            <Button label="Try again" onPress={result.retryQuery} />
          )}
        </EmptyState>
      );
    }
    if (!table) {
      return (
        <ScrollContent>
          {isServerBusy && <ServerBusyBanner onOpenConsole={openConsole} />}
          <LoadingPlaceholder />
        </ScrollContent>
      );
    }
    if (!hasRows) return <EmptyState icon="table-off" title="No rows" message="The server found nothing to list." />;
    return (
      <>
        <View style={styles.controls}>
          <View style={styles.filterRow}>
            <View style={styles.filter}>
              <SearchField placeholder="Filter rows" value={filterText} onChangeText={setFilterText} />
            </View>
            <IconButton icon="view-column-outline" label="Choose columns" onPress={() => setOpenSheet('columns')} />
          </View>
          {table.totalRowCount > rowCount && (
            <AppText variant="secondary" color="warning">
              Only the first {rowCount.toLocaleString('en-US')} of {formatCount(table.totalRowCount, 'row')}. Sorting,
              filtering and sharing leave out the rest.
            </AppText>
          )}
        </View>
        {rowIndexes.length === 0 ? (
          <EmptyState icon="magnify" title="No matching rows" message="The filter searches the chosen columns." />
        ) : (
          <TableView
            columns={columns}
            rowIndexes={rowIndexes}
            sortOrder={sortOrder}
            onSort={setSortOrder}
            onOpenRow={(rowIndex) => rowSheet.open({ rowIndex })}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      isFullWidth
      header={
        <ScreenHeader
          title="Results"
          subtitle={table ? `${rowSummary} · ${title}` : title}
          onBack={() => navigation.goBack()}
          trailing={
            hasRows && (
              <IconButton
                icon="export-variant"
                label="Share"
                isDisabled={rowIndexes.length === 0}
                onPress={() => setOpenSheet('share')}
              />
            )
          }
        />
      }
    >
      {renderContent()}
      <ColumnChooserSheet
        isVisible={openSheet === 'columns'}
        columnNames={table?.columnNames ?? []}
        tableColumns={tableColumns}
        isServerBusy={isServerBusy}
        onClose={closeSheet}
      />
      <MenuSheet
        isVisible={openSheet === 'share'}
        title={`Share ${formatCount(rowIndexes.length, 'row')}`}
        items={[
          {
            label: 'CSV',
            description: 'For a spreadsheet',
            icon: 'file-table-outline',
            onPress: () => shareTable('csv'),
          },
          { label: 'JSON', description: 'For a script', icon: 'code-json', onPress: () => shareTable('json') },
        ]}
        onClose={closeSheet}
      />
      {rowSheet.target && (
        <RowSheet
          isVisible={rowSheet.isVisible}
          row={rowSheet.target}
          columns={columns}
          isServerBusy={isServerBusy}
          loadRow={loadRow}
          onInsert={(command) => {
            sessions.getState().insertDraft(serverId, command);
            openConsole();
          }}
          onClose={rowSheet.close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  filterRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  filter: { flex: 1 },
});
