import { fireEvent, render, screen } from '@testing-library/react-native';
import type { WebViewProps } from 'react-native-webview';

import { NativeHtmlView } from './NativeHtmlView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: () => Promise.resolve({ localUri: 'file:///font.woff2' }) }) },
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ base64: () => Promise.resolve('Zm9udA==') })) }));

async function renderView(anchor?: string) {
  const onLinkPress = jest.fn();
  render(<NativeHtmlView title="Get-Date" bodyHtml="<p>Text</p>" anchor={anchor} onLinkPress={onLinkPress} />);
  const props = (await screen.findByTestId('html-view')).props as WebViewProps;
  const { html, baseUrl } = props.source as { html: string; baseUrl: string };
  const shouldLoad = (url: string) => props.onShouldStartLoadWithRequest?.({ url } as never);
  return { props, html, baseUrl, shouldLoad, onLinkPress };
}

it('disables JavaScript', async () => {
  expect((await renderView()).props.javaScriptEnabled).toBe(false);
});

it('embeds the fonts', async () => {
  expect((await renderView()).html).toContain('url("data:font/woff2;base64,Zm9udA==")');
});

it('opens at an anchor', async () => {
  expect((await renderView('-name')).baseUrl).toBe('https://reference.invalid/#-name');
});

it('reloads after any number of failures that a load separates', async () => {
  await renderView();
  for (let failureIndex = 0; failureIndex < 5; failureIndex += 1) {
    fireEvent(screen.getByTestId('html-view'), 'contentProcessDidTerminate');
    fireEvent(screen.getByTestId('html-view'), 'load');
  }
  const previousView = screen.getByTestId('html-view');

  fireEvent(previousView, 'contentProcessDidTerminate');

  expect(screen.getByTestId('html-view') === previousView).toBe(false);
});

it('stops reloading a page that never loads', async () => {
  await renderView();
  for (let failureIndex = 0; failureIndex < 3; failureIndex += 1) fireEvent(screen.getByTestId('html-view'), 'error');
  const previousView = screen.getByTestId('html-view');

  fireEvent(previousView, 'error');

  expect(screen.getByTestId('html-view') === previousView).toBe(true);
});

it('follows an in-page anchor', async () => {
  const { baseUrl, shouldLoad } = await renderView();

  expect(shouldLoad(`${baseUrl}#examples`)).toBe(true);
});

it.each(['topic:?id=get-date', 'https://docs.test/'])('hands %s to the app instead of loading it', async (url) => {
  const { shouldLoad, onLinkPress } = await renderView();

  expect(shouldLoad(url)).toBe(false);
  expect(onLinkPress).toHaveBeenCalledWith(url);
});
