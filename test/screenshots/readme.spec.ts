import { expect, test } from '@test/e2e/scripts/scriptFixtures';
import { ConsoleDriver } from '@test/e2e/support/ConsoleDriver';
import { addGroupedServer } from '@test/e2e/support/MultiRunDriver';

import { captureScreen } from './captureScreen';

const SERVER_GROUPS = {
  'DC-01': 'Production',
  'Print server': 'Production',
  'SQL-02': 'Production',
  Build: 'Staging',
  'Test lab': 'Staging',
};

/** Invented rows, so that the picture shows nothing of the computer that ran it. */
const SERVICE_MOCK = `function Get-Service {
    'Running,BITS,Background Transfer', 'Running,Dhcp,DHCP Client', 'Running,Dnscache,DNS Client',
    'Running,EventLog,Windows Event Log', 'Running,Netlogon,Netlogon', 'Running,Schedule,Task Scheduler',
    'Stopped,Spooler,Print Spooler', 'Running,sshd,OpenSSH SSH Server', 'Running,W32Time,Windows Time',
    'Stopped,W3SVC,Web Publishing', 'Running,WinDefend,Microsoft Defender', 'Running,Winmgmt,Windows Management',
    'Running,WinRM,Remote Management', 'Stopped,wuauserv,Windows Update' |
        ConvertFrom-Csv -Header Status, Name, DisplayName
}`;

const SAMPLE_SCRIPT = `# Lists volumes that are nearly full
param(
    [ValidateRange(1, 100)]
    [int] $MinimumFreePercent = 15
)

$volumes = Get-Volume |
    Where-Object Size -gt 0

foreach ($volume in $volumes) {
    $free = 100 * $volume.SizeRemaining /
        $volume.Size
    if ($free -lt $MinimumFreePercent) {
        Write-Warning "Low: $free %"
        [pscustomobject] @{
            Drive = $volume.DriveLetter
            Free  = [math]::Round($free)
        }
    }
}
`;

// docs/images/screens.png joins the four 390 pt captures of this file.
test('README servers and console', async ({ app, page }) => {
  const consoleScreen = new ConsoleDriver(app);
  await app.open({ isSeeded: false });
  for (const [name, group] of Object.entries(SERVER_GROUPS)) {
    await addGroupedServer(
      app,
      name,
      { host: 'demo.test', port: 22, username: 'CORP\\ops', password: 'demo' },
      { group },
    );
  }
  await consoleScreen.connect('DC-01');
  await app.pressButton('Back');
  await consoleScreen.connect('Print server');
  await consoleScreen.run('Get-Date');
  await consoleScreen.run('Get-Service -Name spool*, win*');
  await consoleScreen.run('Start-Service spoler');
  await consoleScreen.send('Clear-PrintQueue');
  await consoleScreen.input.fill('Restart-');
  await captureScreen(page, 'readme-console');
  await app.pressButton('Back');
  await captureScreen(page, 'readme-servers');
});

test('README table and editor', async ({ app, page, scripts }) => {
  const consoleScreen = new ConsoleDriver(app);
  await app.open();
  await consoleScreen.connect('This computer');
  await consoleScreen.run(SERVICE_MOCK);
  await consoleScreen.run('Get-Service');
  await app.pressButton(/^Table of/);
  await app.pressButton('Sort by Name');
  await expect(page.getByText(/^14 rows/)).toBeVisible();
  await captureScreen(page, 'readme-table');

  await scripts.open();
  await scripts.importAndOpenScript('Get-FullVolume.ps1', SAMPLE_SCRIPT);
  await expect(page.getByText(/^Imported/)).toBeHidden();
  await captureScreen(page, 'readme-editor');
});
