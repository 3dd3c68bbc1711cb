import type { ByteStream } from '../ByteStream';
import { UserAuthenticator, type AuthenticationOptions } from './authentication/UserAuthenticator';
import { SshConnection, type ConnectionOptions } from './connection/SshConnection';
import { SshTransport, type TransportOptions } from './transport/SshTransport';

export type SshOptions = TransportOptions & AuthenticationOptions & ConnectionOptions;

/** Verifies the server and signs in. Closing `stream` cancels the attempt, and a failed attempt closes `stream`. */
export async function connectSsh(stream: ByteStream, options: SshOptions): Promise<SshConnection> {
  const transport = new SshTransport(stream, options);
  try {
    const sessionId = await transport.start();
    await new UserAuthenticator(transport, sessionId, options).authenticate();
  } catch (error) {
    stream.close();
    throw error;
  }
  transport.markAuthenticated();
  return new SshConnection(transport, {
    onFailure: options.onFailure,
    keepaliveIntervalMs: options.keepaliveIntervalMs,
  });
}
