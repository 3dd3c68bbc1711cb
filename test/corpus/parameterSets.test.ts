import { execFileSync } from 'node:child_process';

import type { ParameterSet } from '@/powershell/CommandMetadata';
import { requireEnvironmentVariable } from '@test/support/reference/requireEnvironmentVariable';

import { convertDocs } from '../../scripts/reference/convertDocs';

type Members = ParameterSet['parameters'];

const LIST_PARAMETER_SETS = `
  $commands = @{}
  foreach ($name in (Get-Command -Module Microsoft.PowerShell.* -CommandType Cmdlet).Name) {
    $commands[$name] = @((Get-Command $name).ParameterSets | ForEach-Object {
      , @($_.Parameters | ForEach-Object { @{ name = $_.Name; isMandatory = $_.IsMandatory } })
    })
  }
  ConvertTo-Json $commands -Depth 4 -Compress`;

let comparisons: { label: string; members: Members; actualSets: Members[] }[];
let getChildItemSets: ParameterSet[];

beforeAll(async () => {
  const topics = await convertDocs(requireEnvironmentVariable('POWERSHELL_DOCS_DIRECTORY'));
  const json = execFileSync('pwsh', ['-NoProfile', '-Command', LIST_PARAMETER_SETS], {
    encoding: 'utf8',
    maxBuffer: 2 ** 24,
  });
  const actualSetsByName = JSON.parse(json) as Record<string, Members[]>;
  getChildItemSets = topics.find(({ name }) => name === 'Get-ChildItem')?.command?.parameterSets ?? [];
  comparisons = topics.flatMap(({ name, command }) => {
    const actualSets = actualSetsByName[name];
    if (!command || !actualSets) return [];
    return command.parameterSets.map((set) => ({
      label: `${name} ${set.name}`,
      // Leaves out the parameters that only Windows or another provider has.
      members: set.parameters.filter((member) => findMember(actualSets.flat(), member.name)),
      actualSets,
    }));
  });
}, 180_000);

function findMember(members: Members, name: string) {
  return members.find((member) => member.name.toLowerCase() === name.toLowerCase());
}

function containsAll(members: Members, expectedMembers: Members) {
  return expectedMembers.every(({ name }) => findMember(members, name));
}

function filterMandatory(members: Members) {
  return members.filter(({ isMandatory }) => isMandatory);
}

it('compares several hundred parameter sets', () => {
  expect(comparisons.length).toBeGreaterThan(400);
});

it('offers only combinations that PowerShell accepts', () => {
  const mismatches = comparisons.filter(
    ({ members, actualSets }) => !actualSets.some((set) => containsAll(set, members)),
  );

  expect(mismatches.map(({ label }) => label)).toEqual([]);
});

it('marks every parameter that PowerShell requires as mandatory', () => {
  const mismatches = comparisons.filter(
    ({ members, actualSets }) =>
      !actualSets.some(
        (set) => containsAll(set, members) && containsAll(filterMandatory(members), filterMandatory(set)),
      ),
  );

  expect(mismatches.map(({ label }) => label)).toEqual([]);
});

it('marks no parameter as mandatory that PowerShell does not require', () => {
  const mismatches = comparisons.filter(
    ({ members, actualSets }) =>
      !actualSets.some(
        (set) => containsAll(set, members) && containsAll(filterMandatory(set), filterMandatory(members)),
      ),
  );

  expect(mismatches.map(({ label }) => label)).toEqual([]);
});

it.each([
  ['File', ['Items', 'LiteralItems']],
  ['CodeSigningCert', ['Items - Certificate provider', 'LiteralItems - Certificate provider']],
])('offers Get-ChildItem -%s only in the sets of its provider', (parameterName, expectedSetNames) => {
  const sets = getChildItemSets.filter(({ parameters }) => findMember(parameters, parameterName));

  expect(sets.map(({ name }) => name)).toEqual(expectedSetNames);
});
