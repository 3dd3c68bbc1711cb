import pLimit from 'p-limit';
import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';

import type { RecordStorage } from '../storage/RecordStorage';
import type { SecretRepository } from '../storage/SecretRepository';
import { CLOUD_PROVIDER_IDS, type CloudGrant, type CloudProviderId } from './CloudProvider';

const KEY_PREFIX = 'cloud-account:';
const ACCOUNT_ID_NAMESPACE = '6f1d3c52-8b0e-4a77-9c41-2e5a7d90b6c3';

const cloudAccountSchema = z.object({
  id: z.uuid(),
  provider: z.enum(CLOUD_PROVIDER_IDS),
  displayLabel: z.string(),
  /** Refers to the refresh token. */
  tokenRef: z.string(),
  linkedAt: z.iso.datetime(),
  status: z.enum(['linked', 'expired']),
});

export type CloudAccount = z.infer<typeof cloudAccountSchema>;

/** Operations run one at a time, so that a token rotation cannot restore an account that was just unlinked. */
export class CloudAccountRepository {
  private readonly runExclusively = pLimit(1);
  private readonly accountsById = new Map<string, CloudAccount>();

  constructor(
    private readonly storage: RecordStorage,
    private readonly secrets: SecretRepository,
  ) {}

  async loadAccounts(): Promise<void> {
    const accounts = await this.storage.readRecords(KEY_PREFIX, cloudAccountSchema);
    for (const account of accounts) this.accountsById.set(account.id, account);
  }

  /** In the order of linking. */
  listAccounts(): CloudAccount[] {
    return [...this.accountsById.values()].sort(
      (left, right) => Date.parse(left.linkedAt) - Date.parse(right.linkedAt),
    );
  }

  /** The id derives from the user's identity, so linking the same account again restores its scripts' cloud links. */
  saveGrant(provider: CloudProviderId, grant: CloudGrant): Promise<CloudAccount> {
    const id = createNameBasedUuid(`${provider}:${grant.remoteAccountId}`, ACCOUNT_ID_NAMESPACE);
    const { displayLabel, refreshToken } = grant;
    const linkedAt = new Date().toISOString();
    return this.runExclusively(() =>
      this.writeAccountWithToken({ id, provider, displayLabel, linkedAt, status: 'linked' }, refreshToken),
    );
  }

  readToken(accountId: string): Promise<string | null> {
    return this.runExclusively(() => {
      const account = this.accountsById.get(accountId);
      return account ? this.secrets.readSecret(account.tokenRef) : null;
    });
  }

  replaceToken(account: CloudAccount, refreshToken: string): Promise<void> {
    return this.updateIfStillLinked(account, (current) => this.writeAccountWithToken(current, refreshToken));
  }

  markExpired(account: CloudAccount): Promise<void> {
    return this.updateIfStillLinked(account, (current) => this.writeAccount({ ...current, status: 'expired' }));
  }

  removeAccount(accountId: string): Promise<void> {
    return this.runExclusively(async () => {
      const tokenRef = this.accountsById.get(accountId)?.tokenRef;
      await this.storage.removeRecords([KEY_PREFIX + accountId]);
      this.accountsById.delete(accountId);
      await this.secrets.releaseSecret(tokenRef);
    });
  }

  /** Ignores the late result of a call that began before the account was unlinked or linked again. */
  private updateIfStillLinked(
    account: CloudAccount,
    update: (current: CloudAccount) => Promise<unknown>,
  ): Promise<void> {
    return this.runExclusively(async () => {
      const current = this.accountsById.get(account.id);
      if (current?.linkedAt === account.linkedAt) await update(current);
    });
  }

  private writeAccountWithToken(account: Omit<CloudAccount, 'tokenRef'>, refreshToken: string): Promise<CloudAccount> {
    return this.secrets.replaceSecret({
      ownerKey: KEY_PREFIX + account.id,
      secret: refreshToken,
      previousRef: this.accountsById.get(account.id)?.tokenRef,
      writeOwner: (tokenRef) => this.writeAccount({ ...account, tokenRef }),
    });
  }

  private async writeAccount(account: CloudAccount): Promise<CloudAccount> {
    await this.storage.writeRecord(KEY_PREFIX + account.id, account);
    this.accountsById.set(account.id, account);
    return account;
  }
}
