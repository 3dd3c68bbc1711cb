import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useStores } from '@/contexts/AppContext';
import type { RootScreenProps } from '@/navigation/routes';

import { DraftOffer } from './DraftOffer';
import { createEditorStore } from './editorStore';
import { EditorWorkspace } from './EditorWorkspace';

export function ScriptEditorScreen({ navigation, route }: RootScreenProps<'ScriptEditor'>): ReactElement {
  const { scriptId } = route.params;
  const { scripts } = useStores();
  const [editor] = useState(() => createEditorStore(scripts, scriptId));
  const phase = useStore(editor, (state) => state.phase);
  const script = useStore(scripts, (state) => state.scripts.find(({ id }) => id === scriptId));
  const { loadScript, syncWithStoredScript, answerDraftOffer } = editor.getState();
  const isDeleted = phase.name === 'editing' && !script;

  useEffect(() => void loadScript(), [loadScript]);

  useEffect(() => void syncWithStoredScript(), [script?.contentVersion, syncWithStoredScript]);

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  if (phase.name === 'editing' && script) return <EditorWorkspace editor={editor} script={script} />;

  const header = <ScreenHeader title={script?.name ?? 'Script'} preservesCase onBack={() => navigation.goBack()} />;
  if (phase.name === 'draftOffered') {
    return <DraftOffer header={header} draft={phase.draft} onAnswer={answerDraftOffer} />;
  }
  return (
    <Screen header={header}>
      {phase.name === 'failed' ? (
        <EmptyState icon="file-alert-outline" color="error" title="Could not open the script" message={phase.message}>
          <Button label="Try again" onPress={() => void loadScript()} />
        </EmptyState>
      ) : (
        <ScrollContent>
          <LoadingPlaceholder rowCount={2} />
        </ScrollContent>
      )}
    </Screen>
  );
}
