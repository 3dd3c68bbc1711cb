import { createObject } from '@/protocols/psrp/clixml/ClixmlValue';
import { HostMethod, type HostCall } from '@/protocols/psrp/hostCalls';

import { CommandOutput } from './CommandOutput';

/** Windows and Constrained Language Mode make these calls directly, without the output module. */
function handleCall(methodId: number, callArguments: HostCall['arguments']) {
  const emit = jest.fn();
  const output = new CommandOutput({ emit }, { text: 'command', wrapperFrameCount: 0 });
  output.handleHostCall({ guid: '', callId: -100, methodId, arguments: callArguments, expectsResponse: false });
  return emit.mock.calls as unknown[];
}

describe('CommandOutput', () => {
  it('clears when the whole buffer is filled', () => {
    expect(handleCall(HostMethod.FillBuffer, [createObject({ top: -1 })])).toEqual([['clear']]);
  });

  it('does not clear when a part of the buffer is filled', () => {
    expect(handleCall(HostMethod.FillBuffer, [createObject({ top: 3 })])).toEqual([]);
  });

  it('colours each line on its own', () => {
    expect(handleCall(HostMethod.WriteLineWithColors, [12, 0, 'a\nb'])).toEqual([
      ['stdout', '\u001b[91ma\u001b[0m\n\u001b[91mb\u001b[0m\n'],
    ]);
  });

  it('removes colour sequences from an error', () => {
    expect(handleCall(HostMethod.WriteErrorLine, ['\u001b[31;1mdisk\u001b[0m'])).toEqual([['error', 'disk\n']]);
  });
});
