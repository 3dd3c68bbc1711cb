/** Makes the server compile the code that formats output. No command is running, so the app discards the text. */
export const WARM_UP_SCRIPT = String.raw`
foreach ($value in [datetime]::Now, [pscustomobject]@{ Name = 'row' }, $PWD, 'text') { $value | Out-Poshdeck }
`;
