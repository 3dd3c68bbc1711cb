import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListSectionTitle } from '@/components/ui/ListSectionTitle';
import { Panel } from '@/components/ui/Panel';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { Touchable } from '@/components/ui/Touchable';
import { spacing, type ColorName } from '@/constants/theme';
import type { OverviewPart } from '@/services/overview/queryOverview';

interface OverviewRow {
  name: string;
  value: string;
  detail?: string | null;
  /** The colour of the value and of the bar. */
  color?: ColorName;
  /** From 0 to 1. Draws a usage bar. */
  fraction?: number;
}

interface OverviewSectionProps<Item> {
  title: string;
  part: OverviewPart<Item> | undefined;
  hasCount?: boolean;
  emptyMessage: string;
  describeItem: (item: Item) => OverviewRow;
  /** Absent while the table cannot be read. */
  onOpenTable?: () => void;
}

function SectionRow({ name, value, detail, color, fraction }: OverviewRow): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <AppText variant="code" numberOfLines={1} style={styles.fill}>
          {name}
        </AppText>
        <AppText variant="code" color={color ?? 'textSecondary'}>
          {value}
        </AppText>
      </View>
      {fraction !== undefined && (
        <View aria-hidden>
          <ProgressBar fraction={fraction} label={name} color={color} />
        </View>
      )}
      {!!detail && (
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

export function OverviewSection<Item>(props: OverviewSectionProps<Item>): ReactElement {
  const { title, part, hasCount, emptyMessage, describeItem, onOpenTable } = props;
  if (part && 'errorMessage' in part) {
    return (
      <View style={styles.row}>
        <ListSectionTitle title={title} />
        <StatusBanner tone="error" title="Could not be read" message={part.errorMessage} />
      </View>
    );
  }
  const rows = part?.items.map(describeItem) ?? [];
  const statusMessage = part ? emptyMessage : 'Reading…';
  const summary = rows.map(({ name, value, detail }) => [name, value, detail].filter(Boolean).join(', ')).join('; ');
  const Container = onOpenTable ? Touchable : View;
  return (
    <View style={styles.row}>
      <ListSectionTitle title={title} count={hasCount ? part?.count : undefined} />
      <Container
        accessible
        role={onOpenTable ? 'button' : 'group'}
        aria-label={`${title}: ${summary || statusMessage}`}
        onPress={onOpenTable}
      >
        <Panel style={styles.line}>
          <View style={[styles.fill, styles.rows]}>
            {rows.map((row, index) => (
              <SectionRow key={index} {...row} />
            ))}
            {rows.length === 0 && (
              <AppText variant="secondary" color="textSecondary">
                {statusMessage}
              </AppText>
            )}
          </View>
          {onOpenTable && <Icon name="chevron-right" color="textMuted" />}
        </Panel>
      </Container>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md },
  row: { gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
