import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { IconName } from '@/components/ui/Icon';
import { ListSectionTitle } from '@/components/ui/ListSectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { TagChip } from '@/components/ui/TagChip';
import { Touchable } from '@/components/ui/Touchable';
import { useActionAfterClose } from '@/components/ui/useActionAfterClose';
import { VirtualList } from '@/components/ui/VirtualList';
import { MAX_CELL_LENGTH } from '@/constants/limits';
import { colors, sizes, spacing } from '@/constants/theme';
import { useCopyText } from '@/hooks/useCopyText';
import { listRowActions, type RowAction } from '@/services/results/listRowActions';
import { NAME_COLUMN } from '@/services/results/queryTable';
import type { RowDetails, RowProperty, RowTarget, TableColumn } from '@/services/results/ResultTable';
import { truncateText } from '@/utils/truncateText';
import { getUserMessage } from '@/utils/UserFacingError';

import { ServerBusyBanner } from './ServerBusyBanner';
import { useQueryResult } from './useQueryResult';

/** More properties than this get a sheet of full height with a virtual list. */
const MAX_SHORT_SHEET_PROPERTIES = 20;
/** A longer value goes under its name. */
const MAX_INLINE_VALUE_LENGTH = 40;

const ACTION_ICONS: Record<RowAction['label'], IconName> = {
  Start: 'play',
  Restart: 'restart',
  Stop: 'stop',
  Inspect: 'magnify',
  Tail: 'text',
  Hash: 'pound',
  List: 'format-list-bulleted',
  'Go to': 'folder-outline',
  'Largest files': 'file-search-outline',
  Delete: 'trash-can-outline',
};

interface RowSheetProps {
  isVisible: boolean;
  /** A new object for each opening, so that the row is read again. */
  row: { rowIndex: number };
  columns: TableColumn[];
  isServerBusy: boolean;
  loadRow: (rowIndex: number, signal: AbortSignal) => Promise<RowDetails>;
  onInsert: (command: string) => void;
  onClose: () => void;
}

/** The table's columns come first, and are all that shows until the server has sent the other properties. */
function listProperties(columns: TableColumn[], rowIndex: number, allProperties: RowProperty[] = []): RowProperty[] {
  const shownProperties = columns.map(
    ({ name, texts }) =>
      allProperties.find((property) => property.name === name) ?? { name, text: texts[rowIndex] ?? '' },
  );
  return [...shownProperties, ...allProperties.filter((property) => !shownProperties.includes(property))];
}

function describeTargetRisk(target: RowTarget | null | undefined): string | null {
  if (target?.kind !== 'process') return null;
  if (target.hasExited) return 'This process has ended.';
  return target.isOwnSession ? 'This is your own session. Stopping it disconnects you.' : null;
}

export function RowSheet(props: RowSheetProps): ReactElement {
  const { isVisible, row, columns, isServerBusy, loadRow, onInsert, onClose } = props;
  const details = useQueryResult(useCallback((signal: AbortSignal) => loadRow(row.rowIndex, signal), [loadRow, row]));
  const { closeWithAction, onHidden } = useActionAfterClose(onClose);
  const copyText = useCopyText();

  const properties = listProperties(columns, row.rowIndex, details.value?.properties);
  const title = (properties.find(({ name }) => NAME_COLUMN.test(name)) ?? properties[0])?.text || 'Row';
  const target = details.value?.target;
  const actions = target ? listRowActions(target) : [];
  const risk = describeTargetRisk(target);
  const isLong = properties.length > MAX_SHORT_SHEET_PROPERTIES;

  function renderProperty({ name, text }: RowProperty): ReactElement {
    const isInline = text.length <= MAX_INLINE_VALUE_LENGTH;
    return (
      <Touchable
        key={name}
        accessibilityHint="Copies the value"
        onPress={() => copyText(text)}
        style={[styles.property, isInline && styles.inlineProperty]}
      >
        <AppText variant="codeSmall" color="textMuted">
          {name}
        </AppText>
        <AppText variant="codeSmall" color={text === '' ? 'textMuted' : 'textPrimary'}>
          {text === '' ? '–' : truncateText(text, MAX_CELL_LENGTH)}
        </AppText>
      </Touchable>
    );
  }

  function renderFooter(): ReactElement | null {
    if (details.error !== undefined) {
      const message = getUserMessage(details.error, 'Check the connection, then try again.');
      const retry = { label: 'Try again', onPress: details.retryQuery };
      return <StatusBanner tone="error" title="Could not read every property" message={message} actions={[retry]} />;
    }
    if (!details.value) {
      return isServerBusy ? <ServerBusyBanner /> : <StatusBanner tone="busy" title="Reading every property" />;
    }
    if (!target) return null;
    return (
      <View style={styles.actions}>
        {actions.length > 0 && <ListSectionTitle title="Insert a command" />}
        {risk !== null && (
          <AppText variant="secondary" color="warning">
            {risk}
          </AppText>
        )}
        <ButtonRow>
          {actions.map(({ label, command }) => (
            <Button
              key={label}
              variant="secondary"
              icon={ACTION_ICONS[label]}
              label={label}
              onPress={() => closeWithAction(() => onInsert(command))}
              style={styles.action}
            />
          ))}
        </ButtonRow>
      </View>
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      isFullHeight={isLong}
      title={truncateText(title, 2 * MAX_INLINE_VALUE_LENGTH)}
      headerAction={
        target && (
          <View>
            <TagChip label={target.kind} />
          </View>
        )
      }
      footer={renderFooter()}
      onClose={onClose}
      onHidden={onHidden}
    >
      {isLong ? (
        <VirtualList
          data={properties}
          keyExtractor={({ name }) => name}
          renderItem={({ item }) => renderProperty(item)}
        />
      ) : (
        <View>{properties.map(renderProperty)}</View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  property: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  inlineProperty: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.lg },
  actions: { gap: spacing.sm },
  action: { paddingHorizontal: spacing.sm, gap: spacing.xs },
});
