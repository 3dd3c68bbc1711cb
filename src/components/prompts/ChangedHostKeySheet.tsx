import { format } from 'date-fns';
import type { ReactElement } from 'react';

import type { SessionFailure } from '@/services/remote/SessionFailure';
import type { TrustedHostKey } from '@/services/storage/serverSchema';

import { ConfirmSheet } from '../ui/ConfirmSheet';
import { FingerprintPanel } from './FingerprintPanel';

export type HostKeyChange = Extract<SessionFailure, { kind: 'hostKeyChanged' }>;

interface ChangedHostKeySheetProps {
  isVisible: boolean;
  serverName: string;
  change: HostKeyChange;
  onClose: () => void;
  /** Receives exactly the key that the sheet showed. */
  onReplace: (hostKey: TrustedHostKey) => void;
}

export function ChangedHostKeySheet(props: ChangedHostKeySheetProps): ReactElement {
  const { isVisible, serverName, change, onClose, onReplace } = props;
  const { trustedKey, offeredKey, jumpServer } = change;
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Replace the trusted key?"
      icon="shield-alert-outline"
      message={`${jumpServer?.name ?? serverName} offered a different key from the one you trusted. Replace it only after you have confirmed the new fingerprint on the server itself.`}
      confirmLabel="Replace key"
      cancelLabel="Keep old key"
      isDestructive
      onClose={onClose}
      onConfirm={() => onReplace({ ...offeredKey, trustedAt: new Date().toISOString() })}
    >
      <FingerprintPanel hostKey={trustedKey} label={`Trusted ${format(trustedKey.trustedAt, 'd MMM yyyy')}`} />
      <FingerprintPanel hostKey={offeredKey} label="Offered now" color="warning" />
    </ConfirmSheet>
  );
}
