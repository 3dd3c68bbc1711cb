import { getCommandName, getLeadingText, parseTerms, splitPipelineElements, type Term } from './parseTerms';
import { scanLexemes } from './tokenizer/scanLexemes';

function createNameSet(names: string): Set<string> {
  return new Set(names.toLowerCase().split(/\s+/));
}

/** An unknown verb counts as a change, because a missed warning costs more than a needless one. */
const READ_ONLY_VERBS = createNameSet(`
  Get Find Search Select Where ForEach Sort Group Measure Compare Format Out Write Read Show Test Resolve Convert
  ConvertTo ConvertFrom Split Join Wait Watch Trace Receive Ping Assert Confirm Enter Exit Push Pop Connect Disconnect`);

const READ_ONLY_COMMANDS = createNameSet(`
  Add-Member Add-Type Clear-Host Clear-Variable Import-Clixml Import-Csv Import-LocalizedData Import-Module
  Import-PowerShellDataFile Export-ModuleMember Invoke-Command New-Alias New-CimSession New-CimSessionOption New-Guid
  New-Object New-PSSession New-PSSessionOption New-TimeSpan New-Variable Remove-CimSession Remove-Job Remove-Module
  Remove-PSSession Remove-Variable Set-Alias Set-Location Set-StrictMode Set-Variable Start-Job Start-Sleep
  Start-ThreadJob Stop-Job`);

/** Aliases, native programs, and cmdlets whose verb is otherwise read-only. */
const STATE_CHANGING_COMMANDS = createNameSet(`
  Format-Volume Out-File Out-Printer Write-EventLog Convert-VHD Convert-WindowsImage Join-Domain
  ac clc cli clp copy cp cpi cpp del epcsv erase icim iex ii iwmi kill md mi mkdir move mp mv ni rcim rd ren ri rm rmdir
  rni rnp rp rwmi saps sasv scim si sp spps spsv start swmi tee
  bcdedit cacls chkdsk cipher cmd diskpart dism format gpupdate icacls iisreset logoff msiexec powershell pwsh regsvr32
  robocopy rwinsta setx sfc shutdown takeown taskkill tskill wusa xcopy
  bash chmod chown dd killall ln mkfs passwd pkill poweroff reboot sh sudo touch umount useradd userdel usermod`);

/** Programs that change the server only with certain arguments. */
const STATE_CHANGING_ARGUMENTS = new Map(
  Object.entries({
    'net net1': /^(?:stop|pause|continue) |^(?:start|use) \S|^user [^/\s]+ [^/]|\/(?:add|del|active|grant)|=/,
    sc: /^(?!(?:\\\\\S+ )?(?:q\w*|get\w+|enum\w+|sdshow)\b)/,
    reg: /^(?!query|compare)/,
    schtasks: /[/-](?:create|delete|change|run|end)\b/,
    'netsh route wmic vssadmin fsutil': /\b(?:add|set|delete|reset|change|call|create|resize)\b/,
    ipconfig: /\/(?:release|renew|flushdns|registerdns)/,
    wevtutil: /^(?:cl|clear-log|sl|set-log)\b/,
    'systemctl service': /\b(?:start|stop|restart|reload|enable|disable|mask|kill|reboot|poweroff)\b/,
    'apt apt-get dnf yum winget choco': /\b(?:install|uninstall|remove|purge|upgrade|update)\b/,
    'docker kubectl': /\b(?:run|start|stop|restart|kill|rmi?|prune|down|up|apply|delete|scale|exec)\b/,
    'invoke-restmethod invoke-webrequest irm iwr curl': /(?:-me\w*|-x)[ :]+['"]?(?!get|head)[\w$]|-outfile/,
  }).flatMap(([names, pattern]) => names.split(' ').map((name) => [name, pattern] as const)),
);

const STATE_CHANGING_METHOD =
  /^(?:Delete|Kill|Terminate|Reboot|Win32Shutdown|Uninstall|Put|SetPassword|(?:Start|Stop)Service|(?:Write|Append)All\w+)$/i;
const MAX_EXAMINED_ARGUMENTS_LENGTH = 1000;

/** Returns the distinct commands and methods in `source` that may change a server, as written and in source order. */
export function findStateChangingCommands(source: string): string[] {
  const elements = parseTerms(source, scanLexemes(source).lexemes).flatMap(({ terms }) =>
    splitPipelineElements(source, terms),
  );
  // The body of a function that the script defines is examined, so its name says nothing more.
  const functionNames = new Set(elements.flatMap((element) => getDefinedFunctionNames(source, element)));
  const findings = elements
    .flatMap((element) =>
      element.flatMap((term, index) => [
        ...findMethods(source, term),
        ...findCommand(source, element, index).map((name) => ({ name, start: term.start })),
      ]),
    )
    .filter(({ name }) => !functionNames.has(name.toLowerCase()))
    .sort((left, right) => left.start - right.start);
  return [...new Map(findings.map(({ name }) => [name.toLowerCase(), name])).values()];
}

function getDefinedFunctionNames(source: string, element: Term[]): string[] {
  return element
    .filter((_, index) => /^(?:function|filter)$/i.test(getKeyword(source, element[index - 1])))
    .map((term) => getLeadingText(source, term).toLowerCase());
}

function getKeyword(source: string, term: Term | undefined): string {
  return term?.kind === 'keyword' ? getLeadingText(source, term) : '';
}

function findMethods(source: string, { lexemes }: Term): { name: string; start: number }[] {
  return lexemes
    .filter(({ kind, end }) => kind === 'member' && source[end] === '(')
    .filter(({ start, end }) => STATE_CHANGING_METHOD.test(source.slice(start, end)))
    .map(({ start, end }) => ({ name: `.${source.slice(start, end)}()`, start }));
}

function findCommand(source: string, element: Term[], index: number): string[] {
  const term = element[index];
  if (!term) return [];
  const previousOperator = element[index - 1]?.kind === 'operator' ? getLeadingText(source, element[index - 1]) : '';
  if (/^[1-6*]?>>?$/.test(previousOperator)) {
    return /^(?:\$null|\/dev\/null)$/i.test(getLeadingText(source, term)) ? [] : ['Out-File'];
  }
  if (term.kind !== 'command' && previousOperator !== '&' && previousOperator !== '.') return [];
  if (term.kind === 'open') return [];

  const name = getCommandName(source, term);
  const argumentsEnd = Math.min(element.at(-1)?.end ?? 0, term.end + MAX_EXAMINED_ARGUMENTS_LENGTH);
  const argumentText = source.slice(term.end, argumentsEnd).trim().toLowerCase().replace(/\s+/g, ' ');
  const hasWhatIf = element.some(
    (argument) => argument.kind === 'parameter' && /^.whatif$/i.test(getLeadingText(source, argument)),
  );
  return !hasWhatIf && changesState(name.toLowerCase(), argumentText) ? [name] : [];
}

function changesState(name: string, argumentText: string): boolean {
  const argumentPattern = STATE_CHANGING_ARGUMENTS.get(name);
  if (argumentPattern) return argumentPattern.test(argumentText);
  if (STATE_CHANGING_COMMANDS.has(name) || /\.(?:ps1|bat|cmd|vbs|msi|sh)$/.test(name)) return true;
  const verb = /^([a-z]+)-/.exec(name)?.[1];
  return verb !== undefined && !READ_ONLY_VERBS.has(verb) && !READ_ONLY_COMMANDS.has(name);
}
