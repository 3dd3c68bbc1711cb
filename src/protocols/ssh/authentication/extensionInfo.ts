import type { SshMessage } from '../SshMessage';

/** Returns the `server-sig-algs` of an EXT_INFO message, RFC 8308 section 3.1. Other extensions are ignored. */
export function decodeServerSignatureAlgorithms(message: SshMessage): string[] {
  const extensionCount = message.readUint32();
  for (let index = 0; index < extensionCount; index += 1) {
    if (message.readText() === 'server-sig-algs') return message.readNameList();
    message.readString(); // Extension value
  }
  return [];
}
