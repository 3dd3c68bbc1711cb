import type { ParameterSet } from '@/powershell/CommandMetadata';
import type { ParameterHelp } from '@/services/reference/page/commandSections';
import { extractText } from '@/services/reference/page/html';

import type { ParameterFacts } from './parseParameterBlock';
import type { SyntaxParameter } from './parseSyntaxBlock';

export type DocumentedParameter = ParameterHelp & ParameterFacts;

export interface SyntaxBlock {
  title: string;
  text: string;
  parameters: SyntaxParameter[];
}

/** The provider of a path without a drive name. */
const DEFAULT_PROVIDER = 'FileSystem';

/**
 * The syntax blocks decide membership. A provider's parameters, as `Get-ChildItem -File`, can be in none. Those of
 * DEFAULT_PROVIDER join every set, and those of another provider get copies of the sets, so that two providers never mix.
 * `parametersByName` has lower-case keys.
 */
export function createParameterSets(
  blocks: SyntaxBlock[],
  parametersByName: Map<string, DocumentedParameter>,
): ParameterSet[] {
  const defaultBlock = blocks.length === 1 ? blocks[0] : blocks.find(({ title }) => /\(default\)/i.test(title));
  const listedNames = new Set(blocks.flatMap(({ parameters }) => parameters.map(({ name }) => name.toLowerCase())));
  const unlistedParameters = [...parametersByName.values()].filter(({ name }) => !listedNames.has(name.toLowerCase()));
  const providerNames = new Set([
    DEFAULT_PROVIDER,
    ...unlistedParameters.flatMap((item) => getProviderName(item) ?? []),
  ]);

  return [...providerNames].flatMap((providerName) => {
    const isDefaultProvider = providerName === DEFAULT_PROVIDER;
    const providerMembers = unlistedParameters
      .filter((parameter) => (getProviderName(parameter) ?? providerName) === providerName)
      .map(({ name }) => ({ name, isMandatory: false }));
    return blocks.map((block) => {
      const setName = block.title.replace(/ ?\(default\)/i, '');
      return {
        name: isDefaultProvider ? setName : `${setName} - ${providerName} provider`,
        isDefault: isDefaultProvider && block === defaultBlock,
        parameters: [...createMembers(block, setName, parametersByName), ...providerMembers],
      };
    });
  });
}

function getProviderName({ descriptionHtml }: DocumentedParameter): string | undefined {
  return /only available in the (\w+) provider/.exec(extractText(descriptionHtml))?.[1];
}

function createMembers(
  block: SyntaxBlock,
  setName: string,
  parametersByName: Map<string, DocumentedParameter>,
): ParameterSet['parameters'] {
  const members = block.parameters.map(({ name, typeName, isMandatory, isPositional }, index) => {
    const parameter = parametersByName.get(name.toLowerCase());
    const requiredSets = parameter?.requiredSets ?? [];
    // The syntax puts brackets around a switch even when it selects its set, as in `Get-Module -ListAvailable`.
    const isMandatorySwitch =
      typeName === 'SwitchParameter' && (requiredSets === 'all' || requiredSets.includes(setName));
    return {
      name: parameter?.name ?? name,
      isMandatory: isMandatory || isMandatorySwitch,
      position: isPositional ? (parameter?.position ?? index) : undefined,
    };
  });
  return [...new Map(members.map((member) => [member.name, member])).values()];
}
