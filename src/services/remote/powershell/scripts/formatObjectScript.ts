import { BUFFER_WIDTH } from '@/protocols/psrp/clientMessages';

/**
 * The functions of the output module that format objects. The formatter is a steppable pipeline, so that the rows it
 * holds back survive `throw`, `exit` and Stop.
 */
export const FORMAT_OBJECT_SCRIPT = String.raw`
# A steppable pipeline keeps the scope that created it. Once a function's scope has ended, the scripts of a format view
# find no command in it, so the formatter is created in the lasting scope of an empty module.
$formatterModule = [psmoduleinfo]::new($true)
$formatter = $null
# The columns of an open table of custom objects that is sized by its first rows.
$columnNames = @()
# The FormatStartData and GroupStartData of an open Format-Table whose columns are sized by its first rows.
$tableStart = $groupStart = $null
$isInFormatData = $false
$consecutiveTextCount = 0
$typesPrintedAsIs = [System.Collections.Generic.List[type]] @(
    [string], [int], [long], [uint32], [uint64], [bool], [ipaddress], [version], [timespan]
)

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

function Reset-Formatter {
    Close-Formatter
    $script:columnNames = @()
    $script:tableStart = $script:groupStart = $null
    $script:isInFormatData = $false
}

# Another call to a steppable pipeline that has thrown corrupts the module's scope, or ends the process.
function Remove-FailedFormatter {
    $script:formatter = $null
    Reset-Formatter
    Send-FormatError
}

function Send-FormatError {
    if ($run.HasFormatError) { return }
    $run.HasFormatError = $true
    Send-Record 'formatError:'
}

# Returns the lines that the object releases. $null ends the input.
function Step-Formatter($InputObject) {
    if ($null -eq $script:formatter) { return }
    # Colours are forced only here, so that the user's own Out-File and Out-String stay plain.
    $forcesColors = $null -ne $PSStyle -and $PSStyle.OutputRendering -eq 'Host'
    try {
        if ($forcesColors) { $PSStyle.OutputRendering = 'Ansi' }
        $lines = if ($null -eq $InputObject) { $script:formatter.End() } else { $script:formatter.Process($InputObject) }
    }
    catch { return Remove-FailedFormatter }
    finally {
        if ($forcesColors) { $PSStyle.OutputRendering = 'Host' }
    }
    # 5.1 pads each row to the whole width.
    foreach ($line in $lines) { $line.TrimEnd(' ') }
}

function Get-FormatterWidth($FormatStart) {
    $shape = $FormatStart.shapeInfo
    # Format-Wide spreads its columns over the whole width.
    if ($shape.PSTypeNames[0] -like '*.WideViewHeaderInfo') { return 80 }
    $columns = $shape.tableColumnInfoList
    if (-not $columns -or $columns[0].width -eq 0 -or $FormatStart.autosizeInfo) { return ${BUFFER_WIDTH} }

    # After a first column of fixed width, the columns without a width share the rest of the line.
    $flexibleCount = $width = 0
    foreach ($column in $columns) {
        if ($column.width -eq 0) { $flexibleCount++ }
        $width += 1 + $(if ($column.width -eq 0) { 48 } else { $column.width })
    }
    $leftAlignment = 1
    if ($columns[-1].width -eq 0 -and $columns[-1].alignment -le $leftAlignment) { $flexibleCount-- }
    if ($flexibleCount -gt 0) { $width } else { ${BUFFER_WIDTH} }
}

function Open-ObjectFormatter($InputObject) {
    Reset-Formatter
    # Formatting a sequence twice could consume it.
    $isSequence = $InputObject -is [System.Collections.IEnumerable] -or $InputObject -is [System.Collections.IEnumerator]
    if ($isSequence -or $InputObject -is [valuetype]) { return Open-Formatter }

    # Out-String does not reveal the columns that it will choose, and the first record of Format-Table does.
    $formatStart = Microsoft.PowerShell.Utility\Format-Table -InputObject $InputObject |
        Microsoft.PowerShell.Utility\Select-Object -First 1
    $columns = $formatStart.shapeInfo.tableColumnInfoList
    if (-not $columns) { return Open-Formatter }
    Open-Formatter (Get-FormatterWidth $formatStart)
    if ($InputObject -is [System.Management.Automation.PSCustomObject] -and $columns[0].width -eq 0) {
        $script:columnNames = @(foreach ($column in $columns) { if ($column.propertyName) { $column.propertyName } })
    }
}

# Returns the lines of a row that did not fit its columns, as the first row of a new table.
function Restart-Table($Row) {
    Open-Formatter
    foreach ($record in $script:tableStart, $script:groupStart, $Row) {
        if ($null -ne $record) { Step-Formatter $record }
    }
}

function Send-TextAfterTable($Text) {
    # A long run of text ends the table above it, so that the rest takes the direct path.
    $script:consecutiveTextCount++
    if ($script:consecutiveTextCount -gt 100 -and -not $script:isInFormatData) {
        Reset-Formatter
        Send-Text $Text
    }
    else { Send-Text (Step-Formatter $Text) }
}

# Handles the records that Format-Table and the other Format cmdlets write before and after their rows.
function Send-FormatBoundary($Record) {
    $typeName = $Record.PSTypeNames[0].Split('.')[-1]
    if ($typeName -eq 'FormatStartData') {
        Reset-Formatter
        Open-Formatter (Get-FormatterWidth $Record)
        $script:isInFormatData = $true
        $columns = $Record.shapeInfo.tableColumnInfoList
        if ($columns -and -not ($columns.width -gt 0) -and -not $Record.autosizeInfo) { $script:tableStart = $Record }
    }
    elseif (-not $script:isInFormatData) { return Send-FormatError }
    elseif ($typeName -eq 'GroupStartData' -and $null -ne $script:tableStart) { $script:groupStart = $Record }

    Send-Text (Step-Formatter $Record)
    if ($typeName -eq 'FormatEndData') { Reset-Formatter }
}
`;
