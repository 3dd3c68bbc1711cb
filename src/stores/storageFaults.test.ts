import { isDeepStrictEqual } from 'node:util';

import { readUserData, type UserData } from '@test/support/storage/readUserData';
import { createSampleDevice } from '@test/support/storage/sampleData';
import { TestDevice, type StorageSnapshot } from '@test/support/storage/TestDevice';
import { ATOMIC_ACTIONS, REPEATABLE_ACTIONS, type WritingAction } from '@test/support/storage/writingActions';

jest.mock('@/protocols/psrp/generateRsaKey', () => ({
  generateRsaKey: () => Promise.resolve({ n: 3233n, e: 17n, d: 413n }),
}));

type WriteFault = (writeIndex: number, faultIndex: number) => boolean;

/** Each returns whether the write at `writeIndex` fails. After an interruption, no write reaches storage. */
const WRITE_FAULTS: Record<string, WriteFault> = {
  failure: (writeIndex, faultIndex) => writeIndex === faultIndex,
  interruption: (writeIndex, faultIndex) => writeIndex >= faultIndex,
};

let sampleSnapshot: StorageSnapshot;

beforeAll(async () => {
  sampleSnapshot = (await createSampleDevice()).createSnapshot();
});

/** Replaces the ids and times that differ between two runs of one action. */
function normalizeText(text: string) {
  return text.replace(/[\da-f]{8}-[\da-f-]{27}/g, '<id>').replace(/\d{4}-\d\d-\d\dT[\d:.]+Z/g, '<time>');
}

/** A repeated action writes a draft's snapshot again, under the next version. */
function normalizeKey(key: string) {
  return normalizeText(key).replace(/:draft:\d+:/, ':draft:<version>:');
}

/** The keys are listed after the relaunch, so that they show any orphan which it failed to remove. */
async function readStateAfterRelaunch(device: TestDevice) {
  const userData = JSON.parse(normalizeText(JSON.stringify(await readUserData(device)))) as UserData;
  const { records, secrets } = device.createSnapshot();
  return {
    userData,
    recordKeys: Object.keys(records).map(normalizeKey).sort(),
    secretKeys: Object.keys(secrets).map(normalizeText).sort(),
  };
}

async function runAction(action: WritingAction, shouldFailWrite: (writeIndex: number) => boolean = () => false) {
  const device = new TestDevice(sampleSnapshot);
  const stores = await device.launchApp();
  let writeCount = 0;
  device.interceptWrites(() => {
    if (shouldFailWrite(writeCount++)) throw new Error('Injected write fault');
  });
  const isRejected = await action(stores, device).then(
    () => false,
    () => true,
  );
  device.interceptWrites(() => undefined);
  return { device, writeCount, isRejected, state: await readStateAfterRelaunch(device) };
}

/** Runs `action` without a fault, then once with each kind of fault at each of its writes. */
async function sweepWrites(action: WritingAction) {
  const initialState = await readStateAfterRelaunch(new TestDevice(sampleSnapshot));
  const { writeCount, isRejected, state: finalState } = await runAction(action);
  expect(isRejected).toBe(false);
  expect(finalState.userData).not.toEqual(initialState.userData);
  const runs = [];
  for (const [faultName, writeFault] of Object.entries(WRITE_FAULTS)) {
    for (let faultIndex = 0; faultIndex < writeCount; faultIndex += 1) {
      const run = await runAction(action, (writeIndex) => writeFault(writeIndex, faultIndex));
      runs.push({ ...run, label: `${faultName} at write ${faultIndex}` });
    }
  }
  return { initialState, finalState, runs };
}

it.each(Object.entries(ATOMIC_ACTIONS))('%s either completes, or rejects and changes nothing', async (_, action) => {
  const { initialState, finalState, runs } = await sweepWrites(action);

  for (const { label, isRejected, state } of runs) {
    expect({ label, ...state }).toEqual({ label, ...(isRejected ? initialState : finalState) });
  }
});

describe.each(Object.entries(REPEATABLE_ACTIONS))('%s', (_, action) => {
  it('leaves each item in its initial or its final state', async () => {
    const { initialState, finalState, runs } = await sweepWrites(action);

    for (const { label, state } of runs) {
      const damagedNames = Object.keys({ ...initialState.userData, ...state.userData }).filter((name) =>
        [initialState, finalState].every(({ userData }) => !isDeepStrictEqual(userData[name], state.userData[name])),
      );
      expect({ label, damagedNames }).toEqual({ label, damagedNames: [] });
    }
  });

  it('completes when it is repeated after a relaunch', async () => {
    const { finalState, runs } = await sweepWrites(action);

    for (const { label, device } of runs.filter(({ isRejected }) => isRejected)) {
      await action(await device.launchApp(), device);
      expect({ label, ...(await readStateAfterRelaunch(device)) }).toEqual({ label, ...finalState });
    }
  });
});
