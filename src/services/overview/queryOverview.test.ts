import { OVERVIEW_PART_TIMEOUT_MS } from '@/constants/limits';

import type { SessionQueries } from '../remote/RemoteSession';
import { DISKS_SCRIPT } from './overviewScripts';
import { queryOverview, type Overview } from './queryOverview';

const EMPTY_PART = { count: 0, items: [] };

const QUERIES_WITH_BLOCKED_DISKS: SessionQueries = {
  runQuery: (script, _parameters, signal) =>
    new Promise((resolve, reject) => {
      if (script.includes(DISKS_SCRIPT)) signal?.addEventListener('abort', () => reject(new Error('aborted')));
      else resolve(EMPTY_PART);
    }),
};

async function readOverviewUntilTimeout() {
  const overview: Overview = {};
  const { signal } = new AbortController();
  const pendingRead = queryOverview(QUERIES_WITH_BLOCKED_DISKS, (update) => Object.assign(overview, update), signal);
  await jest.advanceTimersByTimeAsync(OVERVIEW_PART_TIMEOUT_MS);
  await pendingRead;
  return overview;
}

describe('a part that exceeds its timeout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('reports the timeout', async () => {
    expect((await readOverviewUntilTimeout()).disks).toEqual({ errorMessage: 'The server took too long to answer.' });
  });

  it('does not prevent the later parts', async () => {
    expect(await readOverviewUntilTimeout()).toMatchObject({ processes: EMPTY_PART, cpu: EMPTY_PART });
  });
});
