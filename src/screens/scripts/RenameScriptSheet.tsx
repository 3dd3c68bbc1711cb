import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useStores } from '@/contexts/AppContext';
import { scriptNameSchema } from '@/services/scripts/scriptName';
import type { Script } from '@/services/storage/scriptSchema';
import { getUserMessage } from '@/utils/UserFacingError';

const renameFormSchema = z.object({ name: scriptNameSchema });

interface RenameScriptSheetProps {
  isVisible: boolean;
  script: Script;
  onClose: () => void;
}

export function RenameScriptSheet({ isVisible, script, onClose }: RenameScriptSheetProps): ReactElement {
  const { scripts, toast } = useStores();
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(renameFormSchema),
    values: { name: script.name },
  });

  const submitName = handleSubmit(async ({ name }) => {
    try {
      const renamedScript = await scripts.getState().renameScript(script.id, name);
      toast.getState().showToast(`Renamed to ${renamedScript.name}`);
      onClose();
    } catch (error) {
      setError('name', { message: getUserMessage(error, 'Could not rename the script. Try again.') });
    }
  });

  return (
    <Sheet
      isVisible={isVisible}
      title="Rename script"
      icon="rename-outline"
      onClose={onClose}
      onHidden={() => reset()}
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Cancel" onPress={onClose} />
          <Button label="Rename" isBusy={formState.isSubmitting} onPress={() => void submitName()} />
        </ButtonRow>
      }
    >
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            label="Name"
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => void submitName()}
            errorMessage={fieldState.error?.message}
            keyboardType="default"
            enterKeyHint="done"
            autoFocus
            selectTextOnFocus
          />
        )}
      />
    </Sheet>
  );
}
