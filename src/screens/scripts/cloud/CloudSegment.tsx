import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement } from 'react';
import { BackHandler } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { MenuSheet } from '@/components/ui/MenuSheet';
import { TagChip } from '@/components/ui/TagChip';
import { useStores } from '@/contexts/AppContext';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import type { CloudFile } from '@/services/cloud/CloudStore';
import { MAX_SCRIPT_FILE_BYTES } from '@/services/scripts/scriptFile';
import { isRunnableScriptName } from '@/services/scripts/scriptName';
import type { Script } from '@/services/storage/scriptSchema';
import { hasChangesNotUploaded } from '@/stores/scriptsStore';

import { CloudBrowser } from './CloudBrowser';
import { CloudFileCard } from './CloudFileCard';
import type { FileContext } from './DirectoryView';
import { useCloudFileActions, type ListedFile } from './useCloudFileActions';
import { useCloudLocation } from './useCloudLocation';

/** The Cloud segment of the Scripts tab. */
export function CloudSegment({ onOpenScript }: { onOpenScript: (script: Script) => void }): ReactElement {
  const scriptsStore = useStores().scripts;
  const scripts = useStore(scriptsStore, (state) => state.scripts);
  const location = useCloudLocation();
  const actions = useCloudFileActions(onOpenScript);
  const menuSheet = useSheetTarget<ListedFile>();
  const { openParent } = location;
  const accountId = location.account?.id;

  const scriptsByRemotePath = useMemo(
    () =>
      new Map(
        scripts
          .filter(({ cloudLink }) => cloudLink?.accountId === accountId)
          .map((script) => [script.cloudLink?.remotePath.toLowerCase(), script]),
      ),
    [scripts, accountId],
  );

  const linkedRevisions = useStore(
    scriptsStore,
    useShallow((state) => state.scripts.flatMap(({ cloudLink }) => cloudLink?.remoteRevision ?? [])),
  );

  useFocusEffect(
    useCallback(() => {
      if (!openParent) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        openParent();
        return true;
      });
      return () => subscription.remove();
    }, [openParent]),
  );

  function renderFile(file: CloudFile, { account, isAvailable, knownRevisions = [] }: FileContext): ReactElement {
    const linkedScript = scriptsByRemotePath.get(file.path.toLowerCase());
    const linkedRevision = linkedScript?.cloudLink?.remoteRevision ?? file.revision;
    // A listing that predates the linked revision, as just after an upload, shows an older file, not a newer one.
    const isChangedInCloud = linkedRevision !== file.revision && knownRevisions.includes(linkedRevision);
    const listedFile = { file, account, linkedScript, isChangedInCloud };
    const canRun = isAvailable && isRunnableScriptName(file.name) && file.byteCount <= MAX_SCRIPT_FILE_BYTES;
    return (
      <CloudFileCard
        file={file}
        chip={renderFileChip(listedFile)}
        onPress={isAvailable ? () => menuSheet.open(listedFile) : undefined}
        onRun={canRun ? () => actions.runFile(listedFile) : undefined}
      />
    );
  }

  return (
    <>
      <CloudBrowser location={location} renderFile={renderFile} linkedRevisions={linkedRevisions} />
      {menuSheet.target && (
        <MenuSheet
          isVisible={menuSheet.isVisible}
          title={menuSheet.target.file.name}
          items={actions.createMenuItems(menuSheet.target)}
          onClose={menuSheet.close}
        />
      )}
      {actions.sheets}
    </>
  );
}

function renderFileChip({ file, linkedScript, isChangedInCloud }: ListedFile): ReactElement | null {
  if (file.byteCount > MAX_SCRIPT_FILE_BYTES) return <TagChip label="Too large" color="textSecondary" />;
  if (!linkedScript) return null;
  if (isChangedInCloud) return <TagChip label="Changed in cloud" color="warning" />;
  if (hasChangesNotUploaded(linkedScript)) return <TagChip label="Not uploaded" color="warning" />;
  return <TagChip label="On this phone" color="success" />;
}
