import { useRef, useState, type ReactElement } from 'react';

import type { FieldsPrompt } from '@/services/remote/SessionPrompt';

import { AppText } from '../ui/AppText';
import type { TextInputHandle } from '../ui/AppTextInput';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import type { PromptSheetProps } from './PromptSheetProps';
import { PromptSource } from './PromptSource';

export function FieldsPromptSheet(props: PromptSheetProps<FieldsPrompt>): ReactElement {
  const { prompt, serverName, isVisible, onAnswer, onHidden } = props;
  const [values, setValues] = useState(() => prompt.fields.map((field) => field.initialValue ?? ''));
  const inputs = useRef<(TextInputHandle | null)[]>([]);

  return (
    <Sheet
      isVisible={isVisible}
      title={prompt.caption || 'Input needed'}
      icon={prompt.fields.some((field) => field.isSecret) ? 'lock-outline' : 'form-textbox'}
      onClose={() => onAnswer(null)}
      onHidden={onHidden}
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Cancel" onPress={() => onAnswer(null)} />
          <Button label="Continue" onPress={() => onAnswer(values)} />
        </ButtonRow>
      }
    >
      <PromptSource serverName={serverName} />
      {prompt.message !== '' && <AppText color="textSecondary">{prompt.message}</AppText>}
      {prompt.fields.map(({ label, isSecret, isList, helpMessage }, index) => {
        const isLast = index === prompt.fields.length - 1;
        // A multi-line input cannot be masked.
        const isMultiline = isList && !isSecret;
        return (
          <TextField
            key={index}
            ref={(input) => void (inputs.current[index] = input)}
            label={label || 'Answer'}
            isSecret={isSecret}
            hint={helpMessage || (isMultiline ? 'One value on each line' : undefined)}
            multiline={isMultiline}
            autoFocus={index === 0}
            keyboardType="default"
            enterKeyHint={isMultiline ? 'enter' : isLast ? 'send' : 'next'}
            value={values[index]}
            onChangeText={(text) => setValues(values.map((value, valueIndex) => (valueIndex === index ? text : value)))}
            onSubmitEditing={() => {
              if (isMultiline) return;
              if (isLast) onAnswer(values);
              else inputs.current[index + 1]?.focus();
            }}
          />
        );
      })}
    </Sheet>
  );
}
