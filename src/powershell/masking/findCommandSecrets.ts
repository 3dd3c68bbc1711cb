import { isSecretName } from '../isSecretName';
import { getCommandName, getLeadingText, type Term } from '../parseTerms';
import { quoteString } from '../quoteArgument';
import { getTrailingName } from './findNamedSecrets';
import { findLiteralValues, type SecretRange } from './SecretRange';

/** Returns the secrets among `commandArguments`, the terms after a command's name. */
type CommandRule = (source: string, commandArguments: Term[]) => SecretRange[];

const LABEL = 'Password';
const OPTION_START = /^[-/\u2013-\u2015]/;
const SECRET_INPUT_READER = /^(?:ConvertTo-SecureString|--password-stdin|--with-token|chpasswd|passwd)$/i;

const RULES_BY_COMMANDS: Record<string, CommandRule> = {
  'convertto-securestring': findSecureStringText,
  'set-secret': (source, terms) => findLiteralValues(source, getOperands(source, terms)[1], 'Secret'),
  'new-object': findConstructorPassword,
  'net net1': findNetPassword,
  'set-variable new-variable set sv nv setx set-item new-item set-itemproperty new-itemproperty sp reg': findNamedValue,
  'psexec psexec64 sshpass certutil az docker podman helm mongosh winrs': createOptionRule(/^-p:?$/i),
  'schtasks systeminfo tasklist taskkill driverquery gpresult manage-bde signtool': createOptionRule(/^[/-]r?p$/i),
  'sqlcmd osql bcp unzip': createOptionRule(/^-P$/),
  'slmgr slmgr.vbs': createOptionRule(/^[/-]ipk$/i),
  openssl: createPrefixRule(/^pass:/),
  netsh: createPrefixRule(/^keyMaterial=/i),
  'redis-cli': createOptionRule(/^-a$/),
  'ldapsearch ldapmodify ldapadd': createOptionRule(/^-w$/),
  'ssh-keygen': createOptionRule(/^-[NP]$/),
  'mysql mysqldump mysqladmin mariadb 7z 7za rar': createPrefixRule(/^-p/),
  netdom: createPrefixRule(/^\/p(?:assword)?[dom]:/i),
  curl: createOptionRule(/^(?:-u|--user|--proxy-user)$/),
};

const COMMAND_RULES = new Map(
  Object.entries(RULES_BY_COMMANDS).flatMap(([names, rule]) => names.split(' ').map((name) => [name, rule] as const)),
);

/** Finds the secrets that known commands take by position, by a one-letter option, or from the pipeline. */
export function findCommandSecrets(source: string, element: Term[], previousElement: Term[] = []): SecretRange[] {
  const appliedRules = new Set<CommandRule>();
  return element.flatMap((term, index) => {
    // A program can also be an argument, as in `cmd /c net user` or `sudo mysql`.
    if (term.kind !== 'command' && term.kind !== 'word' && term.kind !== 'string') return [];
    const name = getCommandName(source, term);
    const readsSecretInput = SECRET_INPUT_READER.test(name) && getLeadingText(source, element[0]) === '|';
    const pipedSecrets = readsSecretInput ? findPipedValue(source, previousElement) : [];
    const rule = COMMAND_RULES.get(name.toLowerCase());
    if (rule === undefined || appliedRules.has(rule)) return pipedSecrets;
    appliedRules.add(rule);
    return [...pipedSecrets, ...rule(source, element.slice(index + 1))];
  });
}

function findPipedValue(source: string, element: Term[]): SecretRange[] {
  const command = element.find(({ kind }) => kind === 'command');
  const isPassedThrough = !command || /^(?:echo|write|Write-Output)$/i.test(getCommandName(source, command));
  return isPassedThrough ? findLiteralValues(source, element.at(-1), LABEL) : [];
}

function findSecureStringText(source: string, terms: Term[]): SecretRange[] {
  return terms.flatMap((term) => findLiteralValues(source, term, LABEL));
}

function findConstructorPassword(source: string, terms: Term[]): SecretRange[] {
  const [typeName, ...operands] = getOperands(source, terms);
  if (!typeName || !/(?:(?:Network|PS)Credential|X509Certificate2?)$/i.test(getCommandName(source, typeName)))
    return [];
  const argumentList = operands[0]?.kind === 'open' ? (operands[0].groups[0]?.terms ?? []) : operands;
  return findLiteralValues(source, getOperands(source, argumentList)[1], LABEL);
}

/** `net user NAME PASSWORD` and `net use [DEVICE] \\SHARE PASSWORD`. A `*` asks for the password instead. */
function findNetPassword(source: string, terms: Term[]): SecretRange[] {
  const operands = getOperands(source, terms);
  const texts = operands.map((term) => getLeadingText(source, term).toLowerCase());
  const hasDevice = texts[0] === 'use' && /^(?:\w+:|\*)$/.test(texts[1] ?? '');
  const passwordIndex = hasDevice ? 3 : 2;
  if (!/^use(?:rs?)?$/.test(texts[0] ?? '') || texts[passwordIndex] === '*') return [];
  return findLiteralValues(source, operands[passwordIndex], LABEL);
}

/** A secret's name followed by its value, as in `setx API_TOKEN a` or `-Name DefaultPassword -Value a`. */
function findNamedValue(source: string, terms: Term[]): SecretRange[] {
  const operands = getOperands(source, terms);
  const name = operands.find((term) => isSecretName(getTrailingName(source, term)));
  if (!name) return [];
  const valueOptionIndex = terms.findIndex((term) => /^(?:-Va\w*:?|\/d)$/i.test(getLeadingText(source, term)));
  const value = terms[(valueOptionIndex === -1 ? terms.indexOf(name) : valueOptionIndex) + 1];
  if (!value || (valueOptionIndex === -1 && isOption(source, value))) return [];
  return findLiteralValues(source, value, getTrailingName(source, name));
}

/** The secret is the argument after `option`. */
function createOptionRule(option: RegExp): CommandRule {
  return (source, terms) =>
    terms.flatMap((term, index) => {
      const value = terms[index + 1];
      if (!value || !option.test(getLeadingText(source, term))) return [];
      // `docker run -p 8080:80` publishes a port.
      return /^[\d.:]+:\d+(?:\/\w+)?$/.test(getLeadingText(source, value))
        ? []
        : findLiteralValues(source, value, LABEL);
    });
}

/** The secret touches `prefix`, as in `-pabc`. */
function createPrefixRule(prefix: RegExp): CommandRule {
  return (source, terms) =>
    terms.flatMap((term) => {
      const prefixLength = prefix.exec(getLeadingText(source, term))?.[0].length;
      const start = term.start + (prefixLength ?? Infinity);
      return start < term.end ? [{ start, end: term.end, label: LABEL, encodeValue: quoteString }] : [];
    });
}

function getOperands(source: string, terms: Term[]): Term[] {
  return terms.filter((term) => term.kind !== 'operator' && !isOption(source, term));
}

function isOption(source: string, term: Term): boolean {
  return OPTION_START.test(source.charAt(term.start));
}
