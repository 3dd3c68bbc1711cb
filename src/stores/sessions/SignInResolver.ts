import type { JumpHost } from '@/services/remote/RemoteSession';
import { SessionError } from '@/services/remote/SessionFailure';
import type { Server } from '@/services/storage/serverSchema';

import type { EnteredSecret, PromptsStore } from '../promptsStore';
import type { ServersStore } from '../serversStore';

export type SignIn = JumpHost & EnteredSecret;

/** Finds the secret of a server and of its jump hosts, in secure storage or by asking the user. */
export class SignInResolver {
  /** The `secretRef` that a server had when it refused the sign-in. Saving another secret changes the reference. */
  private readonly refusedSecretRefs = new Map<string, string | undefined>();

  constructor(
    private readonly servers: ServersStore,
    private readonly prompts: PromptsStore,
  ) {}

  /** Ordered from the phone to `server`. Rejects with a SessionError. */
  async resolveJumpHosts(server: Server, signal?: AbortSignal): Promise<SignIn[]> {
    const signIns: SignIn[] = [];
    for (const jumpServer of this.listJumpServers(server)) signIns.push(await this.resolveSignIn(jumpServer, signal));
    return signIns;
  }

  /** Rejects with a SessionError when the user cancels. */
  async resolveSignIn(server: Server, signal?: AbortSignal): Promise<SignIn> {
    const wasRefused =
      this.refusedSecretRefs.has(server.id) && this.refusedSecretRefs.get(server.id) === server.secretRef;
    // Repeating a wrong password locks a domain account. A key may have been installed on the server since.
    const canUseStoredSecret = !wasRefused || server.authMethod === 'key';
    const storedSecret = canUseStoredSecret ? await this.readStoredSecret(server) : null;
    if (storedSecret !== null) return { server, secret: storedSecret, shouldRemember: false };

    const enteredSecret = await this.prompts.getState().requestSecret(server, { wasRefused, signal });
    if (!enteredSecret) throw new SessionError({ kind: 'cancelled' });
    return { server, ...enteredSecret };
  }

  recordRefusal(server: Server): void {
    this.refusedSecretRefs.set(server.id, server.secretRef);
  }

  /** A typed secret is stored only now that the server has accepted it. */
  async recordSuccess({ server, secret, shouldRemember }: SignIn): Promise<void> {
    if (shouldRemember) await this.servers.getState().updateServer(server.id, {}, secret);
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
