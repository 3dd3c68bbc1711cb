import { useMemo, useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Panel } from '@/components/ui/Panel';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useActionAfterClose } from '@/components/ui/useActionAfterClose';
import { fillMaskedValues, findMaskedValues } from '@/powershell/maskSecrets';

import { CommandText } from '../CommandText';

export interface MaskedCommandRequest {
  command: string;
  submitLabel: string;
  onFilled: (command: string) => void;
}

interface MaskedValuesSheetProps {
  isVisible: boolean;
  request: MaskedCommandRequest;
  onClose: () => void;
}

/** Asks for the values that the history replaced with a mask. */
export function MaskedValuesSheet({ isVisible, request, onClose }: MaskedValuesSheetProps): ReactElement {
  const { command, submitLabel, onFilled } = request;
  const maskedValues = useMemo(() => findMaskedValues(command), [command]);
  const [valuesByIndex, setValuesByIndex] = useState<Partial<Record<number, string>>>({});
  const { closeWithAction, onHidden } = useActionAfterClose(onClose);
  const values = maskedValues.map((_, index) => valuesByIndex[index] ?? '');
  const isComplete = !values.includes('');

  function submitValues(): void {
    if (isComplete) closeWithAction(() => onFilled(fillMaskedValues(command, values)));
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={maskedValues.length === 1 ? 'Enter the hidden value' : 'Enter the hidden values'}
      icon="eye-off-outline"
      onClose={onClose}
      onHidden={() => {
        setValuesByIndex({});
        onHidden();
      }}
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Cancel" onPress={onClose} />
          <Button label={submitLabel} isDisabled={!isComplete} onPress={submitValues} />
        </ButtonRow>
      }
    >
      <AppText color="textSecondary">Passwords and tokens are hidden in the history.</AppText>
      <Panel>
        <AppText variant="codeSmall">
          <CommandText command={command} isScript={false} />
        </AppText>
      </Panel>
      {maskedValues.map(({ start, label }, index) => (
        <TextField
          key={start}
          label={label}
          isSecret
          autoFocus={index === 0}
          value={values[index]}
          onChangeText={(text) => setValuesByIndex({ ...valuesByIndex, [index]: text })}
          onSubmitEditing={submitValues}
        />
      ))}
    </Sheet>
  );
}
