import { act, fireEvent, screen } from '@testing-library/react-native';

import { createServer } from '@test/support/createServer';
import { getHtmlViewProps } from '@test/support/RecordingHtmlView';
import { createDownloadedReferenceOptions, createServicesWithBundle } from '@test/support/reference/sampleBundle';
import { renderApp } from '@test/support/renderApp';

/** The tab bar and FlashList finish a change in timers, which must run inside `act`. */
async function actAndRunTimers(action: () => void) {
  jest.useFakeTimers();
  action();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  jest.useRealTimers();
}

async function openReference(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options ?? (await createDownloadedReferenceOptions()));
  await actAndRunTimers(() => fireEvent.press(screen.getByText('Reference')));
  await screen.findByRole('heading', { name: 'Reference' });
  return app;
}

async function openFirstTopic() {
  const app = await openReference();
  fireEvent.press(await screen.findByText('Clear-Item'));
  await getHtmlViewProps();
  return app;
}

async function pressPageLink(href: string) {
  const { onLinkPress } = await getHtmlViewProps();
  await act(() => Promise.resolve(onLinkPress(href)));
}

describe('the list', () => {
  it('disables the first download while offline', async () => {
    const services = await createServicesWithBundle();
    services.network.setStatus({ isConnected: false, isInternetReachable: false });

    await openReference({ services });

    expect(screen.getByText('Connect to download the reference once')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Download reference/ })).toBeDisabled();
  });

  it('downloads on a retry after a failure', async () => {
    const services = await createServicesWithBundle();
    services.fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
    await openReference({ services });
    fireEvent.press(screen.getByText('Download reference'));
    const retryButton = await screen.findByText('Try again');

    await actAndRunTimers(() => fireEvent.press(retryButton));

    expect(screen.getByText('Available offline')).toBeOnTheScreen();
  });

  it('hides the index bar from the first keystroke', async () => {
    await openReference();

    fireEvent.changeText(screen.getByLabelText('Search cmdlets'), 'i');

    expect(screen.queryByRole('slider')).toBeNull();
  });

  it('steps to the next letter that has entries for a screen reader', async () => {
    await openReference();

    await actAndRunTimers(() =>
      fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
    );

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: 'F' });
  });

  it('offers to search all text when no name matches', async () => {
    await openReference();
    fireEvent.changeText(screen.getByLabelText('Search cmdlets'), 'recycle bin');

    fireEvent.press(await screen.findByText('Search all text'));

    expect(await screen.findByText('Remove-Item')).toBeOnTheScreen();
  });
});

describe('a page', () => {
  it('opens a linked topic at its anchor', async () => {
    await openFirstTopic();

    await pressPageLink('topic:?id=get-service&anchor=-name');

    expect((await getHtmlViewProps()).bodyHtml).toContain('<details id="-name" open>');
  });

  it('shows Topic not found for an unknown target', async () => {
    await openFirstTopic();

    await pressPageLink('topic:?id=get-missing');

    expect(await screen.findByText('Topic not found')).toBeOnTheScreen();
  });

  it('opens a web link in the browser', async () => {
    const { services } = await openFirstTopic();

    await pressPageLink('web:https://docs.test/page');

    expect(services.openWebPage).toHaveBeenCalledWith('https://docs.test/page');
  });

  it('copies an example', async () => {
    const { services } = await openFirstTopic();

    await pressPageLink('copy:0');

    expect(services.copyText).toHaveBeenCalledWith('Clear-Item -Path Variable:report');
  });

  it('asks for a server before it uses an example in the Console', async () => {
    const { stores } = await openFirstTopic();
    await act(() => stores.servers.getState().addServer(createServer({ name: 'Print server' }), null));

    await pressPageLink('console:0');

    expect(await screen.findByText('Use in Console')).toBeOnTheScreen();
  });

  it('adds a bookmark to the top of the list', async () => {
    await openFirstTopic();

    fireEvent.press(screen.getByLabelText('Add bookmark'));
    await screen.findByLabelText('Remove bookmark');
    fireEvent.press(screen.getByLabelText('Back'));

    expect(await screen.findByRole('heading', { name: 'Bookmarks' })).toBeOnTheScreen();
  });

  it('offers an update when it is damaged', async () => {
    const { services } = await openReference();
    const { values } = services.keyValueStore;
    for (const key of values.keys()) if (key.endsWith(':page:clear-item')) values.set(key, '{');

    fireEvent.press(await screen.findByText('Clear-Item'));

    expect(await screen.findByText('Update reference')).toBeOnTheScreen();
  });
});
