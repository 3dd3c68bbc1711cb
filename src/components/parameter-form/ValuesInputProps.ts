import type { ParameterField } from './parameterFields';

export interface ValuesInputProps {
  field: ParameterField;
  values: string[];
  errorMessage?: string;
  onChange: (values: string[]) => void;
}
