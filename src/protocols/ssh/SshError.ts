type SshErrorKind =
  /** The peer violated the protocol, or a signature or MAC is invalid. */
  | 'protocolViolation'
  | 'noCommonAlgorithm'
  /** The server sent SSH_MSG_DISCONNECT. */
  | 'disconnected'
  /** The byte stream ended, or keepalive probes went unanswered. */
  | 'connectionLost'
  /** The server refused to open a channel or to start a program on it. */
  | 'requestRefused';

interface SshErrorOptions extends ErrorOptions {
  /** The server's reason, or its algorithm names. Untrusted. */
  serverText?: string;
}

export class SshError extends Error {
  readonly serverText: string;

  constructor(
    readonly kind: SshErrorKind,
    message: string,
    options: SshErrorOptions = {},
  ) {
    super(message, options);
    this.serverText = options.serverText ?? '';
  }
}

export class SshProtocolError extends SshError {
  constructor(message: string, options?: SshErrorOptions) {
    super('protocolViolation', message, options);
  }
}

/** The cryptographic libraries throw their own errors for an invalid tag, point or signature. */
export function toSshError(cause: unknown): SshError {
  return cause instanceof SshError ? cause : new SshProtocolError('Processing a received packet failed', { cause });
}
