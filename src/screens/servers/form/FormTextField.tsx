import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { ServerFormValues } from '@/services/servers/serverFormSchema';

interface FormTextFieldProps extends TextFieldProps {
  control: Control<ServerFormValues>;
  name: FieldPathByValue<ServerFormValues, string>;
}

export function FormTextField({ control, name, ...props }: FormTextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField {...props} ref={ref} value={value} onChangeText={onChange} errorMessage={fieldState.error?.message} />
  );
}
