import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';

import { MAX_PARALLEL_SERVERS } from '@/constants/limits';
import { maskSecrets } from '@/powershell/maskSecrets';
import type { Server } from '@/services/storage/serverSchema';

import type { ServersStore } from '../serversStore';
import type { SessionsStore } from '../sessions/sessionsStore';
import { isRunActive, listByStatus, type MultiRun, type MultiRunTask, type ServerRun } from './MultiRun';
import { runOnServer, type ServerRunOutcome } from './runOnServer';

/** One run at a time. It lives here rather than in a screen, and stays in memory, because a task may hold a secret. */
interface MultiRunState {
  run: MultiRun | null;
  /** Resolves when every server has finished. It does nothing while a run is active. */
  startRun: (task: MultiRunTask, servers: Server[]) => Promise<void>;
  /** Runs the task again on the servers with `status`, and keeps the other results. */
  retryServers: (status: 'failed' | 'stopped') => Promise<void>;
  stopAll: () => void;
  /** Ends the connections whose command ignores `stopAll`. */
  disconnectRunningServers: () => void;
  dismissRun: () => void;
}

export type MultiRunStore = StoreApi<MultiRunState>;

const DELETED_SERVER: ServerRunOutcome = {
  status: 'failed',
  problem: { title: 'Server deleted', message: 'It is no longer saved on this phone.' },
};

export function createMultiRunStore(servers: ServersStore, sessions: SessionsStore): MultiRunStore {
  let abortController = new AbortController();

  return createStore<MultiRunState>()((set, get, store) => {
    function updateServerRuns(update: (serverRun: ServerRun) => ServerRun): void {
      set(({ run }) => ({ run: run && { ...run, serverRuns: run.serverRuns.map(update) } }));
    }

    function updateServerRun(serverId: string, changes: Partial<ServerRun>): void {
      updateServerRuns((serverRun) => (serverRun.serverId === serverId ? { ...serverRun, ...changes } : serverRun));
    }

    /** Resolves once none of `serverIds` has yet to sign in. */
    function waitForSignIns(serverIds: ReadonlySet<string>): Promise<void> {
      const isPending = ({ serverId, status }: ServerRun): boolean =>
        serverIds.has(serverId) && (status === 'queued' || status === 'connecting');
      return new Promise((resolve) => {
        const unsubscribe = store.subscribe(checkServers);
        function checkServers(): void {
          if (get().run?.serverRuns.some(isPending)) return;
          unsubscribe();
          resolve();
        }
        checkServers();
      });
    }

    /** `lateServerIds` start after `serverIds` have signed in. */
    async function runOnServers(task: MultiRunTask, serverIds: string[], lateServerIds: string[] = []): Promise<void> {
      abortController = new AbortController();
      const { signal } = abortController;
      const batch = sessions.getState().createSignInBatch();
      const limitServers = pLimit(MAX_PARALLEL_SERVERS);
      // A gateway allows a user few sessions, and some phones can keep only one gateway connection.
      const limitGateways = pLimit(1);

      async function runAndRecord(serverId: string): Promise<void> {
        if (signal.aborted) return;
        if (!servers.getState().getServer(serverId)) return updateServerRun(serverId, DELETED_SERVER);
        const startedAt = Date.now();
        updateServerRun(serverId, { status: 'connecting', startedAt });
        const onConnected = (): void => updateServerRun(serverId, { status: 'running' });
        const outcome = await runOnServer(sessions, { serverId, task, batch, signal, onConnected });
        updateServerRun(serverId, { ...outcome, durationMs: Date.now() - startedAt });
      }

      function enqueueServer(serverId: string): Promise<void> {
        const isGateway = servers.getState().getServer(serverId)?.protocol === 'web';
        return isGateway ? limitGateways(limitServers, runAndRecord, serverId) : limitServers(runAndRecord, serverId);
      }

      await Promise.all([
        ...serverIds.map(enqueueServer),
        waitForSignIns(new Set(serverIds)).then(() => Promise.all(lateServerIds.map(enqueueServer))),
      ]);
    }

    return {
      run: null,

      async startRun(task, targetServers) {
        if (isRunActive(get().run)) return;
        const title = task.kind === 'script' ? task.script.name : maskSecrets(task.command);
        const serverRuns = targetServers.map(({ id, name }) => createQueuedRun({ serverId: id, serverName: name }));
        set({ run: { task, title, serverRuns, startedAt: Date.now(), isStopRequested: false } });
        await runOnServers(task, listServerIds(serverRuns));
      },

      async retryServers(status) {
        const { run } = get();
        if (!run || isRunActive(run)) return;
        const retriedRuns = listByStatus(run, status);
        const serverRuns = run.serverRuns.map((serverRun) =>
          serverRun.status === status ? createQueuedRun(serverRun) : serverRun,
        );
        set({ run: { ...run, serverRuns, isStopRequested: false } });
        // A server that refuses a correct password would otherwise keep it from the others on every retry.
        const hasRefused = ({ problem }: ServerRun): boolean => problem?.kind === 'signInRefused';
        await runOnServers(
          run.task,
          listServerIds(retriedRuns.filter((serverRun) => !hasRefused(serverRun))),
          listServerIds(retriedRuns.filter(hasRefused)),
        );
      },

      stopAll() {
        set(({ run }) => ({ run: run && { ...run, isStopRequested: true } }));
        abortController.abort();
        updateServerRuns((serverRun) =>
          serverRun.status === 'queued' ? { ...serverRun, status: 'stopped' } : serverRun,
        );
      },

      disconnectRunningServers() {
        const { run } = get();
        for (const { serverId } of run ? listByStatus(run, 'running') : [])
          void sessions.getState().disconnect(serverId);
      },

      dismissRun() {
        if (!isRunActive(get().run)) set({ run: null });
      },
    };
  });
}

function createQueuedRun({ serverId, serverName }: Pick<ServerRun, 'serverId' | 'serverName'>): ServerRun {
  return { serverId, serverName, status: 'queued' };
}

function listServerIds(serverRuns: ServerRun[]): string[] {
  return serverRuns.map(({ serverId }) => serverId);
}
