import fc from 'fast-check';

import { decodeTransferFile, encodeTransferFile } from '@/services/transfer/transferFile';
import { UserFacingError } from '@/utils/UserFacingError';
import { createServer } from '@test/support/createServer';
import { FUZZ_PARAMETERS, FUZZ_TIMEOUT_MS } from '@test/support/fuzzParameters';

const VALID_FILE = encodeTransferFile({
  servers: [createServer({ id: '00000000-0000-4000-8000-000000000001' })],
  scripts: [{ name: 'a.ps1', body: 'Get-Date', isPinned: false, encoding: { name: 'utf-8', hasByteOrderMark: true } }],
});

const mutatedFile = fc
  .array(fc.tuple(fc.nat(VALID_FILE.length - 1), fc.nat(255)), { minLength: 1, maxLength: 3 })
  .map((mutations) => mutations.reduce((bytes, [index, value]) => bytes.with(index, value), VALID_FILE));

const arbitraryContent = fc
  .record({
    format: fc.constant('poshdeck-export'),
    version: fc.constant(1),
    servers: fc.jsonValue(),
    scripts: fc.jsonValue(),
  })
  .map((value) => new TextEncoder().encode(JSON.stringify(value)));

it(
  'decodes any import file or refuses it with a message for the user',
  () => {
    fc.assert(
      fc.property(fc.oneof(mutatedFile, arbitraryContent, fc.uint8Array()), (bytes) => {
        try {
          return Array.isArray(decodeTransferFile(bytes).servers);
        } catch (error) {
          return error instanceof UserFacingError;
        }
      }),
      FUZZ_PARAMETERS,
    );
  },
  FUZZ_TIMEOUT_MS,
);
