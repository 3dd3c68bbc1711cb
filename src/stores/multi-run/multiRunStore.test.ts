import assert from 'node:assert';

import { waitFor } from '@testing-library/react-native';

import type { Server } from '@/services/storage/serverSchema';
import { REFUSED_PASSWORD } from '@dev/FakeRemoteSession';
import { listFakeSessions, saveServer, STORED_PASSWORD } from '@test/support/createSessionFixture';
import { createTestServices } from '@test/support/createTestServices';

import { createAppStores } from '../createAppStores';
import type { EnteredSecret } from '../promptsStore';
import { formatRunReport } from './formatRunReport';
import type { MultiRunTask } from './MultiRun';

function repeatServer(serverCount: number, overrides: Partial<Server> = {}) {
  return Array.from({ length: serverCount }, () => overrides);
}

async function createFixture(serverOverrides: Partial<Server>[], secret: string | null = STORED_PASSWORD) {
  const services = createTestServices();
  const stores = await createAppStores(services);
  const servers: Server[] = [];
  for (const [index, overrides] of serverOverrides.entries()) {
    servers.push(await saveServer(stores, { name: `WEB-${index + 1}`, ...overrides }, secret));
  }
  const multiRun = stores.multiRun.getState();
  const getRun = () => {
    const { run } = stores.multiRun.getState();
    assert(run);
    return run;
  };
  const getStatuses = () => getRun().serverRuns.map(({ status }) => status);
  const getPrompts = () => stores.prompts.getState().queue;
  return {
    services,
    stores,
    servers,
    firstServerId: servers[0]?.id ?? '',
    multiRun,
    getRun,
    getStatuses,
    getPrompts,
    runCommand: (command: string) => multiRun.startRun({ kind: 'command', command }, servers),
    waitForStatuses: (expected: string[]) => waitFor(() => expect(getStatuses()).toEqual(expected)),
    listSentSecrets: () =>
      listFakeSessions(services).flatMap(({ hasSentSecret, connection }) => (hasSentSecret ? connection?.secret : [])),
    async answerSecretPrompt(answer: EnteredSecret | null) {
      await waitFor(() => expect(getPrompts()).toHaveLength(1));
      const [queuedPrompt] = getPrompts();
      assert(queuedPrompt?.prompt.kind === 'secret');
      const { id, prompt } = queuedPrompt;
      stores.prompts.getState().answerPrompt(id, () => prompt.respond(answer));
    },
  };
}

describe('running', () => {
  it('runs eight servers at a time', async () => {
    const { runCommand, waitForStatuses, multiRun } = await createFixture(repeatServer(10));

    void runCommand('Start-Sleep');

    await waitForStatuses([...Array<string>(8).fill('running'), 'queued', 'queued']);
    multiRun.stopAll();
  });

  it('runs gateways one at a time', async () => {
    const { runCommand, waitForStatuses, multiRun } = await createFixture([
      ...repeatServer(2, { protocol: 'web' }),
      {},
    ]);

    void runCommand('Start-Sleep');

    await waitForStatuses(['running', 'queued', 'running']);
    multiRun.stopAll();
  });

  it('adds an entry to the history of each server', async () => {
    const { runCommand, stores, servers } = await createFixture(repeatServer(2));

    await runCommand('Get-Date');

    const { entriesByServerId } = stores.history.getState();
    expect(servers.map(({ id }) => entriesByServerId[id]?.[0]?.command)).toEqual(['Get-Date', 'Get-Date']);
  });

  it('closes only the connections that it opened', async () => {
    const { runCommand, stores, servers, firstServerId } = await createFixture(repeatServer(2));
    await stores.sessions.getState().connect(firstServerId);

    await runCommand('Get-Date');

    expect(servers.map(({ id }) => stores.sessions.getState().sessions[id]?.state)).toEqual(['connected', 'closed']);
  });

  it('sends nothing through a Console that has entered another computer', async () => {
    const { runCommand, stores, firstServerId, services } = await createFixture([{}]);
    await stores.sessions.getState().run(firstServerId, 'Enter-PSSession dc01');

    await runCommand('Restart-Computer');

    expect(listFakeSessions(services)[0]?.commands).toEqual(['Enter-PSSession dc01']);
  });

  it('queues the prompts under the names of their servers', async () => {
    const { runCommand, getPrompts, multiRun } = await createFixture(repeatServer(2));

    void runCommand('Read-Host');

    await waitFor(() =>
      expect(
        getPrompts()
          .map(({ serverName }) => serverName)
          .sort(),
      ).toEqual(['WEB-1', 'WEB-2']),
    );
    multiRun.stopAll();
  });

  it('stops running, connecting and queued servers', async () => {
    const fixture = await createFixture([{ host: 'hang.test' }, ...repeatServer(8)]);
    const pendingRun = fixture.runCommand('Start-Sleep');
    await fixture.waitForStatuses(['connecting', ...Array<string>(7).fill('running'), 'queued']);

    fixture.multiRun.stopAll();
    await pendingRun;

    expect(fixture.getStatuses()).toEqual(Array(9).fill('stopped'));
  });

  it('disconnects a server whose command ignores Stop all', async () => {
    const { runCommand, waitForStatuses, multiRun, getRun } = await createFixture([{}]);
    const pendingRun = runCommand('[Threading.Thread]::Sleep(300000)');
    await waitForStatuses(['running']);
    multiRun.stopAll();

    multiRun.disconnectRunningServers();
    await pendingRun;

    expect(getRun().serverRuns[0]?.execution?.result.status).toBe('unknown');
  });

  it('retries only the failed servers', async () => {
    const { runCommand, multiRun, services } = await createFixture([{}, { host: 'drop.test' }]);
    await runCommand('Get-Date');
    services.createSession.mockClear();

    await multiRun.retryServers('failed');

    expect(services.createSession.mock.calls.map(([{ name }]) => name)).toEqual(['WEB-2']);
  });
});

