import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import type { DevConfiguration } from '../DevConfiguration';
import { buildDevReference } from './buildDevReference';
import { loadSshCredentials } from './loadSshCredentials';
import { startLocalServers } from './startLocalServers';

const DEV_DIRECTORY = path.resolve(__dirname, '..');
const SSH_PORT = 2222;

function printLogins({ localSsh, mockGateway }: DevConfiguration): void {
  console.log('\nTest servers');
  console.log(
    localSsh
      ? `  Real PowerShell  ssh ${localSsh.host}:${localSsh.port}  user ${localSsh.username}  password ${localSsh.password}\n` +
          `                   ${localSsh.fingerprint}`
      : '  Real PowerShell  not started, because pwsh is not on the PATH',
  );
  if (mockGateway) {
    const { host, username, password } = mockGateway;
    console.log(`  Mock gateway     web ${host} (browser preview only)  user ${username}  password ${password}`);
  }
  console.log('  Simulated        demo.test, hang.test, refuse.test and drop.test, with any user and password');
  console.log('\nAdd ?seed=none to the preview’s address for a fresh install.\n');
}

async function startDevelopment(): Promise<void> {
  const credentials = loadSshCredentials(path.join(DEV_DIRECTORY, '.local-server', 'credentials.json'));
  const servers = await startLocalServers({ credentials, sshPort: SSH_PORT });
  printLogins(servers.configuration);
  void buildDevReference();

  const expo = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      '--web',
      '--dev-client',
      '--scheme',
      'poshdeck',
      ...process.argv.slice(2),
    ],
    {
      cwd: DEV_DIRECTORY,
      stdio: 'inherit',
      env: { ...process.env, POSHDECK_DEV_CONFIGURATION: JSON.stringify(servers.configuration) },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

  await once(expo, 'exit');
  servers.stop();
  process.exitCode = expo.exitCode ?? 0;
}

void startDevelopment();
