import type { ReactElement } from 'react';

import type { ChoicePrompt } from '@/services/remote/SessionPrompt';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/ListCard';
import { Sheet } from '../ui/Sheet';
import { TagChip } from '../ui/TagChip';
import type { PromptSheetProps } from './PromptSheetProps';
import { PromptSource } from './PromptSource';

export function ChoicePromptSheet(props: PromptSheetProps<ChoicePrompt>): ReactElement {
  const { prompt, serverName, isVisible, onAnswer, onHidden } = props;
  return (
    <Sheet
      isVisible={isVisible}
      title={prompt.caption || 'Choose an option'}
      icon="help-circle-outline"
      iconColor="warning"
      onClose={() => onAnswer(null)}
      onHidden={onHidden}
      footer={<Button variant="secondary" label="Cancel" onPress={() => onAnswer(null)} />}
    >
      <PromptSource serverName={serverName} />
      {prompt.message !== '' && <AppText color="textSecondary">{prompt.message}</AppText>}
      {prompt.choices.map(({ label, helpMessage }, index) => (
        <ListCard
          key={index}
          title={label}
          titleAccessory={index === prompt.defaultIndex && <TagChip label="Default" />}
          edgeColor={index === prompt.defaultIndex ? 'accent' : 'border'}
          onPress={() => onAnswer(index)}
        >
          {helpMessage !== '' && (
            <AppText variant="secondary" color="textSecondary">
              {helpMessage}
            </AppText>
          )}
        </ListCard>
      ))}
    </Sheet>
  );
}
