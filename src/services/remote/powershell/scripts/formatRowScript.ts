import { MAX_RETAINED_OBJECTS } from '@/constants/limits';

/**
 * The statements of `Out-Poshdeck` that send the object or FormatEntryData in `$_`. A function call costs several
 * times as much as formatting a row, so a row in the middle of a long table makes none.
 */
export const FORMAT_ROW_SCRIPT = String.raw`
if ($isFormatEntry -and -not $script:isInFormatData -and -not $_.outOfBand) { return Send-FormatError }
if (-not $isFormatEntry -and $_ -isnot [valuetype] -and ++$run.ObjectCount -le ${MAX_RETAINED_OBJECTS}) {
    $run.Objects.Add($_)
}
$script:consecutiveTextCount = 0

$isCustomRow = $script:columnNames.Count -gt 0 -and $_ -is [System.Management.Automation.PSCustomObject]
# An object with other properties would be an empty row, so it starts a new table.
if ($null -eq $script:formatter -or ($isCustomRow -and $null -eq $_.PSObject.Properties[$script:columnNames[0]])) {
    if ($isFormatEntry) { Open-Formatter } else { Open-ObjectFormatter $_ }
}

# As in Step-Formatter.
$forcesColors = $null -ne $PSStyle -and $PSStyle.OutputRendering -eq 'Host'
try {
    if ($forcesColors) { $PSStyle.OutputRendering = 'Ansi' }
    $lines = $script:formatter.Process($_)
}
catch { return Remove-FailedFormatter }
finally {
    if ($forcesColors) { $PSStyle.OutputRendering = 'Host' }
}
if ($lines.Count -eq 0) { return }
$line = $lines[0].TrimEnd(' ')
# Headings and lists have several lines, and a table begins with an empty one.
if ($lines.Count -gt 1 -or $line.Length -eq 0) { return Send-Text $lines.TrimEnd(' ') }

# PowerShell sizes columns by the rows of the first 300 ms, and cuts the longer values of later rows.
$values = if ($isCustomRow) { foreach ($name in $script:columnNames) { , $_.$name } }
elseif ($isFormatEntry -and $null -ne $script:tableStart) {
    foreach ($field in $_.formatEntryInfo.formatPropertyFieldList) { $field.propertyValue }
}
foreach ($value in $values) {
    $isPrintedAsIs = $null -ne $value -and ($value -is [enum] -or $typesPrintedAsIs.Contains($value.GetType()))
    if ($isPrintedAsIs -and -not $line.Contains($value.ToString().Trim())) { return Send-Text (Restart-Table $_) }
}

if ($null -ne $script:queue -and $line.Length -le 256 -and -not $isTranscribing) { $script:queue.Add($line) }
else { Send-Text $line }
`;
