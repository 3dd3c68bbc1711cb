import { quoteString } from '@/powershell/quoteArgument';

import { REMOVE_SCRIPT_FILE_SCRIPT } from '../powershell/scripts/removeScriptFileScript';
import { WRITE_SCRIPT_FILE_SCRIPT } from '../powershell/scripts/writeScriptFileScript';

/**
 * PowerShell that frames each command's output with the markers that MarkedOutputParser reads. It keeps to the syntax
 * of PowerShell 3.0. Its lines are joined into one, so every statement ends in a semicolon and there are no comments.
 *
 * - Invoke-PoshdeckCommand is dot-sourced, so that a command's variables stay in the session. Its own state is in the
 *   one variable $Poshdeck.
 * - The command runs in a nested pipeline. There, `exit` sets $LASTEXITCODE instead of signing out, and an error that
 *   ends one statement does not end the script, as it would directly inside `try`.
 * - The functions inherit the session's strict mode, so those that read optional properties turn it off.
 * - A script's temporary file is removed in Complete-PoshdeckCommand, which also runs after `exit`, `throw` and Stop.
 *   Stop can also land inside that function, so the next command removes a file that remains.
 * - Stop can end the nested pipeline before the outer one, so its state decides whether the command was cancelled.
 * - Formatting has a pipeline of its own, which is flushed even after `exit` or `throw`.
 * - Windows PowerShell reports a native program's stderr as error records. They are shown but do not fail the command.
 */
