import { RsaKeyRepository, type RsaKeyProvider } from '@/services/remote/powershell/RsaKeyRepository';
import { RecordStorage } from '@/services/storage/RecordStorage';
import { SecretRepository } from '@/services/storage/SecretRepository';

import { MemoryKeyValueStore } from './MemoryKeyValueStore';
import { MemorySecretStore } from './MemorySecretStore';

export function createRsaKeyProvider(): RsaKeyProvider {
  const storage = new RecordStorage(new MemoryKeyValueStore());
  return new RsaKeyRepository(storage, new SecretRepository(storage, new MemorySecretStore()));
}
