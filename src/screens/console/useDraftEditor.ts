import { useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/contexts/AppContext';
import type { CompletionInput } from '@/services/completion/Suggestion';

interface Selection {
  start: number;
  end: number;
}

/** A selection applies only to the text in which it was made: other screens and the history also set the draft. */
interface DraftSelection {
  draft: string;
  selection: Selection;
}

interface DraftEditor {
  draft: string;
  cursorIndex: number;
  /** Set only until the input has moved its cursor after an edit by the app. A controlled cursor disturbs typing. */
  requestedSelection: Selection | undefined;
  /** Replaces the selection and puts the cursor after `text`. */
  insertText: (text: string) => void;
  replaceDraft: (input: CompletionInput) => void;
  onChangeText: (text: string) => void;
  onSelectionChange: (selection: Selection) => void;
}

/** Connects a text input to a server's draft. */
export function useDraftEditor(serverId: string): DraftEditor {
  const { sessions } = useStores();
  const draft = useStore(sessions, (state) => state.drafts[serverId] ?? '');
  const [request, setRequest] = useState<DraftSelection | null>(null);
  const [renderedSelection, setRenderedSelection] = useState<DraftSelection | null>(null);
  // The input can report a change of text and of selection before the next render.
  const lastSelection = useRef<DraftSelection | null>(null);
  const getDraft = (): string => sessions.getState().drafts[serverId] ?? '';

  function recordSelection(draftSelection: DraftSelection): void {
    lastSelection.current = draftSelection;
    setRenderedSelection(draftSelection);
  }

  function replaceDraft({ text, cursorIndex }: CompletionInput): void {
    const draftSelection = { draft: text, selection: { start: cursorIndex, end: cursorIndex } };
    recordSelection(draftSelection);
    setRequest(draftSelection);
    sessions.getState().setDraft(serverId, text);
  }

  return {
    draft,
    cursorIndex: Math.min(resolveSelection(renderedSelection, draft).end, draft.length),
    requestedSelection: request?.draft === draft ? request.selection : undefined,
    replaceDraft,

    insertText(text) {
      const oldDraft = getDraft();
      const { start, end } = resolveSelection(lastSelection.current, oldDraft);
      replaceDraft({ text: oldDraft.slice(0, start) + text + oldDraft.slice(end), cursorIndex: start + text.length });
    },

    onChangeText(text) {
      // iOS reports the new selection before the new text.
      const { current } = lastSelection;
      if (current?.draft === getDraft()) recordSelection({ draft: text, selection: current.selection });
      setRequest(null);
      sessions.getState().setDraft(serverId, text);
    },

    onSelectionChange(selection) {
      recordSelection({ draft: getDraft(), selection });
      setRequest(null);
    },
  };
}

function resolveSelection(draftSelection: DraftSelection | null, draft: string): Selection {
  return draftSelection?.draft === draft ? draftSelection.selection : { start: draft.length, end: draft.length };
}
