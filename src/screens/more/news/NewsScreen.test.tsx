import { readFileSync } from 'node:fs';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { MAX_FEED_BYTES } from '@/constants/limits';
import { createTestServices, type TestServices } from '@test/support/createTestServices';
import { renderApp } from '@test/support/renderApp';

const LATEST_TITLE = 'Remoting over SSH in four steps';
const OFFLINE = { isConnected: false, isInternetReachable: false };

function createServices() {
  const services = createTestServices();
  services.fetch.mockImplementation((url) => {
    const fileName = url === services.configuration.blogFeedUrl ? 'blog.xml' : 'social.xml';
    return Promise.resolve(new Response(readFileSync(`dev/public/feeds/${fileName}`, 'utf8')));
  });
  return services;
}

async function openNews(services: TestServices) {
  await renderApp({ services });
  fireEvent.press(await screen.findByRole('tab', { name: 'More' }));
  fireEvent.press(await screen.findByText('News'));
}

async function openLoadedNews() {
  const services = createServices();
  await openNews(services);
  await screen.findByText('Updated: Just now');
  return services;
}

it('opens a post in the browser', async () => {
  const services = await openLoadedNews();

  fireEvent.press(screen.getByText(LATEST_TITLE));

  expect(services.openWebPage).toHaveBeenCalledWith('https://blog.example/remoting-over-ssh');
});

it('shows the social feed in its segment', async () => {
  await openLoadedNews();

  fireEvent.press(screen.getByRole('radio', { name: 'Social' }));

  expect(await screen.findByText(/^A Dictionary<string, int> is/)).toBeOnTheScreen();
});

it.each([
  ['a web page', () => new Response('<html></html>'), /did not send a news feed/],
  ['an error status', () => new Response('', { status: 503 }), /reported an error \(503\)/],
  ['over the size limit', () => new Response(' '.repeat(MAX_FEED_BYTES + 1)), /larger than 5 MB/],
])('keeps the saved posts when the reply is %s', async (_description, createResponse, expectedMessage) => {
  const services = await openLoadedNews();
  services.fetch.mockResolvedValue(createResponse());

  fireEvent.press(screen.getByRole('button', { name: 'Refresh' }));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByText(LATEST_TITLE)).toBeOnTheScreen();
});

it('shows a banner above the saved posts while a refresh is slow', async () => {
  const services = await openLoadedNews();
  const slowReply = { reject: (_error: Error): void => undefined };
  services.fetch.mockReturnValue(new Promise((_resolve, reject) => (slowReply.reject = reject)));

  fireEvent.press(screen.getByRole('button', { name: 'Refresh' }));

  expect(await screen.findByText('Checking for new posts…')).toBeOnTheScreen();
  await act(() => Promise.resolve(slowReply.reject(new TypeError('Network request failed'))));
});

it('shows the saved posts after an offline launch', async () => {
  const services = await openLoadedNews();
  screen.unmount();
  services.network.setStatus(OFFLINE);

  await openNews(services);

  expect(await screen.findByText(LATEST_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('Showing saved posts.')).toBeOnTheScreen();
});

it('makes no request offline, and loads by itself when the network returns', async () => {
  const services = createServices();
  services.network.setStatus(OFFLINE);
  await openNews(services);
  await screen.findByText('No saved posts');
  expect(services.fetch).not.toHaveBeenCalled();

  act(() => services.network.setStatus({ isConnected: true, isInternetReachable: true }));

  expect(await screen.findByText(LATEST_TITLE)).toBeOnTheScreen();
});
