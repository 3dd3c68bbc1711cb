import { env } from 'node:process';

export function requireEnvironmentVariable(name: 'POWERSHELL_DOCS_DIRECTORY' | 'HELP_FILES_DIRECTORY') {
  const value: unknown = env[name];
  if (typeof value !== 'string' || value === '') throw new Error(`Environment variable ${name} is not set`);
  return value;
}
