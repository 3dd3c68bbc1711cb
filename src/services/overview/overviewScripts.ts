import { MAX_RECENT_ERRORS } from '@/constants/limits';

/** Windows PowerShell 5.1 has no `$IsWindows`. */
const IS_WINDOWS = `($env:OS -eq 'Windows_NT')`;

export const SYSTEM_SCRIPT = String.raw`
if ${IS_WINDOWS} {
    $system = Get-CimInstance Win32_OperatingSystem
    $systemName = $system.Caption
    $uptime = (Get-Date).ToUniversalTime() - $system.LastBootUpTime.ToUniversalTime()
}
else {
    $release = Get-Content /etc/os-release -ErrorAction Ignore
    $systemName = @($release) -match '^PRETTY_NAME=' -replace '^PRETTY_NAME=|"'
    $uptime = [timespan]::FromSeconds([double] (-split (Get-Content /proc/uptime))[0])
}
[pscustomobject] @{
    Name = [Environment]::MachineName
    Uptime = [timespan]::FromSeconds([Math]::Floor($uptime.TotalSeconds))
    LastBoot = (Get-Date) - $uptime
    System = "$systemName"
}
`;

export const CPU_SCRIPT = String.raw`
if ${IS_WINDOWS} {
    $usedPercent = (Get-CimInstance Win32_Processor | Measure-Object LoadPercentage -Average).Average
}
else {
    # The first line of /proc/stat counts ticks: user, nice, system, idle, iowait, irq, softirq, steal.
    function Read-TickCount {
        $ticks = [double[]] (-split (Get-Content /proc/stat -TotalCount 1))[1..8]
        @{ Idle = $ticks[3] + $ticks[4]; Total = ($ticks | Measure-Object -Sum).Sum }
    }
    $before = Read-TickCount
    Start-Sleep -Milliseconds 300
    $after = Read-TickCount
    $usedPercent = 100 - 100 * ($after.Idle - $before.Idle) / [Math]::Max(1.0, $after.Total - $before.Total)
}
[pscustomobject] @{ UsedPercent = $usedPercent; CoreCount = [Environment]::ProcessorCount }
`;

export const MEMORY_SCRIPT = String.raw`
if ${IS_WINDOWS} {
    $system = Get-CimInstance Win32_OperatingSystem
    $totalKilobytes = $system.TotalVisibleMemorySize
    $freeKilobytes = $system.FreePhysicalMemory
}
else {
    $lines = Get-Content /proc/meminfo
    $totalKilobytes = (-split @($lines -like 'MemTotal:*')[0])[1]
    $freeKilobytes = (-split @($lines -like 'MemAvailable:*')[0])[1]
}
[pscustomobject] @{ Size = [double] $totalKilobytes * 1KB; Free = [double] $freeKilobytes * 1KB }
`;

export const DISKS_SCRIPT = String.raw`
foreach ($drive in [System.IO.DriveInfo]::GetDrives() | Sort-Object Name -Unique) {
    # The root of a container is not reported as fixed. A squashfs image is always full.
    $isDisk = ($drive.DriveType -eq 'Fixed' -or $drive.Name -eq '/') -and $drive.DriveFormat -ne 'squashfs'
    if (-not ($isDisk -and $drive.IsReady -and $drive.TotalSize -gt 0)) { continue }
    $used = $drive.TotalSize - $drive.TotalFreeSpace
    [pscustomobject] @{
        PSTypeName = 'Poshdeck.Disk'
        Name = $drive.Name
        # As in df, blocks that are reserved for root count as neither used nor free.
        UsedPercent = [Math]::Round(100 * $used / [Math]::Max(1.0, $used + $drive.AvailableFreeSpace), 1)
        Free = $drive.AvailableFreeSpace
        Used = $used
        Size = $drive.TotalSize
        Label = if ($drive.VolumeLabel -ne $drive.Name) { "$($drive.VolumeLabel)" } else { '' }
        Format = $drive.DriveFormat
    }
}
`;

export const PROCESSES_BY_MEMORY_SCRIPT = 'Get-Process | Sort-Object WorkingSet64 -Descending';

export const PROCESSES_BY_CPU_SCRIPT = String.raw`
# The CPU property counts seconds since a process started, so the current load takes two samples.
$stopwatch = [System.Diagnostics.Stopwatch]::StartNew()
$samples = @{}
foreach ($process in Get-Process) { $samples[$process.Id] = @{ Cpu = $process.CPU; At = $stopwatch.Elapsed } }
Start-Sleep -Milliseconds 500
Get-Process | ForEach-Object {
    $sample = $samples[$_.Id]
    $percent = $null
    if ($null -ne $sample.Cpu -and $_.CPU -ge $sample.Cpu) {
        $availableSeconds = ($stopwatch.Elapsed - $sample.At).TotalSeconds * [Environment]::ProcessorCount
        $percent = [Math]::Round(100 * ($_.CPU - $sample.Cpu) / $availableSeconds)
    }
    Add-Member -InputObject $_ -NotePropertyName 'CPU%' -NotePropertyValue $percent -PassThru
} | Sort-Object 'CPU%' -Descending
`;

export const STOPPED_SERVICES_SCRIPT = String.raw`
# PowerShell 7 writes an error for each protected service whose description it cannot read.
$services = @(Get-Service -ErrorAction SilentlyContinue)
if ($services.Count -eq 0) { throw 'This account may not list services.' }
$services | Where-Object { "$($_.StartType)" -like 'Automatic*' -and $_.Status -eq 'Stopped' }
`;

export const RECENT_ERRORS_SCRIPT = String.raw`
# Levels 1 and 2 are Critical and Error.
$filter = @{ LogName = 'System', 'Application'; Level = 1, 2; StartTime = (Get-Date).AddDays(-1) }
try { Get-WinEvent -FilterHashtable $filter -MaxEvents ${MAX_RECENT_ERRORS} -ErrorAction Stop }
catch { if ($_.FullyQualifiedErrorId -notlike 'NoMatchingEventsFound*') { throw } }
`;

export const PENDING_REBOOT_SCRIPT = String.raw`
$windowsKey = 'HKLM:\SOFTWARE\Microsoft\Windows\CurrentVersion'
$controlKey = 'HKLM:\SYSTEM\CurrentControlSet\Control'
$activeName = (Get-ItemProperty "$controlKey\ComputerName\ActiveComputerName").ComputerName
$checks = [ordered] @{
    'Windows Update' = Test-Path "$windowsKey\WindowsUpdate\Auto Update\RebootRequired"
    'Component servicing' = Test-Path "$windowsKey\Component Based Servicing\RebootPending"
    'Files to replace' = [bool] (Get-ItemProperty "$controlKey\Session Manager").PendingFileRenameOperations
    'Computer rename' = (Get-ItemProperty "$controlKey\ComputerName\ComputerName").ComputerName -ne $activeName
}
foreach ($name in $checks.Keys) { [pscustomobject] @{ Name = $name; IsPending = $checks[$name] } }
`;

export const READ_PLATFORM_SCRIPT = `param() ConvertTo-Json ${IS_WINDOWS}`;

/** Wraps `script`, and pipes its objects through `projection` to reduce them to plain values. */
export function composeSummaryScript(script: string, projection = 'Select-Object *'): string {
  return String.raw`
param()
$PSDefaultParameterValues = @{}
$ErrorActionPreference = 'Stop'
try {
    $objects = @(& { ${script} })
    ConvertTo-Json -Compress -Depth 3 @{ count = $objects.Count; items = @($objects | ${projection}) }
}
catch { ConvertTo-Json @{ errorMessage = "$_" } }
`;
}
