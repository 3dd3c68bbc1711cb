import { createServer } from '@test/support/createServer';

import { listDependentServers, listJumpCandidates } from './jumpRoutes';

const bastion = createServer({ name: 'bastion' });
const inner = createServer({ name: 'inner', jumpServerId: bastion.id });
const database = createServer({ name: 'database', jumpServerId: inner.id });
const unrelated = createServer({ name: 'unrelated' });
const servers = [bastion, inner, database, unrelated, createServer({ protocol: 'web' })];

it('offers only SSH servers that form no cycle', () => {
  expect(listJumpCandidates(bastion.id, servers)).toEqual([unrelated]);
});

it('lists direct and indirect dependents', () => {
  expect(listDependentServers(bastion.id, servers)).toEqual([inner, database]);
});

it('ends on a cycle that an imported file contains', () => {
  const cycle = [{ ...bastion, jumpServerId: inner.id }, inner];

  expect(listDependentServers(unrelated.id, cycle)).toEqual([]);
});
