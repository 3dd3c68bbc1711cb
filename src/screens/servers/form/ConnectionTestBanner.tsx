import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { describeFailure } from '@/services/remote/describeFailure';

import type { ConnectionTestState } from './useConnectionTest';

interface ConnectionTestBannerProps {
  state: NonNullable<ConnectionTestState>;
  onCancel: () => void;
}

export function ConnectionTestBanner({ state, onCancel }: ConnectionTestBannerProps): ReactElement {
  if (state === 'running')
    return <StatusBanner tone="busy" title="Connecting…" actions={[{ label: 'Cancel', onPress: onCancel }]} />;
  if (state.isSuccess) return <StatusBanner tone="success" title={state.title} message={state.message} />;

  const { failure } = state;
  return (
    <StatusBanner tone="error" {...describeFailure(failure)}>
      {failure.kind === 'hostKeyChanged' && (
        <>
          <AppText variant="caption">Trusted: {failure.trustedKey.fingerprint}</AppText>
          <AppText variant="caption">Offered: {failure.offeredKey.fingerprint}</AppText>
          <AppText variant="secondary" color="textSecondary">
            To replace the trusted key, open this server’s Console.
          </AppText>
        </>
      )}
    </StatusBanner>
  );
}
