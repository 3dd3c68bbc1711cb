import type { Browser } from '@playwright/test';

import { GatewayRemoteSession, type GatewayTimeouts } from '@/services/remote/gateway/GatewayRemoteSession';
import type { SessionState } from '@/services/remote/RemoteSession';
import type { SessionFailure } from '@/services/remote/SessionFailure';
import type { Server } from '@/services/storage/serverSchema';
import type { RunningMockGateway } from '@dev/servers/gateway/startMockGateway';
import { createServer } from '@test/support/createServer';

import { ChromiumGatewayBrowser } from './ChromiumGatewayBrowser';

/** The shipped session, connected to a mock gateway through Chromium, with a record of its events. */
export class GatewayClient {
  readonly browser: ChromiumGatewayBrowser;
  readonly session: GatewayRemoteSession;
  readonly output = { stdout: '', warning: '', error: '', info: '' };
  state: SessionState = 'idle';
  failure: SessionFailure | undefined;

  constructor(
    browser: Browser,
    private readonly mock: RunningMockGateway,
    timeouts: Partial<GatewayTimeouts> = {},
  ) {
    this.browser = new ChromiumGatewayBrowser(browser);
    this.session = new GatewayRemoteSession(this.browser, timeouts);
    for (const stream of ['stdout', 'warning', 'error', 'info'] as const) {
      this.session.on(stream, (text) => (this.output[stream] += text));
    }
    this.session.on('state', (state, failure) => {
      this.state = state;
      this.failure = failure;
    });
  }

  async connect(overrides: Partial<Server> = {}, password = this.mock.gateway.password): Promise<void> {
    const { port, gateway } = this.mock;
    const address = { host: '127.0.0.1', port, gatewayPath: gateway.applicationPath };
    const server = createServer({ protocol: 'web', username: gateway.username, ...address, ...overrides });
    await this.session.connect(server, password);
  }
}
