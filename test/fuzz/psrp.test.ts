import fc from 'fast-check';

import { createList, createObject } from '@/protocols/psrp/clixml/ClixmlValue';
import { decodeClixml } from '@/protocols/psrp/clixml/decodeClixml';
import { encodeClixml } from '@/protocols/psrp/clixml/encodeClixml';
import { encodeFragments } from '@/protocols/psrp/fragments';
import { HostMethod } from '@/protocols/psrp/hostCalls';
import { encodeMessage, MessageType } from '@/protocols/psrp/messages';
import { encodeDataPacket, POOL_GUID } from '@/protocols/psrp/packets';
import { PsrpProtocolError } from '@/protocols/psrp/PsrpProtocolError';
import { RunspacePool } from '@/protocols/psrp/RunspacePool';
import { CommandOutput } from '@/services/remote/powershell/CommandOutput';
import { describeHostPrompt } from '@/services/remote/powershell/describeHostPrompt';
import { clixmlTextArbitrary, clixmlValueArbitrary } from '@test/support/clixmlArbitraries';
import { FUZZ_PARAMETERS, FUZZ_TIMEOUT_MS } from '@test/support/fuzzParameters';

jest.setTimeout(FUZZ_TIMEOUT_MS);

const RECORD_KINDS = ['host', 'failure', 'terminatingError', 'status', 'deferred', 'marker', 'error'];

const editsArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 3 });
const messageArbitrary = fc.record({
  type: fc.constantFrom(...Object.values(MessageType)),
  data: fc.oneof(
    clixmlValueArbitrary,
    fc
      .record({
        ci: fc.constantFrom(-100, 1),
        mi: fc.nat(56),
        mp: fc.array(clixmlValueArbitrary, { maxLength: 4 }).map(createList),
      })
      .map(createObject),
  ),
});

function applyEdits(bytes: Uint8Array, edits: [index: number, value: number][]) {
  for (const [index, value] of edits) bytes[index % bytes.length] = value;
  return bytes;
}

function createOutput() {
  return new CommandOutput({ emit: () => true }, { text: 'first\nsecond', wrapperFrameCount: 0 });
}

function expectOnlyProtocolError(action: () => unknown) {
  try {
    action();
  } catch (error) {
    expect(error).toBeInstanceOf(PsrpProtocolError);
  }
}

it('decodes damaged CLIXML or throws a PsrpProtocolError', () => {
  fc.assert(
    fc.property(clixmlValueArbitrary, editsArbitrary, fc.nat(600), (value, edits, length) => {
      const xml = Buffer.from(applyEdits(Buffer.from(encodeClixml(value)), edits)).toString();

      expectOnlyProtocolError(() => decodeClixml(xml));
      expectOnlyProtocolError(() => decodeClixml(xml.slice(0, length)));
    }),
    FUZZ_PARAMETERS,
  );
});

it('handles damaged packets, fragments and host calls or throws a PsrpProtocolError', () => {
  fc.assert(
    fc.property(messageArbitrary, fc.nat(2), editsArbitrary, (message, damagedLayer, edits) => {
      const output = createOutput();
      const ignoreEvent = () => undefined;
      const pool = new RunspacePool({
        onHostCall: (call) => (call.expectsResponse ? describeHostPrompt(call) : output.handleHostCall(call)),
        onSend: ignoreEvent,
        onOpen: ignoreEvent,
        onClose: ignoreEvent,
        onForeignText: ignoreEvent,
        onMessageTooLarge: ignoreEvent,
        onPublicKeyRequest: ignoreEvent,
        onSessionKey: ignoreEvent,
      });
      pool.open();
      const fragments = encodeFragments(1, encodeMessage(message, POOL_GUID, POOL_GUID));
      const packet = encodeDataPacket(POOL_GUID, 'Default', applyEdits(fragments, damagedLayer === 1 ? edits : []));

      expectOnlyProtocolError(() => pool.receiveBytes(applyEdits(packet, damagedLayer === 2 ? edits : [])));
      output.finishOutput();
    }),
    FUZZ_PARAMETERS,
  );
});

it('handles any sequence of output records', () => {
  const pieceArbitrary = fc.oneof(
    fc.constantFrom('TAG', '\n', '\0', ',', '1', '-1', ...RECORD_KINDS.map((kind) => `TAG${kind}:`)),
    clixmlTextArbitrary,
  );
  fc.assert(
    fc.property(fc.array(pieceArbitrary, { maxLength: 20 }), (pieces) => {
      const output = createOutput();
      const text = pieces.join('').replaceAll('TAG', `<${output.runId}>`);

      expect(() => {
        output.handleHostCall({
          guid: POOL_GUID,
          callId: -100,
          methodId: HostMethod.WriteLine,
          arguments: [text],
          expectsResponse: false,
        });
        output.finishOutput();
      }).not.toThrow();
    }),
    FUZZ_PARAMETERS,
  );
});
