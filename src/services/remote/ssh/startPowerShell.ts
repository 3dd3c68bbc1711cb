import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

import type { ByteStream } from '@/protocols/ByteStream';
import type { ProgramRequest, SshConnection } from '@/protocols/ssh/connection/SshConnection';
import { SshError } from '@/protocols/ssh/SshError';

import type { StartMethod } from '../../storage/serverSchema';
import { describeFailure } from '../describeFailure';
import { PowerShellSession } from '../powershell/PowerShellSession';
import type { RsaKeyProvider } from '../powershell/RsaKeyRepository';
import { POWERSHELL_SUBSYSTEM_NAME, START_COMMANDS } from '../powershell/startCommands';
import type { ConnectionDetails } from '../RemoteSession';
import { SessionError, type SessionFailure } from '../SessionFailure';
import { summarizeServerText } from './serverText';

interface StartOptions {
  rememberedMethod: StartMethod | undefined;
  rsaKeyProvider: RsaKeyProvider;
  /** Receives the text that the server writes outside PowerShell's streams, such as a shell profile's output. */
  onInfo(text: string): void;
  /** The started PowerShell ended. This can precede the resolution of `startPowerShell`. */
  onClose(failure: SessionFailure): void;
}

interface StartedPowerShell {
  powerShell: PowerShellSession;
  details: ConnectionDetails;
}

const START_METHODS: StartMethod[] = ['subsystem', 'exec', 'relay'];
const MAX_STARTUP_TEXT_LENGTH = 16_384;

function createProgramRequest(method: StartMethod): ProgramRequest {
  return method === 'subsystem'
    ? { type: 'subsystem', name: POWERSHELL_SUBSYSTEM_NAME }
    : { type: 'exec', command: START_COMMANDS[method] };
}

function isStartFailure(error: unknown): boolean {
  if (error instanceof SshError) return error.kind === 'requestRefused';
  return error instanceof SessionError && ['powerShellDidNotStart', 'protocolError'].includes(error.failure.kind);
}

/** A failed attempt returns its text instead of emitting it, so a shell profile's output is shown once. */
async function attemptStart(
  connection: SshConnection,
  startMethod: StartMethod,
  options: StartOptions,
): Promise<StartedPowerShell | { startupText: string }> {
  let isStarted = false;
  let startupText = '';
  function handleText(text: string): void {
    if (isStarted) options.onInfo(text);
    else startupText = (startupText + text).slice(0, MAX_STARTUP_TEXT_LENGTH);
  }
  const stderrDecoder = new TextDecoder();
  // Windows PowerShell writes serialized progress records to the relay's stderr.
  const onStderr =
    startMethod === 'relay'
      ? undefined
      : (bytes: Uint8Array) => handleText(stderrDecoder.decode(bytes, { stream: true }));

  let stream: ByteStream | undefined;
  try {
    stream = await connection.startProgram(createProgramRequest(startMethod), onStderr);
    const powerShell = new PowerShellSession(stream, options.rsaKeyProvider);
    powerShell.on('info', handleText);
    powerShell.on('close', (failure) => options.onClose(failure));
    const details = await powerShell.open();
    isStarted = true;
    if (startupText !== '') options.onInfo(startupText.endsWith('\n') ? startupText : `${startupText}\n`);
    return { powerShell, details: { ...details, startMethod } };
  } catch (error) {
    stream?.close();
    if (!isStartFailure(error)) throw error;
    return { startupText };
  }
}

/** Tries the remembered method, then the subsystem, pwsh on the PATH, and the Windows PowerShell 5.1 relay. */
export async function startPowerShell(connection: SshConnection, options: StartOptions): Promise<StartedPowerShell> {
  let serverText = '';
  for (const method of new Set([options.rememberedMethod ?? 'subsystem', ...START_METHODS])) {
    const result = await attemptStart(connection, method, options);
    if ('powerShell' in result) return result;
    serverText ||= summarizeServerText(result.startupText);
  }
  const { message } = describeFailure({ kind: 'powerShellDidNotStart' });
  const detail = serverText ? `${message} The server said: ${serverText}` : undefined;
  throw new SessionError({ kind: 'powerShellDidNotStart', detail });
}
