import fc from 'fast-check';

import { CONNECT_TIMEOUT_MS } from '@/constants/limits';

import { pollUntil } from '../support/pollUntil';
import type { LinkFault, LinkProxy } from '../support/startLinkProxy';
import { startOpenSshServer, type OpenSshServer } from '../support/startOpenSshServer';
import { createLogin, SessionProbe } from './SessionProbe';
import { installSkippableClock, skipToKeepaliveTimeout } from './skippableClock';
import { startProxyForTest } from './testServers';

/**
 * The compressed size of PowerShell's greeting varies by about 600 bytes between processes. A fault must precede its
 * end on every connection, so the stage ends a margin before the shortest of several samples.
 */
const GREETING_SAMPLE_COUNT = 5;
const GREETING_MARGIN_BYTES = 300;

let sshd: OpenSshServer;
const stageOffsets = { versionLine: 0, signIn: 0, connected: 0 };

/** Seeded faults, each with its position in a stage as a percentage. */
function sampleFaults(count: number, seed: number) {
  const percentage = fc.noBias(fc.integer({ min: 0, max: 9999 })).map((value) => value / 100);
  return fc.sample(fc.tuple(fc.constantFrom<LinkFault>('cut', 'stall'), percentage), { seed, numRuns: count });
}

async function expectNoLeak(proxy: LinkProxy) {
  await pollUntil(() => proxy.countConnections() === 0 && sshd.countSessionProcesses() === 0);
  // Runs the zero-delay timers that only yield to the event loop.
  await jest.advanceTimersByTimeAsync(0);
  expect(jest.getTimerCount()).toBe(0);
}

beforeAll(async () => {
  sshd = await startOpenSshServer({ banner: 'Marks the sign-in stage' });
});
afterAll(() => sshd.stop());

beforeEach(installSkippableClock);
afterEach(() => jest.useRealTimers());

describe('while connecting', () => {
  beforeAll(async () => {
    const connectedOffsets = [];
    for (let index = 0; index < GREETING_SAMPLE_COUNT; index += 1) {
      const proxy = await startProxyForTest({ targetPort: sshd.port });
      const probe = new SessionProbe();
      probe.session.once('info', () => (stageOffsets.signIn = proxy.getByteCounts().toClient));
      await probe.connect(createLogin(sshd, { port: proxy.port }));
      connectedOffsets.push(proxy.getByteCounts().toClient);
      await probe.session.close();
    }
    stageOffsets.connected = Math.min(...connectedOffsets) - GREETING_MARGIN_BYTES;
  });

  describe.each([
    ['versionLine', 'signIn', 140],
    ['signIn', 'connected', 40],
  ] as const)('from %s to %s', (firstStage, lastStage, faultCount) => {
    it.each(sampleFaults(faultCount, 1))('a %s at %d percent fails the session cleanly', async (kind, percentage) => {
      const stageByteCount = stageOffsets[lastStage] - stageOffsets[firstStage];
      const afterByteCount = stageOffsets[firstStage] + Math.floor((stageByteCount * percentage) / 100);
      const proxy = await startProxyForTest({ targetPort: sshd.port, fault: { kind, afterByteCount } });
      const probe = new SessionProbe({ connectTimeoutMs: CONNECT_TIMEOUT_MS });

      const failure = probe.getConnectFailure(createLogin(sshd, { port: proxy.port }));
      await pollUntil(() => proxy.getByteCounts().toClient === afterByteCount);
      if (kind === 'stall') await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);

      expect((await failure)?.kind).toBe(kind === 'cut' ? 'connectionLost' : 'timeout');
      expect(probe.states).toEqual(['connecting', 'failed']);
      await expectNoLeak(proxy);
    });
  });
});

describe('during endless output', () => {
  it.each(sampleFaults(20, 2))('a %s after %d thousand characters keeps the output', async (kind, thousandCount) => {
    const proxy = await startProxyForTest({ targetPort: sshd.port });
    const probe = new SessionProbe();
    await probe.connect(createLogin(sshd, { port: proxy.port }));
    const running = probe.session.run('for ($index = 0; $true; $index++) { "line $index" }');
    await pollUntil(() => probe.stdout.length > thousandCount * 1000);

    proxy.injectFault(kind);
    if (kind === 'stall') await skipToKeepaliveTimeout();

    expect((await running).status).toBe('unknown');
    expect([probe.states.at(-1), probe.failure]).toEqual(['closed', { kind: 'connectionLost' }]);
    const lines = probe.stdout.trimEnd().split('\n');
    expect(lines.filter((line, index) => line !== `line ${index}`)).toEqual([]);
    await expectNoLeak(proxy);
  });
});
