import type { JumpHost } from '@/services/remote/RemoteSession';
import { SessionError } from '@/services/remote/SessionFailure';
import type { Server } from '@/services/storage/serverSchema';

import type { EnteredSecret, PromptsStore } from '../promptsStore';
import type { ServersStore } from '../serversStore';
import { getCredentialKey } from './PasswordGate';
import { SignInBatch } from './SignInBatch';

type FoundSecret = EnteredSecret & { isStored?: boolean };

export type SignIn = JumpHost & FoundSecret;

/** Finds the secret of a server and of its jump hosts, in secure storage or by asking the user. */
export class SignInResolver {
  /** The `secretRef` that a server had when it refused the sign-in. Saving another secret changes the reference. */
  private readonly refusedSecretRefs = new Map<string, string | undefined>();
  /** The passwords that any server refused. A batch uses one again only after the user has typed it. */
  private readonly refusedCredentialKeys = new Set<string>();
  /** The passwords that were refused in a batch, where servers share accounts. A single connection asks first too. */
  private readonly batchRefusedCredentialKeys = new Set<string>();

  constructor(
    private readonly servers: ServersStore,
    private readonly prompts: PromptsStore,
  ) {}

  createBatch(): SignInBatch {
    return new SignInBatch(new Set(this.refusedCredentialKeys));
  }

  /** Ordered from the phone to `server`. Rejects with a SessionError. */
  async resolveJumpHosts(server: Server, signal?: AbortSignal, batch?: SignInBatch): Promise<SignIn[]> {
    const signIns: SignIn[] = [];
    for (const jumpServer of this.listJumpServers(server)) {
      signIns.push(await this.resolveSignIn(jumpServer, signal, batch));
    }
    return signIns;
  }

  /** Rejects with a SessionError when the user cancels. */
  async resolveSignIn(server: Server, signal?: AbortSignal, batch?: SignInBatch): Promise<SignIn> {
    const findSecret = (): Promise<FoundSecret | null> => this.findSecret(server, signal, batch);
    const secret = await (batch ? batch.findSecretOnce(server, findSecret) : findSecret());
    if (!secret) throw new SessionError({ kind: 'cancelled' });
    return { server, ...secret };
  }

  recordRefusal(signIn: SignIn, batch?: SignInBatch): void {
    const { server } = signIn;
    this.refusedSecretRefs.set(server.id, server.secretRef);
    if (server.authMethod !== 'password') return;
    this.refusedCredentialKeys.add(getCredentialKey(signIn));
    if (batch) this.batchRefusedCredentialKeys.add(getCredentialKey(signIn));
  }

  /** A typed secret is stored only now that the server has accepted it. */
  async recordSuccess(signIn: SignIn): Promise<void> {
    const { server, secret, shouldRemember, isStored } = signIn;
    if (!isStored) this.refusedCredentialKeys.delete(getCredentialKey(signIn));
    this.batchRefusedCredentialKeys.delete(getCredentialKey(signIn));
    if (shouldRemember) await this.servers.getState().updateServer(server.id, {}, secret);
  }

  private async findSecret(server: Server, signal?: AbortSignal, batch?: SignInBatch): Promise<FoundSecret | null> {
    const secret = await this.readStoredSecret(server);
    const wasRefused =
      (this.refusedSecretRefs.has(server.id) && this.refusedSecretRefs.get(server.id) === server.secretRef) ||
      (secret !== null && this.wasRefusedElsewhere({ server, secret }, batch));
    // Repeating a wrong password locks a domain account. A key may have been installed on the server since.
    const canUseStoredSecret = !wasRefused || server.authMethod === 'key';
    if (secret !== null && canUseStoredSecret) return { secret, shouldRemember: false, isStored: true };

    const askUser = (): Promise<EnteredSecret | null> =>
      this.prompts.getState().requestSecret(server, { wasRefused, canShare: batch !== undefined, signal });
    return batch ? batch.askUnlessShared(server, askUser) : askUser();
  }

  private wasRefusedElsewhere(hop: JumpHost, batch?: SignInBatch): boolean {
    return batch ? batch.wasRefused(hop) : this.batchRefusedCredentialKeys.has(getCredentialKey(hop));
  }

  /** A locked or damaged keychain must not prevent connecting, because the user can type the secret. */
  private readStoredSecret(server: Server): Promise<string | null> {
    return this.servers
      .getState()
      .readSecret(server.id)
      .catch(() => null);
  }

  private listJumpServers(server: Server): Server[] {
    const route = [server];
    for (let jumpServerId = server.jumpServerId; jumpServerId !== undefined; jumpServerId = route[0]?.jumpServerId) {
      const jumpServer = this.servers.getState().getServer(jumpServerId);
      if (jumpServer?.protocol !== 'ssh') {
        throw createRouteError('Its jump host is no longer a saved SSH server. Edit the server and choose another.');
      }
      if (route.some(({ id }) => id === jumpServer.id)) {
        throw createRouteError(`Its jump hosts lead back to ${jumpServer.name}. Edit the server and choose another.`);
      }
      route.unshift(jumpServer);
    }
    return route.slice(0, -1);
  }
}

function createRouteError(detail: string): SessionError {
  return new SessionError({ kind: 'unreachable', detail });
}
