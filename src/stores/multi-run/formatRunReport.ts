import { format } from 'date-fns';

import { MAX_REPORT_OUTPUT_LENGTH } from '@/constants/limits';
import { isSecretName } from '@/powershell/isSecretName';
import { quoteArgument } from '@/powershell/quoteArgument';
import type { ScriptArgument } from '@/services/remote/RemoteSession';
import { formatCount } from '@/utils/formatCount';
import { formatDuration } from '@/utils/formatDuration';

import { formatTranscript, listSourceSecrets } from '../sessions/transcript';
import {
  getTaskSource,
  sortServerRuns,
  summarizeRun,
  type MultiRun,
  type MultiRunTask,
  type ServerRun,
  type ServerRunStatus,
} from './MultiRun';

const STATUS_LABELS: Record<ServerRunStatus, string> = {
  failed: 'FAILED',
  running: 'RUNNING',
  connecting: 'CONNECTING',
  queued: 'WAITING',
  stopped: 'STOPPED',
  ok: 'OK',
};

/** Plain text, failures first. The secrets of the task and its arguments are masked wherever the output has them. */
export function formatRunReport(run: MultiRun): string {
  const secrets = listTaskSecrets(run.task);
  const summary = [
    run.title,
    `${format(run.startedAt, 'yyyy-MM-dd HH:mm xxx')} · ${formatCount(run.serverRuns.length, 'server')}`,
    summarizeRun(run),
  ];
  const sections = sortServerRuns(run).map((serverRun) => formatSection(serverRun, secrets));
  return `${[summary.join('\n'), ...sections].join('\n\n')}\n`;
}

function formatSection({ serverName, status, durationMs, problem, execution }: ServerRun, secrets: string[]): string {
  const facts = [
    STATUS_LABELS[status],
    execution?.result.status === 'unknown' && 'result unknown',
    execution?.result.exitCode && `exit code ${execution.result.exitCode}`,
    durationMs !== undefined && formatDuration(durationMs),
  ];
  const heading = `== ${serverName}: ${facts.filter(Boolean).join(', ')}`;
  if (problem) return `${heading}\n${problem.title}. ${problem.message}`;
  if (!execution) return `${heading}${status === 'stopped' ? '\nNothing was sent.' : ''}`;

  // Masking precedes the cut, which could otherwise split a secret.
  const transcript = formatTranscript(execution.output, execution.blockId, secrets);
  const notice = transcript.length > MAX_REPORT_OUTPUT_LENGTH ? '[Earlier output is left out]\n' : '';
  return `${heading}\n${notice}${transcript.slice(-MAX_REPORT_OUTPUT_LENGTH)}`;
}

function listTaskSecrets(task: MultiRunTask): string[] {
  const parameters = task.kind === 'script' ? Object.entries(task.script.parameters) : [];
  return [
    ...listSourceSecrets(getTaskSource(task)),
    ...parameters.flatMap(([name, argument]) => listArgumentSecrets(name, argument)),
  ];
}

function listArgumentSecrets(name: string, argument: ScriptArgument): string[] {
  if (argument.kind === 'boolean') return [];
  const values = [argument.value].flat().map(String);
  if (argument.kind === 'secureString' || isSecretName(name)) return values;
  return values.flatMap((value) =>
    listSourceSecrets(argument.kind === 'expression' ? value : `Invoke-Script -${name} ${quoteArgument(value)}`),
  );
}
