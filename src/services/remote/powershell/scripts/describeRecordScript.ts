/** The functions of the output module that turn error and information records into tagged records. */
export const DESCRIBE_RECORD_SCRIPT = String.raw`
function Format-ErrorText($Record) {
    ($Record | Microsoft.PowerShell.Utility\Out-String -Width 4096).Trim()
}

function Send-Failure($Record, [string] $Kind) {
    if ($Kind -eq 'terminatingError' -or -not $run.HasFailure) {
        $run.HasFailure = $true
        $invocation = $Record.InvocationInfo
        $fields = $invocation.ScriptLineNumber, $invocation.OffsetInLine, $invocation.Line,
            $Record.ScriptStackTrace, $Record.FullyQualifiedErrorId
        Send-Record "failure:$($fields -join [char] 0)"
    }
    Send-Record "$($Kind):$(Format-ErrorText $Record)"
}

function Send-ErrorRecord($Record) {
    if ($Record.FullyQualifiedErrorId -in 'NativeCommandError', 'NativeCommandErrorMessage') {
        $run.HasNativeErrorText = $true
        Send-Record "text:$($Record.Exception.Message)"
    }
    # Looking at $Error[0] is not a failure.
    elseif ($run.EarlierErrors -contains $Record) { Send-Record "error:$(Format-ErrorText $Record)" }
    else { Send-Failure $Record 'error' }
}

function Send-SyntaxError([string] $Source) {
    $parseErrors = $null
    $null = [System.Management.Automation.Language.Parser]::ParseInput($Source, [ref] $null, [ref] $parseErrors)
    if ($parseErrors.Count -eq 0) { return $false }
    $start = $parseErrors[0].Extent.StartScriptPosition
    Send-Record "failure:$(($start.LineNumber, $start.ColumnNumber, $start.Line) -join [char] 0)"
    Send-Record "terminatingError:ParserError: $($parseErrors[0].Message)"
    return $true
}

# A merged record does not say whether a console would show it, so the callers' preferences and statements are read.
function Test-InformationVisible {
    if ($global:InformationPreference -eq 'Continue') { return $true }
    foreach ($frame in Get-PSCallStack | Select-Object -Skip 3) {
        if ($frame.GetFrameVariables()['InformationPreference'].Value -eq 'Continue') { return $true }
        if ($frame.Position.Text -match '-(InformationAction|infa)\W+Continue|[6*]>&1') { return $true }
    }
    return $false
}

function Send-InformationRecord($Record) {
    $data = $Record.MessageData
    # Invoke-Command and Receive-Job have already written such a record to the host.
    if ($Record.Tags -contains 'FORWARDED') { return }
    if ($Record.Tags -contains 'PSHOST') {
        $text = if ($data.NoNewLine) { "$data" } else { "$data$([char] 10)" }
        Send-Record "host:$($data.ForegroundColor.value__),$($data.BackgroundColor.value__),$text"
    }
    elseif (Test-InformationVisible) { Send-Record "text:$data" }
}
`;
