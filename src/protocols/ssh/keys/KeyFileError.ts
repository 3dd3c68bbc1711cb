export type KeyFileErrorKind =
  | 'passphraseRequired'
  | 'wrongPassphrase'
  | 'publicKey'
  | 'puttyFormat'
  | 'tooLarge'
  | 'tooManyRounds'
  | 'unsupportedKeyType'
  | 'unsupportedEncryption'
  | 'notAKey'
  | 'malformed';

export class KeyFileError extends Error {
  constructor(
    readonly kind: KeyFileErrorKind,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
