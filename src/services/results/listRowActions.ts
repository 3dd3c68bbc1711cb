import { quoteArgument, quoteString } from '@/powershell/quoteArgument';

import type { RowTarget } from './ResultTable';

export interface RowAction {
  label: 'Start' | 'Restart' | 'Stop' | 'Inspect' | 'Tail' | 'Hash' | 'List' | 'Go to' | 'Largest files' | 'Delete';
  command: string;
}

const WILDCARD_CHARACTER = /[*?[\]`]/;

/** The service cmdlets have no literal form of `-Name`, so a name with a wildcard character is compared instead. */
function composeServiceCommand(cmdletName: string, serviceName: string): string {
  return WILDCARD_CHARACTER.test(serviceName)
    ? `Get-Service | Where-Object Name -eq ${quoteString(serviceName)} | ${cmdletName}`
    : `${cmdletName} -Name ${quoteArgument(serviceName)}`;
}

function composeLargestFilesCommand(path: string): string {
  return [
    `Get-ChildItem -LiteralPath ${quoteArgument(path)} -File -Recurse -Force -ErrorAction SilentlyContinue`,
    // These files use no disk space, and /proc/kcore reports terabytes.
    ...(path === '/' ? [`Where-Object FullName -notmatch '^/(proc|sys|dev)/'`] : []),
    'Sort-Object Length -Descending',
    `Select-Object -First 20 @{ Name = 'SizeMB'; Expression = { [int]($_.Length / 1MB) } }, FullName`,
  ].join(' | ');
}

/** Each command affects exactly the object of `target`. */
export function listRowActions(target: RowTarget): RowAction[] {
  if (target.kind === 'service') {
    return (['Start', 'Restart', 'Stop'] as const).map((label) => ({
      label,
      command: composeServiceCommand(`${label}-Service`, target.name),
    }));
  }
  if (target.kind === 'process') {
    if (target.hasExited) return [];
    return [
      { label: 'Inspect', command: `Get-Process -Id ${target.id} | Format-List *` },
      { label: 'Stop', command: `Stop-Process -Id ${target.id}` },
    ];
  }
  const pathArgument = `-LiteralPath ${quoteArgument(target.path)}`;
  const listAction: RowAction = { label: 'List', command: `Get-ChildItem ${pathArgument}` };
  if (target.kind === 'disk') {
    return [listAction, { label: 'Largest files', command: composeLargestFilesCommand(target.path) }];
  }
  const deleteAction: RowAction = { label: 'Delete', command: `Remove-Item ${pathArgument}` };
  return target.kind === 'file'
    ? [
        { label: 'Tail', command: `Get-Content ${pathArgument} -Tail 50` },
        { label: 'Hash', command: `Get-FileHash ${pathArgument}` },
        deleteAction,
      ]
    : [listAction, { label: 'Go to', command: `Set-Location ${pathArgument}` }, deleteAction];
}
