import { useEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/contexts/AppContext';
import { findCompletionContext } from '@/services/completion/findCompletionContext';
import { listLocalSuggestions } from '@/services/completion/listLocalSuggestions';
import {
  mergeSuggestions,
  narrowSuggestions,
  type CompletionInput,
  type Suggestion,
} from '@/services/completion/Suggestion';
import { requestServerSuggestions } from '@/stores/sessions/requestServerSuggestions';
import { selectSession } from '@/stores/sessions/sessionsStore';

import { useLocalSources } from './useLocalSources';

interface Suggestions {
  /** Always valid for the current text. */
  suggestions: Suggestion[];
  /** Waits for the server if there is no suggestion yet. Resolves to `undefined` if the input changes first. */
  getFirstSuggestion: () => Promise<Suggestion | undefined>;
}

export function useSuggestions(serverId: string, text: string, cursorIndex: number): Suggestions {
  const { sessions } = useStores();
  const isIdle = useStore(sessions, (state) => selectSession(state, serverId).state === 'connected');
  const input = useMemo(() => ({ text, cursorIndex }), [text, cursorIndex]);
  const context = useMemo(() => findCompletionContext(input), [input]);
  const sources = useLocalSources(serverId, context?.commandName);
  const [reply, setReply] = useState<{ input: CompletionInput; suggestions: Suggestion[] } | null>(null);
  const pendingReply = useRef<Promise<Suggestion[] | null>>(null);

  useEffect(() => {
    if (!isIdle || input.text.trim() === '') return;
    const controller = new AbortController();
    pendingReply.current = requestServerSuggestions(sessions, serverId, input, controller.signal);
    void pendingReply.current.then((suggestions) => suggestions && setReply({ input, suggestions }));
    return () => {
      controller.abort();
      pendingReply.current = null;
    };
  }, [input, isIdle, serverId, sessions]);

  const suggestions = useMemo(() => {
    const serverSuggestions = reply && isIdle ? narrowSuggestions(reply.suggestions, reply.input, input) : [];
    return mergeSuggestions(listLocalSuggestions(input, context, sources), serverSuggestions);
  }, [input, context, sources, reply, isIdle]);

  return { suggestions, getFirstSuggestion: async () => suggestions[0] ?? (await pendingReply.current)?.[0] };
}
