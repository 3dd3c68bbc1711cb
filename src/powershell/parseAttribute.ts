import { getLeadingText, splitAtCommas, type Term, type TermGroup } from './parseTerms';
import { decodeStringLiteral } from './stringLiterals';

export interface Attribute {
  /** In lower case, without its namespace or the suffix `Attribute`. */
  name: string;
  positionalArguments: string[];
  /** Keyed by the name in lower case. A name without a value, such as `Mandatory`, has the value `$true`. */
  namedArguments: Map<string, string>;
}

/** Parses the inside of `[Name(arguments)]`. Returns `null` for a type constraint such as `[string]`. */
export function parseAttribute(source: string, group: TermGroup): Attribute | null {
  const argumentGroup = group.terms.flatMap(({ groups }) => groups).find(({ opener }) => opener === '(');
  if (!argumentGroup) return null;
  const name = getLeadingText(source, group.terms[0]).toLowerCase();
  const attribute: Attribute = {
    name: name.slice(name.lastIndexOf('.') + 1).replace(/attribute$/, ''),
    positionalArguments: [],
    namedArguments: new Map(),
  };
  for (const terms of splitAtCommas(source, argumentGroup.terms)) {
    if (terms[0]?.kind === 'member') {
      const value = terms.length > 2 ? getValueText(source, terms.slice(2)) : '$true';
      attribute.namedArguments.set(getLeadingText(source, terms[0]).toLowerCase(), value);
    } else if (terms.every(({ kind }) => kind !== 'open')) {
      // A type or a script block computes its values on the server, so it contributes none here.
      attribute.positionalArguments.push(getValueText(source, terms));
    }
  }
  return attribute;
}

export function isFlagSet(attribute: Attribute | undefined, name: string): boolean {
  return !/^(?:\$false|\$null|0)$/i.test(attribute?.namedArguments.get(name) ?? '$false');
}

/** Returns the text of a string literal, or the source of any other expression. */
export function getValueText(source: string, terms: Term[]): string {
  const text = source.slice(terms[0]?.start ?? 0, terms.at(-1)?.end ?? 0);
  const isString = terms.length === 1 && terms[0]?.kind === 'string' && terms[0].lexemes.at(-1)?.kind === 'string';
  return isString ? decodeStringLiteral(text).text : text;
}
