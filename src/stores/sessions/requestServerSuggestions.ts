import { COMPLETION_DEBOUNCE_MS, COMPLETION_TIMEOUT_MS } from '@/constants/limits';
import { queryServerSuggestions } from '@/services/completion/queryServerSuggestions';
import type { CompletionInput, Suggestion } from '@/services/completion/Suggestion';

import { selectSession, type SessionsStore } from './sessionsStore';

/**
 * Asks an idle session after a pause in typing. Resolves to `null` when there is no answer: the session cannot be asked,
 * the query failed or timed out, `signal` aborted, or a command started.
 */
export async function requestServerSuggestions(
  sessions: SessionsStore,
  serverId: string,
  input: CompletionInput,
  signal: AbortSignal,
): Promise<Suggestion[] | null> {
  const isIdle = (): boolean => selectSession(sessions.getState(), serverId).state === 'connected';
  const queries = sessions.getState().getQueries(serverId);
  if (!queries || !isIdle() || signal.aborted) return null;

  const controller = new AbortController();
  const abort = (): void => controller.abort();
  signal.addEventListener('abort', abort);
  // The store publishes `running` before it submits the command, so the stop signal goes out first.
  const unsubscribe = sessions.subscribe(() => isIdle() || abort());
  const timer = setTimeout(abort, COMPLETION_TIMEOUT_MS);
  try {
    await new Promise((resolve) => setTimeout(resolve, COMPLETION_DEBOUNCE_MS));
    if (controller.signal.aborted) return null;
    const suggestions = await queryServerSuggestions(queries, input, controller.signal);
    return controller.signal.aborted ? null : suggestions;
  } catch {
    // The local suggestions remain, and an error for each keystroke would only disturb the user.
    return null;
  } finally {
    clearTimeout(timer);
    unsubscribe();
    signal.removeEventListener('abort', abort);
  }
}
