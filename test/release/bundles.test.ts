import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { RELEASE_DIRECTORY } from './exportRelease';

function listBundledModules(platform: string) {
  const directory = path.join(RELEASE_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => (JSON.parse(readFileSync(path.join(directory, name), 'utf8')) as { sources: string[] }).sources);
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  it('holds the SSH session and the native socket adapter', () => {
    expect(listBundledModules(platform)).toEqual(
      expect.arrayContaining(['/src/services/remote/SshRemoteSession.ts', '/src/services/device/connectTcpStream.ts']),
    );
  });

  it('holds nothing from dev/, test/ or scripts/', () => {
    expect(listBundledModules(platform).filter((source) => /^\/(dev|test|scripts)\//.test(source))).toEqual([]);
  });
});
