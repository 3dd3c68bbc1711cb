import type { RecordStorage } from './RecordStorage';
import type { SecretRepository } from './SecretRepository';
import { serverSchema, type Server } from './serverSchema';

const KEY_PREFIX = 'server:';

export class ServerRepository {
  constructor(
    private readonly storage: RecordStorage,
    private readonly secrets: SecretRepository,
  ) {}

  listServers(): Promise<Server[]> {
    return this.storage.readRecords(KEY_PREFIX, serverSchema);
  }

  /** `secret` replaces the stored secret. `null` deletes it, and `undefined` keeps it. */
  async writeServer(server: Server, secret?: string | null): Promise<Server> {
    if (secret === undefined) return this.writeRecord(server);
    if (secret === null) {
      const storedServer = await this.writeRecord({ ...server, secretRef: undefined });
      await this.secrets.releaseSecret(server.secretRef);
      return storedServer;
    }
    return this.secrets.replaceSecret({
      ownerKey: KEY_PREFIX + server.id,
      secret,
      previousRef: server.secretRef,
      writeOwner: (secretRef) => this.writeRecord({ ...server, secretRef }),
    });
  }

  async readSecret(server: Server): Promise<string | null> {
    return server.secretRef === undefined ? null : this.secrets.readSecret(server.secretRef);
  }

  async deleteServer(server: Server): Promise<void> {
    await this.storage.removeRecords([KEY_PREFIX + server.id]);
    await this.secrets.releaseSecret(server.secretRef);
  }

  /** Completes an interrupted deletion. Each of `keyPrefixes` continues with a server's id. */
  removeOrphanedRecords(keyPrefixes: string[]): Promise<void> {
    return this.storage.removeOrphanedRecords(KEY_PREFIX, keyPrefixes);
  }

  private async writeRecord(server: Server): Promise<Server> {
    const validServer = serverSchema.parse(server);
    await this.storage.writeRecord(KEY_PREFIX + server.id, validServer);
    return validServer;
  }
}
