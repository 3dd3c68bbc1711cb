import { spawn } from 'node:child_process';

import { BufferedByteStream } from '@/protocols/BufferedByteStream';
import type { ByteStream } from '@/protocols/ByteStream';

/** The standard input and output of a local PowerShell, for server options that an SSH start method cannot pass. */
export function spawnPowerShell(commandArguments: string[], executablePath = 'pwsh'): ByteStream {
  const child = spawn(executablePath, commandArguments, { stdio: ['pipe', 'pipe', 'ignore'] });
  const stream = new BufferedByteStream({ write: (bytes) => child.stdin.write(bytes), close: () => child.stdin.end() });
  child.stdout.on('data', (data: Buffer) => stream.emitData(new Uint8Array(data)));
  child.stdin.on('error', () => stream.emitClose());
  child.on('error', (error) => stream.emitClose(error));
  child.on('close', () => stream.emitClose());
  return stream;
}
