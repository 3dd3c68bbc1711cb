import type { ReactElement } from 'react';

import { MAX_RECENT_ERRORS } from '@/constants/limits';
import { OVERVIEW_TABLES, type OverviewTable } from '@/services/overview/overviewTables';
import type { Overview } from '@/services/overview/queryOverview';
import { formatByteCount } from '@/utils/formatByteCount';
import { formatRecentTime } from '@/utils/formatRecentTime';

import { getUsageColor } from './getUsageColor';
import { OverviewSection } from './OverviewSection';

interface OverviewSectionsProps {
  overview: Overview;
  onOpenTable?: (table: OverviewTable) => void;
}

export function OverviewSections({ overview, onOpenTable }: OverviewSectionsProps): ReactElement {
  const { errors } = overview;
  const hasMoreErrors = errors && 'count' in errors && errors.count >= MAX_RECENT_ERRORS;
  const createOpener = (table: OverviewTable): (() => void) | undefined => onOpenTable && (() => onOpenTable(table));
  return (
    <>
      <OverviewSection
        title="Disks"
        part={overview.disks}
        emptyMessage="No local disk was found."
        describeItem={({ Name, Label, UsedPercent, Free, Size }) => ({
          name: `${Name} ${Label}`.trim(),
          value: `${Math.round(UsedPercent)}% full`,
          detail: `${formatByteCount(Free)} free of ${formatByteCount(Size)}`,
          color: getUsageColor(Math.round(UsedPercent)),
          fraction: UsedPercent / 100,
        })}
        onOpenTable={createOpener(OVERVIEW_TABLES.disks)}
      />
      <OverviewSection
        title="Top processes by memory"
        part={overview.processes}
        hasCount
        emptyMessage="No process is visible to this account."
        describeItem={({ ProcessName, WorkingSet64 }) => ({ name: ProcessName, value: formatByteCount(WorkingSet64) })}
        onOpenTable={createOpener(OVERVIEW_TABLES.processesByMemory)}
      />
      {overview.isWindows && (
        <>
          <OverviewSection
            title="Pending reboot"
            part={overview.reboot}
            emptyMessage="No reboot is pending."
            describeItem={({ Name }) => ({ name: Name, value: 'Needs a reboot', color: 'warning' })}
            onOpenTable={createOpener(OVERVIEW_TABLES.reboot)}
          />
          <OverviewSection
            title="Stopped automatic services"
            part={overview.services}
            hasCount
            emptyMessage="No automatic service is stopped."
            describeItem={({ Name, DisplayName }) => ({
              name: Name,
              value: 'Stopped',
              detail: DisplayName,
              color: 'warning',
            })}
            onOpenTable={createOpener(OVERVIEW_TABLES.services)}
          />
          <OverviewSection
            title={hasMoreErrors ? `Latest ${MAX_RECENT_ERRORS} errors` : 'Errors in 24 hours'}
            part={errors}
            hasCount={!hasMoreErrors}
            emptyMessage="None in the System and Application logs."
            describeItem={({ ProviderName, Message, Time }) => ({
              name: ProviderName ?? 'Unknown source',
              value: formatRecentTime(Time),
              detail: Message,
            })}
            onOpenTable={createOpener(OVERVIEW_TABLES.errors)}
          />
        </>
      )}
    </>
  );
}
