import {
  MAX_CELL_LENGTH,
  MAX_CELL_LIST_ITEMS,
  MAX_PROPERTY_LENGTH,
  MAX_RETAINED_OBJECTS,
  MAX_TABLE_COLUMNS,
} from '@/constants/limits';

/**
 * Sets `$objects` to a retained result, or to the output of `$Script`. That output is kept outside the user's
 * variables, so that later queries, which pass neither parameter, read the same objects at the same indexes.
 */
const READ_OBJECTS = String.raw`
$PSDefaultParameterValues = @{}
$dataKey = 'Poshdeck.TableObjects'
if ($Script) { [AppDomain]::CurrentDomain.SetData($dataKey, @(& ([scriptblock]::Create($Script)))) }
try {
    $items = if ($ResultId) { Get-PoshdeckResult $ResultId } else { [AppDomain]::CurrentDomain.GetData($dataKey) }
}
catch { return 'null' }

# As in PowerShell's own output, a hashtable is one row an entry.
$objects = @(foreach ($item in $items) {
    if ($item -is [System.Collections.IDictionary]) { $item.GetEnumerator() } else { , $item }
})
$totalRowCount = $objects.Count
if ($totalRowCount -gt ${MAX_RETAINED_OBJECTS}) { $objects = $objects[0..${MAX_RETAINED_OBJECTS - 1}] }
`;

/** Converts a whole list in one call, because a function call costs more than a conversion. */
const CONVERT_TO_COLUMN = String.raw`
function ConvertTo-Column([string] $Name, $Values, [int] $MaxLength) {
    $cells = [System.Collections.Generic.List[object]]::new()
    foreach ($value in $Values) {
        if ($value -is [string] -and $value.Length -le $MaxLength) { $cells.Add("$value") }
        elseif ($null -eq $value) { $cells.Add($null) }
        elseif ($value -is [bool]) { $cells.Add($value -eq $true) }
        elseif ($value -is [datetime] -or $value -is [datetimeoffset]) {
            $cells.Add(@{
                text = $value.ToString('yyyy-MM-dd HH:mm:ss', [cultureinfo]::InvariantCulture)
                order = $value.ToUniversalTime().Ticks / 1e4
                iso = $value.ToString('o')
            })
        }
        elseif ($value -is [timespan]) { $cells.Add(@{ text = "$value"; order = $value.TotalMilliseconds }) }
        elseif ($value -is [version]) { $cells.Add(@{ text = "$value" }) }
        elseif ($value -is [decimal] -or ($value -is [valuetype] -and $value.GetType().IsPrimitive -and $value -isnot [char])) {
            $number = [double]::Parse("$value", [cultureinfo]::InvariantCulture)
            if ([double]::IsNaN($number) -or [double]::IsInfinity($number)) { $cells.Add("$value") }
            # A JSON number loses digits above 2^53.
            elseif ([Math]::Abs($number) -gt 9e15) { $cells.Add(@{ text = "$value"; order = $number }) }
            else { $cells.Add($number) }
        }
        else {
            $text = if ($value -is [System.Collections.ICollection]) {
                $elements = @($value.GetEnumerator() | Select-Object -First ${MAX_CELL_LIST_ITEMS + 1} | ForEach-Object {
                    if ($_ -is [System.Collections.DictionaryEntry]) { "$($_.Key)=$($_.Value)" } else { "$_" }
                })
                if ($elements.Count -gt ${MAX_CELL_LIST_ITEMS}) { $elements[-1] = [string] [char] 0x2026 }
                $elements -join ', '
            }
            else { "$value" }
            if ($text.Length -gt $MaxLength) { $text = $text.Substring(0, $MaxLength) + [char] 0x2026 }
            $cells.Add("$text")
        }
    }
    @{ name = "$Name"; cells = $cells }
}
`;

const GET_DEFAULT_COLUMNS = String.raw`
function Get-ViewEntry($Object) {
    foreach ($typeName in $Object.PSTypeNames) {
        $pattern = [WildcardPattern]::Escape(($typeName -replace '^Deserialized\.'))
        $formatData = Get-FormatData -TypeName $pattern -PowerShellVersion $PSVersionTable.PSVersion -ErrorAction Ignore
        foreach ($control in $formatData.FormatViewDefinition.Control) {
            if ($control -is [System.Management.Automation.TableControl]) {
                $index = 0
                foreach ($column in $control.Rows[0].Columns) {
                    @{ Label = "$($control.Headers[$index++].Label)"; Entry = $column.DisplayEntry }
                }
                return
            }
            if ($control -is [System.Management.Automation.ListControl]) {
                foreach ($item in $control.Entries[0].Items) { @{ Label = "$($item.Label)"; Entry = $item.DisplayEntry } }
                return
            }
        }
    }
}

# A view prints text such as WS(M) or LengthString. The property behind it keeps its type, so it is preferred.
function Get-DefaultColumn($Object, $OwnNames, $AllNames) {
    $viewEntries = @(Get-ViewEntry $Object)
    foreach ($viewEntry in $viewEntries) {
        $name = $viewEntry.Label -replace '\s*\(.*\)$'
        $source = $viewEntry.Entry.Value
        $isProperty = $viewEntry.Entry.ValueType -eq 'Property'
        if ($AllNames -contains $name -and (-not $isProperty -or $source.StartsWith($name))) { @{ Name = $name } }
        elseif ($isProperty) { @{ Name = $source } }
        elseif ($viewEntry.Label) { @{ Name = $viewEntry.Label; Expression = [scriptblock]::Create($source) } }
    }
    if ($viewEntries.Count -gt 0) { return }
    $names = $Object.PSStandardMembers.DefaultDisplayPropertySet.ReferencedPropertyNames
    if (-not $names) { $names = $OwnNames }
    foreach ($name in $names) { @{ Name = $name } }
}
`;

