import type { CommandResult, ScriptRun } from '@/services/remote/RemoteSession';
import type { SessionFailure } from '@/services/remote/SessionFailure';

import type { SessionOutput } from '../sessions/SessionOutput';

export type MultiRunTask =
  { kind: 'command'; command: string } | { kind: 'script'; scriptId: string; script: ScriptRun };

/** In the order in which a run lists its servers. */
const STATUS_ORDER = ['failed', 'running', 'connecting', 'queued', 'stopped', 'ok'] as const;

export type ServerRunStatus = (typeof STATUS_ORDER)[number];

/** The part of a run that concerns one server. */
export interface ServerRun {
  serverId: string;
  serverName: string;
  status: ServerRunStatus;
  /** Milliseconds since the epoch. */
  startedAt?: number;
  durationMs?: number;
  /** Why the task was not sent, in the user's words. */
  problem?: { title: string; message: string; kind?: SessionFailure['kind'] };
  /** The session's output as it was when the task ended, so that clearing the Console does not change it. */
  execution?: { result: CommandResult; output: SessionOutput; blockId: number };
}

export interface MultiRun {
  task: MultiRunTask;
  /** The script's name, or the command with its secrets masked. */
  title: string;
  startedAt: number;
  serverRuns: ServerRun[];
  isStopRequested: boolean;
}

export function isUnfinished({ status }: ServerRun): boolean {
  return status === 'queued' || status === 'connecting' || status === 'running';
}

export function isRunActive(run: MultiRun | null): boolean {
  return run?.serverRuns.some(isUnfinished) ?? false;
}

export function listByStatus({ serverRuns }: MultiRun, status: ServerRunStatus): ServerRun[] {
  return serverRuns.filter((serverRun) => serverRun.status === status);
}

/** Failures come first, and a server that was tried precedes those whose password was withheld because of it. */
export function sortServerRuns(run: MultiRun): ServerRun[] {
  const isWithheld = ({ problem }: ServerRun): number => Number(problem?.kind === 'passwordWithheld');
  return STATUS_ORDER.flatMap((status) =>
    listByStatus(run, status).sort((first, second) => isWithheld(first) - isWithheld(second)),
  );
}

export function getTaskSource(task: MultiRunTask): string {
  return task.kind === 'command' ? task.command : task.script.body;
}

/** Formats as in `4 OK · 1 failed`. */
export function summarizeRun(run: MultiRun): string {
  const counts = {
    OK: listByStatus(run, 'ok').length,
    failed: listByStatus(run, 'failed').length,
    stopped: listByStatus(run, 'stopped').length,
    'to go': run.serverRuns.filter(isUnfinished).length,
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${count} ${label}`)
    .join(' · ');
}
