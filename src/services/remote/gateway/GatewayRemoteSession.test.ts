import { CONNECT_TIMEOUT_MS, MAX_SCRIPT_BYTES } from '@/constants/limits';
import { createServer } from '@test/support/createServer';
import { GatewayPageStub } from '@test/support/GatewayPageStub';

import type { SignInGuard } from '../RemoteSession';
import { SessionError } from '../SessionFailure';
import { GatewayPageRegistry } from './GatewayPageRegistry';
import { GatewayRemoteSession } from './GatewayRemoteSession';

const PASSWORD = 'known-password';

function startConnecting(registry = new GatewayPageRegistry({ hasPrivateCookieStores: true }), guard?: SignInGuard) {
  const session = new GatewayRemoteSession(registry);
  const connection = session.connect(
    createServer({ protocol: 'web', host: 'gateway.test', port: 443 }),
    PASSWORD,
    [],
    guard,
  );
  // A test that ends before the connection settles leaves the rejection unobserved.
  connection.catch(() => {});
  return { registry, session, connection, page: GatewayPageStub.attachToLastPage(registry) };
}

describe('GatewayRemoteSession', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('keeps the password out of the state that the web view is rendered from', () => {
    const { registry, page } = startConnecting();

    page.loadSignInForm();

    expect(page.scripts.join()).toContain(PASSWORD);
    expect(JSON.stringify(registry.store.getState())).not.toContain(PASSWORD);
  });

  it('does not submit a password that the guard withholds', async () => {
    const beforeSignIn = () => Promise.reject(new SessionError({ kind: 'passwordWithheld', wasRefused: true }));
    const { page, connection } = startConnecting(undefined, { beforeSignIn, afterSignIn: jest.fn() });

    page.loadSignInForm();

    await expect(connection).rejects.toThrow('passwordWithheld');
    expect(page.scripts.join()).not.toContain(PASSWORD);
  });

  it('injects nothing into a document from another origin', async () => {
    const { page, connection } = startConnecting();

    page.listener.onNavigation('https://gateway.test:8443/pswa/en-US/logon.aspx');

    await expect(connection).rejects.toThrow('notAGateway');
    expect(page.scripts).toEqual([]);
  });

  it('refuses a console that opens without a sign-in', async () => {
    const { page, connection } = startConnecting();

    page.loadDocument({ fileName: 'console.aspx' });

    await expect(connection).rejects.toThrow('gatewayError');
  });

  it('times out after CONNECT_TIMEOUT_MS and closes the page', async () => {
    const { registry, connection } = startConnecting();

    jest.advanceTimersByTime(CONNECT_TIMEOUT_MS);

    await expect(connection).rejects.toThrow('timeout');
    expect(registry.store.getState().pages).toEqual([]);
  });

  it('does not time out while the user answers a page', async () => {
    const { registry, page } = startConnecting();
    page.loadDocument({ visibleText: 'Enter your code' });

    await jest.advanceTimersByTimeAsync(10 * CONNECT_TIMEOUT_MS);

    expect(registry.store.getState().pages).toMatchObject([{ presentation: 'signIn' }]);
  });

  it('ignores a message that is not JSON or not one of the agent', () => {
    const { registry, page } = startConnecting();

    page.listener.onMessage('{');
    page.listener.onMessage('{"type":"page"}');

    expect(registry.store.getState().pages).toMatchObject([{ presentation: 'hidden' }]);
  });

  it('sends nothing of a command above MAX_SCRIPT_BYTES', async () => {
    const { session, page, connection } = startConnecting();
    await page.failSelfTest();
    await connection;
    const scriptCount = page.scripts.length;

    const result = await session.run('a'.repeat(MAX_SCRIPT_BYTES + 1));

    expect(result).toEqual({ status: 'error' });
    expect(page.scripts).toHaveLength(scriptCount);
  });

  it('allows a second connection when cookie stores are private', () => {
    const { registry } = startConnecting();

    startConnecting(registry);

    expect(registry.store.getState().pages).toHaveLength(2);
  });

  it('refuses a second connection when the cookie store is shared', async () => {
    const { registry } = startConnecting(new GatewayPageRegistry({ hasPrivateCookieStores: false }));

    await expect(startConnecting(registry).connection).rejects.toThrow('gatewayInUse');

    expect(registry.store.getState().pages).toHaveLength(1);
  });
});
