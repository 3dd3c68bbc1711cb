import { createStore, type StoreApi } from 'zustand';

import { MAX_SCRIPT_BYTES } from '@/constants/limits';
import { describeFailure } from '@/services/remote/describeFailure';
import type {
  CommandResult,
  JumpHost,
  RemoteSession,
  ScriptRun,
  SessionQueries,
} from '@/services/remote/RemoteSession';
import type { Server } from '@/services/storage/serverSchema';
import { formatByteCount } from '@/utils/formatByteCount';
import { getUtf8ByteLength } from '@/utils/getUtf8ByteLength';

import { describeScriptRun } from './describeScriptRun';
import { SessionController, type SessionControllerOptions } from './SessionController';
import { EMPTY_OUTPUT, type CommandBlock, type SessionOutput } from './SessionOutput';
import { IDLE_SESSION, isSessionOpen, type Session } from './sessionReducer';
import type { SignInBatch } from './SignInBatch';
import { SignInResolver } from './SignInResolver';

export type RunOutcome =
  | { kind: 'finished'; blockId: number; result: CommandResult }
  /** Nothing was sent. `message` is written for the user. */
  | { kind: 'notRun'; reason: 'notConnected' | 'busy' | 'tooLarge'; message: string };

/** The records are keyed by server id. No action rejects, except `resolveJumpHosts`. */
export interface SessionsState {
  sessions: Partial<Record<string, Session>>;
  outputs: Partial<Record<string, SessionOutput>>;
  /** The Console's unsent input. It stays in memory, because it may hold a secret. */
  drafts: Partial<Record<string, string>>;
  /** Resolves to the session after the attempt. An open or pending connection is reused. */
  connect: (serverId: string, batch?: SignInBatch) => Promise<Session>;
  /** Pass one batch to every `connect` of a run on many servers. */
  createSignInBatch: () => SignInBatch;
  /** Connects first when needed, and runs once. */
  run: (serverId: string, command: string) => Promise<RunOutcome>;
  /** `scriptId` is `undefined` for text that is not a whole saved script, such as a selection or a cloud file. */
  runScript: (serverId: string, scriptId: string | undefined, script: ScriptRun) => Promise<RunOutcome>;
  interrupt: (serverId: string) => void;
  /** Also cancels a pending connection. The output and the draft stay. */
  disconnect: (serverId: string) => Promise<void>;
  /** Probes every open connection, which the system may have ended while the app was in the background. */
  checkConnections: () => void;
  clearOutput: (serverId: string) => void;
  setDraft: (serverId: string, text: string) => void;
  /** Adds `text` after the draft: as the next stage after a `|`, otherwise on a new line. */
  insertDraft: (serverId: string, text: string) => void;
  getQueries: (serverId: string) => SessionQueries | null;
  /** For a connection outside this store, such as a test of an unsaved server. Rejects with a SessionError. */
  resolveJumpHosts: (server: Server, signal?: AbortSignal) => Promise<JumpHost[]>;
}

export type SessionsStore = StoreApi<SessionsState>;

type SessionsDependencies = Omit<SessionControllerOptions, 'signIns' | 'onSessionChange' | 'onOutputChange'>;

/** An open connection no longer belongs to a saved server once one of these has been edited. */
const ENDPOINT_FIELDS = [
  'protocol',
  'host',
  'port',
  'username',
  'jumpServerId',
  'computerName',
  'gatewayPath',
  'configurationName',
] as const;

export function selectSession(state: SessionsState, serverId: string): Session {
  return state.sessions[serverId] ?? IDLE_SESSION;
}

export function selectOutput(state: SessionsState, serverId: string): SessionOutput {
  return state.outputs[serverId] ?? EMPTY_OUTPUT;
}

