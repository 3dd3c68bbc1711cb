import { parseParamBlock } from './parseParamBlock';

const getFirstParameter = (source: string) => parseParamBlock(source)?.parameters[0];

describe('parseParamBlock', () => {
  it.each(['Get-Date', 'function Get-A { param($Name) }', '# param($Name)', "'param($Name)'", ''])(
    'returns null for %j',
    (source) => {
      expect(parseParamBlock(source)).toBeNull();
    },
  );

  it('finds the block after comments, using statements and attributes', () => {
    const source = '#requires -Version 5\nusing namespace System.IO\n[CmdletBinding()]\nParam\n(\n$Name\n)';

    expect(getFirstParameter(source)?.name).toBe('Name');
  });

  it('reads a block that holds 100 KB of comments', () => {
    const source = `param($First,\n${'# A comment\n'.repeat(9000)}$Last)\nGet-Date`;

    expect(parseParamBlock(source)?.parameters.map(({ name }) => name)).toEqual(['First', 'Last']);
  });

  it('reads names and types', () => {
    const source = 'param([string[]]$A, [switch] $B, # note\n [Security.SecureString]\n${C d}, $E)';

    expect(parseParamBlock(source)?.parameters.map(({ name, typeName }) => [name, typeName])).toEqual([
      ['A', 'string[]'],
      ['B', 'switch'],
      ['C d', 'Security.SecureString'],
      ['E', 'Object'],
    ]);
  });

  it.each([
    ["'it''s, here'", "it's, here"],
    ['-10', '-10'],
    ["@('a', 'b')", "@('a', 'b')"],
    ['(Get-Date).AddDays(-1)', '(Get-Date).AddDays(-1)'],
  ])('reads the default %s', (defaultSource, expected) => {
    expect(getFirstParameter(`param($A = ${defaultSource}, $B)`)?.defaultValue).toBe(expected);
  });

  it('reads ValidateSet values without its named arguments', () => {
    const source = 'param([ValidateSet(\'Low\', "High", 3, IgnoreCase = $false)][string]$Level)';

    expect(getFirstParameter(source)?.allowedValues).toEqual(['Low', 'High', '3']);
  });

  it('reads aliases', () => {
    expect(getFirstParameter("param([Alias('CN', 'Host')]$Computer)")?.aliases).toEqual(['CN', 'Host']);
  });

  it.each([
    ['Mandatory', true],
    ['Position = 0,\n Mandatory=$True', true],
    ['Mandatory = $false', false],
    ['', false],
  ])('reads [Parameter(%j)] as mandatory: %s', (attributeArguments, expected) => {
    const metadata = parseParamBlock(`param([Parameter(${attributeArguments})]$A)`);

    expect(metadata?.parameterSets[0]?.parameters[0]?.isMandatory).toBe(expected);
  });

  it('takes help text from HelpMessage', () => {
    expect(getFirstParameter("param([Parameter(HelpMessage = 'The name')]$A)")?.helpText).toBe('The name');
  });

  it('takes help text from comment-based help', () => {
    expect(getFirstParameter('<#\n.PARAMETER name\n The name.\n#>\nparam($Name)')?.helpText).toBe('The name.');
  });

  it('puts a parameter without a set into every set', () => {
    const metadata = parseParamBlock(`[CmdletBinding(DefaultParameterSetName = 'ById')] param(
      [Parameter(ParameterSetName = 'ByName')] $Name, [Parameter(ParameterSetName = 'ById')] $Id, $Force)`);

    expect(metadata?.parameterSets).toMatchObject([
      { name: 'ById', isDefault: true, parameters: [{ name: 'Id' }, { name: 'Force' }] },
      { name: 'ByName', isDefault: false, parameters: [{ name: 'Name' }, { name: 'Force' }] },
    ]);
  });

  it('reads SupportsShouldProcess', () => {
    expect(parseParamBlock('[CmdletBinding(SupportsShouldProcess)]param()')?.supportsShouldProcess).toBe(true);
  });

  it('gives a simple script no common parameters', () => {
    expect(parseParamBlock('param($A)')?.supportsCommonParameters).toBe(false);
  });
});
