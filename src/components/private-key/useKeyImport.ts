import { useState } from 'react';

import { MAX_PRIVATE_KEY_BYTES } from '@/constants/limits';
import { useServices } from '@/contexts/AppContext';
import { generatePrivateKey, importPrivateKey, isPassphraseRequired } from '@/services/remote/ssh/privateKeys';
import { decodeText } from '@/utils/decodeText';
import { formatByteCount } from '@/utils/formatByteCount';
import { getUserMessage, UserFacingError } from '@/utils/UserFacingError';

export type KeyOrigin = 'imported' | 'generated';

interface KeyImport {
  step: { name: 'choose' | 'paste' } | { name: 'passphrase'; keyFileText: string };
  isBusy: boolean;
  errorMessage: string | undefined;
  showStep: (name: 'choose' | 'paste') => void;
  pickFile: () => void;
  /** Without `passphrase`, a protected key moves to the step `passphrase`. */
  importText: (keyFileText: string, passphrase?: string) => void;
  generateKey: () => void;
}

export function useKeyImport(onKey: (key: string, origin: KeyOrigin) => void): KeyImport {
  const { files } = useServices();
  const [step, setStep] = useState<KeyImport['step']>({ name: 'choose' });
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function runStep(action: () => Promise<void>): void {
    setErrorMessage(undefined);
    setIsBusy(true);
    action()
      .catch((error: unknown) => setErrorMessage(getUserMessage(error, 'The key could not be read. Choose it again.')))
      .finally(() => setIsBusy(false));
  }

  async function importText(keyFileText: string, passphrase?: string): Promise<void> {
    if (passphrase === undefined && isPassphraseRequired(keyFileText))
      return setStep({ name: 'passphrase', keyFileText });
    onKey(await importPrivateKey(keyFileText, passphrase), 'imported');
    setStep({ name: 'choose' });
  }

  async function pickFile(): Promise<void> {
    const [file] = await files.pickFiles({ allowMultiple: false });
    if (!file) return;
    if (file.byteCount > MAX_PRIVATE_KEY_BYTES) {
      throw new UserFacingError(
        `${file.name} is over ${formatByteCount(MAX_PRIVATE_KEY_BYTES)}, so it is not a private key. Choose a file such as id_ed25519.`,
      );
    }
    await importText(decodeText(await file.readBytes()).text);
  }

  return {
    step,
    isBusy,
    errorMessage,
    showStep: (name) => {
      setErrorMessage(undefined);
      setStep({ name });
    },
    pickFile: () => runStep(pickFile),
    importText: (keyFileText, passphrase) => runStep(() => importText(keyFileText, passphrase)),
    generateKey: () => runStep(async () => onKey(await generatePrivateKey(), 'generated')),
  };
}
