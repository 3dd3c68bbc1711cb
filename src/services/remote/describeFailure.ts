import type { SessionFailure } from './SessionFailure';

export interface FailureDescription {
  title: string;
  message: string;
}

const DESCRIPTIONS: Record<SessionFailure['kind'], FailureDescription> = {
  offline: { title: 'No network – cannot connect', message: 'Join Wi-Fi or turn on mobile data.' },
  timeout: { title: 'Server did not respond', message: 'Check the host and port, and whether you need a VPN.' },
  unreachable: {
    title: 'Could not reach the server',
    message: 'Check the host and port, whether you need a VPN, and that Poshdeck may use the local network.',
  },
  cancelled: { title: 'Connection cancelled', message: 'Connect again when you are ready.' },
  signInRefused: { title: 'Sign-in refused', message: 'Check the username and enter the password again.' },
  passwordWithheld: {
    title: 'Password not tried',
    message: 'Other servers were sent the same password and did not answer. More attempts could lock the account.',
  },
  invalidKey: { title: 'The private key cannot be read', message: 'Edit the server and add the key again.' },
  hostKeyChanged: {
    title: 'The server’s identity has changed',
    message: 'Your sign-in was not sent. The server may have been reinstalled, or someone may be impersonating it.',
  },
  noCommonAlgorithm: {
    title: 'The server’s encryption is not supported',
    message: 'Update OpenSSH on the server.',
  },
  powerShellDidNotStart: {
    title: 'Signed in, but PowerShell did not start',
    message:
      'Install PowerShell 7 on the server and put pwsh on the PATH, or add a powershell subsystem to sshd_config.',
  },
  untrustedCertificate: {
    title: 'The gateway’s certificate is not trusted',
    message: 'Install your organisation’s certificate authority on this phone, or renew the gateway’s certificate.',
  },
  notAGateway: { title: 'No web gateway at this address', message: 'Check the host, the port and the path.' },
  gatewayError: { title: 'The gateway reported a problem', message: 'Try again in a moment.' },
  gatewayInUse: {
    title: 'Another web gateway is connected',
    message: 'This phone can keep one gateway connection at a time. Disconnect the other one first.',
  },
  protocolError: {
    title: 'The server sent an unexpected reply',
    message: 'Check that the host and port belong to this kind of server.',
  },
  connectionLost: { title: 'Connection lost', message: 'Your output is kept. Reconnect to carry on.' },
  endedByServer: { title: 'The server ended the session', message: 'Your output is kept. Reconnect to carry on.' },
};

export function describeFailure(failure: SessionFailure): FailureDescription {
  const { title, message } = DESCRIPTIONS[failure.kind];
  const location = failure.jumpServer ? `This happened at the jump host ${failure.jumpServer.name}. ` : '';
  return { title, message: location + (failure.detail ?? message) };
}
