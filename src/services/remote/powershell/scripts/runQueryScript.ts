/** Runs a query and restores the automatic variables. Private variables stay out of the query's completions. */
export const RUN_QUERY_SCRIPT = String.raw`
param([string] $PoshdeckQuery, [hashtable] $PoshdeckParameters)
Set-StrictMode -Off
$ErrorActionPreference = 'Continue'
$ProgressPreference = 'SilentlyContinue'
$private:earlierErrors = $global:Error.ToArray()
$private:earlierExitCode = $global:LASTEXITCODE
try {
    & ([scriptblock]::Create($PoshdeckQuery)) @PoshdeckParameters
}
catch {
    # PowerShell would add a rethrown error to $Error after the finally block.
    @{ errorMessage = "$_" }
}
finally {
    $global:Error.Clear()
    $global:Error.AddRange($private:earlierErrors)
    if ($global:LASTEXITCODE -ne $private:earlierExitCode) { $global:LASTEXITCODE = $private:earlierExitCode }
}
`;
