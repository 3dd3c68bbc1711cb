import { isMultibyteEncoding } from '@/services/scripts/multibyteEncodings';
import { getUtf8ByteLength } from '@/utils/getUtf8ByteLength';

import type { FileFormat } from './editorBridge';

/** Returns the number of bytes that LF `text` takes in a file of the given format. */
export function measureEditorText(text: string, { encodingName, lineEndingLength }: FileFormat): number {
  const carriageReturnCount = (text.split('\n').length - 1) * (lineEndingLength - 1);
  if (encodingName === 'utf-8') return getUtf8ByteLength(text) + carriageReturnCount;
  if (isMultibyteEncoding(encodingName)) {
    // An upper bound: half-width katakana take one byte.
    return text.length + text.replace(/[\0-\x7f]+/g, '').length + carriageReturnCount;
  }
  return (text.length + carriageReturnCount) * (encodingName.startsWith('utf-16') ? 2 : 1);
}
