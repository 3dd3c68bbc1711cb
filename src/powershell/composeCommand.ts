import type { CommandArgument } from './CommandArgument';
import type { CommandMetadata } from './CommandMetadata';
import { getCommonParameters } from './commonParameters';
import { getValueType } from './parameterTypes';
import { parseTerms } from './parseTerms';
import { quoteArgument, quoteString } from './quoteArgument';
import { scanLexemes } from './tokenizer/scanLexemes';

const PLAIN_COMMAND_NAME = /^[A-Za-z_][\w-]*$/;
const PLAIN_PARAMETER_NAME = /^[\p{L}_][\p{L}\p{N}_-]*$/u;

/** Returns the command line that passes `commandArguments`, keyed by parameter name, to the command `name`. */
export function composeCommand(
  name: string,
  metadata: CommandMetadata,
  commandArguments: Record<string, CommandArgument>,
): string {
  const valueTypes = new Map(
    [...metadata.parameters, ...getCommonParameters(metadata)].map((parameter) => [
      parameter.name,
      getValueType(parameter),
    ]),
  );
  const argumentTexts = Object.entries(commandArguments).map(([parameterName, argument]) => {
    // Names come from servers and imported help, so one that is not a plain word must not become code.
    const parameter = PLAIN_PARAMETER_NAME.test(parameterName) ? `-${parameterName}` : quoteString(`-${parameterName}`);
    const valueType = valueTypes.get(parameterName);
    const value = formatArgument(argument, valueType === 'integer' || valueType === 'decimal');
    if (valueType !== 'switch') return `${parameter} ${value}`;
    return argument.value === true ? parameter : `${parameter}:${value}`;
  });
  return [PLAIN_COMMAND_NAME.test(name) ? name : `& ${quoteString(name)}`, ...argumentTexts].join(' ');
}

function formatArgument(argument: CommandArgument, isNumeric: boolean): string {
  switch (argument.kind) {
    case 'string':
      return quoteArgument(argument.value);
    case 'number':
      // An argument that starts with a dash is text, even before a digit.
      return argument.value < 0 ? `(${argument.value})` : String(argument.value);
    case 'boolean':
      return `$${argument.value}`;
    case 'list':
      return (
        argument.value.map((item) => (isNumeric && /^\d+$/.test(item) ? item : quoteArgument(item))).join(', ') || '@()'
      );
    case 'expression':
      return formatExpression(argument.value.trim());
    case 'secureString':
      return `(ConvertTo-SecureString ${quoteString(argument.value)} -AsPlainText -Force)`;
  }
}

/** Adds parentheses unless `expression` already is one argument, such as `$name`, `{ $_ }` or `(Get-Date).Year`. */
function formatExpression(expression: string): string {
  const { lexemes } = scanLexemes(expression);
  if (lexemes.at(-1)?.kind === 'comment') return `$(${expression}\n)`;
  const terms = parseTerms(expression, lexemes)[0]?.terms ?? [];
  if (terms.length === 1 && /^[$({'"]|^@[({]/.test(expression)) return expression;
  const hasStatements = terms.some(({ kind }) => kind === 'separator' || kind === 'keyword');
  return hasStatements ? `$(${expression})` : `(${expression})`;
}
