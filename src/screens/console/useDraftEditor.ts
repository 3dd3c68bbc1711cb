import { useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/contexts/AppContext';

interface Selection {
  start: number;
  end: number;
}

interface DraftEditor {
  draft: string;
  /** Set only until the input has moved its cursor after `insertText`. A controlled cursor disturbs typing. */
  requestedSelection: Selection | undefined;
  /** Replaces the selection and puts the cursor after `text`. */
  insertText: (text: string) => void;
  onChangeText: (text: string) => void;
  onSelectionChange: (selection: Selection) => void;
}

/** Connects a text input to a server's draft. */
export function useDraftEditor(serverId: string): DraftEditor {
  const { sessions } = useStores();
  const draft = useStore(sessions, (state) => state.drafts[serverId] ?? '');
  const [request, setRequest] = useState<{ draft: string; selection: Selection } | null>(null);
  // A selection applies only to the text in which it was made: other screens and the history also set the draft.
  const lastSelection = useRef<{ draft: string; selection: Selection } | null>(null);
  const getDraft = (): string => sessions.getState().drafts[serverId] ?? '';

  return {
    draft,
    requestedSelection: request?.draft === draft ? request.selection : undefined,

    insertText(text) {
      const oldDraft = getDraft();
      const { start, end } =
        lastSelection.current?.draft === oldDraft
          ? lastSelection.current.selection
          : { start: oldDraft.length, end: oldDraft.length };
      const cursorIndex = start + text.length;
      lastSelection.current = {
        draft: oldDraft.slice(0, start) + text + oldDraft.slice(end),
        selection: { start: cursorIndex, end: cursorIndex },
      };
      setRequest(lastSelection.current);
      sessions.getState().setDraft(serverId, lastSelection.current.draft);
    },

    onChangeText(text) {
      // iOS reports the new selection before the new text.
      const { current } = lastSelection;
      if (current?.draft === getDraft()) lastSelection.current = { draft: text, selection: current.selection };
      setRequest(null);
      sessions.getState().setDraft(serverId, text);
    },

    onSelectionChange(selection) {
      lastSelection.current = { draft: getDraft(), selection };
      setRequest(null);
    },
  };
}
