import fc from 'fast-check';

import { parseHostInput } from './parseHostInput';

it.each([
  [' DC01.corp.example ', { host: 'DC01.corp.example' }],
  ['[::1]', { host: '::1' }],
  ['fe80::1', { host: 'fe80::1' }],
  ['[::1]:2222', { host: '::1', port: '2222' }],
  ['host:2222', { host: 'host', port: '2222' }],
  ['ssh ops@host', { host: 'host', username: 'ops' }],
  ['ssh://ops@host', { host: 'host', username: 'ops', protocol: 'ssh' }],
  ['nina@corp.example@host', { host: 'host', username: 'nina@corp.example' }],
  ['CORP\\Nina Berg@host', { host: 'host', username: 'CORP\\Nina Berg' }],
  ['https://gw.example/pswa', { host: 'gw.example', port: '443', protocol: 'web', gatewayPath: '/pswa' }],
  ['https://gw.example/', { host: 'gw.example', port: '443', protocol: 'web' }],
  [
    'https://gw.example:8443/admin/en-US/logon.aspx?ReturnUrl=%2f',
    { host: 'gw.example', port: '8443', protocol: 'web', gatewayPath: '/admin' },
  ],
  ['https://gw.example/en-US/logon.aspx', { host: 'gw.example', port: '443', protocol: 'web', gatewayPath: '/' }],
  ['http://gw.example/pswa', { host: 'http://gw.example/pswa' }],
  ['ssh://ops:hunter2@host', { host: 'host', username: 'ops', protocol: 'ssh' }],
])('splits %j', (input, expectedParts) => {
  expect(parseHostInput(input)).toEqual(expectedParts);
});

it('recovers the parts of any ssh address', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[a-z][a-z0-9._-]*$/),
      fc.domain(),
      fc.integer({ min: 1, max: 65_535 }),
      (username, host, port) => {
        expect(parseHostInput(`ssh://${username}@${host}:${port}`)).toEqual({
          protocol: 'ssh',
          username,
          host,
          port: String(port),
        });
      },
    ),
    { seed: 1 },
  );
});
