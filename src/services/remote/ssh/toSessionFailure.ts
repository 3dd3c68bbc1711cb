import { AuthenticationError } from '@/protocols/ssh/authentication/AuthenticationError';
import { KeyFileError } from '@/protocols/ssh/keys/KeyFileError';
import { toSshError } from '@/protocols/ssh/SshError';

import { SessionError, type SessionFailure } from '../SessionFailure';
import { summarizeServerText } from './serverText';

function describeRefusal({ reason, serverMethods }: AuthenticationError): string | undefined {
  switch (reason) {
    case 'passwordRefused':
      return undefined;
    case 'passwordExpired':
      return 'Your password has expired. Change it on the server, then enter the new one.';
    case 'answersRefused':
      return 'The server did not accept your answer. Check your password and code, and try again.';
    case 'keyRefused':
      return 'The server did not accept this key. Add its public key to your .ssh/authorized_keys file. For an administrator on Windows, it belongs in C:\\ProgramData\\ssh\\administrators_authorized_keys instead.';
    case 'noUsableMethod':
      return serverMethods.includes('publickey')
        ? 'This server needs a private key. Edit the server and add one.'
        : `This server only accepts these ways to sign in: ${summarizeServerText(serverMethods.join(', '))}. Turn on password or key sign-in in its sshd_config.`;
  }
}

export function toSessionFailure(error: unknown): SessionFailure {
  if (error instanceof SessionError) return error.failure;
  if (error instanceof KeyFileError) return { kind: 'invalidKey' };
  if (error instanceof AuthenticationError) return { kind: 'signInRefused', detail: describeRefusal(error) };

  const sshError = toSshError(error);
  const serverText = summarizeServerText(sshError.serverText);
  switch (sshError.kind) {
    case 'noCommonAlgorithm':
      return { kind: 'noCommonAlgorithm', detail: `It only offers ${serverText}. Update OpenSSH on the server.` };
    case 'disconnected':
      // OpenSSH sends this in place of the failure that reaches MaxAuthTries.
      if (serverText.includes('Too many authentication failures')) return { kind: 'signInRefused' };
      return { kind: 'endedByServer', detail: serverText ? `The server said: ${serverText}` : undefined };
    case 'connectionLost':
      return { kind: 'connectionLost' };
    case 'protocolViolation':
      if (!serverText) return { kind: 'protocolError' };
      return {
        kind: 'protocolError',
        detail: `It said “${serverText}” and closed the connection. Check the host and port, or wait and try again.`,
      };
    case 'requestRefused':
      return { kind: 'protocolError' };
  }
}
