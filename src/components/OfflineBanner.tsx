import type { ReactElement } from 'react';

import { describeFailure } from '@/services/remote/describeFailure';

import { StatusBanner } from './ui/StatusBanner';

/** `message` says what still works, or what is waiting for the network. */
export function OfflineBanner({ message }: { message?: string }): ReactElement {
  const { title } = describeFailure({ kind: 'offline' });
  return <StatusBanner tone="warning" icon="wifi-off" title={title} message={message} />;
}
