// These scripts run on Windows PowerShell 5.1 too. Each writes one JSON string.

const FIND_COMMAND = String.raw`
param([string] $Name)
$command = Get-Command -Name ([WildcardPattern]::Escape($Name)) -CommandType Cmdlet, Function, Filter -ErrorAction Ignore |
    Select-Object -First 1
if (-not $command) { return 'null' }
`;

/** Names are grouped by module, which keeps the thousands of commands of a management server small. */
export const LIST_COMMANDS_SCRIPT = String.raw`
param()
$namesByModule = @{}
foreach ($command in Get-Command -CommandType Cmdlet, Function, Filter -ErrorAction Ignore) {
    if ($command.Name -notmatch '^\w[\w-]*$') { continue }
    $module = [string] $command.ModuleName
    if (-not $namesByModule.ContainsKey($module)) { $namesByModule[$module] = [Collections.Generic.List[string]]::new() }
    $namesByModule[$module].Add($command.Name)
}
$modules = @(foreach ($module in $namesByModule.Keys) { @{ module = $module; names = $namesByModule[$module].ToArray() } })
ConvertTo-Json -InputObject $modules -Depth 3 -Compress
`;

export const READ_METADATA_SCRIPT = String.raw`${FIND_COMMAND}
$hasCommonParameters = $command.CommandType -eq 'Cmdlet' -or $command.CmdletBinding
$hasShouldProcess = $hasCommonParameters -and $command.Parameters.ContainsKey('WhatIf') -and $command.Parameters.ContainsKey('Confirm')
$impliedNames = @(
    if ($hasCommonParameters) { [Management.Automation.Cmdlet]::CommonParameters }
    if ($hasShouldProcess) { 'WhatIf', 'Confirm' }
)
$parameters = @(foreach ($parameter in $command.Parameters.Values) {
    if ($parameter.Name -in $impliedNames) { continue }
    $type = $parameter.ParameterType
    if ([Nullable]::GetUnderlyingType($type)) { $type = [Nullable]::GetUnderlyingType($type) }
    $itemType = if ($type.IsArray) { $type.GetElementType() } else { $type }
    $allowedValues = @(foreach ($attribute in $parameter.Attributes) {
        if ($attribute -is [ValidateSet]) { $attribute.ValidValues }
    })
    if (-not $allowedValues -and $itemType.IsEnum) { $allowedValues = [Enum]::GetNames($itemType) }
    @{
        name = $parameter.Name
        typeName = $type.ToString()
        aliases = [string[]] @($parameter.Aliases)
        allowedValues = [string[]] $allowedValues
    }
})
$parameterSets = @(foreach ($set in $command.ParameterSets) {
    $members = @(foreach ($parameter in $set.Parameters) {
        if ($parameter.Name -in $impliedNames) { continue }
        $member = @{ name = $parameter.Name; isMandatory = $parameter.IsMandatory }
        if ($parameter.Position -ge 0) { $member.position = $parameter.Position }
        $member
    })
    @{ name = $set.Name; isDefault = $set.IsDefault; parameters = $members }
})
ConvertTo-Json -Depth 6 -Compress -InputObject @{
    parameters = $parameters
    parameterSets = $parameterSets
    supportsShouldProcess = [bool] $hasShouldProcess
    supportsCommonParameters = [bool] $hasCommonParameters
}
`;

export const READ_HELP_SCRIPT = String.raw`${FIND_COMMAND}
Set-StrictMode -Off
function Join-Paragraph($Paragraphs) {
    @(foreach ($paragraph in $Paragraphs) { [string] $paragraph.Text }) -join ([string] [char] 10 * 2)
}
$help = Get-Help -Name $command.Name -Full -ErrorAction Stop | Select-Object -First 1
ConvertTo-Json -Depth 4 -Compress -InputObject @{
    name = $command.Name
    module = [string] $command.ModuleName
    synopsis = [string] $help.Synopsis
    description = [string] (Join-Paragraph $help.description)
    notes = [string] (Join-Paragraph $help.alertSet.alert)
    parameters = @(foreach ($parameter in $help.parameters.parameter) {
        @{ name = [string] $parameter.name; description = [string] (Join-Paragraph $parameter.description) }
    })
    examples = @(foreach ($example in $help.examples.example) {
        @{ title = [string] $example.title; code = [string] $example.code; remarks = [string] (Join-Paragraph $example.remarks) }
    })
    links = @(foreach ($link in $help.relatedLinks.navigationLink) {
        @{ text = [string] $link.linkText; uri = [string] $link.uri }
    })
}
`;
