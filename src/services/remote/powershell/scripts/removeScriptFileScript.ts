/** Removes the directory that WRITE_SCRIPT_FILE_SCRIPT created, with whatever the script added to it. */
export const REMOVE_SCRIPT_FILE_SCRIPT = String.raw`
param([string] $Path)
$directory = Split-Path -Parent $Path
# PowerShell refuses to remove the current location, and many scripts move to $PSScriptRoot.
if ($PWD.Path.StartsWith($directory)) { Set-Location -LiteralPath $HOME }
Remove-Item -LiteralPath $directory -Recurse -Force -Confirm:$false -WhatIf:$false -ErrorAction Ignore
`;