/** Follows the servers store: deleting a server ends its session and discards its output and draft. */
export function createSessionsStore(dependencies: SessionsDependencies): SessionsStore {
  const { servers, prompts } = dependencies;
  const signIns = new SignInResolver(servers, prompts);
  const controllers = new Map<string, SessionController>();

  return createStore<SessionsState>()((set, get) => {
    function getController(serverId: string): SessionController {
      const controller =
        controllers.get(serverId) ??
        new SessionController({
          ...dependencies,
          signIns,
          onSessionChange(session) {
            if (controllers.has(serverId)) set({ sessions: { ...get().sessions, [serverId]: session } });
          },
          onOutputChange(output) {
            if (controllers.has(serverId)) set({ outputs: { ...get().outputs, [serverId]: output } });
          },
        });
      controllers.set(serverId, controller);
      return controller;
    }

    function forgetServer(serverId: string): void {
      void controllers.get(serverId)?.disconnect();
      controllers.delete(serverId);
      set(({ sessions, outputs, drafts }) => ({
        sessions: omitKey(sessions, serverId),
        outputs: omitKey(outputs, serverId),
        drafts: omitKey(drafts, serverId),
      }));
    }

    async function connectAndRun(
      serverId: string,
      source: string,
      request: Pick<CommandBlock, 'command' | 'script'>,
      execute: (remote: RemoteSession) => Promise<CommandResult>,
    ): Promise<RunOutcome> {
      if (getUtf8ByteLength(source) > MAX_SCRIPT_BYTES) {
        const message = `This is too long to send. The limit is ${formatByteCount(MAX_SCRIPT_BYTES)}.`;
        return { kind: 'notRun', reason: 'tooLarge', message };
      }
      const { state, failure } = await get().connect(serverId);
      const controller = controllers.get(serverId);
      if (!controller || !isSessionOpen(state) || !isSessionOpen(selectSession(get(), serverId).state)) {
        const message = describeFailure(failure ?? { kind: 'cancelled' }).title;
        return { kind: 'notRun', reason: 'notConnected', message };
      }
      if (!controller.canRun) {
        return { kind: 'notRun', reason: 'busy', message: 'Another command is still running. Wait for it or stop it.' };
      }
      return { kind: 'finished', ...(await controller.runBlock(serverId, request, execute)) };
    }

    servers.subscribe((state, previousState) => {
      const currentServers = new Map(state.servers.map((server) => [server.id, server]));
      for (const previous of previousState.servers) {
        const current = currentServers.get(previous.id);
        if (!current) forgetServer(previous.id);
        else if (ENDPOINT_FIELDS.some((field) => current[field] !== previous[field])) void get().disconnect(current.id);
      }
    });

    return {
      sessions: {},
      outputs: {},
      drafts: {},

      createSignInBatch: () => signIns.createBatch(),

      connect(serverId, batch) {
        const server = servers.getState().getServer(serverId);
        return server ? getController(serverId).connect(server, batch) : Promise.resolve(IDLE_SESSION);
      },

      run: (serverId, command) => connectAndRun(serverId, command, { command }, (remote) => remote.run(command)),

      runScript: (serverId, scriptId, script) =>
        connectAndRun(serverId, script.body, describeScriptRun(scriptId, script), (remote) => remote.runScript(script)),

      interrupt: (serverId) => controllers.get(serverId)?.interrupt(),
      disconnect: async (serverId) => controllers.get(serverId)?.disconnect(),
      checkConnections: () => controllers.forEach((controller) => controller.checkConnection()),
      clearOutput: (serverId) => controllers.get(serverId)?.clearOutput(),
      setDraft: (serverId, text) => set(({ drafts }) => ({ drafts: { ...drafts, [serverId]: text } })),

      insertDraft(serverId, text) {
        const draft = (get().drafts[serverId] ?? '').trimEnd();
        const separator = /[|;={(]$/.test(draft) ? ' ' : '\n';
        get().setDraft(serverId, draft === '' ? text : draft + separator + text);
      },

      getQueries: (serverId) => controllers.get(serverId)?.queries ?? null,
      resolveJumpHosts: (server, signal) => signIns.resolveJumpHosts(server, signal),
    };
  });
}

function omitKey<Value>(record: Partial<Record<string, Value>>, omittedKey: string): Partial<Record<string, Value>> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== omittedKey));
}
