import { MAX_RETAINED_OBJECTS, MAX_RETAINED_RESULTS } from '@/constants/limits';
import { BUFFER_WIDTH } from '@/protocols/psrp/clientMessages';

import { BATCH_WORKER_SCRIPT } from './batchWorkerScript';
import { DESCRIBE_RECORD_SCRIPT } from './describeRecordScript';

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
$formatter = $null
$queue = $null
$lastSucceeded = $true

$batchWorkerScript = {${BATCH_WORKER_SCRIPT}}
${DESCRIBE_RECORD_SCRIPT}

function Send-Text([string] $Text) {
    if ($null -eq $script:queue) {
        # A host call costs about 700 bytes, so bulk output moves to a second runspace that sends batches.
        $run.WriteCount++
        if ($run.WriteCount -le 100 -and $Text.Length -le 65536) {
            $Host.UI.WriteLine($Text)
            return
        }
        $script:queue = [System.Collections.Concurrent.BlockingCollection[string]]::new(4096)
        $run.Worker = [powershell]::Create([initialsessionstate]::CreateDefault2())
        $null = $run.Worker.AddScript($batchWorkerScript).AddArgument($script:queue).AddArgument($Host.UI)
        $run.WorkerResult = $run.Worker.BeginInvoke()
    }
    $script:queue.Add($Text)
}

function Send-Formatted($InputObject, [switch] $End) {
    # Colours are forced only here, so that the user's own Out-File and Out-String stay plain.
    $forcesColors = $null -ne $PSStyle -and $PSStyle.OutputRendering -eq 'Host'
    try {
        if ($forcesColors) { $PSStyle.OutputRendering = 'Ansi' }
        if ($End) { $lines = $script:formatter.End() } else { $lines = $script:formatter.Process($InputObject) }
    }
    finally {
        if ($forcesColors) { $PSStyle.OutputRendering = 'Host' }
        if ($End) { $script:formatter = $null }
    }
    if ($lines.Count -gt 0) { Send-Text ($lines -join [char] 10) }
}

function Send-Record([string] $Record) {
    if ($null -eq $script:formatter) {
        Send-Text "$($run.Tag)$Record$($run.Tag)"
        return
    }
    # The formatter may be holding rows back to size its columns. The record goes ahead, and a marker keeps its position.
    Send-Text "$($run.Tag)deferred:$Record$($run.Tag)"
    Send-Formatted "$($run.Tag)marker:$($run.Tag)"
}

function Send-Object($InputObject) {
    $isFormatData = $InputObject.GetType().Namespace -eq 'Microsoft.PowerShell.Commands.Internal.Format'
    if (-not $isFormatData -and $InputObject -isnot [string] -and $InputObject -isnot [valuetype]) {
        $run.ObjectCount++
        if ($run.ObjectCount -le ${MAX_RETAINED_OBJECTS}) { $run.Objects.Add($InputObject) }
    }
    $width = ${BUFFER_WIDTH}
    if ($isFormatData -and $InputObject.GetType().Name -eq 'FormatStartData') {
        if ($null -ne $script:formatter) { Send-Formatted -End }
        # Format-Wide spreads its columns over the whole width.
        if ($InputObject.shapeInfo.GetType().Name -eq 'WideViewHeaderInfo') { $width = 80 }
    }
    if ($null -eq $script:formatter) {
        $script:formatter = { Microsoft.PowerShell.Utility\Out-String -Stream -Width $width }.GetSteppablePipeline()
        $script:formatter.Begin($true)
    }
    Send-Formatted $InputObject
    if ($isFormatData -and $InputObject.GetType().Name -eq 'FormatEndData') { Send-Formatted -End }
}

function Start-Run([string] $Tag, [int] $ResultId) {
    $script:run = @{
        Tag = $Tag
        ResultId = $ResultId
        Objects = [System.Collections.Generic.List[psobject]]::new()
        EarlierErrors = $global:Error.ToArray()
    }
    # The wrapper keeps the value and reveals a later assignment, even of the same exit code.
    if ($global:LASTEXITCODE -is [int]) { $global:LASTEXITCODE = [psobject] $global:LASTEXITCODE }
}

function Stop-Run([bool] $Succeeded) {
    if ($null -ne $script:formatter) { Send-Formatted -End }
    if ($run.ObjectCount -gt 0) {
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

function global:Out-Poshdeck([string] $Tag, [int] $ResultId, [bool] $RestoresStatus) {
    begin {
        Start-Run $Tag $ResultId
        # The statement above made $? true. An ignored error makes it false without adding to $Error.
        if ($RestoresStatus -and -not $lastSucceeded) { Write-Error 'status' -ErrorAction Ignore }
    }
    process {
        if ($_ -is [string] -and $null -eq $script:formatter) {
            if ($null -ne $script:queue) { $script:queue.Add($_) } else { Send-Text $_ }
        }
        elseif ($_ -is [System.Management.Automation.ErrorRecord]) { Send-ErrorRecord $_ }
        elseif ($_ -is [System.Management.Automation.InformationRecord]) { Send-InformationRecord $_ }
        elseif ($_ -is [System.Management.Automation.WarningRecord]) { Send-Record "warning:$($_.Message)" }
        elseif ($_ -is [System.Management.Automation.VerboseRecord]) { Send-Record "verbose:$($_.Message)" }
        elseif ($_ -is [System.Management.Automation.DebugRecord]) { Send-Record "debug:$($_.Message)" }
        elseif ($null -ne $_) { Send-Object $_ }
    }
    end { Stop-Run $? }
}

# After throw, exit, break or Stop, the end block above has not run. $FailedSource is the text of a failed command.
function global:Complete-PoshdeckOutput([string] $Tag, [string] $FailedSource) {
    $hasStarted = $run.Tag -eq $Tag
    if (-not $hasStarted) { Start-Run $Tag }
    if ($null -ne $script:formatter) { Send-Formatted -End }
    if ($FailedSource -and -not (Send-SyntaxError $FailedSource)) {
        $record = $global:Error | Select-Object -First 1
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
