import fc from 'fast-check';

import type { CommandResult } from '../RemoteSession';
import { MarkedOutputParser } from './MarkedOutputParser';

function parseChunks(chunks: string[]) {
  const output = { stdout: '', warning: '', error: '', result: undefined as CommandResult | undefined };
  const parser = new MarkedOutputParser('ab12', {
    onBegin: () => {},
    onText: (stream, text) => (output[stream] += text),
    onEnd: (result) => (output.result = result),
  });
  for (const chunk of chunks) parser.addText(chunk);
  return output;
}

describe('MarkedOutputParser', () => {
  it('drops the echo before begin and the prompt after end', () => {
    const output = parseChunks(["PS> . Invoke 'ab12'\n~ab12:begin~\none\n~ab12:end:ok:0:0:0~\nPS> "]);

    expect(output).toMatchObject({ stdout: 'one\n', result: { status: 'ok' } });
  });

  it('reads the exit code and the error position', () => {
    const { result } = parseChunks(['~ab12:begin~\n~ab12:end:error:-3:2:5~']);

    expect(result).toEqual({ status: 'error', exitCode: -3, errorPosition: { line: 2, column: 5 } });
  });

  it('ends a line that a marker interrupts', () => {
    expect(parseChunks(['~ab12:begin~\npartial~ab12:end:ok:0:0:0~']).stdout).toBe('partial\n');
  });

  it('treats the marker of another command as text', () => {
    const output = parseChunks(['~ab12:begin~\n~cd34:end:ok:0:0:0~\n']);

    expect(output).toMatchObject({ stdout: '~cd34:end:ok:0:0:0~\n', result: undefined });
  });

  it('yields the same output however the text is split', () => {
    const text = '~ab12:begin~\n\n~a ~\n~ab12:error~\nbad\n~ab12:stdout~\n~ab12:x\n~ab12:end:error:0:1:1~\n';

    fc.assert(
      fc.property(fc.uniqueArray(fc.nat(text.length)), (indexes) => {
        const boundaries = [0, ...indexes.sort((left, right) => left - right)];
        const chunks = boundaries.map((start, index) => text.slice(start, boundaries[index + 1]));

        expect(parseChunks(chunks)).toMatchObject({ stdout: '\n~a ~\n~ab12:x\n', error: 'bad\n' });
      }),
      { seed: 1 },
    );
  });
});
