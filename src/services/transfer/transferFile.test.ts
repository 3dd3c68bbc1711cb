import { createServer } from '@test/support/createServer';

import { decodeTransferFile } from './transferFile';

const HEADER = { format: 'poshdeck-export', version: 1 };

function decodeValue(value: unknown) {
  return decodeTransferFile(new TextEncoder().encode(typeof value === 'string' ? value : JSON.stringify(value)));
}

it.each([
  ['a truncated file', '{"format":"posh', 'incomplete'],
  ['another JSON file', { name: 'package' }, 'not a Poshdeck export'],
  ['a newer format', { ...HEADER, version: 2 }, 'newer Poshdeck'],
  ['a missing list', { ...HEADER, servers: [] }, 'list of scripts'],
  ['an invalid field', { ...HEADER, servers: [createServer({ port: 0 })], scripts: [] }, 'port of entry 1 in servers'],
  [
    'a host with a user part',
    { ...HEADER, servers: [createServer({ host: 'a.test@b.test' })], scripts: [] },
    'host of',
  ],
  [
    'a gateway with a private key',
    { ...HEADER, servers: [createServer({ protocol: 'web', authMethod: 'key' })], scripts: [] },
    'authMethod of',
  ],
])('names the cause for %s', (_description, value, expectedMessage) => {
  expect(() => decodeValue(value)).toThrow(expectedMessage);
});

it('drops a secretRef, which would point a new server at another server’s password', () => {
  const { servers } = decodeValue({ ...HEADER, servers: [createServer({ secretRef: 'existing' })], scripts: [] });

  expect(servers[0]).not.toHaveProperty('secretRef');
});
