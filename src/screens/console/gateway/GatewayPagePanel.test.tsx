import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { GatewayRemoteSession } from '@/services/remote/gateway/GatewayRemoteSession';
import { createServer } from '@test/support/createServer';
import { createTestServices } from '@test/support/createTestServices';
import { GatewayPageStub } from '@test/support/GatewayPageStub';
import { renderConsole } from '@test/support/renderConsole';

const SERVER = createServer({ name: 'Gateway', protocol: 'web', host: 'gateway.test', port: 443 });

async function openConsole() {
  const services = createTestServices();
  services.createSession.mockImplementation(() => new GatewayRemoteSession(services.gateway.pages));
  const { stores } = await renderConsole({ services, server: SERVER });
  await act(() => jest.advanceTimersByTimeAsync(100));
  return { stores, page: GatewayPageStub.attachToLastPage(services.gateway.pages) };
}

async function openFallbackConsole() {
  const { stores, page } = await openConsole();
  await act(() => page.failSelfTest());
  async function insertCommand(command: string, isInserted = true) {
    await act(async () => {
      stores.sessions.getState().insertDraft(SERVER.id, command);
      await jest.advanceTimersByTimeAsync(0);
      page.postMessage({ type: 'inserted', isInserted });
      await jest.advanceTimersByTimeAsync(0);
    });
  }
  return { page, insertCommand };
}

describe('the Console of a gateway', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('offers to re-enter the password after a refusal', async () => {
    const { page } = await openConsole();

    act(() => page.loadDocument({ visibleText: 'Sign-in failed.' }));

    expect(await screen.findByText('Sign-in refused')).toBeOnTheScreen();
    expect(screen.getByText('Re-enter password')).toBeOnTheScreen();
  });

  it('asks the user to answer the saved-sessions page', async () => {
    const { page } = await openConsole();

    act(() => page.loadDocument({ visibleText: 'These disconnected sessions are available.' }));

    expect(screen.getByText('The gateway needs your answer')).toBeOnTheScreen();
  });

  it('shows and hides the gateway page on request', async () => {
    await openConsole();

    fireEvent.press(screen.getByText('Show gateway page'));
    expect(screen.getByText('Gateway page')).toBeOnTheScreen();

    await fireEventAsync.press(screen.getByText('Hide'));
    expect(screen.queryByText('Gateway page')).toBeNull();
  });

  it('leaves out Stop and Find when the page is the console', async () => {
    await openFallbackConsole();

    expect(screen.getByText('Using the gateway’s own console')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Stop')).toBeNull();
    expect(screen.queryByLabelText('Find in output')).toBeNull();
  });

  it('records an inserted command with an unknown result', async () => {
    const { insertCommand } = await openFallbackConsole();

    await insertCommand('Get-Date');
    fireEvent.press(screen.getByLabelText('History'));

    expect(await screen.findByText(/Result unknown/)).toBeOnTheScreen();
  });

  it('says so when the page has no field to insert into', async () => {
    const { insertCommand } = await openFallbackConsole();

    await insertCommand('Get-Date', false);

    expect(await screen.findByText('Nothing was inserted')).toBeOnTheScreen();
  });
});
