/** Starts this PowerShell again in server mode and copies `$inputStream` to it. The child inherits stdout. */
export const RELAY_SCRIPT = String.raw`
$startInfo = [Diagnostics.ProcessStartInfo]::new((Get-Process -Id $PID).Path, '-s -NoLogo -NoProfile')
$startInfo.UseShellExecute = $false
$startInfo.CreateNoWindow = $true
$startInfo.RedirectStandardInput = $true
# With the UTF-8 code page, .NET Framework would write a byte order mark before the first packet.
if ([Console]::InputEncoding.GetPreamble().Length -gt 0) { [Console]::InputEncoding = [Text.UTF8Encoding]::new() }
$server = [Diagnostics.Process]::Start($startInfo)
$serverInput = $server.StandardInput.BaseStream
$buffer = [byte[]]::new(65536)
while ($true) {
    $read = $inputStream.ReadAsync($buffer, 0, $buffer.Length)
    while (-not $read.Wait(500)) {
        if ($server.HasExited) { [Environment]::Exit($server.ExitCode) }
    }
    if ($read.Result -eq 0) { break }
    $serverInput.Write($buffer, 0, $read.Result)
    $serverInput.Flush()
}
$serverInput.Close()
$server.WaitForExit()
`;
