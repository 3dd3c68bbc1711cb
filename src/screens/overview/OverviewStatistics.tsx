import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatisticCard } from '@/components/ui/StatisticCard';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { spacing } from '@/constants/theme';
import { OVERVIEW_TABLES, type OverviewTable } from '@/services/overview/overviewTables';
import type { Overview, OverviewPart } from '@/services/overview/queryOverview';
import { formatByteCount } from '@/utils/formatByteCount';
import { formatCount } from '@/utils/formatCount';

import { getUsageColor } from './getUsageColor';

type Statistic = Pick<ComponentProps<typeof StatisticCard>, 'value' | 'detail' | 'color'>;

function describePart<Item>(part: OverviewPart<Item> | undefined, describeItem: (item: Item) => Statistic): Statistic {
  if (!part) return { value: '…', detail: 'Reading', color: 'textMuted' };
  const item = 'items' in part ? part.items[0] : undefined;
  return item ? describeItem(item) : { value: '–', detail: 'Failed', color: 'textMuted' };
}

function describeUptime(uptimeSeconds: number): Statistic {
  const minutes = Math.floor(uptimeSeconds / 60);
  const hours = Math.floor(minutes / 60);
  if (hours >= 24) return { value: `${Math.floor(hours / 24)}d`, detail: `and ${hours % 24}h`, color: 'accent' };
  if (hours > 0) return { value: `${hours}h`, detail: `and ${minutes % 60}m`, color: 'accent' };
  return { value: `${minutes}m`, detail: 'since boot', color: 'warning' };
}

function describeUsage(usedPercent: number, detail: string): Statistic {
  return { value: `${Math.round(usedPercent)}%`, detail, color: getUsageColor(Math.round(usedPercent)) };
}

interface OverviewStatisticsProps {
  overview: Overview;
  onOpenTable?: (table: OverviewTable) => void;
}

export function OverviewStatistics({ overview, onOpenTable }: OverviewStatisticsProps): ReactElement {
  const { system, cpu, memory } = overview;
  const cards = [
    {
      label: 'Uptime',
      part: system,
      table: OVERVIEW_TABLES.system,
      statistic: describePart(system, (item) => describeUptime(item.UptimeSeconds)),
    },
    {
      label: 'CPU',
      part: cpu,
      table: OVERVIEW_TABLES.processesByCpu,
      statistic: describePart(cpu, (item) => describeUsage(item.UsedPercent, formatCount(item.CoreCount, 'core'))),
    },
    {
      label: 'Memory',
      part: memory,
      table: OVERVIEW_TABLES.processesByMemory,
      statistic: describePart(memory, ({ Size, Free }) =>
        describeUsage(100 * (1 - Free / Size), `of ${formatByteCount(Size)}`),
      ),
    },
  ];
  return (
    <>
      <View style={styles.row}>
        {cards.map(({ label, table, statistic }) => (
          <StatisticCard key={label} label={label} {...statistic} onPress={onOpenTable && (() => onOpenTable(table))} />
        ))}
      </View>
      {cards.map(
        ({ label, part }) =>
          part &&
          'errorMessage' in part && (
            <StatusBanner key={label} tone="error" title={`${label} could not be read`} message={part.errorMessage} />
          ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
