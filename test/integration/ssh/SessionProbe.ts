import type { JumpHost, SessionState } from '@/services/remote/RemoteSession';
import { SessionError, type SessionFailure } from '@/services/remote/SessionFailure';
import type { SessionPrompt } from '@/services/remote/SessionPrompt';
import { SshRemoteSession, type SshSessionOptions } from '@/services/remote/SshRemoteSession';
import type { Server } from '@/services/storage/serverSchema';
import { connectNodeStream } from '@test/support/connectNodeStream';
import { createRsaKeyProvider } from '@test/support/createRsaKeyProvider';
import { createServer } from '@test/support/createServer';

import { pollUntil } from '../support/pollUntil';
import type { OpenSshServer } from '../support/startOpenSshServer';

const openSessions: SshRemoteSession[] = [];

afterEach(async () => {
  await Promise.all(openSessions.splice(0).map((session) => session.close()));
});

/** The saved, trusted server for `sshd` and its secret. It signs in with the key unless `overrides` says otherwise. */
export function createLogin(sshd: OpenSshServer, overrides: Partial<Server> = {}): JumpHost {
  const { host, port, username, trustedHostKey } = sshd;
  const server = createServer({ host, port, username, trustedHostKey, authMethod: 'key', ...overrides });
  return { server, secret: server.authMethod === 'key' ? sshd.userKey.privateKey : sshd.password };
}

/** An SshRemoteSession with a record of its events. It closes after the current test. */
export class SessionProbe {
  readonly session: SshRemoteSession;
  readonly states: SessionState[] = [];
  readonly trustedFingerprints: Record<string, string> = {};
  failure: SessionFailure | undefined;
  prompt: SessionPrompt | null = null;
  stdout = '';
  info = '';

  constructor(options: Partial<SshSessionOptions> = {}) {
    this.session = new SshRemoteSession({
      connectStream: connectNodeStream,
      rsaKeyProvider: createRsaKeyProvider(),
      // PowerShell starts slowly on a loaded machine.
      connectTimeoutMs: 50_000,
      ...options,
    });
    this.session.on('state', (state, failure) => {
      this.states.push(state);
      this.failure = failure;
    });
    this.session.on('stdout', (text) => (this.stdout += text));
    this.session.on('info', (text) => (this.info += text));
    this.session.on('prompt', (prompt) => (this.prompt = prompt));
    this.session.on('hostKeyTrusted', (serverId, key) => (this.trustedFingerprints[serverId] = key.fingerprint));
    openSessions.push(this.session);
  }

  connect({ server, secret }: JumpHost, jumpHosts?: JumpHost[]) {
    return this.session.connect(server, secret, jumpHosts);
  }

  /** Resolves with `undefined` when the connection succeeds. */
  async getConnectFailure(login: JumpHost, jumpHosts?: JumpHost[]): Promise<SessionFailure | undefined> {
    try {
      await this.connect(login, jumpHosts);
      return undefined;
    } catch (error) {
      if (error instanceof SessionError) return error.failure;
      throw error;
    }
  }

  async waitForPrompt<Kind extends SessionPrompt['kind']>(kind: Kind) {
    await pollUntil(() => this.prompt?.kind === kind);
    return this.prompt as Extract<SessionPrompt, { kind: Kind }>;
  }
}
