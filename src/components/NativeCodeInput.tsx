import type { ReactElement } from 'react';

import type { CodeInputProps } from '@/services/CodeInput';

import { HighlightedCode } from './HighlightedCode';
import { TextSpan } from './ui/AppText';
import { AppTextInput } from './ui/AppTextInput';

/** A phone's TextInput takes styled text as its children. Android refuses a `value` beside them. */
export function NativeCodeInput({ value, ...props }: CodeInputProps): ReactElement {
  return (
    <AppTextInput {...props}>
      <TextSpan>
        <HighlightedCode source={value} />
      </TextSpan>
    </AppTextInput>
  );
}
