import { spawn } from 'node:child_process';
import { createHash, timingSafeEqual } from 'node:crypto';
import { connect, createServer, type Socket } from 'node:net';
import { homedir } from 'node:os';
import { pipeline } from 'node:stream';

import { Server, utils, type Connection, type ParsedKey, type ServerChannel } from 'ssh2';

import type { LocalSshLogin } from '../DevConfiguration';
import { listenOnLoopback, LOOPBACK_HOST } from './listenOnLoopback';
import type { SshCredentials } from './loadSshCredentials';

const USERNAME = 'dev';

export interface LocalSshServer {
  login: LocalSshLogin;
  stop: () => void;
}

/** Offers the `powershell` subsystem as the current user, and forwards connections to loopback as a jump host. */
export async function startLocalSshServer(
  credentials: SshCredentials,
  preferredPort?: number,
): Promise<LocalSshServer> {
  const sshServer = new Server({ hostKeys: [credentials.hostKey] }, (client) =>
    serveClient(client, credentials.password),
  );
  const sockets = new Set<Socket>();
  const tcpServer = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    sshServer.injectSocket(socket);
  });
  const port = await listenOnLoopback(tcpServer, preferredPort);

  const publicKey = (utils.parseKey(credentials.hostKey) as ParsedKey).getPublicSSH();
  const fingerprint = `SHA256:${hashValue(publicKey).toString('base64').replace(/=+$/, '')}`;
  return {
    login: { host: LOOPBACK_HOST, port, username: USERNAME, password: credentials.password, fingerprint },
    stop: () => {
      for (const socket of sockets) socket.destroy();
      tcpServer.close();
    },
  };
}

function hashValue(value: string | Buffer): Buffer {
  return createHash('sha256').update(value).digest();
}

function serveClient(client: Connection, password: string): void {
  client.on('error', () => client.end());
  client.on('authentication', (context) => {
    const isValid =
      context.method === 'password' &&
      context.username === USERNAME &&
      timingSafeEqual(hashValue(context.password), hashValue(password));
    if (isValid) context.accept();
    else context.reject(['password']);
  });
  client.on('session', (acceptSession) => {
    acceptSession().on('subsystem', (accept, reject, { name }) =>
      name === 'powershell' ? runPowerShell(accept()) : reject(),
    );
  });
  client.on('tcpip', (accept, reject, { destIP, destPort }) => {
    if (destIP !== LOOPBACK_HOST) return reject();
    const socket = connect(destPort, LOOPBACK_HOST, () => {
      socket.off('error', reject);
      const channel = accept();
      pipeline(channel, socket, channel, () => socket.destroy());
    });
    socket.once('error', reject);
  });
}

function runPowerShell(channel: ServerChannel): void {
  const child = spawn('pwsh', ['-sshs', '-NoLogo'], { cwd: homedir(), stdio: ['pipe', 'pipe', 'ignore'] });
  child.stdin.on('error', () => child.kill());
  channel.pipe(child.stdin);
  child.stdout.pipe(channel);
  channel.on('close', () => child.kill());
}
