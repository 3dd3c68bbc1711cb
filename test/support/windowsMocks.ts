/**
 * PowerShell that makes a session on Linux answer the Windows parts of the overview. The shapes follow Microsoft's
 * documentation, and the values are invented.
 */
export const WINDOWS_MOCKS = String.raw`
$env:OS = 'Windows_NT'
function global:Get-CimInstance($ClassName) {
    if ($ClassName -eq 'Win32_Processor') { return 30, 50 | ForEach-Object { [pscustomobject] @{ LoadPercentage = $_ } } }
    [pscustomobject] @{
        Caption = 'Microsoft Windows Server 2022 Standard'
        LastBootUpTime = (Get-Date).AddHours(-291.5)
        TotalVisibleMemorySize = [uint64] 16MB
        FreePhysicalMemory = [uint64] 2.5MB
    }
}
function global:Get-Service {
    [CmdletBinding()] param()
    'Spooler,Print Spooler,Stopped,Automatic', 'SQL[1],SQL Server,Stopped,AutomaticDelayedStart',
    'SQL1,SQL Server Agent,Stopped,Manual', 'WinRM,Windows Remote Management,Running,Automatic' |
        ConvertFrom-Csv -Header Name, DisplayName, Status, StartType |
        Add-Member -TypeName System.ServiceProcess.ServiceController -PassThru
}
function global:Get-WinEvent {
    [CmdletBinding()] param([hashtable] $FilterHashtable, [int] $MaxEvents)
    [pscustomobject] @{
        TimeCreated = (Get-Date).AddMinutes(-12); ProviderName = 'Service Control Manager'; Id = 7034
        Message = 'The Print Spooler service terminated unexpectedly. It has done this 3 time(s).'
    }
    [pscustomobject] @{ TimeCreated = (Get-Date).AddMinutes(-40); ProviderName = 'Disk'; Id = 7; Message = $null }
}
function global:Test-Path($Path) { $Path -like '*\RebootRequired' }
function global:Get-ItemProperty($Path) { [pscustomobject] @{ ComputerName = 'PRINT-01' } }
`;
