export function requireEnvironmentVariable(name: 'POWERSHELL_DOCS_DIRECTORY' | 'HELP_FILES_DIRECTORY') {
  const value = process.env[name];
  if (!value) throw new Error(`Environment variable ${name} is not set`);
  return value;
}
