import { getGatewayUrl } from './gatewayAddress';

describe('getGatewayUrl', () => {
  it.each([
    [{ host: 'GW.example', port: 443 }, 'https://gw.example/pswa/'],
    [{ host: '::1', port: 8443, gatewayPath: 'tools/shell/' }, 'https://[::1]:8443/tools/shell/'],
    [{ host: 'gw.example', port: 443, gatewayPath: '/' }, 'https://gw.example/'],
    [{ host: 'gw.example', port: 443, gatewayPath: '//other.example' }, 'https://gw.example/other.example/'],
  ])('composes %j', (address, expectedUrl) => {
    expect(getGatewayUrl(address)).toBe(expectedUrl);
  });
});
