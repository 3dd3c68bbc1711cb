import type { CommandMetadata } from '@/powershell/CommandMetadata';
import { parseParamBlock } from '@/powershell/parseParamBlock';

interface StarterCommand {
  name: string;
  synopsis: string;
  /** The inside of a `param()` block: the everyday parameters of one set, valid in 5.1 and 7. */
  parameters: string;
  supportsShouldProcess?: boolean;
}

/** What the picker offers before the reference is downloaded. */
export const STARTER_COMMANDS: StarterCommand[] = [
  {
    name: 'Copy-Item',
    synopsis: 'Copies files and folders.',
    parameters: '[Parameter(Mandatory)][string[]]$Path, [string]$Destination, [switch]$Recurse, [switch]$Force',
    supportsShouldProcess: true,
  },
  {
    name: 'Get-ChildItem',
    synopsis: 'Lists files and folders.',
    parameters: '[string[]]$Path, [string]$Filter, [switch]$Recurse, [switch]$File, [switch]$Directory, [switch]$Force',
  },
  {
    name: 'Get-CimInstance',
    synopsis: 'Reads system information, such as disks or the operating system.',
    parameters: '[Parameter(Mandatory)][string]$ClassName, [string]$Filter, [string]$Namespace',
  },
  {
    name: 'Get-Content',
    synopsis: 'Reads a file.',
    parameters: '[Parameter(Mandatory)][string[]]$Path, [int]$Tail, [long]$TotalCount, [switch]$Wait',
  },
  { name: 'Get-Date', synopsis: 'Shows the date and time.', parameters: '[string]$Format' },
  { name: 'Get-HotFix', synopsis: 'Lists installed Windows updates.', parameters: '[string[]]$Id' },
  { name: 'Get-Process', synopsis: 'Lists running processes.', parameters: '[string[]]$Name' },
  {
    name: 'Get-Service',
    synopsis: 'Lists services and their state.',
    parameters: '[string[]]$Name, [switch]$DependentServices, [switch]$RequiredServices',
  },
  {
    name: 'Get-WinEvent',
    synopsis: 'Reads an event log.',
    parameters: '[string[]]$LogName, [long]$MaxEvents, [switch]$Oldest',
  },
  {
    name: 'Remove-Item',
    synopsis: 'Deletes files and folders.',
    parameters: '[Parameter(Mandatory)][string[]]$Path, [switch]$Recurse, [switch]$Force',
    supportsShouldProcess: true,
  },
  {
    name: 'Restart-Computer',
    synopsis: 'Restarts the operating system.',
    parameters: '[string[]]$ComputerName, [switch]$Force',
    supportsShouldProcess: true,
  },
  {
    name: 'Restart-Service',
    synopsis: 'Stops a service and starts it again.',
    parameters: '[Parameter(Mandatory)][string[]]$Name, [switch]$Force, [switch]$PassThru',
    supportsShouldProcess: true,
  },
  {
    name: 'Select-Object',
    synopsis: 'Keeps some properties or some rows.',
    parameters: '[object[]]$Property, [int]$First, [int]$Last, [switch]$Unique',
  },
  {
    name: 'Select-String',
    synopsis: 'Finds text in files.',
    parameters: '[Parameter(Mandatory)][string[]]$Pattern, [Parameter(Mandatory)][string[]]$Path, [switch]$SimpleMatch',
  },
  {
    name: 'Set-Service',
    synopsis: 'Starts, stops and changes a service.',
    parameters: `[Parameter(Mandatory)][string]$Name, [ValidateSet('Automatic', 'Manual', 'Disabled')]$StartupType,
      [string]$Description, [string]$DisplayName, [switch]$PassThru`,
    supportsShouldProcess: true,
  },
  {
    name: 'Sort-Object',
    synopsis: 'Sorts rows by a property.',
    parameters: '[object[]]$Property, [switch]$Descending',
  },
  {
    name: 'Start-Service',
    synopsis: 'Starts a stopped service.',
    parameters: '[Parameter(Mandatory)][string[]]$Name, [switch]$PassThru',
    supportsShouldProcess: true,
  },
  {
    name: 'Stop-Process',
    synopsis: 'Ends a process.',
    parameters: '[Parameter(Mandatory)][int[]]$Id, [switch]$Force, [switch]$PassThru',
    supportsShouldProcess: true,
  },
  {
    name: 'Stop-Service',
    synopsis: 'Stops a running service.',
    parameters: '[Parameter(Mandatory)][string[]]$Name, [switch]$Force, [switch]$PassThru',
    supportsShouldProcess: true,
  },
  {
    name: 'Test-Connection',
    synopsis: 'Pings a computer.',
    parameters: '[Parameter(Mandatory)][string[]]$ComputerName, [int]$Count, [switch]$Quiet',
  },
];

export function getStarterMetadata(name: string): CommandMetadata | null {
  const command = STARTER_COMMANDS.find((candidate) => candidate.name === name);
  if (!command) return null;
  const bindingArguments = command.supportsShouldProcess ? 'SupportsShouldProcess' : '';
  return parseParamBlock(`[CmdletBinding(${bindingArguments})] param(${command.parameters})`);
}
