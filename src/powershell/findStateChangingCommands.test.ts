import { findStateChangingCommands } from './findStateChangingCommands';

describe('findStateChangingCommands', () => {
  it.each([
    ['Get-Service spooler | Restart-Service', ['Restart-Service']],
    ['gci *.log | % { rm $_ }; Stop-Computer; rm a', ['rm', 'Stop-Computer']],
    ['"Done: $(Remove-Item a)"', ['Remove-Item']],
    ['Microsoft.PowerShell.Management\\Remove-Item a', ['Remove-Item']],
    ["& 'C:\\Windows\\System32\\shutdown.exe' /r", ['shutdown']],
    ['net stop spooler; sc.exe delete app; reg add HKLM\\a', ['net', 'sc', 'reg']],
    ['Format-Volume D', ['Format-Volume']],
    ['Get-Date > date.txt', ['Out-File']],
    ['(Get-Process app).Kill()', ['.Kill()']],
    ['Invoke-RestMethod $uri -Method Delete', ['Invoke-RestMethod']],
    ['.\\cleanup.ps1', ['cleanup.ps1']],
    ['Remove-Item a -WhatIf:$false', ['Remove-Item']],
    ['function Set-Up { Stop-Service a }; Set-Up', ['Stop-Service']],
  ])('reports the changes in %j', (source, expected) => {
    expect(findStateChangingCommands(source)).toEqual(expected);
  });

  it.each([
    'Get-Process | Sort-Object CPU | Format-Table | Out-String',
    "Write-Output 'Remove-Item' # Stop-Computer",
    'Get-Help Remove-Item',
    'Remove-Item a -WhatIf',
    'Start-Sleep 1; Set-Location C:\\; New-Object PSObject',
    'net user; sc.exe query spooler; ipconfig /all',
    'Get-Date 2>&1 > $null',
    'Invoke-RestMethod $uri',
  ])('reports nothing in %j', (source) => {
    expect(findStateChangingCommands(source)).toEqual([]);
  });
});
