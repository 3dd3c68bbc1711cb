import { z } from 'zod';

import { MAX_SCRIPT_NAME_LENGTH } from '@/constants/limits';

const EXTENSION_PATTERN = /\.ps[md]?1$/i;
const DEFAULT_EXTENSION = '.ps1';
/** A script's name becomes a file name on the phone, in cloud storage and on a Windows server. */
const RESERVED_CHARACTER_PATTERN = /[\\/:*?"<>|\p{Cc}]/gu;

export const scriptNameSchema = z
  .string()
  .trim()
  .refine((name) => name.replace(EXTENSION_PATTERN, '') !== '', 'Enter a name.')
  .max(MAX_SCRIPT_NAME_LENGTH, `Use ${MAX_SCRIPT_NAME_LENGTH} characters or fewer.`)
  .refine((name) => name.search(RESERVED_CHARACTER_PATTERN) === -1, 'A name cannot contain \\ / : * ? " < > |');

export function hasScriptExtension(fileName: string): boolean {
  return EXTENSION_PATTERN.test(fileName);
}

/** A module and a data file are loaded by other code, not run. */
export function isRunnableScriptName(name: string): boolean {
  return /\.ps1$/i.test(name);
}

/** Returns a valid file name that differs from each of `takenNames` in more than case. */
export function createUniqueScriptName(requestedName: string, takenNames: string[]): string {
  const fileName = requestedName.trim().normalize().replace(RESERVED_CHARACTER_PATTERN, '_');
  const extension = EXTENSION_PATTERN.exec(fileName)?.[0] ?? DEFAULT_EXTENSION;
  const baseName = fileName.replace(EXTENSION_PATTERN, '') || 'Untitled';
  const lowerCaseNames = new Set(takenNames.map((name) => name.toLowerCase()));

  let name = joinName(baseName, extension);
  for (let copyNumber = 2; lowerCaseNames.has(name.toLowerCase()); copyNumber += 1) {
    name = joinName(baseName.replace(/ \(\d{1,3}\)$/, ''), ` (${copyNumber})${extension}`);
  }
  return name;
}

function joinName(baseName: string, suffix: string): string {
  return [...baseName].slice(0, MAX_SCRIPT_NAME_LENGTH - suffix.length).join('') + suffix;
}
