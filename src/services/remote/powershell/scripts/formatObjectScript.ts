import { BUFFER_WIDTH } from '@/protocols/psrp/clientMessages';

/**
 * The functions of the output module that format objects. The formatter is a steppable pipeline, so that the rows it
 * holds back survive `throw`, `exit` and Stop.
 */
export const FORMAT_OBJECT_SCRIPT = String.raw`
$formatNamespace = 'Microsoft.PowerShell.Commands.Internal.Format'
# A steppable pipeline keeps the scope that created it. Once a function's scope has ended, the scripts of a format view
# find no command in it, so the formatter is created in the lasting scope of an empty module.
$formatterModule = [psmoduleinfo]::new($true)

function Open-Formatter([int] $Width = ${BUFFER_WIDTH}) {
    Close-Formatter
    $script:formatter = . $formatterModule {
        param($Width)
        { Microsoft.PowerShell.Utility\Out-String -Stream -Width $Width }.GetSteppablePipeline()
    } $Width
    $script:formatter.Begin($true)
}

function Close-Formatter {
    if ($null -eq $script:formatter) { return }
    try { Send-Text (Step-Formatter $null) } finally { $script:formatter = $null }
}

# Returns the lines that the object releases. $null ends the input.
function Step-Formatter($InputObject) {
    # Colours are forced only here, so that the user's own Out-File and Out-String stay plain.
    $forcesColors = $null -ne $PSStyle -and $PSStyle.OutputRendering -eq 'Host'
    try {
        if ($forcesColors) { $PSStyle.OutputRendering = 'Ansi' }
        if ($null -eq $InputObject) { , $script:formatter.End() } else { , $script:formatter.Process($InputObject) }
    }
    finally {
        if ($forcesColors) { $PSStyle.OutputRendering = 'Host' }
    }
}

# PowerShell sizes columns by the rows of the first 300 ms, and cuts the longer values of later rows.
function Test-RowCut($Lines, $Values) {
    if ($Lines.Count -ne 1 -or $Lines[0].Length -eq 0) { return $false }
    foreach ($value in $Values) {
        $isPrintedAsIs = $value -is [string] -or $value -is [int] -or $value -is [long] -or $value -is [enum]
        if ($isPrintedAsIs -and -not $Lines[0].Contains("$value".Trim())) { return $true }
    }
    return $false
}

function Send-Object($InputObject) {
    # A long run of text ends the table above it, so that the rest takes the direct path.
    $isText = $InputObject -is [string] -or $InputObject -is [int]
    $run.TextCount = if ($isText) { $run.TextCount + 1 } else { 0 }
    if ($run.TextCount -gt 100 -and -not $run.IsInFormatData) {
        Close-Formatter
        Send-Text $InputObject
        return
    }

    $isCustomObject = $InputObject -is [System.Management.Automation.PSCustomObject]
    $isCustomRow = $isCustomObject -and $null -ne $script:formatter -and $run.FirstColumn
    # An object with other properties would be an empty row. It starts a new table, and so does a row that is cut.
    if ($isCustomRow -and $null -eq $InputObject.PSObject.Properties[$run.FirstColumn]) { Close-Formatter }
    if ($null -eq $script:formatter) {
        Open-Formatter
        $hasNoView = $isCustomObject -and $InputObject.PSTypeNames[0] -match '^Selected\.|\.PSCustomObject$'
        $run.FirstColumn = if ($hasNoView) { @($InputObject.PSObject.Properties.Name)[0] }
    }
    $lines = Step-Formatter $InputObject
    if ($isCustomRow -and (Test-RowCut $lines $InputObject.PSObject.Properties.Value)) {
        Open-Formatter
        $lines = Step-Formatter $InputObject
    }
    Send-Text $lines
}

# Handles the output of Format-Table and the other Format cmdlets.
function Send-FormatData($InputObject) {
    $typeName = $InputObject.GetType().Name
    if ($typeName -eq 'FormatStartData') {
        $shape = $InputObject.shapeInfo
        # Format-Wide spreads its columns over the whole width.
        if ($shape.GetType().Name -eq 'WideViewHeaderInfo') { Open-Formatter 80 } else { Open-Formatter }
        $run.IsInFormatData = $true
        $run.FirstColumn = $null
        $hasFixedWidths = $shape.tableColumnInfoList.width -gt 0
        $run.FormatStart = if (-not $hasFixedWidths -and -not $InputObject.autosizeInfo) { $InputObject }
    }
    elseif ($typeName -eq 'GroupStartData') { $run.GroupStart = $InputObject }
    elseif ($null -eq $script:formatter) { Open-Formatter }

    $lines = Step-Formatter $InputObject
    if ($run.FormatStart -and (Test-RowCut $lines $InputObject.formatEntryInfo.formatPropertyFieldList.propertyValue)) {
        Open-Formatter
        foreach ($record in $run.FormatStart, $run.GroupStart) { Send-Text (Step-Formatter $record) }
        $lines = Step-Formatter $InputObject
    }
    Send-Text $lines
    if ($typeName -eq 'FormatEndData') {
        $run.IsInFormatData = $false
        $run.FormatStart = $null
        Close-Formatter
    }
}
`;
