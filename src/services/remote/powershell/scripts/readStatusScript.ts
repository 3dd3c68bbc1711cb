/** The status record of a plain pipeline, which has no output module. Valid in Constrained Language Mode. */
export const READ_STATUS_SCRIPT = String.raw`
$succeeded = $?
Set-StrictMode -Off
"$succeeded,$global:LASTEXITCODE,0,$($Host.IsRunspacePushed)"
`;
