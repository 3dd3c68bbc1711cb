const AUTOMATIC_VARIABLES = ['$true', '$false', '$null', '$PSItem', '$LASTEXITCODE', '$ErrorActionPreference'];
const VARIABLE_PATTERN = /\$[\p{L}\d_]+(?::[\p{L}\d_]+)?/gu;

interface VariableName {
  /** With the `$`. */
  name: string;
  isInSource: boolean;
}

/** Returns the variables of `sources`, then the common automatic ones. Each appears once, in its first spelling. */
export function listVariableNames(sources: string[]): VariableName[] {
  const sourceNames = new Set(sources.flatMap((source) => source.match(VARIABLE_PATTERN) ?? []));
  const variables = new Map<string, VariableName>();
  for (const name of [...sourceNames, ...AUTOMATIC_VARIABLES]) {
    const key = name.toLowerCase();
    if (!variables.has(key)) variables.set(key, { name, isInSource: sourceNames.has(name) });
  }
  return [...variables.values()];
}