describe('account lockout', () => {
  it('sends a refused password to one server only', async () => {
    const { runCommand, listSentSecrets } = await createFixture(repeatServer(12), REFUSED_PASSWORD);

    await runCommand('Get-Date');

    expect(listSentSecrets()).toEqual([REFUSED_PASSWORD]);
  });

  it('is not held up by a first server that does not answer', async () => {
    const { runCommand, waitForStatuses, multiRun } = await createFixture([{ host: 'hang.test' }, {}, {}]);

    void runCommand('Get-Date');

    await waitForStatuses(['connecting', 'ok', 'ok']);
    multiRun.stopAll();
  });

  it('asks for another password on retry, and sends the refused one nowhere', async () => {
    const fixture = await createFixture(repeatServer(3), REFUSED_PASSWORD);
    await fixture.runCommand('Get-Date');

    const pendingRetry = fixture.multiRun.retryServers('failed');
    await fixture.answerSecretPrompt({ secret: 'new', shouldRemember: false, shouldShare: true });
    await pendingRetry;

    expect(fixture.listSentSecrets()).toEqual([REFUSED_PASSWORD, 'new', 'new', 'new']);
  });

  it('retries a server that refused after the others have signed in', async () => {
    const fixture = await createFixture([{ host: 'refuse.test' }, {}, {}]);
    await fixture.runCommand('Get-Date');

    const pendingRetry = fixture.multiRun.retryServers('failed');
    await fixture.answerSecretPrompt({ secret: STORED_PASSWORD, shouldRemember: false, shouldShare: true });
    await pendingRetry;

    expect(fixture.getStatuses()).toEqual(['failed', 'ok', 'ok']);
  });

  it('does not use a password that a Console was refused with', async () => {
    const fixture = await createFixture(repeatServer(2), REFUSED_PASSWORD);
    await fixture.stores.sessions.getState().connect(fixture.firstServerId);

    const pendingRun = fixture.multiRun.startRun({ kind: 'command', command: 'Get-Date' }, fixture.servers.slice(1));
    await fixture.answerSecretPrompt(null);
    await pendingRun;

    expect(fixture.listSentSecrets()).toEqual([REFUSED_PASSWORD]);
  });

  it('asks in the Console of another server for a password that a run was refused with', async () => {
    const fixture = await createFixture(repeatServer(2), REFUSED_PASSWORD);
    await fixture.multiRun.startRun({ kind: 'command', command: 'Get-Date' }, fixture.servers.slice(1));

    const pendingSession = fixture.stores.sessions.getState().connect(fixture.firstServerId);
    await fixture.answerSecretPrompt(null);
    await pendingSession;

    expect(fixture.listSentSecrets()).toEqual([REFUSED_PASSWORD]);
  });

  it('asks for each server when the user does not share a typed password', async () => {
    const fixture = await createFixture(repeatServer(2), null);

    const pendingRun = fixture.runCommand('Get-Date');
    await fixture.answerSecretPrompt({ secret: 'first', shouldRemember: false });
    await fixture.answerSecretPrompt({ secret: 'second', shouldRemember: false });
    await pendingRun;

    expect(fixture.listSentSecrets()).toEqual(['first', 'second']);
  });

  it('shares a typed password with no other username', async () => {
    const fixture = await createFixture([{ username: 'CORP\\ops' }, { username: 'LAB\\ops' }], null);

    const pendingRun = fixture.runCommand('Get-Date');
    await fixture.answerSecretPrompt({ secret: 'corp', shouldRemember: false, shouldShare: true });
    await fixture.answerSecretPrompt(null);
    await pendingRun;

    expect(fixture.listSentSecrets()).toEqual(['corp']);
  });
});

describe('report', () => {
  it('lists failures first', async () => {
    const { runCommand, getRun } = await createFixture([{}, { host: 'refuse.test', username: 'other' }]);

    await runCommand('Get-Date');

    expect(formatRunReport(getRun()).match(/^== \S+ \w+/gm)).toEqual(['== WEB-2: FAILED', '== WEB-1: OK']);
  });

  it('masks a secret in the command', async () => {
    const { runCommand, getRun } = await createFixture([{}]);

    await runCommand("Get-Date -Password 'hunter22'");

    expect(formatRunReport(getRun())).not.toContain('hunter22');
  });

  it('masks a secret argument that the output repeats', async () => {
    const { multiRun, servers, getRun } = await createFixture([{}]);
    const parameters = { Login: { kind: 'secureString', value: 'January' } } as const;
    const task: MultiRunTask = {
      kind: 'script',
      scriptId: '1',
      script: { name: 'A.ps1', body: 'Get-Date', parameters },
    };

    await multiRun.startRun(task, servers);

    expect(formatRunReport(getRun())).toContain('Monday, **** 11');
  });
});
