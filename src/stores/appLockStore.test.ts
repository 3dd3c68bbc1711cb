import { createTestServices } from '@test/support/createTestServices';

import { createAppStores } from './createAppStores';

async function createEnabledLock() {
  const services = createTestServices();
  const { appLock } = await createAppStores(services);
  await appLock.getState().setLockEnabled(true);
  services.authenticateUser.mockClear();
  return { services, appLock };
}

it('starts locked once the lock is enabled', async () => {
  const { services } = await createEnabledLock();

  const { appLock } = await createAppStores(services);

  expect(appLock.getState().isLocked).toBe(true);
});

it('locks in the background', async () => {
  const { appLock } = await createEnabledLock();

  appLock.getState().setActivity('background');

  expect(appLock.getState().isLocked).toBe(true);
});

it('stays locked when authentication is refused', async () => {
  const { services, appLock } = await createEnabledLock();
  services.authenticateUser.mockResolvedValue('refused');
  appLock.getState().setActivity('background');

  await appLock.getState().unlock();

  expect(appLock.getState().isLocked).toBe(true);
});

it('asks once although the passcode screen puts the app in the background', async () => {
  const { services, appLock } = await createEnabledLock();
  services.authenticateUser.mockImplementation(() => {
    appLock.getState().setActivity('background');
    return Promise.resolve('refused');
  });
  appLock.getState().setActivity('background');

  await appLock.getState().unlock();
  appLock.getState().setActivity('active');

  expect(services.authenticateUser).toHaveBeenCalledTimes(1);
});

it('unlocks when the phone no longer has a passcode', async () => {
  const { services, appLock } = await createEnabledLock();
  services.authenticateUser.mockResolvedValue('unavailable');
  appLock.getState().setActivity('background');

  await appLock.getState().unlock();

  expect(appLock.getState().isLocked).toBe(false);
});

it('refuses to enable the lock on a phone without a passcode', async () => {
  const services = createTestServices();
  services.authenticateUser.mockResolvedValue('unavailable');
  const { appLock } = await createAppStores(services);

  await expect(appLock.getState().setLockEnabled(true)).rejects.toThrow('Set a passcode');
});
