import { generateRsaKey } from '@/protocols/psrp/generateRsaKey';
import { RecordStorage } from '@/services/storage/RecordStorage';
import { SecretRepository } from '@/services/storage/SecretRepository';
import { MemoryKeyValueStore } from '@test/support/MemoryKeyValueStore';
import { MemorySecretStore } from '@test/support/MemorySecretStore';

import { RsaKeyRepository } from './RsaKeyRepository';

// The integration tests prove real keys against PowerShell 7.5.
jest.mock('@/protocols/psrp/generateRsaKey');

const KEY = { n: 3233n, e: 17n, d: 413n };

function createDevice() {
  jest.mocked(generateRsaKey).mockReset().mockResolvedValue(KEY);
  const storage = new RecordStorage(new MemoryKeyValueStore());
  const secretStore = new MemorySecretStore();
  const secrets = new SecretRepository(storage, secretStore);
  return { secretStore, secrets, launchRepository: () => new RsaKeyRepository(storage, secrets) };
}

describe('RsaKeyRepository', () => {
  it('generates one key for concurrent requests', async () => {
    const repository = createDevice().launchRepository();

    await Promise.all([repository.getKey(), repository.getKey()]);

    expect(generateRsaKey).toHaveBeenCalledTimes(1);
  });

  it('reads the same key at the next launch', async () => {
    const { secrets, launchRepository } = createDevice();
    await launchRepository().getKey();
    await secrets.deleteOrphanedSecrets();

    expect(String((await launchRepository().getKey()).d)).toBe('413');
    expect(generateRsaKey).toHaveBeenCalledTimes(1);
  });

  it('generates another key on a restored phone', async () => {
    const { secretStore, launchRepository } = createDevice();
    await launchRepository().getKey();
    secretStore.values.clear();

    await launchRepository().getKey();

    expect(generateRsaKey).toHaveBeenCalledTimes(2);
  });

  it('returns the key when secure storage refuses it', async () => {
    const { secretStore, launchRepository } = createDevice();
    secretStore.onBeforeWrite = () => {
      throw new Error('Keychain is locked');
    };

    expect(await launchRepository().getKey()).toBe(KEY);
  });
});
