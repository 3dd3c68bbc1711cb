import fc from 'fast-check';

import { MarkedOutputParser } from '@/services/remote/gateway/MarkedOutputParser';
import { FUZZ_PARAMETERS, FUZZ_TIMEOUT_MS } from '@test/support/fuzzParameters';

const fragment = fc.oneof(
  fc.constantFrom('~', '~ab12:', '~ab12:begin~', '~ab12:error~', 'end:ok:0:0:0~', 'end:error:', '\n', ':'),
  fc.string(),
);

function parseChunks(chunks: string[]) {
  const output = { stdout: '', warning: '', error: '', endCount: 0 };
  const parser = new MarkedOutputParser('ab12', {
    onBegin: () => {},
    onText: (stream, text) => (output[stream] += text),
    onEnd: () => output.endCount++,
  });
  for (const chunk of chunks) parser.addText(chunk);
  return output;
}

it(
  'parses any page text to the same output in chunks as in one piece',
  () => {
    fc.assert(
      fc.property(fc.array(fragment, { maxLength: 30 }), (chunks) => {
        expect(parseChunks(chunks)).toEqual(parseChunks([chunks.join('')]));
      }),
      FUZZ_PARAMETERS,
    );
  },
  FUZZ_TIMEOUT_MS,
);
