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

/** Returns the masked start of `command`, which is all that the Console shows of it. */
export function formatCommandPreview(command: string): string {
  const start = command.slice(0, MAX_PREVIEW_LENGTH).split('\n', MAX_PREVIEW_LINES).join('\n');
  return maskSecrets(start) + (start.length < command.length ? ' …' : '');
}

/** The preview of a command, as spans for a monospaced AppText. */
export const CommandText = memo(function CommandText({ command, isScript }: CommandTextProps): ReactElement {
  const preview = formatCommandPreview(command);
  if (isScript) {
    return (
      <TextSpan>
        <Icon name="code-braces-box" size={13} color="accent" /> {preview}
      </TextSpan>
    );
  }
  return <HighlightedCode source={preview} />;
});
