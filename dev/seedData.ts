import { subDays } from 'date-fns';
import { v4 as createUuid } from 'uuid';

import type { AppServices } from '@/services/AppServices';
import type { Server } from '@/services/storage/serverSchema';
import { createAppStores, type AppStores } from '@/stores/createAppStores';

import type { DevConfiguration } from './DevConfiguration';
import { seedScripts } from './seedScripts';

const FAKE_PASSWORD = 'demo';
const OUTDATED_HOST_KEY = {
  keyType: 'ssh-ed25519',
  fingerprint: 'SHA256:q3Hn8VbTf0LwYk5mRc2ZxJd7Ae9PsUo4Gi1NtBv6KyE',
  trustedAt: '2026-09-14T08:30:00.000Z',
};

type SeedServer = Pick<Server, 'name' | 'host' | 'username'> & Partial<Server>;

async function seedServers(stores: AppStores, devConfiguration?: DevConfiguration): Promise<void> {
  const now = new Date().toISOString();
  const addServer = (server: SeedServer, password: string): Promise<void> =>
    stores.servers
      .getState()
      .addServer(
        { id: createUuid(), protocol: 'ssh', port: 22, authMethod: 'password', createdAt: now, ...server },
        password,
      );

  if (devConfiguration?.localSsh) {
    const { password, fingerprint, ...endpoint } = devConfiguration.localSsh;
    const trustedHostKey = { keyType: 'ecdsa-sha2-nistp256', fingerprint, trustedAt: now };
    await addServer({ name: 'This computer', group: 'Local', ...endpoint, trustedHostKey }, password);
  }
  if (devConfiguration?.mockGateway) {
    const { host, username, password } = devConfiguration.mockGateway;
    await addServer({ name: 'Mock gateway', group: 'Local', protocol: 'web', host, port: 443, username }, password);
  }
  const lastConnectedAt = subDays(now, 1).toISOString();
  await addServer(
    { name: 'Print server', group: 'Simulated', host: 'demo.test', username: 'CORP\\ops', lastConnectedAt },
    FAKE_PASSWORD,
  );
  await addServer({ name: 'Refuses sign-in', group: 'Simulated', host: 'refuse.test', username: 'ops' }, FAKE_PASSWORD);
  await addServer({ name: 'Silent server', group: 'Simulated', host: 'hang.test', username: 'ops' }, FAKE_PASSWORD);
  await addServer({ name: 'Unstable link', group: 'Simulated', host: 'drop.test', username: 'ops' }, FAKE_PASSWORD);
  const hostKeyServer = { group: 'Simulated', host: 'hostkey.test', username: 'admin' };
  await addServer({ name: 'Hyper-V lab', ...hostKeyServer }, FAKE_PASSWORD);
  await addServer({ name: 'Reinstalled server', ...hostKeyServer, trustedHostKey: OUTDATED_HOST_KEY }, FAKE_PASSWORD);
}

/** Fills empty storage, so that a newcomer can run a command at once. */
export async function seedData(services: AppServices, devConfiguration?: DevConfiguration): Promise<void> {
  if ((await services.keyValueStore.getAllKeys()).length > 0) return;
  const stores = await createAppStores(services);
  await seedServers(stores, devConfiguration);
  await seedScripts(stores);
}
