import { classifyGatewayReply, type GatewayReply } from './classifyGatewayReply';

function classifyReply(overrides: Partial<GatewayReply>) {
  return classifyGatewayReply({ fileName: 'logon.aspx', visibleText: '', hasSignInForm: true, ...overrides });
}

describe('classifyGatewayReply', () => {
  it('recognizes the console page in any case, whatever it shows', () => {
    expect(classifyReply({ fileName: 'Console.ASPX', visibleText: 'Sign-in failed' })).toEqual({ kind: 'console' });
  });

  it('matches a fragment across line breaks and no-break spaces', () => {
    expect(classifyReply({ visibleText: 'SIGN-IN\u00a0\n failed' })).toMatchObject({
      failure: { kind: 'signInRefused' },
    });
  });

  it('prefers the specific message when the page also says that sign-in failed', () => {
    const visibleText = 'Sign-in failed.\nYou have the maximum allowed number of sessions.';

    expect(classifyReply({ visibleText })).toMatchObject({ failure: { kind: 'gatewayError' } });
  });

  it('reports a status of 500 or above as a gateway fault', () => {
    expect(classifyReply({ errorStatusCode: 503 })).toMatchObject({ failure: { kind: 'gatewayError' } });
  });

  it('classifies a page without the form or a known message as unknown', () => {
    expect(classifyReply({ visibleText: 'Enter your code', hasSignInForm: false })).toEqual({ kind: 'unknown' });
  });
});
