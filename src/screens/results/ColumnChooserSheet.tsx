import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { CheckboxRow } from '@/components/parameter-form/CheckboxRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { VirtualList } from '@/components/ui/VirtualList';
import { colors } from '@/constants/theme';

import { ServerBusyBanner } from './ServerBusyBanner';
import type { TableColumns } from './useTableColumns';

interface ColumnChooserSheetProps {
  isVisible: boolean;
  columnNames: string[];
  tableColumns: TableColumns;
  isServerBusy: boolean;
  onClose: () => void;
}

export function ColumnChooserSheet(props: ColumnChooserSheetProps): ReactElement {
  const { isVisible, columnNames, tableColumns, isServerBusy, onClose } = props;
  const { columns, chosenNames, setIsChosen, reset } = tableColumns;
  const [searchText, setSearchText] = useState('');
  const matchingNames = columnNames.filter((name) => name.toLowerCase().includes(searchText.trim().toLowerCase()));

  function renderColumn(name: string): ReactElement {
    const isChosen = chosenNames.includes(name);
    const isLoaded = columns.some((column) => column.name === name);
    return (
      <CheckboxRow
        label={name}
        isChecked={isChosen}
        isLocked={isLoaded && columns.length === 1}
        onChange={(isChecked) => isChecked !== isChosen && setIsChosen(name, isChecked)}
      >
        <AppText variant="code" style={styles.name}>
          {name}
        </AppText>
        {isChosen && !isLoaded && <ActivityIndicator aria-label={`Reading ${name}`} color={colors.accent} />}
      </CheckboxRow>
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      isFullHeight
      title="Columns"
      icon="view-column-outline"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Use defaults" onPress={reset} />
          <Button label="Done" onPress={onClose} />
        </ButtonRow>
      }
    >
      <SearchField placeholder="Search properties" value={searchText} onChangeText={setSearchText} />
      {isServerBusy && columns.length < chosenNames.length && <ServerBusyBanner />}
      {matchingNames.length === 0 && <AppText color="textSecondary">No property has that name.</AppText>}
      <VirtualList data={matchingNames} keyExtractor={(name) => name} renderItem={({ item }) => renderColumn(item)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
