import fc from 'fast-check';

import { normalizeLineEndings, restoreLineEndings } from '@/services/scripts/lineEndings';
import { decodeScriptFile, encodeScriptFile, type ScriptContent } from '@/services/scripts/scriptFile';
import { type EncodingName, encodingNameSchema } from '@/services/storage/scriptSchema';
import { TextEncodingError } from '@/utils/decodeText';
import { FUZZ_PARAMETERS, FUZZ_TIMEOUT_MS } from '@test/support/fuzzParameters';

const FRAGMENTS = [
  [0xef, 0xbb, 0xbf],
  [0xff, 0xfe],
  [0xfe, 0xff],
  [0x0d, 0x0a],
  [0x0d],
  [0x0a],
  [0x0a, 0x00],
  [0xc3, 0xb6],
];

const fileArbitrary = fc
  .array(fc.oneof(fc.constantFrom(...FRAGMENTS), fc.array(fc.nat(255), { maxLength: 2 })))
  .map((fragments) => Uint8Array.from(fragments.flat()));

function decodeOrRefuse(bytes: Uint8Array, encodingName: EncodingName): ScriptContent | null {
  try {
    return decodeScriptFile(bytes, encodingName);
  } catch (error) {
    if (error instanceof TextEncodingError) return null;
    throw error;
  }
}

it(
  "refuses a file with a message, or returns its bytes from the editor's text",
  () => {
    fc.assert(
      fc.property(fileArbitrary, fc.constantFrom(...encodingNameSchema.options), (bytes, encodingName) => {
        const content = decodeOrRefuse(bytes, encodingName);
        if (!content) return true;
        const body = restoreLineEndings(normalizeLineEndings(content.body), content.body);
        return Buffer.compare(encodeScriptFile({ ...content, body }), bytes) === 0;
      }),
      FUZZ_PARAMETERS,
    );
  },
  FUZZ_TIMEOUT_MS,
);
