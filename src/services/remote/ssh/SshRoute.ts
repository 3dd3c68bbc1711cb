import type { ByteStream, ConnectStream } from '@/protocols/ByteStream';
import type { Challenge } from '@/protocols/ssh/authentication/challenges';
import type { SshConnection } from '@/protocols/ssh/connection/SshConnection';
import { connectSsh } from '@/protocols/ssh/connectSsh';
import type { PublicKeyDescription } from '@/protocols/ssh/keys/describePublicKey';
import { decodeStoredKey } from '@/protocols/ssh/keys/keyFiles';
import { SshError } from '@/protocols/ssh/SshError';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import type { Server, TrustedHostKey } from '../../storage/serverSchema';
import type { JumpHost, SignInGuard } from '../RemoteSession';
import { SessionError, type SessionFailure } from '../SessionFailure';
import type { SessionPrompt } from '../SessionPrompt';
import { cleanServerText, summarizeServerText } from './serverText';
import { toSessionFailure } from './toSessionFailure';

interface RouteOptions {
  connectStream: ConnectStream;
  keepaliveIntervalMs?: number;
  guard?: SignInGuard;
  /** Shows the prompt that `createPrompt` builds, and resolves with the value that its `respond` receives. */
  askUser<Answer>(createPrompt: (respond: (answer: Answer) => void) => SessionPrompt): Promise<Answer>;
  onBanner(text: string): void;
  onHostKeyTrusted(serverId: string, hostKey: TrustedHostKey): void;
}

/** The chain of SSH connections from the phone, through any jump hosts, to one server. */
export class SshRoute {
  /** The first failure on any hop. Those of later hops follow from it. */
  failure: SessionFailure | null = null;

  private readonly abortController = new AbortController();
  private readonly connections: SshConnection[] = [];
  private tcpStream: ByteStream | null = null;
  private currentServer: Server | null = null;

  constructor(
    private readonly target: JumpHost,
    private readonly jumpHosts: JumpHost[],
    private readonly options: RouteOptions,
  ) {}

  /** Returns the connection to the target. Rejects with a SessionError. */
  async connect(): Promise<SshConnection> {
    for (const jumpHost of this.jumpHosts) await this.connectHop(jumpHost);
    return this.connectHop(this.target);
  }

  /** Names the jump host when `server`, by default the one being connected, is one. */
  locateFailure(failure: SessionFailure, server = this.currentServer): SessionFailure {
    if (!server || server === this.target.server) return failure;
    return { ...failure, jumpServer: { id: server.id, name: server.name } };
  }

  probe(): void {
    for (const connection of this.connections) connection.probe();
  }

  /** Also cancels a pending `connect`. */
  close(): void {
    this.abortController.abort();
    for (const connection of [...this.connections].reverse()) connection.close();
    this.tcpStream?.close();
  }

  private async connectHop({ server, secret }: JumpHost): Promise<SshConnection> {
    this.currentServer = server;
    try {
      // The first use of a curve blocks while it builds its tables, so the connecting state renders first.
      if (server.authMethod === 'key') await yieldToEventLoop();
      const credential = server.authMethod === 'key' ? { privateKey: decodeStoredKey(secret) } : { password: secret };
      const connection = await connectSsh(await this.openStream(server), {
        ...credential,
        username: server.username,
        hostKeyType: server.trustedHostKey?.keyType,
        // A jump host carries encrypted data, which does not compress.
        isCompressionEnabled: server === this.target.server,
        keepaliveIntervalMs: this.options.keepaliveIntervalMs,
        verifyHostKey: async (hostKey) => {
          await this.verifyHostKey(server, hostKey);
          await this.options.guard?.beforeSignIn({ server, secret });
        },
        askUser: (challenge) => this.answerChallenge(server, challenge),
        onBanner: (text) => this.options.onBanner(`${cleanServerText(text)}\n`),
        onFailure: (error) => (this.failure ??= this.locateFailure(toSessionFailure(error), server)),
      });
      this.connections.push(connection);
      this.options.guard?.afterSignIn();
      return connection;
    } catch (cause) {
      const failure = toSessionFailure(cause);
      if (failure.kind === 'connectionLost')
        failure.detail = 'The connection closed before sign-in finished. Try again.';
      this.failure ??= this.locateFailure(failure);
      throw new SessionError(this.failure, { cause });
    }
  }

  private openStream(server: Server): Promise<ByteStream> {
    const jumpConnection = this.connections.at(-1);
    return jumpConnection ? this.openTunnel(jumpConnection, server) : this.openTcpStream(server);
  }

  private async openTcpStream({ host, port }: Server): Promise<ByteStream> {
    const { signal } = this.abortController;
    if (signal.aborted) throw new SessionError({ kind: 'cancelled' });
    this.tcpStream = await this.options.connectStream(host, port, signal).catch((cause: unknown) => {
      throw new SessionError({ kind: 'unreachable' }, { cause });
    });
    if (signal.aborted) this.tcpStream.close();
    return this.tcpStream;
  }

  private async openTunnel(jumpConnection: SshConnection, { host, port }: Server): Promise<ByteStream> {
    try {
      return await jumpConnection.openTunnel(host, port);
    } catch (error) {
      if (error instanceof SshError && error.kind === 'requestRefused') {
        const detail = `It could not connect to ${host}, port ${port} (${summarizeServerText(error.serverText)}). Check that address, and that the jump host allows TCP forwarding.`;
        const jumpServer = this.jumpHosts[this.connections.length - 1]?.server;
        this.failure ??= this.locateFailure({ kind: 'unreachable', detail }, jumpServer);
      }
      throw error;
    }
  }

  private async verifyHostKey(server: Server, offeredKey: PublicKeyDescription): Promise<void> {
    const trustedKey = server.trustedHostKey;
    if (trustedKey?.fingerprint === offeredKey.fingerprint) return;
    if (trustedKey) throw new SessionError({ kind: 'hostKeyChanged', trustedKey, offeredKey });

    const isTrusted = await this.options.askUser<boolean>((respond) => ({
      kind: 'hostKey',
      host: server.host,
      jumpServer: server === this.target.server ? undefined : { id: server.id, name: server.name },
      ...offeredKey,
      respond,
    }));
    if (!isTrusted) throw new SessionError({ kind: 'cancelled' });
    this.options.onHostKeyTrusted(server.id, { ...offeredKey, trustedAt: new Date().toISOString() });
  }

  private async answerChallenge(server: Server, { name, instruction, prompts }: Challenge): Promise<string[]> {
    const answers = await this.options.askUser<string[] | null>((respond) => ({
      kind: 'fields',
      // The caption is the app's own, so one hop cannot pose as another.
      caption: `Sign in to ${server.name}`,
      message: cleanServerText(`${name}\n${instruction}`).trim(),
      fields: prompts.map(({ text, isEchoed }) => ({
        label: summarizeServerText(text).replace(/:$/, ''),
        isSecret: !isEchoed,
      })),
      respond,
    }));
    if (!answers) throw new SessionError({ kind: 'cancelled' });
    return answers;
  }
}
