import type { ReactElement } from 'react';

import { OfflineBanner } from '@/components/OfflineBanner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Sheet } from '@/components/ui/Sheet';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { CloudAccount } from '@/services/cloud/CloudAccountRepository';
import { CLOUD_PROVIDER_NAMES } from '@/services/cloud/CloudProvider';

type TaskStep =
  | { kind: 'signingIn' | 'transferring' | 'throttled' }
  | { kind: 'failed'; message: string; isExpired: boolean; onRetry: () => void };

export interface CloudTaskState {
  direction: 'upload' | 'download';
  account: CloudAccount;
  fileName: string;
  step: TaskStep;
}

interface CloudTaskSheetProps {
  isVisible: boolean;
  state: CloudTaskState;
  onCancel: () => void;
  onClose: () => void;
}

export function CloudTaskSheet({ isVisible, state, onCancel, onClose }: CloudTaskSheetProps): ReactElement {
  const { direction, account, fileName, step } = state;
  const isOnline = useIsOnline();
  const providerName = CLOUD_PROVIDER_NAMES[account.provider];
  const icon = direction === 'upload' ? 'cloud-upload-outline' : 'cloud-download-outline';

  if (step.kind !== 'failed') {
    const progressTitles = {
      signingIn: `Signing in to ${providerName}…`,
      transferring: direction === 'upload' ? `Uploading to ${providerName}…` : `Downloading from ${providerName}…`,
      throttled: `${providerName} is busy. Trying again shortly…`,
    };
    const footer = <Button variant="secondary" label="Cancel" onPress={onCancel} />;
    return (
      <Sheet isVisible={isVisible} title={fileName} icon={icon} onClose={onCancel} footer={footer}>
        <StatusBanner tone="busy" title={progressTitles[step.kind]} message={account.displayLabel} />
      </Sheet>
    );
  }

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label="Not now" onPress={onClose} />
      <Button label={step.isExpired ? 'Link again' : 'Try again'} isDisabled={!isOnline} onPress={step.onRetry} />
    </ButtonRow>
  );
  return (
    <Sheet isVisible={isVisible} title={fileName} icon={icon} onClose={onClose} footer={footer}>
      {!isOnline && <OfflineBanner message="You can try again when you are back online." />}
      {step.isExpired ? (
        <StatusBanner
          tone="warning"
          title={`${providerName} sign-in expired`}
          message={`Sign in as ${account.displayLabel} again, and the ${direction} carries on.`}
        />
      ) : (
        <StatusBanner tone="error" title={`Could not ${direction} the script`} message={step.message} />
      )}
    </Sheet>
  );
}