/** `Select-Object` returns a copy of the type `Selected.*`. It has a target if its properties identify the original. */
const GET_ROW_TARGET = String.raw`
function Get-RowTarget($Object) {
    # On another computer, the same id, name or path means something else.
    if ($Object.PSComputerName -or $Object.MachineName -notin $null, '.', [Environment]::MachineName) { return $null }
    $typeNames = $Object.PSTypeNames
    if ($typeNames -contains 'System.ServiceProcess.ServiceController' -or
        $typeNames -contains 'Microsoft.Management.Infrastructure.CimInstance#Win32_Service') {
        return @{ kind = 'service'; name = "$($Object.Name)" }
    }
    if ($typeNames[0] -eq 'Poshdeck.Disk') { return @{ kind = 'disk'; path = $Object.Name } }
    if ($typeNames -match '^(Selected\.)?System\.Diagnostics\.Process$' -and $Object.Id -is [int]) {
        # The id of a process that has exited can belong to a new process.
        $current = Get-Process -Id $Object.Id -ErrorAction Ignore
        $isSameProcess = $null -ne $current -and $current.ProcessName -in $Object.ProcessName, $Object.Name
        if ($isSameProcess -or $Object -is [System.Diagnostics.Process]) {
            return @{ kind = 'process'; id = $Object.Id; hasExited = -not $isSameProcess; isOwnSession = $Object.Id -eq $PID }
        }
    }
    if ($typeNames -match '^(Selected\.)?System\.IO\.(File|Directory)Info$' -and $Object.FullName) {
        # A path can resolve to another item: PowerShell reads a backslash in a Linux file name as a separator.
        $item = $null
        try { $item = Get-Item -LiteralPath $Object.FullName -Force -ErrorAction Stop } catch { }
        if ($item.FullName -ceq $Object.FullName) {
            return @{ kind = if ($item.PSIsContainer) { 'directory' } else { 'file' }; path = $item.FullName }
        }
    }
    $null
}
`;

/** Writes `null` when the result is no longer retained. */
export const READ_TABLE_SCRIPT = String.raw`
param([int] $ResultId, [string] $Script, [string[]] $ColumnNames)
${READ_OBJECTS}
${CONVERT_TO_COLUMN}
${GET_DEFAULT_COLUMNS}
# Objects of one type share their properties, but each custom object has its own.
$types = [ordered] @{}
foreach ($object in $objects) {
    $typeName = "$($object.PSTypeNames[0])"
    $type = $types[$typeName]
    if ($null -eq $type) { $type = $types[$typeName] = @{ Sample = $object; Names = [ordered] @{} } }
    elseif ($object -isnot [System.Management.Automation.PSCustomObject]) { continue }
    foreach ($property in $object.PSObject.Properties) { $type.Names[$property.Name] = $true }
}
$propertyNames = @(foreach ($type in $types.PSBase.Values) { $type.Names.PSBase.Keys })

$definitions = if ($ColumnNames) { foreach ($name in $ColumnNames) { @{ Name = $name } } }
else { foreach ($type in $types.PSBase.Values) { Get-DefaultColumn $type.Sample $type.Names.PSBase.Keys $propertyNames } }

$knownNames = [System.Collections.Generic.HashSet[string]]::new([StringComparer]::OrdinalIgnoreCase)
$columns = @(foreach ($definition in $definitions) {
    $name = $definition.Name
    if ($knownNames.Count -ge ${MAX_TABLE_COLUMNS} -or -not $knownNames.Add($name)) { continue }
    $values = [System.Collections.Generic.List[object]]::new()
    foreach ($object in $objects) {
        $value = $null
        try {
            if ($definition.Expression) { $value = ForEach-Object $definition.Expression -InputObject $object }
            else { $value = $object.PSObject.Properties[$name].Value }
        }
        catch { }
        $values.Add($value)
    }
    ConvertTo-Column $name $values ${MAX_CELL_LENGTH}
})

ConvertTo-Json -Compress -Depth 5 @{
    typeName = "$(@($types.PSBase.Keys)[0])"
    rowCount = $objects.Count
    totalRowCount = $totalRowCount
    propertyNames = [string[]] $propertyNames
    columns = $columns
}
`;

/** Writes `null` when the result is no longer retained. */
export const READ_ROW_SCRIPT = String.raw`
param([int] $ResultId, [string] $Script, [int] $RowIndex)
${READ_OBJECTS}
${CONVERT_TO_COLUMN}
${GET_ROW_TARGET}
$object = $objects[$RowIndex]
$names = [System.Collections.Generic.List[string]]::new()
$values = [System.Collections.Generic.List[object]]::new()
foreach ($property in $object.PSObject.Properties) {
    # A getter can throw, for example for a process of another user.
    $value = $null
    try { $value = $property.Value } catch { }
    $names.Add($property.Name)
    $values.Add($value)
}

ConvertTo-Json -Compress -Depth 4 @{
    names = $names
    cells = (ConvertTo-Column 'Value' $values ${MAX_PROPERTY_LENGTH}).cells
    target = Get-RowTarget $object
}
`;
