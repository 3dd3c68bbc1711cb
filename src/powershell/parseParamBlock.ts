import { ALL_PARAMETER_SETS, type CommandMetadata, type CommandParameter, type ParameterSet } from './CommandMetadata';
import { type Attribute, getValueText, isFlagSet, parseAttribute } from './parseAttribute';
import { parseCommentHelp } from './parseCommentHelp';
import { getLeadingText, parseTerms, splitAtCommas, type Term, type TermGroup } from './parseTerms';
import type { Lexeme } from './tokenizer/Lexeme';
import { scanLexemes } from './tokenizer/scanLexemes';

const INITIAL_HEADER_LENGTH = 32_768;

interface ScriptHeader {
  lexemes: Lexeme[];
  terms: Term[];
  /** The index of the first term after the attributes, which is where `param` must be. */
  keywordIndex: number;
}

interface ParameterDeclaration {
  parameter: CommandParameter;
  /** The `[Parameter()]` attributes, one for each parameter set. */
  bindings: Attribute[];
}

/** Returns the parameters of the script's own `param()` block, or `null` if it has none. Nothing is evaluated. */
export function parseParamBlock(source: string): CommandMetadata | null {
  const { lexemes, terms, keywordIndex } = scanHeader(source, INITIAL_HEADER_LENGTH);
  const block = terms[keywordIndex + 1]?.groups[0];
  if (!isKeyword(source, terms[keywordIndex], 'param') || block?.opener !== '(') return null;

  const help = parseCommentHelp(source, lexemes);
  const declarations = splitAtCommas(source, block.terms).flatMap((item) => parseDeclaration(source, item, help) ?? []);
  const cmdletBinding = parseAttributes(source, terms.slice(0, keywordIndex)).find(
    ({ name }) => name === 'cmdletbinding',
  );
  return {
    parameters: declarations.map(({ parameter }) => parameter),
    parameterSets: createParameterSets(declarations, cmdletBinding?.namedArguments.get('defaultparametersetname')),
    supportsShouldProcess: isFlagSet(cmdletBinding, 'supportsshouldprocess'),
    supportsCommonParameters: cmdletBinding !== undefined || declarations.some(({ bindings }) => bindings.length > 0),
  };
}

/** Scans a growing prefix until it reaches past the `param()` block, so the body of a large script costs nothing. */
function scanHeader(source: string, length: number): ScriptHeader {
  const prefix = source.slice(0, length);
  const { lexemes } = scanLexemes(prefix);
  const terms = removeUsingStatements(prefix, parseTerms(prefix, lexemes)[0]?.terms ?? []);
  const keywordIndex = terms.findIndex((term) => source[term.start] !== '[');
  const isComplete = length >= source.length || (keywordIndex !== -1 && terms[keywordIndex + 2] !== undefined);
  return isComplete ? { lexemes, terms, keywordIndex } : scanHeader(source, length * 8);
}

/** Also removes the separators. */
function removeUsingStatements(source: string, terms: Term[]): Term[] {
  let isInUsingStatement = false;
  return terms.filter((term) => {
    isInUsingStatement = isKeyword(source, term, 'using') || (isInUsingStatement && term.kind !== 'separator');
    return !isInUsingStatement && term.kind !== 'separator';
  });
}

function isKeyword(source: string, term: Term | undefined, keyword: string): boolean {
  return term?.kind === 'keyword' && getLeadingText(source, term).toLowerCase() === keyword;
}

function parseAttributes(source: string, terms: Term[]): Attribute[] {
  return terms.flatMap(({ groups }) => groups).flatMap((group) => parseAttribute(source, group) ?? []);
}

function parseDeclaration(source: string, terms: Term[], help: Map<string, string>): ParameterDeclaration | null {
  const equalsIndex = terms.findIndex(({ kind }) => kind === 'operator');
  const headerTerms = equalsIndex === -1 ? terms : terms.slice(0, equalsIndex);
  const variable = headerTerms.at(-1)?.lexemes.at(-1);
  if (variable?.kind !== 'variable') return null;

  const name = source.slice(variable.start, variable.end).replace(/^\$\{?|\}$/g, '');
  const attributes = parseAttributes(source, headerTerms);
  const bindings = attributes.filter((attribute) => attribute.name === 'parameter');
  const getArguments = (attributeName: string): string[] =>
    attributes.flatMap((attribute) => (attribute.name === attributeName ? attribute.positionalArguments : []));
  const typeConstraint = headerTerms.flatMap(({ groups }) => groups).find((group) => !parseAttribute(source, group));
  const helpMessage = bindings.map(({ namedArguments }) => namedArguments.get('helpmessage')).find(Boolean);
  return {
    bindings,
    parameter: {
      name,
      typeName: getTypeName(source, typeConstraint),
      aliases: getArguments('alias'),
      allowedValues: getArguments('validateset'),
      defaultValue: equalsIndex === -1 ? undefined : getValueText(source, terms.slice(equalsIndex + 1)),
      helpText: helpMessage ?? help.get(`parameter ${name.toLowerCase()}`),
    },
  };
}

function getTypeName(source: string, typeConstraint: TermGroup | undefined): string {
  return getValueText(source, typeConstraint?.terms ?? []) || 'Object';
}

function getSetName(binding: Attribute): string {
  return binding.namedArguments.get('parametersetname') ?? ALL_PARAMETER_SETS;
}

function createParameterSets(declarations: ParameterDeclaration[], defaultSetName?: string): ParameterSet[] {
  const declaredNames = declarations.flatMap(({ bindings }) => bindings.map(getSetName));
  const setNames = new Set([defaultSetName ?? ALL_PARAMETER_SETS, ...declaredNames]);
  if (setNames.size > 1) setNames.delete(ALL_PARAMETER_SETS);
  return Array.from(setNames, (setName) => ({
    name: setName,
    isDefault: setName === defaultSetName,
    parameters: declarations.flatMap(({ parameter, bindings }) => {
      const binding =
        bindings.find((candidate) => getSetName(candidate) === setName) ??
        bindings.find((candidate) => getSetName(candidate) === ALL_PARAMETER_SETS);
      if (bindings.length > 0 && !binding) return [];
      const position = Number.parseInt(binding?.namedArguments.get('position') ?? '', 10);
      return {
        name: parameter.name,
        isMandatory: isFlagSet(binding, 'mandatory'),
        position: Number.isNaN(position) ? undefined : position,
      };
    }),
  }));
}
