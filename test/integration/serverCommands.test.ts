import { quoteArgument } from '@/powershell/quoteArgument';
import { queryCommandHelp, queryCommandMetadata, queryCommandModules } from '@/services/commands/queryServerCommands';
import { getStarterMetadata } from '@/services/commands/starterCommands';
import type { SessionQueries } from '@/services/remote/RemoteSession';

import { runPowerShell } from './support/runPowerShell';

const SESSION_SETUP = `
Set-StrictMode -Version Latest
function Get-Nothing { }
function Set-Widget {
  <#
  .SYNOPSIS
  Changes a widget.
  .PARAMETER Name
  The widget.
  .EXAMPLE
  Set-Widget a
  #>
  [CmdletBinding(SupportsShouldProcess)]
  param(
    [Parameter(Mandatory, Position = 0)] [Alias('n')] [string] $Name,
    [ValidateSet('Low')] [string] $Level,
    [Nullable[DayOfWeek]] $Day
  )
}`;

const queries: SessionQueries = {
  runQuery: (script, parameters = {}) => {
    const argumentTexts = Object.entries(parameters).map(([name, value]) => `-${name} ${quoteArgument(String(value))}`);
    return Promise.resolve(JSON.parse(runPowerShell(`${SESSION_SETUP}\n& {${script}} ${argumentTexts.join(' ')}`)));
  },
};

async function readHelp(name: string) {
  const metadata = getStarterMetadata('Get-Date');
  if (!metadata) throw new Error('Get-Date is not a starter command');
  return queryCommandHelp(queries, name, metadata);
}

describe('the queries of the cmdlet picker', () => {
  it('list cmdlets and session functions by module', async () => {
    const modules = await queryCommandModules(queries);

    expect(modules.find(({ module }) => module === 'Microsoft.PowerShell.Utility')?.names).toContain('Get-Date');
    expect(modules.find(({ module }) => module === '')?.names).toContain('Set-Widget');
  });

  it('read the parameters of a function', async () => {
    expect(await queryCommandMetadata(queries, 'Set-Widget')).toMatchObject({
      supportsShouldProcess: true,
      parameters: [
        { name: 'Name', typeName: 'System.String', aliases: ['n'] },
        { name: 'Level', allowedValues: ['Low'] },
        { name: 'Day', allowedValues: expect.arrayContaining(['Monday']) as string[] },
      ],
      parameterSets: [{ parameters: [{ name: 'Name', isMandatory: true, position: 0 }, {}, {}] }],
    });
  });

  it('read the parameter sets of a cmdlet whose module is not loaded yet', async () => {
    const metadata = await queryCommandMetadata(queries, 'Compress-Archive');

    expect(metadata?.parameterSets.filter(({ isDefault }) => isDefault)).toMatchObject([{ name: 'Path' }]);
  });

  it('read a function without parameters', async () => {
    expect(await queryCommandMetadata(queries, 'Get-Nothing')).toMatchObject({
      parameters: [],
      supportsCommonParameters: false,
    });
  });

  it('do not treat a name as a wildcard', async () => {
    expect(await queryCommandMetadata(queries, 'Get-*')).toBeNull();
  });

  it('read comment-based help', async () => {
    const help = await readHelp('Set-Widget');

    expect(help).toMatchObject({ synopsis: 'Changes a widget.', examples: [{ code: 'Set-Widget a' }] });
    expect(help.parameterDescriptions?.get('Name')).toBe('The widget.');
  });

  it('give a command without help no synopsis', async () => {
    expect((await readHelp('Get-Nothing')).synopsis).toBe('');
  });
});
