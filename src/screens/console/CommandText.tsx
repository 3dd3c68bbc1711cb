import { memo, type ReactElement } from 'react';

import { HighlightedCode } from '@/components/HighlightedCode';
import { TextSpan } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { maskSecrets } from '@/powershell/maskSecrets';

const MAX_PREVIEW_LENGTH = 600;
const MAX_PREVIEW_LINES = 8;

interface CommandTextProps {
  command: string;
  /** `command` is then a script's name and arguments. */
  isScript: boolean;
}

/** The masked start of a command, as spans for a monospaced AppText. */
export const CommandText = memo(function CommandText({ command, isScript }: CommandTextProps): ReactElement {
  const preview = command.slice(0, MAX_PREVIEW_LENGTH).split('\n', MAX_PREVIEW_LINES).join('\n');
  const ellipsis = preview.length < command.length ? ' …' : '';
  if (isScript) {
    return (
      <TextSpan>
        <Icon name="code-braces-box" size={13} color="accent" /> {preview + ellipsis}
      </TextSpan>
    );
  }
  return <HighlightedCode source={maskSecrets(preview) + ellipsis} />;
});
