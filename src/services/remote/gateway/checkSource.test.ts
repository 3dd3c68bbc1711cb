import { checkStandaloneScript } from './checkSource';

describe('checkStandaloneScript', () => {
  it.each(['Remove-Item "$PSScriptRoot\\*"', '"${psscriptroot}\\a"', 'Split-Path $MyInvocation.MyCommand.Path'])(
    'refuses %s, which needs a script file',
    (body) => {
      expect(checkStandaloneScript(body)).toContain('its own location');
    },
  );

  it.each(['# uses $PSScriptRoot', "'$PSScriptRoot'", '$MyInvocation.BoundParameters'])('accepts %s', (body) => {
    expect(checkStandaloneScript(body)).toBeNull();
  });

  it('refuses #requires, which only a file enforces', () => {
    expect(checkStandaloneScript('#Requires -Version 7\n1')).toContain('#requires');
  });
});
