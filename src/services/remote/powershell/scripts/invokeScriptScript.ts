/**
 * Calls a script from a file or from its text, after evaluating the arguments that are expressions. The call is on
 * the first line, because PowerShell quotes the source of an error on any other line.
 */
export const INVOKE_SCRIPT_SCRIPT = String.raw`param($PoshdeckCall) end { & $poshdeckCommand @poshdeckParameters }
begin {
    $poshdeckParameters = $PoshdeckCall.Parameters
    $poshdeckCommand = & {
        $ErrorActionPreference = 'Stop'
        foreach ($expression in $PoshdeckCall.Expressions.GetEnumerator()) {
            $poshdeckParameters[$expression.Key] = Invoke-Expression $expression.Value
        }
        if ($PoshdeckCall.Path) { $PoshdeckCall.Path } else { [scriptblock]::Create($PoshdeckCall.Body) }
    }
}
`;
