// PowerShell accepts typographic dashes and quotes wherever it accepts the ASCII ones.
const DASH = '\\-\\u2013-\\u2015';
const SINGLE_QUOTE = "'\\u2018-\\u201B";
const DOUBLE_QUOTE = '"\\u201C-\\u201E';
/** Block ranges instead of `\p{L}`, which is several times slower without a JIT. */
const LETTER = 'A-Za-z_\\u00C0-\\u00D6\\u00D8-\\u00F6\\u00F8-\\u1FFF\\u3040-\\uD7FF';
const WORD_TERMINATOR = '\\s{}();,|&';
const WORD_END = `(?![^${WORD_TERMINATOR}])`;
const LINE_END = '(?=[^\\S\\r\\n]*(?:[\\r\\n]|$))';
const VARIABLE_NAME = `[${LETTER}\\d?]+(?::(?!:)[${LETTER}\\d?]*)?`;
const BRACED_NAME = '\\{[^}`\\r\\n]*(?:`.[^}`\\r\\n]*)*\\}?';
const NUMBER =
  '(?:0x[\\da-f]+|0b[01]+|(?:\\d+(?:\\.(?!\\.)\\d*)?|\\.\\d+)(?:e[+-]?\\d+)?)(?:u[lsy]?|[dlnsy])?(?:[kmgtp]b)?';

function compilePattern(source: string, flags = ''): RegExp {
  return new RegExp(source, `y${flags}`);
}

/** Sticky patterns. None looks past the end of a line, so scanning line by line gives the same lexemes. */
export const PATTERNS = {
  whitespace: compilePattern('[^\\S\\r\\n]+'),
  lineBreak: compilePattern('\\r\\n?|\\n'),
  lineContinuation: compilePattern('`(?:\\r\\n|\\s)'),
  restOfLine: compilePattern('[^\\r\\n]*'),

  identifier: compilePattern(`[${LETTER}][${LETTER}\\d]*`),
  keyword: compilePattern(`[A-Za-z]{2,13}(?![^${WORD_TERMINATOR}[])`),
  blockStart: compilePattern('[^\\S\\r\\n]*(?:[{#\\r\\n]|<#|$)'),
  enumLabelEnd: compilePattern('[^\\S\\r\\n]*(?:[=;}#\\r\\n]|$)'),
  label: compilePattern(`:[${LETTER}][${LETTER}\\d]*`),
  typeName: compilePattern(`[${LETTER}\\d.+\`\\\\]+`),
  variable: compilePattern(`\\$(?:[$?^]|${VARIABLE_NAME}|:[${LETTER}\\d]+|${BRACED_NAME})`),
  splattedVariable: compilePattern(`@${VARIABLE_NAME}`),
  parameter: compilePattern(
    `[${DASH}][${LETTER}?][^${WORD_TERMINATOR}.[:\`${SINGLE_QUOTE}${DOUBLE_QUOTE}]*(?::|(?![^${WORD_TERMINATOR}.[\`]))`,
  ),
  stopParsing: compilePattern(`--%${WORD_END}[^|\\r\\n]*`),

  number: compilePattern(NUMBER, 'i'),
  /** Excludes command names that start with a digit, such as `7z`. */
  leadingNumber: compilePattern(`${NUMBER}(?![${LETTER}\\d\\\\:])`, 'i'),
  numberArgument: compilePattern(`[+${DASH}]?${NUMBER}${WORD_END}`, 'i'),

  expressionStart: compilePattern(`[[!+${DASH}]`),
  dotSourceOperator: compilePattern(`\\.(?![^${WORD_TERMINATOR}$${SINGLE_QUOTE}${DOUBLE_QUOTE}])`),
  pipelineOperator: compilePattern('\\|\\|?|&&'),
  redirection: compilePattern('[1-6*]?>(?:&[12]|>)?'),
  assignmentOperator: compilePattern(`(?:[+*/%${DASH}]|\\?\\?)?=`),
  incrementOperator: compilePattern(`\\+\\+|[${DASH}]{2}`),
  operator: compilePattern(`[${DASH}][A-Za-z]*|\\.\\.|\\?\\?|[^]`),
  memberOperator: compilePattern('\\??\\.(?!\\.)|::'),
  indexStart: compilePattern('\\??\\['),
  /** Text that turns a variable argument into a longer word, as in `$env:TEMP\log.txt`. */
  variableSuffix: compilePattern(`(?!::|\\?[.[]|\`\\s)[^${WORD_TERMINATOR}.[]`),

  stringStart: compilePattern(`[${SINGLE_QUOTE}${DOUBLE_QUOTE}]|@[${SINGLE_QUOTE}${DOUBLE_QUOTE}]${LINE_END}`),
  singleQuote: compilePattern(`[${SINGLE_QUOTE}]`),
  doubleQuote: compilePattern(`[${DOUBLE_QUOTE}]`),
  verbatimHereStringEnd: compilePattern(`[${SINGLE_QUOTE}]@`),
  expandableHereStringEnd: compilePattern(`[${DOUBLE_QUOTE}]@`),
  verbatimText: compilePattern(`[^${SINGLE_QUOTE}]+|[${SINGLE_QUOTE}]{2}`),
  expandableText: compilePattern(`[^${DOUBLE_QUOTE}$\`]+|[${DOUBLE_QUOTE}]{2}|\`[^]?`),
  verbatimHereText: compilePattern('[^\\r\\n]+|[^]'),
  expandableHereText: compilePattern('[^\\r\\n$`]+|`[^\\r\\n]?|[\\r\\n]'),
  wordText: compilePattern(`[^${WORD_TERMINATOR}$\`${SINGLE_QUOTE}${DOUBLE_QUOTE}]+|\`(?:[^\\r\\n]|$)`),
  wordEnd: compilePattern(WORD_END),
};
