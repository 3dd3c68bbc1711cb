import { describeFailure } from '@/services/remote/describeFailure';
import type { CommandResult } from '@/services/remote/RemoteSession';

import { isSessionOpen } from '../sessions/sessionReducer';
import { selectOutput, selectSession, type SessionsStore } from '../sessions/sessionsStore';
import type { SignInBatch } from '../sessions/SignInBatch';
import type { MultiRunTask, ServerRun, ServerRunStatus } from './MultiRun';

export type ServerRunOutcome = Pick<ServerRun, 'status' | 'problem' | 'execution'>;

interface ServerRunRequest {
  serverId: string;
  task: MultiRunTask;
  batch: SignInBatch;
  signal: AbortSignal;
  onConnected: () => void;
}

const STATUS_BY_RESULT: Record<CommandResult['status'], ServerRunStatus> = {
  ok: 'ok',
  error: 'failed',
  unknown: 'failed',
  cancelled: 'stopped',
};

/** Uses the server's open connection when it has one. A connection that this opens is closed again. */
export async function runOnServer(sessions: SessionsStore, request: ServerRunRequest): Promise<ServerRunOutcome> {
  const { serverId, batch, signal } = request;
  const { connect, disconnect } = sessions.getState();
  const { state } = selectSession(sessions.getState(), serverId);
  const ownsConnection = !isSessionOpen(state) && state !== 'connecting';

  const cancelConnection = (): void => void disconnect(serverId);
  signal.addEventListener('abort', cancelConnection);
  await connect(serverId, batch);
  signal.removeEventListener('abort', cancelConnection);

  const outcome = signal.aborted ? { status: 'stopped' as const } : await executeTask(sessions, request);
  // The user may have started a command of their own in the Console since.
  const isIdle = selectSession(sessions.getState(), serverId).state === 'connected';
  if (ownsConnection && isIdle) await disconnect(serverId);
  return outcome;
}

async function executeTask(sessions: SessionsStore, request: ServerRunRequest): Promise<ServerRunOutcome> {
  const { serverId, task, signal, onConnected } = request;
  const { run, runScript, interrupt } = sessions.getState();
  const { state, failure, enteredComputer } = selectSession(sessions.getState(), serverId);
  if (!isSessionOpen(state)) {
    if (!failure) return { status: 'stopped' };
    const { title, message } = describeFailure(failure);
    const location = failure.jumpServer ? `${failure.jumpServer.name}: ` : '';
    return { status: 'failed', problem: { title: location + title, message, kind: failure.kind } };
  }
  if (enteredComputer !== undefined) {
    const message = 'It would have run there instead. Use Exit-PSSession in the Console, then retry.';
    return { status: 'failed', problem: { title: `Its Console has entered ${enteredComputer}`, message } };
  }

  const interruptTask = (): void => interrupt(serverId);
  onConnected();
  signal.addEventListener('abort', interruptTask);
  const outcome = await (task.kind === 'command'
    ? run(serverId, task.command)
    : runScript(serverId, task.scriptId, task.script));
  signal.removeEventListener('abort', interruptTask);

  if (outcome.kind === 'notRun') {
    const title = outcome.reason === 'busy' ? 'Its Console is busy' : 'Nothing was sent';
    return { status: 'failed', problem: { title, message: outcome.message } };
  }
  const { result, blockId } = outcome;
  const output = selectOutput(sessions.getState(), serverId);
  return { status: STATUS_BY_RESULT[result.status], execution: { result, output, blockId } };
}
