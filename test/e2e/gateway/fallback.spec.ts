import { expect } from '@playwright/test';

import { test as gatewayTest } from './gatewayFixtures';

// The self-test fails by running into this timeout.
const test = gatewayTest.extend({
  client: ({ mock, createClient }, provide) => provide(createClient(mock, { replyTimeoutMs: 2000 })),
});

test('makes the page the console, with an empty field, when Enter does nothing', async ({ client }) => {
  await client.connect({ computerName: 'manual' });

  expect(client.browser.presentation).toBe('console');
  await expect((await client.browser.getPage()).getByLabel('Command')).toHaveValue('');
});

test('makes the page the console in a NoLanguage configuration', async ({ client }) => {
  await client.connect({ configurationName: 'Restricted' });

  expect(client.browser.presentation).toBe('console');
});

test('inserts a command into the page and reports an unknown result', async ({ client }) => {
  await client.connect({ computerName: 'manual' });

  const result = await client.session.run('Get-Date');

  expect(result).toEqual({ status: 'unknown' });
  await expect((await client.browser.getPage()).getByLabel('Command')).toHaveValue('Get-Date');
});

test('inserts a script that runs when the user submits it', async ({ client }) => {
  await client.connect({ computerName: 'manual' });
  const page = await client.browser.getPage();
  const body = 'param($Name)\n# note\n"Hello $Name"';

  await client.session.runScript({ name: 'Greet.ps1', body, parameters: { Name: { kind: 'string', value: 'a b' } } });
  await page.getByRole('button', { name: 'Submit' }).click();

  await expect(page.getByRole('main')).toContainText('Hello a b');
});

test('refuses a script that needs a file', async ({ client }) => {
  await client.connect({ computerName: 'manual' });

  const result = await client.session.runScript({ name: 'A.ps1', body: '"$PSScriptRoot\\*"', parameters: {} });

  expect(result).toEqual({ status: 'error' });
  await expect((await client.browser.getPage()).getByLabel('Command')).toHaveValue('');
});

test('signs out with the control of the page', async ({ client, mock }) => {
  await client.connect({ computerName: 'manual' });

  await client.session.close();

  expect(mock.gateway.sessions.size).toBe(0);
});
