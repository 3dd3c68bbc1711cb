import { createHash } from 'node:crypto';

import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { requestAuthorization } from './requestAuthorization';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual<object>('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual<{ createHash: typeof createHash; randomFillSync: unknown }>('node:crypto');
  return {
    ...jest.requireActual<object>('expo-crypto'),
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: (_algorithm: string, text: string) =>
      Promise.resolve(crypto.createHash('sha256').update(text).digest('base64')),
  };
});

const REQUEST = {
  authorizationUrl: 'https://login.test/authorize',
  clientId: 'client-id',
  redirectUri: 'poshdeck://oauth/onedrive',
  scopes: ['Files.ReadWrite', 'offline_access'],
  extraParameters: { prompt: 'select_account' },
};

/** Returns the query of the sign-in page, which is filled in once the page has been opened. */
function mockRedirect(redirectParameters: Record<string, string>) {
  const pageParameters: Record<string, string> = {};
  jest.mocked(openAuthSessionAsync).mockImplementation((pageUrl) => {
    Object.assign(pageParameters, Object.fromEntries(new URL(pageUrl).searchParams));
    const query = new URLSearchParams({ state: pageParameters.state ?? '', ...redirectParameters });
    return Promise.resolve({ type: 'success', url: `${REQUEST.redirectUri}?${query.toString()}` });
  });
  return pageParameters;
}

it('returns the code with the verifier of the S256 challenge', async () => {
  const pageParameters = mockRedirect({ code: 'code-1' });

  const result = await requestAuthorization(REQUEST);

  const codeVerifier = result.status === 'granted' ? result.codeVerifier : '';
  expect(result).toMatchObject({ code: 'code-1' });
  expect(pageParameters).toMatchObject({
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    prompt: 'select_account',
    scope: 'Files.ReadWrite offline_access',
  });
});

it('refuses a redirect with another state', async () => {
  mockRedirect({ code: 'code-1', state: 'other' });

  expect((await requestAuthorization(REQUEST)).status).toBe('failed');
});

it('returns the description of a refusal', async () => {
  mockRedirect({ error: 'access_denied', error_description: 'Consent is required.' });

  expect(await requestAuthorization(REQUEST)).toEqual({ status: 'failed', description: 'Consent is required.' });
});

it('reports a closed page as cancelled', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });

  expect(await requestAuthorization(REQUEST)).toEqual({ status: 'cancelled' });
});
