import type { CloudProvider } from '@/services/cloud/CloudProvider';

/** `credentials.refreshToken` follows each rotation, and a test can replace it. */
export async function signInAndOpenStore(provider: CloudProvider) {
  const grant = await provider.signIn();
  const credentials: { refreshToken: string | null } = { refreshToken: grant.refreshToken };
  const store = provider.openStore({
    readToken: () => Promise.resolve(credentials.refreshToken),
    writeToken: (refreshToken) => {
      credentials.refreshToken = refreshToken;
      return Promise.resolve();
    },
  });
  return { grant, credentials, store };
}
