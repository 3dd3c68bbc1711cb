import { getCopyPath } from './cloudPaths';

it.each([
  ['/Backup.ps1', '/Backup (3).ps1'],
  ['/v1.2/Backup (2).ps1', '/v1.2/Backup (3).ps1'],
  ['/Backup.Tests.ps1', '/Backup.Tests (3).ps1'],
  ['/Report (2026).ps1', '/Report (2026) (3).ps1'],
])('names the third copy of %s', (path, expectedPath) => {
  expect(getCopyPath(path, 3)).toBe(expectedPath);
});
