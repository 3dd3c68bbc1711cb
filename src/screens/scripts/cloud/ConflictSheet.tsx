import type { ReactElement } from 'react';

import { OfflineBanner } from '@/components/OfflineBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Sheet } from '@/components/ui/Sheet';
import { useActionAfterClose } from '@/components/ui/useActionAfterClose';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getBaseName } from '@/services/cloud/cloudPaths';
import { CLOUD_PROVIDER_NAMES } from '@/services/cloud/CloudProvider';
import type { ScriptConflict } from '@/stores/scriptSync';

import { VersionDifferences } from './VersionDifferences';

export type ConflictChoice = 'keepMine' | 'keepRemote' | 'saveAsCopy';

interface ConflictSheetProps {
  isVisible: boolean;
  scriptConflict: ScriptConflict;
  /** Leaves both versions as they are. */
  onClose: () => void;
  /** Called once the sheet is hidden. */
  onChoose: (choice: ConflictChoice) => void;
}

export function ConflictSheet({ isVisible, scriptConflict, onClose, onChoose }: ConflictSheetProps): ReactElement {
  const { closeWithAction, onHidden } = useActionAfterClose(onClose);
  const isOnline = useIsOnline();
  const { title, explanation } = describeConflict(scriptConflict);
  const createHandler = (choice: ConflictChoice) => () => closeWithAction(() => onChoose(choice));

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      icon="file-compare"
      iconColor="warning"
      onClose={onClose}
      onHidden={onHidden}
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Keep mine" isDisabled={!isOnline} onPress={createHandler('keepMine')} />
          <Button variant="secondary" label="Keep remote" onPress={createHandler('keepRemote')} />
          {scriptConflict.conflict.remoteVersion.state !== 'deleted' && (
            <Button label="Save as copy" isDisabled={!isOnline} onPress={createHandler('saveAsCopy')} />
          )}
        </ButtonRow>
      }
    >
      {!isOnline && <OfflineBanner message="You can upload when you are back online." />}
      <AppText color="textSecondary">{explanation}</AppText>
      <VersionDifferences scriptConflict={scriptConflict} />
    </Sheet>
  );
}

function describeConflict({ job, conflict }: ScriptConflict): { title: string; explanation: string } {
  const providerName = CLOUD_PROVIDER_NAMES[job.account.provider];
  const fileName = getBaseName(conflict.request.path);
  const { state } = conflict.remoteVersion;
  if (state === 'deleted') {
    return {
      title: `${fileName} is no longer in ${providerName}`,
      explanation:
        'It was deleted, moved or renamed. Keep mine uploads it again. Keep remote leaves it that way, and the script stays on this phone only.',
    };
  }
  const isNameTaken = conflict.request.expectedRevision === null;
  const keepRemoteEffect = state === 'readable' ? 'replaces the script on this phone' : 'stops syncing this script';
  return {
    title: isNameTaken ? `${fileName} already exists in ${providerName}` : `${fileName} changed in ${providerName}`,
    explanation: `Keep mine replaces the cloud file. Keep remote ${keepRemoteEffect}. Save as copy keeps both.`,
  };
}
