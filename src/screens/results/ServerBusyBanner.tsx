import type { ReactElement } from 'react';

import { StatusBanner } from '@/components/ui/StatusBanner';

/** A query waits behind the running command. */
export function ServerBusyBanner({ onOpenConsole }: { onOpenConsole?: () => void }): ReactElement {
  return (
    <StatusBanner
      tone="busy"
      title="The server is busy with a command"
      message="This loads when the command ends."
      actions={onOpenConsole && [{ label: 'Open Console', onPress: onOpenConsole }]}
    />
  );
}
