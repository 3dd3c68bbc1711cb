import { render, screen } from '@testing-library/react-native';
import type { WebViewProps } from 'react-native-webview';

import { NativeHtmlView } from './NativeHtmlView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: () => Promise.resolve({ localUri: 'file:///font.ttf' }) }) },
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ base64: () => Promise.resolve('Zm9udA==') })) }));

async function renderView() {
  const onLinkPress = jest.fn();
  render(<NativeHtmlView title="Get-Date" bodyHtml="<p>Text</p>" onLinkPress={onLinkPress} />);
  const props = (await screen.findByTestId('html-view')).props as WebViewProps;
  const { html, baseUrl } = props.source as { html: string; baseUrl: string };
  const shouldLoad = (url: string) => props.onShouldStartLoadWithRequest?.({ url } as never);
  return { props, html, baseUrl, shouldLoad, onLinkPress };
}

it('disables JavaScript', async () => {
  expect((await renderView()).props.javaScriptEnabled).toBe(false);
});

it('embeds the fonts', async () => {
  expect((await renderView()).html).toContain('url("data:font/ttf;base64,Zm9udA==")');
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
