export type RefusalReason = 'passwordRefused' | 'passwordExpired' | 'keyRefused' | 'answersRefused' | 'noUsableMethod';

export class AuthenticationError extends Error {
  constructor(
    readonly reason: RefusalReason,
    /** The methods that the server last offered. Untrusted. */
    readonly serverMethods: string[],
  ) {
    super(`Authentication failed with reason ${reason}`);
  }
}
