import { quoteArgument } from '@/powershell/quoteArgument';

export type AccountKind = 'administrator' | 'standard';

/** Returns a command that authorises `publicKeyLine` on a Windows OpenSSH server. */
export function composeKeyInstallCommand(publicKeyLine: string, accountKind: AccountKind): string {
  // The empty first value ends a last line that has no line break.
  const appendKey = `Add-Content -Path $file -Value '', ${quoteArgument(publicKeyLine)}`;
  if (accountKind === 'standard') {
    return [
      `$file = "$HOME\\.ssh\\authorized_keys"`,
      'New-Item -ItemType Directory -Force (Split-Path $file) | Out-Null',
      appendKey,
    ].join('\n');
  }
  // sshd ignores the file unless only Administrators and SYSTEM can access it. Their SIDs work in every language.
  return [
    `$file = "$env:ProgramData\\ssh\\administrators_authorized_keys"`,
    appendKey,
    `icacls $file /inheritance:r /grant '*S-1-5-32-544:F' /grant '*S-1-5-18:F'`,
  ].join('\n');
}
