import { probeGateway } from './probeGateway';

const ADDRESS = { host: 'gateway.test', port: 443 };
const SIGN_IN_HTML =
  '<input name="a$userNameTextBox"><input name="a$passwordTextBox"><input name="a$targetNodeTextBox">';

function createPage(html: string, status = 200) {
  return new Response(html, { status, headers: { 'content-type': 'text/html' } });
}

function createRedirect(location: string, cookies = '') {
  return new Response(null, { status: 302, headers: { location, 'set-cookie': cookies } });
}

describe('probeGateway', () => {
  it('follows redirects with the cookies that they set, and none of the platform', async () => {
    const fetchResource = jest
      .fn()
      .mockResolvedValueOnce(createRedirect('en-US/logon.aspx', 'a=1; expires=Mon, 01 Jan 2035 GMT, .redirect.=2'))
      .mockResolvedValueOnce(createPage(SIGN_IN_HTML));

    await probeGateway(fetchResource, ADDRESS);

    expect(fetchResource).toHaveBeenLastCalledWith(
      'https://gateway.test/pswa/en-US/logon.aspx',
      expect.objectContaining({ credentials: 'omit', headers: { Cookie: 'a=1; .redirect.=2' } }),
    );
  });

  it.each([
    ['another site', () => createPage('<h1>Welcome</h1>'), 'notAGateway'],
    ['a redirect loop', () => createRedirect('/pswa/'), 'notAGateway'],
    ['a server fault', () => createPage('', 500), 'gatewayError'],
  ])('rejects %s', async (_name, createResponse, kind) => {
    await expect(probeGateway(() => Promise.resolve(createResponse()), ADDRESS)).rejects.toThrow(kind);
  });

  it('does not follow a redirect to another origin', async () => {
    const fetchResource = jest.fn().mockResolvedValue(createRedirect('http://gateway.test/pswa/'));

    await expect(probeGateway(fetchResource, ADDRESS)).rejects.toThrow('notAGateway');

    expect(fetchResource).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['The certificate for this server is invalid.', 'untrustedCertificate'],
    ['java.security.cert.CertPathValidatorException: Trust anchor not found.', 'untrustedCertificate'],
    ['Hostname ssl.test not verified', 'untrustedCertificate'],
    ['Unable to resolve host "ssl.test"', 'unreachable'],
  ])('classifies the error "%s"', async (message, kind) => {
    const probe = probeGateway(() => Promise.reject(new Error(message)), { host: 'ssl.test', port: 443 });

    await expect(probe).rejects.toThrow(kind);
  });

  it('times out when no response arrives', async () => {
    const fetchResource: typeof fetch = (_url, options) =>
      new Promise((_resolve, reject) => options?.signal?.addEventListener('abort', () => reject(new Error('aborted'))));

    await expect(probeGateway(fetchResource, ADDRESS, { timeoutMs: 1 })).rejects.toThrow('timeout');
  });
});
