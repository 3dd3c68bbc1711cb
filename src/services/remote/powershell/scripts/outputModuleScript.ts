import { MAX_RETAINED_RESULTS } from '@/constants/limits';

import { BATCH_WORKER_SCRIPT } from './batchWorkerScript';
import { DESCRIBE_RECORD_SCRIPT } from './describeRecordScript';
import { FORMAT_OBJECT_SCRIPT } from './formatObjectScript';
import { FORMAT_ROW_SCRIPT } from './formatRowScript';

/**
 * The body of an anonymous module that does the work of Out-Default: it formats every stream of a command and writes
 * the text to the host in order. OutputDecoder reads what it writes.
 */
export const OUTPUT_MODULE_SCRIPT = String.raw`
# A module inherits these from the user's global scope.
Set-StrictMode -Off
$ErrorActionPreference = 'Continue'
$PSDefaultParameterValues = @{}

$retainedResults = [System.Collections.Generic.List[object]]::new()
$run = $null
$queue = $null
$lastSucceeded = $true

$batchWorkerScript = {${BATCH_WORKER_SCRIPT}}
${FORMAT_OBJECT_SCRIPT}
${DESCRIBE_RECORD_SCRIPT}

function Send-Text([string[]] $Lines) {
    if ($Lines.Count -eq 0) { return }
    $text = $Lines -join [char] 10
    if ($run.IsTranscribing) { Write-Transcript $text }
    if ($null -eq $script:queue) {
        # A host call costs about 700 bytes, so bulk output moves to a second runspace that sends batches.
        $run.WriteCount++
        if (-not $run.AllowsBatches -or ($run.WriteCount -le 100 -and $text.Length -le 65536)) {
            $Host.UI.WriteLine($text)
            return
        }
        $newQueue = [System.Collections.Concurrent.BlockingCollection[string]]::new(1024)
        $run.Worker = [powershell]::Create([initialsessionstate]::CreateDefault2())
        $null = $run.Worker.AddScript($batchWorkerScript).AddArgument($newQueue).AddArgument($Host.UI)
        # Stop takes effect between statements, and must not leave a queue without its worker.
        $script:queue, $run.WorkerResult = $newQueue, $run.Worker.BeginInvoke()
    }
    $script:queue.Add($text)
    # Stop has to wait for whatever is queued. The capacity bounds short lines, and this count bounds long ones.
    $run.QueuedLength += $text.Length
    if ($run.QueuedLength -gt 131072) {
        while ($script:queue.Count -gt 0) { [System.Threading.Thread]::Sleep(1) }
        $run.QueuedLength = 0
    }
}

# A transcript records what reaches Out-Default. It gets the text of records too, but no tag.
function Write-Transcript([string] $Text) {
    $textKinds = '(?:deferred:)?(?:text|warning|verbose|debug|error|terminatingError):'
    $plainText = $Text -replace "(?s)$($run.Tag)(?:$textKinds(.*?)|.*?)$($run.Tag)", '$1'
    if ($plainText) { $null = $plainText | Out-Default -Transcript }
}

function Send-Record([string] $Record) {
    if ($null -eq $script:formatter) {
        Send-Text "$($run.Tag)$Record$($run.Tag)"
        return
    }
    # The formatter may be holding rows back to size its columns. The record goes ahead, and a marker keeps its position.
    Send-Text "$($run.Tag)deferred:$Record$($run.Tag)"
    Send-Text (Step-Formatter "$($run.Tag)marker:$($run.Tag)")
}

function Start-Run([string] $RunId, [int] $ResultId) {
    $script:run = @{
        RunId = $RunId
        # A transcript logs the parameters of the pipeline, so the tag differs from all of them.
        Tag = "<$RunId>"
        ResultId = $ResultId
        ObjectCount = 0
        Objects = [System.Collections.Generic.List[psobject]]::new()
        EarlierErrors = $global:Error.ToArray()
    }
    # The wrapper keeps the value and reveals a later assignment, even of the same exit code.
    if ($global:LASTEXITCODE -is [int]) { $global:LASTEXITCODE = [psobject] $global:LASTEXITCODE }
}

function Stop-Run([bool] $Succeeded) {
    Reset-Formatter
    if ($run.ObjectCount -gt 0 -and $run.ResultId -gt 0) {
        $retainedResults.Add(@{ ResultId = $run.ResultId; Objects = $run.Objects })
        if ($retainedResults.Count -gt ${MAX_RETAINED_RESULTS}) { $retainedResults.RemoveAt(0) }
    }
    $exitCode = if ($global:LASTEXITCODE -isnot [psobject]) { $global:LASTEXITCODE }
    # Before 7.2, a native program that writes to a redirected stderr makes $? false.
    if ($run.HasNativeErrorText -and $exitCode -eq 0) { $Succeeded = $true }
    $script:lastSucceeded = $Succeeded
    Send-Record "status:$Succeeded,$exitCode,$($run.ObjectCount),$($Host.IsRunspacePushed)"
    if ($null -ne $script:queue) {
        $script:queue.CompleteAdding()
        $null = $run.WorkerResult.AsyncWaitHandle.WaitOne()
        $run.Worker.Runspace.Dispose()
        $run.Worker.Dispose()
        $script:queue = $null
    }
    $script:run = $null
}

function global:Out-Poshdeck {
    param([string] $RunId, [int] $ResultId, [bool] $AllowsBatches, [bool] $RestoresStatus, [bool] $StartsTranscript)
    begin {
        Start-Run $RunId $ResultId
        $run.AllowsBatches = $AllowsBatches
        # While a transcript is open, PowerShell appends Out-Default to the two commands of the pipeline.
        $isTranscribing = $run.IsTranscribing = $StartsTranscript -or $MyInvocation.PipelineLength -gt 2
        # The statements above made $? true. An ignored error makes it false without adding to $Error.
        if ($RestoresStatus -and -not $lastSucceeded) { Write-Error 'status' -ErrorAction Ignore }
    }
    process {
        if ($_ -is [string] -or $_ -is [int]) {
            if ($null -ne $script:formatter) { Send-TextAfterTable $_ }
            # Bulk output is mostly short lines, which skip the cost of a function call.
            elseif ($null -ne $script:queue -and $_.Length -le 256 -and -not $isTranscribing) { $script:queue.Add($_) }
            else { Send-Text $_ }
            return
        }
        if ($null -eq $_) { return }
        if ($_ -is [System.Management.Automation.ErrorRecord]) { return Send-ErrorRecord $_ }
        if ($_ -is [System.Management.Automation.InformationRecord]) { return Send-InformationRecord $_ }
        if ($_ -is [System.Management.Automation.WarningRecord]) { return Send-Record "warning:$($_.Message)" }
        if ($_ -is [System.Management.Automation.VerboseRecord]) { return Send-Record "verbose:$($_.Message)" }
        if ($_ -is [System.Management.Automation.DebugRecord]) { return Send-Record "debug:$($_.Message)" }
        # Format data from Invoke-Command is deserialized, so only its type name identifies it.
        $typeName = [string] $_.PSObject.TypeNames[0]
        $isFormatEntry = $typeName.Contains('.Internal.Format.FormatEntryData')
        if (-not $isFormatEntry -and $typeName.Contains('.Internal.Format.')) { return Send-FormatBoundary $_ }
        ${FORMAT_ROW_SCRIPT}
    }
    end { Stop-Run $? }
}

# After throw, exit, break or Stop, the end block above has not run. $FailedSource is the text of a failed command.
function global:Complete-PoshdeckOutput([string] $RunId, [string] $FailedSource) {
    $hasStarted = $run.RunId -eq $RunId
    if (-not $hasStarted) { Start-Run $RunId }
    Close-Formatter
    if ($FailedSource -and -not (Send-SyntaxError $FailedSource)) {
        $record = $global:Error | Select-Object -First 1
        if ($record -is [System.Management.Automation.ActionPreferenceStopException]) { $record = $record.ErrorRecord }
        $isNewError = -not $hasStarted -or $run.EarlierErrors -notcontains $record
        if ($isNewError -and $record -is [System.Management.Automation.ErrorRecord]) {
            Send-Failure $record 'terminatingError'
        }
    }
    Stop-Run (-not $FailedSource)
}

function global:Get-PoshdeckResult([int] $ResultId) {
    foreach ($result in $retainedResults) {
        if ($result.ResultId -eq $ResultId) { return $result.Objects }
    }
    throw "ResultId $ResultId is not retained."
}

# The built-in function needs a terminal on Linux, and would overtake batched lines on Windows.
function global:Clear-Host {
    if ($null -ne $run) { Send-Record 'clear:' }
}

Export-ModuleMember
`;
