import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer as createTcpServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findExecutable } from './findExecutable';
import { generateKeyFile, type KeyFile } from './generateKeyFile';
import { writeOpenSshFiles, type OpenSshOptions } from './openSshFiles';

export interface OpenSshServer {
  host: string;
  port: number;
  username: string;
  /** Random, with non-ASCII characters and a trailing space. */
  password: string;
  /** An authorized Ed25519 key. `privateKey` is valid as a server's secret. */
  userKey: KeyFile;
  /** The file of `userKey`, for `ssh -i`. */
  userKeyPath: string;
  /** The first host key, in the form of `Server.trustedHostKey`. */
  trustedHostKey: { keyType: string; fingerprint: string; trustedAt: string };
  /** A temporary directory that `stop` deletes. The account's home is `home` inside it. */
  directory: string;
  getLog(): string;
  /** Counts the processes that connections started, orphans included. */
  countSessionProcesses(): number;
  stop(): Promise<void>;
}

const HOST = '127.0.0.1';

/** Runs in private mount and PID namespaces: the machine's accounts stay unchanged, and no process outlives sshd. */
const NAMESPACE_SCRIPT = `
set -e
for name in passwd shadow pam.d; do mount --bind "$1/$name" "/etc/$name"; done
mount -t tmpfs -o mode=755 tmpfs /run
mkdir /run/sshd
exec "$2" -D -e -f "$1/sshd_config"
`;

export async function findFreePort(): Promise<number> {
  const listener = createTcpServer().listen(0, HOST);
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

function listChildProcessIds(processId: number | undefined): number[] {
  const children = readFileSync(`/proc/${processId}/task/${processId}/children`, 'utf8');
  return children.split(' ').filter(Boolean).map(Number);
}

/** Starts a real sshd on loopback with a throwaway account. Needs Linux, root, OpenSSH and PowerShell. */
export async function startOpenSshServer(options: OpenSshOptions = {}): Promise<OpenSshServer> {
  if (process.platform !== 'linux' || process.getuid?.() !== 0) {
    throw new Error('The OpenSSH test server needs root on Linux, to create its account in a private namespace.');
  }
  const sshdPath = findExecutable('sshd');
  const directory = mkdtempSync(path.join(tmpdir(), 'poshdeck-sshd-'));
  const port = await findFreePort();
  const username = options.username ?? 'ops';
  const password = `${randomBytes(12).toString('hex')}pä§s `;
  const userKey = generateKeyFile();
  const userKeyPath = path.join(directory, 'user_key');
  const [hostKey = generateKeyFile(), ...otherHostKeys] = options.hostKeys ?? [];
  writeFileSync(userKeyPath, userKey.privateKey, { mode: 0o600 });
  writeOpenSshFiles({
    ...options,
    directory,
    port,
    username,
    password,
    hostKeys: [hostKey, ...otherHostKeys],
    authorizedKeyLines: [userKey.publicKeyLine, ...(options.authorizedKeyLines ?? [])],
  });

  const unshareCommand = ['unshare', '--mount', '--pid', '--mount-proc', '--kill-child'];
  const child = spawn(
    findExecutable('setpriv'),
    ['--pdeathsig', 'KILL', ...unshareCommand, 'sh', '-c', NAMESPACE_SCRIPT, 'sh', directory, sshdPath],
    { stdio: ['ignore', 'ignore', 'pipe'] },
  );
  const closed = once(child, 'close').then(() => rmSync(directory, { recursive: true, force: true, maxRetries: 5 }));
  let log = '';
  await new Promise<void>((resolve, reject) => {
    child.stderr.setEncoding('utf8').on('data', (text: string) => {
      log += text;
      if (log.includes('Server listening on')) resolve();
    });
    closed.then(() => reject(new Error(`sshd exited before listening:\n${log}`)), reject);
  });
  const [sshdProcessId] = listChildProcessIds(child.pid);

  return {
    host: HOST,
    port,
    username,
    password,
    userKey,
    userKeyPath,
    trustedHostKey: {
      keyType: hostKey.publicKeyLine.split(' ')[0] ?? '',
      fingerprint: hostKey.fingerprint,
      trustedAt: new Date().toISOString(),
    },
    directory,
    getLog: () => log,
    // sshd is process 1 of the namespace, so it adopts every orphan.
    countSessionProcesses: () => listChildProcessIds(sshdProcessId).length,
    stop: () => {
      child.kill('SIGKILL');
      return closed;
    },
  };
}
