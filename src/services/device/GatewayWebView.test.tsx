import { render } from '@testing-library/react-native';
import type { WebViewProps } from 'react-native-webview';

import { GatewayWebView } from './GatewayWebView';

const mockWebView = jest.fn((_props: WebViewProps) => null);
jest.mock('react-native-webview', () => ({ WebView: (props: WebViewProps) => mockWebView(props) }));

function renderWebView() {
  const listener = { onNavigation: jest.fn(), onHttpError: jest.fn(), onMessage: jest.fn(), onFailure: jest.fn() };
  render(<GatewayWebView url="https://gateway.test/pswa/" listener={listener} onScriptRunnerChange={jest.fn()} />);
  const props = mockWebView.mock.lastCall?.[0] as Record<string, (event: object) => unknown>;
  return { listener, props };
}

describe('GatewayWebView', () => {
  it('loads a page of the gateway', () => {
    const { props } = renderWebView();

    expect(props.onShouldStartLoadWithRequest?.({ url: 'https://gateway.test:443/pswa/en-US/logon.aspx' })).toBe(true);
  });

  it.each(['http://gateway.test/pswa/', 'https://gateway.test.example/', 'tel:1'])('blocks and reports %s', (url) => {
    const { props, listener } = renderWebView();

    expect(props.onShouldStartLoadWithRequest?.({ url })).toBe(false);
    expect(listener.onNavigation).toHaveBeenCalledWith(url);
  });

  it('passes on only the messages of the gateway origin', () => {
    const { props, listener } = renderWebView();

    props.onMessage?.({ nativeEvent: { url: 'https://other.test', data: 'foreign' } });
    props.onMessage?.({ nativeEvent: { url: 'https://gateway.test', data: 'own' } });

    expect(listener.onMessage.mock.calls).toEqual([['own']]);
  });

  it.each([
    [{ code: -1202, description: 'The certificate for this server is invalid.' }, 'untrustedCertificate'],
    [{ code: 3, description: 'SSL error: The certificate authority is not trusted' }, 'untrustedCertificate'],
    [{ code: -1001, description: 'The request timed out.' }, 'timeout'],
    [{ code: -2, description: 'net::ERR_NAME_NOT_RESOLVED' }, 'unreachable'],
  ])('classifies the load error %j', (nativeEvent, kind) => {
    const { props, listener } = renderWebView();

    props.onError?.({ nativeEvent });

    expect(listener.onFailure).toHaveBeenCalledWith(kind);
  });
});
