import { z } from 'zod';

import { generateRsaKey, type RsaPrivateKey } from '@/protocols/psrp/generateRsaKey';
import type { RecordStorage } from '@/services/storage/RecordStorage';
import type { SecretRepository } from '@/services/storage/SecretRepository';

/** Supplies the key that protects secure strings on servers before PowerShell 7.6. */
export interface RsaKeyProvider {
  getKey(): Promise<RsaPrivateKey>;
}

const RECORD_KEY = 'remoting-key';

const recordSchema = z.object({ secretRef: z.string() });
const bigintSchema = z.string().transform(BigInt);
const storedKeySchema = z.object({ n: bigintSchema, e: bigintSchema, d: bigintSchema });

/** Generates the key on first use and keeps it in secure storage, because generation takes many seconds on a phone. */
export class RsaKeyRepository implements RsaKeyProvider {
  private keyPromise: Promise<RsaPrivateKey> | null = null;

  constructor(
    private readonly storage: RecordStorage,
    private readonly secrets: SecretRepository,
  ) {}

  getKey(): Promise<RsaPrivateKey> {
    this.keyPromise ??= this.loadKey();
    return this.keyPromise;
  }

  // No server remembers the key. A storage failure therefore costs only another generation, and fails no prompt.
  private async loadKey(): Promise<RsaPrivateKey> {
    const storedKey = await this.readKey().catch(() => null);
    if (storedKey) return storedKey;
    const key = await generateRsaKey();
    await this.writeKey(key).catch(() => undefined);
    return key;
  }

  private async readKey(): Promise<RsaPrivateKey | null> {
    const record = await this.storage.readRecord(RECORD_KEY, recordSchema);
    const secret = record && (await this.secrets.readSecret(record.secretRef));
    return secret ? storedKeySchema.parse(JSON.parse(secret)) : null;
  }

  private async writeKey({ n, e, d }: RsaPrivateKey): Promise<void> {
    await this.secrets.replaceSecret({
      ownerKey: RECORD_KEY,
      secret: JSON.stringify({ n: String(n), e: String(e), d: String(d) }),
      // An unreadable predecessor is deleted as an orphan at the next launch.
      previousRef: undefined,
      writeOwner: (secretRef) => this.storage.writeRecord(RECORD_KEY, { secretRef }),
    });
  }
}
