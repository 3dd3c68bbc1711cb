/** .NET Framework's console stream blocks on the pipe that Win32-OpenSSH supplies, so this opens the raw handle. */
export const OPEN_WINDOWS_INPUT_SCRIPT = String.raw`
$ErrorActionPreference = 'Stop'
$ProgressPreference = 'SilentlyContinue'
$declaration = '[DllImport("kernel32.dll")] public static extern IntPtr GetStdHandle(int handleId);'
$kernel32 = Add-Type -Namespace Poshdeck -Name Kernel32 -MemberDefinition $declaration -PassThru
$standardInputId = -10
$handle = [Microsoft.Win32.SafeHandles.SafeFileHandle]::new($kernel32::GetStdHandle($standardInputId), $false)
$inputStream = [IO.FileStream]::new($handle, [IO.FileAccess]::Read)
`;
