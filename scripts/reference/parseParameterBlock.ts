import { parse as parseYaml } from 'yaml';
import { z } from 'zod';

import {
  describePipelineInput,
  normalizeDefaultValue,
  type ParameterHelp,
} from '@/services/reference/page/commandSections';

export interface ParameterFacts extends Omit<ParameterHelp, 'name' | 'descriptionHtml'> {
  position?: number;
  /** The parameter sets in which it is mandatory. */
  requiredSets?: string[] | 'all';
}

const platyPs1Schema = z.object({
  Type: z.string(),
  DefaultValue: z.string(),
  SupportsWildcards: z.string(),
  Aliases: z.array(z.string()),
  AcceptedValues: z.array(z.string()).default([]),
  ParameterSets: z.array(
    z.object({
      Name: z.string(),
      IsRequired: z.string(),
      Position: z.string(),
      ValueFromPipeline: z.string(),
      ValueFromPipelineByPropertyName: z.string(),
    }),
  ),
});

/** Reads the `yaml` block that ends a parameter's description. */
export function parseParameterBlock(block: string): ParameterFacts {
  return /^ParameterSets:/m.test(block) ? parsePlatyPs1Block(block) : parsePlatyPs0Block(block);
}

/** These blocks only resemble YAML: values such as `*` and `[System.Int32]::MaxValue` are not quoted. */
function parsePlatyPs0Block(block: string): ParameterFacts {
  const getField = (name: string): string => new RegExp(`^${name}:(.*)`, 'm').exec(block)?.[1]?.trim() ?? '';
  const getList = (name: string): string[] =>
    getField(name)
      .split(/\s*,\s*/)
      .filter(Boolean);
  return {
    typeName: getField('Type'),
    aliases: getList('Aliases'),
    allowedValues: getList('Accepted values'),
    defaultValue: normalizeDefaultValue(getField('Default value')),
    pipelineInput: describePipelineInput(getField('Accept pipeline input')),
    acceptsWildcards: getField('Accept wildcard characters') === 'True',
    position: parsePosition(getField('Position')),
    requiredSets: parseRequiredSets(getField('Required')),
  };
}

function parsePlatyPs1Block(block: string): ParameterFacts {
  const fields = platyPs1Schema.parse(parseYaml(block, { schema: 'failsafe' }));
  const [firstSet] = fields.ParameterSets;
  const requiredSets = fields.ParameterSets.filter((set) => set.IsRequired === 'true').map((set) => set.Name);
  return {
    typeName: fields.Type,
    aliases: fields.Aliases,
    allowedValues: fields.AcceptedValues,
    defaultValue: normalizeDefaultValue(fields.DefaultValue),
    pipelineInput: describePipelineInput(
      `ByValue (${firstSet?.ValueFromPipeline}), ByName (${firstSet?.ValueFromPipelineByPropertyName})`,
    ),
    acceptsWildcards: fields.SupportsWildcards === 'true',
    position: parsePosition(firstSet?.Position ?? ''),
    requiredSets: requiredSets.includes('(All)') ? 'all' : requiredSets,
  };
}

/** Reads `True`, `False` and `True (A, B), False (C)`. */
function parseRequiredSets(value: string): ParameterFacts['requiredSets'] {
  return value === 'True' ? 'all' : /True \(([^)]+)\)/.exec(value)?.[1]?.split(', ');
}

function parsePosition(value: string): number | undefined {
  return /^\d+$/.test(value) ? Number(value) : undefined;
}
