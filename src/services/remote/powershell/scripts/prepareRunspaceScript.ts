import { OUTPUT_MODULE_SCRIPT } from './outputModuleScript';

/** Loads the output module once a runspace. Returns the language mode, the process id and the computer name. */
export const PREPARE_RUNSPACE_SCRIPT = String.raw`
$languageMode = $ExecutionContext.SessionState.LanguageMode
# Get-Command would search every installed module for a function that is not defined yet.
if ($languageMode -eq 'FullLanguage' -and -not $ExecutionContext.InvokeProvider.Item.Exists('Function:Out-Poshdeck')) {
    $null = New-Module {${OUTPUT_MODULE_SCRIPT}}
}
"$languageMode,$PID,$([Environment]::MachineName)"
`;