const SERVER_FUNCTIONS = String.raw`
function global:Write-PoshdeckMarker($Id, $Name) { $Host.UI.WriteLine('~' + $Id + ':' + $Name + '~'); };

function global:Write-PoshdeckText($Stream, $Text) {
  Write-PoshdeckMarker $Poshdeck.Id $Stream;
  $Host.UI.WriteLine($Text);
  Write-PoshdeckMarker $Poshdeck.Id 'stdout';
};

function global:Write-PoshdeckError($Record) {
  Set-StrictMode -Off;
  $exception = $Record.Exception;
  while ($exception -and $exception -isnot [Management.Automation.ParseException]) {
    $exception = $exception.InnerException;
  };
  $text = [string]$Record;
  $activity = $Record.CategoryInfo.Activity;
  $line = $Record.InvocationInfo.ScriptLineNumber;
  $column = $Record.InvocationInfo.OffsetInLine;
  if ($exception.Errors) {
    $text = $exception.Errors[0].Message;
    $line = $exception.Errors[0].Extent.StartLineNumber;
    $column = $exception.Errors[0].Extent.StartColumnNumber;
  } elseif ($activity -eq 'Write-Error' -or $Record.InvocationInfo.Line -like '*Poshdeck*') {
    $line = 0;
  } elseif ($activity) {
    $text = $activity + ': ' + $text;
  };
  if ($line -gt 1) { $text += ' (line ' + $line + ')'; };
  Write-PoshdeckText 'error' $text;
  if ($Poshdeck.Status -ne 'error') { $Poshdeck.Position = [string]$line + ':' + $column; };
  $Poshdeck.Status = 'error';
};

filter global:Write-PoshdeckRecord {
  if ($_ -is [Management.Automation.WarningRecord]) { Write-PoshdeckText 'warning' ('WARNING: ' + $_.Message); }
  elseif ($_ -isnot [Management.Automation.ErrorRecord]) { $Poshdeck.Formatter.Process($_); }
  elseif ($_.FullyQualifiedErrorId -like 'NativeCommandError*') { $Poshdeck.Formatter.Process([string]$_); }
  else { Write-PoshdeckError $_; };
};

function global:Add-PoshdeckChunk($Id, $Index, $Chunk) {
  if ($Index -eq 0) { $global:PoshdeckChunks = New-Object Text.StringBuilder; };
  [void]$PoshdeckChunks.Append($Chunk);
  Write-PoshdeckMarker $Id 'begin';
  Write-PoshdeckMarker $Id 'end:ok:0:0:0';
};

function global:Read-PoshdeckChunks {
  $PoshdeckChunks.ToString();
  Remove-Variable PoshdeckChunks -Scope Global -WhatIf:$false -Confirm:$false;
};

function global:New-PoshdeckScript($Body) { [scriptblock]::Create($Body); };

function global:New-PoshdeckScriptFile($DirectoryName, $FileName, $Base64Content) {
  $Poshdeck.ScriptPath = Write-PoshdeckScriptFile $DirectoryName $FileName ([Convert]::FromBase64String($Base64Content));
  $Poshdeck.ScriptPath;
};

function global:Get-PoshdeckFailure($Record) {
  Set-StrictMode -Off;
  $Record.Exception.InnerException.ErrorRecord, $Record -ne $null | Select-Object -First 1;
};

function global:Remove-PoshdeckPendingFile {
  $state = Get-Variable Poshdeck -Scope Global -ValueOnly -ErrorAction Ignore;
  if ($state -and $state.ScriptPath) { Remove-PoshdeckScriptFile $state.ScriptPath; $state.ScriptPath = $null; };
};

function global:Start-PoshdeckCommand($Id, $Source) {
  Remove-PoshdeckPendingFile;
  if ($Source -notmatch 'LASTEXITCODE') { $global:LASTEXITCODE = 0; };
  $global:Poshdeck = @{
    Id = $Id; Status = 'ok'; Position = '0:0'; IsFinished = $false; ScriptPath = $null;
    PreviousExitCode = Get-Variable LASTEXITCODE -Scope Global -ValueOnly -ErrorAction Ignore;
    Formatter = { Out-String -Stream -Width 200 | & { process { $Host.UI.WriteLine($_); } } }.GetSteppablePipeline();
    Pipeline = [powershell]::Create([Management.Automation.RunspaceMode]::CurrentRunspace).AddScript($Source);
  };
  $Poshdeck.Pipeline.Commands.Commands[0].MergeMyResults('Error', 'Output');
  $Poshdeck.Pipeline.Commands.Commands[0].MergeMyResults('Warning', 'Output');
  [void]$Poshdeck.Pipeline.AddCommand('Write-PoshdeckRecord');
  Write-PoshdeckMarker $Id 'begin';
};

function global:Complete-PoshdeckCommand {
  $exitCode = Get-Variable LASTEXITCODE -Scope Global -ValueOnly -ErrorAction Ignore;
  if ($exitCode -eq $Poshdeck.PreviousExitCode) { $exitCode = 0; };
  if ($exitCode) { $Poshdeck.Status = 'error'; };
  if (-not $Poshdeck.IsFinished) { $Poshdeck.Status = 'cancelled'; };
  Remove-PoshdeckPendingFile;
  Write-PoshdeckMarker $Poshdeck.Id ('end:' + $Poshdeck.Status + ':' + [int]$exitCode + ':' + $Poshdeck.Position);
};

function global:Invoke-PoshdeckCommand {
  Start-PoshdeckCommand $args[0] $args[1];
  try {
    $Poshdeck.Formatter.Begin($true);
    try { [void]$Poshdeck.Pipeline.Invoke(); }
    catch { $Poshdeck.Failure = Get-PoshdeckFailure $_; };
    $Poshdeck.Formatter.End();
    $Poshdeck.IsFinished = 'Stopping', 'Stopped' -notcontains $Poshdeck.Pipeline.InvocationStateInfo.State;
    if ($Poshdeck.IsFinished -and $Poshdeck.ContainsKey('Failure')) { Write-PoshdeckError $Poshdeck.Failure; };
  } finally { Complete-PoshdeckCommand; };
};`;

/** `body` may have comments and line breaks, because it is quoted. */
function composeFunctionDefinition(name: string, body: string): string {
  return `\${function:global:${name}} = ${quoteString(body)};`;
}

export const SERVER_FUNCTIONS_LINE = [
  SERVER_FUNCTIONS.replace(/\s*\n\s*/g, ' ').trim(),
  composeFunctionDefinition('Write-PoshdeckScriptFile', WRITE_SCRIPT_FILE_SCRIPT),
  composeFunctionDefinition('Remove-PoshdeckScriptFile', REMOVE_SCRIPT_FILE_SCRIPT),
].join(' ');
