import { findSecrets } from './masking/findSecrets';
import type { SecretRange } from './masking/SecretRange';

export const SECRET_MASK = '****';
/** Unlike the mask, a number is a literal in every position, so the rules that masked a value find it again. */
const MASK_PLACEHOLDER = '0000';

type MaskedValue = Pick<SecretRange, 'start' | 'end' | 'label'>;

/** Replaces each literal secret in `command`, with its quotes, by `****`. */
export function maskSecrets(command: string): string {
  return replaceRanges(command, findSecrets(command), () => SECRET_MASK);
}

/** Returns the masks that stand for a value. `Write-Host '****'` and a mask in a comment stand for none. */
export function findMaskedValues(maskedCommand: string): MaskedValue[] {
  return findMaskedRanges(maskedCommand).map(({ start, end, label }) => ({ start, end, label }));
}

/** Puts `values`, in the order of `findMaskedValues`, in place of the masks, quoted so that each stays text. */
export function fillMaskedValues(maskedCommand: string, values: string[]): string {
  const ranges = findMaskedRanges(maskedCommand);
  if (values.length !== ranges.length) {
    throw new RangeError(`values has ${values.length} entries, but maskedCommand has ${ranges.length} masked values`);
  }
  return replaceRanges(maskedCommand, ranges, (range, index) => range.encodeValue(values[index] ?? ''));
}

function findMaskedRanges(maskedCommand: string): SecretRange[] {
  if (!maskedCommand.includes(SECRET_MASK)) return [];
  return findSecrets(maskedCommand.replaceAll(SECRET_MASK, MASK_PLACEHOLDER)).filter(
    ({ start, end, isInComment }) => !isInComment && maskedCommand.slice(start, end) === SECRET_MASK,
  );
}

function replaceRanges(
  source: string,
  ranges: SecretRange[],
  getReplacement: (range: SecretRange, index: number) => string,
): string {
  const pieces = ranges.map(
    (range, index) => source.slice(ranges[index - 1]?.end ?? 0, range.start) + getReplacement(range, index),
  );
  return pieces.join('') + source.slice(ranges.at(-1)?.end ?? 0);
}
