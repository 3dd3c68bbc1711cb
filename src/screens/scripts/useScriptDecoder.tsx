import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import { type ReactElement, useState } from 'react';

import { useActionAfterClose } from '@/components/ui/useActionAfterClose';
import { decodeScriptFile, type ScriptContent } from '@/services/scripts/scriptFile';
import { TextEncodingError } from '@/utils/decodeText';

import { EncodingSheet, type UndecodedFile } from './EncodingSheet';

interface ScriptDecoder {
  /** Asks for the encoding of a file that is not UTF-8 and has no byte order mark. `null` means that it was skipped. */
  decodeScript: (fileName: string, bytes: Uint8Array) => Promise<ScriptContent | null>;
  sheet: ReactElement | null;
}

interface EncodingRequest extends UndecodedFile {
  resolve: (content: ScriptContent | null) => void;
}

export function useScriptDecoder(): ScriptDecoder {
  const [request, setRequest] = useState<EncodingRequest | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const { closeWithAction, onHidden } = useActionAfterClose(() => setIsVisible(false));

  async function decodeScript(name: string, bytes: Uint8Array): Promise<ScriptContent | null> {
    try {
      return decodeScriptFile(bytes);
    } catch (error) {
      if (!(error instanceof TextEncodingError) || getBOMEncoding(bytes) !== null) throw error;
      return new Promise((resolve) => {
        setRequest({ name, bytes, errorMessage: error.message, resolve });
        setIsVisible(true);
      });
    }
  }

  const sheet = request && (
    <EncodingSheet
      isVisible={isVisible}
      file={request}
      onAnswer={(content) => closeWithAction(() => request.resolve(content))}
      onHidden={onHidden}
    />
  );
  return { decodeScript, sheet };
}
