import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { StateDot } from '@/components/ui/StateDot';

import type { EditorStore } from './editorStore';

/** Subscribes by itself, so that the first keystroke does not render the whole screen. */
export function SaveStatus({ editor }: { editor: EditorStore }): ReactElement {
  const isModified = useStore(editor, (state) => state.isModified);
  return (
    <>
      {isModified && <StateDot color="warning" />}
      <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
        {isModified ? 'Unsaved changes' : 'Saved'}
      </AppText>
    </>
  );
}
