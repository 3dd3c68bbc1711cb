import { toBase64 } from '@exodus/bytes/base64.js';
import { utf16fromString } from '@exodus/bytes/utf16.js';

import { OPEN_WINDOWS_INPUT_SCRIPT } from './scripts/openWindowsInputScript';
import { RELAY_SCRIPT } from './scripts/relayScript';

export const POWERSHELL_SUBSYSTEM_NAME = 'powershell';

// Base64 needs no quoting, whether the server's default shell is cmd.exe or PowerShell.
const encodedRelayScript = toBase64(utf16fromString(OPEN_WINDOWS_INPUT_SCRIPT + RELAY_SCRIPT, 'uint8-le'));

/** Command lines for an SSH exec request without a terminal, which would echo the packets. */
export const START_COMMANDS = {
  exec: 'pwsh -sshs -NoLogo',
  relay: `powershell.exe -NoProfile -NoLogo -EncodedCommand ${encodedRelayScript}`,
};
