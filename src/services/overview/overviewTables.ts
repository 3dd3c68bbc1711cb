import type { SortOrder, TableSource } from '../results/ResultTable';
import {
  DISKS_SCRIPT,
  PENDING_REBOOT_SCRIPT,
  PROCESSES_BY_CPU_SCRIPT,
  PROCESSES_BY_MEMORY_SCRIPT,
  RECENT_ERRORS_SCRIPT,
  STOPPED_SERVICES_SCRIPT,
  SYSTEM_SCRIPT,
} from './overviewScripts';

export interface OverviewTable {
  title: string;
  source: TableSource;
  sortOrder?: SortOrder;
}

/** The table that each part of the overview opens. */
export const OVERVIEW_TABLES = {
  system: { title: 'System', source: { kind: 'script', script: SYSTEM_SCRIPT } },
  disks: { title: 'Disks', source: { kind: 'script', script: DISKS_SCRIPT } },
  processesByMemory: {
    title: 'Processes',
    source: { kind: 'script', script: PROCESSES_BY_MEMORY_SCRIPT, columnNames: ['ProcessName', 'WS', 'CPU', 'Id'] },
    sortOrder: { columnName: 'WS', isDescending: true },
  },
  processesByCpu: {
    title: 'Processes',
    source: { kind: 'script', script: PROCESSES_BY_CPU_SCRIPT, columnNames: ['ProcessName', 'CPU%', 'WS', 'Id'] },
    sortOrder: { columnName: 'CPU%', isDescending: true },
  },
  services: {
    title: 'Stopped services',
    source: { kind: 'script', script: STOPPED_SERVICES_SCRIPT, columnNames: ['Status', 'Name', 'DisplayName'] },
  },
  errors: {
    title: 'Recent errors',
    source: {
      kind: 'script',
      script: RECENT_ERRORS_SCRIPT,
      columnNames: ['TimeCreated', 'ProviderName', 'Id', 'Message'],
    },
    sortOrder: { columnName: 'TimeCreated', isDescending: true },
  },
  reboot: { title: 'Pending reboot', source: { kind: 'script', script: PENDING_REBOOT_SCRIPT } },
} satisfies Record<string, OverviewTable>;
