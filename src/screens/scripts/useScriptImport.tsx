import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { useServices, useStores } from '@/contexts/AppContext';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import type { ReadableFile } from '@/services/FileService';
import { MAX_SCRIPT_FILE_BYTES, ScriptTooLargeError } from '@/services/scripts/scriptFile';
import { hasScriptExtension } from '@/services/scripts/scriptName';
import type { Script } from '@/services/storage/scriptSchema';
import { formatCount } from '@/utils/formatCount';
import { getUserMessage, UserFacingError } from '@/utils/UserFacingError';

import { useScriptDecoder } from './useScriptDecoder';

interface ImportFailure {
  fileName: string;
  message: string;
}

/** Imports the files that the user picks. One that fails is reported, and does not stop the others. */
export function useScriptImport(): { importFiles: () => void; sheets: ReactElement } {
  const { files } = useServices();
  const { scripts, toast } = useStores();
  const decoder = useScriptDecoder();
  const failureSheet = useSheetTarget<ImportFailure[]>();

  async function importFile(file: ReadableFile): Promise<Script | null> {
    if (!hasScriptExtension(file.name)) throw new UserFacingError('Only .ps1, .psm1 and .psd1 files can be imported.');
    if (file.byteCount > MAX_SCRIPT_FILE_BYTES) throw new ScriptTooLargeError();
    const content = await decoder.decodeScript(file.name, await file.readBytes());
    return content && scripts.getState().createScript({ name: file.name, ...content });
  }

  async function importPickedFiles(): Promise<void> {
    const importedNames: string[] = [];
    const failures: ImportFailure[] = [];
    for (const file of await files.pickFiles({ allowMultiple: true })) {
      try {
        const script = await importFile(file);
        if (script) importedNames.push(script.name);
      } catch (error) {
        failures.push({ fileName: file.name, message: getUserMessage(error, 'The file could not be read.') });
      }
    }
    if (importedNames.length > 0) {
      const subject = importedNames.length === 1 ? importedNames[0] : formatCount(importedNames.length, 'script');
      toast.getState().showToast(`Imported ${subject}`);
    }
    if (failures.length > 0) failureSheet.open(failures);
  }

  function importFiles(): void {
    importPickedFiles().catch((error: unknown) => toast.getState().showError(error, 'Could not open the files.'));
  }

  const sheets = (
    <>
      {decoder.sheet}
      {failureSheet.target && (
        <Sheet
          isVisible={failureSheet.isVisible}
          title={`${formatCount(failureSheet.target.length, 'file')} not imported`}
          icon="file-alert-outline"
          iconColor="error"
          onClose={failureSheet.close}
          footer={<Button label="Done" onPress={failureSheet.close} />}
        >
          {failureSheet.target.map(({ fileName, message }, index) => (
            <StatusBanner key={index} tone="error" title={fileName} message={message} />
          ))}
        </Sheet>
      )}
    </>
  );
  return { importFiles, sheets };
}
