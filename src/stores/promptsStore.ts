import { createStore, type StoreApi } from 'zustand';

import type { RemoteSession } from '@/services/remote/RemoteSession';
import type { SessionPrompt } from '@/services/remote/SessionPrompt';
import type { Server } from '@/services/storage/serverSchema';

export interface EnteredSecret {
  /** A password, or an unencrypted private key in OpenSSH format. */
  secret: string;
  shouldRemember: boolean;
  /** The user chose to use it for the run's other servers with the same username. */
  shouldShare?: boolean;
}

/** Asks for the password or the private key of a server that has none stored, or that refused it. */
export interface SecretPrompt {
  kind: 'secret';
  server: Server;
  wasRefused: boolean;
  /** Offers `shouldShare`. */
  canShare?: boolean;
  /** `false` when the caller stores nothing. */
  canRemember: boolean;
  respond(answer: EnteredSecret | null): void;
}

export interface QueuedPrompt {
  id: number;
  serverName: string;
  prompt: SessionPrompt | SecretPrompt;
}

interface PromptsState {
  /** PromptHost shows the first one. */
  queue: QueuedPrompt[];
  /** Queues the prompts of `session` until it withdraws them or ends. Call it before `connect`. */
  forwardPrompts: (session: RemoteSession, serverName: string) => void;
  /** Resolves to `null` when the user cancels or `signal` aborts. */
  requestSecret: (
    server: Server,
    options?: { wasRefused?: boolean; canShare?: boolean; canRemember?: boolean; signal?: AbortSignal },
  ) => Promise<EnteredSecret | null>;
  /** Removes the prompt, then calls `respond`. A second answer to the same prompt is ignored. */
  answerPrompt: (promptId: number, respond: () => void) => void;
}

export type PromptsStore = StoreApi<PromptsState>;

/** One queue for the whole app, so that several servers can ask at once and no sheet covers another. */
export function createPromptsStore(): PromptsStore {
  let nextId = 0;

  return createStore<PromptsState>()((set, get) => {
    function enqueuePrompt(serverName: string, prompt: QueuedPrompt['prompt']): number {
      const id = nextId++;
      set(({ queue }) => ({ queue: [...queue, { id, serverName, prompt }] }));
      return id;
    }

    /** Returns whether the prompt was still queued. */
    function removePrompt(promptId: number | null): boolean {
      const { queue } = get();
      if (!queue.some(({ id }) => id === promptId)) return false;
      set({ queue: queue.filter(({ id }) => id !== promptId) });
      return true;
    }

    return {
      queue: [],

      forwardPrompts(session, serverName) {
        let promptId: number | null = null;
        session.on('prompt', (prompt) => {
          removePrompt(promptId);
          if (prompt) promptId = enqueuePrompt(serverName, prompt);
        });
        // Parallel connections through one new jump host each ask about the same key.
        session.on('hostKeyTrusted', (serverId, { fingerprint }) => {
          for (const { id, prompt } of get().queue) {
            if (prompt.kind === 'hostKey' && prompt.jumpServer?.id === serverId && prompt.fingerprint === fingerprint) {
              get().answerPrompt(id, () => prompt.respond(true));
            }
          }
        });
        session.on('state', (state) => {
          if (state !== 'connecting' && state !== 'running') removePrompt(promptId);
        });
      },

      requestSecret(server, { wasRefused = false, canShare, canRemember = true, signal } = {}) {
        if (signal?.aborted) return Promise.resolve(null);
        return new Promise((resolve) => {
          const promptId = enqueuePrompt(server.name, {
            kind: 'secret',
            server,
            wasRefused,
            canShare,
            canRemember,
            respond: resolve,
          });
          signal?.addEventListener('abort', () => get().answerPrompt(promptId, () => resolve(null)));
        });
      },

      answerPrompt(promptId, respond) {
        if (removePrompt(promptId)) respond();
      },
    };
  });
}
