import type { TrustedHostKey } from '../storage/serverSchema';

interface FailureContext {
  /** A sentence for the user, when the transport knows more than `kind` says. */
  detail?: string;
  /** Present when the failure occurred on a jump host. */
  jumpServer?: { id: string; name: string };
}

type FailureCause =
  | { kind: 'hostKeyChanged'; trustedKey: TrustedHostKey; offeredKey: Omit<TrustedHostKey, 'trustedAt'> }
  /** The password was not sent, because another server refused it or several did not answer it. */
  | { kind: 'passwordWithheld'; wasRefused: boolean }
  | {
      kind:
        | 'offline'
        | 'timeout'
        | 'unreachable'
        | 'cancelled'
        | 'signInRefused'
        | 'invalidKey'
        | 'noCommonAlgorithm'
        | 'powerShellDidNotStart'
        | 'untrustedCertificate'
        | 'notAGateway'
        | 'gatewayError'
        | 'gatewayInUse'
        | 'protocolError'
        | 'connectionLost'
        | 'endedByServer';
    };

export type SessionFailure = FailureCause & FailureContext;

export class SessionError extends Error {
  constructor(
    readonly failure: SessionFailure,
    options?: ErrorOptions,
  ) {
    super(`Session failed with kind ${failure.kind}`, options);
  }
}
