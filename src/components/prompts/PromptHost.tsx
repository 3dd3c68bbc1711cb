import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/contexts/AppContext';
import type { QueuedPrompt } from '@/stores/promptsStore';

import { ChoicePromptSheet } from './ChoicePromptSheet';
import { FieldsPromptSheet } from './FieldsPromptSheet';
import { HostKeyPromptSheet } from './HostKeyPromptSheet';
import { SecretPromptSheet } from './SecretPromptSheet';

/** Shows the queued prompts one at a time. Each has its own sheet, so a double tap cannot answer the next one. */
export function PromptHost(): ReactElement {
  const { prompts } = useStores();
  const currentPrompt = useStore(prompts, (state) => state.queue[0]);
  // The answered prompt stays mounted while its sheet slides away.
  const [mountedPrompts, setMountedPrompts] = useState<QueuedPrompt[]>([]);
  if (currentPrompt && !mountedPrompts.includes(currentPrompt)) {
    setMountedPrompts([...mountedPrompts.slice(-1), currentPrompt]);
  }

  function renderSheet(queuedPrompt: QueuedPrompt): ReactElement {
    const { id, serverName, prompt } = queuedPrompt;
    const props = {
      serverName,
      isVisible: queuedPrompt === currentPrompt,
      onHidden: () => setMountedPrompts((mounted) => mounted.filter((other) => other !== queuedPrompt)),
    };
    const answerTo =
      <Answer,>(question: { respond(answer: Answer): void }) =>
      (answer: Answer) =>
        prompts.getState().answerPrompt(id, () => question.respond(answer));

    switch (prompt.kind) {
      case 'hostKey':
        return <HostKeyPromptSheet key={id} {...props} prompt={prompt} onAnswer={answerTo(prompt)} />;
      case 'fields':
        return <FieldsPromptSheet key={id} {...props} prompt={prompt} onAnswer={answerTo(prompt)} />;
      case 'choice':
        return <ChoicePromptSheet key={id} {...props} prompt={prompt} onAnswer={answerTo(prompt)} />;
      case 'secret':
        return <SecretPromptSheet key={id} {...props} prompt={prompt} onAnswer={answerTo(prompt)} />;
    }
  }

  return <>{mountedPrompts.map(renderSheet)}</>;
}
