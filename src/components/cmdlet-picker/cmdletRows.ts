import type { CommandModules } from '@/services/commands/queryServerCommands';
import { STARTER_COMMANDS } from '@/services/commands/starterCommands';
import type { TopicEntry } from '@/services/reference/HelpTopic';

export interface CmdletSummary {
  /** The name in lower case. */
  id: string;
  name: string;
  /** The synopsis, or else the module. */
  description: string;
}

interface CmdletSection {
  title: string;
  cmdlets: CmdletSummary[];
}

export type CmdletRow =
  { kind: 'title'; key: string; title: string; count: number } | { kind: 'cmdlet'; key: string; cmdlet: CmdletSummary };

/** Returns the documented cmdlets, then the server's other commands. Each name appears once. */
export function createSections(
  referenceEntries: TopicEntry[],
  serverModules: CommandModules,
  serverName: string,
): CmdletSection[] {
  const documented = indexSummaries(
    [...STARTER_COMMANDS, ...referenceEntries].map(({ name, synopsis }) => createSummary(name, synopsis)),
  );
  const onServer = indexSummaries(
    serverModules.flatMap(({ module, names }) => names.map((name) => createSummary(name, module || 'Function'))),
  );
  return [
    { title: 'Cmdlets', cmdlets: sortById([...documented.values()]) },
    { title: `On ${serverName}`, cmdlets: sortById([...onServer.values()].filter(({ id }) => !documented.has(id))) },
  ];
}

/** Returns the cmdlets whose name contains `searchText` or equals `aliasTarget`, the recent ones first. */
export function createRows(
  sections: CmdletSection[],
  recentNames: string[],
  searchText: string,
  aliasTarget: string | undefined,
): CmdletRow[] {
  const searchTerm = searchText.trim().toLowerCase();
  const matchingSections = sections.map(({ title, cmdlets }) => ({
    title,
    cmdlets: cmdlets.filter(({ id, name }) => id.includes(searchTerm) || name === aliasTarget),
  }));
  const matches = matchingSections.flatMap(({ cmdlets }) => cmdlets);
  const recentCmdlets = recentNames.flatMap((recentName) => matches.find(({ name }) => name === recentName) ?? []);
  return [
    ...createSectionRows('Recent', recentCmdlets),
    ...matchingSections.flatMap(({ title, cmdlets }) =>
      createSectionRows(
        title,
        cmdlets.filter((cmdlet) => !recentCmdlets.includes(cmdlet)),
      ),
    ),
  ];
}

function createSectionRows(title: string, cmdlets: CmdletSummary[]): CmdletRow[] {
  if (cmdlets.length === 0) return [];
  return [
    { kind: 'title', key: `title:${title}`, title, count: cmdlets.length },
    ...cmdlets.map((cmdlet) => ({ kind: 'cmdlet' as const, key: cmdlet.id, cmdlet })),
  ];
}

function createSummary(name: string, description: string): CmdletSummary {
  return { id: name.toLowerCase(), name, description };
}

function indexSummaries(cmdlets: CmdletSummary[]): Map<string, CmdletSummary> {
  return new Map(cmdlets.map((cmdlet) => [cmdlet.id, cmdlet]));
}

function sortById(cmdlets: CmdletSummary[]): CmdletSummary[] {
  return cmdlets.sort((first, second) => (first.id < second.id ? -1 : 1));
}
