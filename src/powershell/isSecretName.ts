/** PowerShell accepts any unambiguous prefix of a parameter name, so `-Pass` and `-Passw` mean `-Password`. */
const SECRET_WORD =
  'pass(?:w|wo|wor|words?|wd|wort|phrase|code)?|pwd?|secrets?|token|psk|authorization|' +
  '(?:api|access|account|private|secret|shared|storage|subscription|license|product|encryption|recovery)_?key';
const SECRET_NAME = new RegExp(`(?:${SECRET_WORD})(?:_?(?:plain|clear)?_?(?:text|value|string|hash)?)\\d*$`, 'i');
const SHORT_SECRET_NAME = /(?:^|_)(?:pin|pat|otp|pas)$/i;
const CAMEL_CASE_SHORT_SECRET_NAME = /[a-z](?:Pin|PIN|PAT)$/;
const UNRELATED_NAME = /(?:by|com|sur)pass$|^no_?pass|publickeytoken$/i;
/** Only the end of a name matters, and a bound keeps the patterns linear. */
const EXAMINED_SUFFIX_LENGTH = 64;

/** Returns whether a parameter, variable or key holds a secret: `NewPassword` does, `PasswordNeverExpires` does not. */
export function isSecretName(name: string): boolean {
  const suffix = name.slice(-EXAMINED_SUFFIX_LENGTH).replace(/-/g, '_');
  if (UNRELATED_NAME.test(suffix)) return false;
  return SECRET_NAME.test(suffix) || SHORT_SECRET_NAME.test(suffix) || CAMEL_CASE_SHORT_SECRET_NAME.test(suffix);
}
