import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStore } from '@/services/storage/KeyValueStore';
import type { SecretStore } from '@/services/storage/SecretStore';

export function createIndexedDbStores(): { keyValueStore: KeyValueStore; secretStore: SecretStore } {
  const records = createStore('poshdeck-records', 'values');
  const secrets = createStore('poshdeck-secrets', 'values');
  return {
    keyValueStore: {
      getItem: async (key) => (await get<string>(key, records)) ?? null,
      multiGet: async (requestedKeys) => {
        const values = await getMany<string>([...requestedKeys], records);
        return requestedKeys.map((key, index) => [key, values[index] ?? null] as const);
      },
      multiSet: (entries) => setMany(entries, records),
      multiRemove: (removedKeys) => delMany([...removedKeys], records),
      getAllKeys: () => keys<string>(records),
    },
    secretStore: {
      getItem: async (key) => (await get<string>(key, secrets)) ?? null,
      setItem: (key, value) => set(key, value, secrets),
      removeItem: (key) => del(key, secrets),
    },
  };
}
