import { waitFor } from '@testing-library/react-native';

import { MAX_SCRIPT_BYTES } from '@/constants/limits';
import { REFUSED_PASSWORD } from '@dev/FakeRemoteSession';
import {
  createSessionFixture,
  listFakeSessions,
  saveServer,
  STORED_PASSWORD,
} from '@test/support/createSessionFixture';

import type { AppStores } from '../createAppStores';
import { deleteServer } from '../deleteServer';
import type { EnteredSecret } from '../promptsStore';

async function waitForPrompt(stores: AppStores) {
  return waitFor(() => {
    const [queuedPrompt] = stores.prompts.getState().queue;
    if (!queuedPrompt) throw new Error('The prompt queue is empty');
    return queuedPrompt;
  });
}

async function answerSecretPrompt(stores: AppStores, answer: EnteredSecret | null) {
  const { id, prompt } = await waitForPrompt(stores);
  if (prompt.kind !== 'secret') throw new Error(`Expected a secret prompt, not ${prompt.kind}`);
  stores.prompts.getState().answerPrompt(id, () => prompt.respond(answer));
}

async function startLongCommand(command = 'Start-Sleep 300') {
  const fixture = await createSessionFixture();
  const outcome = fixture.sessions.run(fixture.serverId, command);
  await waitFor(() => expect(fixture.getSession().state).toBe('running'));
  return { ...fixture, outcome };
}

describe('connecting', () => {
  it('signs in with the stored secret', async () => {
    const { sessions, serverId, getRemote } = await createSessionFixture();

    expect(await sessions.connect(serverId)).toEqual({ state: 'connected', powerShellVersion: '7.6.1' });
    expect(getRemote()?.connection?.secret).toBe(STORED_PASSWORD);
  });

  it('records the time and the start method on the server', async () => {
    const { sessions, serverId, getServer } = await createSessionFixture();

    await sessions.connect(serverId);

    expect(getServer()).toMatchObject({ startMethod: 'subsystem', lastConnectedAt: expect.any(String) as string });
  });

  it('creates no session while offline', async () => {
    const { sessions, serverId, services } = await createSessionFixture();
    services.network.setStatus({ isConnected: false, isInternetReachable: false });

    expect(await sessions.connect(serverId)).toEqual({ state: 'failed', failure: { kind: 'offline' } });
    expect(services.createSession).not.toHaveBeenCalled();
  });

  it('shares one attempt between concurrent calls', async () => {
    const { sessions, serverId, services } = await createSessionFixture();

    await Promise.all([sessions.connect(serverId), sessions.run(serverId, 'Get-Date')]);

    expect(services.createSession).toHaveBeenCalledTimes(1);
  });

  it('asks for the password when secure storage has lost it', async () => {
    const { sessions, serverId, services, stores, getRemote } = await createSessionFixture();
    services.secretStore.values.clear();

    await Promise.all([
      sessions.connect(serverId),
      answerSecretPrompt(stores, { secret: 'pä§s ', shouldRemember: false }),
    ]);

    expect(getRemote()?.connection?.secret).toBe('pä§s ');
  });

  it.each([
    { secret: 'accepted', shouldRemember: true, expected: 'accepted' },
    { secret: 'accepted', shouldRemember: false, expected: null },
    { secret: REFUSED_PASSWORD, shouldRemember: true, expected: null },
  ])(
    'stores $expected for the password $secret with shouldRemember $shouldRemember',
    async ({ expected, ...answer }) => {
      const { sessions, serverId, stores } = await createSessionFixture({}, null);

      await Promise.all([sessions.connect(serverId), answerSecretPrompt(stores, answer)]);

      expect(await stores.servers.getState().readSecret(serverId)).toBe(expected);
    },
  );

  it('sends a refused stored password only once', async () => {
    const { sessions, serverId, stores, services } = await createSessionFixture({}, REFUSED_PASSWORD);
    await sessions.connect(serverId);

    await Promise.all([sessions.connect(serverId), answerSecretPrompt(stores, null)]);

    expect(services.createSession).toHaveBeenCalledTimes(1);
  });

  it('uses a password that was saved after a refusal', async () => {
    const { sessions, serverId, stores } = await createSessionFixture({}, REFUSED_PASSWORD);
    await sessions.connect(serverId);
    await stores.servers.getState().updateServer(serverId, {}, 'corrected');

    expect((await sessions.connect(serverId)).state).toBe('connected');
  });

  it('withdraws the password prompt on disconnect', async () => {
    const { sessions, serverId, stores } = await createSessionFixture({}, null);
    const connection = sessions.connect(serverId);
    await waitForPrompt(stores);

    await Promise.all([sessions.disconnect(serverId), connection]);

    expect(stores.prompts.getState().queue).toEqual([]);
  });

  it('stores a host key that the user trusts', async () => {
    const { sessions, serverId, stores, getServer } = await createSessionFixture({ host: 'hostkey.test' });
    const connection = sessions.connect(serverId);

    const { prompt } = await waitForPrompt(stores);
    if (prompt.kind === 'hostKey') prompt.respond(true);
    await connection;

    expect(getServer()?.trustedHostKey?.keyType).toBe('ssh-ed25519');
  });

  it('passes the jump hosts from the phone outwards, each with its own secret', async () => {
    const { sessions, serverId, stores, getRemote } = await createSessionFixture();
    const edge = await saveServer(stores, { name: 'Edge' }, 'edge-secret');
    const inner = await saveServer(stores, { name: 'Inner', jumpServerId: edge.id }, 'inner-secret');
    await stores.servers.getState().updateServer(serverId, { jumpServerId: inner.id });

    await sessions.connect(serverId);

    expect(getRemote()?.connection?.jumpHosts.map(({ server, secret }) => [server.name, secret])).toEqual([
      ['Edge', 'edge-secret'],
      ['Inner', 'inner-secret'],
    ]);
  });

  it('refuses a cycle of jump hosts', async () => {
    const { sessions, serverId, stores } = await createSessionFixture();
    const jumpServer = await saveServer(stores, { jumpServerId: serverId });
    await stores.servers.getState().updateServer(serverId, { jumpServerId: jumpServer.id });

    expect((await sessions.connect(serverId)).failure?.detail).toContain('lead back to Print server');
  });

  it('does not connect directly when the jump host has been deleted', async () => {
    const { sessions, serverId } = await createSessionFixture({ jumpServerId: '7f6c1c0e-52a5-4b0e-9d58-0d2f1b7f2a11' });

    expect((await sessions.connect(serverId)).state).toBe('failed');
  });
});

