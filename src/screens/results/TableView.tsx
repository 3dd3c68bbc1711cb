import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { StateDot } from '@/components/ui/StateDot';
import { textStyles } from '@/components/ui/textStyles';
import { Touchable } from '@/components/ui/Touchable';
import { VirtualList, type VirtualListHandle } from '@/components/ui/VirtualList';
import { colors, sizes, spacing, type ColorName } from '@/constants/theme';
import type { SortOrder, TableColumn } from '@/services/results/ResultTable';

/** JetBrains Mono advances 0.6 em a character. */
const CELL_CHARACTER_WIDTH = textStyles.codeSmall.fontSize * 0.6;
const HEADER_CHARACTER_WIDTH = textStyles.label.fontSize * 0.6 + textStyles.label.letterSpacing;
const MAX_FONT_SCALE = 2;
/** In characters. The last column pushes no other out of view, so it may be wider. */
const MAX_COLUMN_LENGTH = 20;
const MAX_LAST_COLUMN_LENGTH = 80;
/** The room for a sort arrow or a state dot. */
const MARKER_WIDTH = 16;
const CELL_PADDING = 6;

const STATE_COLUMN = /^(Status|State)$/;
const STATE_COLORS = new Map<string, ColorName>([
  ['Running', 'success'],
  ['Up', 'success'],
  ['Paused', 'warning'],
  ['StartPending', 'warning'],
  ['StopPending', 'warning'],
  ['Failed', 'error'],
]);

interface TableViewProps {
  columns: TableColumn[];
  rowIndexes: number[];
  sortOrder: SortOrder | undefined;
  onSort: (sortOrder: SortOrder) => void;
  onOpenRow: (rowIndex: number) => void;
}

function getCellStyle(column: TableColumn, maxLength: number, fontScale: number): ViewStyle {
  const textLength = column.texts.reduce((length, text) => Math.max(length, text.length), 0);
  const dotWidth = STATE_COLUMN.test(column.name) ? MARKER_WIDTH : 0;
  const contentWidth = Math.max(
    Math.min(textLength, maxLength) * CELL_CHARACTER_WIDTH * fontScale + dotWidth,
    Math.min(column.name.length, maxLength) * HEADER_CHARACTER_WIDTH * fontScale + MARKER_WIDTH,
  );
  return {
    width: Math.max(sizes.touchTarget, Math.ceil(contentWidth) + 2 * CELL_PADDING + 2),
    flexDirection: column.isNumeric ? 'row-reverse' : 'row',
  };
}

export function TableView({ columns, rowIndexes, sortOrder, onSort, onOpenRow }: TableViewProps): ReactElement {
  const listRef = useRef<VirtualListHandle<number>>(null);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const cellStyles = useMemo(
    () =>
      columns.map((column, index) =>
        getCellStyle(column, index === columns.length - 1 ? MAX_LAST_COLUMN_LENGTH : MAX_COLUMN_LENGTH, fontScale),
      ),
    [columns, fontScale],
  );
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [rowIndexes]);

  function renderHeaderCell({ name, isNumeric }: TableColumn, index: number): ReactElement {
    const isSorted = sortOrder?.columnName === name;
    // The largest number is what an administrator looks for first.
    const isDescending = isSorted ? !sortOrder.isDescending : isNumeric;
    const state = isSorted ? `, sorted ${sortOrder.isDescending ? 'descending' : 'ascending'}` : '';
    return (
      <Touchable
        key={name}
        aria-label={`Sort by ${name}${state}`}
        onPress={() => onSort({ columnName: name, isDescending })}
        style={[styles.cell, cellStyles[index]]}
      >
        <AppText variant="label" color={isSorted ? 'accent' : 'textMuted'} numberOfLines={1} style={styles.text}>
          {name}
        </AppText>
        {isSorted && <Icon name={sortOrder.isDescending ? 'arrow-down' : 'arrow-up'} size={12} color="accent" />}
      </Touchable>
    );
  }

  function renderRow(rowIndex: number): ReactElement {
    const texts = columns.map((column) => (column.texts[rowIndex] ?? '').slice(0, MAX_LAST_COLUMN_LENGTH + 1));
    return (
      <Touchable
        aria-label={columns.map((column, index) => `${column.name}: ${texts[index]}`).join(', ')}
        onPress={() => onOpenRow(rowIndex)}
        style={styles.row}
      >
        {columns.map(({ name }, index) => (
          <View key={name} style={[styles.cell, cellStyles[index]]}>
            {STATE_COLUMN.test(name) && <StateDot color={STATE_COLORS.get(texts[index] ?? '')} />}
            <AppText variant="codeSmall" numberOfLines={1} style={styles.text}>
              {texts[index]}
            </AppText>
          </View>
        ))}
      </Touchable>
    );
  }

  return (
    <ScrollView horizontal bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.table}>
        <View style={styles.row}>{columns.map(renderHeaderCell)}</View>
        <View style={styles.body}>
          <VirtualList
            ref={listRef}
            role="group"
            aria-label="Rows"
            data={rowIndexes}
            renderItem={({ item }) => renderRow(item)}
            keyboardDismissMode="on-drag"
          />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg - CELL_PADDING },
  table: { flexGrow: 1 },
  body: { flex: 1 },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  cell: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: CELL_PADDING,
  },
  text: { flexShrink: 1 },
});
