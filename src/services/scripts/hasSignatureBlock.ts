/** Any change to a script that ends in an Authenticode signature block invalidates the signature. */
export function hasSignatureBlock(body: string): boolean {
  return /^# SIG # Begin signature block/m.test(body);
}
