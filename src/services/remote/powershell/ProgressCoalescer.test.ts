import type { ProgressUpdate } from '../RemoteSession';
import { ProgressCoalescer } from './ProgressCoalescer';

function createUpdate(percentComplete: number): ProgressUpdate {
  return { activityId: 1, activity: 'Copy', statusDescription: '', percentComplete, isCompleted: false };
}

function createCoalescer() {
  const updates: ProgressUpdate[] = [];
  return { updates, coalescer: new ProgressCoalescer((update) => updates.push(update)) };
}

describe('ProgressCoalescer', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('passes on the first and the last update of a burst', () => {
    const { coalescer, updates } = createCoalescer();

    for (let percent = 1; percent <= 100; percent += 1) coalescer.addUpdate(createUpdate(percent));
    jest.runAllTimers();

    expect(updates).toEqual([createUpdate(1), createUpdate(100)]);
  });

  it('completes an activity that the script left open', () => {
    const { coalescer, updates } = createCoalescer();
    coalescer.addUpdate(createUpdate(1));
    coalescer.addUpdate(createUpdate(2));

    coalescer.completeActivities();
    jest.runAllTimers();

    expect(updates).toEqual([createUpdate(1), { ...createUpdate(2), isCompleted: true }]);
  });
});
