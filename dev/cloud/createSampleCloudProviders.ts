import { subDays } from 'date-fns';

import type { CloudProviderId } from '@/services/cloud/CloudProvider';

import { FakeCloudProvider } from './FakeCloudProvider';

declare global {
  /** For the debugger's console and the e2e tests: `poshdeckCloud.onedrive.drive.isGrantRevoked = true`. */
  var poshdeckCloud: Record<CloudProviderId, FakeCloudProvider>;
}

const SAMPLE_LATENCY_MS = 150;

const SAMPLE_FILES = {
  '/Get-StoppedService.ps1': `# Lists automatic services that are not running
Get-Service |
    Where-Object StartType -eq 'Automatic' |
    Where-Object Status -ne 'Running'
`,
  '/Show-Clock.ps1': '# Shows the time on the server\nGet-Date\n',
  '/On-call rota.txt': 'Week 2: infrastructure team\n',
  '/Runbooks/Remove-OldLog.ps1': `# Deletes log files past their retention period
param([int] $RetentionDays = 30)

$cutoff = (Get-Date).AddDays(-$RetentionDays)
Get-ChildItem 'C:\\Logs' -Filter *.log |
    Where-Object LastWriteTime -lt $cutoff |
    Remove-Item -WhatIf
`,
  '/Runbooks/Test-Endpoint.ps1': `# Checks that a port accepts connections
param([Parameter(Mandatory)] [string] $Name, [int] $Port = 443)

Test-Connection $Name -TcpPort $Port
`,
  '/Modules/OpsTools.psm1': 'function Get-OpsVersion { $PSVersionTable.PSVersion }\n',
};

function createSampleProvider(id: CloudProviderId): FakeCloudProvider {
  const provider = new FakeCloudProvider(id);
  provider.drive.latencyMs = SAMPLE_LATENCY_MS;
  Object.entries(SAMPLE_FILES).forEach(([path, text], index) => {
    provider.drive.writeFile(path, text, subDays(new Date(), 1 + 4 * index));
  });
  return provider;
}

/** The drives are in memory, so a reload resets them. */
export function createSampleCloudProviders(): FakeCloudProvider[] {
  globalThis.poshdeckCloud = { onedrive: createSampleProvider('onedrive'), dropbox: createSampleProvider('dropbox') };
  return Object.values(globalThis.poshdeckCloud);
}
