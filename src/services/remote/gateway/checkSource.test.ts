import { checkScript } from './checkSource';

describe('checkScript', () => {
  it.each(['Remove-Item "$PSScriptRoot\\*"', '"${psscriptroot}\\a"', 'Split-Path $MyInvocation.MyCommand.Path'])(
    'refuses %s, which needs a script file',
    (body) => {
      expect(checkScript(body, { canCheckRequirements: true })).toContain('its own location');
    },
  );

  it.each(['# uses $PSScriptRoot', "'$PSScriptRoot'", '$MyInvocation.BoundParameters'])('accepts %s', (body) => {
    expect(checkScript(body, { canCheckRequirements: true })).toBeNull();
  });

  it('refuses #requires where the server cannot check it', () => {
    expect(checkScript('#Requires -Version 7\n1', { canCheckRequirements: false })).toContain('#requires');
  });
});
