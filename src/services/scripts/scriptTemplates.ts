export type TemplateTopic =
  'disks' | 'services' | 'events' | 'updates' | 'processes' | 'files' | 'certificates' | 'network' | 'fleet';

interface ScriptTemplate {
  topic: TemplateTopic;
  title: string;
  name: string;
  /** Valid in Windows PowerShell 5.1 and PowerShell 7. Its first line is its synopsis. */
  body: string;
}

export const SCRIPT_TEMPLATES: ScriptTemplate[] = [
  {
    topic: 'disks',
    title: 'Low disk space',
    name: 'Get-LowDisk.ps1',
    body: String.raw`# Lists drives that are low on space
param(
    [ValidateRange(1, 100)]
    [int] $MinimumFreePercent = 15
)

$drives = [System.IO.DriveInfo]::GetDrives() |
    Where-Object { $_.DriveType -eq 'Fixed' -and $_.IsReady -and $_.TotalSize -gt 0 }

$lowDrives = foreach ($drive in $drives) {
    $freePercent = 100 * $drive.TotalFreeSpace / $drive.TotalSize
    if ($freePercent -le $MinimumFreePercent) {
        [pscustomobject]@{
            Drive       = $drive.Name
            FreeGB      = [math]::Round($drive.TotalFreeSpace / 1GB, 1)
            SizeGB      = [math]::Round($drive.TotalSize / 1GB, 1)
            FreePercent = [math]::Round($freePercent, 1)
        }
    }
}

if ($lowDrives) { $lowDrives } else { "Every drive has more than $MinimumFreePercent% free." }
`,
  },
  {
    topic: 'services',
    title: 'Stopped automatic services',
    name: 'Get-StoppedService.ps1',
    body: String.raw`# Lists automatic services that are not running
param(
    # Also start the services that are listed.
    [switch] $Start
)

$services = Get-CimInstance Win32_Service -Filter "StartMode = 'Auto' AND State <> 'Running'" -ErrorAction Stop
if (-not $services) { return 'Every automatic service is running.' }

if ($Start) {
    Start-Service -Name $services.Name -PassThru
} else {
    $services | Select-Object Name, State, ExitCode, DisplayName
}
`,
  },
  {
    topic: 'events',
    title: 'Recent errors',
    name: 'Get-RecentError.ps1',
    body: String.raw`# Shows recent errors from an event log
param(
    [ValidateSet('System', 'Application')]
    [string] $LogName = 'System',
    [int] $Hours = 24,
    [int] $MaximumCount = 20
)

$filter = @{ LogName = $LogName; Level = 1, 2; StartTime = (Get-Date).AddHours(-$Hours) }
try {
    Get-WinEvent -FilterHashtable $filter -MaxEvents $MaximumCount -ErrorAction Stop |
        Select-Object TimeCreated, Id, ProviderName, Message
} catch {
    if ($_.FullyQualifiedErrorId -notlike 'NoMatchingEventsFound*') { throw }
    "The $LogName log has no errors in the last $Hours hours."
}
`,
  },
  {
    topic: 'updates',
    title: 'Pending reboot',
    name: 'Test-PendingReboot.ps1',
    body: String.raw`# Checks whether Windows is waiting for a restart
$system = Get-CimInstance Win32_OperatingSystem -ErrorAction Stop
$windowsKey = 'HKLM:\SOFTWARE\Microsoft\Windows\CurrentVersion'
$sessionManager = Get-ItemProperty 'HKLM:\SYSTEM\CurrentControlSet\Control\Session Manager'

$reasons = @(
    if (Test-Path "$windowsKey\Component Based Servicing\RebootPending") { 'Servicing' }
    if (Test-Path "$windowsKey\WindowsUpdate\Auto Update\RebootRequired") { 'Windows Update' }
    if ($sessionManager.PendingFileRenameOperations) { 'File renames' }
)

[pscustomobject]@{
    RebootPending = $reasons.Count -gt 0
    Reasons       = $reasons -join ', '
    LastBoot      = $system.LastBootUpTime
}
`,
  },
  {
    topic: 'processes',
    title: 'Busiest processes',
    name: 'Get-TopProcess.ps1',
    body: String.raw`# Lists the processes that use the most CPU or memory now
param(
    [ValidateSet('CpuPercent', 'MemoryMB')]
    [string] $SortBy = 'CpuPercent',
    [int] $Count = 10
)

$cpuSecondsById = @{}
Get-Process | ForEach-Object { $cpuSecondsById[$_.Id] = $_.CPU }
Start-Sleep -Seconds 1

$cpuColumn = @{
    Name       = 'CpuPercent'
    Expression = {
        $cpuSeconds = $_.CPU - $cpuSecondsById[$_.Id]
        [math]::Round(100 * $cpuSeconds / [Environment]::ProcessorCount, 1)
    }
}
$memoryColumn = @{ Name = 'MemoryMB'; Expression = { [math]::Round($_.WorkingSet64 / 1MB) } }

Get-Process | Select-Object Name, Id, $cpuColumn, $memoryColumn |
    Sort-Object $SortBy -Descending |
    Select-Object -First $Count
`,
  },
  {
    topic: 'files',
    title: 'Largest files',
    name: 'Get-LargestFile.ps1',
    body: String.raw`# Finds the largest files under a folder
param(
    [Parameter(Mandatory)]
    [string] $Path,
    [int] $Count = 15
)

$directory = Get-Item -LiteralPath $Path -Force -ErrorAction Stop
$sizeColumn = @{ Name = 'SizeMB'; Expression = { [math]::Round($_.Length / 1MB, 1) } }

Get-ChildItem -LiteralPath $directory.FullName -File -Recurse -Force -ErrorAction SilentlyContinue |
    Sort-Object Length -Descending |
    Select-Object -First $Count -Property $sizeColumn, FullName, LastWriteTime
`,
  },
  {
    topic: 'certificates',
    title: 'Expiring certificates',
    name: 'Get-ExpiringCertificate.ps1',
    body: String.raw`# Lists computer certificates that have expired or expire soon
param(
    [int] $Days = 30
)

$certificates = Get-ChildItem Cert:\LocalMachine\My -ErrorAction Stop |
    Where-Object NotAfter -lt (Get-Date).AddDays($Days)
if (-not $certificates) { return "No certificate expires in the next $Days days." }

$certificates | Sort-Object NotAfter | Select-Object NotAfter, Subject, Thumbprint
`,
  },
  {
    topic: 'network',
    title: 'Port check',
    name: 'Test-Port.ps1',
    body: String.raw`# Checks whether this server can reach a TCP port
param(
    [Parameter(Mandatory)]
    [string[]] $ComputerName,
    [ValidateRange(1, 65535)]
    [int] $Port = 443,
    [int] $TimeoutSeconds = 3
)

foreach ($name in $ComputerName) {
    $client = [System.Net.Sockets.TcpClient]::new()
    try {
        $isOpen = $client.ConnectAsync($name, $Port).Wait($TimeoutSeconds * 1000)
        $result = if ($isOpen) { 'Open' } else { 'No answer' }
    } catch {
        $result = $_.Exception.GetBaseException().Message
    } finally {
        $client.Dispose()
    }
    [pscustomobject]@{ ComputerName = $name; Port = $Port; Result = $result }
}
`,
  },
  {
    topic: 'fleet',
    title: 'Many computers at once',
    name: 'Get-FleetHealth.ps1',
    body: String.raw`# Checks hundreds of computers from this server with Invoke-Command
param(
    [string[]] $ComputerName,
    # A text file on the server, with one computer name a line.
    [string] $ListPath,
    [int] $ThrottleLimit = 64,
    # A remote session usually cannot pass your sign-in on to other computers.
    [switch] $AskForCredential
)

if ($ListPath) { $ComputerName += Get-Content -LiteralPath $ListPath -ErrorAction Stop }
$names = @($ComputerName | ForEach-Object { "$_".Trim() } | Where-Object { $_ } | Sort-Object -Unique)
if (-not $names) { throw 'Give ComputerName or ListPath.' }

$options = @{
    ThrottleLimit = $ThrottleLimit
    SessionOption = New-PSSessionOption -OpenTimeout 10000
    ErrorAction   = 'SilentlyContinue'
    ErrorVariable = 'failures'
}
if ($AskForCredential) { $options.Credential = Get-Credential }

$results = Invoke-Command -ComputerName $names @options -ScriptBlock {
    $system = Get-CimInstance Win32_OperatingSystem
    $disk = Get-CimInstance Win32_LogicalDisk -Filter "DeviceID = '$env:SystemDrive'"
    [pscustomobject]@{
        UptimeDays   = [math]::Round(((Get-Date) - $system.LastBootUpTime).TotalDays, 1)
        FreeMemoryGB = [math]::Round($system.FreePhysicalMemory / 1MB, 1)
        FreeDiskGB   = [math]::Round($disk.FreeSpace / 1GB, 1)
    }
}

$results | Sort-Object FreeDiskGB | Select-Object PSComputerName, UptimeDays, FreeMemoryGB, FreeDiskGB
foreach ($failure in $failures) { Write-Warning "$($failure.TargetObject): $($failure.Exception.Message)" }
`,
  },
];
