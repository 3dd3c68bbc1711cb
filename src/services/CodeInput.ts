import type { ComponentType, Ref } from 'react';
// eslint-disable-next-line no-restricted-imports -- Only the type of the ref, and this layer is below the design kit.
import type { TextInput, TextInputProps } from 'react-native';

export interface CodeInputProps extends Omit<TextInputProps, 'children'> {
  ref?: Ref<TextInput>;
  value: string;
}

/** A text input that colours its value as PowerShell. */
export type CodeInput = ComponentType<CodeInputProps>;
