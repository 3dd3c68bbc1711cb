import { describeFailure } from '@/services/remote/describeFailure';

import { findPowerShell } from '../support/findExecutable';
import { pollUntil } from '../support/pollUntil';
import { findFreePort } from '../support/startOpenSshServer';
import { createLogin, SessionProbe } from './SessionProbe';
import { installSkippableClock, skipToKeepaliveTimeout } from './skippableClock';
import { startProxyForTest, startServerForTest } from './testServers';

describe('a session', () => {
  it('runs Get-Date and passes through every state', async () => {
    const probe = new SessionProbe();
    const details = await probe.connect(createLogin(await startServerForTest()));

    const result = await probe.session.run('Get-Date -Date 2027-01-11 -Format yyyy/MM/dd');
    await probe.session.close();

    expect(details).toEqual({ powerShellVersion: expect.stringMatching(/^7\.6/) as string, startMethod: 'subsystem' });
    expect([result.status, probe.stdout]).toEqual(['ok', '2027/01/11\n']);
    expect(probe.states).toEqual(['connecting', 'connected', 'running', 'connected', 'closed']);
  });

  it('leaves no server process after it closes during a command', async () => {
    const sshd = await startServerForTest();
    const probe = new SessionProbe();
    await probe.connect(createLogin(sshd));
    const running = probe.session.run('"started"; Start-Sleep 300');
    await pollUntil(() => probe.stdout !== '');

    await probe.session.close();

    expect((await running).status).not.toBe('ok');
    await pollUntil(() => sshd.countSessionProcesses() === 0);
  });

  it('closes when the PowerShell process ends', async () => {
    const probe = new SessionProbe();
    await probe.connect(createLogin(await startServerForTest()));

    const result = await probe.session.run('Stop-Process -Id $PID');

    expect([result.status, probe.states.at(-1), probe.failure?.kind]).toEqual(['unknown', 'closed', 'endedByServer']);
  });

  it('reports a closed port as unreachable', async () => {
    const login = createLogin(await startServerForTest(), { port: await findFreePort() });

    expect(await new SessionProbe().getConnectFailure(login)).toEqual({ kind: 'unreachable' });
  });
});

describe('starting PowerShell', () => {
  it('shows the login banner and the output of a shell profile as information', async () => {
    const sshd = await startServerForTest({ banner: 'Authorized use only', shellProfile: 'printf Welcome' });
    const probe = new SessionProbe();

    await probe.connect(createLogin(sshd));

    expect(probe.info).toBe('Authorized use only\nWelcome\n');
  });

  it.each([
    ['is missing', null],
    ['has a wrong path', '/missing/pwsh -sshs'],
  ])('uses exec when the subsystem %s', async (_problem, subsystemCommand) => {
    const probe = new SessionProbe();

    const details = await probe.connect(createLogin(await startServerForTest({ subsystemCommand })));

    expect([details.startMethod, probe.info]).toEqual(['exec', '']);
  });

  it('selects the relay when only powershell.exe exists', async () => {
    // The relay script calls Windows APIs, so this powershell.exe ignores it and starts the server mode itself.
    const shellProfile = `powershell.exe() { PATH=/usr/bin:/bin '${findPowerShell('7.6')}' -sshs; }`;
    const sshd = await startServerForTest({ subsystemCommand: null, isPowerShellOnPath: false, shellProfile });
    const probe = new SessionProbe();

    const details = await probe.connect(createLogin(sshd));
    await probe.session.run('6 * 7');

    expect([details.startMethod, probe.stdout]).toEqual(['relay', '42\n']);
  });

  it('tries the remembered method first', async () => {
    const login = createLogin(await startServerForTest(), { startMethod: 'exec' });

    expect((await new SessionProbe().connect(login)).startMethod).toBe('exec');
  });

  it('tries the other methods when the remembered one fails', async () => {
    const login = createLogin(await startServerForTest(), { startMethod: 'relay' });

    expect((await new SessionProbe().connect(login)).startMethod).toBe('subsystem');
  });

  it('gives the fix when no method works', async () => {
    const sshd = await startServerForTest({ subsystemCommand: null, isPowerShellOnPath: false });

    const failure = await new SessionProbe().getConnectFailure(createLogin(sshd));

    expect(failure && describeFailure(failure)).toEqual({
      title: 'Signed in, but PowerShell did not start',
      message: expect.stringMatching(/^Install PowerShell 7.*pwsh: command not found/) as string,
    });
  });
});

describe('keepalive', () => {
  afterEach(() => jest.useRealTimers());

  it('ends a session whose packets stop, and keeps its output', async () => {
    installSkippableClock();
    const sshd = await startServerForTest();
    const proxy = await startProxyForTest({ targetPort: sshd.port });
    const probe = new SessionProbe();
    await probe.connect(createLogin(sshd, { port: proxy.port }));
    const running = probe.session.run('"before"; Start-Sleep 60');
    await pollUntil(() => probe.stdout !== '');

    proxy.injectFault('stall');
    await skipToKeepaliveTimeout();

    expect([(await running).status, probe.stdout]).toEqual(['unknown', 'before\n']);
    expect([probe.states.at(-1), probe.failure]).toEqual(['closed', { kind: 'connectionLost' }]);
  });

  it('keeps a session open through a silent command', async () => {
    const probe = new SessionProbe({ keepaliveIntervalMs: 500 });
    await probe.connect(createLogin(await startServerForTest()));

    expect((await probe.session.run('Start-Sleep 3')).status).toBe('ok');
  });

  it('sends a probe at once for checkConnection', async () => {
    const sshd = await startServerForTest({ configLines: ['LogLevel DEBUG1'] });
    const probe = new SessionProbe({ keepaliveIntervalMs: 600_000 });
    await probe.connect(createLogin(sshd));

    probe.session.checkConnection();

    await pollUntil(() => sshd.getLog().includes('rtype keepalive@openssh.com'));
    expect(probe.states.at(-1)).toBe('connected');
  });
});
