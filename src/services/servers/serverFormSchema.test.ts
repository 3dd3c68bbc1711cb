import { settingsSchema } from '../storage/settingsSchema';
import { createServerFormSchema, type ServerFormValues } from './serverFormSchema';
import { createFormValues } from './serverFormValues';

function listInvalidFields(overrides: Partial<ServerFormValues>) {
  const values = {
    ...createFormValues(settingsSchema.parse({})),
    name: 'DC',
    host: 'dc01',
    username: 'ops',
    ...overrides,
  };
  return [
    ...new Set(
      createServerFormSchema(null)
        .safeParse(values)
        .error?.issues.map(({ path }) => path[0]),
    ),
  ];
}

it.each<[string, Partial<ServerFormValues>]>([
  ['name', { name: '  ' }],
  ['name', { name: 'x'.repeat(41) }],
  ['host', { host: 'two words' }],
  ['host', { host: '10.0.0.256' }],
  ['port', { port: '0' }],
  ['port', { port: '65536' }],
  ['port', { port: '22.5' }],
  ['username', { username: '' }],
  ['privateKey', { authMethod: 'key' }],
  ['gatewayPath', { protocol: 'web', gatewayPath: '//other.example' }],
])('reports %s for %j', (field, overrides) => {
  expect(listInvalidFields(overrides)).toEqual([field]);
});

it.each<Partial<ServerFormValues>>([
  { name: '😀'.repeat(40) },
  { host: '::1' },
  { host: 'sql_02.corp.example.' },
  { port: '65535' },
  { authMethod: 'key', shouldRemember: false },
])('accepts %j', (overrides) => {
  expect(listInvalidFields(overrides)).toEqual([]);
});
