import { PsrpProtocolError } from '../PsrpProtocolError';

const ENTITY_BY_CHARACTER = new Map([
  ['<', '&lt;'],
  ['>', '&gt;'],
  ['&', '&amp;'],
  ['"', '&quot;'],
  ["'", '&apos;'],
]);
const CHARACTER_BY_ENTITY = new Map([...ENTITY_BY_CHARACTER].map(([character, entity]) => [entity, character]));

const ESCAPED_CHARACTER_PATTERN = /[<>&"'\u0000-\u001f\u007f-\u009f\ud800-\udfff\ufffe\uffff]|_(?=[xX])/g;
const ENTITY_PATTERN = /&(?:#x([\da-fA-F]{1,6})|#(\d{1,7})|[a-z]{2,4});/g;
const CODE_UNIT_PATTERN = /_x([\da-fA-F]{4})_/g;
const MAX_CODE_POINT = 0x10ffff;

/** MS-PSRP 2.2.5.3.2: a code unit that XML cannot carry becomes `_xHHHH_`. */
export function escapeText(text: string): string {
  return text.replace(
    ESCAPED_CHARACTER_PATTERN,
    (character) =>
      ENTITY_BY_CHARACTER.get(character) ?? `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

export function unescapeText(text: string): string {
  return text
    .replace(ENTITY_PATTERN, decodeEntity)
    .replace(CODE_UNIT_PATTERN, (_, hexDigits: string) => String.fromCharCode(parseInt(hexDigits, 16)));
}

function decodeEntity(entity: string, hexDigits: string | undefined, decimalDigits: string | undefined): string {
  const character = CHARACTER_BY_ENTITY.get(entity);
  if (character !== undefined) return character;
  const codePoint = hexDigits === undefined ? Number(decimalDigits) : parseInt(hexDigits, 16);
  if (codePoint <= MAX_CODE_POINT) return String.fromCodePoint(codePoint);
  throw new PsrpProtocolError('CLIXML text contains an undefined entity');
}
