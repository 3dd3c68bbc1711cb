import pLimit from 'p-limit';

import type { JumpHost } from '@/services/remote/RemoteSession';
import type { Server } from '@/services/storage/serverSchema';

import type { EnteredSecret } from '../promptsStore';
import { getCredentialKey, PasswordGate } from './PasswordGate';

type PendingSecret = Promise<EnteredSecret | null>;

/** What the connections of one run on many servers share. The typed passwords are discarded with it. */
export class SignInBatch {
  readonly gate = new PasswordGate();
  private readonly secretsByServerId = new Map<string, PendingSecret>();
  private readonly sharedSecretsByUsername = new Map<string, EnteredSecret>();
  private readonly askExclusively = pLimit(1);

  constructor(private readonly refusedCredentialKeys: ReadonlySet<string>) {}

  /** Whether any server refused this password before the batch began. `gate` handles later refusals. */
  wasRefused(hop: JumpHost): boolean {
    return this.refusedCredentialKeys.has(getCredentialKey(hop));
  }

  /** A jump host is on many routes, and its secret is looked up or asked for once. */
  findSecretOnce(server: Server, findSecret: () => PendingSecret): PendingSecret {
    const secret = this.secretsByServerId.get(server.id) ?? findSecret();
    this.secretsByServerId.set(server.id, secret);
    return secret;
  }

  /** Asks for one secret at a time, because a password that the user shares answers the later questions. */
  askUnlessShared(server: Server, askUser: () => PendingSecret): PendingSecret {
    if (server.authMethod === 'key') return askUser();
    const username = server.username.toLowerCase();
    return this.askExclusively(async () => {
      const secret = this.sharedSecretsByUsername.get(username) ?? (await askUser());
      if (secret?.shouldShare) this.sharedSecretsByUsername.set(username, secret);
      return secret;
    });
  }
}
