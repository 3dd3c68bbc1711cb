import fc from 'fast-check';

import { MAX_OUTPUT_ROW_LENGTH } from '@/constants/limits';
import { createLineSpans } from '@/screens/console/output/ansiSpans';
import { OutputBuffer } from '@/stores/sessions/OutputBuffer';
import { FUZZ_PARAMETERS, FUZZ_TIMEOUT_MS } from '@test/support/fuzzParameters';

const piece = fc.oneof(
  fc.constantFrom('\x1b', '\x1b[', '\x1b]', '38;2;', '48;5;', '999', '7', ';', 'm', '\x07', '\r', '\n', '\t', '\x9b'),
  fc.constant('x'.repeat(MAX_OUTPUT_ROW_LENGTH - 3)),
  fc.string({ unit: 'binary', maxLength: 4 }),
);
const chunks = fc.array(fc.array(piece).map((pieces) => pieces.join('')));

it(
  'turns any output into bounded rows without control characters',
  () => {
    fc.assert(
      fc.property(chunks, (texts) => {
        const buffer = new OutputBuffer();
        for (const text of texts) buffer.appendText('stdout', text);
        return buffer
          .createSnapshot()
          .lines.every(
            (line) =>
              line.text.length <= MAX_OUTPUT_ROW_LENGTH &&
              createLineSpans(line, '').every(({ text }) => !/\p{Cc}/u.test(text)),
          );
      }),
      FUZZ_PARAMETERS,
    );
  },
  FUZZ_TIMEOUT_MS,
);
