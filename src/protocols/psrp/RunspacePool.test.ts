import { createAckPacket, createServerDataPacket } from '@test/support/psrpServerPackets';

import { createObject, createPrimitive } from './clixml/ClixmlValue';
import { MessageType } from './messages';
import { POOL_GUID } from './packets';
import { RunspacePool } from './RunspacePool';

const REQUEST = { commands: [{ text: 'Get-Date' }] };

function createPool() {
  const sentPackets: string[] = [];
  const listener = {
    onSend: (bytes: Uint8Array) =>
      sentPackets.push(String.fromCharCode(...bytes).replace(/^<(\w+).*?PSGuid='(.*?)'[^]*/, '$1 $2')),
    onOpen: jest.fn(),
    onClose: jest.fn(),
    onHostCall: jest.fn(),
    onForeignText: jest.fn(),
    onMessageTooLarge: jest.fn(),
    onPublicKeyRequest: jest.fn(),
    onSessionKey: jest.fn(),
  };
  /** Returns the kind and GUID of each packet sent since the last call. */
  const takePackets = () => sentPackets.splice(0);
  return { pool: new RunspacePool(listener), listener, takePackets };
}

function openPool({ protocolVersion = '2.4', acknowledgesCommand = true } = {}) {
  const { pool, listener, takePackets } = createPool();
  pool.open();
  const reservedGuid = takePackets()[1]?.replace('Command ', '') ?? '';
  const capability = createObject({ protocolversion: createPrimitive('Version', protocolVersion) });
  pool.receiveBytes(createServerDataPacket(POOL_GUID, MessageType.SessionCapability, capability));
  pool.receiveBytes(
    createServerDataPacket(POOL_GUID, MessageType.RunspacePoolState, createObject({ RunspaceState: 2 })),
  );
  pool.receiveBytes(createAckPacket('Data', POOL_GUID));
  if (acknowledgesCommand) pool.receiveBytes(createAckPacket('Command', reservedGuid));
  return { pool, listener, takePackets, reservedGuid };
}

describe('RunspacePool', () => {
  it.each([
    ['2.3', true],
    ['2.4', false],
  ])('reports whether protocol %s requires a session key', (protocolVersion, requiresSessionKey) => {
    expect(openPool({ protocolVersion }).listener.onOpen).toHaveBeenCalledWith({ requiresSessionKey });
  });

  it('refuses a pipeline before the pool is open', () => {
    expect(() => createPool().pool.startPipeline(REQUEST, jest.fn())).toThrow('the state is beforeOpen');
  });

  it('sends a pipeline at once on the reserved GUID and reserves the next', () => {
    const { pool, takePackets, reservedGuid } = openPool();

    pool.startPipeline(REQUEST, jest.fn());

    expect(takePackets()).toEqual([`Data ${reservedGuid}`, expect.stringMatching(/^Command /)]);
  });

  it('holds Data until its CommandAck', () => {
    const { pool, takePackets } = openPool({ acknowledgesCommand: false });
    const guid = pool.startPipeline(REQUEST, jest.fn());
    expect(takePackets()).not.toContain(`Data ${guid}`);

    pool.receiveBytes(createAckPacket('Command', guid));

    expect(takePackets()).toEqual([`Data ${guid}`]);
  });

  it('keeps at most one Data packet unacknowledged', () => {
    const { pool, takePackets } = openPool();
    const guid = pool.startPipeline(REQUEST, jest.fn());
    pool.sendPublicKey('AAAA');
    expect(takePackets()).not.toContain(`Data ${POOL_GUID}`);

    pool.receiveBytes(createAckPacket('Data', guid));

    expect(takePackets()).toEqual([`Data ${POOL_GUID}`]);
  });

  it('holds Signal until the DataAck of its pipeline', () => {
    const { pool, takePackets } = openPool();
    const guid = pool.startPipeline(REQUEST, jest.fn());
    pool.stopPipeline(guid);
    expect(takePackets()).not.toContain(`Signal ${guid}`);

    pool.receiveBytes(createAckPacket('Data', guid));

    expect(takePackets()).toEqual([`Signal ${guid}`]);
  });

  it('closes a command when its pipeline finishes', () => {
    const { pool, takePackets } = openPool();
    const guid = pool.startPipeline(REQUEST, jest.fn());
    pool.receiveBytes(createAckPacket('Data', guid));

    pool.receiveBytes(createServerDataPacket(guid, MessageType.PipelineState, createObject({ PipelineState: 4 })));

    expect(takePackets().at(-1)).toBe(`Close ${guid}`);
  });

  it('closes the reserved command before the pool', () => {
    const { pool, takePackets, reservedGuid } = openPool();
    pool.close();
    expect(takePackets()).toEqual([`Close ${reservedGuid}`]);

    pool.receiveBytes(createAckPacket('Close', reservedGuid));

    expect(takePackets()).toEqual([`Close ${POOL_GUID}`]);
  });
});
