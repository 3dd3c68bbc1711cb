import { MAX_RETAINED_RESULTS } from '@/constants/limits';
import type { SessionState } from '@/services/remote/RemoteSession';
import type { SessionFailure } from '@/services/remote/SessionFailure';

export interface Session {
  state: SessionState;
  /** Why the state is `failed`, or `closed` without the user having disconnected. */
  failure?: SessionFailure;
  powerShellVersion?: string;
  /** The computer that `Enter-PSSession` entered. */
  enteredComputer?: string;
  /** When the user first pressed Stop for the running command, in milliseconds since the epoch. */
  interruptedAt?: number;
  /** The blocks whose objects the current runspace retains, oldest first. */
  retainedBlockIds?: number[];
}

export type SessionEvent =
  | { type: 'connectStarted' }
  | { type: 'connectSucceeded'; powerShellVersion?: string }
  | { type: 'connectFailed'; failure: SessionFailure }
  | { type: 'commandStarted' }
  | { type: 'interruptRequested'; at: number }
  | { type: 'resultRetained'; blockId: number }
  | { type: 'commandFinished' }
  | { type: 'computerEntered'; computerName: string | null }
  | { type: 'connectionEnded'; failure?: SessionFailure };

export const IDLE_SESSION: Session = { state: 'idle' };

export function isSessionOpen(state: SessionState): boolean {
  return state === 'connected' || state === 'running';
}

/** An event that does not apply to the current state leaves the session unchanged. */
export function reduceSession(session: Session, event: SessionEvent): Session {
  const { state } = session;
  switch (event.type) {
    case 'connectStarted':
      return isSessionOpen(state) ? session : { state: 'connecting' };
    case 'connectSucceeded':
      return state === 'connecting' ? { state: 'connected', powerShellVersion: event.powerShellVersion } : session;
    case 'connectFailed':
      if (state !== 'connecting') return session;
      return event.failure.kind === 'cancelled' ? { state: 'closed' } : { state: 'failed', failure: event.failure };
    case 'commandStarted':
      return state === 'connected' ? { ...session, state: 'running' } : session;
    case 'interruptRequested':
      return state === 'running' ? { ...session, interruptedAt: session.interruptedAt ?? event.at } : session;
    case 'resultRetained': {
      const retainedBlockIds = [...(session.retainedBlockIds ?? []), event.blockId].slice(-MAX_RETAINED_RESULTS);
      return state === 'running' ? { ...session, retainedBlockIds } : session;
    }
    case 'commandFinished':
      return state === 'running' ? { ...session, state: 'connected', interruptedAt: undefined } : session;
    case 'computerEntered':
      if (!isSessionOpen(state)) return session;
      return { ...session, enteredComputer: event.computerName ?? undefined, retainedBlockIds: undefined };
    case 'connectionEnded':
      return isSessionOpen(state) || state === 'connecting' ? { state: 'closed', failure: event.failure } : session;
  }
}
