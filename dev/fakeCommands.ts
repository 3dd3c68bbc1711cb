import type { CommandResult, RemoteSessionEvents } from '@/services/remote/RemoteSession';
import type { ChoicePrompt, PromptField } from '@/services/remote/SessionPrompt';

/** What a canned command can do. The asynchronous methods reject when the command is interrupted. */
export interface FakeHost {
  emit: <Name extends keyof RemoteSessionEvents>(name: Name, ...values: Parameters<RemoteSessionEvents[Name]>) => void;
  sleep: (durationMs: number) => Promise<void>;
  askFields: (caption: string, message: string, fields: PromptField[]) => Promise<string[]>;
  askChoice: (question: Omit<ChoicePrompt, 'kind' | 'respond'>) => Promise<number>;
}

type FakeCommand = (host: FakeHost, command: string) => Promise<CommandResult | void> | CommandResult | void;

const LINES_PER_BATCH = 2000;

function formatTable(header: string, rows: string[]): string {
  const colorLine = (line: string): string => `\x1b[32;1m${line}\x1b[0m`;
  return ['', colorLine(header), colorLine(header.replace(/\S/g, '-')), ...rows, '', ''].join('\n');
}

const SERVICE_TABLE = formatTable('Status   Name      DisplayName', [
  'Stopped  Spooler   Print Spooler',
  'Running  WinDefend Microsoft Defender Antivirus',
  'Running  Winmgmt   Windows Management Instrumentation',
  'Running  WinRM     Windows Remote Management',
]);

const PROCESS_TABLE = formatTable('   Id ProcessName  CPU(s)   WS(M) Path', [
  ' 4120 sqlservr   8,412.55 6,204.1 C:\\Program Files\\Microsoft SQL Server\\MSSQL16\\Binn\\sqlservr.exe',
  ' 2988 MsMpEng      913.20   311.7 C:\\ProgramData\\Microsoft\\Windows Defender\\Platform\\MsMpEng.exe',
  ' 1764 spoolsv       41.02    28.4 C:\\Windows\\System32\\spoolsv.exe',
]);

/** The first entry whose pattern matches the command or the script's body answers it. */
const FAKE_COMMANDS: [RegExp, FakeCommand][] = [
  [/^Get-Date/i, (host) => host.emit('stdout', '\nMonday, January 11, 2027 9:41:00 AM\n\n')],
  [/^Get-Service/i, (host) => host.emit('stdout', SERVICE_TABLE)],
  [/^Get-Process/i, (host) => host.emit('stdout', PROCESS_TABLE)],
  [/^Write-Warning/i, (host) => host.emit('warning', 'WARNING: The disk is almost full.\n')],
  [/^(Clear-Host|cls)/i, (host) => host.emit('clear')],
  [/^Enter-PSSession/i, (host) => host.emit('enteredComputer', 'dc01')],
  [/^Exit-PSSession/i, (host) => host.emit('enteredComputer', null)],
  [/^Start-Sleep/i, (host) => host.sleep(300_000)],
  [/^exit \d+/i, (_host, command) => ({ status: 'error', exitCode: parseInt(command.slice('exit '.length), 10) })],
  [
    /^(Start-Service|throw)/i,
    (host) => {
      host.emit('error', "Start-Service: Cannot find any service with service name 'spoler'.\n");
      return { status: 'error', errorPosition: { line: 1, column: 1 } };
    },
  ],
  [
    /^(Write-Progress|Clear-PrintQueue)/i,
    (host) => {
      host.emit('warning', 'WARNING: 212 jobs are older than 7 days.\n');
      const progress = { activityId: 0, activity: 'Removing jobs', statusDescription: '', percentComplete: 64 };
      host.emit('progress', { ...progress, isCompleted: false });
      return host.sleep(300_000);
    },
  ],
  [
    /^Read-Host/i,
    async (host, command) => {
      const isSecret = /-AsSecureString/i.test(command);
      const [answer] = await host.askFields('', '', [{ label: isSecret ? 'PIN' : 'Name', isSecret }]);
      host.emit('stdout', `${isSecret ? 'System.Security.SecureString' : answer}\n`);
    },
  ],
  [
    /^Get-Credential/i,
    async (host) => {
      const [userName] = await host.askFields('PowerShell credential request', 'Enter your credentials.', [
        { label: 'User', isSecret: false },
        { label: 'Password', isSecret: true },
      ]);
      host.emit('stdout', `UserName : ${userName}\n`);
    },
  ],
  [
    /-Confirm\b/i,
    async (host) => {
      const choiceIndex = await host.askChoice({
        caption: 'Confirm',
        message: 'Performing the operation "Restart-Service" on target "Print Spooler (Spooler)".',
        choices: [
          { label: 'Yes', helpMessage: 'Continue with only the next step of the operation.' },
          { label: 'No', helpMessage: 'Skip this operation and proceed with the next operation.' },
        ],
        defaultIndex: 0,
      });
      host.emit('stdout', choiceIndex === 0 ? 'Restarted\n' : 'Skipped\n');
    },
  ],
  [
    /^1\.\.\d+/,
    async (host, command) => {
      const lineCount = parseInt(command.slice('1..'.length), 10);
      for (let start = 0; start < lineCount; start += LINES_PER_BATCH) {
        const length = Math.min(LINES_PER_BATCH, lineCount - start);
        host.emit('stdout', Array.from({ length }, (_, index) => `Line ${start + index + 1}\n`).join(''));
        await host.sleep(0);
      }
    },
  ],
];

/** A command without a canned answer is echoed. */
export async function runFakeCommand(host: FakeHost, command: string): Promise<CommandResult> {
  const fakeCommand = FAKE_COMMANDS.find(([pattern]) => pattern.test(command))?.[1];
  if (!fakeCommand) host.emit('stdout', `${command}\n`);
  return (await fakeCommand?.(host, command)) ?? { status: 'ok' };
}