describe('running', () => {
  it('records the status in the history', async () => {
    const { sessions, serverId, getHistory } = await createSessionFixture();

    await sessions.run(serverId, 'exit 3');

    expect(getHistory()).toMatchObject([{ command: 'exit 3', status: 'error', exitCode: 3 }]);
  });

  it('writes no typed secret to storage', async () => {
    const { sessions, serverId, services } = await createSessionFixture();

    await sessions.run(serverId, 'Set-Account -Password hunter2');

    expect([...services.keyValueStore.values.values()].join()).not.toContain('hunter2');
  });

  it('records a script by its name and masked arguments', async () => {
    const { sessions, serverId, getHistory } = await createSessionFixture();
    const user = { kind: 'string', value: 'Nina Berg' } as const;

    await sessions.runScript(serverId, 'script-1', {
      name: 'Reset.ps1',
      body: 'Get-Date',
      parameters: { User: user, Pin: { kind: 'secureString', value: '4711' }, Token: { kind: 'number', value: 815 } },
    });

    const [{ command, script } = {}] = getHistory();
    expect({ command, script }).toEqual({
      command: "Reset.ps1 -User 'Nina Berg' -Pin **** -Token ****",
      script: { id: 'script-1', name: 'Reset.ps1', parameters: { User: user } },
    });
  });

  it('finishes the command and tells the user when the history cannot be written', async () => {
    const { sessions, serverId, services, stores } = await createSessionFixture();
    await sessions.connect(serverId);
    services.keyValueStore.capacityBytes = 0;

    expect(await sessions.run(serverId, 'Get-Date')).toMatchObject({ result: { status: 'ok' } });
    expect(stores.toast.getState().toast?.message).toContain('Could not save');
  });

  it('refuses a command above the size limit', async () => {
    const { sessions, serverId } = await createSessionFixture();

    expect(await sessions.run(serverId, 'x'.repeat(MAX_SCRIPT_BYTES + 1))).toMatchObject({ reason: 'tooLarge' });
  });

  it('reports why it could not connect', async () => {
    const { sessions, serverId } = await createSessionFixture({ host: 'refuse.test' });

    expect(await sessions.run(serverId, 'Get-Date')).toMatchObject({ kind: 'notRun', message: 'Sign-in refused' });
  });

  it('refuses a second command while one runs', async () => {
    const { sessions, serverId } = await startLongCommand();

    expect(await sessions.run(serverId, 'Get-Date')).toMatchObject({ reason: 'busy' });
    sessions.interrupt(serverId);
  });

  it('runs on another server meanwhile', async () => {
    const { sessions, serverId, stores } = await startLongCommand();
    const otherServer = await saveServer(stores);

    expect(await sessions.run(otherServer.id, 'Get-Date')).toMatchObject({ result: { status: 'ok' } });
    sessions.interrupt(serverId);
  });

  it('stays connected after an interrupt', async () => {
    const { sessions, serverId, outcome, getSession } = await startLongCommand();

    sessions.interrupt(serverId);

    expect(await outcome).toMatchObject({ result: { status: 'cancelled' } });
    expect(getSession().state).toBe('connected');
  });

  it('publishes a burst of output as one update', async () => {
    const { sessions, serverId, stores, getRemote, getOutput } = await startLongCommand();
    const listener = jest.fn();
    stores.sessions.subscribe(listener);

    for (let index = 0; index < 1000; index += 1) getRemote()?.emit('stdout', 'line\n');

    await waitFor(() => expect(getOutput().lines).toHaveLength(1002));
    expect(listener).toHaveBeenCalledTimes(1);
    sessions.interrupt(serverId);
  });
});

