import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';
import type { CommandResult } from '@/services/remote/RemoteSession';

interface StatusAppearance {
  label: string;
  icon: IconName;
  color: ColorName;
}

const APPEARANCES: Record<CommandResult['status'], StatusAppearance> = {
  ok: { label: 'OK', icon: 'check', color: 'success' },
  error: { label: 'Error', icon: 'close', color: 'error' },
  cancelled: { label: 'Cancelled', icon: 'cancel', color: 'textMuted' },
  unknown: { label: 'Result unknown', icon: 'help-circle-outline', color: 'warning' },
};

/** A command without a result is still running. */
export function getStatusAppearance(result: Pick<CommandResult, 'status' | 'exitCode'> | undefined): StatusAppearance {
  if (!result) return { label: 'Running', icon: 'progress-clock', color: 'accent' };
  const appearance = APPEARANCES[result.status];
  return result.status === 'error' && result.exitCode
    ? { ...appearance, label: `Exit code ${result.exitCode}` }
    : appearance;
}
