import type { ColorName } from '@/constants/theme';
import { describeFailure } from '@/services/remote/describeFailure';
import type { Server } from '@/services/storage/serverSchema';
import type { Session } from '@/stores/sessions/sessionReducer';
import { formatRecentTime } from '@/utils/formatRecentTime';

export interface ServerStatus {
  text: string;
  /** Absent while there is no connection and nothing has failed. */
  color?: ColorName;
}

export function describeServerStatus(server: Server, { state, failure }: Session): ServerStatus {
  if (state === 'connecting') return { text: 'Connecting…', color: 'accent' };
  if (state === 'connected') return { text: 'Connected', color: 'success' };
  if (state === 'running') return { text: 'Running a command', color: 'success' };
  if (failure) return { text: describeFailure(failure).title, color: state === 'failed' ? 'error' : 'warning' };
  if (server.lastConnectedAt === undefined) return { text: 'Never connected' };
  const time = formatRecentTime(server.lastConnectedAt);
  return { text: `Last connected ${time.charAt(0).toLowerCase()}${time.slice(1)}` };
}
