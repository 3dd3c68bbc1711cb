import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from '../ui/AppText';
import { SearchField } from '../ui/SearchField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ParameterRow } from './ParameterRow';
import type { ParameterFormState } from './useParameterForm';

const MIN_SEARCHABLE_ROW_COUNT = 16;

/** The rows of one parameter set. It does not scroll vertically: place it in a scroll view. */
export function ParameterForm({ form }: { form: ParameterFormState }): ReactElement {
  const [searchText, setSearchText] = useState('');
  const searchTerm = searchText.trim().replace(/^-/, '').toLowerCase();
  const visibleRows = form.rows.filter(
    ({ field: { parameter }, errorMessage }) =>
      errorMessage !== undefined ||
      [parameter.name, ...parameter.aliases].some((name) => name.toLowerCase().includes(searchTerm)),
  );

  return (
    <View style={styles.form}>
      {form.setNames.length > 1 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.setTrack}>
          <SegmentedControl
            label="Parameter set"
            segments={form.setNames.map((name) => ({ value: name, label: formatSetName(name) }))}
            value={form.selectedSetName}
            onChange={form.selectSet}
          />
        </ScrollView>
      )}
      {(form.rows.length >= MIN_SEARCHABLE_ROW_COUNT || searchText !== '') && (
        <SearchField placeholder="Find a parameter" value={searchText} onChangeText={setSearchText} />
      )}
      <View>
        {visibleRows.map((row) => (
          <ParameterRow key={row.field.parameter.name} {...row} onChange={form.changeEntry} />
        ))}
      </View>
      {visibleRows.length === 0 && (
        <AppText color="textSecondary">
          {form.rows.length === 0 ? 'There are no parameters to set.' : 'No parameter has that name.'}
        </AppText>
      )}
    </View>
  );
}

/** `LiteralPathSet` reads as `Literal Path`, also in capitals. */
function formatSetName(name: string): string {
  const shortName = name.replace(/^_+|(?:Parameter)?Sets?$/g, '') || name;
  return shortName.replace(/([a-z])([A-Z])/g, '$1 $2');
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
  setTrack: { flexGrow: 1, flexDirection: 'column' },
});
