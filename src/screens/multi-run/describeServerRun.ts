import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';
import type { ServerRun, ServerRunStatus } from '@/stores/multi-run/MultiRun';
import type { OutputLine, SessionOutput } from '@/stores/sessions/SessionOutput';
import { formatCount } from '@/utils/formatCount';

interface StatusAppearance {
  label: string;
  icon: IconName;
  color: ColorName;
}

export const STATUS_APPEARANCES: Record<ServerRunStatus, StatusAppearance> = {
  failed: { label: 'Failed', icon: 'close-circle', color: 'error' },
  running: { label: 'Running', icon: 'progress-clock', color: 'accent' },
  connecting: { label: 'Connecting', icon: 'lan-pending', color: 'accent' },
  queued: { label: 'Waiting', icon: 'clock-outline', color: 'textMuted' },
  stopped: { label: 'Stopped', icon: 'stop-circle', color: 'textMuted' },
  ok: { label: 'OK', icon: 'check-circle', color: 'success' },
};

/** `liveOutput` is the output of the server's session, whose last block is the task while it runs. */
export function listOutputLines({ status, execution }: ServerRun, liveOutput: SessionOutput): OutputLine[] {
  if (!execution && status !== 'running') return [];
  const { lines } = execution?.output ?? liveOutput;
  const taskBlockId = execution?.blockId ?? lines.at(-1)?.blockId;
  return lines.filter(({ blockId, kind }) => blockId === taskBlockId && kind !== 'input' && kind !== 'footer');
}

/** One line for the server's card: the reason for a failure, the progress, or the most telling line of output. */
export function describeServerRun(serverRun: ServerRun, liveOutput: SessionOutput): string {
  const { status, problem, execution } = serverRun;
  if (problem) return problem.title;
  if (status === 'queued') return 'Waiting for its turn';
  if (status === 'connecting') return 'Connecting';
  if (status === 'stopped') return execution ? 'Stopped while running' : 'Stopped before it ran';
  if (execution?.result.status === 'unknown') return 'Result unknown';

  const lines = listOutputLines(serverRun, liveOutput).filter(({ text }) => text.trim() !== '');
  const lastText = lines.at(-1)?.text.trim();
  const findFirstText = (kind: OutputLine['kind']): string | undefined =>
    lines.find((line) => line.kind === kind)?.text.trim();
  if (status === 'running') {
    const progress = liveOutput.progress.at(-1);
    return progress ? `${progress.activity}: ${progress.statusDescription}` : (lastText ?? 'Running');
  }
  if (status === 'ok') {
    // The last row of a table would pass for the whole result.
    const outputSummary = lines.length > 1 ? `${formatCount(lines.length, 'line')} of output` : lastText;
    return findFirstText('warning') ?? outputSummary ?? 'No output';
  }
  const exitCode = execution?.result.exitCode;
  return findFirstText('error') ?? (exitCode ? `Exit code ${exitCode}` : 'Failed without an error message');
}
