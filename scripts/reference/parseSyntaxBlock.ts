export interface SyntaxParameter {
  name: string;
  typeName: string;
  isMandatory: boolean;
  isPositional: boolean;
}

const PARAMETER_PATTERN = /(?<=\s)(\[{0,2})-(\w+)(\]?)(?:\s+<([^<>]+)>)?/g;

/** Reads `-Name <T>`, `[-Name] <T>`, `[-Name <T>]`, `[[-Name] <T>]`, and the switches `-Name` and `[-Name]`. */
export function parseSyntaxBlock(syntax: string): SyntaxParameter[] {
  return [...syntax.matchAll(PARAMETER_PATTERN)].map(
    ([, openingBrackets = '', name = '', closingBracket, typeName]) => {
      const isPositional = typeName !== undefined && closingBracket === ']';
      return {
        name,
        typeName: typeName ?? 'SwitchParameter',
        isMandatory: openingBrackets.length === (isPositional ? 1 : 0),
        isPositional,
      };
    },
  );
}
