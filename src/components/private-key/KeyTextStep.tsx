import { useState, type ReactElement } from 'react';

import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { TextField, type TextFieldProps } from '../ui/TextField';

interface KeyTextStepProps extends TextFieldProps {
  submitLabel: string;
  isBusy: boolean;
  onSubmit: (text: string) => void;
  onCancel: () => void;
}

/** One field of the key import, with its buttons. The text stays in the field after an error. */
export function KeyTextStep({
  submitLabel,
  isBusy,
  onSubmit,
  onCancel,
  ...fieldProps
}: KeyTextStepProps): ReactElement {
  const [text, setText] = useState('');
  return (
    <>
      <TextField {...fieldProps} autoFocus value={text} onChangeText={setText} />
      <ButtonRow>
        <Button variant="secondary" label="Back" isDisabled={isBusy} onPress={onCancel} />
        <Button label={submitLabel} isBusy={isBusy} isDisabled={text === ''} onPress={() => onSubmit(text)} />
      </ButtonRow>
    </>
  );
}
