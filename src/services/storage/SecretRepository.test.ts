import { MemoryKeyValueStore } from '@test/support/MemoryKeyValueStore';
import { MemorySecretStore } from '@test/support/MemorySecretStore';

import { RecordStorage } from './RecordStorage';
import { SecretRepository } from './SecretRepository';

const OWNER_KEY = 'owner:1';

function createRepository() {
  const secretStore = new MemorySecretStore();
  const storage = new RecordStorage(new MemoryKeyValueStore());
  const secrets = new SecretRepository(storage, secretStore);
  const saveSecret = (secret: string, previousRef?: string) =>
    secrets.replaceSecret({
      ownerKey: OWNER_KEY,
      secret,
      previousRef,
      writeOwner: (secretRef) => storage.writeRecord(OWNER_KEY, { secretRef }).then(() => secretRef),
    });
  return { secretStore, storage, secrets, saveSecret };
}

it('reads back a secret that spans several chunks', async () => {
  const { secrets, saveSecret } = createRepository();
  const secret = 'pä§s 😀 '.repeat(900);

  expect(await secrets.readSecret(await saveSecret(secret))).toBe(secret);
});

it('deletes the previous secret after replacing it', async () => {
  const { secretStore, saveSecret } = createRepository();

  await saveSecret('second', await saveSecret('first'));

  expect(secretStore.values.size).toBe(1);
});

it('keeps the previous secret when secure storage refuses the new one', async () => {
  const { secrets, secretStore, saveSecret } = createRepository();
  const secretRef = await saveSecret('first');
  secretStore.onBeforeWrite = () => {
    throw new Error('keychain is locked');
  };

  await expect(saveSecret('second', secretRef)).rejects.toThrow('Could not save');

  expect(await secrets.readSecret(secretRef)).toBe('first');
});

it('returns null when secure storage has lost the secret', async () => {
  const { secrets, secretStore, saveSecret } = createRepository();
  const secretRef = await saveSecret('first');

  secretStore.values.clear();

  expect(await secrets.readSecret(secretRef)).toBeNull();
});

it('deletes a secret whose owner is gone', async () => {
  const { secrets, secretStore, storage, saveSecret } = createRepository();
  await saveSecret('first');
  await storage.removeRecords([OWNER_KEY]);

  await secrets.deleteOrphanedSecrets();

  expect(secretStore.values.size).toBe(0);
});

it('keeps a secret that its owner refers to', async () => {
  const { secrets, saveSecret } = createRepository();
  const secretRef = await saveSecret('first');

  await secrets.deleteOrphanedSecrets();

  expect(await secrets.readSecret(secretRef)).toBe('first');
});
