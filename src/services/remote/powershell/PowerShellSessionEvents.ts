import type { EventEmitter } from 'eventemitter3';

import type { RemoteSessionEvents } from '../RemoteSession';
import type { SessionFailure } from '../SessionFailure';

/** The events that a RemoteSession passes on unchanged. */
export const FORWARDED_EVENT_NAMES = [
  'stdout',
  'warning',
  'error',
  'info',
  'progress',
  'clear',
  'enteredComputer',
  'queriesChanged',
  'prompt',
] as const;

export interface PowerShellSessionEvents extends Pick<RemoteSessionEvents, (typeof FORWARDED_EVENT_NAMES)[number]> {
  /** The open session ended, and `close()` was not the cause. Emitted before a running command resolves. */
  close: (failure: SessionFailure) => void;
}

export type SessionEmitter = Pick<EventEmitter<PowerShellSessionEvents>, 'emit'>;