describe('ending', () => {
  it('reports an unknown result after a drop', async () => {
    const { outcome, getRemote, getSession, getHistory } = await startLongCommand();

    getRemote()?.dropConnection();
    await outcome;

    expect(getSession()).toEqual({ state: 'closed', failure: { kind: 'connectionLost' } });
    expect(getHistory()[0]?.status).toBe('unknown');
  });

  it('keeps the output and reruns nothing on reconnecting', async () => {
    const { sessions, serverId, services, getOutput } = await createSessionFixture({ host: 'drop.test' });
    await sessions.run(serverId, 'hello');

    await sessions.connect(serverId);

    expect(getOutput().lines.map(({ text }) => text)).toEqual(['hello', 'hello', '']);
    expect(listFakeSessions(services).map(({ commands }) => commands)).toEqual([['hello'], []]);
  });

  it('finds a dead connection when asked to check', async () => {
    const { sessions, serverId, getSession } = await createSessionFixture({ host: 'drop.test' });
    await sessions.connect(serverId);

    sessions.checkConnections();

    expect(getSession().state).toBe('closed');
  });

  it('disconnects when the host is edited', async () => {
    const { sessions, serverId, stores, getSession } = await createSessionFixture();
    await sessions.connect(serverId);

    await stores.servers.getState().updateServer(serverId, { host: 'other.test' });

    expect(getSession().state).toBe('closed');
  });

  it('leaves nothing of a server that is deleted during a command', async () => {
    const { serverId, stores, services, outcome } = await startLongCommand();

    await Promise.all([deleteServer(stores, serverId), outcome]);

    expect(JSON.stringify([stores.sessions.getState(), [...services.keyValueStore.values]])).not.toContain(serverId);
  });
});

it.each([
  ['', 'Stop-Service'],
  ['Get-Service |', 'Get-Service | Stop-Service'],
  ['Get-Date', 'Get-Date\nStop-Service'],
])('inserts a command after the draft %j', async (draft, expected) => {
  const { sessions, serverId, stores } = await createSessionFixture();
  sessions.setDraft(serverId, draft);

  sessions.insertDraft(serverId, 'Stop-Service');

  expect(stores.sessions.getState().drafts[serverId]).toBe(expected);
});
