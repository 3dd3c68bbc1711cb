import { spawnSync } from 'node:child_process';

import type { DevConfiguration } from '../DevConfiguration';
import { startPreviewGateway } from './gateway/startPreviewGateway';
import { generateSshCredentials, type SshCredentials } from './loadSshCredentials';
import { startLocalSshServer } from './startLocalSshServer';
import { startTcpProxy } from './startTcpProxy';

export interface LocalServers {
  configuration: DevConfiguration;
  stop: () => void;
}

/** Starts what the dev entry needs besides its bundle. Everything listens on loopback only. */
export async function startLocalServers(
  options: { credentials?: SshCredentials; sshPort?: number } = {},
): Promise<LocalServers> {
  const hasPowerShell = spawnSync('pwsh', ['-Version']).status === 0;
  const tcpProxy = await startTcpProxy();
  const credentials = options.credentials ?? generateSshCredentials();
  const sshServer = hasPowerShell ? await startLocalSshServer(credentials, options.sshPort) : undefined;
  const mockGateway = hasPowerShell ? await startPreviewGateway(credentials.password) : undefined;
  return {
    configuration: { tcpProxyUrl: tcpProxy.url, localSsh: sshServer?.login, mockGateway: mockGateway?.login },
    stop: () => {
      tcpProxy.stop();
      sshServer?.stop();
      mockGateway?.stop();
    },
  };
}
