import { z } from 'zod';

import { OVERVIEW_LIST_LENGTH, OVERVIEW_PART_TIMEOUT_MS } from '@/constants/limits';

import type { SessionQueries } from '../remote/RemoteSession';
import {
  composeSummaryScript,
  CPU_SCRIPT,
  DISKS_SCRIPT,
  MEMORY_SCRIPT,
  PENDING_REBOOT_SCRIPT,
  PROCESSES_BY_MEMORY_SCRIPT,
  READ_PLATFORM_SCRIPT,
  RECENT_ERRORS_SCRIPT,
  STOPPED_SERVICES_SCRIPT,
  SYSTEM_SCRIPT,
} from './overviewScripts';

/** `count` includes the objects that `items` leaves out. */
export type OverviewPart<Item> = { count: number; items: Item[] } | { errorMessage: string };

const SELECT_FIRST = `Select-Object -First ${OVERVIEW_LIST_LENGTH}`;

/** In the order of reading: the CPU sample takes longest of the parts that every server has. */
const PARTS = {
  system: {
    script: composeSummaryScript(
      SYSTEM_SCRIPT,
      `Select-Object Name, System, @{ Name = 'UptimeSeconds'; Expression = { $_.Uptime.TotalSeconds } }`,
    ),
    itemSchema: z.object({ Name: z.string(), System: z.string(), UptimeSeconds: z.number() }),
  },
  memory: { script: composeSummaryScript(MEMORY_SCRIPT), itemSchema: z.object({ Size: z.number(), Free: z.number() }) },
  disks: {
    script: composeSummaryScript(DISKS_SCRIPT),
    itemSchema: z.object({
      Name: z.string(),
      Label: z.string(),
      UsedPercent: z.number(),
      Free: z.number(),
      Size: z.number(),
    }),
  },
  processes: {
    script: composeSummaryScript(PROCESSES_BY_MEMORY_SCRIPT, `${SELECT_FIRST} Id, ProcessName, WorkingSet64`),
    itemSchema: z.object({ Id: z.number(), ProcessName: z.string(), WorkingSet64: z.number() }),
  },
  cpu: {
    script: composeSummaryScript(CPU_SCRIPT),
    itemSchema: z.object({ UsedPercent: z.number(), CoreCount: z.number() }),
  },
  reboot: {
    script: composeSummaryScript(PENDING_REBOOT_SCRIPT, 'Where-Object IsPending'),
    itemSchema: z.object({ Name: z.string() }),
  },
  services: {
    script: composeSummaryScript(STOPPED_SERVICES_SCRIPT, `${SELECT_FIRST} Name, DisplayName`),
    itemSchema: z.object({ Name: z.string(), DisplayName: z.string().nullable() }),
  },
  errors: {
    script: composeSummaryScript(
      RECENT_ERRORS_SCRIPT,
      `${SELECT_FIRST} ProviderName, Message, @{ Name = 'Time'; Expression = { $_.TimeCreated.ToString('o') } }`,
    ),
    itemSchema: z.object({ ProviderName: z.string().nullable(), Message: z.string().nullable(), Time: z.string() }),
  },
};

type PartName = keyof typeof PARTS;

const COMMON_PARTS: PartName[] = ['system', 'memory', 'disks', 'processes', 'cpu'];
const WINDOWS_PARTS: PartName[] = ['reboot', 'services', 'errors'];

/** A part is absent until it has been read. */
export type Overview = { isWindows?: boolean } & {
  [Name in PartName]?: OverviewPart<z.infer<(typeof PARTS)[Name]['itemSchema']>>;
};

/** Reads one part a query and reports each at once, so that a slow or failed part leaves the others visible. */
export async function queryOverview(
  queries: SessionQueries,
  onUpdate: (update: Overview) => void,
  signal: AbortSignal,
): Promise<void> {
  const isWindows = (await queries.runQuery(READ_PLATFORM_SCRIPT, {}, signal).catch(() => false)) === true;
  if (!signal.aborted) onUpdate({ isWindows });
  for (const name of isWindows ? [...COMMON_PARTS, ...WINDOWS_PARTS] : COMMON_PARTS) {
    const part = signal.aborted ? null : await queryPart(queries, name, signal);
    if (signal.aborted) return;
    onUpdate({ [name]: part });
  }
}

async function queryPart(queries: SessionQueries, name: PartName, signal: AbortSignal): Promise<OverviewPart<unknown>> {
  const { script, itemSchema } = PARTS[name];
  const replySchema = z.union([
    z.object({ count: z.int(), items: z.array(itemSchema) }),
    z.object({ errorMessage: z.string() }),
  ]);
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, OVERVIEW_PART_TIMEOUT_MS);
  signal.addEventListener('abort', abort);
  try {
    return replySchema.parse(await queries.runQuery(script, {}, controller.signal));
  } catch {
    const hasTimedOut = controller.signal.aborted;
    return { errorMessage: hasTimedOut ? 'The server took too long to answer.' : 'The server gave no usable answer.' };
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abort);
  }
}
