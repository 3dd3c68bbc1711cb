import version1 from '@test/fixtures/storage/version-1.json';
import { readUserData } from '@test/support/storage/readUserData';
import { TestDevice } from '@test/support/storage/TestDevice';

jest.mock('@/protocols/psrp/generateRsaKey', () => ({
  generateRsaKey: () => Promise.reject(new Error('The stored remoting key was not read')),
}));

// A fixture holds the snapshot of createSampleDevice and the result of readUserData in its release. Never edit one.
describe.each([[1, version1]])('storage of version %i', (_, { snapshot, userData }) => {
  it('opens with all its data', async () => {
    expect(await readUserData(new TestDevice(snapshot))).toMatchObject(userData);
  });

  it('loses no record to the clean-up at launch', async () => {
    const device = new TestDevice(snapshot);

    await readUserData(device);

    expect(device.createSnapshot()).toEqual(snapshot);
  });
});
