import type { CommandArgument } from './CommandArgument';
import type { CommandMetadata } from './CommandMetadata';
import { composeCommand } from './composeCommand';

const METADATA: CommandMetadata = {
  parameters: [
    { name: 'Force', typeName: 'System.Management.Automation.SwitchParameter', aliases: [], allowedValues: [] },
  ],
  parameterSets: [],
  supportsShouldProcess: true,
  supportsCommonParameters: true,
};

describe('composeCommand', () => {
  it.each<[CommandArgument, string]>([
    [{ kind: 'string', value: 'spooler' }, 'spooler'],
    [{ kind: 'string', value: '$(1+1)' }, "'$(1+1)'"],
    [{ kind: 'number', value: 5 }, '5'],
    [{ kind: 'number', value: -5 }, '(-5)'],
    [{ kind: 'boolean', value: true }, '$true'],
    [{ kind: 'list', value: ['a', 'b c'] }, "a, 'b c'"],
    [{ kind: 'expression', value: '$names' }, '$names'],
    [{ kind: 'expression', value: '{ $_.Name }' }, '{ $_.Name }'],
    [{ kind: 'expression', value: 'Get-Date' }, '(Get-Date)'],
    [{ kind: 'expression', value: '[datetime]::Now' }, '([datetime]::Now)'],
    [{ kind: 'expression', value: '$a + 1' }, '($a + 1)'],
    [{ kind: 'expression', value: '1; 2' }, '$(1; 2)'],
    [{ kind: 'secureString', value: 'abc' }, "(ConvertTo-SecureString 'abc' -AsPlainText -Force)"],
  ])('passes %j as %s', (argument, expected) => {
    expect(composeCommand('Get-Service', METADATA, { Name: argument })).toBe(`Get-Service -Name ${expected}`);
  });

  it('passes a switch by its name alone', () => {
    expect(composeCommand('Stop-It', METADATA, { Force: { kind: 'boolean', value: true } })).toBe('Stop-It -Force');
  });

  it('turns a switch off with a colon', () => {
    const command = composeCommand('Stop-It', METADATA, { Confirm: { kind: 'boolean', value: false } });

    expect(command).toBe('Stop-It -Confirm:$false');
  });

  it('keeps a command name with syntax characters as a name', () => {
    expect(composeCommand('Get-A; Get-B', METADATA, {})).toBe("& 'Get-A; Get-B'");
  });
});
