import { toBase64 } from '@exodus/bytes/base64.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { SshReader } from '../SshReader';

export interface PublicKeyDescription {
  /** Such as `ssh-ed25519`. */
  keyType: string;
  /** As `ssh-keygen -l` prints it. */
  fingerprint: string;
}

export function describePublicKey(publicKeyBlob: Uint8Array): PublicKeyDescription {
  return {
    keyType: new SshReader(publicKeyBlob).readText(),
    fingerprint: `SHA256:${toBase64(sha256(publicKeyBlob), { padding: false })}`,
  };
}
