import { execFileSync } from 'node:child_process';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

export const RELEASE_DIRECTORY = path.join(PROJECT_ROOT, '.cache', 'release');

/** Exports the iOS and Android bundles of the phone entry, with source maps. REUSE_RELEASE keeps the previous export. */
export function exportRelease(): void {
  if (process.env.REUSE_RELEASE) return;
  // The Hermes compiler in the npm package runs on x64 Linux only.
  const bytecodeOptions = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const options = [
    '-p',
    'ios',
    '-p',
    'android',
    '--source-maps',
    '--output-dir',
    RELEASE_DIRECTORY,
    ...bytecodeOptions,
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, NODE_ENV: 'production' },
  });
}
