/** Writes a script into a new directory that only the user can read, and returns the path of the file. */
export const WRITE_SCRIPT_FILE_SCRIPT = String.raw`
param([string] $DirectoryName, [string] $FileName, [byte[]] $Content)
Set-StrictMode -Off
$ErrorActionPreference = 'Stop'
$WhatIfPreference = $false
$ConfirmPreference = 'High'
$PSDefaultParameterValues = @{}

# On Windows, TEMP is already private to the user.
$isUnix = $IsLinux -or $IsMacOS
$parent = if (-not $isUnix) { $env:TEMP } elseif ($env:TMPDIR) { $env:TMPDIR } else { '/tmp' }
$directory = (New-Item -ItemType Directory -Path (Join-Path $parent $DirectoryName)).FullName
if ($isUnix) {
    $earlierExitCode = $global:LASTEXITCODE
    chmod 700 $directory
    if ($global:LASTEXITCODE -ne 0) { throw "Cannot restrict the permissions of $directory." }
    $global:LASTEXITCODE = $earlierExitCode
}

# Covers a connection that ends before the app removes the directory.
if ($ExecutionContext.SessionState.LanguageMode -eq 'FullLanguage') {
    # An event action cannot be a closure, so the path is part of its text.
    $escapedDirectory = [System.Management.Automation.Language.CodeGeneration]::EscapeSingleQuotedStringContent($directory)
    $removeDirectory = [scriptblock]::Create("try { [IO.Directory]::Delete('$escapedDirectory', 1) } catch { }")
    Register-EngineEvent -SourceIdentifier PowerShell.Exiting -SupportEvent -Action $removeDirectory
}

$path = Join-Path $directory $FileName
# Constrained Language Mode has no [IO.File].
$byteOption = if ($PSVersionTable.PSVersion.Major -ge 6) { @{ AsByteStream = $true } } else { @{ Encoding = 'Byte' } }
Set-Content -LiteralPath $path -Value $Content @byteOption
$path
`;
